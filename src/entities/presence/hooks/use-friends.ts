import { onlineFirst, stateAt, type Friend, type Presence } from '@cooking/core/presence';
import { useEffect, useMemo, useState } from 'react';
import { serverNow } from '@/entities/live';
import { useBlockedSince } from '@/entities/relation';
import { keptOnDevice, usePagedQuery, type PagedQuery } from '@/shared/query';
import { fetchFriends, presenceKeys, watchPresence, type FriendsAsked } from '../api/presence-api';

const FRESH_FOR_MS = 2 * 60_000;
const JUDGE_EVERY_MS = 10_000;

/** Besides all who were present when the list was fetched. */
const MOST_WATCHED = 50;

type Friends = { query: PagedQuery<Friend>; friends: Friend[] | undefined };

function useFriendList(asked: FriendsAsked, enabled: boolean): Friends {
  const blockedSince = useBlockedSince();
  const query = usePagedQuery({
    queryKey: [...presenceKeys.friends, asked],
    fetchPage: (cursor) => fetchFriends(asked, cursor),
    staleTime: FRESH_FOR_MS,
    enabled,
    ...(asked.text === '' && keptOnDevice),
  });
  const friends = useMemo(
    () => query.data?.filter(({ id, fetchedAt }) => !blockedSince(id, fetchedAt)),
    [query.data, blockedSince],
  );
  return { query, friends };
}

/** Those who are present come first. With `enabled` false it gives only what the device has. */
export function useFriends(enabled: boolean): Friends {
  return useFriendList({ text: '', namesOnly: false }, enabled);
}

/** Without their presence, which is costly to find. Offline, the other list stands in. */
export function useFriendsByName(enabled: boolean, text = ''): Friends {
  const kept = useFriends(false).friends;
  const { query, friends } = useFriendList({ text, namesOnly: true }, enabled);
  return { query, friends: friends ?? (query.isPaused || query.isError ? kept : undefined) };
}

/** Follows their presence while in view. Each state is as it stands now, and online comes first. */
export function useLivePresence(friends: readonly Friend[] | undefined, inView: boolean): Friend[] {
  const [heard, setHeard] = useState<Record<string, Presence>>({});
  const [now, setNow] = useState(serverNow);
  // As text, so that a fresh list of the same people keeps its listeners.
  const watchedIds = friends
    ?.filter(({ presence }, at) => at < MOST_WATCHED || presence.state !== 'offline')
    .map(({ id }) => id)
    .sort()
    .join();

  useEffect(() => {
    if (!inView || !watchedIds) return undefined;
    const stops = watchedIds.split(',').map((id) =>
      watchPresence(id, (presence) => {
        setHeard((others) => ({ ...others, [id]: presence }));
        setNow(serverNow());
      }),
    );
    const timer = setInterval(() => setNow(serverNow()), JUDGE_EVERY_MS);
    return () => {
      stops.forEach((stop) => stop());
      clearInterval(timer);
    };
  }, [watchedIds, inView]);

  return useMemo(() => {
    const judged = (friends ?? []).map((friend) => {
      const presence = heard[friend.id] ?? friend.presence;
      return { ...friend, presence: { ...presence, state: stateAt(presence, now) } };
    });
    return onlineFirst(judged, now);
  }, [friends, heard, now]);
}
