import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import { requireAccount } from '../account/accounts';
import { versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import { fixRegion } from '../wallet/region';

/** A post that someone saw this many posts ago may be offered to them as new. */
const REMEMBERED_POSTS = 5000;

/** A birth date and a country never change, so a copy of them saves each view two reads. */
type Viewer = { seenIds: Set<string>; birthDate: string; country: string | null };

function seenBy(userId: string): DocumentReference {
  return db.doc(`seen/${userId}`);
}

/** The posts that someone saw lately, oldest first, in one read. */
export async function loadSeenIds(userId: string): Promise<Set<string>> {
  return new Set((await seenBy(userId).get()).get('postIds'));
}

export async function requireViewer(
  transaction: Transaction,
  userId: string,
  deviceCountry: string | null = null,
): Promise<Viewer> {
  const seen = await transaction.get(seenBy(userId));
  return {
    seenIds: new Set(seen.get('postIds')),
    birthDate: seen.get('birthDate') ?? (await requireAccount(userId)).birthDate,
    country:
      seen.get('country') ?? (deviceCountry && (await fixRegion(userId, deviceCountry)).country),
  };
}

export function noteSeen(
  transaction: Transaction,
  userId: string,
  { seenIds, ...copied }: Viewer,
  postId: string,
): void {
  if (seenIds.has(postId)) return;
  const postIds = [...seenIds, postId].slice(-REMEMBERED_POSTS);
  transaction.set(seenBy(userId), versioned({ postIds, ...copied }));
}
