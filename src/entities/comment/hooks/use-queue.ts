import { isInList, listCommentQueue, type Queue, type QueuedComment } from '@cooking/core/comment';
import { useMyId } from '@/entities/session';
import { call } from '@/modules/firebase';
import { keptOnDevice, usePagedQuery, useRefreshOnReturn } from '@/shared/query';
import type { Fetched, PagedQuery } from '@/shared/query';
import { commentKeys } from '../api/comment-api';
import { useOwnChanges, useWrittenSince } from './use-own-changes';

export type CommentQueue = {
  query: PagedQuery<QueuedComment>;
  /** False once I have answered it or dealt with it, offline too. */
  stillWaits: (comment: Fetched<QueuedComment>) => boolean;
};

export function useCommentQueue(queue: Queue): CommentQueue {
  const creatorId = useMyId();
  const queryKey = [...commentKeys.queues, queue];
  const query = usePagedQuery({
    queryKey,
    fetchPage: (cursor) => call(listCommentQueue, { queue, cursor }),
    staleTime: 0,
    ...keptOnDevice,
  });
  useRefreshOnReturn(queryKey);
  const written = useWrittenSince(query.data?.[0]?.fetchedAt ?? Infinity);
  const withOwnChanges = useOwnChanges();

  function stillWaits(fetchedComment: Fetched<QueuedComment>): boolean {
    const comment = withOwnChanges(fetchedComment);
    if (!comment) return false;
    const answerIds = written.filter(({ parentId }) => parentId === comment.id).map(({ id }) => id);
    const authorId = comment.author?.id ?? null;
    return isInList({ ...comment, answerIds, authorId, creatorId }, queue, creatorId);
  }
  return { query, stillWaits };
}
