import { ageBandAt, OTHERS } from '@cooking/core/analytics';
import { pairId } from '@cooking/core/contract';
import { dayOf } from '@cooking/core/day';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { markerOf } from '../shared/counter';
import { parsed, versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller } from '../shared/serve';
import { fixRegion } from '../wallet/region';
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
  /** As the viewer's device states it. */
  country?: string | null;
};

/** Call it in the transaction that records the stay, before that writes. A replay is no view. */
export async function rollUpView(
  transaction: Transaction,
  { authorId, postId, watchedSec, replay, birthDate, country }: Viewing,
  { userId, now }: Caller,
): Promise<void> {
  const day = dayOf(now);
  const member = await transaction.get(audiences.doc(pairId(authorId, userId)));
  const view = replay ? {} : { views: 1, postViews: { [postId]: 1 } };
  addToDay(transaction, authorId, day, { watchSec: watchedSec, ...view });

  const before = parsed(placeSchema, member);
  if (before && before.day >= day) return;
  const region = country ? await fixRegion(userId, country) : null;
  const place = { day, country: region?.country ?? OTHERS, ageBand: ageBandAt(birthDate, now) };
  const count = (at: Place, step: number): void =>
    addToDay(transaction, authorId, at.day, {
      countries: { [at.country]: step },
      ages: { [at.ageBand]: step },
    });
  if (before) count(before, -1);
  count(place, 1);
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
