import type { PostCard } from '@cooking/core/post';
import clamp from 'lodash/clamp';
import { createContext, use, useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { pageProps } from '@/shared/platform/paging';
import type { Fetched } from '@/shared/query';
import { useSettled } from '@/shared/query/use-settled';
import { Poster } from '../media/poster';
import { SETTLE_MS, usePager } from './place-store';
import { PostPage } from './post-page';

/** A post, or the page after the last post. */
export type PageItem = Fetched<PostCard> | { id: string };

export const EndContext = createContext<ReactNode>(null);

const POSTER_DISTANCE = 2;

/** Only the page on screen and its two neighbours are built, and each has one player. */
export function Page({ item, index }: { item: PageItem; index: number }): ReactElement {
  const { place, height, stride } = usePager();
  // A store's change is drawn at once, which would hold up the swipe's own frame.
  const offset = useDeferredValue(
    useStore(place, (at) => clamp(index - at.index, -POSTER_DISTANCE - 1, POSTER_DISTANCE + 1)),
  );
  const distance = Math.abs(offset);
  // Building a new neighbour, or dropping an old one, waits until the arriving video has started.
  const near = useSettled(distance <= 1, SETTLE_MS) || offset === 0;

  function content(): ReactNode {
    if (!('authorId' in item)) return <End />;
    if (near)
      return <PostPage card={item} index={index} active={offset === 0} upcoming={offset > 0} />;
    return distance <= POSTER_DISTANCE && <Poster post={item} />;
  }

  return (
    <View style={{ height: stride }}>
      <View {...pageProps(height, offset === 0)}>{content()}</View>
    </View>
  );
}

function End(): ReactNode {
  return use(EndContext);
}
