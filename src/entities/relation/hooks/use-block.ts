import type { Person } from '@cooking/core/profile';
import { listBlocked } from '@cooking/core/relation';
import { useCallback } from 'react';
import { useMyId } from '@/entities/session';
import { call } from '@/modules/firebase';
import { outdates, useEntries } from '@/modules/outbox';
import { keptOnDevice, usePagedQuery, type PagedQuery } from '@/shared/query';
import { BLOCK_WISH, relationKeys, wishBlock } from '../api/relation-api';

/** True if I blocked this person after `fetchedAt`, false if I unblocked them, else undefined. */
export type BlockedSince = (personId: string, fetchedAt: number) => boolean | undefined;

/** Lets a list drop someone the moment I block them, offline too. */
export function useBlockedSince(): BlockedSince {
  const wishes = useEntries<boolean>(({ key }) => key.startsWith(BLOCK_WISH));
  return useCallback(
    (personId, fetchedAt) =>
      wishes.find((entry) => entry.key === BLOCK_WISH + personId && outdates(entry, fetchedAt))
        ?.value,
    [wishes],
  );
}

export function useSetBlocked(): (person: Person, blocked: boolean) => void {
  const myId = useMyId();
  return (person, blocked) => wishBlock(myId, person, blocked);
}

export function useBlockedList(): PagedQuery<Person> {
  return usePagedQuery({
    queryKey: relationKeys.blocked,
    fetchPage: (cursor) => call(listBlocked, { cursor }),
    staleTime: 0,
    ...keptOnDevice,
  });
}
