import { Refusal } from '@cooking/core/contract';
import { postSchema } from '@cooking/core/post';
import { personSchema } from '@cooking/core/profile';
import { recipeSchema, type getRecipe, type RecipeView } from '@cooking/core/recipe';
import { maySee } from '@cooking/core/visibility';
import { loadStanding } from '../relation/standings';
import { loadOne } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { loadEditLog } from './edit-log';

export async function handleGetRecipe(
  { id }: InputOf<typeof getRecipe>,
  { userId, now }: Caller,
): Promise<RecipeView> {
  const recipe = await loadOne('recipes', recipeSchema, id);
  if (!recipe) throw new Refusal('unavailable');
  const [post, author, standing] = await Promise.all([
    recipe.postId === null ? null : loadOne('posts', postSchema, recipe.postId),
    loadOne('profiles', personSchema, recipe.authorId),
    loadStanding(userId, recipe.authorId),
  ]);
  if (!author || !maySee(standing, post ?? { visibility: 'private' }, now)) {
    throw new Refusal('unavailable');
  }
  if (recipe.authorId !== userId) return { recipe, author, post };
  return { recipe, author, post, conflicts: (await loadEditLog(db, userId, id)).conflicts };
}
