import { photoPathsOf, type deleteRecipe } from '@cooking/core/recipe';
import { isOnlyItsRecipe } from '@cooking/core/recipe-edit';
import { settleCookbooks } from '../cookbook/announce';
import { removeIfUnused } from '../media/remove';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { loadOwnRecipe } from './own-recipe';

export async function handleDeleteRecipe(
  { id }: InputOf<typeof deleteRecipe>,
  { userId }: Caller,
): Promise<null> {
  const deleted = await db.runTransaction(async (transaction) => {
    const stored = await loadOwnRecipe(transaction, id, userId);
    if (!stored) return null;
    transaction.delete(db.doc(`recipes/${id}`));
    if (!stored.post) return stored.recipe;
    const post = db.doc(`posts/${stored.post.id}`);
    if (isOnlyItsRecipe(stored.post, stored.recipe)) transaction.delete(post);
    else transaction.update(post, { recipe: null, hasRecipe: false });
    return stored.recipe;
  });
  await settleCookbooks({ id, authorId: userId });
  if (deleted) await Promise.all(photoPathsOf(deleted).map((path) => removeIfUnused(path)));
  return null;
}
