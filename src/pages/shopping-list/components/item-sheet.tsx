import type { ShoppingItem } from '@cooking/core/shopping-totals';
import { router } from 'expo-router';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Divider, Icon, MenuRow, Sheet, Tappable } from '@/shared/components';
import { sizes, space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';

type ItemSheetProps = { item: ShoppingItem; onRemove: () => void; onClose: () => void };

/** The lines behind an item, each with its recipe. */
export function ItemSheet({ item, onRemove, onClose }: ItemSheetProps): ReactElement {
  const t = useText();
  const { amount, bought, partial, lines } = item;
  const name = upperFirst(item.name);
  return (
    <Sheet title={name} onClose={onClose}>
      {amount !== '' && (
        <AppText color="secondary">
          {t(
            bought
              ? 'shopping.amountBought'
              : partial
                ? 'shopping.amountLeft'
                : 'shopping.amountNeeded',
            { amount },
          )}
        </AppText>
      )}
      <View>
        {lines.map(({ entryId, title, text }, at) => {
          const words = (
            <View style={{ flexGrow: 1, flexShrink: 1, paddingVertical: space.sm }}>
              <AppText>{text}</AppText>
              <AppText variant="caption" color="secondary">
                {title ?? t('shopping.typed')}
              </AppText>
            </View>
          );
          if (title === null) return <View key={at}>{words}</View>;
          return (
            <Tappable
              key={at}
              role="link"
              label={`${text}, ${title}`}
              style={{
                flexDirection: 'row',
                alignItems: 'center',
                gap: space.md,
                minHeight: sizes.touch,
              }}
              onPress={() => {
                onClose();
                router.push(routes.recipe(entryId));
              }}
            >
              {words}
              <Icon name="chevron-forward" size={18} color="secondary" />
            </Tappable>
          );
        })}
      </View>
      <Divider />
      <MenuRow
        danger
        icon="trash-outline"
        label={t('shopping.removeFromList')}
        onPress={() => {
          onClose();
          onRemove();
        }}
      />
    </Sheet>
  );
}
