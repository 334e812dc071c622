import { Refusal } from '@cooking/core/contract';
import { postSchema, type Post } from '@cooking/core/post';
import { recipeSchema, type Recipe } from '@cooking/core/recipe';
import type { Transaction } from 'firebase-admin/firestore';
import { parsed } from '../shared/documents';
import { db } from '../shared/firebase';

/** A recipe about to be changed, with its post. Null if there is none; refused if it is another's. */
export async function loadOwnRecipe(
  transaction: Transaction,
  id: string,
  userId: string,
): Promise<{ recipe: Recipe; post: Post | null } | null> {
  const recipe = parsed(recipeSchema, await transaction.get(db.doc(`recipes/${id}`)));
  if (!recipe) return null;
  if (recipe.authorId !== userId) throw new Refusal('not-allowed');
  if (recipe.postId === null) return { recipe, post: null };
  const post = parsed(postSchema, await transaction.get(db.doc(`posts/${recipe.postId}`)));
  return { recipe, post: post?.recipe?.id === id ? post : null };
}
