import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/shared/components';
import { space, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';

export function LiveBadge(): ReactElement {
  const t = useText();
  const { action } = useColors();
  return (
    <View style={{ paddingHorizontal: space.xs, borderRadius: space.xs, backgroundColor: action }}>
      <AppText variant="caption" weight="Bold" color="onAction" maxFontSizeMultiplier={1.2}>
        {t('live.badge')}
      </AppText>
    </View>
  );
}
