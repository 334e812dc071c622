import type { ChatLine } from '@cooking/core/live';
import { reactionSchema } from '@cooking/core/reaction';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { sizes, space } from '@/shared/design';
import { animatesNatively, useReducedMotion } from '@/shared/platform/feel';
import { Emoji } from '@/widgets/reaction';

const MOST_AFLOAT = 12;
const FLOAT_MS = 3000;
const RISE = 240;
const SWAY = 16;

export function FloatingReactions({ reactions }: { reactions: ChatLine[] }): ReactElement {
  return (
    <View testID="floating-reactions" style={styles.lane}>
      {reactions.slice(-MOST_AFLOAT).map((line) => (
        <Floating key={line.id} line={line} />
      ))}
    </View>
  );
}

function Floating({ line }: { line: ChatLine }): ReactElement | null {
  const [progress] = useState(() => new Animated.Value(0));
  const isStill = useReducedMotion();
  useEffect(() => {
    const flight = { toValue: 1, duration: FLOAT_MS, useNativeDriver: animatesNatively };
    Animated.timing(progress, flight).start();
  }, [progress]);

  const reaction = reactionSchema.safeParse(line.body).data;
  if (!reaction) return null;
  const upTo = (end: number) => progress.interpolate({ inputRange: [0, 1], outputRange: [0, end] });
  const opacity = progress.interpolate({ inputRange: [0, 0.6, 1], outputRange: [1, 1, 0] });
  const sway = (line.createdAt % (2 * SWAY)) - SWAY;
  const transform = isStill ? [] : [{ translateY: upTo(-RISE) }, { translateX: upTo(sway) }];
  return (
    <Animated.View style={{ position: 'absolute', bottom: 0, opacity, transform }}>
      <Emoji of={[reaction]} size={32} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    bottom: 0,
    end: space.sm,
    width: sizes.touch,
    pointerEvents: 'none',
  },
});
