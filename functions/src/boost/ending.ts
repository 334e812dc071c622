import { boostFault, boostSchema, isSpent } from '@cooking/core/boost';
import { Refusal } from '@cooking/core/contract';
import { Timestamp } from 'firebase-admin/firestore';
import { loadPosts } from '../post/cards';
import { parsed } from '../shared/documents';
import { drain } from '../shared/drain';
import { db } from '../shared/firebase';
import { loadEntry } from '../wallet/ledger';
import { bookRefund, sendRefund } from '../wallet/refund';
import { boosts, loadActiveBoosts } from './store';

/** Stops a boost and refunds all that was paid for it. Safe to repeat. */
export async function rejectBoost(id: string, now: number): Promise<void> {
  const refund = await db.runTransaction(async (transaction) => {
    const boost = parsed(boostSchema, await transaction.get(boosts.doc(id)));
    if (!boost) throw new Refusal('unavailable');
    if (boost.state === 'rejected') return null;
    const payment = boost.paymentId === null ? null : await loadEntry(boost.paymentId, transaction);
    transaction.update(boosts.doc(id), { state: 'rejected' });
    return payment && bookRefund(transaction, payment, now);
  });
  if (refund) await sendRefund(refund);
}

function complete(id: string): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const boost = await transaction.get(boosts.doc(id));
    if (boost.get('state') === 'active') transaction.update(boost.ref, { state: 'completed' });
  });
}

/**
 * Ends the boosts that are spent or whose post is gone, and drops lapsed orders. A post that goes
 * after its boost has reached people earns no refund, or its author could have the reach for free.
 */
export async function endDueBoosts(now: number): Promise<void> {
  const active = await loadActiveBoosts();
  const posts = await loadPosts(active.map(({ postId }) => postId));
  for (const boost of active) {
    const isPostGone = boostFault(posts.get(boost.postId), boost.buyerId) !== null;
    if (isPostGone && boost.reach === 0) await rejectBoost(boost.id, now);
    else if (isPostGone || isSpent(boost, now)) await complete(boost.id);
  }
  const unpaid = boosts.where('state', '==', 'pending_payment');
  await drain(unpaid.where('endsAt', '<=', Timestamp.fromMillis(now)), async (lapsed) => {
    // The condition spares an order that is paid at this very moment.
    await Promise.all(
      lapsed.map((order) => order.ref.delete({ lastUpdateTime: order.updateTime })),
    );
  });
}
