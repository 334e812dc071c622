import { z } from 'zod';
import { idSchema } from '../contract';
import { CUISINE_IDS, cuisineIdSchema } from '../cuisine';
import { DIET_IDS, dietIdSchema } from '../diet';
import { languageSchema } from '../language';
import { RECIPE_LIMITS } from '../recipe';
import { allergenIdSchema, LIST_LIMITS } from '../search-lists';
import { limitedText, requiredText } from '../text';

export const SEARCH_LIMITS = {
  text: 200,
  /** With and without, counted together. */
  ingredients: 20,
  creators: 20,
  literals: 20,
  name: 100,
} as const;

export const SEARCH_SORTS = ['relevance', 'newest', 'most-saved', 'quickest'] as const;

export const SEARCH_GROUPS = ['recipes', 'videos', 'creators'] as const;
export const searchGroupSchema = z.enum(SEARCH_GROUPS);
export type SearchGroup = (typeof SEARCH_GROUPS)[number];

function listOf<Item extends z.ZodType>(item: Item, limit: number): z.ZodDefault<z.ZodArray<Item>> {
  return z.array(item).max(limit, `too-many:${limit}`).default([]);
}

const nameSchema = requiredText(SEARCH_LIMITS.name);
const dietsSchema = listOf(dietIdSchema, DIET_IDS.length);

const avoidListSchema = z.object({
  // The server joins the stored list with the one that a device has yet to send.
  foods: listOf(nameSchema, 2 * LIST_LIMITS.avoidedFoods),
  allergens: listOf(allergenIdSchema, allergenIdSchema.options.length),
  diets: dietsSchema,
});

/** An ingredient is a food's id, its name in any language, or any other words. */
export const searchQuerySchema = z
  .object({
    text: limitedText(SEARCH_LIMITS.text).default(''),
    language: languageSchema.default('en'),
    /** The text of each chip that was undone, which is then searched for as words. */
    literals: listOf(requiredText(SEARCH_LIMITS.text), SEARCH_LIMITS.literals),
    correctTypos: z.boolean().default(true),
    ingredients: listOf(nameSchema, SEARCH_LIMITS.ingredients),
    ingredientMatch: z.enum(['all', 'any']).default('all'),
    without: listOf(nameSchema, SEARCH_LIMITS.ingredients),
    avoid: avoidListSchema.prefault({}),
    cuisines: listOf(cuisineIdSchema, CUISINE_IDS.length),
    diets: dietsSchema,
    creators: listOf(idSchema, SEARCH_LIMITS.creators),
    maxMinutes: z.int().positive().max(RECIPE_LIMITS.minutes).nullable().default(null),
    minRating: z.int().min(1).max(5).nullable().default(null),
    pantry: listOf(nameSchema, LIST_LIMITS.pantry),
    sort: z.enum(SEARCH_SORTS).default('relevance'),
  })
  .refine((query) => query.ingredients.length + query.without.length <= SEARCH_LIMITS.ingredients, {
    path: ['ingredients'],
    message: `too-many:${SEARCH_LIMITS.ingredients}`,
  });
export type SearchQuery = z.output<typeof searchQuerySchema>;
export type SearchQueryInput = z.input<typeof searchQuerySchema>;
