import { SEATS, VIEWER_TIMEOUT_MS, type Live } from '@cooking/core/live';
import { maySee } from '@cooking/core/visibility';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import { loadStandings } from '../relation/standings';
import { deleteRows, drain } from '../shared/drain';
import { lives, viewers } from './store';

export function viewersOf(liveId: string): Query {
  return viewers.where('liveId', '==', liveId);
}

export async function countOf(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

export async function whoMayWatch(live: Live, userIds: string[], now: number): Promise<string[]> {
  const standingOfHostTo = await loadStandings(live.hostId, userIds);
  return userIds.filter((id) => {
    const { follows, followedBy, ...rest } = standingOfHostTo(id);
    return maySee({ ...rest, follows: followedBy, followedBy: follows }, live, now);
  });
}

export async function recount(live: Live): Promise<void> {
  const viewerCount = await countOf(viewersOf(live.id));
  if (viewerCount !== live.viewerCount) await lives.doc(live.id).update({ viewerCount });
}

/** Frees the seats of those who vanished or may no longer watch, at which the host hangs up. */
export async function tendAudience(live: Live, now: number): Promise<void> {
  const lastChance = Timestamp.fromMillis(now - VIEWER_TIMEOUT_MS);
  await drain(viewersOf(live.id).where('seenAt', '<=', lastChance));
  const { docs: seats } = await viewersOf(live.id).orderBy('joinedAt').limit(SEATS).get();
  const seatedIds = seats.map((seat): string => seat.get('userId'));
  const welcomeIds = await whoMayWatch(live, seatedIds, now);
  await deleteRows(seats.filter((seat) => !welcomeIds.includes(seat.get('userId'))));
  await recount(live);
}
