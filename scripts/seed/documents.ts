import { startingAccount } from '@cooking/core/account';
import { recipeOnPost } from '@cooking/core/recipe-time';
import type { WriteBatch } from 'firebase-admin/firestore';
import type { SeedCook, SeedPost } from '../../demo/types';
import { createUser, handleClaim } from '../../functions/src/account/accounts';
import { shelveOwn } from '../../functions/src/cookbook/entries';
import { postDocument } from '../../functions/src/post/new-post';
import { postCounts } from '../../functions/src/post/post-count';
import { recipeDocument } from '../../functions/src/recipe/new-recipe';
import { countNew } from '../../functions/src/shared/counter';
import { db } from '../../functions/src/shared/firebase';
import { numberedHandle, seededCookId, seededPostId, seededRecipeId } from './ids';
import { AVATAR_SIZE, storeClip, storePicture } from './media';

const HOUR_MS = 60 * 60 * 1000;
const ADULT_BIRTH_DATE = '1990-01-01';

/** Writes that belong in one batch, so that an interrupted seed leaves nothing half made. */
export type Writes = (batch: WriteBatch) => void;

/** Someone who signed up here may have the handle already. */
async function freeHandle(wanted: string): Promise<string> {
  for (let number = 1; ; number++) {
    const handle = numberedHandle(wanted, number);
    if (!(await handleClaim(handle).get()).exists) return handle;
  }
}

export async function prepareCook(cook: SeedCook, now: number): Promise<Writes> {
  const { displayName, bio, language, interests, avatarFile } = cook;
  const id = seededCookId(cook.handle);
  const handle = await freeHandle(cook.handle);
  const avatarPath = avatarFile && (await storePicture(id, avatarFile, AVATAR_SIZE)).path;
  const account = { ...startingAccount({ language, birthDate: ADULT_BIRTH_DATE }, now), interests };
  const user = { id, handle, displayName, bio, avatarPath, isCreator: true, account };
  return (batch) => createUser(batch, user, now);
}

export async function preparePost(seedPost: SeedPost, now: number): Promise<Writes> {
  const { key, kind, caption, hashtags, cuisine, diets, recipe } = seedPost;
  const authorId = seededCookId(seedPost.authorHandle);
  const createdAt = Math.round(now - seedPost.hoursAgo * HOUR_MS);
  const pictures = await Promise.all(
    seedPost.pictureFiles.map((file) => storePicture(authorId, file)),
  );
  const clip = seedPost.clipFile === null ? null : await storeClip(authorId, seedPost.clipFile);
  const media = clip ? [clip] : pictures;
  const thumbPath = pictures[0]?.path ?? null;
  const typeWithoutClip = thumbPath ? 'photo' : 'recipe';

  const post = db.doc(`posts/${seededPostId(key)}`);
  const recipeId = seededRecipeId(key);
  const fields = postDocument({
    authorId,
    type: clip ? 'video' : typeWithoutClip,
    kind,
    mediaPaths: media.map(({ path }) => path),
    thumbPath,
    durationSec: clip?.durationSec ?? null,
    aspectRatio: media[0]?.aspectRatio ?? null,
    caption,
    hashtags,
    cuisine,
    diets,
    recipe: recipe && recipeOnPost(recipeId, recipe),
    visibility: 'everyone',
    createdAt,
  });

  return (batch) => {
    batch.create(post, fields);
    countNew(batch, post, postCounts(authorId));
    if (!recipe) return;
    shelveOwn(batch, { id: recipeId, authorId, title: recipe.title, createdAt });
    batch.set(
      db.doc(`recipes/${recipeId}`),
      recipeDocument({ ...recipe, photoPath: thumbPath, authorId, postId: post.id, createdAt }),
    );
  };
}
