import {
  accountSchema,
  birthDateFault,
  startingAccount,
  type Account,
  type AccountRefusalCode,
  type NewAccount,
} from '@cooking/core/account';
import { Refusal } from '@cooking/core/contract';
import { GrpcStatus } from 'firebase-admin/firestore';
import { failedWith, loadOne } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller } from '../shared/serve';
import { createUser } from './accounts';

export async function handleCreateAccount(
  input: NewAccount,
  { userId, now }: Caller,
): Promise<Account> {
  const fault = birthDateFault(input.birthDate, now);
  if (fault) throw new Refusal<AccountRefusalCode>(fault);

  const account = startingAccount(input, now);
  const batch = db.batch();
  createUser(
    batch,
    { id: userId, handle: input.handle, displayName: input.displayName, account },
    now,
  );
  try {
    await batch.commit();
    return account;
  } catch (error) {
    if (!failedWith(error, GrpcStatus.ALREADY_EXISTS)) throw error;
    const existing = await loadOne('accounts', accountSchema, userId);
    if (!existing) throw new Refusal<AccountRefusalCode>('handle-taken');
    return existing;
  }
}
