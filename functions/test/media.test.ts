import {
  MEDIA_TYPES,
  MEGABYTE,
  requestUpload,
  requestUploads,
  UPLOAD_BYTES_A_MONTH,
  uploadMonthOf,
} from '@cooking/core/media';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { uploadTotals } from '../src/media/allowance';
import { handleRemoveMedia } from '../src/media/remove';
import { handleRequestUpload } from '../src/media/request-upload';
import { removeReplacedAvatar } from '../src/profile/avatar';
import { callAs, callerOf, db, functionUrl, makePost, makeRecipe, makeUser, uniqueId } from './kit';

let owner, picture;

beforeAll(async () => {
  owner = await makeUser();
  const create = { width: 40, height: 40, channels: 3, background: 'tomato' };
  picture = await sharp({ create }).jpeg().toBuffer();
});

const newPath = (extension = 'jpg') => `${owner.id}/${uniqueId()}.${extension}`;
const get = (path, init?) => fetch(functionUrl(`media/${path}`), init);
const statusOf = async (path, init?) => (await get(path, init)).status;
const put = async ({ url, headers }, body) =>
  (await fetch(url, { method: 'PUT', headers, body })).status;
const targetFor = (path, bytes = picture.length) => callAs(owner, requestUpload, { path, bytes });

async function uploaded() {
  const path = newPath();
  expect(await put(await targetFor(path), picture)).toBe(204);
  return path;
}

describe('serving', () => {
  it('gives the file with its type, to any origin, to be cached for good', async () => {
    const path = await uploaded();
    const response = await get(path, { headers: { origin: 'http://localhost:8000' } });
    expect(Buffer.from(await response.arrayBuffer())).toEqual(picture);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'accept-ranges': 'bytes',
      'access-control-allow-origin': '*',
      'cache-control': 'public, max-age=31536000, immutable',
      'x-content-type-options': 'nosniff',
    });
    const head = await get(path, { method: 'HEAD' });
    expect(head.headers.get('content-length')).toBe(String(picture.length));
  });

  it('has nothing but files at their own paths', async () => {
    const path = await uploaded();
    for (const other of [newPath(), '', owner.id, `${owner.id}/..%2F${path}`]) {
      expect(await statusOf(other)).toBe(404);
    }
    expect(await statusOf(path, { method: 'DELETE' })).toBe(405);
  });
});

describe('uploading', () => {
  it('is for people with an account, to their own paths, within the size of the type', async () => {
    await expect(targetFor(`other/${uniqueId()}.jpg`)).rejects.toThrow('not-allowed');
    await expect(targetFor(newPath(), MEDIA_TYPES.jpg.maxBytes + 1)).rejects.toMatchObject({
      code: 'file-too-large',
      values: { megabytes: 10 },
    });
    const id = uniqueId();
    await expect(
      callAs({ id }, requestUpload, { path: `${id}/${id}.jpg`, bytes: 1 }),
    ).rejects.toThrow('no-account');
  });

  it('refuses another size, or bytes that are not what the path says', async () => {
    const path = newPath();
    const target = await targetFor(path);
    expect(await put(target, Buffer.concat([picture, picture]))).toBe(403);
    expect(await put(target, undefined)).toBe(403);
    expect(await put(target, Buffer.from('<html>'.padEnd(picture.length)))).toBe(415);
    expect(await put(await targetFor(newPath('mp4')), picture)).toBe(415);
    expect(await statusOf(path)).toBe(404);
  });

  it('can be repeated, but never replaces a file', async () => {
    const path = newPath();
    const target = await targetFor(path);
    expect(await Promise.all([put(target, picture), put(target, picture)])).toEqual([204, 204]);
    expect(await put(target, Buffer.from(picture).fill(1, picture.length - 5))).toBe(412);
    expect(Buffer.from(await (await get(path)).arrayBuffer())).toEqual(picture);
  });

  it('takes a video of the largest size', async () => {
    const video = Buffer.alloc(MEDIA_TYPES.mp4.maxBytes);
    video.write('\0\0\0\x10ftypisom');
    expect(await put(await targetFor(newPath('mp4'), video.length), video)).toBe(204);
  });
});

