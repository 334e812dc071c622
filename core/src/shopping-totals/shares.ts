import { listedLines, ticksOf, type Mark, type ShoppingEntry, type Tick } from '../shopping';
import { purchasesOf, type Purchase } from './purchase';
import { difference, least, most, ratioTo, sumOf, type Amounts } from './sum';

/** The part of one entry's need for one product that has one mark. */
export type Share = {
  entry: ShoppingEntry;
  /** All the entry's lines for the product. */
  purchases: Purchase[];
  mark: Mark;
  amounts: Amounts;
  /** The tick to write, with another mark, to change this share. */
  tick: Tick;
};

type Level = { tick: Tick; amounts: Amounts; breadth: number };

function byProduct(entry: ShoppingEntry, lines: string[], times: number): Map<string, Purchase[]> {
  const products = new Map<string, Purchase[]>();
  for (const purchase of lines.flatMap((line) => purchasesOf(line, { ...entry, times }))) {
    products.set(purchase.key, [...(products.get(purchase.key) ?? []), purchase]);
  }
  return products;
}

function levelOf(purchases: Purchase[], tick: Omit<Tick, 'text'>, breadth: number): Level {
  return {
    tick: { ...tick, text: purchases.map(({ line }) => line).join('\n') },
    amounts: sumOf(purchases.map(({ amounts }) => amounts)),
    breadth,
  };
}

/**
 * Divides a need among its ticks, from the smallest up: each covers what lies between the one
 * before it and its own amount. What no tick reaches is still to buy.
 */
function divide(need: Level, ticked: Level[]): Pick<Share, 'mark' | 'amounts' | 'tick'>[] {
  const height = ({ amounts }: Level): number => ratioTo(amounts, need.amounts);
  const levels = ticked.sort((a, b) => height(a) - height(b) || a.breadth - b.breadth);
  let covered: Amounts = new Map();
  return [...levels, need].flatMap((level) => {
    const amounts = difference(least(level.amounts, need.amounts), covered);
    covered = most(covered, level.amounts);
    const { mark } = level.tick;
    // A tick must not claim more than the list asked for.
    const { tick } = mark === 'needed' && height(level) > height(need) ? need : level;
    return amounts.size > 0 ? { mark, amounts, tick } : [];
  });
}

function readShares(entry: ShoppingEntry): Share[] {
  const { round, times } = entry;
  const ticks = ticksOf(entry).map((tick) => {
    const lines = tick.text.split('\n');
    return { tick, breadth: lines.length, products: byProduct(entry, lines, tick.times) };
  });
  return [...byProduct(entry, listedLines(entry), times)].flatMap(([key, purchases]) => {
    const ticked = ticks.flatMap(({ tick, breadth, products }) => {
      const bought = products.get(key);
      return bought ? levelOf(bought, tick, breadth) : [];
    });
    const need = levelOf(purchases, { round, times, mark: 'needed' }, 0);
    return divide(need, ticked).map((share) => ({ ...share, entry, purchases }));
  });
}

/** A tick changes one entry, so the others need not be read again. */
const known = new WeakMap<ShoppingEntry, Share[]>();

export function sharesOf(entry: ShoppingEntry): Share[] {
  const shares = known.get(entry) ?? readShares(entry);
  known.set(entry, shares);
  return shares;
}
