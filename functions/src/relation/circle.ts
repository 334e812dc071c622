import type { Standing } from '@cooking/core/visibility';
import { FieldValue, type DocumentReference, type SetOptions } from 'firebase-admin/firestore';
import { versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import { loadPeople } from './people';
import { loadTies, type StandingTo } from './standings';

// `circles/{uid}` sums up one person's follows and blocks, so that a list can tell in one read
// which posts are worth proposing. Triggers keep it, so it lags and never decides.

/** Read beside the circle, so that following someone shows before its trigger has run. */
const LATEST_FOLLOWS = 5;

type Writer = { set: (reference: DocumentReference, fields: object, how: SetOptions) => unknown };

function writeCircle(writer: Writer, ownerId: string, userId: string, standing: Standing): void {
  const listed = (isListed: boolean): FieldValue =>
    isListed ? FieldValue.arrayUnion(userId) : FieldValue.arrayRemove(userId);
  const lists = {
    followeeIds: listed(standing.follows),
    friendIds: listed(standing.follows && standing.followedBy),
    blockedIds: listed(standing.blocked),
  };
  writer.set(db.doc(`circles/${ownerId}`), versioned(lists), { merge: true });
}

function reversed(standing: Standing): Standing {
  return { ...standing, follows: standing.followedBy, followedBy: standing.follows };
}

/** Notes in both their circles how the first person stands to the second. */
export function writeCircles(
  writer: Writer,
  firstId: string,
  secondId: string,
  standing: Standing,
): void {
  writeCircle(writer, firstId, secondId, standing);
  writeCircle(writer, secondId, firstId, reversed(standing));
}

export async function settleCircles(firstId: string, secondId: string): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const [standing, people] = await Promise.all([
      loadTies(firstId, secondId, transaction),
      loadPeople([firstId, secondId]),
    ]);
    // The follows of a deleted account end after it, and must not bring its circle back.
    if (people.has(firstId)) writeCircle(transaction, firstId, secondId, standing);
    if (people.has(secondId)) writeCircle(transaction, secondId, firstId, reversed(standing));
  });
}

/** How the viewer probably stands to anyone at all, for a handful of reads. */
export async function loadLikelyStandings(viewerId: string): Promise<StandingTo> {
  const [circle, latest] = await Promise.all([
    db.doc(`circles/${viewerId}`).get(),
    db
      .collection('follows')
      .where('followerId', '==', viewerId)
      .orderBy('createdAt', 'desc')
      .limit(LATEST_FOLLOWS)
      .get(),
  ]);
  const followeeIds = new Set<string>(circle.get('followeeIds'));
  const friendIds = new Set<string>(circle.get('friendIds'));
  const blockedIds = new Set<string>(circle.get('blockedIds'));
  for (const follow of latest.docs) {
    const followeeId: string = follow.get('followeeId');
    // Whether they follow back is not known yet, and proposing too much is the harmless mistake.
    if (!followeeIds.has(followeeId)) friendIds.add(followeeId);
    followeeIds.add(followeeId);
  }
  return (userId) => ({
    self: userId === viewerId,
    follows: followeeIds.has(userId),
    followedBy: friendIds.has(userId),
    blocked: blockedIds.has(userId),
  });
}
