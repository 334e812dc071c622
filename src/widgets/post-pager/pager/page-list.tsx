import type { PostCard } from '@cooking/core/post';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import clamp from 'lodash/clamp';
import { useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { View, type NativeScrollEvent } from 'react-native';
import { pagingProps, usePagingInput, type Turn } from '@/shared/platform/paging';
import type { Fetched } from '@/shared/query';
import { EndContext, Page, type PageItem } from './page';
import { PagerContext, type Pager } from './place-store';
import { useTopBarClearance } from './stage';

export type PageListProps = Omit<Pager, 'turn'> & {
  posts: readonly Fetched<PostCard>[];
  /** A last page, after the posts. */
  end?: ReactNode;
  onRefresh?: () => void;
};

const NO_ANCHORING = { disabled: true };
const keyOf = ({ id }: PageItem): string => id;

// The key keeps a recycled cell from passing one post's state to another.
const renderPage: ListRenderItem<PageItem> = ({ item, index }) => (
  <Page key={item.id} item={item} index={index} />
);

export function PageList({
  posts,
  end,
  onRefresh,
  place,
  width,
  height,
  stride,
}: PageListProps): ReactElement {
  const area = useRef<View>(null);
  const list = useRef<FlashListRef<PageItem>>(null);
  const topClearance = useTopBarClearance();
  const hasEnd = end !== undefined;
  // When posts arrive the end becomes another page, or a browser would scroll along with it.
  const items = useMemo(
    () => (hasEnd ? [...posts, { id: `end/${posts.length}` }] : posts),
    [posts, hasEnd],
  );
  const lastIndex = items.length - 1;

  // `initialScrollIndex` lands on estimated sizes, so the list finds its place once it has loaded.
  const placing = useRef<Promise<void> | null>(null);
  const findPlace = useCallback(() => {
    const { index } = place.getState();
    if (index === 0 || !list.current) return;
    placing.current = list.current.scrollToIndex({ index, animated: false }).then(() => {
      placing.current = null;
    });
  }, [place]);

  const followScroll = useCallback(
    ({ nativeEvent }: { nativeEvent: NativeScrollEvent }) => {
      if (placing.current || nativeEvent.layoutMeasurement.height === 0) return;
      const index = clamp(Math.round(nativeEvent.contentOffset.y / stride), 0, lastIndex);
      if (index !== place.getState().index) place.setState({ index });
    },
    [place, stride, lastIndex],
  );

  const turn: Turn = useCallback(
    async (by) => {
      await placing.current;
      const index = clamp(place.getState().index + by, 0, lastIndex);
      list.current?.scrollToOffset({ offset: index * stride, animated: true });
    },
    [place, stride, lastIndex],
  );
  usePagingInput(area, useIsFocused(), turn);

  const pager = useMemo(
    () => ({ place, width, height, stride, turn }),
    [place, width, height, stride, turn],
  );
  const paging = useMemo(() => pagingProps(stride), [stride]);

  return (
    <View ref={area} style={{ flex: 1 }}>
      <PagerContext value={pager}>
        <EndContext value={end}>
          <FlashList
            ref={list}
            data={items}
            // FlashList does not redraw an item whose index alone has changed.
            extraData={items}
            keyExtractor={keyOf}
            renderItem={renderPage}
            // Far enough that a swipe recycles only empty pages.
            drawDistance={2 * stride}
            overrideProps={paging}
            scrollEnabled={lastIndex > 0}
            scrollEventThrottle={1}
            showsVerticalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={NO_ANCHORING}
            progressViewOffset={topClearance}
            onRefresh={onRefresh}
            onLoad={findPlace}
            onScroll={followScroll}
          />
        </EndContext>
      </PagerContext>
    </View>
  );
}
