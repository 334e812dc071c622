import { findFoods, type FoodGroup, foodNames } from '../food';
import { formatAmount, parseIngredient, showIngredient } from '../ingredient';
import type { Language } from '../language';
import type { ShoppingEntry } from '../shopping';
import { fold } from '../text';
import type { Purchase } from './purchase';
import { sharesOf, type Share } from './shares';
import { BATCHES, sumOf, totalText } from './sum';

/** A line behind an item, at the listed servings. `title` is null for an item typed by hand. */
export type SourceLine = { entryId: string; title: string | null; text: string };

export type ShoppingItem = {
  id: string;
  name: string;
  /** Empty when no line gives one, or when the name holds it. */
  amount: string;
  group: FoodGroup | null;
  bought: boolean;
  /** Whether the amount is only a part of what its lines ask for, the rest being marked otherwise. */
  partial: boolean;
  lines: SourceLine[];
  shares: Share[];
};

/** A line that cannot be scaled leaves the multiplying to the shopper. */
function scaledLine(line: string, times: number, language: Language | null): string {
  const parsed = parseIngredient(line, language);
  const { text, notScaled } = showIngredient(parsed, { times });
  if (!notScaled) return text;
  return `${line} (× ${formatAmount({ qty: times, unit: null }, language ?? 'en')})`;
}

/** The lines' own name if they agree. Else the one with the fewest words, and of those the plural. */
function nameOf(purchases: readonly Purchase[]): string {
  const agree = new Set(purchases.map(({ name }) => fold(name))).size === 1;
  const names = purchases.map(({ name, plainName }) => (agree ? name : plainName));
  const clutter = (name: string): number => name.split(/[ ,(]/).length;
  return names.reduce((best, name) =>
    (clutter(best) - clutter(name) || name.length - best.length) > 0 ? name : best,
  );
}

/** Those that name the food as the reader does, if any do. */
function inLanguage(purchases: Purchase[], language: Language): Purchase[] {
  if (purchases.length === 1) return purchases;
  const readable = purchases.filter(({ name }) =>
    findFoods(name).some(({ id }) =>
      foodNames(id, language).some((own) => fold(name).includes(fold(own))),
    ),
  );
  return readable.length > 0 ? readable : purchases;
}

function itemOf(id: string, shares: Share[], language: Language): ShoppingItem {
  const all = shares.flatMap(({ purchases }) => purchases);
  const name = nameOf(inLanguage(all, language));
  const amounts = sumOf(shares.map((share) => share.amounts));
  const batches = amounts.get(BATCHES)?.high;
  const needs = new Map(shares.map(({ entry, purchases }) => [entry, purchases]));
  return {
    id,
    name: batches
      ? scaledLine(name, Number(batches.toFixed(9)), shares[0]?.entry.language ?? null)
      : name,
    amount: totalText(amounts, language),
    group: all[0]?.group ?? null,
    bought: shares.some(({ mark }) => mark === 'bought'),
    partial: [...needs.keys()]
      .flatMap(sharesOf)
      .some((share) => share.purchases[0]?.key === all[0]?.key && !shares.includes(share)),
    lines: [...needs].flatMap(([entry, purchases]) =>
      purchases.map(({ line }) => ({
        entryId: entry.id,
        title: entry.title,
        text: scaledLine(line, entry.times, entry.language),
      })),
    ),
    shares,
  };
}

export function isShown({ mark }: Share): boolean {
  return mark === 'needed' || mark === 'bought';
}

/** By name. What is bought is counted apart, so that only what is newly needed is still to buy. */
export function shoppingItems(
  entries: readonly ShoppingEntry[],
  language: Language,
): ShoppingItem[] {
  const byId = new Map<string, Share[]>();
  for (const share of entries.flatMap(sharesOf).filter(isShown)) {
    const id = `${share.mark}/${share.purchases[0]?.key}`;
    const shares = byId.get(id);
    if (shares) shares.push(share);
    else byId.set(id, [share]);
  }
  const order = ({ name, id }: ShoppingItem): string => `${fold(name)}\n${id}`;
  return [...byId]
    .map(([id, shares]) => itemOf(id, shares, language))
    .sort((a, b) => (order(a) < order(b) ? -1 : 1));
}
