import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';

const LINKS = [
  { page: 'wallet', icon: 'wallet-outline' },
  { page: 'analytics', icon: 'stats-chart-outline' },
] as const;

export function MoneyLinks(): ReactElement {
  const t = useText();
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space.sm }}>
      {LINKS.map(({ page, icon }) => (
        <Button
          key={page}
          compact
          look="outlined"
          icon={icon}
          label={t(`${page}.title`)}
          style={{ flexGrow: 1, flexBasis: 120, paddingHorizontal: space.sm }}
          onPress={() => router.push(routes[page])}
        />
      ))}
    </View>
  );
}
