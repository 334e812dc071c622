import { sizedUnitAt, type Amount } from './amounts';
import { agreeingWords, isDescriptive } from './counted-nouns';
import { settleUnit } from './distant-unit';
import { isLabel } from './false-numbers';
import { isPieceSize, isRate } from './sizes';
import { isJoined, keyAt, wordSet, type Token } from './tokens';
import { convertAmount, isMeasure, isMetric, measuresFood } from './units';
import { AND, ARTICLES, LABELS, OF, OR, PARTS, PLUS, ROUGHLY, SIZES } from './words';

/**
 * - `own`: how much of something; the first one is the line's amount.
 * - `added`: more of the same, as in "2 tbsp plus 2 tsp".
 * - `twin`: the same again in another unit, as in "1 cup (240 ml)".
 * - `fixed`: a size, rate, time or label, which never scales.
 */
export type Role = 'own' | 'added' | 'twin' | 'fixed';
export type LineAmount = Amount & { role: Role };

const OPENERS = wordSet('( , ; : - = / | x');
const CUT_INTO = wordSet('into in en الي per every cada par لكل serves');
const SUBSTITUTES = wordSet('use substitute sub with from');
const BEFORE_AMOUNT = wordSet("' .", ROUGHLY);
const SOLD_BY_COUNT = wordSet('shrimp shrimps prawns scallops gambas crevettes');
const LONGEST_GAP = 8;

/** The index of the word or mark that introduces an amount, looking past "about". */
export function cueIndex(tokens: readonly Token[], first: number): number {
  let index = first - 1;
  while (index > first - LONGEST_GAP && BEFORE_AMOUNT.has(keyAt(tokens, index))) index -= 1;
  return index;
}

/** Whether only marks and small words stand between two amounts. */
export function areNeighbours(tokens: readonly Token[], left: Amount, right: Amount): boolean {
  return (
    right.first - left.next < LONGEST_GAP &&
    tokens
      .slice(left.next, right.first)
      .every(
        ({ kind, key }) => kind === 'mark' || [ROUGHLY, OR, PLUS, AND].some((set) => set.has(key)),
      )
  );
}

/** Whether nothing but bullets, brackets, "about" and "diced" comes before this token. */
export function opensLine(tokens: readonly Token[], first: number): boolean {
  if (first === 0) return true;
  return (
    first < LONGEST_GAP &&
    tokens
      .slice(Number(isLabel(tokens, 0)), first)
      .every(
        ({ kind, key, depth }) =>
          kind === 'mark' ||
          depth > 0 ||
          ROUGHLY.has(key) ||
          isDescriptive(key) ||
          ARTICLES.has(key) ||
          /^(?:la|de|optional)$/.test(key),
      )
  );
}

/** "juice of 1 lemon", "عصير ليمونة". */
export function followsPart(tokens: readonly Token[], first: number): boolean {
  const cue = cueIndex(tokens, first);
  const key = keyAt(tokens, cue);
  const part = keyAt(tokens, cue - 1) === 'only' ? cue - 2 : cue - 1;
  return PARTS.has(OF.has(key) ? keyAt(tokens, part) : key);
}

function namesThing(tokens: readonly Token[], { unitMatch, next }: Amount): boolean {
  return unitMatch !== null || agreeingWords(tokens, next).length > 0;
}

