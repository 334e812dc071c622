import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Icon } from '@/shared/components';
import { palettes, SchemeContext, space } from '@/shared/design';
import { useText } from '@/shared/i18n';

export function OfflineBanner(): ReactElement {
  const t = useText();
  const insets = useSafeAreaInsets();
  return (
    <SchemeContext value="dark">
      <View
        aria-live="polite"
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: space.sm,
          padding: space.sm,
          paddingTop: insets.top + space.sm,
          backgroundColor: palettes.dark.chip,
        }}
      >
        <Icon name="cloud-offline-outline" size={16} />
        <AppText variant="caption" style={{ flexShrink: 1 }}>
          {t('common.offlineBanner')}
        </AppText>
      </View>
    </SchemeContext>
  );
}
