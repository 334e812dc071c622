import type { MissingIngredient } from '@cooking/core/search';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { CartButton } from './cart-button';

type MissingLineProps = { recipe: { id: string; title: string }; missing: MissingIngredient[] };

export function MissingLine({ recipe, missing }: MissingLineProps): ReactElement {
  const t = useText();
  const colors = useColors();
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
      <View style={{ flex: 1, paddingVertical: space.sm }}>
        <AppText variant="small" color={hasAll ? 'good' : 'text'}>
          {hasAll
            ? t('search.haveAll')
            : t('search.missing', {
                number: names.length,
                names: names.join(`${t('search.comma')} `),
              })}
        </AppText>
        {missing.map(
          ({ name, substitute }) =>
            substitute && (
              <AppText key={name} variant="caption" color="secondary">
                {t('search.substitute', { have: substitute, missing: name })}
              </AppText>
            ),
        )}
      </View>
      {!hasAll && <CartButton recipe={recipe} missing={missing} />}
    </View>
  );
}
