import { phraseEnd } from './counted-nouns';
import type { NumberMatch } from './numbers';
import { isJoined, keyAt, wordSet, type Token } from './tokens';
import { unitAt, type UnitMatch } from './unit-spelling';
import { isMeasure, isPack } from './units';
import { PORTIONS } from './words';

const HALVES = wordSet('half 1/2 ½ cuarto mitad');
const HALF_LINKS = wordSet('and & n y');
const NEIGHBOURING_COUNTS = wordSet('2/3 3/4 4/5 7/8');

/** "T45" and "half-and-half" hold no number, but "1lb2oz" and "x2" do. */
export function isInsideName(tokens: readonly Token[], index: number): boolean {
  const key = keyAt(tokens, index);
  if (HALVES.has(key)) {
    for (const step of key === 'half' ? [-2, -1, 1, 2] : [-1, 1]) {
      const isLinked = HALF_LINKS.has(keyAt(tokens, index + step));
      if (isLinked && HALVES.has(keyAt(tokens, index + 2 * step))) return true;
    }
  }
  return (
    isJoined(tokens, index) &&
    /^[a-wyz]/.test(keyAt(tokens, index - 1)) &&
    tokens[index - 2]?.kind !== 'number'
  );
}

function isRatioSign(tokens: readonly Token[], index: number): boolean {
  const key = keyAt(tokens, index);
  return (
    (key === ':' || (key === '/' && /^\d{1,2}[.,]\d+$/.test(keyAt(tokens, index - 1)))) &&
    isJoined(tokens, index + 1) &&
    tokens[index - 1]?.kind === 'number' &&
    tokens[index + 1]?.kind === 'number'
  );
}

/** A list's "1)" or "1.", a footnote's "[1]" and a ratio's "1:1" or "1.5/4". */
export function isLabel(tokens: readonly Token[], index: number): boolean {
  const mark = isJoined(tokens, index + 1) ? tokens[index + 1]?.text : '';
  if (mark === ']') return tokens[index - 1]?.text === '[';
  if (index === 0 && (mark === ')' || mark === '.')) return tokens.length > 2;
  return isRatioSign(tokens, index + 1) || isRatioSign(tokens, index - 1);
}

/** "2/3 cloves" and "3/4 carrots" are more often two or three, and three or four, than a fraction. */
export function isEitherCount(
  tokens: readonly Token[],
  index: number,
  match: UnitMatch | null,
): boolean {
  if (!NEIGHBOURING_COUNTS.has(keyAt(tokens, index))) return false;
  if (!match) return /[^su]s$/.test(keyAt(tokens, phraseEnd(tokens, index + 1) - 1));
  const { form, unit } = match.spelling;
  return form === 'many' && !isMeasure(unit) && unit !== 'stick' && unit !== 'length';
}

/** "2-15 oz cans" and "4-6 oz fillets" are a count and a size, where "14-15 oz can" is a range. */
export function isCountAndSize(
  tokens: readonly Token[],
  { first, qty }: { first: number; qty: number },
  size: NumberMatch,
): boolean {
  const unit = unitAt(tokens, size.next);
  const isCounted = tokens.slice(Math.max(0, first - 2), first).some(({ kind }) => kind !== 'mark');
  if (!unit || isCounted || qty > 4 || !Number.isInteger(qty)) return false;
  if (isPack(unitAt(tokens, unit.next)?.spelling.unit ?? null)) return size.value > 2 * qty;
  return (
    unit.spelling.unit === 'oz' && PORTIONS.has(keyAt(tokens, phraseEnd(tokens, unit.next) - 1))
  );
}
