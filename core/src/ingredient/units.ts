import { unitsOfMeasure } from 'parse-ingredient';
import { COUNTS, MEASURES, PACKS, PROPERTIES, TIMES, TOUCHES } from './unit-table';

export type MeasureId = keyof typeof MEASURES;
export type UnitId = MeasureId | keyof typeof PACKS | keyof typeof COUNTS | keyof typeof TOUCHES;
export type TimeUnitId = keyof typeof TIMES;
export type AnyUnitId = UnitId | TimeUnitId | keyof typeof PROPERTIES;
export type UnitSystem = 'original' | 'metric' | 'us';
export type Quantity = { qty: number; qtyMax: number | null; unit: UnitId | null };

const LIBRARY_IDS: Partial<Record<AnyUnitId, string>> = {
  mg: 'milligram',
  g: 'gram',
  kg: 'kilogram',
  oz: 'ounce',
  lb: 'pound',
  ml: 'milliliter',
  dl: 'deciliter',
  l: 'liter',
  tsp: 'teaspoon',
  tbsp: 'tablespoon',
  'fl oz': 'fluid ounce',
};
const CENTILITRE = { short: 'cl', plural: 'cl', type: 'volume', conversionFactor: 10 } as const;
const idsOf = (...tables: object[]): ReadonlySet<string | null> =>
  new Set(tables.flatMap(Object.keys));
const MEASURE_IDS = idsOf(MEASURES);
const NOT_OF_FOOD = idsOf(TIMES, PROPERTIES);
const METRIC = new Set<AnyUnitId | null>(['mg', 'g', 'kg', 'ml', 'cl', 'dl', 'l']);

export function definitionOf(unit: MeasureId): (typeof unitsOfMeasure)[string] {
  return unitsOfMeasure[LIBRARY_IDS[unit] ?? unit] ?? { ...CENTILITRE, alternates: [] };
}

export function isMeasure(unit: AnyUnitId | null): unit is MeasureId {
  return MEASURE_IDS.has(unit);
}

export function isMetric(unit: AnyUnitId | null): boolean {
  return METRIC.has(unit);
}

export function isSpoon(unit: AnyUnitId | null): boolean {
  return unit === 'tsp' || unit === 'tbsp';
}

export function isPack(unit: AnyUnitId | null): boolean {
  return unit !== null && unit in PACKS;
}

export function isTouch(unit: AnyUnitId | null): boolean {
  return unit !== null && unit in TOUCHES;
}

export function isTime(unit: AnyUnitId | null): unit is TimeUnitId {
  return unit !== null && unit in TIMES;
}

/** Whether a number with this unit can say how much food there is. */
export function measuresFood(unit: AnyUnitId | null): unit is UnitId | null {
  return !NOT_OF_FOOD.has(unit);
}

export function unitDimension(unit: UnitId | null): 'mass' | 'volume' | 'count' {
  if (!isMeasure(unit)) return 'count';
  return definitionOf(unit).type === 'mass' ? 'mass' : 'volume';
}

/** In grams or millilitres. Cups, spoons and pints are the US ones. */
export function unitSize(unit: MeasureId): number {
  const factor = definitionOf(unit).conversionFactor;
  return typeof factor === 'number' ? factor : (factor?.us ?? NaN);
}

/** Null when the units measure different things: a volume never becomes a weight. */
export function convertAmount(qty: number, from: UnitId | null, to: UnitId | null): number | null {
  if (from === to) return qty;
  if (!isMeasure(from) || !isMeasure(to) || unitDimension(from) !== unitDimension(to)) return null;
  return (qty * unitSize(from)) / unitSize(to);
}
