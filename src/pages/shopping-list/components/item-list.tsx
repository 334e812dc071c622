import type { ShoppingItem } from '@cooking/core/shopping-totals';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AppText, GridList, Notice } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import type { Shopping } from '../hooks/use-shopping';
import { ItemRow } from './item-row';
import { RecipeChips } from './recipe-chips';

type Row = ShoppingItem | { id: string; heading: string };

type ItemListProps = { shopping: Shopping; onOpen: (item: ShoppingItem) => void };

export function ItemList({ shopping, onOpen }: ItemListProps): ReactElement {
  const t = useText();
  const { aisles, bought } = shopping;
  const groups =
    bought.length > 0 ? [...aisles, { name: t('shopping.bought'), items: bought }] : aisles;
  return (
    <GridList
      items={groups.flatMap(({ name, items }): Row[] => [{ id: name, heading: name }, ...items])}
      getItemType={([row]) => (row && 'heading' in row ? 'heading' : 'item')}
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<RecipeChips shopping={shopping} />}
      ListEmptyComponent={
        <Notice
          icon="cart-outline"
          title={t('shopping.empty')}
          hint={t('shopping.emptyHint')}
          action={{
            label: t('shopping.openCookbook'),
            onPress: () => router.dismissTo(routes.cookbook),
          }}
        />
      }
      renderItem={({ item }) =>
        'heading' in item ? (
          <AppText
            role="heading"
            variant="label"
            color="action"
            style={{ paddingHorizontal: space.lg, paddingTop: space.lg, paddingBottom: space.xs }}
          >
            {item.heading}
          </AppText>
        ) : (
          <ItemRow item={item} onToggle={() => shopping.toggle(item)} onOpen={() => onOpen(item)} />
        )
      }
    />
  );
}
