import type { Language } from '../language';
import { RANGE_LINKS } from '../words';
import { isCountAndSize, isEitherCount, isInsideName, isLabel } from './false-numbers';
import { addedFractionAt, asDecimal, mayStartNumber, numberAt, type NumberMatch } from './numbers';
import { isJoined, keyAt, wordSet, type Token } from './tokens';
import { unitAt, type UnitMatch } from './unit-spelling';
import { isMeasure, isTime, measuresFood, type AnyUnitId } from './units';
import { AND, ARTICLES, BETWEEN, isArabic, MINUS, NUMBERED_NAMES, OF, OR, SIZES } from './words';

/** A number with its unit. Places are token indexes, and each `next` is one past the end. */
export type Amount = {
  qty: number;
  qtyMax: number | null;
  unit: AnyUnitId | null;
  first: number;
  /** Equal to `first` when the number is only implied, as in "كوبان". */
  numberNext: number;
  /** Past the "of a" of "half of a cup", which goes when the number changes. */
  linkNext: number;
  next: number;
  /** What stands between the two ends of a range. */
  separator: { first: number; next: number } | null;
  unitMatch: UnitMatch | null;
  /** Written as "1 lb 2 oz". `qty` holds the whole in pounds. */
  withOunces: boolean;
};

const THOUSANDS_UNITS = wordSet('g mg ml');
const AFTER_INCH = wordSet(
  'piece pieces cube cubes thick long wide chunk chunks knob slices strips dice x by of stick',
);
/** A unit's word that, before one of these, starts a food's name. */
const NOT_UNITS = new Map(
  Object.entries({
    bouquet: ['garni'],
    bouquets: ['garnis'],
    rib: ['eye'],
    pound: ['cake'],
    glass: ['noodles'],
    cube: ['steaks'],
    pot: ['roast'],
    حبه: ['البركه', 'سوداء'],
    راس: ['الحانوت'],
    عرق: ['سوس'],
  }),
);

/** Settles the abbreviations that mean different things to different cooks. */
function intendedUnit(
  tokens: readonly Token[],
  match: UnitMatch,
  qty: number,
  language: Language | null,
): AnyUnitId | null {
  if (match.next - match.first > 2) return match.spelling.unit;
  const key = keyAt(tokens, match.first);
  if (key === 'cc') return qty <= 6 && language !== 'es' ? 'tsp' : 'ml';
  if (key === 'c' && qty >= 30) return 'grade';
  if (key !== 't') return match.spelling.unit;
  if (language === 'fr' || ['de', 'd'].includes(keyAt(tokens, match.next))) return 'cup';
  return tokens[match.first]?.text === 'T' ? 'tbsp' : 'tsp';
}

/** The unit at this token, or after a few size words: "large handful". */
export function sizedUnitAt(tokens: readonly Token[], first: number): UnitMatch | null {
  for (let at = first; at < first + 6; at += 1) {
    const key = keyAt(tokens, at);
    const match = unitAt(tokens, at);
    if (match) {
      const after = tokens[match.next];
      const isPreposition =
        key === 'in' &&
        !isJoined(tokens, at) &&
        after?.kind === 'word' &&
        !AFTER_INCH.has(after.key);
      const isElided = key.length === 1 && match.next === at + 1 && after?.key === "'";
      const isName = after !== undefined && NOT_UNITS.get(key)?.includes(after.key);
      return isPreposition || isElided || isName ? null : match;
    }
    const joinsSizes = at > first && (key === 'to' || OR.has(key));
    if (!SIZES.has(key) && key !== '-' && !joinsSizes) break;
  }
  return null;
}

export function impliedAmount(first: number, qty: number, unitMatch: UnitMatch | null): Amount {
  const unit = unitMatch?.spelling.unit ?? null;
  return {
    qty,
    qtyMax: null,
    unit,
    first,
    numberNext: first,
    linkNext: first,
    next: first,
    separator: null,
    unitMatch,
    withOunces: false,
  };
}

/** Arabic says one and two with the noun alone: "كوب", "كوب واحد", "كوبان". */
function arabicNounAt(tokens: readonly Token[], first: number): Amount | null {
  const match = isArabic(keyAt(tokens, first)) ? sizedUnitAt(tokens, first) : null;
  if (!match) return null;
  const { language, form, one, many, unit } = match.spelling;
  if (language !== 'ar' || form === 'many' || (one === many && unit !== 'kg')) return null;
  if (!measuresFood(unit) && !isTime(unit)) return null;
  const saysOne = keyAt(tokens, match.next).startsWith('واحد');
  return {
    ...impliedAmount(first, form === 'two' ? 2 : 1, match),
    next: match.next + Number(saysOne),
  };
}

/** "kilo y medio", "hora y media". */
function unitAndAHalfAt(tokens: readonly Token[], first: number): Amount | null {
  const match = keyAt(tokens, first + 1) === 'y' ? unitAt(tokens, first) : null;
  if (match?.spelling.form !== 'one' || !/^medi[oa]$/.test(keyAt(tokens, first + 2))) return null;
  return { ...impliedAmount(first, 1, match), next: match.next };
}

function skipLink(tokens: readonly Token[], first: number): number {
  let next = first;
  if (keyAt(tokens, next) === '-' && tokens[next - 1]?.kind === 'word') next += 1;
  if (OF.has(keyAt(tokens, next))) next += keyAt(tokens, next + 1) === "'" ? 2 : 1;
  return ARTICLES.has(keyAt(tokens, next)) ? next + 1 : next;
}

