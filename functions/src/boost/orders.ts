import { boostFault, boostSchema, type BoostFault, type BoostOrder } from '@cooking/core/boost';
import { Refusal } from '@cooking/core/contract';
import { DAY_MS } from '@cooking/core/day';
import { postSchema } from '@cooking/core/post';
import type { Delivery } from '@cooking/core/wallet';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { requireAccount } from '../account/accounts';
import { requireVisiblePost } from '../post/cards';
import { loadOne, parsed, versioned } from '../shared/documents';
import type { Caller } from '../shared/serve';
import { book, loadEntry, transactFor, type NewEntry } from '../wallet/ledger';
import { requireStore } from '../wallet/providers';
import { bookRefund, refundIdOf, sendRefund } from '../wallet/refund';
import { boosts, forgetActiveBoosts } from './store';

const ORDER_KEPT_MS = 7 * DAY_MS;

export async function handleOrderBoost(
  { id, ...order }: BoostOrder,
  caller: Caller,
): Promise<null> {
  const { userId: buyerId, now } = caller;
  requireStore();
  await requireAccount(buyerId);
  const fault = boostFault(await requireVisiblePost(order.postId, caller), buyerId);
  if (fault) throw new Refusal<BoostFault>(fault);

  await transactFor(buyerId, async (transaction) => {
    const earlier = await transaction.get(boosts.doc(id));
    if (earlier.get('buyerId') === buyerId) return;
    if (earlier.exists) throw new Refusal('not-allowed');
    transaction.create(
      earlier.ref,
      versioned({
        ...order,
        buyerId,
        state: 'pending_payment',
        reach: 0,
        paymentId: null,
        endsAt: Timestamp.fromMillis(now + ORDER_KEPT_MS),
        createdAt: Timestamp.fromMillis(now),
      }),
    );
  });
  return null;
}

/** False if the payment matches no waiting order, or the post can no longer be boosted. */
async function start(transaction: Transaction, id: string, payment: NewEntry): Promise<boolean> {
  const boost = parsed(boostSchema, await transaction.get(boosts.doc(id)));
  if (boost?.state !== 'pending_payment') return false;
  if (boost.buyerId !== payment.userId || boost.budgetMinor !== -payment.amount) return false;
  const fault = boostFault(await loadOne('posts', postSchema, boost.postId), boost.buyerId);
  transaction.update(boosts.doc(id), {
    state: fault ? 'rejected' : 'active',
    paymentId: payment.id,
    endsAt: Timestamp.fromMillis(payment.createdAt + boost.days * DAY_MS),
  });
  return fault === null;
}

/** The store has taken the money already, so a payment that starts nothing is refunded. */
export async function payForBoost(orderId: string | null, payment: NewEntry): Promise<Delivery> {
  const refund = await transactFor(payment.userId, async (transaction) => {
    if (await loadEntry(payment.id, transaction)) {
      return loadEntry(refundIdOf(payment.id), transaction);
    }
    const started = orderId !== null && (await start(transaction, orderId, payment));
    book(transaction, payment);
    return started ? null : bookRefund(transaction, payment, payment.createdAt);
  });
  forgetActiveBoosts();
  if (!refund) return 'delivered';
  await sendRefund(refund);
  return 'refunded';
}
