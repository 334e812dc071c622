import { isKindOf } from './relations';
import { gapBefore, keyAt, type Span, type Token } from './tokens';
import type { FoodId } from './vocabulary';
import { AFTER_VERBS, FOOD_ADJECTIVES, FOOD_VERBS, LINKS, OF } from './words';

export type Mention = Span & { id: FoodId };

/** Words that name a cut or measure, not a food, beside these foods: tuna steak, noix de beurre. */
const MEASURE_OF = new Map<string, FoodId[]>([
  ['pepper', ['chilli', 'bell-pepper', 'chilli-powder', 'chilli-flakes']],
  ['steak', ['seafood', 'meat', 'cauliflower', 'tofu', 'soybean']],
  ['meat', ['seafood', 'coconut', 'nut']],
  ['carne', ['seafood', 'chilli', 'quince']],
  ['لحم', ['seafood']],
  ['noix', ['butter', 'margarine', 'ginger', 'meat', 'scallop']],
  ['noisette', ['butter', 'margarine']],
  ['chip', ['chocolate', 'coconut', 'banana', 'toffee']],
  ['greens', ['vegetable']],
  ['ذره', ['salt', 'spice']],
  ['nuez', ['butter', 'margarine']],
]);

/** Whether two foods form one phrase: "cheddar cheese", "galletas de avena". */
export function areCompound(tokens: readonly Token[], left: Span, right: Span): boolean {
  const between = right.first - left.last - 1;
  if (between > 1 || !tokens[right.first]?.joined) return false;
  return between === 0 || OF.has(keyAt(tokens, left.last + 1));
}

function measures(tokens: readonly Token[], measure: Mention, food: Mention): boolean {
  const forms = measure.first === measure.last ? tokens[measure.first]?.word.forms : undefined;
  return !!forms?.some(({ key }) => MEASURE_OF.get(key)?.some((kind) => isKindOf(food.id, kind)));
}

function compoundFood(tokens: readonly Token[], left: Mention, right: Mention): FoodId | null {
  if (!areCompound(tokens, left, right)) return null;
  if (measures(tokens, left, right)) return right.id;
  if (right.last === left.last + 1 && FOOD_ADJECTIVES.has(keyAt(tokens, right.last)))
    return left.id;
  // A measure comes before "de", never after it: "beurre de noix" is made of walnuts.
  if (right.first === left.last + 1 && measures(tokens, right, left)) return left.id;
  if (isKindOf(left.id, right.id)) return left.id;
  return isKindOf(right.id, left.id) ? right.id : null;
}

/** "2 cloves of crushed garlic" and "garlic, 2 cloves", but not "garlic, cloves and cumin". */
function countsGarlic(
  text: string,
  tokens: readonly Token[],
  clove: Mention,
  other?: Mention,
): boolean {
  if (!other || !isKindOf(other.id, 'garlic')) return false;
  const [left, right] = clove.first < other.first ? [clove, other] : [other, clove];
  for (let index = left.last + 1; index <= right.first; index++) {
    if (keyAt(tokens, index) === 'and') return false;
    if (left === clove && gapBefore(text, tokens, index).startsWith(',')) return false;
  }
  const next = clove.last + 1;
  const described = tokens[next]?.joined && !LINKS.has(keyAt(tokens, next));
  return left === clove || !!described || gapBefore(text, tokens, clove.first) !== ',';
}

function isVerb(tokens: readonly Token[], { first, last }: Mention, next?: Mention): boolean {
  if (first !== last || !FOOD_VERBS.has(keyAt(tokens, first)) || !tokens[last + 1]?.joined)
    return false;
  return (
    AFTER_VERBS.has(keyAt(tokens, last + 1)) || (next?.first === last + 1 && !tokens[first]?.joined)
  );
}

/** Drops the names that their neighbours show to be measures, verbs or the same food again. */
export function settleNeighbours(
  text: string,
  tokens: readonly Token[],
  mentions: Mention[],
): Mention[] {
  const settled: Mention[] = [];
  let previous: Mention | undefined;
  mentions.forEach((mention, index) => {
    const next = mentions[index + 1];
    if (isVerb(tokens, mention, next)) return;
    if (mention.id === 'clove' && keyAt(tokens, mention.first).startsWith('clove')) {
      if ([next, previous].some((other) => countsGarlic(text, tokens, mention, other))) return;
    }
    const compound = previous && compoundFood(tokens, previous, mention);
    if (previous && compound) Object.assign(previous, { id: compound, last: mention.last });
    else settled.push((previous = mention));
  });
  return settled;
}