/** Reads the "to 3" of "2 to 3", "2- to 3-inch" and "2 cups to 3 cups" into the amount. */
function readRangeEnd(tokens: readonly Token[], amount: Amount): void {
  // The Spanish "o" is also how some type a degree sign.
  const link = keyAt(tokens, amount.numberNext);
  const linked =
    RANGE_LINKS.has(link) || (AND.has(link) && BETWEEN.has(keyAt(tokens, amount.first - 1)));
  const firstUnit = linked ? null : unitAt(tokens, amount.numberNext);
  let at = firstUnit?.next ?? amount.numberNext;
  if (keyAt(tokens, at) === '-' && keyAt(tokens, at + 1) === 'to') at += 1;
  if (!linked && !RANGE_LINKS.has(keyAt(tokens, at))) return;
  at += keyAt(tokens, at + 1) === '-' ? 2 : 1;
  const end = ARTICLES.has(keyAt(tokens, at)) ? null : numberAt(tokens, at);
  if (!end || end.value <= amount.qty) return;
  const endUnit = unitAt(tokens, end.next)?.spelling.unit;
  if (firstUnit && firstUnit.spelling.unit !== endUnit) return;
  if (link === '-' && isMeasure(endUnit ?? null) && isCountAndSize(tokens, amount, end)) return;
  // "1 h 30 à 180 °C"
  if (unitAt(tokens, amount.first - 1)?.spelling.unit === 'hour' && endUnit !== 'minute') return;
  amount.separator = { first: firstUnit?.next ?? amount.numberNext, next: at };
  amount.qtyMax = end.value;
  amount.numberNext = end.next;
}

/** The part of a unit that follows it: "y media", "إلا ربع", "1 litre 1/2", "1 kg 500". */
function partAfterUnit(tokens: readonly Token[], { next, unit }: Amount): NumberMatch | null {
  if (MINUS.has(keyAt(tokens, next))) {
    const less = numberAt(tokens, next + 1);
    return less && less.value < 1 ? { ...less, value: -less.value } : null;
  }
  if (tokens[next]?.kind !== 'number') return addedFractionAt(tokens, next);
  const after = keyAt(tokens, next + 1);
  if (after !== '' && !OF.has(after) && !isJoined(tokens, next)) return null;
  if ((unit === 'kg' || unit === 'l') && /^\d{3}$/.test(keyAt(tokens, next)))
    return { value: Number(keyAt(tokens, next)) / 1000, next: next + 1 };
  const part = numberAt(tokens, next);
  return part && part.value < 1 && isMeasure(unit) ? part : null;
}

/** Reads what goes on after the unit: "1 lb 2 oz", "una taza y media", "ساعة ونصف". */
function withRemainder(tokens: readonly Token[], amount: Amount): Amount {
  if (!amount.unitMatch || amount.qtyMax !== null || !Number.isInteger(amount.qty)) return amount;
  const part = partAfterUnit(tokens, amount);
  if (part && !sizedUnitAt(tokens, skipLink(tokens, part.next)))
    return { ...amount, qty: amount.qty + part.value, next: part.next };
  const ounces = amount.unit === 'lb' ? numberAt(tokens, amount.next) : null;
  const unit = ounces && unitAt(tokens, ounces.next);
  if (!ounces || ounces.value >= 16 || unit?.spelling.unit !== 'oz') return amount;
  return { ...amount, qty: amount.qty + ounces.value / 16, next: unit.next, withOunces: true };
}

function amountAt(
  tokens: readonly Token[],
  first: number,
  language: Language | null,
): Amount | null {
  const number = numberAt(tokens, first);
  if (!number) return arabicNounAt(tokens, first) ?? unitAndAHalfAt(tokens, first);
  if (isInsideName(tokens, first) || isLabel(tokens, first)) return null;
  const amount = impliedAmount(first, number.value, null);
  amount.numberNext = number.next;
  readRangeEnd(tokens, amount);
  const { numberNext } = amount;
  amount.linkNext = (amount.qtyMax ?? amount.qty) < 1 ? skipLink(tokens, numberNext) : numberNext;
  amount.next = amount.linkNext;
  const match = sizedUnitAt(tokens, amount.linkNext);
  if (isEitherCount(tokens, first, match)) return null;
  if (!match) {
    const after = numberNext + Number(keyAt(tokens, numberNext) === '-');
    return NUMBERED_NAMES.has(keyAt(tokens, after)) && !OF.has(keyAt(tokens, after + 1))
      ? null
      : amount;
  }
  const { unit } = match.spelling;
  if ((amount.qtyMax ?? amount.qty) >= 1000 && isMeasure(unit) && !THOUSANDS_UNITS.has(unit)) {
    amount.qty = asDecimal(amount.qty, keyAt(tokens, first));
    amount.qtyMax &&= asDecimal(amount.qtyMax, keyAt(tokens, numberNext - 1));
  }
  amount.unit = intendedUnit(tokens, match, amount.qty, language);
  amount.unitMatch = match;
  amount.next = match.next;
  return amount;
}

/** A quick first look, which spares most words the rest. */
function mayStartAmount(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (!token || token.kind === 'mark') return false;
  return mayStartNumber(token) || isArabic(token.key) || keyAt(tokens, index + 1) === 'y';
}

/** Every number in a text with its unit, whatever it measures. */
export function findAmounts(tokens: readonly Token[], language: Language | null = null): Amount[] {
  const amounts: Amount[] = [];
  for (let index = 0; index < tokens.length;) {
    const found = mayStartAmount(tokens, index) ? amountAt(tokens, index, language) : null;
    const amount = found && withRemainder(tokens, found);
    if (amount) amounts.push(amount);
    index = amount?.next ?? index + 1;
  }
  return amounts;
}
