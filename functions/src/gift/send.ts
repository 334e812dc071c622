import { pairId, Refusal } from '@cooking/core/contract';
import { GIFT_COINS, type GiftRefusalCode, type sendGift } from '@cooking/core/gift';
import { requireAccount } from '../account/accounts';
import type { Caller, InputOf } from '../shared/serve';
import { transactFor, walletOf } from '../wallet/ledger';
import { createGift, gifts } from './new-gift';
import { requireOccasion } from './occasion';

export async function handleSendGift(
  { id: requestId, giftType, target }: InputOf<typeof sendGift>,
  caller: Caller,
): Promise<null> {
  const { userId: senderId, now } = caller;
  const id = pairId(senderId, requestId);
  const [earlier] = await Promise.all([gifts.doc(id).get(), requireAccount(senderId)]);
  // A gift whose answer was lost has still been sent, even if its live has ended since.
  if (earlier.exists) return null;

  const { receiverId, alsoWrite } = await requireOccasion(target, caller);
  const gift = { id, senderId, receiverId, target, giftType, createdAt: now };
  // It reads nothing of the receiver's, or a crowd of senders would abort each other.
  await transactFor(senderId, async (transaction) => {
    const [sent, wallet] = await transaction.getAll(earlier.ref, walletOf(senderId));
    if (sent?.exists) return;
    if ((wallet?.get('coins') ?? 0) < GIFT_COINS[giftType]) {
      throw new Refusal<GiftRefusalCode>('too-few-coins');
    }
    await alsoWrite?.(transaction, gift);
    createGift(transaction, gift);
  });
  return null;
}
