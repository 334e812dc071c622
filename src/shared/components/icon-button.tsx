import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { corners, sizes, type ColorName } from '../design';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

type IconButtonProps = Omit<TappableProps, 'children'> & {
  icon: IconName;
  size?: number;
  color?: ColorName;
};

export function IconButton({
  icon,
  size = 24,
  color,
  style,
  ...props
}: IconButtonProps): ReactElement {
  return (
    <Tappable {...props} style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.pill,
  },
});
