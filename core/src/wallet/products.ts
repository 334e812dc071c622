import { z } from 'zod';
import { callable, idSchema } from '../contract';
import { MINOR_PER_UNIT } from './region';

/** It costs the same number in each currency. `coins` is null for a boost. */
export type Product = { id: string; priceMinor: number; coins: number | null };

const COIN_PACKS: Product[] = [
  { id: 'coins_100', priceMinor: 99, coins: 100 },
  { id: 'coins_500', priceMinor: 479, coins: 500 },
  { id: 'coins_2000', priceMinor: 1899, coins: 2000 },
  { id: 'coins_5000', priceMinor: 4699, coins: 5000 },
];

/** Stores sell only at fixed prices, so a boost's budget is one of these. */
export const BOOST_BUDGETS_MINOR = [5, 10, 20, 50, 100, 200, 500].map(
  (units) => units * MINOR_PER_UNIT,
);

export function boostProductId(budgetMinor: number): string {
  return `boost_${budgetMinor / MINOR_PER_UNIT}`;
}

export const PRODUCTS: readonly Product[] = [
  ...COIN_PACKS,
  ...BOOST_BUDGETS_MINOR.map((priceMinor) => ({
    id: boostProductId(priceMinor),
    priceMinor,
    coins: null,
  })),
];

export function productNamed(id: string): Product | undefined {
  return PRODUCTS.find((product) => product.id === id);
}

/** What a genuine receipt proves. It names no amount: those come from `PRODUCTS`. */
export const purchaseSchema = z.object({
  transactionId: z.string().min(1).max(500),
  productId: z.string(),
  buyerId: idSchema,
  /** The boost that it pays for. */
  orderId: idSchema.nullable(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export type PurchaseRefusalCode =
  'purchases-unavailable' | 'purchase-failed' | 'purchase-not-credited' | 'receipt-invalid';

const deliverySchema = z.enum(['delivered', 'refunded']);
export type Delivery = z.infer<typeof deliverySchema>;

/** Delivers what a receipt paid for, once however often it is shown. */
export const redeemReceipt = callable(
  'redeemReceipt',
  z.object({ receipt: z.string().max(20_000) }),
  deliverySchema,
);
