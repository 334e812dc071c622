import { idSchema } from '@cooking/core/contract';
import { SEATS } from '@cooking/core/live';
import { collection, limit, onSnapshot, orderBy, query, where } from 'firebase/firestore';
import { z } from 'zod';
import { reportFault } from '@/modules/crash-reports';
import { firestore, parseRows } from '@/modules/firebase';

const seatSchema = z.object({ userId: idSchema, visitId: idSchema });

/** A rival has a seat of their own, beside the viewers'. */
export type Seating = { setRival: (userId: string | null) => void; stop: () => void };

/** Starts `serve` for each viewer at the head of the line, and stops it when they leave. */
export function serveSeats(
  liveId: string,
  hostId: string,
  serve: (userId: string) => () => void,
): Seating {
  const served = new Map<string, () => void>();
  let seats: z.infer<typeof seatSchema>[] = [];
  let rivalId: string | null = null;

  function reseat(): void {
    const viewers = seats.filter(({ userId }) => userId !== rivalId);
    const wanted = new Map(viewers.map(({ userId, visitId }) => [`${userId}/${visitId}`, userId]));
    if (rivalId !== null) wanted.set(rivalId, rivalId);
    for (const [visit, stop] of served) {
      if (wanted.has(visit)) continue;
      stop();
      served.delete(visit);
    }
    for (const [visit, userId] of wanted) if (!served.has(visit)) served.set(visit, serve(userId));
  }

  const stopWatching = onSnapshot(
    query(
      collection(firestore, 'liveViewers'),
      where('liveId', '==', liveId),
      where('hostId', '==', hostId),
      orderBy('joinedAt'),
      limit(SEATS),
    ),
    ({ docs }) => {
      seats = parseRows(docs, seatSchema);
      reseat();
    },
    reportFault,
  );
  return {
    setRival(userId) {
      rivalId = userId;
      reseat();
    },
    stop() {
      stopWatching();
      for (const stop of served.values()) stop();
    },
  };
}
