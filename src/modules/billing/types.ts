import type { Currency, Money } from '@cooking/core/wallet';

export type Buyer = { userId: string; currency: Currency };

export type StoreProduct = { id: string; price: Money };

export type Billing = {
  listProducts: () => Promise<StoreProduct[]>;
  /** The receipt, or null if the buyer cancels. The receipt carries `orderId` to the server. */
  purchase: (productId: string, orderId?: string) => Promise<string | null>;
  /** The receipts that are paid for and not yet finished. */
  restore: () => Promise<string[]>;
  /** Tells the store that the server has honoured a receipt. */
  finish: (receipt: string) => Promise<void>;
};
