import { Refusal } from '@cooking/core/contract';
import {
  chargeFor,
  GIGABYTE,
  UPLOAD_BYTES_A_MONTH,
  uploadMonthOf,
  type MediaRefusalCode,
} from '@cooking/core/media';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller } from '../shared/serve';
import type { Upload } from './store';

export const uploadTotals = db.collection('uploadTotals');

/**
 * Counts a file towards the month's allowance, or refuses it. It adds and then reads, since a
 * transaction would make an import's parallel uploads abort each other.
 */
export async function chargeUpload(
  { path, bytes }: Upload,
  { userId, now }: Caller,
): Promise<void> {
  const totals = uploadTotals.doc(userId);
  const month = uploadMonthOf(now);
  const file = `${path} ${bytes}`;

  function requireRoom(stored: DocumentSnapshot, more: number): void {
    if ((stored.get('bytesByMonth')?.[month] ?? 0) + more <= UPLOAD_BYTES_A_MONTH) return;
    const gigabytes = UPLOAD_BYTES_A_MONTH / GIGABYTE;
    throw new Refusal<MediaRefusalCode>('upload-limit', { gigabytes });
  }

  const before = await totals.get();
  if (before.get('lastFile') === file) return requireRoom(before, 0);
  const charge = chargeFor(bytes);
  requireRoom(before, charge);
  const bytesByMonth = { [month]: FieldValue.increment(charge) };
  await totals.set(versioned({ bytesByMonth, lastFile: file }), { merge: true });
  requireRoom(await totals.get(), 0);
}
