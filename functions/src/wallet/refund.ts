import type { LedgerEntry } from '@cooking/core/wallet';
import type { Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { book, ledger, type NewEntry } from './ledger';
import { requireStore } from './providers';

export function refundIdOf(paymentId: string): string {
  return `refund_${paymentId}`;
}

export function bookRefund(transaction: Transaction, payment: NewEntry, now: number): LedgerEntry {
  return book(transaction, {
    ...payment,
    id: refundIdOf(payment.id),
    amount: -payment.amount,
    status: 'pending',
    createdAt: now,
  });
}

/** A refund that the store does not confirm stays pending, and the job asks again. */
export async function sendRefund({ id, status, externalRef }: LedgerEntry): Promise<void> {
  if (status !== 'pending' || externalRef === null) return;
  try {
    await requireStore().refund(externalRef);
    await ledger.doc(id).update({ status: 'succeeded' });
  } catch (fault) {
    logError(fault);
  }
}
