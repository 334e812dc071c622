import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMyId } from '@/entities/session';
import { useWish } from '@/modules/outbox';
import { fetched, keptOnDevice } from '@/shared/query';
import { startHeartbeat } from '../api/heartbeat';
import { fetchChoice, HIDE_WISH, presenceKeys, wishHidden } from '../api/presence-api';

/** Undefined until it is known. */
export function usePresenceHidden(): [boolean | undefined, (hidden: boolean) => void] {
  const myId = useMyId();
  const { data } = useQuery({
    queryKey: presenceKeys.choice,
    queryFn: () => fetched(fetchChoice(myId)),
    ...keptOnDevice,
  });
  const wished = useWish<boolean>(HIDE_WISH, data?.fetchedAt ?? 0);
  return [wished?.value ?? data?.hidden, (hidden) => wishHidden(myId, hidden)];
}

export function useHeartbeat(): void {
  const myId = useMyId();
  const [hidden] = usePresenceHidden();
  const isChanging = useWish(HIDE_WISH, Infinity) !== undefined;
  const beating = hidden === false && !isChanging;
  useEffect(() => (beating ? startHeartbeat(myId) : undefined), [myId, beating]);
}
