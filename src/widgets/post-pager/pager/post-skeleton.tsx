import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/shared/components';
import { corners, sizes, space } from '@/shared/design';
import { FootClearance } from './stage';

export function PostSkeleton(): ReactElement {
  return (
    <View style={[styles.page, { paddingBottom: use(FootClearance) + sizes.touch }]}>
      <View style={{ flex: 1, gap: space.md }}>
        <Skeleton width="40%" height={18} />
        <Skeleton width="90%" height={14} />
        <Skeleton width="65%" height={14} />
        <Skeleton width="75%" height={36} borderRadius={corners.pill} />
      </View>
      <View style={{ gap: space.xxl }}>
        {[0, 1, 2, 3].map((button) => (
          <Skeleton key={button} width={36} height={36} borderRadius={corners.pill} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', padding: space.lg },
});
