import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { tapFeedback, useReducedMotion } from '../platform/feel';
import { SpringyPressable, type SpringyPressableProps } from './springy-pressable';

export type TappableProps = SpringyPressableProps & {
  /** What a screen reader says. */
  label: string;
};

/** The base of every control: it springs in under the finger, or dims when motion is reduced. */
export function Tappable({
  label,
  style,
  onPress,
  onLongPress,
  ...props
}: TappableProps): ReactElement {
  const still = useReducedMotion();
  return (
    <SpringyPressable
      role="button"
      aria-label={label}
      {...props}
      onPress={(event) => {
        if (!still) tapFeedback();
        onPress?.(event);
      }}
      onLongPress={
        onLongPress &&
        ((event) => {
          if (!still) tapFeedback('firm');
          onLongPress(event);
        })
      }
      style={props.disabled ? [style, styles.disabled] : style}
    />
  );
}

const styles = StyleSheet.create({ disabled: { opacity: 0.5 } });
