import { checkMayGoLive, endLive, getLive, liveSchema, startLive } from '@cooking/core/live';
import type { LiveCard, LiveDetails } from '@cooking/core/live';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { call } from '@/modules/firebase';
import { wish } from '@/modules/outbox';
import type { Loadable } from '@/shared/components';
import { fetched, type Fetched } from '@/shared/query';
import { liveKeys } from '../api/keys';
import { setServerTime } from '../store/server-clock';
import { useWatched } from './use-watched';

async function fetchLive(liveId: string): Promise<LiveCard> {
  const { card, now } = await call(getLive, { liveId });
  setServerTime(now);
  return card;
}

/** A live with its host, kept up to date for as long as I may see it. */
export function useLive(liveId: string): Loadable<Fetched<LiveCard>> {
  const { data, error, refetch } = useQuery({
    queryKey: liveKeys.one(liveId),
    queryFn: () => fetched(fetchLive(liveId)),
    gcTime: 0,
  });
  const heard = useWatched(data ? `lives/${data.id}` : null, liveSchema);
  return { data: data && { ...data, ...heard.value }, error: heard.error ?? error, refetch };
}

/** Its error is the reason why I may not. */
export function useMayGoLive(): Loadable<true> {
  return useQuery({
    queryKey: liveKeys.permission,
    queryFn: () => call(checkMayGoLive, null),
    gcTime: 0,
  });
}

/** Answers with the new live's id. */
export function useStartLive(): UseMutationResult<string, Error, LiveDetails> {
  return useMutation({
    mutationFn: async (details) => {
      const id = randomUUID();
      await call(startLive, { ...details, id });
      return id;
    },
  });
}

export function wishLiveEnded(liveId: string): void {
  void wish({
    key: `live-end/${liveId}`,
    value: true,
    steps: [{ type: 'call', name: endLive.name, input: { liveId } }],
    refresh: [liveKeys.lists],
  });
}
