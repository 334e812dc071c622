import type { PostCard } from '@cooking/core/post';
import { firstUnseen, type Ring } from '@cooking/core/story';
import union from 'lodash/union';
import { useState } from 'react';
import { goBack } from '@/shared/navigation';
import type { Fetched } from '@/shared/query';

export type Reel = {
  story: Fetched<PostCard>;
  /** The story's place among its author's, and how many those are. */
  index: number;
  total: number;
  /** After the last story, it closes the viewer. */
  next: () => void;
  previous: (() => void) | undefined;
};

function openingId(ring: Ring | undefined): string | undefined {
  return ring && (firstUnseen(ring) ?? ring.stories[0])?.id;
}

/** Null if the author has no story, or the one on screen has gone. */
export function useReel(rings: Fetched<Ring>[], firstAuthorId: string): Reel | null {
  // Watching reorders the rings, so the order in which they were opened is kept.
  const [at, setAt] = useState<{ order: string[]; storyId: string } | null>(null);
  if (!at) {
    const storyId = openingId(rings.find(({ id }) => id === firstAuthorId));
    if (storyId) setAt({ order: rings.map(({ id }) => id), storyId });
    return null;
  }

  const order = union(
    at.order,
    rings.map(({ id }) => id),
  );
  const ordered = order.flatMap((id) => rings.find((ring) => ring.id === id) ?? []);
  const all = ordered.flatMap((ring) =>
    ring.stories.map((story, index) => ({ ring, story, index })),
  );
  const place = all.findIndex(({ story }) => story.id === at.storyId);
  const [before, shown, after] = [all[place - 1], all[place], all[place + 1]];
  if (!shown) return null;

  const { ring, story, index } = shown;
  const nextId = after?.ring === ring ? after.story.id : openingId(after?.ring);
  return {
    story: { ...story, author: ring.author, fetchedAt: ring.fetchedAt },
    index,
    total: ring.stories.length,
    next: () => (nextId ? setAt({ order, storyId: nextId }) : goBack()),
    previous: before && (() => setAt({ order, storyId: before.story.id })),
  };
}
