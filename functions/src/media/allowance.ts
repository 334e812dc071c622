import { Refusal } from '@cooking/core/contract';
import {
  chargeFor,
  GIGABYTE,
  UPLOAD_BYTES_A_MONTH,
  uploadMonthOf,
  type MediaRefusalCode,
} from '@cooking/core/media';
import { FieldValue, type DocumentData, type DocumentSnapshot } from 'firebase-admin/firestore';
import { versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller } from '../shared/serve';
import type { Upload } from './store';

export const uploadTotals = db.collection('uploadTotals');

function requireRoom(stored: DocumentSnapshot, more: number, now: number): void {
  const used = stored.get('bytesByMonth')?.[uploadMonthOf(now)] ?? 0;
  if (used + more <= UPLOAD_BYTES_A_MONTH) return;
  const gigabytes = UPLOAD_BYTES_A_MONTH / GIGABYTE;
  throw new Refusal<MediaRefusalCode>('upload-limit', { gigabytes });
}

/** The fields that count these files, or null if they repeat the last request. */
function chargeOn(stored: DocumentSnapshot, uploads: Upload[], now: number): DocumentData | null {
  const lastFile = uploads.map(({ path, bytes }) => `${path} ${bytes}`).join();
  const isRepeat = stored.get('lastFile') === lastFile;
  const charge = isRepeat ? 0 : uploads.reduce((sum, { bytes }) => sum + chargeFor(bytes), 0);
  requireRoom(stored, charge, now);
  if (isRepeat) return null;
  const bytesByMonth = { [uploadMonthOf(now)]: FieldValue.increment(charge) };
  return versioned({ bytesByMonth, lastFile });
}

/**
 * Counts a file towards the month's allowance, or refuses it. It adds and then reads, since a
 * transaction would make a device's parallel requests abort each other.
 */
export async function chargeUpload(upload: Upload, { userId, now }: Caller): Promise<void> {
  const totals = uploadTotals.doc(userId);
  const fields = chargeOn(await totals.get(), [upload], now);
  if (!fields) return;
  await totals.set(fields, { merge: true });
  requireRoom(await totals.get(), 0, now);
}

/** Counts all of the files, or refuses them and counts none. */
export async function chargeUploads(uploads: Upload[], { userId, now }: Caller): Promise<void> {
  const totals = uploadTotals.doc(userId);
  await db.runTransaction(async (transaction) => {
    const fields = chargeOn(await transaction.get(totals), uploads, now);
    if (fields) transaction.set(totals, fields, { merge: true });
  });
}
