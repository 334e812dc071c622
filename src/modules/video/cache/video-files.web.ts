import type { VideoFiles } from './types';

/** The service worker fills this one. */
const PICTURES = 'pictures.v1';
const STORED_AT = 'x-stored-at';
const BYTES = 'content-length';

const videos = async (): Promise<Cache> => caches.open('videos.v1');

export const videoFiles: VideoFiles = {
  list: async () => {
    const cache = await videos();
    return Promise.all(
      (await cache.keys()).map(async (key) => {
        const headers = (await cache.match(key))?.headers;
        return {
          name: new URL(key.url).pathname.slice(1),
          bytes: Number(headers?.get(BYTES) ?? 0),
          usedAt: Number(headers?.get(STORED_AT) ?? 0),
        };
      }),
    );
  },
  open: async (name) => {
    const response = await (await videos()).match(`/${name}`);
    if (!response) return null;
    const source = URL.createObjectURL(await response.blob());
    return { source, close: () => URL.revokeObjectURL(source) };
  },
  has: async (name) => (await (await videos()).keys(`/${name}`)).length > 0,
  download: async (url, name, signal) => {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`The video was answered with ${response.status}.`);
    const blob = await response.blob();
    const headers = { [BYTES]: String(blob.size), [STORED_AT]: String(Date.now()) };
    await (await videos()).put(`/${name}`, new Response(blob, { headers }));
    return blob.size;
  },
  remove: async (name) => {
    await (await videos()).delete(`/${name}`);
  },
  removePictures: async () => caches.delete(PICTURES),
};
