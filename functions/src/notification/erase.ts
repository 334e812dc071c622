import { gathersComments } from '@cooking/core/notification';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { deleteAll } from '../shared/documents';
import { deleteRows, drain } from '../shared/drain';
import { db } from '../shared/firebase';
import { setStanding } from './notify';
import { inboxOf, notices, notifications, settingsOf, signalInbox } from './store';

/** Takes them out of their rows' counts too. */
async function eraseActs(records: QueryDocumentSnapshot[]): Promise<void> {
  for (const { ref } of records) {
    await db.runTransaction(async (transaction) => {
      const record = await transaction.get(ref);
      if (record.exists) setStanding(transaction, record, false);
      transaction.delete(ref);
    });
  }
}

/** Takes all that concerns a deleted subject out of every inbox. */
export async function eraseNotifications(
  field: 'postId' | 'commentId' | 'subjectId',
  id: string,
): Promise<void> {
  const leavesItsRow = (record: QueryDocumentSnapshot): boolean =>
    field === 'commentId' && gathersComments(record.get('kind'));
  await drain(notices.where(field, '==', id), async (records) => {
    await eraseActs(records.filter(leavesItsRow));
    await deleteRows(records.filter((record) => !leavesItsRow(record)));
  });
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

/** Removes a person's inbox, and the person from everyone else's. Safe to repeat. */
export async function eraseNotificationsOf(userId: string): Promise<void> {
  await drain(notices.where('actorId', '==', userId), eraseActs);
  await drain(notices.where('recipientId', '==', userId));
  await drain(notifications.where('recipientId', '==', userId));
  await deleteAll([settingsOf(userId), inboxOf(userId)]);
}
