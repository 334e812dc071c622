import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { versioned } from '../shared/documents';
import { drain } from '../shared/drain';
import { db } from '../shared/firebase';
import { removeIfUnused } from './remove';

// A loose file is a post's file that has no post: not yet, or not any more.

export const ABANDONED_AFTER_MS = 24 * 60 * 60 * 1000;

export function looseFile(path: string): DocumentReference {
  return db.collection('looseFiles').doc(path.replace('/', '_'));
}

export function looseUntil(path: string, dueAt: number): object {
  return versioned({ path, dueAt: Timestamp.fromMillis(dueAt) });
}

export async function clearLooseFile(path: string): Promise<void> {
  await removeIfUnused(path);
  await looseFile(path).delete();
}

export async function clearAbandoned(now: number): Promise<void> {
  const time = Timestamp.fromMillis(now);
  await drain(db.collection('looseFiles').where('dueAt', '<=', time), async (rows) => {
    await Promise.all(rows.map((row) => clearLooseFile(row.get('path'))));
  });
}
