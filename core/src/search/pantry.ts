import { z } from 'zod';
import { findFoods, foodLineage, foodName, type FoodId } from '../food';
import { remembered } from '../food/lazy';
import type { Language } from '../language';
import { byTerms } from './by-terms';
import type { SearchDocument } from './document';
import { kindTerms } from './food-terms';
import { foodMeant, ingredientPattern } from './ingredient-pattern';
import { fits, postingsOf, type Pattern } from './pattern';
import { scratch } from './scratch';
import type { SearchIndex } from './search-index';
import { LAST_PLACE, PLACE, PLACE_BITS, SIGN, signed, unpackTerms, unsigned } from './terms';

/** `food` is null for an ingredient outside the vocabulary, whose name is then the author's. */
export const missingIngredientSchema = z.object({ food: z.string().nullable(), name: z.string() });
export type MissingIngredient = z.infer<typeof missingIngredientSchema>;

/** Cheddar serves where a recipe asks for cheese, and "cheese" where it asks for cheddar. */
const servesFor = byTerms((index) =>
  remembered((id: FoodId) =>
    index.held([...new Set([...kindTerms(id), ...signed(SIGN.food, foodLineage(id))])]),
  ),
);

function pantryPattern(index: SearchIndex, item: string, language: Language): Pattern {
  const food = foodMeant(item, language);
  if (food) return [servesFor(index)(food)];
  // "Ripe tomatoes" are tomatoes.
  const [only, ...others] = findFoods(item, language);
  const name = only && others.length === 0 ? only.id : item;
  return ingredientPattern(index, name, language, servesFor(index));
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

/** Which of the things that each recipe needs are in a pantry. */
export class PantryCover {
  private readonly patterns: Pattern[];

  constructor(
    private readonly index: SearchIndex,
    pantry: readonly string[],
    private readonly language: Language,
  ) {
    this.patterns = pantry.map((item) => pantryPattern(index, item, language));
  }

  /** For each of the slots. `NOTHING_AT_HAND` for a dish that the pantry does nothing for. */
  missingCounts(slots: Int32Array): Int32Array {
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
      counts[at] = count | (lacksAll & NOTHING_AT_HAND);
    }
    return counts;
  }

  private countOneByOne(slot: number): number {
    const document = this.index.slots[slot];
    return document ? this.missing(document).length : 0;
  }

  missing(document: SearchDocument): MissingIngredient[] {
    const needs = unpackTerms(document.terms).slice(PLACE.ingredient);
    return needs.slice(0, document.needs ?? 0).flatMap((terms, need) => {
      if (this.patterns.some((pattern) => fits(pattern, terms))) return [];
      const [food = null] = unsigned(SIGN.food, terms);
      const name = food ? foodName(food, this.language) : (document.otherNeeds?.[need] ?? '');
      return [{ food, name }];
    });
  }
}
