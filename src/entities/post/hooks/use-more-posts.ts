import { useEffect } from 'react';
import type { PagedQuery } from '@/shared/query';

const POSTS_IN_HAND = 5;

/** Asks for the next page when few posts are left to swipe through. */
export function useMorePosts<Item>(query: PagedQuery<Item>, left: number): void {
  const { data, fetchNextPage } = query;
  const canGoOn = query.hasNextPage && query.fetchStatus === 'idle' && !query.isError;
  const runningOut = canGoOn && left <= POSTS_IN_HAND;
  useEffect(() => {
    if (runningOut) void fetchNextPage({ cancelRefetch: false });
  }, [runningOut, data, fetchNextPage]);
}
