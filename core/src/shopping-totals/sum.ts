import {
  convertAmount,
  formatAmount,
  isMetric,
  type Quantity,
  shoppersAmount,
  unitDimension,
  type UnitId,
} from '../ingredient';
import type { Language, Translated } from '../language';

/** An amount of one kind, such as weight. `low` and `high` are in the first of its `units`. */
type Portion = { low: number; high: number; units: (UnitId | null)[]; packSize: Quantity | null };

/** By kind. Kinds never convert into each other. */
export type Amounts = Map<string, Portion>;

/** The kind of a line with no amount, which no number of servings changes. */
export const UNMEASURED = 'unmeasured';
/** The kind of a line that is shown whole: its amount is the recipe's multiplier. */
export const BATCHES = 'batches';

const BASE_UNITS = { mass: 'g', volume: 'ml' } as const;
/** Less than this part of an amount is left by floating point, and is nothing to buy. */
const SLACK = 1e-6;

const AND_MORE: Translated = {
  en: ', and more',
  es: ' y algo más',
  fr: ', et plus',
  ar: '، وأكثر',
};

export function countOf(kind: string, count: number): Amounts {
  return new Map([[kind, { low: count, high: count, units: [null], packSize: null }]]);
}

export function amountsOf({ qty, qtyMax, unit }: Quantity, packSize: Quantity | null): Amounts {
  if (!(qty > 0)) return countOf(UNMEASURED, 1);
  const dimension = unitDimension(unit);
  const base = dimension === 'count' ? unit : BASE_UNITS[dimension];
  const kind = dimension === 'count' ? `${unit} ${packSize?.qty} ${packSize?.unit}` : dimension;
  const [low = 0, high = 0] = [qty, qtyMax ?? qty].map(
    (end) => convertAmount(end, unit, base) ?? 0,
  );
  return new Map([[kind, { low, high, units: [base, unit], packSize }]]);
}

function combined(all: readonly Amounts[], join: (a: number, b: number) => number): Amounts {
  const result: Amounts = new Map();
  for (const [kind, portion] of all.flatMap((amounts) => [...amounts])) {
    const before = result.get(kind);
    const { low, high, units } = portion;
    result.set(
      kind,
      before
        ? {
            ...before,
            low: join(before.low, low),
            high: join(before.high, high),
            units: [...before.units, ...units.slice(1)],
          }
        : portion,
    );
  }
  return result;
}

export function sumOf(all: readonly Amounts[]): Amounts {
  const sum = combined(all, (a, b) => a + b);
  return sum.has(UNMEASURED) ? new Map([...sum, ...countOf(UNMEASURED, 1)]) : sum;
}

export function most(first: Amounts, second: Amounts): Amounts {
  return combined([first, second], Math.max);
}

/** Only the kinds that both have. */
export function least(first: Amounts, second: Amounts): Amounts {
  const both = [...combined([first, second], Math.min)];
  return new Map(both.filter(([kind]) => first.has(kind) && second.has(kind)));
}

/** Only the kinds of which something is left. */
export function difference(whole: Amounts, part: Amounts): Amounts {
  return new Map(
    [...whole].flatMap(([kind, portion]): [string, Portion][] => {
      const taken = part.get(kind) ?? { low: 0, high: 0 };
      const high = portion.high - taken.high;
      const low = portion.low - taken.low;
      if (high <= SLACK * portion.high) return [];
      return [[kind, { ...portion, high, low: low > 0 ? Math.min(low, high) : high }]];
    }),
  );
}

/** Orders amounts by how much of `need` they are. */
export function ratioTo(amounts: Amounts, need: Amounts): number {
  let ratio = 0;
  for (const [kind, { high }] of need) ratio += (amounts.get(kind)?.high ?? 0) / high;
  return Math.round(ratio / SLACK);
}

/** In the largest of the recipes' own units that leaves at least one, and metric if any is. */
function totalOf({ low, high, units: [base = null, ...used] }: Portion): Quantity {
  const metric = used.filter(isMetric);
  const choices = metric.length > 0 ? [...metric, base, 'kg' as const, 'l' as const] : used;
  const totals = choices
    .flatMap((unit) => {
      const qty = convertAmount(low, base, unit);
      return qty === null ? [] : { qty, qtyMax: high > low ? (qty * high) / low : null, unit };
    })
    .sort((a, b) => a.qty - b.qty);
  return (
    totals.find(({ qty }) => qty > 0.9999) ??
    totals.at(-1) ?? { qty: low, qtyMax: null, unit: base }
  );
}

/** "1.2 kg + 2 cups, and more": amounts that measure different things stand side by side. */
export function totalText(amounts: Amounts, language: Language): string {
  const measured = [...amounts]
    .filter(([kind]) => kind !== UNMEASURED && kind !== BATCHES)
    .map(([, portion]) => {
      const { packSize } = portion;
      const total = shoppersAmount(totalOf(portion), language, packSize !== null);
      const amount = formatAmount(total, language);
      return packSize ? `${amount} × ${formatAmount(packSize, language)}` : amount;
    })
    .join(' + ');
  return measured && amounts.has(UNMEASURED) ? measured + AND_MORE[language] : measured;
}
