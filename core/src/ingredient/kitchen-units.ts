import type { Language } from '../language';
import { isKitchenFraction } from './scale';
import { convertAmount, isMeasure, isPack, isSpoon, type Quantity, type UnitId } from './units';

/** Rounding to two significant figures moves a number this far at most, and so may a change of unit. */
const SLACK = 0.0501;
/** The parts of a unit that a kitchen can measure, the plainest first. */
const PARTS: Partial<Record<UnitId, number[]>> = {
  tsp: [1, 2, 4, 8],
  tbsp: [1, 2],
  cup: [1, 2, 4, 3],
  oz: [1, 2, 4],
  lb: [1, 2, 4],
};
const SMALLER: Partial<Record<UnitId, UnitId[]>> = {
  lb: ['oz'],
  kg: ['g'],
  l: ['ml'],
  cup: ['tbsp', 'tsp'],
  tbsp: ['tsp'],
  pint: ['cup'],
  quart: ['cup'],
  gallon: ['quart', 'cup'],
};
const MOST_TEASPOONS = 8;
const TABLESPOONS_IN_A_CUP = 16;

function measurable(value: number, unit: UnitId): number | undefined {
  const near = PARTS[unit]?.map((parts) => Math.round(value * parts) / parts);
  if (!near) return Number(value.toPrecision(2));
  return near.find((candidate) => Math.abs(candidate - value) <= value * SLACK);
}

function isMeasurable(value: number, unit: UnitId): boolean {
  return (PARTS[unit] ?? [4]).some((parts) => Number.isInteger(Number((value * parts).toFixed(6))));
}

/** The units to try in place of one in which a cook would not write this number. */
function betterUnits(qty: number, unit: UnitId, language: Language): UnitId[] {
  // Only English recipes measure in cups as a matter of course.
  const fillsCup =
    language === 'en' && (convertAmount(qty, unit, 'tbsp') ?? 0) > TABLESPOONS_IN_A_CUP - 0.1;
  if (unit === 'tsp' && qty > MOST_TEASPOONS) return fillsCup ? ['cup', 'tbsp'] : ['tbsp'];
  if (unit === 'tbsp' && fillsCup) return ['cup'];
  const isFew = qty < (unit === 'tbsp' ? 3 : 1);
  return isFew && !isMeasurable(qty, unit) ? (SMALLER[unit] ?? []) : [];
}

/** An exact amount in a unit that suits it better, if there is one: 0.625 lb is 10 oz. */
export function inBetterUnit({ qty, qtyMax, unit }: Quantity, language: Language): Quantity | null {
  if (!isMeasure(unit)) return null;
  for (const better of betterUnits(qty, unit, language)) {
    const [low, high] = [qty, qtyMax ?? qty].map((end) =>
      measurable(convertAmount(end, unit, better) ?? 0, better),
    );
    const isTooMany = better === 'tsp' && (low ?? 0) > MOST_TEASPOONS;
    if (low && high && !isTooMany)
      return { qty: low, qtyMax: high > low ? high : null, unit: better };
  }
  return null;
}

function roundedUp(value: number, parts: number): number {
  return Math.ceil(value * parts - 1e-6) / parts;
}

function toBuy(value: number, unit: UnitId | null, isPacked: boolean): number {
  if (isPacked || isPack(unit)) return roundedUp(value, 1);
  if (!isMeasure(unit)) {
    return value < 1 && isKitchenFraction(value) ? value : roundedUp(value, value < 3 ? 2 : 1);
  }
  const parts = PARTS[unit]?.at(-1);
  if (!parts || isMeasurable(value, unit)) return value;
  return measurable(value, unit) ?? roundedUp(value, isSpoon(unit) ? parts : 4);
}

/** A total as it stands on a shopping list: in a unit that suits it, and in whole packs. */
export function shoppersAmount(total: Quantity, language: Language, isPacked: boolean): Quantity {
  const { qty, qtyMax, unit } = inBetterUnit(total, language) ?? total;
  const [low = qty, high = qty] = [qty, qtyMax ?? qty].map((end) => toBuy(end, unit, isPacked));
  return { qty: low, qtyMax: high > low ? high : null, unit };
}
