import type { Post } from '@cooking/core/post';
import { useCallback } from 'react';
import { useBlockedSince } from '@/entities/relation';
import type { Fetched } from '@/shared/query';
import { usePostNews } from '../store/post-news-store';

/** Tells which fetched posts remain: not removed or hidden since, nor by someone I just blocked. */
export function useStillShown(): (post: Fetched<Pick<Post, 'id' | 'authorId'>>) => boolean {
  const blockedSince = useBlockedSince();
  const goneAt = usePostNews((news) => news.goneAt);
  return useCallback(
    ({ id, authorId, fetchedAt }) =>
      (goneAt.get(id) ?? 0) < fetchedAt && !blockedSince(authorId, fetchedAt),
    [blockedSince, goneAt],
  );
}
