import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, Icon, Tappable, type IconName } from '@/shared/components';
import { space, type ColorName } from '@/shared/design';

const LOOKS = {
  new: ['restaurant-outline', 'accent'],
  added: ['checkmark-circle', 'good'],
  merged: ['git-merge-outline', 'good'],
  'already-there': ['checkmark-done-outline', 'secondary'],
  failed: ['alert-circle', 'error'],
} as const satisfies Record<string, [IconName, ColorName]>;

type RecipeLineProps = {
  status: keyof typeof LOOKS;
  name: string;
  detail: string;
  onPress?: () => void;
};

export function RecipeLine({ status, name, detail, onPress }: RecipeLineProps): ReactElement {
  const [icon, color] = LOOKS[status];
  const line = (
    <View
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.xl,
        paddingVertical: space.sm,
      }}
    >
      <Icon name={icon} color={color} />
      <View style={{ flex: 1 }}>
        <AppText numberOfLines={2}>{name}</AppText>
        <AppText variant="small" color={status === 'failed' ? 'error' : 'secondary'}>
          {detail}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="secondary" />}
    </View>
  );
  return onPress ? (
    <Tappable label={`${name}, ${detail}`} onPress={onPress}>
      {line}
    </Tappable>
  ) : (
    line
  );
}
