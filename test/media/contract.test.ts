import { MEDIA_TYPES } from '@cooking/core/media';
import { randomBytes, randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { CACHED_FOR_GOOD, UPLOAD_SECONDS } from '../../functions/src/media/store';
import { startFolder, startSeaweedFs } from './servers';

const newPicture = () => Buffer.concat([Buffer.of(0xff, 0xd8, 0xff, 0xe0), randomBytes(4000)]);
const newPath = (extension = 'jpg', ownerId = 'ana') => `${ownerId}/${randomUUID()}.${extension}`;
const picture = newPicture();

const send = async ({ url, headers }, body) =>
  (await fetch(url, { method: 'PUT', headers, body })).status;
const bytesOf = async (response) => Buffer.from(await response.arrayBuffer());

describe.each([
  ['the folder', startFolder],
  ['SeaweedFS', startSeaweedFs],
])('%s', (_name, start) => {
  let store, host, publicUrl;

  beforeAll(async () => {
    const server = await start();
    ({ store, host, publicUrl } = server);
    return server.stop;
  });

  const get = (path, request?) => fetch(`${publicUrl}/${path}`, request);
  const targetFor = (path, bytes = picture.length, now = Date.now()) =>
    store.uploadTarget({ path, bytes }, { host, now });

  it('takes a direct upload, and serves it with its type to be cached for good', async () => {
    const path = newPath();
    expect(await store.sizeOf(path)).toBeNull();
    expect(await send(await targetFor(path), picture)).toBeLessThan(300);
    expect(await store.sizeOf(path)).toBe(picture.length);
    const response = await get(path);
    expect(await bytesOf(response)).toEqual(picture);
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'accept-ranges': 'bytes',
      'cache-control': CACHED_FOR_GOOD,
    });
  });

  it('takes a video of the largest size', async () => {
    const video = Buffer.alloc(MEDIA_TYPES.mp4.maxBytes);
    video.write('\0\0\0\x10ftypisom');
    const path = newPath('mp4');
    expect(await send(await targetFor(path, video.length), video)).toBeLessThan(300);
    expect(await store.sizeOf(path)).toBe(video.length);
    expect((await get(path, { method: 'HEAD' })).headers.get('content-type')).toBe('video/mp4');
  });

  it('lets a browser send an upload', async () => {
    const { url, headers } = await targetFor(newPath());
    const asked = {
      origin: 'https://cooking.example.com',
      'access-control-request-method': 'PUT',
      'access-control-request-headers': Object.keys(headers).join(','),
    };
    const allowed = (await fetch(url, { method: 'OPTIONS', headers: asked })).headers;
    expect(allowed.get('access-control-allow-methods')).toMatch(/PUT|\*/);
    for (const name of Object.keys(headers)) {
      expect(allowed.get('access-control-allow-headers')).toMatch(new RegExp(`${name}|\\*`, 'i'));
    }
  });

  it.each([
    ['one byte more', (target) => send(target, Buffer.concat([picture, Buffer.of(0)]))],
    ['one byte less', (target) => send(target, picture.subarray(0, -1))],
    ['no bytes', (target) => send(target, undefined)],
    [
      'another type',
      ({ url, headers }) =>
        send({ url, headers: { ...headers, 'content-type': 'text/html' } }, picture),
    ],
    ['none of its headers', ({ url }) => send({ url, headers: {} }, picture)],
  ])('refuses an upload with %s', async (_fault, upload) => {
    const path = newPath();
    expect(await upload(await targetFor(path))).toBe(403);
    expect(await store.sizeOf(path)).toBeNull();
  });

  it('refuses a target that has expired, or that is for another path', async () => {
    const [path, other] = [newPath(), newPath()];
    const expired = await targetFor(path, picture.length, Date.now() - (UPLOAD_SECONDS + 5) * 1000);
    const { url, headers } = await targetFor(other);
    expect(await send(expired, picture)).toBe(403);
    expect(await send({ url: url.replace(other, path), headers }, picture)).toBe(403);
    expect(await store.sizeOf(path)).toBeNull();
  });

  it('never replaces a file', async () => {
    const path = newPath();
    expect(await store.put(path, picture)).toBe(true);
    expect(await store.put(path, picture)).toBe(true);
    expect(await store.put(path, newPicture())).toBe(false);
    expect(await send(await targetFor(path), newPicture())).toBe(412);
    expect(await bytesOf(await get(path))).toEqual(picture);
  });

  it('answers ranges in full', async () => {
    const path = newPath();
    await store.put(path, picture);
    const last = picture.length - 1;
    for (const [range, first, end] of [
      ['0-1', 0, 1],
      ['100-', 100, last],
      ['-10', last - 9, last],
      ['5-999999', 5, last],
    ]) {
      const response = await get(path, { headers: { range: `bytes=${range}` } });
      expect(response.status).toBe(206);
      expect(response.headers.get('content-range')).toBe(`bytes ${first}-${end}/${picture.length}`);
      expect(await bytesOf(response)).toEqual(picture.subarray(first, end + 1));
    }
    expect((await get(path, { headers: { range: 'bytes=999999-' } })).status).toBe(416);
  });

  it('lets the public neither list nor remove', async () => {
    const path = newPath();
    await store.put(path, picture);
    expect((await get('?list-type=2&prefix=ana/')).ok).toBe(false);
    expect(await (await get('ana/')).text()).not.toContain('.jpg');
    expect((await get(path, { method: 'DELETE' })).ok).toBe(false);
    expect(await store.sizeOf(path)).toBe(picture.length);
  });

  it('removes a file, however often it is asked', async () => {
    const path = newPath();
    await store.put(path, picture);
    await store.remove(path);
    await store.remove(path);
    expect((await get(path)).status).toBe(404);
  });

  it("removes all of one person's files, and none of a person with a longer id", async () => {
    const paths = Array.from({ length: 130 }, () => newPath('jpg', 'ben'));
    const spared = newPath('jpg', 'benita');
    for (const path of [...paths, spared]) await store.put(path, picture);
    await store.removeAllOf('ben');
    await store.removeAllOf('ben');
    expect(new Set(await Promise.all(paths.map(store.sizeOf)))).toEqual(new Set([null]));
    await expect(async () => store.removeAllOf('')).rejects.toThrow();
    expect(await store.sizeOf(spared)).toBe(picture.length);
  });
});
