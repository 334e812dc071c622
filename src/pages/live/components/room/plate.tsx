import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { corners, space, stage } from '@/shared/design';

/** A dark ground that keeps words legible over any picture. */
export function Plate({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.plate, style]} />;
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.card,
    backgroundColor: stage.scrim,
  },
});
