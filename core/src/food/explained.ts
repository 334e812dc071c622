import type { Language } from '../language';
import { languageJudge } from './choose-name';
import type { Mention } from './neighbours';
import { isPartOf } from './parts';
import { foodLineage } from './relations';
import { keyAt, type Token } from './tokens';
import type { FoodId } from './vocabulary';
import { ARTICLES, FOOD_UNLESS_AFTER, FOOD_UNLESS_BEFORE, INTO, LINKS } from './words';

/** How many words may lie between an adjective and its food, or "into" and its shape. */
const REACH = 5;

function leadsToFood(tokens: readonly Token[], index: number, starts: Set<number>): boolean {
  for (let next = index + 1; next <= index + REACH && tokens[next]?.joined; next++) {
    if (starts.has(next)) return true;
    if (LINKS.has(keyAt(tokens, next))) return false;
  }
  return false;
}

function isShape(tokens: readonly Token[], index: number): boolean {
  for (let before = index - 1; before >= index - REACH; before--) {
    const key = keyAt(tokens, before);
    if (INTO.has(key)) return true;
    if (key !== 'to' && LINKS.has(key)) return false;
  }
  return false;
}

function followsNoun(tokens: readonly Token[], index: number): boolean {
  const before = keyAt(tokens, index - 1);
  return !!tokens[index]?.joined && !LINKS.has(before) && !ARTICLES.has(before);
}

/** Whether each word that is not `covered` by a name or qualifier is known to add no food. */
export function isExplained(
  tokens: readonly Token[],
  covered: readonly boolean[],
  foods: readonly Mention[],
  language?: Language | null,
): boolean {
  const judge = languageJudge(tokens, language);
  let kinds: Set<FoodId> | undefined;
  let starts: Set<number> | undefined;
  const isHarmless = (token: Token, index: number): boolean => {
    const { word } = token;
    // Only a French line may take "rape" for grated and not for monkfish.
    if (word.isName && !(word.harmlessIn & judge(token))) return false;
    if (FOOD_UNLESS_AFTER.has(word.key)) return followsNoun(tokens, index);
    if (!FOOD_UNLESS_BEFORE.has(word.key)) return word.harmlessIn !== 0;
    starts ??= new Set(foods.map(({ first }) => first));
    return isShape(tokens, index) || leadsToFood(tokens, index, starts);
  };
  return tokens.every(
    (token, index) =>
      covered[index] ||
      isHarmless(token, index) ||
      isPartOf(token.word, (kinds ??= new Set(foods.flatMap(({ id }) => foodLineage(id))))),
  );
}
