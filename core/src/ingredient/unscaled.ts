import { countsFood, cueIndex, type LineAmount } from './roles';
import { isRate } from './sizes';
import { keyAt, wordSet, type Token } from './tokens';
import { unitAt } from './unit-spelling';
import { isMeasure, isTouch, measuresFood } from './units';
import { AND, ARTICLES, OR, PLUS } from './words';

const TELLS_AMOUNT = wordSet(
  `use used get got take took add added need buy uso pongo utilise mets استخدم استعمل`,
  OR,
  PLUS,
);
const TELLS_MEASURE = wordSet('( , with con avec مع', AND, TELLS_AMOUNT);

/** The "11/2 cups" of "200 g or 11/2 cups flour". */
function hasUnreadMeasure(tokens: readonly Token[], amounts: readonly LineAmount[]): boolean {
  return tokens.some(
    ({ kind }, index) =>
      kind === 'number' &&
      !amounts.some(({ first, next }) => first <= index && index < next) &&
      isMeasure(unitAt(tokens, index + 1)?.spelling.unit ?? null),
  );
}

/** "I usually get half a shoulder" and "(about four)" are too loose to rewrite, but do say how much. */
function isToldInProse(tokens: readonly Token[], amount: LineAmount): boolean {
  const { role, unit, qty, first, next } = amount;
  if (role !== 'fixed' || !measuresFood(unit) || isTouch(unit)) return false;
  const cueAt = cueIndex(tokens, first);
  const cue = keyAt(tokens, cueAt);
  // A size and a rate hold for any number of servings.
  if (countsFood(tokens, amount, false) || isRate(tokens, amount, cue)) return false;
  if (unit !== null) return TELLS_MEASURE.has(cue);
  // "A" and "one" seldom count: "use a good one".
  if (qty === 1 && tokens[first]?.kind === 'word') return false;
  // "Half a lemon" is an amount, and "half the juice" a share.
  if (qty < 1) return TELLS_AMOUNT.has(cue) && ARTICLES.has(keyAt(tokens, next - 1));
  const isAside = cue === '(' ? tokens[first]?.kind === 'word' : cue === ',';
  return isAside || cue === 'from' || TELLS_AMOUNT.has(cue);
}

/** Whether a line says how much in some way that scaling leaves as typed. */
export function keepsAnAmount(tokens: readonly Token[], amounts: readonly LineAmount[]): boolean {
  return (
    hasUnreadMeasure(tokens, amounts) || amounts.some((amount) => isToldInProse(tokens, amount))
  );
}
