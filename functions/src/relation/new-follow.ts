import { Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import { countNew } from '../shared/counter';
import { versioned } from '../shared/documents';
import { writeCircles } from './circle';
import { followCounts, followOf } from './settle';

export type NewFollow = { followerId: string; followeeId: string; mutual: boolean };

/** Creates a follow together with what its trigger would write, for writers that cannot wait for it. */
export function createFollow(
  batch: WriteBatch,
  { followerId, followeeId, mutual }: NewFollow,
  now: number,
): void {
  const follow = followOf(followerId, followeeId);
  batch.create(follow, versioned({ followerId, followeeId, createdAt: Timestamp.fromMillis(now) }));
  countNew(batch, follow, followCounts(followerId, followeeId));
  const standing = { self: false, follows: true, followedBy: mutual, blocked: false };
  writeCircles(batch, followerId, followeeId, standing);
}
