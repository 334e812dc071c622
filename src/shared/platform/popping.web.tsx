import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { PoppingProps } from './popping';

const GROWING = { transform: ['scale(0.6)', 'scale(1)'] };
const OVERSHOOTING = { duration: 300, easing: 'cubic-bezier(0.3, 2.4, 0.5, 1)' };

/** The browser plays it, where `Animated` would render in script for every frame. */
export function Popping({ ref, children }: PoppingProps): ReactElement {
  const view = useRef<View & HTMLElement>(null);
  useImperativeHandle(ref, () => () => view.current?.animate(GROWING, OVERSHOOTING));
  return <View ref={view}>{children}</View>;
}
