import type { FeedName } from '@cooking/core/feed';
import { useScrollToTop } from 'expo-router';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { useFeed } from '@/entities/post';
import { useLoadAhead } from '@/shared/deferred';
import { useTabBarClearance } from '@/shared/design';
import { HomeTray } from '@/widgets/home-tray';
import { Stage } from '@/widgets/post-pager';
import { FeedView } from '../components/feed-view';
import { TopBar } from '../components/top-bar';

export function HomeScreen(): ReactElement {
  const [name, setName] = useState<FeedName>('for-you');
  // Both are held, so that each keeps its place.
  const feed = {
    'for-you': useFeed('for-you', name === 'for-you'),
    following: useFeed('following', name === 'following'),
  }[name];
  useLoadAhead(feed.posts !== undefined);

  // Pressing the Home tab again starts the feed afresh.
  const top = useRef<{ scrollToTop: () => void }>(null);
  useImperativeHandle(top, () => ({ scrollToTop: feed.refresh }), [feed.refresh]);
  useScrollToTop(top);

  const choose = (chosen: FeedName): void => (chosen === name ? feed.refresh() : setName(chosen));
  return (
    <Stage
      topBar={
        <>
          <TopBar shown={name} onChoose={choose} />
          <HomeTray />
        </>
      }
      footClearance={useTabBarClearance()}
    >
      <FeedView key={`${name} ${feed.round}`} name={name} feed={feed} />
    </Stage>
  );
}
