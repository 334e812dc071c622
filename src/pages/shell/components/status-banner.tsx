import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StorageFault } from '@/modules/device-store';
import { AppText, Icon } from '@/shared/components';
import { palettes, SchemeContext, space } from '@/shared/design';
import { useText } from '@/shared/i18n';

type StatusBannerProps = { online: boolean; storageFault: StorageFault };

/** A storage fault takes the place of the offline notice, whose promise to send changes it breaks. */
export function StatusBanner({ online, storageFault }: StatusBannerProps): ReactElement {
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
          paddingHorizontal: space.lg,
          paddingBottom: space.sm,
          paddingTop: insets.top + space.sm,
          backgroundColor: palettes.dark.chip,
        }}
      >
        {!online && <Icon name="cloud-offline-outline" size={16} />}
        {storageFault && <Icon name="alert-circle" color="error" />}
        <AppText variant="caption" style={{ flexShrink: 1 }}>
          {t(storageFault ? `common.storage-${storageFault}` : 'common.offlineBanner')}
        </AppText>
      </View>
    </SchemeContext>
  );
}
