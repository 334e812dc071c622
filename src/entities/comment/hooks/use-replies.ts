import { listReplies, type Comment } from '@cooking/core/comment';
import type { Page } from '@cooking/core/contract';
import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { call } from '@/modules/firebase';
import { fetched, type Fetched } from '@/shared/query';
import { commentKeys, type ShownComment } from '../api/comment-api';

export type RepliesStatus = 'closed' | 'loading' | 'failed' | 'partial' | 'complete';

type Request = { parentId: string; cursor: string | null };
type Loaded = Request & Page<ShownComment> & { status: RepliesStatus };

export type Replies = {
  pages: Loaded[];
  statusOf: (parentId: string) => RepliesStatus;
  /** Opens, retries, loads more or, at the end, closes again. */
  advance: (parentId: string) => void;
};

type Answer = UseQueryResult<Fetched<Page<Comment>>>;

function statusOfAnswer({ data, fetchStatus }: Answer): RepliesStatus {
  if (data) return data.next === null ? 'complete' : 'partial';
  return fetchStatus === 'fetching' ? 'loading' : 'failed';
}

/** The opened replies of a whole thread, which is one flat list. */
export function useReplies(postId: string): Replies {
  const [requests, setRequests] = useState<Request[]>([]);
  const combine = useCallback(
    (answers: Answer[]) =>
      requests.flatMap((request, index) => {
        const answer = answers[index];
        if (!answer) return [];
        const { items = [], next = null, fetchedAt = 0 } = answer.data ?? {};
        const page = { items: items.map((reply) => ({ ...reply, fetchedAt })), next };
        return { ...request, ...page, status: statusOfAnswer(answer), retry: answer.refetch };
      }),
    [requests],
  );
  const pages = useQueries({
    queries: requests.map((request) => ({
      queryKey: commentKeys.thread(postId, 'replies', request),
      queryFn: () => fetched(call(listReplies, { postId, ...request })),
      staleTime: Infinity,
      gcTime: 0,
    })),
    combine,
  });
  const lastOf = (parentId: string): (typeof pages)[number] | undefined =>
    pages.findLast((page) => page.parentId === parentId);

  function advance(parentId: string): void {
    const last = lastOf(parentId);
    if (last?.status === 'failed') void last.retry();
    else if (last?.status === 'complete') {
      setRequests(requests.filter((request) => request.parentId !== parentId));
    } else if (last?.status !== 'loading') {
      setRequests([...requests, { parentId, cursor: last?.next ?? null }]);
    }
  }

  return { pages, advance, statusOf: (parentId) => lastOf(parentId)?.status ?? 'closed' };
}
