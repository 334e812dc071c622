// Apart from `search`, so that a screen can read these lists without loading the food vocabulary.
import { z } from 'zod';
import { dietIdSchema, type DietId } from '../diet';
import { ALLERGEN_IDS, type AllergenId } from '../food/traits';

export const allergenIdSchema = z.enum(ALLERGEN_IDS);

export const LIST_LIMITS = { pantry: 200, avoidedFoods: 100, saved: 50, recent: 10 } as const;

const textsSchema = z.array(z.string()).default([]);

/** `searchLists/{uid}`: what one person keeps for searching. Only they and the server read it. */
export const searchListsSchema = z.object({
  /** A food is its id, or the words typed for one outside the vocabulary. */
  pantry: textsSchema,
  avoidedFoods: textsSchema,
  avoidedAllergens: z.array(allergenIdSchema).default([]),
  keptDiets: z.array(dietIdSchema).default([]),
  /** A search is the query string of its address. */
  saved: textsSchema,
  /** Newest first. */
  recent: textsSchema,
});
export type SearchLists = z.infer<typeof searchListsSchema>;
export type ListName = keyof SearchLists;

export const NO_LISTS = searchListsSchema.parse({});

/** Every result must keep to `diets`. */
export type AvoidList = { foods: string[]; allergens: AllergenId[]; diets: DietId[] };

export function avoidListOf(lists: SearchLists): AvoidList {
  return { foods: lists.avoidedFoods, allergens: lists.avoidedAllergens, diets: lists.keptDiets };
}

export function avoidsAnything({ foods, allergens, diets }: AvoidList): boolean {
  return foods.length + allergens.length + diets.length > 0;
}

export function avoidingBoth(first: AvoidList, second: AvoidList): AvoidList {
  return {
    foods: [...new Set([...first.foods, ...second.foods])],
    allergens: [...new Set([...first.allergens, ...second.allergens])],
    diets: [...new Set([...first.diets, ...second.diets])],
  };
}

export type ListChange = {
  list: ListName;
  type: 'include' | 'exclude' | 'replace';
  items: string[];
};

export function withChange(lists: SearchLists, { list, type, items }: ListChange): SearchLists {
  const before: string[] = lists[list];
  const after = {
    include: [...new Set([...before, ...items])],
    exclude: before.filter((item) => !items.includes(item)),
    replace: items,
  };
  return { ...lists, [list]: after[type] };
}

export function withRecent(recent: readonly string[], search: string): string[] {
  return [...new Set([search, ...recent])].slice(0, LIST_LIMITS.recent);
}
