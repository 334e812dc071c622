import { applyChanges, SHOPPING_LIMITS } from '@cooking/core/shopping';
import type { ShoppingChange, ShoppingEntry } from '@cooking/core/shopping';
import { useCallback, useMemo } from 'react';
import { useMyId } from '@/entities/session';
import { useEntries } from '@/modules/outbox';
import { showToast, type Loadable } from '@/shared/components';
import { translate } from '@/shared/i18n';
import { wishShoppingChanges } from '../api/shopping-api';
import {
  currentEntries,
  isUnseenChange,
  listenAgain,
  useShoppingStore,
  withWishes,
} from '../store/shopping-store';

export type ShoppingList = Loadable<ShoppingEntry[]> & {
  /** False while this device has only what was added on it. */
  complete: boolean;
};

/** My list with the changes that are still on their way. */
export function useShoppingList(): ShoppingList {
  const { entries, fetchedAt, loaded, error } = useShoppingStore();
  const wishes = useEntries((wish) => isUnseenChange(wish, fetchedAt));
  const shown = useMemo(() => withWishes(entries, wishes), [entries, wishes]);
  const complete = fetchedAt > 0;
  const data = loaded && (complete || shown.length > 0) ? shown : undefined;
  return { data, error, complete, refetch: listenAgain };
}

/** The function answers false, after saying so, when the list would grow past its limit. */
export function useChangeShoppingList(): (changes: readonly ShoppingChange[]) => boolean {
  const myId = useMyId();
  return useCallback(
    (changes) => {
      const entries = currentEntries();
      const room = Math.max(SHOPPING_LIMITS.entries, entries.length);
      const fits = applyChanges(entries, changes).length <= room;
      if (fits) wishShoppingChanges(myId, changes);
      else showToast(translate('shopping.full', { limit: SHOPPING_LIMITS.entries }));
      return fits;
    },
    [myId],
  );
}
