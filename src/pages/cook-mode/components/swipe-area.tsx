import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useLayoutDirection } from '@/shared/components';

const SLACK = 20;
const SWIPE = 60;

type SwipeAreaProps = { onSwipe: (by: 1 | -1) => void; children: ReactNode };

/** Turns steps like pages, which go the other way in a right-to-left language. */
export function SwipeArea({ onSwipe, children }: SwipeAreaProps): ReactElement {
  const mirrored = useLayoutDirection() === 'rtl';
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLACK, SLACK])
    .failOffsetY([-SLACK, SLACK])
    .onEnd(({ translationX }, completed) => {
      if (!completed || Math.abs(translationX) < SWIPE) return;
      onSwipe(translationX > 0 === mirrored ? 1 : -1);
    });
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
    </GestureDetector>
  );
}
