import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from '../platform/feel';
import type { SpringyPressableProps } from './springy-pressable';

/** A CSS transition, because `Animated` runs in script here and makes every style an inline one. */
export function SpringyPressable({ style, ...props }: SpringyPressableProps): ReactElement {
  const pressedStyle = useReducedMotion() ? styles.dimmed : styles.sunk;
  return (
    <Pressable
      {...props}
      style={({ pressed }) => [styles.springy, style, pressed && pressedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  springy: {
    transitionProperty: 'transform',
    transitionDuration: '160ms',
    transitionTimingFunction: 'cubic-bezier(0.3, 1.5, 0.6, 1)',
  },
  sunk: { transform: [{ scale: 0.96 }] },
  dimmed: { opacity: 0.6 },
});
