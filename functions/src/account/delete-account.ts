import {
  isRecentSignIn,
  type deleteAccount,
  type DeletionRefusalCode,
} from '@cooking/core/account';
import { Refusal } from '@cooking/core/contract';
import { takeOffAir } from '../moderation/measures';
import { db } from '../shared/firebase';
import { lockOut } from '../shared/lockouts';
import type { Caller, InputOf } from '../shared/serve';
import { settleWallet } from '../wallet/close';
import { loadWallet } from '../wallet/ledger';
import { handleClaim } from './accounts';
import { orderErasing } from './erasing/job';
import { eraseSignIn } from './sign-in';

/** Makes the account disappear. The scheduled work erases what it held. */
export async function handleDeleteAccount(
  { diamonds }: InputOf<typeof deleteAccount>,
  { userId, now, signedInAt }: Caller,
): Promise<null> {
  const profile = await db.doc(`profiles/${userId}`).get();
  if (!profile.exists) return null;
  if (!isRecentSignIn(signedInAt, now)) throw new Refusal<DeletionRefusalCode>('sign-in-again');
  await settleWallet(userId, diamonds ?? 'give-up', now);

  const handle: string = profile.get('handle');
  await db.runTransaction(async (transaction) => {
    const [current, wallet] = await Promise.all([
      transaction.get(profile.ref),
      loadWallet(userId, transaction),
    ]);
    if (!current.exists) return;
    // A gift may have come in since the payout, and only its owner can give it up.
    if (diamonds !== 'give-up' && wallet.diamonds > 0) {
      throw new Refusal<DeletionRefusalCode>('diamonds-unsettled');
    }
    lockOut(transaction, userId, 'account-deleted');
    orderErasing(transaction, { userId, handle, now });
    for (const gone of [profile.ref, db.doc(`accounts/${userId}`), handleClaim(handle)]) {
      transaction.delete(gone);
    }
  });
  // The job does each of these too, so the deletion stands if one fails here.
  await Promise.allSettled([eraseSignIn(userId), takeOffAir(userId, now)]);
  return null;
}
