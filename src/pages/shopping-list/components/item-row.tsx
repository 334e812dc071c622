import type { ShoppingItem } from '@cooking/core/shopping-totals';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, IconButton, Tappable } from '@/shared/components';
import { sizes, space } from '@/shared/design';
import { useText } from '@/shared/i18n';

type ItemRowProps = { item: ShoppingItem; onToggle: () => void; onOpen: () => void };

export function ItemRow({ item, onToggle, onOpen }: ItemRowProps): ReactElement {
  const t = useText();
  const { amount, bought, lines } = item;
  const sources = [...new Set(lines.map(({ title }) => title ?? t('shopping.typed')))];
  const name = upperFirst(item.name);
  const color = bought ? 'secondary' : 'text';
  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        paddingStart: space.lg,
        paddingEnd: space.xs,
      }}
    >
      <Tappable
        role="checkbox"
        aria-checked={bought}
        label={amount ? `${name}, ${amount}` : name}
        style={{
          flex: 1,
          flexDirection: 'row',
          alignItems: 'center',
          gap: space.md,
          minHeight: sizes.control,
          paddingVertical: space.xs,
        }}
        onPress={onToggle}
      >
        <Icon
          name={bought ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={bought ? 'accent' : 'fieldBorder'}
        />
        <View style={{ flex: 1 }}>
          <AppText color={color} style={bought && { textDecorationLine: 'line-through' }}>
            {name}
          </AppText>
          {!bought && (
            <AppText variant="caption" color="secondary" numberOfLines={1}>
              {sources.join(' · ')}
            </AppText>
          )}
        </View>
        <AppText variant="strong" color={color} style={{ maxWidth: '45%' }}>
          {amount}
        </AppText>
      </Tappable>
      <IconButton
        icon="chevron-down"
        size={18}
        color="secondary"
        label={t('shopping.openItem', { name })}
        onPress={onOpen}
      />
    </View>
  );
}
