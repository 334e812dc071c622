import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space, useColors } from '../design';
import { AppText } from './app-text';

type MeterProps = { label: string; figure: string; share: number };

/** A named figure over a bar that pictures it. `share` runs from 0 to 1. */
export function Meter({ label, figure, share }: MeterProps): ReactElement {
  const { border, accent } = useColors();
  return (
    <View style={{ gap: space.xs }}>
      <View style={styles.words}>
        <AppText variant="small" style={{ flexGrow: 1, flexShrink: 1 }}>
          {label}
        </AppText>
        <AppText variant="label">{figure}</AppText>
      </View>
      <View aria-hidden style={[styles.track, { backgroundColor: border }]}>
        <View style={{ backgroundColor: accent, width: `${100 * Math.min(1, share)}%` }} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  track: { flexDirection: 'row', borderRadius: corners.pill, overflow: 'hidden', height: 6 },
});
