import { Refusal } from '@cooking/core/contract';
import { postSchema, type Post } from '@cooking/core/post';
import { hashtagsIn, type PostDetails, type PublishingRefusalCode } from '@cooking/core/publishing';
import type { Recipe } from '@cooking/core/recipe';
import { checkRecipe } from '@cooking/core/recipe-edit';
import { recipeOnPost } from '@cooking/core/recipe-time';
import { unbrokenDiets } from '@cooking/core/search';
import type { Transaction } from 'firebase-admin/firestore';
import uniq from 'lodash/uniq';
import { refreshEntries } from '../catalogue/refresh';
import { settleCookbooks } from '../cookbook/announce';
import { loadOwnRecipe } from '../recipe/own-recipe';
import { parsed } from '../shared/documents';
import { db } from '../shared/firebase';

type Identity = Pick<Post, 'id' | 'authorId'>;
type DetailFields = Pick<Post, Exclude<keyof PostDetails, 'recipeId'> | 'recipe'>;

export async function readPost(transaction: Transaction, id: string): Promise<Post | null> {
  return parsed(postSchema, await transaction.get(db.doc(`posts/${id}`)));
}

export function requireEditable(post: Post | null, userId: string): Post {
  if (post?.authorId !== userId || post.status === 'removed') throw new Refusal('unavailable');
  return post;
}

/** The recipe that the details name, if this post may carry it. */
export async function readRecipeFor(
  transaction: Transaction,
  { id, authorId }: Identity,
  { recipeId, diets }: PostDetails,
): Promise<Recipe | null> {
  if (recipeId === null) return null;
  const own = await loadOwnRecipe(transaction, recipeId, authorId);
  if (!own) throw new Refusal<PublishingRefusalCode>('recipe-gone');
  if (own.post && own.post.id !== id) throw new Refusal<PublishingRefusalCode>('recipe-posted');
  checkRecipe({ ...own.recipe, diets }, authorId);
  return own.recipe;
}

export function fieldsOf(details: PostDetails, recipe: Recipe | null): DetailFields {
  const { caption, kind, visibility, commentsOn, allowRemix } = details;
  const hashtags = hashtagsIn(details);
  return {
    caption,
    hashtags,
    kind,
    cuisine: details.cuisine ?? recipe?.cuisine ?? null,
    diets: recipe ? unbrokenDiets({ ...details, hashtags }, recipe) : uniq(details.diets),
    recipe: recipe && recipeOnPost(recipe.id, recipe),
    visibility,
    commentsOn,
    allowRemix,
  };
}

/** A recipe is as visible as the post that it names, and private while it names none. */
export function moveRecipe(
  transaction: Transaction,
  postId: string,
  fromId: string | undefined,
  toId: string | undefined,
): string[] {
  if (fromId === toId) return [];
  if (fromId) transaction.update(db.doc(`recipes/${fromId}`), { postId: null });
  if (toId) transaction.update(db.doc(`recipes/${toId}`), { postId });
  return [fromId, toId].flatMap((id) => id ?? []);
}

/** The post's trigger does this too, but a moment later than its author will look. */
export async function settlePost({ id, authorId }: Identity, recipeIds: string[]): Promise<void> {
  await Promise.all([
    refreshEntries('post', [id]),
    ...recipeIds.map((recipeId) => settleCookbooks({ id: recipeId, authorId })),
  ]);
}
