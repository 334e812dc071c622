import type { Boost } from '@cooking/core/boost';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useMyId } from '@/entities/session';
import type { PurchaseOutcome, Shop } from '@/entities/wallet';
import type { Loadable } from '@/shared/components';
import { boostKeys, buyBoost, fetchPaidBoosts, refreshBoosts } from '../api/boost-api';
import type { BoostChoice } from '../api/boost-api';

/** A listener would be charged a read for each person reached. */
const REFRESH_MS = 10_000;

export type PostBoosts = { boosts: Boost[]; running: boolean };

export function useBoosts(postId: string): Loadable<PostBoosts> {
  const myId = useMyId();
  return useQuery({
    queryKey: boostKeys.ofPost(postId),
    queryFn: async (): Promise<PostBoosts> => {
      const boosts = await fetchPaidBoosts(myId, postId);
      return { boosts, running: boosts.some(({ state }) => state === 'active') };
    },
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.running ? REFRESH_MS : false),
  });
}

export function useBuyBoost(shop: Shop): UseMutationResult<PurchaseOutcome, Error, BoostChoice> {
  return useMutation({
    mutationFn: (choice) => buyBoost(shop, choice),
    onSuccess: (_outcome, { postId }) => refreshBoosts(postId),
  });
}
