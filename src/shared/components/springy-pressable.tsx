import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Pressable } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { useReducedMotion } from '../platform/feel';

const PRESSED_SCALE = 0.96;
const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type SpringyPressableProps = Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> & { style?: StyleProp<ViewStyle>; children?: ReactNode };

export function SpringyPressable({ style, ...props }: SpringyPressableProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const pressedStyle =
    useReducedMotion() && !props.disabled
      ? { opacity: scale.interpolate({ inputRange: [PRESSED_SCALE, 1], outputRange: [0.6, 1] }) }
      : { transform: [{ scale }] };
  const springTo = (toValue: number): void =>
    Animated.spring(scale, { toValue, speed: 40, useNativeDriver: true }).start();

  return (
    <AnimatedPressable
      {...props}
      onPressIn={() => springTo(PRESSED_SCALE)}
      onPressOut={() => springTo(1)}
      style={[style, pressedStyle]}
    />
  );
}
