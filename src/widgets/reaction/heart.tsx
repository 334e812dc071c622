import { likeCountOf } from '@cooking/core/reaction';
import { useState, type ReactElement } from 'react';
import { Animated } from 'react-native';
import type { Reacting } from '@/entities/reaction';
import { Icon, type TappableProps } from '@/shared/components';
import type { ColorName } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { animatesNatively, useReducedMotion } from '@/shared/platform/feel';

type Heart = { count: number; icon: ReactElement; button: TappableProps };

/** The parts of a like button. The heart pops on my own tap, not when a row is recycled. */
export function useHeart({ tally, setLiked }: Reacting, size: number, resting: ColorName): Heart {
  const t = useText();
  const stayStill = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const { liked } = tally;
  const count = likeCountOf(tally);

  function toggle(): void {
    setLiked(!liked);
    if (liked || stayStill) return;
    scale.setValue(0.6);
    const spring = { toValue: 1, speed: 18, bounciness: 18, useNativeDriver: animatesNatively };
    Animated.spring(scale, spring).start();
  }

  return {
    count,
    button: {
      role: 'switch',
      'aria-checked': liked,
      label: t('reaction.likeWithCount', { count }),
      onPress: toggle,
    },
    icon: (
      <Animated.View style={{ transform: [{ scale }] }}>
        <Icon
          name={liked ? 'heart' : 'heart-outline'}
          size={size}
          color={liked ? 'accent' : resting}
        />
      </Animated.View>
    ),
  };
}
