import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, space, useColors } from '../design';
import { AppText } from './app-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';

export type NoticeProps = {
  icon: IconName;
  title: string;
  hint: string;
  action?: { label: string; onPress: () => void };
};

/** Stands in for content that is empty, failed or out of reach, and offers a way on. */
export function Notice({ icon, title, hint, action }: NoticeProps): ReactElement {
  const colors = useColors();
  return (
    <View
      style={{
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        padding: space.huge,
      }}
    >
      <View
        style={{
          width: 88,
          height: 88,
          alignItems: 'center',
          justifyContent: 'center',
          marginBottom: space.sm,
          borderRadius: corners.pill,
          backgroundColor: colors.tint,
        }}
      >
        <Icon name={icon} size={40} color="accent" />
      </View>
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {hint}
      </AppText>
      {action && <Button compact {...action} style={{ marginTop: space.md }} />}
    </View>
  );
}
