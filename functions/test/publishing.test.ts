import { requestUpload } from '@cooking/core/media';
import {
  becomeCreator,
  deletePost,
  editPost,
  publishPost,
  startingDetails,
} from '@cooking/core/publishing';
import { getRecipe } from '@cooking/core/recipe';
import { Timestamp } from 'firebase-admin/firestore';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { clearAbandoned, looseFile } from '../src/media/loose-files';
import {
  callAs,
  functionUrl,
  makeBlock,
  makePost,
  makeRecipe,
  makeUser,
  stored,
  uniqueId,
} from './kit';

const fixture = (name) => readFileSync(path.join(__dirname, '../../e2e/fixtures', name));
const FILES = { mp4: fixture('feed-clip.mp4'), jpg: fixture('feed-poster.jpg') };

let author, other;
beforeAll(async () => {
  [author, other] = await Promise.all([makeUser(), makeUser()]);
});

const isServed = async (at) => (await fetch(functionUrl(`media/${at}`), { method: 'HEAD' })).ok;
const details = (changes = {}) => ({ ...startingDetails(author.account), ...changes });
const refusal = (request) =>
  request.then(
    () => 'none',
    ({ code }) => code,
  );

async function upload(owner, extension, { forPost = true, send = true } = {}) {
  const at = `${owner.id}/${uniqueId()}.${extension}`;
  const body = FILES[extension];
  const { url, headers } = await callAs(owner, requestUpload, {
    path: at,
    bytes: body.length,
    forPost,
  });
  if (send) await fetch(url, { method: 'PUT', headers, body });
  return at;
}

async function video() {
  const [clip, thumbPath] = await Promise.all([upload(author, 'mp4'), upload(author, 'jpg')]);
  return { mediaPaths: [clip], thumbPath, durationSec: 6, aspectRatio: 9 / 16 };
}

const photo = (at) => ({ mediaPaths: [at], thumbPath: at, durationSec: null, aspectRatio: 1 });

async function publish(choices, user = author) {
  const plain = { type: 'video', decor: { overlay: null, texts: [] }, remix: null };
  const post = { id: uniqueId(), ...plain, details: details(), ...choices };
  await callAs(user, publishPost, post);
  return post;
}

describe('publishing', () => {
  it('makes a creator of whoever asks', async () => {
    await callAs(other, becomeCreator, null);
    expect((await stored(`profiles/${other.id}`)).isCreator).toBe(true);
    expect(await refusal(callAs({ id: uniqueId() }, becomeCreator, null))).toBe('no-account');
  });

  it('sets status, counters and a story’s end itself, and makes one post of two requests', async () => {
    const said = details({ caption: 'Hot #Soup', hashtags: 'soup, leek' });
    const claims = { status: 'removed', likeCount: 9 };
    const post = await publish({ type: 'story', media: await video(), details: said, ...claims });
    const first = await stored(`posts/${post.id}`);
    expect(first).toMatchObject({ status: 'published', likeCount: 0, hashtags: ['soup', 'leek'] });
    expect(first.expiresAt.toMillis() - first.createdAt.toMillis()).toBe(24 * 3_600_000);

    await publish({ ...post, details: { ...said, visibility: 'friends' } });
    expect(await stored(`posts/${post.id}`)).toEqual({ ...first, visibility: 'friends' });
    expect(await refusal(publish(post, other))).toBe('unavailable');
    expect(await refusal(publish({ media: post.media }))).toBe('not-uploaded');
  });

  it('shows the video as last trimmed, when the answer to the first request was lost', async () => {
    const first = await publish({ media: await video() });
    const media = { ...first.media, mediaPaths: [await upload(author, 'mp4')], durationSec: 3 };
    await publish({ ...first, type: 'story', media });
    const post = await stored(`posts/${first.id}`);
    expect(post).toMatchObject({ ...media, type: 'story' });
    expect(post.expiresAt.toMillis() - post.createdAt.toMillis()).toBe(24 * 3_600_000);
    await clearAbandoned(Date.now());
    const files = [first.media.mediaPaths[0], media.mediaPaths[0], media.thumbPath];
    expect(await Promise.all(files.map(isServed))).toEqual([false, true, true]);
  });

  it('takes only files that this author uploaded, of the right type', async () => {
    const publishPhoto = (at) => refusal(publish({ type: 'photo', media: photo(at) }));
    expect(await publishPhoto(await upload(other, 'jpg'))).toBe('not-allowed');
    expect(await publishPhoto(await upload(author, 'jpg', { send: false }))).toBe('not-uploaded');
    const media = await video();
    expect(await publishPhoto(media.mediaPaths[0])).toBe('invalid-input');
    for (const fault of [
      { media: { ...media, durationSec: 181 } },
      { media: null },
      { media, type: 'recipe' },
      { media, details: details({ caption: 'a'.repeat(2201) }) },
    ]) {
      expect(await refusal(publish(fault))).toBe('invalid-input');
    }
  });

  it('remixes only a public video that allows it', async () => {
    const blocker = await makeUser();
    await makeBlock(blocker, author);
    const media = await video();
    const remix = (source) => publish({ media, remix: { postId: source.id, mode: 'duet' } });
    for (const source of [
      await makePost(other, { allowRemix: false }),
      await makePost(author, { visibility: 'followers' }),
      await makePost(other, { type: 'story', expiresAt: Date.now() + 60_000 }),
      await makePost(blocker),
      { id: uniqueId() },
    ]) {
      expect(await refusal(remix(source))).toBe('remix-disabled');
    }
    const source = await makePost(other);
    const { id } = await remix(source);
    expect(await stored(`posts/${id}`)).toMatchObject({ remixOfId: source.id, remixMode: 'duet' });
  });
});

