import { Refusal } from '@cooking/core/contract';
import { mediaOwnerId, mediaTypeOf, type MediaRefusalCode } from '@cooking/core/media';
import type { Post } from '@cooking/core/post';
import { mayRemix, pathsOf } from '@cooking/core/publishing';
import type { PostMedia, PublishingRefusalCode, publishPost } from '@cooking/core/publishing';
import type { Recipe } from '@cooking/core/recipe';
import { STORY_LIFE_MS } from '@cooking/core/story';
import { maySee } from '@cooking/core/visibility';
import type { Transaction } from 'firebase-admin/firestore';
import { requireAccount } from '../account/accounts';
import { mediaStore } from '../media/configured-store';
import { looseFile, looseUntil } from '../media/loose-files';
import { loadPosts } from '../post/cards';
import { postDocument } from '../post/new-post';
import { loadStanding } from '../relation/standings';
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

type Input = InputOf<typeof publishPost>;
type Content = Pick<Post, keyof PostMedia | 'type' | 'decor' | 'remixOfId' | 'remixMode'>;

function without(paths: string[], others: string[]): string[] {
  return paths.filter((path) => !others.includes(path));
}

/** The file must be one that this author uploaded for a post, and that no post has taken. */
async function checkUpload(transaction: Transaction, path: string, userId: string): Promise<void> {
  if (mediaOwnerId(path) !== userId) throw new Refusal('not-allowed');
  const { exists } = await transaction.get(looseFile(path));
  const bytes = exists ? await mediaStore().sizeOf(path) : null;
  if (!bytes) throw new Refusal<PublishingRefusalCode>('not-uploaded');
  if (bytes > mediaTypeOf(path).maxBytes) throw new Refusal<MediaRefusalCode>('file-too-large');
}

/** Read outside the transaction, which would otherwise hold up a popular post's counters. */
async function checkSource(postId: string, { userId, now }: Caller): Promise<void> {
  const source = (await loadPosts([postId])).get(postId);
  const visible = source && maySee(await loadStanding(userId, source.authorId), source, now);
  if (!visible || !mayRemix(source)) throw new Refusal<PublishingRefusalCode>('remix-disabled');
}

/** What a post shows, which only publishing sets. */
function contentOf({ type, media, decor, remix }: Input, recipe: Recipe | null): Content {
  const photoPath = recipe?.photoPath ?? null;
  const ofRecipe = { mediaPaths: photoPath ? [photoPath] : [], thumbPath: photoPath };
  return {
    ...(media ?? { ...ofRecipe, durationSec: null, aspectRatio: null }),
    type,
    decor: decor.overlay || decor.texts.length > 0 ? decor : null,
    remixOfId: remix?.postId ?? null,
    remixMode: remix?.mode ?? null,
  };
}

/**
 * Answers with the ids of the recipes that it moved. If the post exists, the first answer was lost,
 * and its author may since have trimmed the video or narrowed the audience.
 */
async function writePost(
  transaction: Transaction,
  input: Input,
  caller: Caller,
): Promise<string[]> {
  const { id, type, media, details, remix } = input;
  const { userId: authorId, now } = caller;
  const earlier = await readPost(transaction, id);
  if (earlier) requireEditable(earlier, authorId);
  if (remix && remix.postId !== earlier?.remixOfId) await checkSource(remix.postId, caller);
  for (const path of without(pathsOf(media), pathsOf(earlier))) {
    await checkUpload(transaction, path, authorId);
  }
  const recipe = await readRecipeFor(transaction, { id, authorId }, details);

  const fields = { ...fieldsOf(details, recipe), ...contentOf(input, recipe) };
  const createdAt = earlier?.createdAt ?? now;
  const expiresAt = type === 'story' ? createdAt + STORY_LIFE_MS : null;
  const post = postDocument({ ...fields, authorId, createdAt, expiresAt });
  const mergeFields = [...Object.keys(fields), 'hasRecipe', 'expiresAt'];
  transaction.set(db.doc(`posts/${id}`), post, earlier ? { mergeFields } : {});

  for (const path of pathsOf(media)) transaction.delete(looseFile(path));
  for (const path of without(pathsOf(earlier), pathsOf(fields))) {
    transaction.set(looseFile(path), looseUntil(path, now));
  }
  return moveRecipe(transaction, id, earlier?.recipe?.id, recipe?.id);
}

export async function handlePublishPost(input: Input, caller: Caller): Promise<null> {
  await requireAccount(caller.userId);
  const movedIds = await db.runTransaction((transaction) => writePost(transaction, input, caller));
  await settlePost({ id: input.id, authorId: caller.userId }, movedIds);
  return null;
}
