import { shoppingText } from '@cooking/core/shopping-totals';
import { useState, type ReactElement } from 'react';
import { shareText } from '@/modules/sharing';
import {
  Button,
  ErrorText,
  IconButton,
  MenuRow,
  QueryView,
  RowsSkeleton,
  Screen,
  ScreenFooter,
  ScreenHeader,
  Sheet,
} from '@/shared/components';
import { describeError, useText } from '@/shared/i18n';
import { AddItemField } from '../components/add-item-field';
import { ItemList } from '../components/item-list';
import { useShopping } from '../hooks/use-shopping';

export function ShoppingListScreen(): ReactElement {
  const t = useText();
  const shopping = useShopping();
  const { list, aisles, bought } = shopping;
  const entries = list.data ?? [];
  const [menuOpen, setMenuOpen] = useState(false);
  const closingMenu = (action: () => void) => (): void => {
    setMenuOpen(false);
    action();
  };

  const actions = entries.length > 0 && (
    <>
      <IconButton
        icon="share-outline"
        label={t('shopping.share')}
        disabled={aisles.length === 0}
        onPress={() => shareText(shoppingText(t('shopping.title'), aisles))}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('common.moreOptions')}
        onPress={() => setMenuOpen(true)}
      />
    </>
  );

  return (
    <Screen>
      <ScreenHeader title={t('shopping.title')} actions={actions}>
        <AddItemField onAdd={shopping.addTyped} />
      </ScreenHeader>
      <QueryView query={list} skeleton={<RowsSkeleton />}>
        {() => <ItemList shopping={shopping} />}
      </QueryView>
      {list.data && Boolean(list.error) && (
        <ScreenFooter>
          <ErrorText>{describeError(t, list.error)}</ErrorText>
          <Button
            compact
            look="outlined"
            label={t('common.retry')}
            onPress={() => list.refetch()}
          />
        </ScreenFooter>
      )}
      {menuOpen && (
        <Sheet title={t('shopping.title')} onClose={() => setMenuOpen(false)}>
          <MenuRow
            icon="checkmark-done-outline"
            label={t('shopping.clearBought')}
            disabled={bought.length === 0}
            onPress={closingMenu(() => shopping.removeItems(bought))}
          />
          <MenuRow
            danger
            icon="trash-outline"
            label={t('shopping.clearAll')}
            onPress={closingMenu(() => shopping.removeEntries(entries))}
          />
        </Sheet>
      )}
    </Screen>
  );
}
