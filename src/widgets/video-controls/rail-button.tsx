import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Tappable, type IconName, type TappableProps } from '@/shared/components';
import { SchemeContext, sizes, type ColorName } from '@/shared/design';
import { formatCount, useText } from '@/shared/i18n';
import { glyphShadow } from '@/shared/platform/over-video';

export const RAIL_ICON_SIZE = 28;

export type RailButtonProps = Omit<TappableProps, 'style'> & {
  /** Leave it out to draw the children instead, such as an animated icon. */
  icon?: IconName;
  color?: ColorName;
  count?: number;
};

/** A button of the column beside a video. On a short screen it shrinks to the least target. */
export function RailButton({
  icon,
  color,
  count,
  children,
  ...props
}: RailButtonProps): ReactElement {
  const t = useText();
  return (
    <SchemeContext value="dark">
      <Tappable {...props} style={[styles.button, glyphShadow]}>
        {icon ? <Icon name={icon} size={RAIL_ICON_SIZE} color={color} /> : children}
        {count !== undefined && (
          <AppText variant="caption" weight="SemiBold" align="center" maxFontSizeMultiplier={1.2}>
            {formatCount(t, count)}
          </AppText>
        )}
      </Tappable>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.control,
    height: 58,
    minHeight: sizes.touch,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
