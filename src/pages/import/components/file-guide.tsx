import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';

const APPS = ['Paprika', 'RecipeSage', 'Mealie', 'Tandoor', 'Nextcloud'] as const;

export function FileGuide(): ReactElement {
  const t = useText();
  const colors = useColors();
  const rows = [
    ...APPS.map((app) => [app, t(`exchange.from${app}`)]),
    [t('exchange.elsewhere'), t('exchange.fromElsewhere')],
  ];
  return (
    <View
      style={{
        gap: space.md,
        padding: space.lg,
        borderRadius: corners.card,
        borderWidth: 1,
        borderColor: colors.border,
      }}
    >
      <AppText role="heading" variant="strong">
        {t('exchange.whichFile')}
      </AppText>
      {rows.map(([name, file]) => (
        <View key={name}>
          <AppText variant="label">{name}</AppText>
          <AppText variant="small" color="secondary">
            {file}
          </AppText>
        </View>
      ))}
    </View>
  );
}
