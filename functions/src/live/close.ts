import type { endLive, Live } from '@cooking/core/live';
import { Timestamp } from 'firebase-admin/firestore';
import { closeBattle } from '../battle/close';
import { eraseNotifications } from '../notification/erase';
import { deleteAll, parsed } from '../shared/documents';
import { drain } from '../shared/drain';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import {
  gates,
  guestLists,
  lines,
  lives,
  mutes,
  rooms,
  signals,
  stills,
  viewers,
  loadLive,
  refusal,
  requireOwnLive,
  roomSchema,
  type Room,
} from './store';

/** Ends a live and its battle, and deletes all that it held but its record. Safe to repeat. */
export async function closeLive(liveId: string, now: number): Promise<void> {
  const live = await db.runTransaction(async (transaction) => {
    const found = await loadLive(liveId, transaction);
    if (!found || found.state === 'ended') return found;
    const endedAt = Timestamp.fromMillis(now);
    transaction.update(lives.doc(liveId), { state: 'ended', endedAt, viewerCount: 0 });
    // The room goes last, so that the sweep finishes whatever a fault leaves undone below.
    transaction.set(rooms.doc(liveId), { expiresAt: endedAt }, { merge: true });
    return found;
  });
  if (live?.battleId) await closeBattle(live.battleId, now);
  await Promise.all([
    ...[viewers, signals, lines, gates, mutes].map((rows) =>
      drain(rows.where('liveId', '==', liveId)),
    ),
    eraseNotifications('subjectId', liveId),
  ]);
  await deleteAll([stills, guestLists, rooms].map((rows) => rows.doc(liveId)));
}

export async function handleEndLive(
  { liveId }: InputOf<typeof endLive>,
  { userId, now }: Caller,
): Promise<null> {
  await requireOwnLive(liveId, userId);
  await closeLive(liveId, now);
  return null;
}

export function closeAbandonedLives(now: number): Promise<void> {
  return drain(rooms.where('expiresAt', '<=', Timestamp.fromMillis(now)), async (overdue) => {
    for (const { id } of overdue) await closeLive(id, now);
  });
}

/** Refuses a live that is over. Whoever first finds that its host has vanished ends it. */
export async function requireOpenRoom(live: Live, now: number): Promise<Room> {
  if (live.state === 'ended') throw refusal('live-ended');
  const room = parsed(roomSchema, await rooms.doc(live.id).get());
  if (room && now < room.expiresAt) return room;
  await closeLive(live.id, now);
  throw refusal('live-ended');
}