describe('the allowance', () => {
  const lastOfMay = Date.UTC(2031, 5, 1) - 1;
  beforeAll(() => void vi.stubEnv('FUNCTIONS_EMULATOR', 'true'));
  afterAll(() => void vi.unstubAllEnvs());

  async function uploaderWithRoom(megabytes) {
    const user = await makeUser();
    const bytesByMonth = { '2031-05': UPLOAD_BYTES_A_MONTH - megabytes * MEGABYTE };
    await uploadTotals.doc(user.id).set({ bytesByMonth });
    return (bytes, { token = uniqueId(), now = lastOfMay } = {}) =>
      handleRequestUpload({ path: `${user.id}/${token}.jpg`, bytes }, callerOf(user, now));
  }

  it('refuses what does not fit, at no charge, until the next month', async () => {
    const ask = await uploaderWithRoom(3);
    await ask(2 * MEGABYTE);
    await expect(ask(MEGABYTE + 1)).rejects.toMatchObject({
      code: 'upload-limit',
      values: { gigabytes: 50 },
    });
    await ask(MEGABYTE);
    await expect(ask(1)).rejects.toThrow('upload-limit');
    await ask(MEGABYTE, { now: lastOfMay + 1 });
  });

  it('counts a retry once, and a tiny file as a quarter of a megabyte', async () => {
    const ask = await uploaderWithRoom(1);
    for (const token of Array.from({ length: 4 }, uniqueId)) {
      await ask(1, { token });
      await ask(1, { token });
      await expect(ask(2 * MEGABYTE, { token })).rejects.toThrow('upload-limit');
    }
    await expect(ask(1)).rejects.toThrow('upload-limit');
  });

  it('serves requests at one moment if they fit, and is never passed by them', async () => {
    async function servedOf(count) {
      const ask = await uploaderWithRoom(6);
      const ends = await Promise.allSettled(Array.from({ length: count }, () => ask(MEGABYTE)));
      return ends.filter(({ status }) => status === 'fulfilled').length;
    }
    expect(await servedOf(6)).toBe(6);
    expect(await servedOf(20)).toBeLessThanOrEqual(6);
  });
});

describe('uploading several files', () => {
  const ask = (user, uploads) => callAs(user, requestUploads, { uploads });
  const fileOf = (user, bytes) => ({ path: `${user.id}/${uniqueId()}.jpg`, bytes });

  it('gives each its own address, in order', async () => {
    const bodies = [picture, Buffer.concat([picture, picture])];
    const uploads = bodies.map(({ length }) => fileOf(owner, length));
    const targets = await ask(owner, uploads);
    for (const [at, body] of bodies.entries()) {
      expect(await put(targets[at], body)).toBe(204);
      expect(Buffer.from(await (await get(uploads[at].path)).arrayBuffer())).toEqual(body);
    }
  });

  it('refuses all for one at no charge, and counts a repeat once', async () => {
    const user = await makeUser();
    const [month, totals] = [uploadMonthOf(Date.now()), uploadTotals.doc(user.id)];
    await totals.set({ bytesByMonth: { [month]: UPLOAD_BYTES_A_MONTH - 2 * MEGABYTE } });
    const fitting = [fileOf(user, MEGABYTE), fileOf(user, 1)];
    for (const [more, code] of [
      [[fileOf(owner, 1)], 'not-allowed'],
      [[fileOf(user, MEDIA_TYPES.jpg.maxBytes + 1)], 'file-too-large'],
      [[fileOf(user, MEGABYTE)], 'upload-limit'],
      [Array.from({ length: 49 }, () => fileOf(user, 1)), 'invalid-input'],
    ]) {
      await expect(ask(user, [...fitting, ...more])).rejects.toMatchObject({ code });
    }
    const stranger = { id: uniqueId() };
    await expect(ask(stranger, [fileOf(stranger, 1)])).rejects.toThrow('no-account');

    await Promise.all([ask(user, fitting), ask(user, fitting)]);
    const used = (await totals.get()).get('bytesByMonth')[month];
    expect(UPLOAD_BYTES_A_MONTH - used).toBe(0.75 * MEGABYTE);
  });
});

describe('removing', () => {
  const remove = (path, user = owner) => handleRemoveMedia({ path }, callerOf(user));

  it('is for the owner, and can be repeated', async () => {
    const path = await uploaded();
    await expect(remove(path, await makeUser())).rejects.toThrow('not-allowed');
    expect(await statusOf(path)).toBe(200);
    await remove(path);
    await remove(path);
    expect(await statusOf(path)).toBe(404);
  });

  it('spares a file that a post or recipe shows', async () => {
    const paths = [await uploaded(), await uploaded(), await uploaded(), await uploaded()];
    await makePost(owner, { mediaPaths: [paths[0]], thumbPath: paths[1] });
    await makeRecipe(owner, { photoPath: paths[2], morePhotoPaths: [paths[3]] });
    for (const path of paths) await expect(remove(path)).rejects.toThrow('not-allowed');
  });

  it('happens to a replaced avatar, unless a late event finds it back in use', async () => {
    const profile = db.doc(`profiles/${owner.id}`);
    const [first, second] = [await uploaded(), await uploaded()];
    await profile.update({ avatarPath: first });
    const withFirst = await profile.get();
    await profile.update({ avatarPath: second });
    await expect.poll(() => statusOf(first)).toBe(404);

    await removeReplacedAvatar({ id: owner.id, before: await profile.get(), after: withFirst });
    expect(await statusOf(second)).toBe(200);
  });
});
