import type { Transaction } from 'firebase-admin/firestore';
import { versioned, type Reader } from '../shared/documents';
import { db } from '../shared/firebase';

/** A post that someone saw this many posts ago may be offered to them as new. */
const REMEMBERED_POSTS = 5000;

/** The posts that someone saw lately, oldest first, in one read. */
export async function loadSeenIds(userId: string, reader: Reader = db): Promise<Set<string>> {
  const [seen] = await reader.getAll(db.doc(`seen/${userId}`));
  return new Set(seen?.get('postIds'));
}

export function saveSeenIds(transaction: Transaction, userId: string, ids: Iterable<string>): void {
  const postIds = [...ids].slice(-REMEMBERED_POSTS);
  transaction.set(db.doc(`seen/${userId}`), versioned({ postIds }));
}
