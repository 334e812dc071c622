import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, space, useColors } from '../design';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

/** A line that must be read before the controls below it are used. */
export function Callout({ icon, text }: { icon: IconName; text: string }): ReactElement {
  const backgroundColor = useColors().cautionTint;
  return (
    <View
      role="status"
      style={{
        backgroundColor,
        flexDirection: 'row',
        gap: space.sm,
        padding: space.md,
        borderRadius: corners.field,
      }}
    >
      <Icon name={icon} size={18} color="caution" />
      <AppText variant="small" color="caution" style={{ flex: 1 }}>
        {text}
      </AppText>
    </View>
  );
}
