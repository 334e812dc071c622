import type { ProfileEdit } from '@cooking/core/profile';
import { useQueries, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useMyId } from '@/entities/session';
import { outdates, useEntries } from '@/modules/outbox';
import { shownData, type Loadable } from '@/shared/components';
import { fetched, keptOnDevice, useRefreshOnReturn, type Fetched } from '@/shared/query';
import {
  fetchProfile,
  PROFILE_WISH,
  profileKeys,
  wishProfile,
  type ProfileView,
} from '../api/profile-api';

export function useProfile(id: string): Loadable<Fetched<ProfileView>> {
  const myId = useMyId();
  const queryKey = profileKeys.one(id);
  const {
    data: view,
    error,
    refetch,
  } = useQuery({
    queryKey,
    queryFn: () => fetched(fetchProfile(myId, id)),
    staleTime: 0,
    ...keptOnDevice,
  });
  useRefreshOnReturn(queryKey);

  const edits = useEntries<Partial<ProfileEdit>>(
    (entry) =>
      id === myId && entry.key.startsWith(PROFILE_WISH) && outdates(entry, view?.fetchedAt ?? 0),
  );
  const data = useMemo(
    () =>
      view && {
        ...view,
        profile: edits.reduce((all, { value }) => ({ ...all, ...value }), view.profile),
      },
    [view, edits],
  );
  return { data, error, refetch };
}

const HANDLE_FRESH_MS = 10 * 60 * 1000;

/** By id. Someone who is gone, hidden or not yet read has none. */
export function useHandles(ids: readonly string[]): Record<string, string | undefined> {
  const myId = useMyId();
  const views = useQueries({
    queries: ids.map((id) => ({
      queryKey: profileKeys.one(id),
      queryFn: () => fetched(fetchProfile(myId, id)),
      staleTime: HANDLE_FRESH_MS,
      ...keptOnDevice,
    })),
  });
  return Object.fromEntries(
    views.map((view, at) => [ids[at] ?? '', shownData(view)?.profile.handle]),
  );
}

export function useEditProfile(): (changes: Partial<ProfileEdit>) => void {
  const myId = useMyId();
  return (changes) => wishProfile(myId, changes);
}
