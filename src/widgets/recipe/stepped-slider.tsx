import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { DirectionView, IconButton } from '@/shared/components';
import { sizes, useColors } from '@/shared/design';

type SteppedSliderProps = {
  labels: [less: string, slider: string, more: string];
  least: number;
  most: number;
  value: number;
  onChange: (value: number) => void;
};

/** A whole number, by dragging or by buttons. Like a number line, it runs left to right. */
export function SteppedSlider({
  labels: [less, label, more],
  least,
  most,
  value,
  onChange,
}: SteppedSliderProps): ReactElement {
  const colors = useColors();
  return (
    <DirectionView direction="ltr" style={{ flexDirection: 'row', alignItems: 'center' }}>
      <IconButton
        icon="remove"
        color="action"
        label={less}
        disabled={value <= least}
        onPress={() => onChange(value - 1)}
      />
      <Slider
        tapToSeek
        accessibilityLabel={label}
        aria-valuemin={least}
        aria-valuemax={most}
        aria-valuenow={value}
        step={1}
        minimumValue={least}
        maximumValue={most}
        value={value}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={{ flex: 1, height: sizes.touch }}
        onValueChange={onChange}
      />
      <IconButton
        icon="add"
        color="action"
        label={more}
        disabled={value >= most}
        onPress={() => onChange(value + 1)}
      />
    </DirectionView>
  );
}
