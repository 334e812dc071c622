import { Refusal } from '@cooking/core/contract';
import { productNamed } from '@cooking/core/wallet';
import type { Delivery, PurchaseRefusalCode, redeemReceipt } from '@cooking/core/wallet';
import { createHash } from 'node:crypto';
import { requireAccount } from '../account/accounts';
import { payForBoost } from '../boost/orders';
import type { Caller, InputOf } from '../shared/serve';
import { book, loadEntry, transactFor } from './ledger';
import { requireStore } from './providers';
import { fixRegion } from './region';

export async function handleRedeemReceipt(
  { receipt }: InputOf<typeof redeemReceipt>,
  { userId, now }: Caller,
): Promise<Delivery> {
  const store = requireStore();
  await requireAccount(userId);
  const purchase = await store.verify(receipt);
  const product = purchase && productNamed(purchase.productId);
  if (!purchase || !product || purchase.buyerId !== userId) {
    throw new Refusal<PurchaseRefusalCode>('receipt-invalid');
  }

  const { currency } = await fixRegion(userId);
  const { coins, priceMinor } = product;
  const payment = {
    id: `purchase_${createHash('sha256').update(purchase.transactionId).digest('hex')}`,
    userId,
    money: { minor: priceMinor, currency },
    externalRef: purchase.transactionId,
    createdAt: now,
  };
  if (coins === null) {
    const charge = { kind: 'boost', currency: 'money', amount: -priceMinor } as const;
    return payForBoost(purchase.orderId, { ...payment, ...charge });
  }
  await transactFor(userId, async (transaction) => {
    if (await loadEntry(payment.id, transaction)) return;
    book(transaction, { ...payment, kind: 'coin_purchase', currency: 'coin', amount: coins });
  });
  return 'delivered';
}
