import { boostSchema, orderBoost, type Boost, type BoostOrder } from '@cooking/core/boost';
import { boostProductId } from '@cooking/core/wallet';
import { randomUUID } from 'expo-crypto';
import { collection, query, where } from 'firebase/firestore';
import { buy, type PurchaseOutcome, type Shop } from '@/entities/wallet';
import { call, firestore, parseRows, readSnapshots } from '@/modules/firebase';
import { queryClient } from '@/shared/query';

export const boostKeys = { ofPost: (postId: string): string[] => ['boost', postId] };

export type BoostChoice = Omit<BoostOrder, 'id'>;

/** Newest first. */
export async function fetchPaidBoosts(myId: string, postId: string): Promise<Boost[]> {
  const mine = query(
    collection(firestore, 'boosts'),
    where('buyerId', '==', myId),
    where('postId', '==', postId),
  );
  return parseRows(await readSnapshots(mine), boostSchema)
    .filter(({ paymentId }) => paymentId !== null)
    .sort((a, b) => b.createdAt - a.createdAt);
}

export function refreshBoosts(postId: string): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: boostKeys.ofPost(postId) });
}

/** The server checks the order before the store is asked for any money. */
export async function buyBoost(shop: Shop, choice: BoostChoice): Promise<PurchaseOutcome> {
  const id = randomUUID();
  await call(orderBoost, { id, ...choice });
  return buy(shop, boostProductId(choice.budgetMinor), id);
}
