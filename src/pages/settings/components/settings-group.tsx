import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Divider } from '@/shared/components';
import { space } from '@/shared/design';

type SettingsGroupProps = { title: string; children: ReactNode };

export function SettingsGroup({ title, children }: SettingsGroupProps): ReactElement {
  return (
    <View style={{ gap: space.sm }}>
      <AppText role="heading" variant="strong" weight="Bold" color="action">
        {title}
      </AppText>
      <Divider />
      {children}
    </View>
  );
}
