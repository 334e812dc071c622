import { ageBandAt, OTHERS, type RollUp } from '@cooking/core/analytics';
import { pairId } from '@cooking/core/contract';
import { dayOf } from '@cooking/core/day';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { markerOf } from '../shared/counter';
import { parsed, versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller } from '../shared/serve';
import { addToDay } from './roll-ups';

/** `audiences/{creator}_{viewer}`: where a viewer stands in a creator's roll-ups. */
export const audiences = db.collection('audiences');

const placeSchema = z.object({ day: z.int(), country: z.string(), ageBand: z.string() });
type Place = z.infer<typeof placeSchema>;

type Viewing = {
  authorId: string;
  postId: string;
  watchedSec: number;
  replay: boolean;
  birthDate: string;
  country: string | null;
};

function peopleAt({ country, ageBand }: Place, step: number): Pick<RollUp, 'countries' | 'ages'> {
  return { countries: { [country]: step }, ages: { [ageBand]: step } };
}

/** Call it in the transaction that records the stay, before that writes. A replay is no view. */
export async function rollUpView(
  transaction: Transaction,
  { authorId, postId, watchedSec, replay, birthDate, country }: Viewing,
  { userId, now }: Caller,
): Promise<void> {
  const day = dayOf(now);
  const member = await transaction.get(audiences.doc(pairId(authorId, userId)));
  const view = replay ? {} : { views: 1, postViews: { [postId]: 1 } };
  const watching = { watchSec: watchedSec, ...view };

  const before = parsed(placeSchema, member);
  if (before && before.day >= day) return addToDay(transaction, authorId, day, watching);
  const place = { day, country: country ?? OTHERS, ageBand: ageBandAt(birthDate, now) };
  if (before) addToDay(transaction, authorId, before.day, peopleAt(before, -1));
  addToDay(transaction, authorId, day, { ...watching, ...peopleAt(place, 1) });
  transaction.set(member.ref, versioned({ creatorId: authorId, viewerId: userId, ...place }));
}

/** Call it in the transaction that counts the follow, whose marker then makes it happen once. */
export async function rollUpFollow(
  transaction: Transaction,
  follow: DocumentSnapshot,
  followeeId: string,
): Promise<void> {
  const marker = await transaction.get(markerOf(follow.ref));
  const followers = Number(follow.exists) - Number(marker.exists);
  // The follows of a deleted account end after it, and must not bring its roll-ups back.
  if (followers === 0 || !(await db.doc(`profiles/${followeeId}`).get()).exists) return;
  addToDay(transaction, followeeId, dayOf(Date.now()), { followers });
}
