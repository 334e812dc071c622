import { accountSchema, type Account } from '@cooking/core/account';
import { Refusal } from '@cooking/core/contract';
import type { Profile } from '@cooking/core/profile';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import { loadOne, versioned } from '../shared/documents';
import { db } from '../shared/firebase';

/** Signing in is not enough to take part: the handle and the age check come first. */
export async function requireAccount(userId: string): Promise<Account> {
  const account = await loadOne('accounts', accountSchema, userId);
  if (!account) throw new Refusal('no-account');
  return account;
}

export type NewUser = Pick<Profile, 'id' | 'handle' | 'displayName'> &
  Partial<Pick<Profile, 'bio' | 'avatarPath' | 'isCreator'>> & { account: Account };

/** Creates the documents of one user in a transaction or batch, which fails if any exists. */
export function createUser(
  writer: { create: (reference: DocumentReference, fields: object) => unknown },
  { id, account, ...profile }: NewUser,
  now: number,
): void {
  const createdAt = Timestamp.fromMillis(now);
  const blank = { bio: '', avatarPath: null, isCreator: false };
  const counters = { followerCount: 0, followingCount: 0, postCount: 0 };
  writer.create(handleClaim(profile.handle), versioned({ userId: id }));
  writer.create(db.doc(`accounts/${id}`), versioned({ ...account, createdAt }));
  writer.create(
    db.doc(`profiles/${id}`),
    versioned({ ...blank, ...profile, ...counters, createdAt }),
  );
}

/** The id starts with @ because Firestore reserves ids like `__chef__`, which is a valid handle. */
export function handleClaim(handle: string): DocumentReference {
  return db.doc(`handles/@${handle}`);
}

export async function requireOwnerOf(handle: string): Promise<string> {
  const userId: string | undefined = (await handleClaim(handle).get()).get('userId');
  if (!userId) throw new Refusal('unavailable');
  return userId;
}
