import { directionOf, withTagsInOrder, type TextDirection } from '@cooking/core/text';
import memoize from 'lodash/memoize';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View, type TextProps, type TextStyle } from 'react-native';
import { fontFamily, textVariants, useColors } from '../design';
import type { ColorName, FontWeight, TextVariant } from '../design';
import { alignedTo } from '../platform/direction';
import { useLayoutDirection } from './direction-view';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  /** `start` is the layout's start; `own` is where the text's own script starts. */
  align?: 'start' | 'own' | 'center';
  /** Needed only when the children are not one string, from which it is read. */
  direction?: TextDirection | null;
};

type Look = Required<Pick<AppTextProps, 'variant' | 'weight' | 'align'>> & {
  color: string;
  own: TextDirection;
  layout: TextDirection;
};

// A browser compiles an inline style on every render, and a registered one once.
const styleOf = memoize(
  ({ variant, weight, align, color, own, layout }: Look): TextStyle => {
    const { fontSize, lineHeight } = textVariants[variant];
    const text: TextStyle = {
      fontSize,
      lineHeight,
      color,
      fontFamily: fontFamily(weight, own === 'rtl' || layout === 'rtl'),
      writingDirection: own,
      textAlign: align === 'center' ? 'center' : alignedTo(align === 'own' ? own : layout, layout),
    };
    return StyleSheet.create({ text }).text;
  },
  (look) => Object.values(look).join(),
);

export function AppText({
  variant = 'body',
  weight = textVariants[variant].weight,
  color = 'text',
  align = 'start',
  direction,
  style,
  children,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  const layout = useLayoutDirection();
  const isWords = typeof children === 'string';
  const own = direction ?? (isWords ? directionOf(children) : null) ?? layout;
  const look = styleOf({ variant, weight, align, color: colors[color], own, layout });
  return (
    <Text {...props} style={style ? [look, style] : look}>
      {isWords ? withTagsInOrder(children, own) : children}
    </Text>
  );
}

/** Someone's own words: each paragraph runs in its own direction. */
export function Paragraphs({ text, ...props }: AppTextProps & { text: string }): ReactElement {
  return (
    <View style={styles.paragraphs}>
      {text.split('\n').map((paragraph, index) => (
        <AppText key={index} align="own" {...props}>
          {paragraph || ' '}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ paragraphs: { alignSelf: 'stretch' } });
