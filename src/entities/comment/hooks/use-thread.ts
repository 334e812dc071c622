import { getComment, layOutThread } from '@cooking/core/comment';
import type { Closure, Comment, ThreadRow } from '@cooking/core/comment';
import { isRefusal } from '@cooking/core/contract';
import type { Post } from '@cooking/core/post';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useMyId } from '@/entities/session';
import { call } from '@/modules/firebase';
import { useWish } from '@/modules/outbox';
import type { PagedQuery } from '@/shared/query';
import { commentKeys, SWITCH_WISH, type ShownComment } from '../api/comment-api';
import { useCommentList, type ListChoice } from './use-comment-list';
import { useOwnChanges, useWrittenSince } from './use-own-changes';
import { useReplies, type Replies } from './use-replies';
import { useThreadNews } from './use-thread-news';

export type ThreadChoice = ListChoice & { linkedId?: string };

export const WHOLE_THREAD: ThreadChoice = { order: 'top', filter: 'all', search: '' };

export type Row = ThreadRow<ShownComment>;

export type Thread = {
  list: PagedQuery<Comment>;
  rows: Row[];
  replies: Replies;
  commentCount: number;
  closure: Closure | null;
  /** The post was deleted or hidden from me. */
  unavailable: boolean;
  /** Why the comment that a link names is not shown. */
  linkError: unknown;
  /** Comments by others since the thread was opened, which wait so as not to move the list. */
  newCount: number;
  showNew: () => void;
};

async function fetchLinked(postId: string, id: string): Promise<ShownComment[]> {
  const fetchedAt = Date.now();
  return (await call(getComment, { postId, id })).map((comment) => ({ ...comment, fetchedAt }));
}

/** A post's comments as one flat list: its pages, what has changed since, and what I have done. */
export function useThread(post: Post, choice: ThreadChoice): Thread {
  const { filter, search, linkedId } = choice;
  const myId = useMyId();
  const [mountedAt] = useState(Date.now);
  const [revealedIds, setRevealedIds] = useState<string[]>([]);
  const list = useCommentList(post.id, choice);
  const { data: news, error: newsError } = useThreadNews(post.id);
  const replies = useReplies(post.id);
  const linked = useQuery({
    queryKey: commentKeys.thread(post.id, 'linked', linkedId),
    queryFn: linkedId ? () => fetchLinked(post.id, linkedId) : skipToken,
    gcTime: 0,
  });
  const listedAt = list.data?.[0]?.fetchedAt ?? (list.dataUpdatedAt || mountedAt);
  const written = useWrittenSince(Math.min(mountedAt, listedAt), post.id);
  const withOwnChanges = useOwnChanges();
  const switchedOn = useWish<boolean>(SWITCH_WISH + post.id, news?.fetchedAt ?? mountedAt)?.value;

  const { rows, newIds } = useMemo(
    () =>
      layOutThread({
        viewerId: myId,
        creatorId: post.authorId,
        filter: search ? null : filter,
        listed: list.data ?? [],
        linked: linked.data ?? [],
        replyPages: replies.pages.filter(({ status }) => ['partial', 'complete'].includes(status)),
        written,
        news,
        revealedIds,
        withOwnChanges,
      }),
    [
      myId,
      post.authorId,
      search,
      filter,
      list.data,
      linked.data,
      replies.pages,
      written,
      news,
      revealedIds,
      withOwnChanges,
    ],
  );

  const isOn = switchedOn ?? post.commentsOn;
  return {
    list,
    rows,
    replies,
    commentCount: news?.commentCount ?? post.commentCount,
    closure: news && switchedOn === undefined ? news.closure : isOn ? null : 'off',
    unavailable: [newsError, list.error].some((error) => isRefusal(error, 'unavailable')),
    linkError: linked.error,
    newCount: newIds.length,
    showNew: () => setRevealedIds([...revealedIds, ...newIds]),
  };
}
