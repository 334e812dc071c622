import { useImperativeHandle, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Animated } from 'react-native';

/** Calling the ref shrinks the children and springs them back. */
export type PoppingProps = { ref: Ref<() => void>; children: ReactNode };

export function Popping({ ref, children }: PoppingProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  useImperativeHandle(ref, () => () => {
    scale.setValue(0.6);
    Animated.spring(scale, {
      toValue: 1,
      speed: 18,
      bounciness: 18,
      useNativeDriver: true,
    }).start();
  });
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
