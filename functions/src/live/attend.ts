import { pairId } from '@cooking/core/contract';
import { placeInLine, SEATS } from '@cooking/core/live';
import type { attendLive, Beat, leaveLive, Live } from '@cooking/core/live';
import { FieldPath, FieldValue, Timestamp } from 'firebase-admin/firestore';
import { requireAccount } from '../account/accounts';
import { versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, InputOf, OutputOf } from '../shared/serve';
import { countOf, recount, viewersOf } from './audience';
import { requireOpenRoom } from './close';
import { iceFor } from './ice';
import { guestLists, loadLive, refusal, requireVisibleLive, viewers } from './store';

/** Each new count is a read for every viewer, so a crowd's waits for the host's next beat. */
async function recountIfSmall(live: Live): Promise<void> {
  if (live.viewerCount <= SEATS) await recount(live);
}

/** Joins the line or keeps a place in it. The host feeds whoever is at its head. */
export async function handleAttendLive(
  { liveId, visitId, arriving }: Beat,
  caller: Caller,
): Promise<OutputOf<typeof attendLive>> {
  const { userId, now } = caller;
  const live = await requireVisibleLive(liveId, caller);
  await requireOpenRoom(live, now);
  const viewer = viewers.doc(pairId(liveId, userId));
  const seenAt = Timestamp.fromMillis(now);

  const { joinedAt, isNew } = await db.runTransaction(async (transaction) => {
    const earlier = await transaction.get(viewer);
    if (!earlier.exists) {
      await requireAccount(userId);
      const guest = versioned({ userIds: FieldValue.arrayUnion(userId) });
      transaction.set(guestLists.doc(liveId), guest, { merge: true });
    } else if (!arriving && earlier.get('visitId') !== visitId) throw refusal('live-elsewhere');
    const since: Timestamp = earlier.get('joinedAt') ?? seenAt;
    const who = { liveId, hostId: live.hostId, userId, visitId };
    transaction.set(viewer, versioned({ ...who, joinedAt: since, seenAt }));
    return { joinedAt: since, isNew: !earlier.exists };
  });

  const line = viewersOf(liveId).orderBy('joinedAt').orderBy(FieldPath.documentId());
  const [ahead] = await Promise.all([
    countOf(line.endBefore(joinedAt, viewer)),
    isNew && recountIfSmall(live),
  ]);
  return { ice: iceFor(caller), place: placeInLine(ahead) };
}

export async function handleLeaveLive(
  { liveId, visitId }: InputOf<typeof leaveLive>,
  { userId }: Caller,
): Promise<null> {
  await db.runTransaction(async (transaction) => {
    const viewer = await transaction.get(viewers.doc(pairId(liveId, userId)));
    if (viewer.get('visitId') === visitId) transaction.delete(viewer.ref);
  });
  const live = await loadLive(liveId);
  if (live) await recountIfSmall(live);
  return null;
}
