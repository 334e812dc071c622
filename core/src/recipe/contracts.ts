import { z } from 'zod';
import { callable, idSchema } from '../contract';
import { postSchema } from '../post';
import { personSchema } from '../profile';
import { recipeContentSchema, recipeSchema } from './recipe';

/** All that the recipe page shows. */
export const recipeViewSchema = z.object({
  recipe: recipeSchema,
  author: personSchema,
  post: postSchema.nullable(),
});
export type RecipeView = z.infer<typeof recipeViewSchema>;

export const getRecipe = callable('getRecipe', z.object({ id: idSchema }), recipeViewSchema);

export type RecipeRefusalCode = 'diet-contradicted';

/** Creates a private recipe under this id, or replaces the content of the caller's own. */
export const saveRecipe = callable(
  'saveRecipe',
  z.object({ id: idSchema, content: recipeContentSchema }),
  z.null(),
);

/** Its post stays without the recipe, unless the recipe was all that the post held. */
export const deleteRecipe = callable('deleteRecipe', z.object({ id: idSchema }), z.null());
