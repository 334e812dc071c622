import { placeAfterChange } from '@cooking/core/feed';
import debounce from 'lodash/debounce';
import { useEffect, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useVideosAhead } from '@/entities/post';
import { PageList, type PageListProps } from './page-list';
import { createPlace, SETTLE_MS } from './place-store';

type PostPagerProps = Pick<PageListProps, 'posts' | 'end' | 'onRefresh'> & {
  startIndex?: number;
  onArrive?: (index: number) => void;
};

/** Full-screen posts, one at a time. Posts may be added and taken out anywhere. */
export function PostPager({ startIndex = 0, onArrive, ...list }: PostPagerProps): ReactElement {
  const { posts } = list;
  const [size, setSize] = useState({ width: 0, height: 0 });

  // FlashList keeps the sizes of pages that it has passed, so they never shrink: a banner or a
  // keyboard only widens the gap between them.
  const tallest = Math.ceil(Math.max(size.height, useWindowDimensions().height));
  const [stride, setStride] = useState(tallest);
  if (tallest > stride) setStride(tallest);

  const [laidOut, setLaidOut] = useState(() => ({
    posts,
    place: createPlace(Math.min(startIndex, posts.length)),
    jumps: 0,
  }));
  const { place, jumps } = laidOut;
  if (laidOut.posts !== posts) {
    const { index } = place.getState();
    const lastIndex = list.end ? posts.length : posts.length - 1;
    const moved = Math.min(placeAfterChange(laidOut.posts, posts, index), lastIndex);
    setLaidOut(
      moved === index
        ? { posts, place, jumps }
        : { posts, place: createPlace(moved), jumps: jumps + 1 },
    );
  }

  const [arrivedAt, setArrivedAt] = useState<number | null>(null);
  useVideosAhead(posts, arrivedAt);

  useEffect(() => {
    function report(): void {
      const { index } = place.getState();
      setArrivedAt(index);
      onArrive?.(index);
    }
    const arrive = debounce(report, SETTLE_MS, { maxWait: 5 * SETTLE_MS });
    arrive();
    const stop = place.subscribe((now, before) => now.index !== before.index && arrive());
    return () => {
      stop();
      arrive.flush();
    };
  }, [place, onArrive]);

  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {/* A browser gives a covered screen no size, which FlashList would take for the pages'. */}
      {size.height > 0 && (
        <PageList
          key={`${stride} ${jumps}`}
          place={place}
          width={size.width}
          height={size.height}
          stride={stride}
          {...list}
        />
      )}
    </View>
  );
}
