import { listLives, type LiveCard } from '@cooking/core/live';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useUnreadNotifications } from '@/entities/notification';
import { call } from '@/modules/firebase';
import type { Loadable } from '@/shared/components';
import { useRefreshOnReturn } from '@/shared/query';
import { liveKeys } from '../api/keys';

const REFRESH_MS = 60_000;

/** The lives that I may watch now: everyone's, or one host's. */
export function useLives(hostId: string | null = null): Loadable<LiveCard[]> {
  const queryKey = liveKeys.list(hostId);
  const focused = useIsFocused();
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: async () => (await call(listLives, { hostId })).lives,
    staleTime: 0,
    refetchInterval: focused && REFRESH_MS,
  });
  useRefreshOnReturn(queryKey);

  // A followed cook's notification comes when their live starts, and goes when it ends.
  const announced = useUnreadNotifications()
    .flatMap(({ kind, id }) => (kind === 'live' ? id : []))
    .join();
  const lastAnnounced = useRef(announced);
  useEffect(() => {
    if (lastAnnounced.current !== announced) void refetch();
    lastAnnounced.current = announced;
  }, [announced, refetch]);

  return { data, error, refetch };
}
