import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { gifts } from '../../gift/new-gift';
import { moderationLog } from '../../moderation/log';
import { inGroupsOf } from '../../shared/documents';
import { drain } from '../../shared/drain';
import { db } from '../../shared/firebase';
import { ledger } from '../../wallet/ledger';

const RECORDS_AT_ONCE = 200;

/** Replaces a person's id in each record's fields, and in its own id, which is often made of it. */
async function rename(records: DocumentReference[], userId: string, alias: string): Promise<void> {
  const unnamed = (text: string): string => text.replaceAll(userId, alias);
  for (const group of inGroupsOf(RECORDS_AT_ONCE, records)) {
    await db.runTransaction(async (transaction) => {
      for (const record of await transaction.getAll(...group)) {
        if (!record.exists) continue;
        const fields = Object.entries(record.data() ?? {}).map(([name, value]) => [
          name,
          typeof value === 'string' ? unnamed(value) : value,
        ]);
        if (record.id.includes(userId)) transaction.delete(record.ref);
        transaction.set(record.ref.parent.doc(unnamed(record.id)), Object.fromEntries(fields));
      }
    });
  }
}

/** The ledger, gifts and the audit log stay, with every amount, under an alias. */
export async function unnameInRecords(userId: string, alias: string): Promise<void> {
  const renameAll = (records: Query, field: string): Promise<void> =>
    drain(records.where(field, '==', userId).select(), (rows) =>
      rename(
        rows.map(({ ref }) => ref),
        userId,
        alias,
      ),
    );
  await drain(gifts.where('senderId', '==', userId).select(), (sent) => {
    // The receiver's entry is named after the gift, and so after its sender.
    const received = sent.map(({ id }) => ledger.doc(`received_${id}`));
    return rename([...received, ...sent.map(({ ref }) => ref)], userId, alias);
  });
  await renameAll(gifts, 'receiverId');
  await renameAll(ledger, 'userId');
  await renameAll(moderationLog, 'ownerId');
  await renameAll(moderationLog, 'moderatorId');
}
