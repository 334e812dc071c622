import type { GiftTarget, GiftType } from '@cooking/core/gift';
import { boostProductId } from '@cooking/core/wallet';
import { handleOrderBoost } from '../../src/boost/orders';
import { handleRecordView } from '../../src/feed/record-view';
import { handleSendGift } from '../../src/gift/send';
import { handleVerifyIdentity } from '../../src/wallet/identity';
import { book, ledger } from '../../src/wallet/ledger';
import { handleRedeemReceipt } from '../../src/wallet/redeem';
import { callerOf } from './call';
import { db, makeUser, uniqueId, type Someone } from './make';

/** An adult creator who may receive gifts. Their followers are only a count. */
export async function makeCreator(choices: Parameters<typeof makeUser>[0] = {}, followerCount = 1) {
  const creator = await makeUser({ isCreator: true, ...choices });
  await db.doc(`profiles/${creator.id}`).update({ followerCount });
  return creator;
}

/** Adds to a wallet, through the ledger. */
export async function fund({ id: userId }: Someone, { coins = 0, diamonds = 0 }) {
  const batch = db.batch();
  const credits = [
    { kind: 'coin_purchase', currency: 'coin', amount: coins },
    { kind: 'gift_received', currency: 'diamond', amount: diamonds },
  ] as const;
  for (const credit of credits.filter(({ amount }) => amount > 0)) {
    book(batch, { id: uniqueId(), userId, ...credit, createdAt: Date.now() });
  }
  await batch.commit();
}

export function giftTo(sender: Someone, target: GiftTarget, giftType: GiftType, id = uniqueId()) {
  return handleSendGift({ id, giftType, target }, callerOf(sender));
}

/** What the local store hands the app after a payment. */
export function testReceipt(buyer: Someone, productId: string, orderId: string | null = null) {
  return JSON.stringify({ transactionId: uniqueId(), productId, buyerId: buyer.id, orderId });
}

/** A person's ledger, newest first. */
export async function entriesOf({ id }: Someone) {
  const { docs } = await ledger.where('userId', '==', id).orderBy('createdAt', 'desc').get();
  return docs.map((entry) => entry.data());
}

/** A five-second stay. Any field of `recordView` can be chosen. */
export function makeView(viewer: Someone, postId: string, choices = {}, now = Date.now()) {
  const stay = { id: uniqueId(), postId, watchedSec: 5, completed: false, ...choices };
  return handleRecordView(stay, callerOf(viewer, now));
}

// The rest reach local stand-ins, which need FUNCTIONS_EMULATOR in this process too.

export function redeem(buyer: Someone, receipt: string) {
  return handleRedeemReceipt({ receipt }, callerOf(buyer));
}

/** Payouts to an account that ends in 0000 fail. */
export function verify(user: Someone, accountNumber = '12345678', legalName = 'Ana Cook') {
  return handleVerifyIdentity({ legalName, accountNumber }, callerOf(user));
}

/** Orders a one-day boost. Redeeming the receipt starts it. */
export async function makeOrder(buyer: Someone, postId: string, budgetMinor = 500) {
  const id = uniqueId();
  await handleOrderBoost({ id, postId, budgetMinor, days: 1 }, callerOf(buyer));
  return { id, receipt: testReceipt(buyer, boostProductId(budgetMinor), id) };
}
