import type { Page } from '@cooking/core/contract';
import type { Post } from '@cooking/core/post';
import { firstUnseen, RINGS_IN_VIEW, ringsToShow, type Ring } from '@cooking/core/story';
import type { InfiniteData } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStillShown } from '@/entities/post';
import { useMyId } from '@/entities/session';
import type { Loadable } from '@/shared/components';
import { keptOnDevice, queryClient, usePagedQuery, useRefreshOnReturn } from '@/shared/query';
import type { Fetched, PagedQuery } from '@/shared/query';
import { fetchArchivePage, fetchRingsPage, storyKeys, wishSeen } from '../api/story-api';

const EXPIRY_CHECK_MS = 30_000;
const UNSEEN_IN_HAND = 2;

type Rings = InfiniteData<Page<Ring>>;

/** Loads a row of rings, and more when the unseen ones run low or through `loadMore`. */
export function useRings(): Loadable<Fetched<Ring>[]> & { loadMore: () => void } {
  const myId = useMyId();
  const stillShown = useStillShown();
  const { data, error, refetch, dataUpdatedAt, hasNextPage, isFetching, fetchNextPage } =
    usePagedQuery({
      queryKey: storyKeys.rings,
      fetchPage: fetchRingsPage,
      ...keptOnDevice,
    });
  useRefreshOnReturn(storyKeys.rings);

  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const clock = setInterval(() => setNow(Date.now()), EXPIRY_CHECK_MS);
    return () => clearInterval(clock);
  }, []);

  const shown = useMemo(() => {
    if (!data) return undefined;
    const remaining = data.map((ring) => ({
      ...ring,
      stories: ring.stories.filter((story) => stillShown({ ...story, fetchedAt: ring.fetchedAt })),
    }));
    return ringsToShow(remaining, myId, now);
  }, [data, stillShown, myId, now]);

  const mayLoadMore = hasNextPage && !isFetching;
  const rings = shown ?? [];
  const isShort =
    !error && (rings.length < RINGS_IN_VIEW || rings.filter(firstUnseen).length < UNSEEN_IN_HAND);
  useEffect(() => {
    if (mayLoadMore && isShort) void fetchNextPage({ cancelRefetch: false });
  }, [mayLoadMore, isShort, dataUpdatedAt, fetchNextPage]);

  return { data: shown, error, refetch, loadMore: () => void (mayLoadMore && fetchNextPage()) };
}

/** Marks a story, and its author's earlier ones, as seen on all my devices. */
export function useMarkSeen({ authorId, createdAt }: Post): void {
  const myId = useMyId();
  useEffect(() => {
    const seenUpTo = Math.ceil(createdAt);
    const known = queryClient.getQueryData<Rings>(storyKeys.rings);
    const isBehind = (ring: Ring): boolean => ring.id === authorId && ring.seenUpTo < seenUpTo;
    if (!known?.pages.some(({ items }) => items.some(isBehind))) return;
    const pages = known.pages.map((page) => ({
      ...page,
      items: page.items.map((ring) => (isBehind(ring) ? { ...ring, seenUpTo } : ring)),
    }));
    queryClient.setQueryData<Rings>(storyKeys.rings, { ...known, pages });
    wishSeen(myId, authorId, seenUpTo);
  }, [myId, authorId, createdAt]);
}

/** All my stories, live and expired. */
export function useStoryArchive(): PagedQuery<Post> {
  const myId = useMyId();
  return usePagedQuery({
    queryKey: storyKeys.archive,
    fetchPage: (cursor) => fetchArchivePage(myId, cursor),
    ...keptOnDevice,
  });
}
