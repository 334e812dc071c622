import type { LogEntry } from '@cooking/core/moderation';
import type { NotificationKind } from '@cooking/core/notification';
import type { ReportReason } from '@cooking/core/report';
import { rejectBoost } from '../boost/ending';
import { actOn } from '../comment/change';
import { loadComments } from '../comment/store';
import { announceAuthor } from '../cookbook/announce';
import { closeLive } from '../live/close';
import { rooms } from '../live/store';
import { notify } from '../notification/notify';
import { erasePost } from '../publishing/delete-post';
import { db } from '../shared/firebase';
import { lockOut, lockouts } from '../shared/lockouts';

export type Case = Pick<LogEntry, 'targetType' | 'targetId' | 'ownerId' | 'reason'>;

async function removeComment(id: string, now: number): Promise<void> {
  for (const comment of await loadComments([id])) await actOn(comment, 'delete', now);
}

async function clearProfile(id: string): Promise<void> {
  const profile = await db.doc(`profiles/${id}`).get();
  if (!profile.exists) return;
  await profile.ref.update({ displayName: profile.get('handle'), bio: '', avatarPath: null });
}

type Removal = { remove: (id: string, now: number) => Promise<void>; kind: NotificationKind };

const REMOVALS: Record<Case['targetType'], Removal> = {
  post: { remove: erasePost, kind: 'post-removed' },
  comment: { remove: removeComment, kind: 'comment-removed' },
  user: { remove: clearProfile, kind: 'profile-cleared' },
  live: { remove: closeLive, kind: 'live-stopped' },
  boost: { remove: rejectBoost, kind: 'boost-rejected' },
};

/** Removes the target and tells its owner why. */
export async function takeDown(
  { targetType, targetId, ownerId, reason }: Case,
  now: number,
): Promise<void> {
  const { remove, kind } = REMOVALS[targetType];
  await remove(targetId, now);
  // Only a profile can be removed more than once, and its owner must hear of each time.
  const subjectId = `${kind}/${targetType === 'user' ? now : targetId}`;
  const values = { reason: reason ?? 'other' };
  await notify({ recipientId: ownerId, kind, actorId: null, subjectId, values });
}

export async function takeOffAir(userId: string, now: number): Promise<void> {
  const { docs } = await rooms.where('hostId', '==', userId).get();
  for (const { id } of docs) await closeLive(id, now);
}

/** Suspends for a reason, or with null lifts it. It fails for an account that has been deleted. */
export async function setSuspension(
  userId: string,
  reason: ReportReason | null,
  now: number,
): Promise<void> {
  await db.runTransaction(async (transaction) => {
    transaction.update(db.doc(`accounts/${userId}`), { suspendedFor: reason });
    if (reason) lockOut(transaction, userId, 'suspended');
    else transaction.delete(lockouts.doc(userId));
  });
  if (reason) await takeOffAir(userId, now);
  await announceAuthor(userId);
}
