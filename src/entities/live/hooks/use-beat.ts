import { isRefusal } from '@cooking/core/contract';
import { attendLive, HOST_BEAT_MS, hostLive, leaveLive, VIEWER_BEAT_MS } from '@cooking/core/live';
import type { Beat, Ice } from '@cooking/core/live';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { call } from '@/modules/firebase';
import type { Loadable } from '@/shared/components';
import { liveKeys } from '../api/keys';

/** Tells the server that I am here until it refuses. `refetch` arrives anew. */
function useBeat<Answer>(
  liveId: string,
  everyMs: number | false,
  send: (beat: Beat) => Promise<Answer>,
): Loadable<Answer> & { visitId: string } {
  const [visitId, setVisitId] = useState(() => randomUUID());
  const { data, error } = useQuery({
    queryKey: liveKeys.beat(visitId),
    queryFn: ({ client, queryKey }) =>
      send({ liveId, visitId, arriving: client.getQueryData(queryKey) === undefined }),
    enabled: ({ state }) => everyMs !== false && !isRefusal(state.error),
    refetchInterval: everyMs,
    refetchIntervalInBackground: true,
    staleTime: 0,
    gcTime: 0,
  });
  const refetch = (): void => setVisitId(randomUUID());
  return { data: isRefusal(error) ? undefined : data, error, refetch, visitId };
}

export function useHosting(liveId: string, onAir: boolean): Loadable<{ ice: Ice }> {
  return useBeat(liveId, onAir && HOST_BEAT_MS, (beat) => call(hostLive, beat));
}

export type Attendance = { ice: Ice; place: number };

export function useAttendance(liveId: string): Loadable<Attendance> {
  const { visitId, ...beat } = useBeat(liveId, VIEWER_BEAT_MS, (sent) => call(attendLive, sent));
  useEffect(
    // If this is lost, the seat is freed by timeout.
    () => () => void call(leaveLive, { liveId, visitId }).catch(() => undefined),
    [liveId, visitId],
  );
  return beat;
}
