import type { deleteRecipe } from '@cooking/core/recipe';
import { isOnlyItsRecipe } from '@cooking/core/recipe-edit';
import { photosInUse } from '@cooking/core/recipe-merge';
import { settleCookbooks } from '../cookbook/announce';
import { removeIfUnused } from '../media/remove';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { loadEditLog, writeEditLog } from './edit-log';
import { loadOwnRecipe } from './own-recipe';

export async function handleDeleteRecipe(
  { id }: InputOf<typeof deleteRecipe>,
  { userId }: Caller,
): Promise<null> {
  const photos = await db.runTransaction(async (transaction) => {
    const stored = await loadOwnRecipe(transaction, id, userId);
    if (!stored) return [];
    const { recipe, post } = stored;
    const { appliedIds, conflicts } = await loadEditLog(transaction, userId, id);
    transaction.delete(db.doc(`recipes/${id}`));
    // The ids stay, so that an edit which is sent again does not bring the recipe back.
    if (appliedIds.length > 0) writeEditLog(transaction, userId, id, { appliedIds, conflicts: [] });
    if (post && isOnlyItsRecipe(post, recipe)) transaction.delete(db.doc(`posts/${post.id}`));
    else if (post)
      transaction.update(db.doc(`posts/${post.id}`), { recipe: null, hasRecipe: false });
    return photosInUse({ content: recipe, conflicts });
  });
  await settleCookbooks({ id, authorId: userId });
  await Promise.all(photos.map((path) => removeIfUnused(path)));
  return null;
}
