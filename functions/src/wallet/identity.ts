import { Refusal } from '@cooking/core/contract';
import type { IdentityDetails, PayoutRefusalCode } from '@cooking/core/wallet';
import { requireAccount } from '../account/accounts';
import { versioned } from '../shared/documents';
import type { Caller } from '../shared/serve';
import { walletOf } from './ledger';
import { requireIdentityCheck } from './providers';

/** The name and the account number go to the provider, and are not stored here. */
export async function handleVerifyIdentity(
  details: IdentityDetails,
  { userId }: Caller,
): Promise<null> {
  const identityCheck = requireIdentityCheck();
  const { birthDate } = await requireAccount(userId);
  const payee = await identityCheck.verify({ ...details, userId, birthDate });
  if (!payee) throw new Refusal<PayoutRefusalCode>('identity-rejected');
  await walletOf(userId).set(versioned({ userId, payee }), { merge: true });
  return null;
}
