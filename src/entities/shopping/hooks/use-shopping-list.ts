import { applyChanges, recipeEntry, SHOPPING_LIMITS } from '@cooking/core/shopping';
import type { RecipeToShopFor, ShoppingChange, ShoppingEntry } from '@cooking/core/shopping';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useMyId } from '@/entities/session';
import { outdates, useEntries } from '@/modules/outbox';
import { showToast, type Loadable } from '@/shared/components';
import { translate } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { fetched, keptOnDevice } from '@/shared/query';
import {
  fetchShoppingList,
  SHOPPING_WISH,
  shoppingKeys,
  wishShoppingChanges,
} from '../api/shopping-api';

export type ShoppingList = Loadable<ShoppingEntry[]> & {
  /** False, after saying so, when the list would grow past its limit. */
  change: (changes: readonly ShoppingChange[]) => boolean;
};

/** My list with the changes that are still on their way. Only a screen that shows it need `refresh`. */
export function useShoppingList({ refresh }: { refresh: boolean }): ShoppingList {
  const myId = useMyId();
  const {
    data: stored,
    error,
    refetch,
  } = useQuery({
    queryKey: shoppingKeys.mine,
    queryFn: () => fetched(fetchShoppingList(myId)),
    enabled: refresh,
    staleTime: 0,
    ...keptOnDevice,
  });
  const wishes = useEntries<ShoppingChange>(
    (entry) => entry.key.startsWith(SHOPPING_WISH) && outdates(entry, stored?.fetchedAt ?? 0),
  );
  const data = useMemo(() => {
    if (!stored && wishes.length === 0) return undefined;
    return applyChanges(
      stored?.entries ?? [],
      wishes.map(({ value }) => value),
    );
  }, [stored, wishes]);

  function change(changes: readonly ShoppingChange[]): boolean {
    const room = Math.max(SHOPPING_LIMITS.entries, data?.length ?? 0);
    const fits = applyChanges(data ?? [], changes).length <= room;
    if (fits) wishShoppingChanges(myId, changes);
    else showToast(translate('shopping.full', { limit: SHOPPING_LIMITS.entries }));
    return fits;
  }
  return { data, error, refetch, change };
}

/** Puts recipes' ingredients on my list and says so. A recipe that is already there is replaced. */
export function useAddToShoppingList(): (recipes: readonly RecipeToShopFor[]) => void {
  const { change } = useShoppingList({ refresh: false });
  return (recipes) => {
    const entries = recipes.map(recipeEntry).filter(({ text }) => text);
    if (entries.length === 0) return showToast(translate('shopping.noIngredients'));
    if (!change(entries.map((entry) => ({ id: entry.id, entry })))) return;
    showToast(translate('shopping.added'), {
      label: translate('shopping.view'),
      onPress: () => router.push(routes.shoppingList),
    });
  };
}
