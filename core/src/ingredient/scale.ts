import {
  isMeasure,
  isMetric,
  isSpoon,
  unitDimension,
  unitSize,
  type MeasureId,
  type Quantity,
  type UnitId,
  type UnitSystem,
} from './units';

const KITCHEN_DENOMINATORS = [1, 2, 4, 3, 8];
/** How far a converted amount may move to land on a measuring cup: 250 ml is 1 cup. */
const CONVERSION_SLACK = 0.06;
/** Kitchen scales show no useful fraction of an ounce below this. */
const LIGHTEST_IN_OUNCES = 7;

function nearestFraction(value: number, slack: number): number | undefined {
  return KITCHEN_DENOMINATORS.map((parts) => Math.round(value * parts) / parts).find(
    (near) => Math.abs(near - value) <= value * slack,
  );
}

function exactFraction(value: number): number | undefined {
  return nearestFraction(value, 1e-6);
}

export function isKitchenFraction(value: number): boolean {
  return exactFraction(value) !== undefined;
}

/** Cups, spoons and counted things. */
export function takesFractions(unit: UnitId | null): boolean {
  return !isMeasure(unit) || unit === 'cup' || isSpoon(unit);
}

function rounded(value: number, fractions: boolean): number {
  // The nudge keeps a half that floating point left a hair short (1.15) rounding up.
  return (
    (fractions ? exactFraction(value) : undefined) ?? Number((value * (1 + 1e-12)).toPrecision(2))
  );
}

function usualUnit(size: number, mass: boolean, system: 'metric' | 'us'): MeasureId {
  if (system === 'metric') return size >= 995 ? (mass ? 'kg' : 'l') : mass ? 'g' : 'ml';
  if (mass) return size < LIGHTEST_IN_OUNCES ? 'g' : size < 440 ? 'oz' : 'lb';
  return size < 14 ? 'tsp' : size < 57 ? 'tbsp' : size < 2800 ? 'cup' : 'quart';
}

function mapEnds(
  { qty, qtyMax }: Quantity,
  unit: UnitId | null,
  change: (value: number) => number,
): Quantity {
  const low = change(qty);
  const high = qtyMax === null ? low : change(qtyMax);
  return { qty: low, qtyMax: high > low ? high : null, unit };
}

/** Spoons belong to both systems. */
function needsConversion(unit: UnitId | null, system: UnitSystem): boolean {
  return (
    system !== 'original' &&
    isMeasure(unit) &&
    !isSpoon(unit) &&
    isMetric(unit) !== (system === 'metric')
  );
}

/**
 * Multiplies, converts, and then rounds once: to two significant figures, unless the exact result
 * is a kitchen fraction. At ×1 in its own system an amount is returned untouched.
 */
export function scaleQuantity(
  quantity: Quantity,
  times: number,
  system: UnitSystem = 'original',
): Quantity {
  if (!(times > 0 && Number.isFinite(times))) throw new RangeError(`Cannot scale by ${times}.`);
  const { unit } = quantity;
  if (system === 'original' || !isMeasure(unit) || !needsConversion(unit, system)) {
    return times === 1
      ? quantity
      : mapEnds(quantity, unit, (value) => rounded(value * times, takesFractions(unit)));
  }
  const factor = times * unitSize(unit);
  const target = usualUnit(quantity.qty * factor, unitDimension(unit) === 'mass', system);
  return mapEnds(quantity, target, (value) => {
    const converted = (value * factor) / unitSize(target);
    if (takesFractions(target))
      return rounded(nearestFraction(converted, CONVERSION_SLACK) ?? converted, true);
    return target === 'lb' && converted < 1 ? 1 : rounded(converted, false);
  });
}

/** Rounds a sum, such as a shopping list's, just enough to print it. */
export function printable(value: number, fractions: boolean): number {
  return (
    (fractions ? exactFraction(value) : undefined) ??
    (value >= 100 ? Math.round(value) : Number(value.toPrecision(3)))
  );
}
