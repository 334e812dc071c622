import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { corners, sizes, space, useColors } from '../design';

/** A grey block in the shape of what is loading. Its props are its style. */
export function Skeleton(style: ViewStyle): ReactElement {
  const colors = useColors();
  return <View style={[{ borderRadius: corners.small, backgroundColor: colors.chip }, style]} />;
}

export function RowsSkeleton(): ReactElement {
  return (
    <View style={{ gap: space.lg, padding: space.lg }}>
      {[0, 1, 2, 3, 4].map((row) => (
        <View key={row} style={{ flexDirection: 'row', alignItems: 'center', gap: space.md }}>
          <Skeleton width={sizes.touch} height={sizes.touch} borderRadius={corners.pill} />
          <View style={{ flex: 1, gap: space.sm }}>
            <Skeleton width="55%" height={14} />
            <Skeleton width="35%" height={12} />
          </View>
        </View>
      ))}
    </View>
  );
}
