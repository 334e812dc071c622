import {
  isFetchedAhead,
  VIDEO_CACHE_BYTES,
  videosToEvict,
  type KeptVideo,
} from '@cooking/core/feed';
import once from 'lodash/once';
import { turnToDownload } from './right-of-way';
import { streamCache } from './stream-cache';
import type { OpenVideo } from './types';
import { videoFiles } from './video-files';

// The cache only ever helps: where it fails, as on a full disk, the video is streamed.

const FILE_BYTES = VIDEO_CACHE_BYTES - (streamCache?.limitBytes ?? 0);

const downloads = new Map<string, { done: Promise<number>; stop: AbortController }>();
const openedAt = new Map<string, number>();

/** Listed once, since looking at hundreds of files after each download would slow a swipe. */
const keptVideos = once(async (): Promise<Map<string, KeptVideo>> => {
  const videos = await videoFiles.list().catch(() => []);
  return new Map(videos.map((video) => [video.name, video]));
});

/** Null for a file that is already on this device. Shared files have names that never repeat. */
function nameOf(url: string): string | null {
  return /^https?:.*\/([\w-]+\.mp4)$/.exec(url)?.[1] ?? null;
}

/** The kept copy if there is one, or else a stream. */
export async function openVideo(url: string): Promise<OpenVideo> {
  const name = nameOf(url);
  if (name === null) return { source: url };
  const kept = await videoFiles.open(name).catch(() => null);
  if (kept) {
    openedAt.set(name, Date.now());
    return kept;
  }
  // A download that has not finished by now would only compete with the stream.
  downloads.get(name)?.stop.abort();
  if (streamCache) return { source: await streamCache.sourceFor(url) };
  // Any sooner, and the browser would download it a second time.
  return { source: url, onWhole: once(() => storeInTurn(url)) };
}

async function remove(name: string): Promise<void> {
  openedAt.delete(name);
  (await keptVideos()).delete(name);
  await videoFiles.remove(name);
}

async function makeRoomFor(added: KeptVideo): Promise<void> {
  const videos = [...(await keptVideos()).set(added.name, added).values()].map((video) => ({
    ...video,
    usedAt: openedAt.get(video.name) ?? video.usedAt,
  }));
  await Promise.all(videosToEvict(videos, FILE_BYTES).map(({ name }) => remove(name)));
}

function download(url: string, name: string): Promise<number> {
  const running = downloads.get(name);
  if (running) return running.done;
  const stop = new AbortController();
  const done = videoFiles.download(url, name, stop.signal).finally(() => downloads.delete(name));
  downloads.set(name, { done, stop });
  done.then((bytes) => makeRoomFor({ name, bytes, usedAt: Date.now() })).catch(() => undefined);
  return done;
}

function downloadsEnded(): Promise<unknown> {
  return Promise.allSettled([...downloads.values()].map(({ done }) => done));
}

/** Waits until the video on screen has what it needs, then stores this one if it is still wanted. */
async function storeInTurn(url: string, isWanted = () => true): Promise<void> {
  const name = nameOf(url);
  if (name === null || (await videoFiles.has(name).catch(() => false))) return;
  await turnToDownload();
  if (isWanted()) await download(url, name).catch(() => undefined);
}

/** Resolves when a player may open the video that comes next. */
export function fetchAhead(url: string, lengthSec: number, signal: AbortSignal): Promise<void> {
  return storeInTurn(url, () => isFetchedAhead(lengthSec) && !signal.aborted);
}

/** Stores videos one at a time, for a quick thumb or a lost connection. */
export async function storeAhead(urls: string[], signal: AbortSignal): Promise<void> {
  for (const url of urls) {
    await downloadsEnded();
    await storeInTurn(url, () => !signal.aborted);
  }
}

/** For a copy that would not play, or whose post is gone. */
export async function forgetVideo(url: string): Promise<void> {
  const name = nameOf(url);
  if (name !== null) await remove(name).catch(() => undefined);
}

export async function videoCacheBytes(): Promise<number> {
  const streamed = streamCache?.bytes() ?? 0;
  return (await videoFiles.list()).reduce((total, { bytes }) => total + bytes, streamed);
}

export async function clearVideoCache(): Promise<void> {
  for (const { stop } of downloads.values()) stop.abort();
  await downloadsEnded();
  const videos = await videoFiles.list();
  await Promise.all([...videos.map(({ name }) => remove(name)), streamCache?.clear()]);
}

/** For signing out: videos and pictures both. */
export async function eraseCachedMedia(): Promise<void> {
  await Promise.all([clearVideoCache(), videoFiles.removePictures()]);
}
