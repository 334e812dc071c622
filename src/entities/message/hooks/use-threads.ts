import { listThreads, listUnreadThreads, withSending } from '@cooking/core/message';
import type { Sending, Thread } from '@cooking/core/message';
import { useUnread } from '@/entities/notification';
import { useBlockedSince } from '@/entities/relation';
import { call } from '@/modules/firebase';
import { outdates, useEntries } from '@/modules/outbox';
import { keptOnDevice, usePagedQuery, type Fetched, type PagedQuery } from '@/shared/query';
import { messageKeys, READ_WISH, SEND_WISH } from '../api/message-api';

/** Applies what I have read, and whom I have blocked, on this device. */
function useAsKnownHere(): (threads: Fetched<Thread>[]) => Fetched<Thread>[] {
  const blockedSince = useBlockedSince();
  const marks = useEntries<number>(({ key }) => key.startsWith(READ_WISH));
  const readUpTo = (id: string): number =>
    marks.find(({ key }) => key === READ_WISH + id)?.value ?? 0;
  return (threads) =>
    threads
      .filter(({ id, fetchedAt }) => !blockedSince(id, fetchedAt))
      .map((thread) => ({
        ...thread,
        unread: thread.unread && thread.latest.createdAt > readUpTo(thread.id),
      }));
}

/** With `enabled` false it gives only what the device already has. */
export function useThreads(enabled: boolean): PagedQuery<Thread> {
  const asKnownHere = useAsKnownHere();
  const query = usePagedQuery({
    queryKey: messageKeys.list,
    fetchPage: (cursor) => call(listThreads, { cursor }),
    staleTime: 0,
    enabled,
    ...keptOnDevice,
  });
  const fetchedAt = query.data?.[0]?.fetchedAt ?? query.dataUpdatedAt;
  const sendings = useEntries<Sending>(
    (entry) => entry.key.startsWith(SEND_WISH) && outdates(entry, fetchedAt),
  ).map(({ value }) => value);
  if (query.data === undefined) return query;
  const threads = withSending(query.data, sendings).map((thread) => ({ fetchedAt, ...thread }));
  return { ...query, data: asKnownHere(threads) };
}

export function useUnreadThreads(): Thread[] {
  const threads = useUnread(messageKeys.unread, () => call(listUnreadThreads, null));
  return useAsKnownHere()(threads).filter(({ unread }) => unread);
}
