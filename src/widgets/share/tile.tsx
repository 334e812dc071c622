import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { AppText, Icon, Tappable, type IconName, type TappableProps } from '@/shared/components';
import { corners, sizes, space, useColors } from '@/shared/design';

const TILE_WIDTH = 80;

/** With a name of two lines. Rows keep it whatever they hold, so that the sheet stands still. */
export const TILE_ROW_HEIGHT = 96;

/** A round picture over its name. */
export function Tile({ children, ...props }: TappableProps): ReactElement {
  const width = TILE_WIDTH * Math.max(1, useWindowDimensions().fontScale);
  return (
    <Tappable {...props} style={{ width, alignItems: 'center', gap: space.xs, padding: 2 }}>
      {children}
      <AppText variant="caption" align="center" numberOfLines={2} style={{ alignSelf: 'stretch' }}>
        {props.label}
      </AppText>
    </Tappable>
  );
}

export function IconTile({ icon, ...props }: TappableProps & { icon: IconName }): ReactElement {
  const { chip } = useColors();
  const disc = { width: sizes.control, height: sizes.control, borderRadius: corners.pill };
  return (
    <Tile {...props}>
      <View
        style={[disc, { alignItems: 'center', justifyContent: 'center', backgroundColor: chip }]}
      >
        <Icon name={icon} size={24} />
      </View>
    </Tile>
  );
}
