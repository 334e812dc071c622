import { Refusal } from '@cooking/core/contract';
import { isOpenDespite, type LockoutCause } from '@cooking/core/moderation';
import type { Transaction } from 'firebase-admin/firestore';
import { versioned } from './documents';
import { db } from './firebase';

/**
 * Who is suspended or being deleted. Callables and rules read it on each request, because a token
 * stays valid for an hour whatever happens to its owner.
 */
export const lockouts = db.collection('lockouts');

export function lockOut(transaction: Transaction, userId: string, cause: LockoutCause): void {
  transaction.set(lockouts.doc(userId), versioned({ cause }));
}

export async function refuseIfLockedOut(userId: string, callableName: string): Promise<void> {
  const cause: LockoutCause | undefined = (await lockouts.doc(userId).get()).get('cause');
  if (cause && !isOpenDespite(cause, callableName)) throw new Refusal<LockoutCause>(cause);
}
