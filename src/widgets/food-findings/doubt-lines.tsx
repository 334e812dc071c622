import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon } from '@/shared/components';
import { space } from '@/shared/design';

/** Why a result needs a label check. */
export function DoubtLines({ lines }: { lines: string[] }): ReactElement[] {
  return lines.map((line) => (
    <View key={line} style={{ flexDirection: 'row', gap: space.xs }}>
      <Icon name="help-circle" size={16} color="caution" />
      <AppText variant="caption" color="caution" numberOfLines={4} style={{ flex: 1 }}>
        {line}
      </AppText>
    </View>
  ));
}
