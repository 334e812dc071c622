import { addingTyped, isListed, rescaling, undoing } from '@cooking/core/shopping';
import type { ShoppingChange, ShoppingEntry } from '@cooking/core/shopping';
import { aislesOf, marking, removing, shoppingItems } from '@cooking/core/shopping-totals';
import type { Aisle, ShoppingItem } from '@cooking/core/shopping-totals';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useChangeShoppingList, useShoppingList, type ShoppingList } from '@/entities/shopping';
import { showToast } from '@/shared/components';
import { useLanguage, useText } from '@/shared/i18n';

export type Shopping = {
  list: ShoppingList;
  recipes: ShoppingEntry[];
  items: ShoppingItem[];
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
  const list = useShoppingList();
  const change = useChangeShoppingList();
  const listed = useMemo(() => list.data?.filter(isListed) ?? [], [list.data]);
  const items = useMemo(() => shoppingItems(listed, language), [listed, language]);

  function remove(changes: ShoppingChange[]): void {
    const undo = undoing(list.data ?? [], changes);
    change(changes);
    showToast(t('shopping.removed'), { label: t('common.undo'), onPress: () => change(undo) });
  }

  return {
    list,
    recipes: listed.filter(({ title }) => title !== null),
    items,
    aisles: aislesOf(items, language, t('shopping.other')),
    bought: items.filter((item) => item.bought),
    addTyped: (text) => change([addingTyped(randomUUID(), text, language)]),
    toggle: (item) => change(marking(item, item.bought ? 'needed' : 'bought')),
    scale: (entry, times) => change([rescaling(entry, times)]),
    removeItems: (unwanted) => remove(removing(unwanted, Date.now())),
    removeEntries: (unwanted) => remove(unwanted.map(({ id }) => ({ id, patch: null }))),
  };
}
