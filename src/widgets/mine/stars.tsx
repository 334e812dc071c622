import { COOKBOOK_LIMITS } from '@cooking/core/cookbook';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/shared/components';
import { useText } from '@/shared/i18n';
import type { MineProps } from './use-mine';

const STARS = Array.from({ length: COOKBOOK_LIMITS.rating }, (_, index) => index + 1);

/** Choosing the rating that it has clears it. */
export function Stars({ entry: { rating }, onEdit }: MineProps): ReactElement {
  const t = useText();
  return (
    <View
      role="radiogroup"
      aria-label={t('cookbook.rating')}
      style={{ flexDirection: 'row', justifyContent: 'center' }}
    >
      {STARS.map((count) => (
        <IconButton
          key={count}
          role="radio"
          aria-checked={count === rating}
          icon={count <= (rating ?? 0) ? 'star' : 'star-outline'}
          size={28}
          color="accent"
          label={t('cookbook.stars', { count })}
          onPress={() => onEdit({ set: { rating: count === rating ? null : count } })}
        />
      ))}
    </View>
  );
}
