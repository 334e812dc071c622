import type { PostEntry } from '../catalogue';
import { Shortlist } from './shortlist';

export type FeedPlace = Pick<PostEntry, 'createdAt' | 'id'>;

export function newestFirst(a: FeedPlace, b: FeedPlace): number {
  return b.createdAt - a.createdAt || Number(b.id > a.id) - Number(b.id < a.id);
}

/** The newest posts that come after a place in the Following feed. */
export function newestAfter(
  posts: Iterable<PostEntry>,
  place: FeedPlace | null,
  count: number,
): PostEntry[] {
  const newest = new Shortlist<PostEntry>(count, newestFirst);
  for (const post of posts) {
    if (place === null || newestFirst(place, post) < 0) newest.offer(post);
  }
  return newest.items;
}
