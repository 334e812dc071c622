import type { editRecipe, Recipe, RecipeContent, saveRecipe } from '@cooking/core/recipe';
import { postInStep, savedRecipe } from '@cooking/core/recipe-edit';
import { changesFrom, contentOnly, editOf, photosInUse } from '@cooking/core/recipe-merge';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { requireAccount } from '../account/accounts';
import { refreshEntries } from '../catalogue/refresh';
import { settleCookbooks } from '../cookbook/announce';
import { removeIfUnused } from '../media/remove';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { loadEditLog, writeEditLog } from './edit-log';
import { recipeDocument } from './new-recipe';
import { loadOwnRecipe } from './own-recipe';

/** Devices tell versions apart by their time, so no two may share one. */
function updateOf(recipe: Recipe, content: RecipeContent, now: number): object {
  const updatedAt = Timestamp.fromMillis(Math.max(now, recipe.updatedAt + 1));
  return { ...changesFrom(recipe, content), updatedAt };
}

export async function handleEditRecipe(
  { id, edits }: InputOf<typeof editRecipe>,
  { userId, now }: Caller,
): Promise<null> {
  await requireAccount(userId);
  const reference = db.doc(`recipes/${id}`);
  const outcome = await db.runTransaction(async (transaction) => {
    const [stored, log] = await Promise.all([
      loadOwnRecipe(transaction, id, userId),
      loadEditLog(transaction, userId, id),
    ]);
    const before = stored && { content: contentOnly(stored.recipe), conflicts: log.conflicts };
    const fresh = edits.filter((edit) => !log.appliedIds.includes(edit.id));
    const after = savedRecipe(before, fresh, userId);
    if (!after || fresh.length === 0) return { postId: stored?.post?.id, dropped: [] };
    const { content, conflicts } = after;
    const appliedIds = [...log.appliedIds, ...fresh.map((edit) => edit.id)];
    writeEditLog(transaction, userId, id, { appliedIds, conflicts });

    if (!stored) {
      const recipe = { ...content, authorId: userId, postId: null, createdAt: now };
      transaction.create(reference, recipeDocument(recipe));
    } else if (!isDeepStrictEqual(before, after)) {
      // A save that changes nothing must not look like an edit to those who keep the recipe.
      const { recipe, post } = stored;
      transaction.update(reference, updateOf(recipe, content, now));
      if (post) transaction.update(db.doc(`posts/${post.id}`), postInStep(post, recipe, content));
    }
    const dropped = (before ? photosInUse(before) : []).filter(
      (path) => !photosInUse(after).includes(path),
    );
    return { postId: stored?.post?.id, dropped };
  });
  await settleCookbooks({ id, authorId: userId });
  if (outcome.postId) await refreshEntries('post', [outcome.postId]);
  await Promise.all(outcome.dropped.map((path) => removeIfUnused(path)));
  return null;
}

export function handleSaveRecipe(
  { id, content }: InputOf<typeof saveRecipe>,
  caller: Caller,
): Promise<null> {
  return handleEditRecipe({ id, edits: [editOf(randomUUID(), null, content)] }, caller);
}
