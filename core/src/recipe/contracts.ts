import { z } from 'zod';
import { callable, idSchema } from '../contract';
import { postSchema } from '../post';
import { personSchema } from '../profile';
import { conflictIdSchema, conflictSchema, recipeChangesSchema } from './conflict';
import { recipeContentSchema, recipeSchema } from './recipe';

/** All that the recipe page shows. */
export const recipeViewSchema = z.object({
  recipe: recipeSchema,
  author: personSchema,
  post: postSchema.nullable(),
  /** Only for its author. */
  conflicts: z.array(conflictSchema).optional(),
});
export type RecipeView = z.infer<typeof recipeViewSchema>;

export const getRecipe = callable('getRecipe', z.object({ id: idSchema }), recipeViewSchema);

export type RecipeRefusalCode = 'diet-contradicted';

export const EDITS_A_CALL = 20;
const CONFLICTS_AN_EDIT = 1000;

export const recipeEditSchema = z.object({
  /** An edit is applied once, however often it is sent. */
  id: idSchema,
  /** The recipe as the cook saw it. Null for a new one, whose changes are the whole of it. */
  base: recipeContentSchema.nullable(),
  changes: recipeChangesSchema,
  /** What a draft had met with, and the cook saved without choosing. */
  undecided: z.array(conflictSchema).max(CONFLICTS_AN_EDIT),
  decidedIds: z.array(conflictIdSchema).max(CONFLICTS_AN_EDIT),
});
export type RecipeEdit = z.infer<typeof recipeEditSchema>;

/** Merges one device's edits, in order, into the caller's own recipe, or creates a private one. */
export const editRecipe = callable(
  'editRecipe',
  z.object({ id: idSchema, edits: z.array(recipeEditSchema).max(EDITS_A_CALL) }),
  z.null(),
);

/**
 * How version 0.1 of the app saves, and what its outbox may still hold. It has no base to merge
 * from, so it replaces the fields that it names.
 */
export const saveRecipe = callable(
  'saveRecipe',
  z.object({ id: idSchema, content: recipeContentSchema }),
  z.null(),
);

/** Its post stays without the recipe, unless the recipe was all that the post held. */
export const deleteRecipe = callable('deleteRecipe', z.object({ id: idSchema }), z.null());
