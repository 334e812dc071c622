import { HOST_TIMEOUT_MS, type Beat, type hostLive } from '@cooking/core/live';
import { Timestamp } from 'firebase-admin/firestore';
import { tendBattle } from '../battle/close';
import { db } from '../shared/firebase';
import type { Caller, OutputOf } from '../shared/serve';
import { announce } from './announce';
import { tendAudience } from './audience';
import { requireOpenRoom } from './close';
import { iceFor } from './ice';
import { lives, loadLive, refusal, requireOwnLive, rooms } from './store';

function goOnAir(liveId: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const live = await loadLive(liveId, transaction);
    if (live?.state === 'starting') transaction.update(lives.doc(liveId), { state: 'live' });
  });
}

/** The host's beat keeps the live open, and drives all that the server does for it meanwhile. */
export async function handleHostLive(
  { liveId, visitId, arriving }: Beat,
  caller: Caller,
): Promise<OutputOf<typeof hostLive>> {
  const { userId, now } = caller;
  const live = await requireOwnLive(liveId, userId);
  const room = await requireOpenRoom(live, now);
  if (!arriving && room.visitId !== visitId) throw refusal('live-elsewhere');
  const expiresAt = Timestamp.fromMillis(now + HOST_TIMEOUT_MS);
  await rooms.doc(liveId).update(arriving ? { expiresAt, visitId } : { expiresAt });
  if (live.state === 'starting') await goOnAir(liveId);
  await tendAudience(live, now);
  await tendBattle(live, now);
  if (room.announcedUpTo !== null) {
    const announcedUpTo = await announce(live, room.announcedUpTo, now);
    await rooms.doc(liveId).update({ announcedUpTo });
  }
  return { ice: iceFor(caller) };
}