/** Whether a number counts food, as opposed to naming it ("7-grain") or being prose ("a little"). */
export function countsFood(tokens: readonly Token[], amount: Amount, isFirst: boolean): boolean {
  const { first, next, numberNext, unitMatch } = amount;
  if (tokens[first]?.kind === 'number' && isMeasure(amount.unit)) return true;
  const cue = keyAt(tokens, cueIndex(tokens, first));
  if (LABELS.has(cue) && !isMeasure(amount.unit)) return false;
  const link = cue === ',' ? keyAt(tokens, cueIndex(tokens, first) - 1) : cue;
  const joins = OR.has(link) || PLUS.has(link) || AND.has(link);
  const leads = (isFirst && opensLine(tokens, first)) || followsPart(tokens, first);
  if (tokens[first]?.kind === 'word') {
    if (tokens[next]?.kind === 'number' && !leads) return false;
    const isArticle = numberNext === first + 1 && ARTICLES.has(keyAt(tokens, first));
    if (isArticle && /^(?:few|couple|little|lot|bit)$/.test(keyAt(tokens, numberNext)))
      return false;
    if (leads) return !isArticle || namesThing(tokens, amount);
    if (isFirst && OPENERS.has(cue)) return unitMatch !== null;
    return (
      (joins || cue === '(') &&
      (isArticle || isFirst ? isMeasure(amount.unit) : namesThing(tokens, amount))
    );
  }
  if (CUT_INTO.has(cue)) return false;
  if (unitMatch) return true;
  const after = tokens[numberNext];
  if (after?.key === 'count') return leads;
  if (after?.key === 'x') return isFirst || isMeasureNext(tokens, numberNext + 1);
  const glued = isJoined(tokens, numberNext) && (after?.kind === 'word' || after?.key === '-');
  if (glued)
    return (
      leads &&
      (after?.key === '-'
        ? !isJoined(tokens, next + 1) || tokens[next + 1]?.kind === 'number'
        : namesThing(tokens, amount))
    );
  if (leads || joins) return true;
  // "shrimp (31-40)" is their size.
  if (!isFirst && amount.qtyMax && amount.qty >= 10 && SOLD_BY_COUNT.has(keyAt(tokens, first - 2)))
    return false;
  const standsAlone = after?.kind !== 'word' || SIZES.has(after.key);
  if (OPENERS.has(cue))
    return isFirst || (cue === '(' && amount.qty < 40) || namesThing(tokens, amount);
  if (OF.has(cue) || SUBSTITUTES.has(cue)) return isFirst || namesThing(tokens, amount);
  return (isFirst && standsAlone && amount.qty < 40) || namesThing(tokens, amount);
}

function isMeasureNext(tokens: readonly Token[], index: number): boolean {
  return (
    tokens[index]?.kind === 'number' &&
    isMeasure(sizedUnitAt(tokens, index + 1)?.spelling.unit ?? null)
  );
}

/** The second part of "2 tbsp 1 tsp", but not of "1 cup 240 ml". */
function isRemainder(whole: Amount, { first, qty, unit }: Amount): boolean {
  if (first !== whole.next || !isMeasure(unit) || !isMeasure(whole.unit)) return false;
  const share = isMetric(unit) === isMetric(whole.unit) && convertAmount(qty, unit, whole.unit);
  return whole.qty >= 1 && !!share && share < 0.99;
}

function roleOf(
  tokens: readonly Token[],
  amount: Amount,
  previous?: LineAmount,
  owner?: LineAmount,
): Role {
  if (!measuresFood(amount.unit) || !countsFood(tokens, amount, !owner)) return 'fixed';
  const cueAt = cueIndex(tokens, amount.first);
  const cue = keyAt(tokens, cueAt);
  const adjoins = previous !== undefined && areNeighbours(tokens, previous, amount);
  if (isRate(tokens, amount, cue)) return 'fixed';
  if (isMeasure(amount.unit)) {
    const repeatsSize =
      adjoins &&
      previous.role === 'fixed' &&
      isMeasure(previous.unit) &&
      !PLUS.has(cue) &&
      keyAt(tokens, previous.next) !== ')';
    if (repeatsSize || isPieceSize(tokens, amount, cueAt, owner)) return 'fixed';
  }
  if (!owner) return 'own';
  const continues = adjoins && previous.role !== 'fixed';
  if (PLUS.has(cue) || AND.has(cue)) return continues && amount.unit ? 'added' : 'own';
  if (continues && isRemainder(previous, amount)) return 'added';
  // "(3 cups cooked)" scales, but is not the same amount in another unit.
  const qualified = tokens[amount.next]?.kind === 'word' && !OR.has(keyAt(tokens, amount.next));
  const bracketed = tokens[amount.first]?.depth !== tokens[owner.first]?.depth;
  if (continues) return qualified && bracketed ? 'own' : 'twin';
  return qualified || OR.has(cue) ? 'own' : 'twin';
}

/** Takes over the amount itself: a copy with one more field is slow to make. */
export function withRole(amount: Amount & { role?: Role }, role: Role): LineAmount {
  amount.role = role;
  return amount as LineAmount;
}

export function assignRoles(tokens: readonly Token[], amounts: readonly Amount[]): LineAmount[] {
  let owner: LineAmount | undefined;
  let previous: LineAmount | undefined;
  return amounts.map((amount, place) => {
    const role = roleOf(tokens, amount, previous, owner);
    const isCount = role !== 'fixed' && !isMeasure(amount.unit);
    if (isCount) settleUnit(tokens, amount, amounts.slice(place + 1, place + 4));
    previous = withRole(amount, role);
    if (role === 'own') owner = previous;
    return previous;
  });
}
