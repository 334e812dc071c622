import { findFoods, foodById, type FoodGroup, readLineFoods } from '../food';
import {
  formatAmount,
  parseIngredient,
  type ParsedIngredient,
  type Quantity,
  scaleQuantity,
  showIngredient,
  wordSet,
} from '../ingredient';
import type { Language } from '../language';
import type { ShoppingEntry } from '../shopping';
import { fold } from '../text';
import { HOME_PREPARATIONS, OF, PLAIN_SIZES } from '../words';

export type Portion = Quantity & { packSize: Quantity | null };

/** What one line asks to buy. Lines with one key are the same thing in a shop. */
export type Purchase = { key: string; name: string; group: FoodGroup | null; portions: Portion[] };

// Sizes, and what the cook does at home. Any other word ("dried", "unsalted") makes another product.
const SAME_PRODUCT = wordSet('the', OF, PLAIN_SIZES, HOME_PREPARATIONS);

const MORE_OF_IT = /(?:^[^(]*|\()(?:\bplus|\+|\bmás)\s*(?:\p{L}+ )?\p{N}/iu;
const RANGE_OF_TWO_UNITS = /^[\d.,]+ ?\p{L}+ ?(?:[-–]|to) ?\d/u;

/** "50 g butter, plus 20 g for the tin", "750 g–1 kg beef", "1 tsp each cumin and paprika". */
function asksForMore({ original: line, name, added, qtyMax }: ParsedIngredient): boolean {
  const nameAt = line.indexOf(name);
  return (
    (added.length === 0 && MORE_OF_IT.test(line.slice(nameAt))) ||
    (qtyMax === null && RANGE_OF_TWO_UNITS.test(line)) ||
    /\beach(?: of)?:? $/i.test(line.slice(0, nameAt))
  );
}

function wordsOf(text: string): string[] {
  return (fold(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).filter((word) => !SAME_PRODUCT.has(word));
}

function keyOf(name: string, language: Language | null): string {
  const words: string[] = [];
  let done = 0;
  for (const { id, start, end } of findFoods(name, language)) {
    words.push(id, ...wordsOf(name.slice(done, start)));
    done = end;
  }
  return [...words, ...wordsOf(name.slice(done))].sort().join(' ') || fold(name);
}

/** A line that cannot be scaled leaves the multiplying to the shopper. */
function wholeLine(parsed: ParsedIngredient, times: number, language: Language | null): string {
  const { text, scaled, notScaled } = showIngredient(parsed, { times });
  if (scaled || !notScaled) return text;
  return `${text} (× ${formatAmount({ qty: times, unit: null }, language ?? 'en')})`;
}

export function purchaseOf(line: string, { title, language, times }: ShoppingEntry): Purchase {
  const parsed = parseIngredient(line, language);
  const { name, note, qty, packSize } = parsed;
  const { foods } = readLineFoods(line, language);
  const named = readLineFoods(name, language).foods;
  const group = foodById((named[0] ?? foods[0])?.id ?? '')?.group ?? null;

  // "Salt, pepper" and "flour (gluten-free)" say more than their name, so they stay whole.
  const nameSaysAll = foods.every(({ id, freeOf }) =>
    named.some((food) => food.id === id && food.freeOf === freeOf),
  );
  const isOwnWording = title === null && (note !== '' || foods.length === 0);
  const hasUnreadAmount = qty === null && (parsed.reading !== 'no-amount' || parsed.unit !== null);
  if (!name || !nameSaysAll || asksForMore(parsed) || isOwnWording || hasUnreadAmount) {
    return { key: '', name: wholeLine(parsed, times, language), group, portions: [] };
  }
  const own = qty === null ? [] : [{ qty, qtyMax: parsed.qtyMax, unit: parsed.unit }];
  const portions = [...own, ...parsed.added].map((quantity, index) => ({
    ...scaleQuantity(quantity, times),
    packSize: index === 0 ? packSize : null,
  }));
  return { key: keyOf(name, language), name, group, portions };
}
