import { pairId, Refusal } from '@cooking/core/contract';
import { payoutFault, type PayoutRefusalCode } from '@cooking/core/wallet';
import { randomUUID } from 'node:crypto';
import { audiences } from '../analytics/causes';
import { rollUpsOf } from '../analytics/roll-ups';
import { boosts } from '../boost/store';
import { drain } from '../shared/drain';
import { db } from '../shared/firebase';
import { book, loadWallet, transactFor, walletOf } from './ledger';
import { payOut } from './withdraw';

const stillPending = (): Error => new Refusal<PayoutRefusalCode>('withdrawal-pending');

/**
 * The step before an account is deleted, which may go on only if this returns. A last payout has no
 * minimum and no weekly limit. Diamonds that are given up are written off by `eraseMoneyOf`.
 */
export async function settleWallet(
  userId: string,
  choice: 'pay-out' | 'give-up',
  now: number,
): Promise<void> {
  const { diamonds, pendingWithdrawal } = await loadWallet(userId);
  if (pendingWithdrawal > 0) throw stillPending();
  if (choice === 'give-up' || diamonds === 0) return;
  const status = await payOut({ id: randomUUID(), diamonds }, { userId, now }, payoutFault);
  if (status === 'pending') throw stillPending();
}

/** Writes off what is left and erases the person. The ledger and gifts stay. Safe to repeat. */
export async function eraseMoneyOf(userId: string, now: number): Promise<void> {
  await transactFor(userId, async (transaction) => {
    const { coins, diamonds, pendingWithdrawal } = await loadWallet(userId, transaction);
    if (pendingWithdrawal > 0) throw stillPending();
    const losses = [
      { currency: 'coin', amount: -coins },
      { currency: 'diamond', amount: -diamonds },
    ] as const;
    for (const loss of losses.filter(({ amount }) => amount < 0)) {
      const id = `forfeit_${pairId(userId, randomUUID())}`;
      book(transaction, { id, userId, kind: 'forfeit', ...loss, createdAt: now });
    }
    transaction.delete(walletOf(userId));
    transaction.delete(db.doc(`regions/${userId}`));
  });
  await drain(boosts.where('buyerId', '==', userId));
  await drain(audiences.where('viewerId', '==', userId));
  await drain(audiences.where('creatorId', '==', userId));
  await drain(rollUpsOf(userId));
}
