import { z } from 'zod';
import { callable, idSchema, pageOf } from '../contract';
import { postSchema, type Post } from '../post';
import { listedPersonSchema } from '../relation';

export const STORY_LIFE_MS = 24 * 60 * 60 * 1000;
export const STORY_PHOTO_SEC = 5;
/** About as many as fit across a phone. */
export const RINGS_IN_VIEW = 5;

/** One author's live stories, oldest first. Its id is theirs. */
export const ringSchema = z.object({
  id: idSchema,
  author: listedPersonSchema,
  stories: z.array(postSchema),
  /** The `createdAt` of the latest one that the viewer has opened. */
  seenUpTo: z.number(),
});
export type Ring = z.infer<typeof ringSchema>;

/** The rings of the caller and of those they follow. A page may be empty and not the last. */
export const listStories = callable(
  'listStories',
  z.object({ cursor: idSchema.nullable() }),
  pageOf(ringSchema),
);

export function firstUnseen({ stories, seenUpTo }: Ring): Post | undefined {
  return stories.find(({ createdAt }) => createdAt > seenUpTo);
}

/** The rings that are still live: mine, then the unseen, then the seen, each newest first. */
export function ringsToShow<Shown extends Ring>(
  rings: readonly Shown[],
  myId: string,
  now: number,
): Shown[] {
  const rank = (ring: Ring): number => (ring.id === myId ? 2 : Number(Boolean(firstUnseen(ring))));
  const newest = (ring: Ring): number => ring.stories.at(-1)?.createdAt ?? 0;
  const isLive = ({ expiresAt }: Post): boolean => (expiresAt ?? 0) > now;
  return rings
    .map((ring) => ({ ...ring, stories: ring.stories.filter(isLive) }))
    .filter(({ stories }) => stories.length > 0)
    .sort((a, b) => rank(b) - rank(a) || newest(b) - newest(a));
}
