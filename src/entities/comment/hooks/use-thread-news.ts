import { getThreadNews, threadSignalSchema, type ThreadNews } from '@cooking/core/comment';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import unionBy from 'lodash/unionBy';
import { useEffect, useState } from 'react';
import { call, watchDocument } from '@/modules/firebase';
import { fetched, queryClient, type Fetched } from '@/shared/query';
import { useCatchUp } from '@/shared/query/use-catch-up';
import { commentKeys, type ShownComment } from '../api/comment-api';

/** All that has happened in a thread since it was opened. */
export type News = Fetched<Omit<ThreadNews, 'changed' | 'goneIds'>> & {
  /** By the server's clock. */
  openedAt: number;
  changed: ShownComment[];
  gone: Fetched<{ id: string }>[];
};

async function fetchNews(postId: string): Promise<News> {
  const earlier = queryClient.getQueryData<News>(commentKeys.thread(postId, 'news'));
  const since = earlier?.at ?? null;
  const { changed, goneIds, ...news } = await fetched(call(getThreadNews, { postId, since }));
  const { fetchedAt } = news;
  return {
    ...news,
    openedAt: earlier?.openedAt ?? news.at,
    changed: unionBy(
      changed.map((comment) => ({ ...comment, fetchedAt })),
      earlier?.changed,
      'id',
    ),
    gone: unionBy(
      goneIds.map((id) => ({ id, fetchedAt })),
      earlier?.gone,
      'id',
    ),
  };
}

/** A listener hears only that something changed. The server then says what, minding blocks. */
export function useThreadNews(postId: string): UseQueryResult<News> {
  const query = useQuery({
    queryKey: commentKeys.thread(postId, 'news'),
    queryFn: () => fetchNews(postId),
    staleTime: 0,
    gcTime: 0,
    structuralSharing: false,
  });
  const { refetch } = query;
  const [heardCount, setHeardCount] = useState(0);
  useEffect(
    () =>
      watchDocument(
        `threads/${postId}`,
        threadSignalSchema,
        (signal) => setHeardCount(signal?.changeCount ?? 0),
        () => void refetch(),
      ),
    [postId, refetch],
  );
  useCatchUp(query, heardCount > (query.data?.changeCount ?? 0));
  return query;
}
