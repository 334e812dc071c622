import { photoPathsOf, recipeContentSchema, type saveRecipe } from '@cooking/core/recipe';
import { checkRecipe, postInStep } from '@cooking/core/recipe-edit';
import { Timestamp } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { requireAccount } from '../account/accounts';
import { refreshEntries } from '../catalogue/refresh';
import { settleCookbooks } from '../cookbook/announce';
import { removeIfUnused } from '../media/remove';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { recipeDocument } from './new-recipe';
import { loadOwnRecipe } from './own-recipe';

export async function handleSaveRecipe(
  { id, content: { morePhotoPaths: wanted, ...written } }: InputOf<typeof saveRecipe>,
  { userId, now }: Caller,
): Promise<null> {
  await requireAccount(userId);
  checkRecipe(written, userId);
  const reference = db.doc(`recipes/${id}`);
  const edit = await db.runTransaction(async (transaction) => {
    const stored = await loadOwnRecipe(transaction, id, userId);
    if (!stored) {
      const recipe = { ...written, authorId: userId, postId: null, createdAt: now };
      transaction.create(reference, recipeDocument(recipe));
      return null;
    }
    const { recipe, post } = stored;
    const morePhotoPaths = recipe.morePhotoPaths?.filter((path) => wanted?.includes(path) ?? true);
    const content = { ...written, ...(morePhotoPaths && { morePhotoPaths }) };
    const dropped = photoPathsOf(recipe).filter((path) => !photoPathsOf(content).includes(path));
    const outcome = { postId: recipe.postId, dropped };
    // A save that is sent twice must not look like an edit to those who keep the recipe.
    if (isDeepStrictEqual(recipeContentSchema.parse(recipe), content)) return outcome;
    transaction.update(reference, { ...content, updatedAt: Timestamp.fromMillis(now) });
    if (post) transaction.update(db.doc(`posts/${post.id}`), postInStep(post, recipe, content));
    return outcome;
  });
  await settleCookbooks({ id, authorId: userId });
  if (edit?.postId) await refreshEntries('post', [edit.postId]);
  await Promise.all((edit?.dropped ?? []).map((path) => removeIfUnused(path)));
  return null;
}
