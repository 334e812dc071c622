import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useColors } from '../design';

export function Divider({ style }: { style?: ViewStyle }): ReactElement {
  const colors = useColors();
  return (
    <View style={[{ height: StyleSheet.hairlineWidth, backgroundColor: colors.border }, style]} />
  );
}
