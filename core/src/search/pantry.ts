import { z } from 'zod';
import { judge, readDish, type Exclusion } from '../diet-check';
import { foodName, readLineFoods, type FoodId } from '../food';
import { remembered } from '../food/lazy';
import type { Language } from '../language';
import type { IngredientLine, RecipeContent } from '../recipe';
import { byTerms } from './by-terms';
import { ingredientLabel } from './choose-food';
import type { SearchDocument } from './document';
import { inflectionsOf } from './inflection';
import { foodMeant } from './ingredient-pattern';
import { needsByLine, needsOfLine, type Need } from './needs';
import { foodsServedBy } from './owning';
import { fits, postingsOf, type Pattern } from './pattern';
import { scratch } from './scratch';
import type { SearchIndex } from './search-index';
import { usualSubstitutes } from './substitutes';
import { LAST_PLACE, PLACE, PLACE_BITS, SIGN, signed, unpackTerms, unsigned } from './terms';
import { meaningfulWords } from './words';

/** `food` is null for an ingredient outside the vocabulary, whose name is then the author's. */
export const missingIngredientSchema = z.object({
  food: z.string().nullable(),
  name: z.string(),
  /** The pantry's item that cooks commonly use in its place. */
  substitute: z.string().optional(),
});
export type MissingIngredient = z.infer<typeof missingIngredientSchema>;

/** The recipe's own lines that ask for what is missing, as the recipe stands now. */
export function missingLines(
  { ingredients, language }: Pick<RecipeContent, 'ingredients' | 'language'>,
  missing: readonly MissingIngredient[],
): IngredientLine[] {
  const isMissing = ({ foods, name, required }: Need): boolean =>
    required && missing.some((one) => (name === null ? one.food === foods[0] : one.name === name));
  return needsByLine(ingredients, readDish({ ingredients, language }).lines, language).flatMap(
    ({ line, needs }) => (needs.some(isMissing) && ingredients[line]) || [],
  );
}

const servedTerms = byTerms((index) =>
  remembered((id: FoodId) => index.held(signed(SIGN.food, foodsServedBy(id)))),
);

/** A pantry's item: the food that it is, if any, and the places of a recipe that it covers. */
type Item = { name: string; food: FoodId | null; patterns: Pattern[] };

function readItem(index: SearchIndex, name: string, language: Language): Item {
  const named = foodMeant(name, language);
  if (named) return { name, food: named, patterns: [[servedTerms(index)(named)]] };
  // "Ripe tomatoes" are tomatoes, and vegan butter will do for butter. "Chicken feet" are no chicken.
  const found = readLineFoods(name, language).foods.map((food) => ({ ...food, freeOf: 0 }));
  const food = needsOfLine(name, found, language)[0]?.foods[0] ?? null;
  const words = meaningfulWords(name).map((word) => [
    word,
    ...inflectionsOf(index, word, language),
  ]);
  return { name, food, patterns: food ? [words, [servedTerms(index)(food)]] : [words] };
}

export const NOTHING_AT_HAND = LAST_PLACE;
const NEEDS_AS_BITS = 30;
/** By place: a bit for each of the first ingredients. */
const NEED_BITS = Int32Array.from({ length: LAST_PLACE + 1 }, (_, place) =>
  place >= PLACE.ingredient && place < PLACE.ingredient + NEEDS_AS_BITS
    ? 1 << (place - PLACE.ingredient)
    : 0,
);
const freshBits = scratch(Int32Array);

function countBits(bits: number): number {
  const pairs = bits - ((bits >> 1) & 0x55555555);
  const fours = (pairs & 0x33333333) + ((pairs >> 2) & 0x33333333);
  return Math.imul((fours + (fours >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}

/** As bits, a need counts once even if the pantry has both sides of "feta or cheddar". */
function cover(covered: Int32Array, postings: Int32Array): void {
  for (let at = 0; at < postings.length; at += 1) {
    const posting = postings[at] ?? 0;
    const slot = posting >> PLACE_BITS;
    covered[slot] = (covered[slot] ?? 0) | (NEED_BITS[posting & LAST_PLACE] ?? 0);
  }
}

type Uncovered = { foods: FoodId[]; authorsName: string | undefined };

/** Which of the things that each recipe needs are in a pantry. */
export class PantryCover {
  private readonly items: Item[];
  private readonly patterns: Pattern[];

  constructor(
    private readonly index: SearchIndex,
    pantry: readonly string[],
    private readonly language: Language,
    private readonly refused: readonly Exclusion[],
  ) {
    this.items = pantry.map((name) => readItem(index, name, language));
    this.patterns = this.items.flatMap(({ patterns }) => patterns);
  }

  /** For each of the slots. `NOTHING_AT_HAND` if the pantry does nothing for a dish not asked for. */
  missingCounts(slots: Int32Array, areAskedFor: boolean): Int32Array {
    const whenLackingAll = areAskedFor ? 0 : NOTHING_AT_HAND;
    const { needs } = this.index.columns;
    const covered = freshBits(this.index.slots.length);
    const lists = new Set<Int32Array>();
    for (const pattern of this.patterns) {
      for (const postings of postingsOf(this.index, pattern)) lists.add(postings);
    }
    for (const postings of lists) cover(covered, postings);

    const counts = new Int32Array(slots.length);
    for (let at = 0; at < slots.length; at += 1) {
      const slot = slots[at] ?? 0;
      const needed = needs[slot] ?? 0;
      const count =
        needed > NEEDS_AS_BITS
          ? this.countOneByOne(slot)
          : countBits(~(covered[slot] ?? 0) & ~(-1 << needed));
      // Without a branch, which the processor would guess wrong for one recipe in three.
      const lacksAll = ((needed - 1 - count) & -count) >> 31;
      counts[at] = count | (lacksAll & whenLackingAll);
    }
    return counts;
  }

  private countOneByOne(slot: number): number {
    const document = this.index.slots[slot];
    return document ? this.uncovered(document).length : 0;
  }

  private uncovered({ terms, needs, otherNeeds }: SearchDocument): Uncovered[] {
    const places = unpackTerms(terms).slice(PLACE.ingredient, PLACE.ingredient + (needs ?? 0));
    return places.flatMap((place, need) =>
      this.patterns.some((pattern) => fits(pattern, place))
        ? []
        : { foods: unsigned(SIGN.food, place), authorsName: otherNeeds?.[need] },
    );
  }

  /** Never one that is refused, or might be. */
  private substituteFor(foods: FoodId[]): string | undefined {
    const { items, language, refused } = this;
    for (const wanted of foods.flatMap(usualSubstitutes)) {
      for (const { name, food } of items) {
        if (!food || !(food === wanted || foodsServedBy(food).includes(wanted))) continue;
        const text = ingredientLabel(name, language);
        const reading = readDish({ ingredients: [{ text }], language });
        if (refused.every((one) => judge(reading, one).verdict === 'none-found')) return text;
      }
    }
    return undefined;
  }

  missing(document: SearchDocument): MissingIngredient[] {
    return this.uncovered(document).map(({ foods, authorsName }) => {
      const [food] = foods;
      if (authorsName !== undefined || !food) return { food: null, name: authorsName ?? '' };
      const substitute = this.substituteFor(foods);
      return { food, name: foodName(food, this.language), ...(substitute && { substitute }) };
    });
  }
}
