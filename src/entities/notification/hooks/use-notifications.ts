import { listNotifications, listUnreadNotifications } from '@cooking/core/notification';
import type { ActivityFilter, Notification } from '@cooking/core/notification';
import { useEffect } from 'react';
import { useBlockedSince } from '@/entities/relation';
import { useMyId } from '@/entities/session';
import { call } from '@/modules/firebase';
import { useWish } from '@/modules/outbox';
import { usePagedQuery, type Fetched, type PagedQuery } from '@/shared/query';
import { useCatchUp } from '@/shared/query/use-catch-up';
import { notificationKeys, SEEN_WISH, wishSeen } from '../api/notification-api';
import { useUnread } from './use-unread';

function useSeenHere(): number {
  return useWish<number>(SEEN_WISH, 0)?.value ?? 0;
}

function newestOf(notifications: readonly Notification[]): number {
  return Math.max(0, ...notifications.map(({ createdAt }) => createdAt));
}

/** False for one that names someone whom I have blocked since it was fetched. */
export function useStillNews(): (notification: Fetched<Notification>) => boolean {
  const blockedSince = useBlockedSince();
  return ({ actors, fetchedAt }) => !actors.some(({ id }) => blockedSince(id, fetchedAt));
}

/** While they are in view they are kept fresh and, unless narrowed, count as seen. */
export function useNotifications(
  inView: boolean,
  filter: ActivityFilter | null,
): PagedQuery<Notification> {
  const myId = useMyId();
  const seenAt = useSeenHere();
  const query = usePagedQuery({
    queryKey: [...notificationKeys.list, filter],
    fetchPage: (cursor) => call(listNotifications, { cursor, filter }),
    enabled: inView,
    staleTime: 0,
  });
  const listed = query.data ?? [];
  const listedAt = listed[0]?.fetchedAt ?? query.dataUpdatedAt;
  const counted = useUnreadNotifications();
  // What arrives before the inbox's listener has started reaches only the badge.
  const countedSince = counted.filter(({ fetchedAt }) => fetchedAt >= listedAt);
  useCatchUp(query, inView && !filter && newestOf(countedSince) > newestOf(listed));
  // The badge may still count something that the list no longer has, such as a post made private.
  const countedBefore = counted.filter(({ fetchedAt }) => fetchedAt < listedAt);
  const newestAt = newestOf([...listed, ...countedBefore].filter(({ unread }) => unread));
  useEffect(() => {
    if (inView && !filter && newestAt > seenAt) wishSeen(myId, newestAt);
  }, [myId, inView, filter, newestAt, seenAt]);
  return query;
}

export function useUnreadNotifications(): Fetched<Notification>[] {
  const seenAt = useSeenHere();
  const stillNews = useStillNews();
  const unread = useUnread(notificationKeys.unread, () => call(listUnreadNotifications, null));
  return unread.filter((item) => item.createdAt > seenAt && stillNews(item));
}
