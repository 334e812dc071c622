import { pairId } from '@cooking/core/contract';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import { rollUpFollow } from '../analytics/causes';
import { hideCommentsAcross } from '../comment/block';
import { announceTie } from '../cookbook/announce';
import { notifyOfFollow, signalTie } from '../notification/causes';
import { settleCounts, type Count } from '../shared/counter';
import { db } from '../shared/firebase';
import { settleCircles } from './circle';

export function followOf(followerId: string, followeeId: string): DocumentReference {
  return db.collection('follows').doc(pairId(followerId, followeeId));
}

export function followCounts(followerId: string, followeeId: string): Count[] {
  return [
    { path: `profiles/${followerId}`, field: 'followingCount' },
    { path: `profiles/${followeeId}`, field: 'followerCount' },
  ];
}

export async function settleFollow(followerId: string, followeeId: string): Promise<void> {
  await settleCounts(followOf(followerId, followeeId), async (follow, transaction) => {
    await rollUpFollow(transaction, follow, followeeId);
    return follow.exists ? followCounts(followerId, followeeId) : [];
  });
  await settleCircles(followerId, followeeId);
  await announceTie(followerId, followeeId);
  await notifyOfFollow(followerId, followeeId);
}

function wasWrittenAfter(later: DocumentSnapshot, earlier: DocumentSnapshot): boolean {
  return !!later.updateTime && !!earlier.updateTime && later.updateTime > earlier.updateTime;
}

/**
 * Ends the follows that a block found in place. It takes the block as it was written, since by
 * now it may have been lifted, and a follow made after that must stay.
 */
export async function settleBlock(block: DocumentSnapshot): Promise<void> {
  const blockerId: string = block.get('blockerId');
  const blockedId: string = block.get('blockedId');
  await db.runTransaction(async (transaction) => {
    const follows = await transaction.getAll(
      followOf(blockerId, blockedId),
      followOf(blockedId, blockerId),
    );
    for (const follow of follows) {
      if (follow.exists && !wasWrittenAfter(follow, block)) transaction.delete(follow.ref);
    }
  });
  await settleCircles(blockerId, blockedId);
  await announceTie(blockerId, blockedId);
  await signalTie(blockerId, blockedId);
  await hideCommentsAcross(blockerId, blockedId);
}
