import { applyChanges, type ShoppingEntry, type StoredChange } from '@cooking/core/shopping';
import { create } from 'zustand';
import { outdates, useOutbox, type Entry } from '@/modules/outbox';
import { SHOPPING_WISH } from '../api/shopping-api';

/** What the server last said. `fetchedAt` is 0 until it has said anything to this device. */
export type StoredList = { entries: ShoppingEntry[]; fetchedAt: number };

type ShoppingState = StoredList & {
  /** Whether what the device holds has been read. */
  loaded: boolean;
  error: unknown;
  /** Goes up to start the listener again. */
  attempt: number;
};

export const useShoppingStore = create<ShoppingState>(() => ({
  entries: [],
  fetchedAt: 0,
  loaded: false,
  error: null,
  attempt: 0,
}));

export function isUnseenChange(wish: Entry, fetchedAt: number): boolean {
  return wish.key.startsWith(SHOPPING_WISH) && outdates(wish, fetchedAt);
}

export function withWishes(entries: ShoppingEntry[], wishes: readonly Entry[]): ShoppingEntry[] {
  return applyChanges(
    entries,
    wishes.map(({ value }) => value as StoredChange),
  );
}

/** The list at this moment, which a second tap may come to before the screen does. */
export function currentEntries(): ShoppingEntry[] {
  const { entries, fetchedAt } = useShoppingStore.getState();
  const wishes = [...useOutbox.getState().entries.values()];
  return withWishes(
    entries,
    wishes.filter((wish) => isUnseenChange(wish, fetchedAt)),
  );
}

export function listenAgain(): void {
  useShoppingStore.setState(({ attempt }) => ({ attempt: attempt + 1, error: null }));
}
