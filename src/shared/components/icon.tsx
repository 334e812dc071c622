import Ionicons from '@expo/vector-icons/Ionicons';
import memoize from 'lodash/memoize';
import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type TextStyle } from 'react-native';
import { useColors, type ColorName } from '../design';
import { useLayoutDirection } from './direction-view';

export type IconName = keyof typeof Ionicons.glyphMap;

const POINTS_ALONG_THE_TEXT =
  /^(chevron-(back|forward)|arrow-(back|forward|redo|undo)|send|log-out)/;

type IconProps = { name: IconName; size?: number; color?: ColorName };

const styleOf = memoize(
  (fontSize: number, color: string): TextStyle =>
    StyleSheet.create({ glyph: { fontSize, color, fontFamily: Ionicons.getFontFamily() } }).glyph,
  (fontSize, color) => `${fontSize}${color}`,
);

/** The root layout loads the font, so an icon is one letter and needs none of the library's checks. */
export const Icon = memo(function Icon({
  name,
  size = 22,
  color = 'text',
}: IconProps): ReactElement {
  const glyph = styleOf(size, useColors()[color]);
  const mirrored = useLayoutDirection() === 'rtl' && POINTS_ALONG_THE_TEXT.test(name);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={mirrored ? [glyph, styles.mirrored] : glyph}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({ mirrored: { transform: [{ scaleX: -1 }] } });
