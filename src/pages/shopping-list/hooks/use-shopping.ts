import { rescaled, typedEntry, undoing } from '@cooking/core/shopping';
import type { ShoppingChange, ShoppingEntry } from '@cooking/core/shopping';
import { aislesOf, removing, shoppingItems } from '@cooking/core/shopping-totals';
import type { Aisle, ShoppingItem } from '@cooking/core/shopping-totals';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useShoppingList, type ShoppingList } from '@/entities/shopping';
import { showToast } from '@/shared/components';
import { useLanguage, useText } from '@/shared/i18n';

export type Shopping = {
  list: ShoppingList;
  aisles: Aisle[];
  bought: ShoppingItem[];
  addTyped: (text: string) => boolean;
  toggle: (item: ShoppingItem) => void;
  scale: (entry: ShoppingEntry, times: number) => void;
  removeItems: (items: ShoppingItem[]) => void;
  removeEntries: (entries: ShoppingEntry[]) => void;
};

export function useShopping(): Shopping {
  const t = useText();
  const language = useLanguage();
  const list = useShoppingList({ refresh: true });
  const { data: entries, change } = list;
  const items = useMemo(() => shoppingItems(entries ?? [], language), [entries, language]);

  function remove(changes: ShoppingChange[]): void {
    const undo = undoing(entries ?? [], changes);
    change(changes);
    showToast(t('shopping.removed'), { label: t('common.undo'), onPress: () => change(undo) });
  }

  return {
    list,
    aisles: aislesOf(items, language, t('shopping.other')),
    bought: items.filter((item) => item.bought),
    addTyped: (text) => {
      const entry = typedEntry(randomUUID(), text, language);
      return change([{ id: entry.id, entry }]);
    },
    toggle: ({ places, bought }) =>
      change(places.map((place) => ({ ...place, mark: bought ? 'needed' : 'bought' }))),
    scale: (entry, times) => change([{ id: entry.id, entry: rescaled(entry, times) }]),
    removeItems: (unwanted) => remove(removing(unwanted, items)),
    removeEntries: (unwanted) => remove(unwanted.map(({ id }) => ({ id, entry: null }))),
  };
}
