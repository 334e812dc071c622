import type { Language } from '../language';
import { languageJudge, type LanguageJudge } from './choose-name';
import { ingredientsOf, isDish } from './dishes';
import { foodNameTree } from './lexicon';
import { findMentions } from './mentions';
import type { Mention } from './neighbours';
import { longestPhrase } from './phrase-tree';
import { claimsByFood, findQualifiers } from './qualifiers';
import { qualified, type LineFood } from './read-line';
import { foodSources } from './relations';
import { withLongWordsMended } from './respell';
import { sensesOf, type Sense } from './sense';
import { keyAt, singulars, tokenise, type Token } from './tokens';
import type { FoodId } from './vocabulary';
import { wordKey } from './word-forms';
import { ADDING, DEFINITE, LINKS, SELDOM_FOOD, WITH } from './words';

/** A food that running text names, with what the text says of it. */
export type ProseFood = LineFood & {
  sense: Sense;
  /** Its name's words, folded and in the singular. */
  words: string[];
  /** The sentence that names it, as written. */
  sentence: string;
  /** "The cake", which points back at something, and not "some cake". */
  definite: boolean;
  /** "Add granola" or "top with granola", which asks for a thing, and not "the granola". */
  introduced: boolean;
  /** No "with" or "and" comes before it in its sentence. */
  inFirstPhrase: boolean;
  /** The words on either side, folded. Empty where punctuation or a link stands. */
  before: string;
  after: string;
};

/** How many words may lie between "add" and its food. */
const REACH = 4;
/** From this many letters on, a name is the same food in any language's text: Snickers. */
const SHORTEST_BORROWED = 7;
type IsKnown = (id: FoodId) => boolean;

const SENTENCE = /[^.!?;؟؛\n]+(?:[.](?=\S)[^.!?;؟؛\n]*)*[.!?؟]*/g;

/** A recipe may make its pecan pie, but not the pecans. */
function foodsInName(name: readonly Token[], dish: FoodId): FoodId[] {
  return name
    .flatMap((token) => longestPhrase(foodNameTree(), [token], 0)?.entries ?? [])
    .map(({ id }) => id)
    .filter(
      (id) => ingredientsOf(id).length === 0 && id !== dish && foodSources(dish).includes(id),
    );
}

/** A short word is a food only in its own language, and some hardly ever: "pies" are feet in Spanish. */
function isMeant(
  tokens: readonly Token[],
  { id, first, last }: Mention,
  judge: LanguageJudge,
): boolean {
  const token = tokens[first];
  if (!token) return false;
  if (
    first === last &&
    [token.word.key, wordKey(token.word.spelling)].some((key) => SELDOM_FOOD.has(key))
  )
    return false;
  const length = (tokens[last]?.end ?? 0) - token.start;
  const names = longestPhrase(foodNameTree(), tokens, first)?.entries.filter(
    (name) => name.id === id,
  );
  return (
    length >= SHORTEST_BORROWED ||
    !names?.length ||
    names.some(({ language }) => language & judge(token))
  );
}

function readSentence(sentence: string, language: Language | null, isKnown: IsKnown): ProseFood[] {
  const tokens = withLongWordsMended(tokenise(sentence), 'prose');
  const judge = languageJudge(tokens, language);
  const foods = findMentions(sentence, tokens, language).foods.filter((food) =>
    isMeant(tokens, food, judge),
  );
  if (foods.every(({ id }) => isKnown(id))) return [];
  const qualifiers = findQualifiers(tokens, foods);
  const claims = qualifiers.length > 0 ? claimsByFood(sentence, tokens, foods, qualifiers) : null;
  const senses = sensesOf(sentence, tokens, foods);
  const firstLink = tokens.findIndex(({ word }) => LINKS.has(word.key) || word.linked);
  const neighbour = (at: number, joinedAt: number): string =>
    tokens[joinedAt]?.joined && !LINKS.has(keyAt(tokens, at)) ? keyAt(tokens, at) : '';
  return foods.flatMap((food, at) => {
    const { id, first, last } = food;
    const isQualifier = qualifiers.some((span) => span.first <= first && last <= span.last);
    const whole: ProseFood = {
      ...qualified(id, claims?.get(food)),
      sense: isQualifier && senses[at] !== 'suggested' ? 'absent' : (senses[at] ?? 'used'),
      words: singulars(tokens.slice(first, last + 1)),
      sentence,
      definite:
        [1, 2].some((back) => DEFINITE.has(keyAt(tokens, first - back))) ||
        sentence.startsWith('ال', tokens[first]?.start),
      introduced: tokens
        .slice(Math.max(0, first - REACH), first)
        .some(({ word }) => WITH.has(word.key) || ADDING.has(word.key)),
      inFirstPhrase: firstLink <= 0 || first < firstLink,
      before: neighbour(first - 1, first),
      after: neighbour(last + 1, last + 1),
    };
    const parts =
      first === last || !isDish(id) ? [] : foodsInName(tokens.slice(first, last + 1), id);
    return [whole, ...parts.map((part) => ({ ...whole, ...qualified(part, claims?.get(food)) }))];
  });
}

/** The foods that a step, title, caption or description names, but for those that the caller knows of. */
export function readProseFoods(
  text: string,
  language: Language | null,
  isKnown: IsKnown,
): ProseFood[] {
  return (text.match(SENTENCE) ?? []).flatMap((sentence) =>
    readSentence(sentence.trim(), language, isKnown).filter(({ id }) => !isKnown(id)),
  );
}
