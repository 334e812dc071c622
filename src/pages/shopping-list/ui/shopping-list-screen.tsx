import { shoppingText } from '@cooking/core/shopping-totals';
import { useState, type ReactElement } from 'react';
import { shareText } from '@/modules/sharing';
import {
  AppText,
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
import { useOnline } from '@/shared/query';
import { AddItemField } from '../components/add-item-field';
import { Corrections } from '../components/corrections';
import { ItemList } from '../components/item-list';
import { ItemSheet } from '../components/item-sheet';
import { useShopping } from '../hooks/use-shopping';

export function ShoppingListScreen(): ReactElement {
  const t = useText();
  const shopping = useShopping();
  const online = useOnline();
  const { list, recipes, items, aisles, bought } = shopping;
  const [openId, setOpenId] = useState<string | null>(null);
  const open = items.find(({ id }) => id === openId);
  // Another device has ticked or removed it, and its return should not open the sheet again.
  if (openId !== null && !open) setOpenId(null);
  const [menuOpen, setMenuOpen] = useState(false);
  const closingMenu = (action: () => void) => (): void => {
    setMenuOpen(false);
    action();
  };

  const actions = items.length + recipes.length > 0 && (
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
        {() => <ItemList shopping={shopping} onOpen={({ id }) => setOpenId(id)} />}
      </QueryView>
      {recipes.map((entry) => (
        <Corrections key={entry.id} entry={entry} />
      ))}
      {list.data && !list.complete && !online && (
        <ScreenFooter>
          <AppText variant="small" color="secondary">
            {t('shopping.incomplete')}
          </AppText>
        </ScreenFooter>
      )}
      {list.data && online && Boolean(list.error) && (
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
      {open && (
        <ItemSheet
          item={open}
          onRemove={() => shopping.removeItems([open])}
          onClose={() => setOpenId(null)}
        />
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
            onPress={closingMenu(() => shopping.removeEntries(list.data ?? []))}
          />
        </Sheet>
      )}
    </Screen>
  );
}
