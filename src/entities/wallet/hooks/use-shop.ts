import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useMyId } from '@/entities/session';
import type { Loadable } from '@/shared/components';
import { buy, openShop, restorePurchases } from '../api/purchase-api';
import type { PurchaseOutcome, Shop } from '../api/purchase-api';
import { walletKeys } from '../api/wallet-api';

/** The store and its prices. It fails with `purchases-unavailable` where there is none. */
export function useShop(): Loadable<Shop> {
  const myId = useMyId();
  return useQuery({ queryKey: walletKeys.shop, queryFn: () => openShop(myId) });
}

export function useBuyCoins(shop: Shop): UseMutationResult<PurchaseOutcome, Error, string> {
  return useMutation({ mutationFn: (productId) => buy(shop, productId) });
}

export function useRestorePurchases(shop: Shop): UseMutationResult<number, Error, void> {
  return useMutation({ mutationFn: () => restorePurchases(shop) });
}
