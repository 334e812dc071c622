import type { Overlay } from '@cooking/core/post';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/shared/components';
import { stage, type ColorName } from '@/shared/design';

/** In hundredths of the picture. */
type Spot = [across: number, down: number, size: number];

const SCATTERED: Record<
  Exclude<Overlay, 'frame'>,
  { icon: IconName; color: ColorName; spots: Spot[] }
> = {
  sparkles: {
    icon: 'sparkles',
    color: 'caution',
    spots: [
      [6, 18, 13],
      [80, 24, 10],
      [66, 13, 6],
      [8, 46, 7],
      [72, 58, 8],
    ],
  },
  flames: {
    icon: 'flame',
    color: 'accent',
    spots: [
      [3, 54, 16],
      [17, 62, 9],
      [80, 17, 14],
      [70, 23, 7],
    ],
  },
};

export function OverlayArt({ overlay, width }: { overlay: Overlay; width: number }): ReactElement {
  const unit = width / 100;
  if (overlay === 'frame') {
    const line = { borderWidth: unit, borderRadius: 6 * unit, borderColor: stage.text };
    return <View style={[{ flex: 1, margin: 2 * unit }, line]} />;
  }
  const { icon, color, spots } = SCATTERED[overlay];
  return (
    <>
      {spots.map(([across, down, size], index) => (
        <View key={index} style={{ position: 'absolute', start: `${across}%`, top: `${down}%` }}>
          <Icon name={icon} color={color} size={size * unit} />
        </View>
      ))}
    </>
  );
}
