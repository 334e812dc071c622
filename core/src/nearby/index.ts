import ngeohash from 'ngeohash';
import { z } from 'zod';
import { cellSchema } from '../account';
import type { PostEntry } from '../catalogue';
import { callable } from '../contract';
import { DAY_MS } from '../day';
import { listedPersonSchema } from '../relation';

const CELL_CHARACTERS = 5;
const TRENDING_MS = 7 * DAY_MS;
/** How many views a like, a comment or a share is worth. */
const VIEWS_AN_ACT = 3;

export const MOST_NEARBY = 12;

export function cellAt({ latitude, longitude }: { latitude: number; longitude: number }): string {
  return ngeohash.encode(latitude, longitude, CELL_CHARACTERS);
}

/** A cell and those that touch it, so that a neighbour just over its edge is near too. */
export function cellsAround(cell: string): string[] {
  return [...new Set([cell, ...ngeohash.neighbors(cell)])];
}

type Candidate = { id: string; followerCount: number };

/** Ids, by the attention that their public posts of the last week drew, and then by followers. */
export function trendingFirst(
  people: readonly Candidate[],
  posts: Iterable<PostEntry>,
  now: number,
): string[] {
  const scores = new Map(people.map(({ id }) => [id, 0]));
  const scoreOf = (id: string): number => scores.get(id) ?? 0;
  for (const post of posts) {
    const { authorId, visibility, createdAt } = post;
    if (!scores.has(authorId) || visibility !== 'everyone' || now - createdAt > TRENDING_MS)
      continue;
    const acts = post.likeCount + post.commentCount + post.shareCount;
    scores.set(authorId, scoreOf(authorId) + post.viewCount + VIEWS_AN_ACT * acts);
  }
  return [...people]
    .sort(
      (a, b) =>
        scoreOf(b.id) - scoreOf(a.id) ||
        b.followerCount - a.followerCount ||
        (a.id < b.id ? -1 : 1),
    )
    .map(({ id }) => id);
}

/** People only: neither the answer nor its order says where anyone is. */
export const listNearby = callable(
  'listNearby',
  z.object({ cell: cellSchema }),
  z.object({ people: z.array(listedPersonSchema) }),
);
