import type { MissingIngredient } from '@cooking/core/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAddToShoppingList } from '@/entities/shopping';
import { AppText, IconButton } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';

type MissingLineProps = { recipe: { id: string; title: string }; missing: MissingIngredient[] };

export function MissingLine({ recipe: { id, title }, missing }: MissingLineProps): ReactElement {
  const t = useText();
  const colors = useColors();
  const language = useLanguage();
  const addToList = useAddToShoppingList();
  const names = missing.map(({ name }) => name);
  const hasAll = names.length === 0;
  return (
    <View
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        marginEnd: space.md,
        paddingStart: space.md,
        borderRadius: corners.field,
        backgroundColor: hasAll ? colors.goodTint : colors.chip,
      }}
    >
      <AppText
        variant="small"
        color={hasAll ? 'good' : 'text'}
        style={{ flex: 1, paddingVertical: space.sm }}
      >
        {hasAll
          ? t('search.haveAll')
          : t('search.missing', {
              number: names.length,
              names: names.join(`${t('search.comma')} `),
            })}
      </AppText>
      {!hasAll && (
        <IconButton
          icon="cart-outline"
          color="action"
          label={t('search.shopMissing', { title })}
          onPress={() =>
            addToList([{ id, title, language, ingredients: names.map((text) => ({ text })) }])
          }
        />
      )}
    </View>
  );
}
