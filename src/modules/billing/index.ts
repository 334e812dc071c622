import type { Billing, Buyer } from './types';

export type { Billing, Buyer, StoreProduct } from './types';

/** Null, since the app has no billing library. One that gets a library returns its store here. */
export function billingFor(_buyer: Buyer): Billing | null {
  return null;
}
