import { eraseMessagesOf } from '../message/erase';
import { eraseReportsOf } from '../report/reports';
import { eraseSharesOf, eraseSharesOfPost } from '../share/count';
import { db } from '../shared/firebase';
import type { Written } from '../shared/trigger';
import { eraseNotifications, eraseNotificationsOf } from './erase';

/** Removes a person's messages, shares, reports, presence and notifications. Safe to repeat. */
export async function eraseInboxOf(userId: string): Promise<void> {
  await eraseMessagesOf(userId);
  await eraseSharesOf(userId);
  await eraseReportsOf(userId);
  await db.doc(`presence/${userId}`).delete();
  await eraseNotificationsOf(userId);
}

/** Removes the notifications and shares of a post that has been deleted. */
export async function eraseNewsIfDeleted({ id, after }: Written): Promise<void> {
  if (!after.exists) await Promise.all([eraseNotifications('postId', id), eraseSharesOfPost(id)]);
}
