import { MEGABYTE } from '@cooking/core/media';
import { beforeEach, expect, it, vi } from 'vitest';

const url = (name: string) => `https://media.test/cook/${name}.mp4`;
const wanted = new AbortController().signal;

let files: Map<string, number>;
let arriving: Map<string, () => void>;
let streamedBytes: number;
let cache: typeof import('./video-cache');

const expectArriving = (...names: string[]) =>
  vi.waitFor(() => expect([...arriving.keys()]).toEqual(names.map((name) => `${name}.mp4`)));

async function deliver(name: string) {
  await expectArriving(name);
  arriving.get(`${name}.mp4`)();
}

beforeEach(async () => {
  [files, arriving, streamedBytes] = [new Map(), new Map(), 7];
  vi.resetModules();
  vi.doMock('./stream-cache', () => ({
    streamCache: {
      limitBytes: 150 * MEGABYTE,
      sourceFor: async (uri) => ({ uri, useCaching: true }),
      bytes: () => streamedBytes,
      clear: async () => (streamedBytes = 0),
    },
  }));
  vi.doMock('./video-files', () => ({
    videoFiles: {
      list: async () => [...files].map(([name, bytes], usedAt) => ({ name, bytes, usedAt })),
      has: async (name) => files.has(name),
      open: async (name) => (files.has(name) ? { source: `file:///${name}` } : null),
      remove: async (name) => files.delete(name),
      download: (_url, name, signal) =>
        new Promise((resolve, reject) => {
          arriving.set(name, () => resolve(files.set(name, MEGABYTE).get(name)));
          signal.onabort = reject;
        }).finally(() => arriving.delete(name)),
    },
  }));
  cache = await import('./video-cache');
});

it('stores ahead one video at a time, and gives up the one that is swiped to', async () => {
  const stored = cache.storeAhead(['a', 'b', 'c'].map(url), wanted);
  await deliver('a');
  await expectArriving('b');
  expect(await cache.openVideo(url('b'))).toEqual({ source: { uri: url('b'), useCaching: true } });
  await deliver('c');
  await stored;
  expect([...files.keys()]).toEqual(['a.mp4', 'c.mp4']);
});

it('makes room by dropping the video that was opened longest ago', async () => {
  files.set('replayed.mp4', 75 * MEGABYTE).set('newer.mp4', 75 * MEGABYTE);
  expect(await cache.openVideo(url('replayed'))).toEqual({ source: 'file:///replayed.mp4' });
  void cache.storeAhead([url('a')], wanted);
  await deliver('a');
  await vi.waitFor(() => expect([...files.keys()]).toEqual(['replayed.mp4', 'a.mp4']));
});

it('clears files, streams and what is on its way', async () => {
  files.set('old.mp4', 5);
  void cache.storeAhead([url('a')], wanted);
  await expectArriving('a');
  expect(await cache.videoCacheBytes()).toBe(12);
  await cache.clearVideoCache();
  expect([await cache.videoCacheBytes(), arriving.size]).toEqual([0, 0]);
});
