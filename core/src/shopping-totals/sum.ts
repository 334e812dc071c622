import { convertAmount, formatAmount, unitDimension, type UnitId } from '../ingredient';
import type { Language } from '../language';
import type { Portion } from './purchase';

const METRIC_UNITS: (UnitId | null)[] = ['mg', 'g', 'kg', 'ml', 'cl', 'dl', 'l'];

function kindOf({ unit, packSize }: Portion): string {
  const dimension = unitDimension(unit);
  return dimension === 'count' ? `${unit} ${packSize?.qty} ${packSize?.unit}` : dimension;
}

function totalIn(unit: UnitId | null, portions: Portion[]): Portion {
  const total = (end: (portion: Portion) => number): number =>
    portions.reduce(
      (sum, portion) => sum + (convertAmount(end(portion), portion.unit, unit) ?? 0),
      0,
    );
  const [low, high] = [total(({ qty }) => qty), total(({ qty, qtyMax }) => qtyMax ?? qty)];
  return {
    qty: low,
    qtyMax: high > low ? high : null,
    unit,
    packSize: portions[0]?.packSize ?? null,
  };
}

/** In the largest of the recipes' own units that leaves at least one, and metric if any is. */
function totalOf(portions: Portion[]): Portion | undefined {
  const used = [...new Set(portions.map(({ unit }) => unit))];
  const metric = used.filter((unit) => METRIC_UNITS.includes(unit));
  const totals = (metric.length > 0 ? [...metric, 'kg' as const, 'l' as const] : used)
    .map((unit) => totalIn(unit, portions))
    .sort((a, b) => a.qty - b.qty);
  return totals.find(({ qty }) => qty > 0.9999) ?? totals.at(-1);
}

/** "1.2 kg + 2 cups": amounts that measure different things stand side by side. */
export function totalText(portions: Portion[], language: Language): string {
  const kinds = [...new Set(portions.map(kindOf))];
  return kinds
    .flatMap((kind) => totalOf(portions.filter((portion) => kindOf(portion) === kind)) ?? [])
    .map((total) => {
      const amount = formatAmount(total, language);
      return total.packSize ? `${amount} × ${formatAmount(total.packSize, language)}` : amount;
    })
    .join(' + ');
}
