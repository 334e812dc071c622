import type { Ice, Live } from '@cooking/core/live';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useMyId } from '@/entities/session';
import type { LiveStream } from '@/modules/live-transport';
import { answerCalls, feed } from '../api/calls';
import { serveSeats, type Seating } from '../api/seats';

/** Feeds my camera to the seated viewers and, in a battle, to my rival. */
export function useBroadcast(
  liveId: string,
  stream: LiveStream,
  ice: Ice,
  rivalId: string | null,
): void {
  const myId = useMyId();
  const iceNow = useEffectEvent(() => ice);
  const seating = useRef<Seating>(null);
  useEffect(() => {
    seating.current = serveSeats(liveId, myId, (otherId) =>
      feed({ liveId, myId, otherId }, stream, () => iceNow()),
    );
    return seating.current.stop;
  }, [liveId, myId, stream]);
  useEffect(() => seating.current?.setRival(rivalId), [liveId, myId, stream, rivalId]);
}

/** A host's picture and sound, or null while they are not reaching me. */
export function useReceivedStream({ id: liveId, hostId }: Live, ice: Ice): LiveStream | null {
  const myId = useMyId();
  const iceNow = useEffectEvent(() => ice);
  const [stream, setStream] = useState<LiveStream | null>(null);
  useEffect(
    () => answerCalls({ liveId, myId, otherId: hostId }, () => iceNow(), setStream),
    [liveId, myId, hostId],
  );
  return stream;
}
