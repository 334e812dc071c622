import { Refusal } from '@cooking/core/contract';
import { pathsOf, type deletePost } from '@cooking/core/publishing';
import { clearLooseFile, looseFile, looseUntil } from '../media/loose-files';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { moveRecipe, readPost, settlePost } from './details';

/**
 * Deletes a post with its media, whoever asks, and makes its recipe private. The post's trigger
 * then erases its comments, likes and notifications. It is safe to repeat.
 */
export async function erasePost(id: string, now: number): Promise<void> {
  const erased = await db.runTransaction(async (transaction) => {
    const post = await readPost(transaction, id);
    if (!post) return null;
    const recipe = post.recipe && (await transaction.get(db.doc(`recipes/${post.recipe.id}`)));
    transaction.delete(db.doc(`posts/${id}`));
    // Should this server stop before the files are gone, the scheduled work removes them.
    for (const path of pathsOf(post)) transaction.set(looseFile(path), looseUntil(path, now));
    const recipeId = recipe?.exists ? recipe.id : undefined;
    return { post, recipeIds: moveRecipe(transaction, id, recipeId, undefined) };
  });
  if (!erased) return;
  const { post, recipeIds } = erased;
  await Promise.all([settlePost(post, recipeIds), ...pathsOf(post).map(clearLooseFile)]);
}

export async function handleDeletePost(
  { id }: InputOf<typeof deletePost>,
  { userId, now }: Caller,
): Promise<null> {
  const post = await db.doc(`posts/${id}`).get();
  if (!post.exists) return null;
  if (post.get('authorId') !== userId) throw new Refusal('not-allowed');
  await erasePost(id, now);
  return null;
}
