import type { Live } from '@cooking/core/live';
import { FieldPath } from 'firebase-admin/firestore';
import { notify } from '../notification/notify';
import { db } from '../shared/firebase';
import { whoMayWatch } from './audience';

const FOLLOWERS_A_BEAT = 200;

/** Tells the next followers who may see the live. Answers with where to go on, or null if done. */
export async function announce(live: Live, upTo: string, now: number): Promise<string | null> {
  const follows = db
    .collection('follows')
    .where('followeeId', '==', live.hostId)
    .orderBy(FieldPath.documentId())
    .limit(FOLLOWERS_A_BEAT);
  const { docs } = await (upTo === '' ? follows : follows.startAfter(upTo)).get();
  const followerIds = docs.map((follow): string => follow.get('followerId'));
  await Promise.all(
    (await whoMayWatch(live, followerIds, now)).map((recipientId) =>
      notify({ recipientId, kind: 'live', actorId: live.hostId, subjectId: live.id }),
    ),
  );
  return docs[FOLLOWERS_A_BEAT - 1]?.id ?? null;
}
