import { listComments, searchComments } from '@cooking/core/comment';
import type { Comment, CommentFilter, CommentOrder } from '@cooking/core/comment';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { call } from '@/modules/firebase';
import { queryClient, usePagedQuery, type PagedQuery } from '@/shared/query';
import { commentKeys } from '../api/comment-api';

/** A search takes the place of the order and the filter. */
export type ListChoice = { order: CommentOrder; filter: CommentFilter; search: string };

// Asking again while it is open would reorder the list under the reader. Its news keeps it current.
const ASKED_ON_OPENING = { staleTime: 0, refetchOnWindowFocus: false, refetchOnReconnect: false };

/** Keeps only the first page, to show at once next time. */
function putAway(queryKey: QueryKey): void {
  queryClient.setQueryData<InfiniteData<unknown>>(
    queryKey,
    (list) => list && { pages: list.pages.slice(0, 1), pageParams: list.pageParams.slice(0, 1) },
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
  );
}

export function useCommentList(
  postId: string,
  { order, filter, search }: ListChoice,
): PagedQuery<Comment> {
  const queryKey = useMemo(
    () => commentKeys.thread(postId, 'list', search ? { search } : { order, filter }),
    [postId, order, filter, search],
  );
  useEffect(() => () => putAway(queryKey), [queryKey]);
  return usePagedQuery({
    queryKey,
    fetchPage: (cursor) =>
      search
        ? call(searchComments, { postId, text: search, cursor })
        : call(listComments, { postId, order, filter, cursor }),
    ...ASKED_ON_OPENING,
  });
}
