import type { Item } from '@cooking/core/cookbook';
import type { FlashListRef } from '@shopify/flash-list';
import { createContext, memo, use, useMemo } from 'react';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { GridList } from '@/shared/components';
import { CARD_COLUMNS, cardHeightIn, GRID_STYLE } from './card';

/** The header, the shelves and the filters take at least this much of the window. */
const ABOVE_THE_GRID = 220;

type RestProps = {
  listRef: Ref<FlashListRef<Item[]>>;
  items: Item[];
  typing: boolean;
  renderItem: (cell: { item: Item }) => ReactElement;
};

const Top = createContext<ReactNode>(null);
const ListTop = (): ReactNode => use(Top);

const Bottom = createContext<ReactNode>(null);
const ListBottom = (): ReactNode => use(Bottom);

const Rest = memo(
  function Rest({ listRef, items, renderItem }: RestProps): ReactElement {
    return (
      <GridList
        ref={listRef}
        items={items}
        columns={CARD_COLUMNS}
        contentContainerStyle={GRID_STYLE}
        ListHeaderComponent={ListTop}
        ListFooterComponent={ListBottom}
        renderItem={renderItem}
      />
    );
  },
  (before, after) => after.typing || shallow(before, after),
);

const Cell = memo(function Cell({
  item,
  renderItem,
}: Pick<RestProps, 'renderItem'> & { item: Item }) {
  return <View style={styles.cell}>{renderItem({ item })}</View>;
});

/**
 * A recycling list measures itself again whenever its items change, which is too slow for every
 * keystroke. So the first screenful is drawn plainly, and the rest follows when typing pauses.
 */
export function CardGrid({
  children,
  below,
  items,
  ...props
}: RestProps & { children: ReactNode; below: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const rows = Math.max(1, Math.ceil((height - ABOVE_THE_GRID) / cardHeightIn(width)));
  const screenful = rows * CARD_COLUMNS;
  const rest = useMemo(() => items.slice(screenful), [items, screenful]);
  const top = (
    // Until the rest has followed, it is held out of sight.
    <View style={props.typing && rest.length === 0 && { minHeight: height }}>
      {children}
      <View style={styles.rows}>
        {items.slice(0, screenful).map((item, place) => (
          <Cell key={place} item={item} renderItem={props.renderItem} />
        ))}
      </View>
    </View>
  );
  return (
    <Top value={top}>
      <Bottom value={below}>
        <Rest {...props} items={rest} />
      </Bottom>
    </Top>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${100 / CARD_COLUMNS}%` },
});
