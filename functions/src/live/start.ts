import { Refusal } from '@cooking/core/contract';
import type { HostingFault } from '@cooking/core/gift';
import { HOST_TIMEOUT_MS, type startLive } from '@cooking/core/live';
import { Timestamp } from 'firebase-admin/firestore';
import { loadHostingFault } from '../gift/hosting';
import { versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { closeLive } from './close';
import { iceFor } from './ice';
import { lives, loadLive, rooms } from './store';

export async function requireMayGoLive(caller: Caller): Promise<true> {
  const fault = await loadHostingFault(caller.userId, caller.now);
  if (fault) throw new Refusal<HostingFault>(fault);
  // It refuses where there is no relay.
  iceFor(caller);
  return true;
}

export async function handleStartLive(
  { id, ...details }: InputOf<typeof startLive>,
  caller: Caller,
): Promise<null> {
  const { userId: hostId, now } = caller;
  await requireMayGoLive(caller);
  const isNew = await db.runTransaction(async (transaction) => {
    const earlier = await loadLive(id, transaction);
    if (earlier && earlier.hostId !== hostId) throw new Refusal('not-allowed');
    if (earlier) return false;
    const blank = { viewerCount: 0, endedAt: null, battleId: null, scoring: null };
    const startedAt = Timestamp.fromMillis(now);
    const expiresAt = Timestamp.fromMillis(now + HOST_TIMEOUT_MS);
    transaction.create(
      lives.doc(id),
      versioned({ ...details, ...blank, hostId, state: 'starting', startedAt }),
    );
    transaction.set(
      rooms.doc(id),
      versioned({ hostId, visitId: null, expiresAt, announcedUpTo: '' }),
    );
    return true;
  });
  if (!isNew) return null;
  // A host has one live at a time.
  const { docs } = await rooms.where('hostId', '==', hostId).get();
  for (const room of docs) if (room.id !== id) await closeLive(room.id, now);
  return null;
}
