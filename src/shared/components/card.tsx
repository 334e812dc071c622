import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { corners, space, useColors } from '../design';

const FRAME = { gap: space.md, padding: space.lg, borderWidth: 1, borderRadius: corners.card };

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[FRAME, { borderColor: useColors().border }, style]} />;
}
