import { sizedUnitAt, type Amount } from './amounts';
import { phraseEnd } from './counted-nouns';
import { keyAt, wordSet, type Token } from './tokens';
import { unitAt, type UnitMatch } from './unit-spelling';
import { measuresFood } from './units';
import { SIZES } from './words';

const AFTER_THE_FOOD = wordSet('clove bulb head slice sprig stalk spear');
const AFTER_CELERY = wordSet('stick rib');
const BEFORE_A_SIZE = wordSet('x * - / count');
const LOOK_AHEAD = 24;

/** Where the counted thing starts, past any size: "2 × 400 g tins", "4 (6 oz) fillets". */
export function skipSizes(
  tokens: readonly Token[],
  amount: Amount,
  later: readonly Amount[],
): number {
  const depth = tokens[amount.first]?.depth ?? 0;
  let start = amount.next;
  for (let index = start; index < amount.next + LOOK_AHEAD;) {
    const token = tokens[index];
    const size = later.find(({ first, unit }) => first === index && unit !== null);
    if (
      !token ||
      !(size || token.depth > depth || BEFORE_A_SIZE.has(token.key) || SIZES.has(token.key))
    )
      break;
    index = size?.next ?? index + 1;
    if (!SIZES.has(token.key)) start = index;
  }
  return start;
}

/** The unit that opens or closes a noun phrase: "tins of tomatoes", "garlic cloves". */
export function unitOfPhrase(tokens: readonly Token[], first: number): UnitMatch | null {
  const opening = sizedUnitAt(tokens, first);
  if (opening) return measuresFood(opening.spelling.unit) ? opening : null;
  const last = phraseEnd(tokens, first) - 1;
  const closing = last > first ? unitAt(tokens, last) : null;
  if (closing?.spelling.language !== 'en') return null;
  const unit = closing.spelling.unit ?? '';
  return AFTER_THE_FOOD.has(unit) ||
    (AFTER_CELERY.has(unit) && keyAt(tokens, last - 1) === 'celery')
    ? closing
    : null;
}

/** Gives a count the unit that stands apart from it, and takes away a "clove" that is the spice. */
export function settleUnit(
  tokens: readonly Token[],
  count: Amount,
  later: readonly Amount[],
): void {
  const match = count.unitMatch ?? unitOfPhrase(tokens, skipSizes(tokens, count, later));
  const namesSpice = count.first < 2 && isSpice(tokens, match);
  if (namesSpice) count.next = count.linkNext;
  count.unitMatch = namesSpice ? null : match;
  count.unit = count.unitMatch?.spelling.unit ?? null;
}

export function isSpice(tokens: readonly Token[], match: UnitMatch | null): boolean {
  return match?.spelling.one === 'clove' && !tokens.some(({ key }) => key === 'garlic');
}
