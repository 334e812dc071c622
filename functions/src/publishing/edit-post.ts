import { Refusal } from '@cooking/core/contract';
import { detailsOf, withDetailChanges, type editPost } from '@cooking/core/publishing';
import { requireAccount } from '../account/accounts';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import {
  fieldsOf,
  moveRecipe,
  readPost,
  readRecipeFor,
  requireEditable,
  settlePost,
} from './details';

export async function handleEditPost(
  { id, details: edited, before }: InputOf<typeof editPost>,
  { userId }: Caller,
): Promise<null> {
  await requireAccount(userId);
  const movedRecipeIds = await db.runTransaction(async (transaction) => {
    const post = requireEditable(await readPost(transaction, id), userId);
    const details = before ? withDetailChanges(detailsOf(post), before, edited) : edited;
    if (post.type === 'recipe' && post.recipe && post.recipe.id !== details.recipeId) {
      throw new Refusal('invalid-input', { field: 'details.recipeId' });
    }
    const recipe = await readRecipeFor(transaction, post, details);
    const fields = { ...fieldsOf(details, recipe), hasRecipe: recipe !== null };
    transaction.update(db.doc(`posts/${id}`), fields);
    return moveRecipe(transaction, id, post.recipe?.id, recipe?.id);
  });
  await settlePost({ id, authorId: userId }, movedRecipeIds);
  return null;
}
