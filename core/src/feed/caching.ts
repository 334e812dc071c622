import { MEGABYTE } from '../media';
import { videoPathOf, type Post } from '../post';

export const VIDEO_CACHE_BYTES = 300 * MEGABYTE;

const LONGEST_FETCHED_AHEAD_SEC = 30;
export const POSTS_FETCHED_AHEAD = 3;

/** A short clip is stored whole before its turn. A long one would waste data if it is skipped. */
export function isFetchedAhead(lengthSec: number): boolean {
  return lengthSec <= LONGEST_FETCHED_AHEAD_SEC;
}

/** The paths of the videos to store while the post at `index` is watched, nearest first. */
export function videosAhead(
  posts: readonly Pick<Post, 'durationSec' | 'mediaPaths'>[],
  index: number,
): string[] {
  let lengthSec = 0;
  return posts
    .slice(index + 1, index + 1 + POSTS_FETCHED_AHEAD)
    .filter(({ durationSec }) => isFetchedAhead((lengthSec += durationSec ?? 0)))
    .flatMap((post) => videoPathOf(post) ?? []);
}

export type KeptVideo = { name: string; bytes: number; usedAt: number };

/** The least recently used videos that must go for the rest to fit. */
export function videosToEvict(videos: readonly KeptVideo[], limitBytes: number): KeptVideo[] {
  let total = 0;
  return [...videos]
    .sort((a, b) => b.usedAt - a.usedAt)
    .filter(({ bytes }) => (total += bytes) > limitBytes);
}
