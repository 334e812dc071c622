import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import chunk from 'lodash/chunk';
import { useCallback, useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTabBarClearance } from '../design';

export type GridListProps<Item> = Omit<
  FlashListProps<Item[]>,
  'data' | 'renderItem' | 'numColumns'
> & {
  ref?: Ref<FlashListRef<Item[]>>;
  items: readonly Item[] | undefined;
  columns?: number;
  renderItem: (cell: { item: Item }) => ReactElement | null;
};

const FREE_TO_SHIFT = { disabled: true };

const keyOfRow = ([first]: { id: string }[]): string => first?.id ?? '';

/** A recycling list or grid. It builds its own rows, because FlashList's columns do not mirror. */
export function GridList<Item extends { id: string }>({
  items,
  columns = 1,
  renderItem,
  contentContainerStyle,
  ...props
}: GridListProps<Item>): ReactElement {
  const clearance = useTabBarClearance();
  const rows = useMemo(() => chunk(items, columns), [items, columns]);
  const renderRow = useCallback(
    ({ item: row }: { item: Item[] }) => (
      <View style={styles.row}>
        {Array.from({ length: columns }, (_, column) => (
          <View key={column} style={styles.cell}>
            {row[column] && renderItem({ item: row[column] })}
          </View>
        ))}
      </View>
    ),
    [columns, renderItem],
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={keyOfRow}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FREE_TO_SHIFT}
      contentContainerStyle={[{ paddingBottom: clearance }, contentContainerStyle]}
      renderItem={renderRow}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, cell: { flex: 1 } });
