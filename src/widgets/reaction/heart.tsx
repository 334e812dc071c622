import { likeCountOf } from '@cooking/core/reaction';
import { useRef, type ReactElement } from 'react';
import type { Reacting } from '@/entities/reaction';
import { Icon, type TappableProps } from '@/shared/components';
import type { ColorName } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { useReducedMotion } from '@/shared/platform/feel';
import { Popping } from '@/shared/platform/popping';

type Heart = { count: number; icon: ReactElement; button: TappableProps };

/** The parts of a like button. The heart pops on my own tap, not when a row is recycled. */
export function useHeart({ tally, setLiked }: Reacting, size: number, resting: ColorName): Heart {
  const t = useText();
  const stayStill = useReducedMotion();
  const pop = useRef<() => void>(null);
  const { liked } = tally;
  const count = likeCountOf(tally);

  function toggle(): void {
    setLiked(!liked);
    if (!liked && !stayStill) pop.current?.();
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
      <Popping ref={pop}>
        <Icon
          name={liked ? 'heart' : 'heart-outline'}
          size={size}
          color={liked ? 'accent' : resting}
        />
      </Popping>
    ),
  };
}
