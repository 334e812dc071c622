import { Refusal } from '@cooking/core/contract';
import { PRODUCTS, type Purchase, type PurchaseRefusalCode } from '@cooking/core/wallet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import type { Billing, Buyer, StoreProduct } from '@/modules/billing';

type Outcome = 'paid' | 'cancelled' | 'failed';
type Question = { product: StoreProduct; answer: (outcome: Outcome) => void };

/** The purchase whose outcome the tester is being asked to choose. */
export const useTestPurchase = create<{ question: Question | null }>(() => ({ question: null }));

function askOutcome(product: StoreProduct): Promise<Outcome> {
  useTestPurchase.getState().question?.answer('cancelled');
  return new Promise((resolve) => {
    function answer(outcome: Outcome): void {
      useTestPurchase.setState({ question: null });
      resolve(outcome);
    }
    useTestPurchase.setState({ question: { product, answer } });
  });
}

/** A store that takes no money. Like a real one, it keeps unfinished receipts through a sign-out. */
export function billingFor({ userId, currency }: Buyer): Billing {
  const prefix = `test-receipts.v1/${userId}/`;
  const products = PRODUCTS.map(({ id, priceMinor }) => ({
    id,
    price: { minor: priceMinor, currency },
  }));

  return {
    listProducts: async () => products,
    purchase: async (productId, orderId) => {
      const product = products.find(({ id }) => id === productId);
      const outcome = product ? await askOutcome(product) : 'failed';
      if (outcome === 'failed') throw new Refusal<PurchaseRefusalCode>('purchase-failed');
      if (outcome === 'cancelled') return null;
      const receipt = JSON.stringify({
        transactionId: randomUUID(),
        productId,
        buyerId: userId,
        orderId: orderId ?? null,
      } satisfies Purchase);
      await AsyncStorage.setItem(prefix + receipt, 'paid');
      return receipt;
    },
    restore: async () =>
      (await AsyncStorage.getAllKeys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    finish: (receipt) => AsyncStorage.removeItem(prefix + receipt),
  };
}
