import { LANGUAGES } from '../language';
import { IN, type LanguageSet } from './language-set';
import { lazy } from './lazy';
import { areCompound, type Mention } from './neighbours';
import { addPhrase, longestPhrase, type PhraseTree } from './phrase-tree';
import { byToken, gapBefore, keyAt, type Span, type Token } from './tokens';
import { traitSet, type TraitSet } from './traits';
import { phraseKeys } from './word-forms';
import { AND, HEDGES, LINKS, NOT, OR, QUALIFIERS, STRESSES } from './words';

type Meaning = { language: LanguageSet; removes: TraitSet };
export type Qualifier = Span & Meaning;

/** What qualifiers say of a food: traits that it is free of, and those it may be free of. */
export type Claims = { freeOf: TraitSet; perhapsFreeOf: TraitSet };

/** How many words may lie between a qualifier and its food. */
const REACH = 6;

const qualifierTree = lazy(() => {
  const tree: PhraseTree<Meaning> = {};
  for (const { removes, phrases } of QUALIFIERS) {
    for (const code of LANGUAGES) {
      const meaning = { language: IN[code], removes: traitSet(removes) };
      for (const phrase of phrases[code].split(', ')) addPhrase(tree, phraseKeys(phrase), meaning);
    }
  }
  return tree;
});

/** "Free" as in "egg-free", and not as in "1 egg free range" or "fish free of bones". */
export function isFreeSuffix(tokens: readonly Token[], index: number): boolean {
  if (keyAt(tokens, index) !== 'free' || !tokens[index]?.joined) return false;
  return !/^(?:range|ranging|run|roaming|of|from)$/.test(keyAt(tokens, index + 1));
}

/** A brand or "vegetales" is a food, unless it is English and stands before another: "Daiya cheddar". */
function isOwnFood(
  tokens: readonly Token[],
  foods: ReadonlyMap<number, Mention>,
  { first, last, language }: Qualifier,
): boolean {
  const describesNext = language === IN.en && !!tokens[last + 1]?.joined && foods.has(last + 1);
  return foods.get(first)?.last === last && !describesNext;
}

export function findQualifiers(tokens: readonly Token[], foods: readonly Mention[]): Qualifier[] {
  const tree = qualifierTree();
  const found: Qualifier[] = [];
  for (let first = 0; first < tokens.length; first++) {
    const match = longestPhrase(tree, tokens, first);
    const meaning = match?.entries[0];
    if (!match || !meaning) continue;
    if (keyAt(tokens, match.last) === 'free' && !isFreeSuffix(tokens, match.last)) continue;
    found.push({ ...meaning, first, last: match.last });
    first = match.last;
  }
  if (found.length === 0) return found;
  const byStart = new Map(foods.map((food) => [food.first, food]));
  return found.filter((qualifier) => !isOwnFood(tokens, byStart, qualifier));
}

type Line = {
  tokens: readonly Token[];
  foodAt: (Mention | null)[];
  qualifierAt: (Qualifier | null)[];
};

/** Whether a word starts another item. The "and" between two qualifiers does not. */
function separates({ tokens, qualifierAt }: Line, index: number): boolean {
  const key = keyAt(tokens, index);
  if (qualifierAt[index] || (AND.has(key) && qualifierAt[index - 1] && qualifierAt[index + 1]))
    return false;
  return LINKS.has(key) || !!tokens[index]?.word.linked;
}

function foodAfter(line: Line, qualifier: Qualifier): Mention | null {
  for (let index = qualifier.last + 1; index <= qualifier.last + REACH; index++) {
    if (!line.tokens[index]?.joined && !line.qualifierAt[index]) return null;
    const food = line.foodAt[index];
    if (food || separates(line, index)) return food ?? null;
  }
  return null;
}

function foodBefore(line: Line, qualifier: Qualifier): Mention | null {
  for (let index = qualifier.first - 1; index >= Math.max(0, qualifier.first - REACH); index--) {
    const food = line.foodAt[index];
    if (food || separates(line, index)) return food ?? null;
  }
  return null;
}

/** A food and the next one of its phrase: "vegan chicken sausage", "pan de avena sin gluten". */
function withCompound({ tokens, foodAt }: Line, food: Mention, forwards: boolean): Mention[] {
  const other = forwards
    ? foodAt[food.last + 1]
    : (foodAt[food.first - 1] ?? foodAt[food.first - 2]);
  if (!other) return [food];
  const compound = forwards ? areCompound(tokens, food, other) : areCompound(tokens, other, food);
  return compound ? [food, other] : [food];
}

/** "flour (gluten-free)" is a claim, but "flour (gluten-free optional)" only talks of one. */
function isInRemark({ tokens, foodAt, qualifierAt }: Line, qualifier: Qualifier): boolean {
  let { first, last } = qualifier;
  while (tokens[first]?.joined && first > qualifier.first - REACH) first--;
  while (tokens[last + 1]?.joined && last < qualifier.last + REACH) last++;
  if (foodAt.slice(first, qualifier.first).some(Boolean)) return false;
  const introduces = Boolean(foodAt[last + 1]);
  return (
    introduces ||
    tokens
      .slice(first, last + 1)
      .some(
        ({ word }, at) => !qualifierAt[first + at] && !AND.has(word.key) && !STRESSES.has(word.key),
      )
  );
}

/** Gives each qualifier to the one food that it describes. Only English puts it in front. */
export function claimsByFood(
  text: string,
  tokens: readonly Token[],
  foods: readonly Mention[],
  qualifiers: readonly Qualifier[],
): Map<Mention, Claims> {
  const line = {
    tokens,
    foodAt: byToken(tokens.length, foods),
    qualifierAt: byToken(tokens.length, qualifiers),
  };
  const firstHedge = tokens.findIndex(({ word }) => HEDGES.has(word.key));
  const isOnCondition = /\bif (?:need|nec|req|des|pref|you|pos)|preferabl|ideally/i.test(text);
  const claims = new Map<Mention, Claims>();
  for (const qualifier of qualifiers) {
    const before = keyAt(tokens, qualifier.first - 1);
    const denied = NOT.has(before) || keyAt(tokens, qualifier.first - 2) === 'not';
    if (denied || line.foodAt[qualifier.first]) continue;
    const following = qualifier.language === IN.en ? foodAfter(line, qualifier) : null;
    const food = following ?? foodBefore(line, qualifier);
    // "Plain or gluten-free flour" and "gluten-free if needed" leave the choice to the cook.
    // What follows "gluten-free flour" mostly hedges something else: "(make sure it has gum)".
    const isAskedFor =
      following === foods[0] && firstHedge > (following?.last ?? 0) && !isOnCondition;
    const optional =
      (firstHedge >= 0 && !isAskedFor) ||
      OR.has(before) ||
      OR.has(keyAt(tokens, qualifier.last + 1)) ||
      (gapBefore(text, tokens, qualifier.first) === '/' &&
        !line.qualifierAt[qualifier.first - 1]) ||
      (!following && isInRemark(line, qualifier));
    for (const target of food ? withCompound(line, food, food === following) : []) {
      const claim = claims.get(target) ?? { freeOf: 0, perhapsFreeOf: 0 };
      claim[optional ? 'perhapsFreeOf' : 'freeOf'] |= qualifier.removes;
      claims.set(target, claim);
    }
  }
  return claims;
}
