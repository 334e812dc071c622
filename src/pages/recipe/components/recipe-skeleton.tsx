import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '@/shared/components';
import { corners, space } from '@/shared/design';

export function RecipeSkeleton(): ReactElement {
  return (
    <View style={{ gap: space.lg, padding: space.xl }}>
      <Skeleton height={180} borderRadius={corners.card} />
      <Skeleton width="70%" height={28} />
      <Skeleton width="45%" height={16} />
      <Skeleton height={120} borderRadius={corners.card} />
      <Skeleton width="60%" height={16} />
      <Skeleton width="50%" height={16} />
    </View>
  );
}
