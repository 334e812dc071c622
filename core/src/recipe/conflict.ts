import { z } from 'zod';
import { idSchema } from '../contract';
import { recipeContentSchema, type RecipeContent } from './recipe';

/** The fields that a cook sees as one, and chooses between as one. */
export const FIELD_GROUPS = {
  title: ['title'],
  description: ['description'],
  cuisine: ['cuisine', 'moreCuisines'],
  yield: ['servings', 'yieldText'],
  time: ['totalMinutes'],
  photo: ['photoPath'],
  source: ['source'],
} as const satisfies Record<string, readonly (keyof RecipeContent)[]>;
export type FieldGroup = keyof typeof FIELD_GROUPS;

export const LIST_NAMES = ['ingredients', 'steps'] as const;
export type ListName = (typeof LIST_NAMES)[number];

/** Some fields of a recipe. One that is absent stays as it is. */
export const recipeChangesSchema = recipeContentSchema.partial();
export type RecipeChanges = z.infer<typeof recipeChangesSchema>;

export const conflictIdSchema = z.string().max(300);

/**
 * A place that two edits changed in different ways. The recipe holds one version, and this holds
 * the other until the cook chooses. Nobody but the author is given it.
 */
export const conflictSchema = z.object({
  id: conflictIdSchema,
  /** `diets` offers no choice: it names those that the merged ingredients rule out. */
  part: z.enum([...(Object.keys(FIELD_GROUPS) as FieldGroup[]), ...LIST_NAMES, 'diets']),
  lineId: idSchema.nullable(),
  /** The group's fields, or a list that holds just the line, or nothing if it was removed. */
  other: recipeChangesSchema,
});
export type Conflict = z.infer<typeof conflictSchema>;
