import { findFoods, readLineFoods, type FoodId, type LineFood } from '../food';
import type { Language } from '../language';
import { fold } from '../text';

const NAMES_A_PART = /^\P{L}*(?:(?:for|pour|para) |لل|لتحضير|لعمل)/iu;

/** What the lines under such a heading make, whatever it is usually made of. */
const PARTS: ReadonlySet<FoodId> = new Set(
  `dough pizza-dough pastry shortcrust-pastry batter cake brownie biscuit pancake dumpling streusel
  buttercream ganache custard meringue bechamel roux`.split(/\s+/),
);

/**
 * Headings are guessed from capitals, bold type and colons, so "BUTTER" or "Serve with cream:" may
 * be an ingredient after all. These are the foods that a heading would then bring.
 */
export function foodsOfHeading(
  text: string,
  headsLines: boolean,
  language?: Language | null,
): LineFood[] {
  if (headsLines && NAMES_A_PART.test(text)) return [];
  return readLineFoods(text, language).foods.filter(({ id }) => !headsLines || !PARTS.has(id));
}

/** What a step calls the dish as it takes shape: "slice the loaf", "flip the patties". */
const SHAPES =
  /^(?:loa[fv]|roll|bun|patt|burger|pudding|toast|wrap|crust|meat$|mince|steak|cream$|masa|pate$|pan$)/;

/** The foods that a step brings and the list leaves out: "dust with flour". `listed` is folded. */
export function foodsOfStep(text: string, listed: string, language?: Language | null): LineFood[] {
  // "The milk" of a step is the almond milk of the list.
  const unlisted = findFoods(text, language).filter(({ id, start, end }) => {
    const word = fold(text.slice(start, end));
    return !PARTS.has(id) && !SHAPES.test(word) && !listed.includes(word.replace(/^ال|e?s$/g, ''));
  });
  if (unlisted.length === 0) return [];
  return readLineFoods(text, language).foods.filter((food) =>
    unlisted.some(({ id }) => id === food.id),
  );
}
