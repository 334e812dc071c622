import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, space, stage, useColors } from '@/shared/design';
import { useText } from '@/shared/i18n';

/** With more steps than this, the gaps would leave no room for the bar. */
const MOST_SEGMENTS = 40;

export function ProgressBar({ number, count }: { number: number; count: number }): ReactElement {
  const t = useText();
  const { accent } = useColors();
  const segments = Math.min(count, MOST_SEGMENTS);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('recipe.steps')}
      aria-valuemin={0}
      aria-valuemax={count}
      aria-valuenow={number}
      style={{ flexDirection: 'row', gap: 3, marginHorizontal: space.lg, marginBottom: space.md }}
    >
      {Array.from({ length: segments }, (_, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            height: space.xs,
            borderRadius: corners.pill,
            backgroundColor: index * count < number * segments ? accent : stage.track,
          }}
        />
      ))}
    </View>
  );
}
