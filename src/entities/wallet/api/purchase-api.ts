import { isRefusal, Refusal } from '@cooking/core/contract';
import { redeemReceipt, type Delivery, type PurchaseRefusalCode } from '@cooking/core/wallet';
import { billingFor, type Billing, type StoreProduct } from '@/modules/billing';
import { call } from '@/modules/firebase';
import { queryClient } from '@/shared/query';
import { currencyQuery } from './wallet-api';

export type Shop = { billing: Billing; products: StoreProduct[] };
export type PurchaseOutcome = Delivery | 'cancelled';

export async function openShop(userId: string): Promise<Shop> {
  const billing = billingFor({ userId, currency: await queryClient.fetchQuery(currencyQuery) });
  if (!billing) throw new Refusal<PurchaseRefusalCode>('purchases-unavailable');
  return { billing, products: await billing.listProducts() };
}

/** The store keeps a receipt until the server has answered, so that none is lost on the way. */
async function redeem(billing: Billing, receipt: string): Promise<Delivery> {
  const delivery = await call(redeemReceipt, { receipt }).catch((error: unknown) => {
    throw isRefusal(error) ? error : new Refusal<PurchaseRefusalCode>('purchase-not-credited');
  });
  await billing.finish(receipt);
  return delivery;
}

export async function buy(
  { billing }: Shop,
  productId: string,
  orderId?: string,
): Promise<PurchaseOutcome> {
  const receipt = await billing.purchase(productId, orderId);
  return receipt === null ? 'cancelled' : redeem(billing, receipt);
}

/** Answers with how many purchases were waiting. */
export async function restorePurchases({ billing }: Shop): Promise<number> {
  let restored = 0;
  for (const receipt of await billing.restore()) {
    try {
      await redeem(billing, receipt);
      restored += 1;
    } catch (error) {
      // A store also lists what another account on this phone paid for, which waits for its buyer.
      if (!isRefusal(error, 'receipt-invalid')) throw error;
    }
  }
  return restored;
}
