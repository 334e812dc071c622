import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Tappable, type IconName } from '@/shared/components';
import { corners, space, useColors } from '@/shared/design';

type WayProps = {
  icon: IconName;
  label: string;
  hint: string;
  main?: boolean;
  onPress: () => void;
};

/** One way to make something. */
export function Way({ icon, label, hint, main = false, onPress }: WayProps): ReactElement {
  const colors = useColors();
  return (
    <Tappable
      label={label}
      accessibilityHint={hint}
      onPress={onPress}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.lg,
        paddingHorizontal: space.lg,
        paddingVertical: main ? space.huge : space.lg,
        borderRadius: corners.card,
        backgroundColor: main ? colors.action : colors.chip,
      }}
    >
      <Icon name={icon} size={32} color={main ? 'onAction' : 'accent'} />
      <View style={{ flex: 1 }}>
        <AppText variant={main ? 'heading' : 'strong'} color={main ? 'onAction' : 'text'}>
          {label}
        </AppText>
        <AppText variant="small" color={main ? 'onAction' : 'secondary'}>
          {hint}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={20} color={main ? 'onAction' : 'secondary'} />
    </Tappable>
  );
}