describe('a post’s recipe', () => {
  it('is the author’s own, on one post, and fits the post’s diets', async () => {
    const post = (recipeId, diets = []) =>
      refusal(publish({ type: 'recipe', media: null, details: details({ recipeId, diets }) }));
    const { id } = await makeRecipe(author);
    expect(await post((await makeRecipe(other)).id)).toBe('not-allowed');
    expect(await post(uniqueId())).toBe('recipe-gone');
    expect(await post(id, ['gluten-free'])).toBe('diet-contradicted');
    expect(await post(id, ['vegan'])).toBe('none');
    expect(await post(id)).toBe('recipe-posted');
  });

  it('is as visible as the post, and private once it is taken off or the post is deleted', async () => {
    const { id: recipeId } = await makeRecipe(author, { cuisine: 'greek' });
    const isShown = async () =>
      (await refusal(callAs(other, getRecipe, { id: recipeId }))) === 'none';
    const { id, media } = await publish({ media: await video(), details: details({ recipeId }) });
    expect(await stored(`posts/${id}`)).toMatchObject({ cuisine: 'greek', hasRecipe: true });
    expect(await isShown()).toBe(true);
    for (const [changes, shown] of [
      [{ recipeId, visibility: 'followers' }, false],
      [{ recipeId: null }, false],
      [{ recipeId }, true],
    ]) {
      await callAs(author, editPost, { id, details: details(changes) });
      expect(await isShown()).toBe(shown);
    }

    expect(await refusal(callAs(other, editPost, { id, details: details() }))).toBe('unavailable');
    expect(await refusal(callAs(other, deletePost, { id }))).toBe('not-allowed');
    await callAs(author, deletePost, { id });
    await callAs(author, deletePost, { id });
    expect(await stored(`posts/${id}`)).toBeUndefined();
    expect((await stored(`recipes/${recipeId}`)).postId).toBeNull();
    expect(await isServed(media.mediaPaths[0])).toBe(false);
    expect(await isServed(media.thumbPath)).toBe(false);
  });
});

it('clears an upload that no post has taken in a day, and nothing else', async () => {
  const [abandoned, recent, posted] = await Promise.all([1, 2, 3].map(() => upload(author, 'jpg')));
  const inMessage = await upload(author, 'jpg', { forPost: false });
  await publish({ type: 'photo', media: photo(posted) });
  const { dueAt } = await stored(looseFile(abandoned).path);
  expect((dueAt.toMillis() - Date.now()) / 3_600_000).toBeCloseTo(24, 0);
  // A retry can make a file loose again after its post has taken it.
  for (const at of [abandoned, posted])
    await looseFile(at).set({ path: at, dueAt: Timestamp.now() });
  await clearAbandoned(Date.now());
  const served = await Promise.all([abandoned, recent, posted, inMessage].map(isServed));
  expect(served).toEqual([false, true, true, true]);
});
