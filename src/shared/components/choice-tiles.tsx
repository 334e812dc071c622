import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corners, space, useColors } from '../design';
import { Tappable, type TappableProps } from './tappable';

type ChoiceTilesProps = { label: string; children: ReactNode };

/** Exactly one of a few cards. Each tile's `flexBasis` decides how many share a row. */
export function ChoiceTiles({ label, children }: ChoiceTilesProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.tiles}>
      {children}
    </View>
  );
}

export function ChoiceTile({
  selected,
  style,
  ...props
}: TappableProps & { selected: boolean }): ReactElement {
  const colors = useColors();
  const look = selected
    ? { borderColor: colors.accent, backgroundColor: colors.tint }
    : { borderColor: colors.border };
  return (
    <Tappable role="radio" aria-checked={selected} {...props} style={[styles.tile, look, style]} />
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderWidth: 1.5,
    borderRadius: corners.card,
  },
});
