import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corners, sizes, space, useColors } from '../design';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

type ChipProps = Omit<TappableProps, 'children' | 'style'> & {
  selected?: boolean;
  icon?: IconName;
  endIcon?: IconName;
};

/** Give a chip that can be selected the role `checkbox`, `radio` or `tab`. */
export function Chip({ selected = false, icon, endIcon, ...props }: ChipProps): ReactElement {
  const colors = useColors();
  const color = selected ? 'onAction' : 'text';
  const checkable = props.role === 'checkbox' || props.role === 'radio';
  return (
    <Tappable
      aria-checked={checkable ? selected : undefined}
      aria-selected={props.role === 'tab' ? selected : undefined}
      {...props}
      style={styles.target}
    >
      <View style={[styles.pill, { backgroundColor: selected ? colors.action : colors.chip }]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {props.label}
        </AppText>
        {endIcon && <Icon name={endIcon} size={16} color={color} />}
      </View>
    </Tappable>
  );
}

export function ChipWrap({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.pill,
  },
  label: { flexShrink: 1 },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
