import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { corners, sizes, space, useColors, type ColorName } from '../design';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

type Look = { fill?: ColorName; outline?: ColorName; text: ColorName };

const LOOKS = {
  filled: { fill: 'action', text: 'onAction' },
  tinted: { fill: 'tint', text: 'action' },
  outlined: { fill: 'raised', outline: 'border', text: 'text' },
  plain: { text: 'action' },
  danger: { fill: 'errorTint', text: 'error' },
} satisfies Record<string, Look>;

export type ButtonProps = Omit<TappableProps, 'children'> & {
  look?: keyof typeof LOOKS;
  icon?: IconName;
  compact?: boolean;
  busy?: boolean;
};

export function Button({
  look = 'filled',
  icon,
  compact = false,
  busy = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, outline, text }: Look = LOOKS[look];
  return (
    <Tappable
      {...props}
      aria-busy={busy}
      disabled={props.disabled || busy}
      style={[
        {
          minHeight: compact ? sizes.touch : sizes.control,
          flexDirection: 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: space.sm,
          paddingHorizontal: compact ? space.lg : space.xl,
          paddingVertical: space.xs,
          borderRadius: compact ? corners.field : corners.card,
        },
        fill && { backgroundColor: colors[fill] },
        outline && { borderWidth: 1, borderColor: colors[outline] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[text]} />
      ) : (
        icon && <Icon name={icon} size={20} color={text} />
      )}
      <AppText
        variant={compact ? 'label' : 'strong'}
        color={text}
        align="center"
        style={{ flexShrink: 1 }}
      >
        {props.label}
      </AppText>
    </Tappable>
  );
}
