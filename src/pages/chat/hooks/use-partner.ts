import { isRefusal } from '@cooking/core/contract';
import { areFriends } from '@cooking/core/presence';
import type { Person } from '@cooking/core/profile';
import { useEffect } from 'react';
import { forgetHistory, useThreads } from '@/entities/message';
import { useFriends } from '@/entities/presence';
import { useProfile } from '@/entities/profile';
import { useBlockedSince } from '@/entities/relation';
import type { Loadable } from '@/shared/components';

export type Partner = { person: Person; isFriend: boolean };

/** The other member of a thread. Offline, the inbox's stored lists stand in for their profile. */
export function usePartner(id: string): Loadable<Partner> & { closed: boolean } {
  const { data: view, error, refetch } = useProfile(id);
  const listed = [
    ...(useFriends(false).friends ?? []),
    ...(useThreads(false).data ?? []).map(({ friend }) => friend),
  ];
  const blocked = useBlockedSince()(id, view?.fetchedAt ?? 0);
  const closed = Boolean(blocked || view?.standing.self) || isRefusal(error, 'unavailable');
  useEffect(() => {
    if (closed) forgetHistory(id);
  }, [closed, id]);

  const person = closed ? undefined : (view?.profile ?? listed.find((known) => known.id === id));
  const isFriend = !view || areFriends(view.standing);
  return { data: person && { person, isFriend }, error, refetch, closed };
}
