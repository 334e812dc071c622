import { memo, useCallback, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { Animated, Easing, StyleSheet, type GestureResponderEvent } from 'react-native';
import { usePostReacting, type CountedPost } from '@/entities/reaction';
import { DirectionView, Icon } from '@/shared/components';
import { animatesNatively, tapFeedback, useReducedMotion } from '@/shared/platform/feel';
import { touchPoint } from '@/shared/platform/touch-point';

const SIZE = 104;
const SHOWN_MS = 750;
const BEATS = [0, 0.15, 0.3, 0.65, 1];

type OnTap = (event: GestureResponderEvent) => void;

/** A double tap likes and never unlikes. `burst` lies over the picture and draws the heart. */
export function useDoubleTapLike(post: CountedPost): { onDoubleTap: OnTap; burst: ReactElement } {
  const like = useRef<OnTap>(null);
  const onDoubleTap = useCallback<OnTap>((event) => like.current?.(event), []);
  return { onDoubleTap, burst: <Liker ref={like} post={post} /> };
}

/** It alone follows the tally, so that a like does not redraw the post around it. */
function Liker({ ref, post }: { ref: Ref<OnTap>; post: CountedPost }): ReactElement {
  const { tally, setLiked } = usePostReacting(post);
  const burst = useRef<OnTap>(null);
  useImperativeHandle(ref, () => (event) => {
    if (!tally.liked) setLiked(true);
    burst.current?.(event);
  });
  return <Burst ref={burst} />;
}

const Burst = memo(function Burst({ ref }: { ref: Ref<OnTap> }): ReactElement {
  const stayStill = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(1));
  const [place] = useState(() => new Animated.ValueXY());

  useImperativeHandle(ref, () => ({ nativeEvent }) => {
    if (!stayStill) tapFeedback('firm');
    const { x, y } = touchPoint(nativeEvent);
    place.setValue({ x: x - SIZE / 2, y: y - SIZE / 2 });
    progress.setValue(0);
    const timing = { toValue: 1, duration: SHOWN_MS, useNativeDriver: animatesNatively };
    Animated.timing(progress, { ...timing, easing: Easing.linear }).start();
  });

  const through = (...outputRange: number[]): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: BEATS, outputRange });
  const motion = [
    { translateY: through(0, 0, 0, 0, -SIZE) },
    { scale: through(0.4, 1.2, 1, 1, 1.3) },
  ];
  const style = {
    width: SIZE,
    opacity: through(1, 1, 1, 1, 0),
    transform: [...place.getTranslateTransform(), ...(stayStill ? [] : motion)],
  };
  return (
    <DirectionView direction="ltr" style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Animated.View style={style}>
        <Icon name="heart" size={SIZE} color="accent" />
      </Animated.View>
    </DirectionView>
  );
});
