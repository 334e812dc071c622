import { answersTo } from '@cooking/core/comment';
import { byName } from '@cooking/core/presence';
import { DISPLAY_NAME_LIMIT, type Person } from '@cooking/core/profile';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { useState } from 'react';
import { useThreads } from '@/entities/message';
import { useFriendsByName } from '@/entities/presence';
import type { PagedQuery } from '@/shared/query';
import { useSettled } from '@/shared/query/use-settled';

const TYPING_PAUSE_MS = 250;

type FoundFriends = {
  /** All that have loaded, and all that are chosen. */
  friends: Person[];
  found: Person[];
  /** False while the server may know of more with this name. */
  isWhole: boolean;
  query: PagedQuery<Person>;
};

/** Those I last wrote with come first, and nobody moves under the finger as more arrive. */
export function useFoundFriends(typed: string, chosen: readonly Person[]): FoundFriends {
  const name = typed.trim().replace(/^@/, '');
  const all = useFriendsByName(false);
  const threads = useThreads(false).data ?? [];
  const [firstIds] = useState(() =>
    [...threads, ...[...(all.friends ?? [])].sort(byName)].map(({ id }) => id),
  );
  // The server is asked only if the device does not hold every friend.
  const wanted = all.query.hasNextPage ? name.slice(0, DISPLAY_NAME_LIMIT) : '';
  const sought = useSettled(wanted, TYPING_PAUSE_MS);
  const { query, friends: answered } = useFriendsByName(sought !== '', sought);
  const friends = sortBy(unionBy<Person>(all.friends, answered, chosen, 'id'), ({ id }) =>
    firstIds.includes(id) ? firstIds.indexOf(id) : Infinity,
  );
  return {
    friends,
    found: friends.filter((friend) => answersTo(friend, name)),
    isWhole: wanted === '' || (sought === wanted && query.isSuccess),
    query,
  };
}
