import type { ReactElement } from 'react';
import { View } from 'react-native';
import { corners, useColors } from '../design';

type ProgressBarProps = { label: string; done: number; total: number };

export function ProgressBar({ label, done, total }: ProgressBarProps): ReactElement {
  const colors = useColors();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={done}
      style={{
        flexDirection: 'row',
        height: 6,
        overflow: 'hidden',
        borderRadius: corners.pill,
        backgroundColor: colors.border,
      }}
    >
      <View style={{ width: `${(100 * done) / (total || 1)}%`, backgroundColor: colors.accent }} />
    </View>
  );
}
