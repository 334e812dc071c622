import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/shared/components';
import { corners, space, stage } from '@/shared/design';
import { useText } from '@/shared/i18n';

export function SponsoredLabel(): ReactElement {
  const t = useText();
  return (
    <View
      style={{
        alignSelf: 'flex-start',
        backgroundColor: stage.scrim,
        borderColor: stage.track,
        borderWidth: 1,
        borderRadius: corners.small,
        paddingHorizontal: space.sm,
        paddingVertical: 2,
      }}
    >
      <AppText variant="caption" weight="SemiBold">
        {t('boost.sponsored')}
      </AppText>
    </View>
  );
}
