import { Refusal } from '@cooking/core/contract';
import { byAppeal, liveSchema } from '@cooking/core/live';
import type { getLive, listLives, Live, LiveCard } from '@cooking/core/live';
import { maySee } from '@cooking/core/visibility';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import { loadPeople } from '../relation/people';
import { loadStandings } from '../relation/standings';
import { inGroupsOf, loadMany, MAX_IN_VALUES } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, InputOf, OutputOf } from '../shared/serve';
import { lives, rooms } from './store';

const MOST_OF_STRANGERS = 30;

async function loadCards(ids: string[], { userId, now }: Caller): Promise<LiveCard[]> {
  const found: Live[] = [...(await loadMany(lives.id, liveSchema, ids)).values()];
  const hostIds = found.map(({ hostId }) => hostId);
  const [hosts, standingTo] = await Promise.all([
    loadPeople(hostIds),
    loadStandings(userId, hostIds),
  ]);
  return found.flatMap((live) => {
    const host = hosts.get(live.hostId);
    const standing = standingTo(live.hostId);
    if (!host || !maySee(standing, live, now)) return [];
    return { ...live, host: { ...host, followed: standing.follows } };
  });
}

export async function handleGetLive(
  { liveId }: InputOf<typeof getLive>,
  caller: Caller,
): Promise<OutputOf<typeof getLive>> {
  const [card] = await loadCards([liveId], caller);
  if (!card) throw new Refusal('unavailable');
  return { card, now: caller.now };
}

async function idsOf(query: Query): Promise<string[]> {
  return (await query.get()).docs.map(({ id }) => id);
}

/** When more are live than a list holds, those whom the viewer follows are never the ones left out. */
async function proposeLives(open: Query, viewerId: string): Promise<string[]> {
  const some = await idsOf(open.limit(MOST_OF_STRANGERS));
  if (some.length < MOST_OF_STRANGERS) return some;
  const circle = await db.doc(`circles/${viewerId}`).get();
  const followed = await Promise.all(
    inGroupsOf<string>(MAX_IN_VALUES, circle.get('followeeIds') ?? []).map((hostIds) =>
      idsOf(open.where('hostId', 'in', hostIds)),
    ),
  );
  return [...followed.flat(), ...some];
}

export async function handleListLives(
  { hostId }: InputOf<typeof listLives>,
  caller: Caller,
): Promise<OutputOf<typeof listLives>> {
  const open = rooms.where('expiresAt', '>', Timestamp.fromMillis(caller.now));
  const ids = await (hostId === null
    ? proposeLives(open, caller.userId)
    : idsOf(open.where('hostId', '==', hostId)));
  const cards = await loadCards(ids, caller);
  return { lives: cards.filter(({ state }) => state === 'live').sort(byAppeal) };
}
