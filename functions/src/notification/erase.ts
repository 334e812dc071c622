import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { deleteAll } from '../shared/documents';
import { drain } from '../shared/drain';
import { db } from '../shared/firebase';
import { setStanding } from './notify';
import { inboxOf, notices, notifications, settingsOf, signalInbox } from './store';

/** Takes all that concerns a deleted subject out of every inbox. */
export async function eraseNotifications(
  field: 'postId' | 'commentId' | 'subjectId',
  id: string,
): Promise<void> {
  await drain(notices.where(field, '==', id));
  await drain(notifications.where(field, '==', id), async (rows) => {
    if (rows.length === 0) return;
    const batch = db.batch();
    for (const { ref } of rows) batch.delete(ref);
    for (const userId of new Set(rows.map((row): string => row.get('recipientId')))) {
      signalInbox(batch, userId, 'notifications');
    }
    await batch.commit();
  });
}

async function eraseActs(records: QueryDocumentSnapshot[]): Promise<void> {
  for (const { ref } of records) {
    await db.runTransaction(async (transaction) => {
      const record = await transaction.get(ref);
      if (record.exists) setStanding(transaction, record, false);
      transaction.delete(ref);
    });
  }
}

/** Removes a person's inbox, and the person from everyone else's. Safe to repeat. */
export async function eraseNotificationsOf(userId: string): Promise<void> {
  await drain(notices.where('actorId', '==', userId), eraseActs);
  await drain(notices.where('recipientId', '==', userId));
  await drain(notifications.where('recipientId', '==', userId));
  await deleteAll([settingsOf(userId), inboxOf(userId)]);
}
