import { getFeed, type FeedName } from '@cooking/core/feed';
import type { PostCard } from '@cooking/core/post';
import uniqBy from 'lodash/uniqBy';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { FOLLOW_WISH } from '@/entities/relation';
import { call } from '@/modules/firebase';
import { useEntries } from '@/modules/outbox';
import { queryClient, useOnline, usePagedQuery } from '@/shared/query';
import type { Fetched, PagedQuery } from '@/shared/query';
import { useNotKept } from '../store/not-kept-store';
import { readOfflineFeed, storeOfflineFeed } from '../store/offline-feed-store';
import { useMorePosts } from './use-more-posts';
import { useStillShown } from './use-still-shown';

export type Feed = {
  /** Changes when the feed starts again from the top. */
  round: number;
  /** Undefined while there is nothing to show; `query` says why. */
  posts: Fetched<PostCard>[] | undefined;
  query: PagedQuery<PostCard>;
  /** Whether there are posts that have yet to load. */
  hasMore: boolean;
  index: number;
  setIndex: (index: number) => void;
  refresh: () => void;
};

/** `stored` leads a round that could not be loaded. Fresh posts follow it, so that nothing jumps. */
type Scroll = { round: number; index: number; stored?: Fetched<PostCard>[] };

const restarted = ({ round }: Scroll): Scroll => ({ round: round + 1, index: 0 });

/** When the server last took a follow or an unfollow of mine. */
function useFollowsChangedAt(): number {
  const wishes = useEntries(({ key }) => key.startsWith(FOLLOW_WISH));
  return Math.max(0, ...wishes.map(({ outcome }) => ('sentAt' in outcome ? outcome.sentAt : 0)));
}

export function useFeed(name: FeedName, shown: boolean): Feed {
  const online = useOnline();
  const stillShown = useStillShown();
  const notKept = useNotKept(({ ids }) => ids);
  const [scroll, setScroll] = useState<Scroll>({ round: 0, index: 0 });
  const { round, index, stored } = scroll;

  const queryKey = ['feed', name, round];
  const query = usePagedQuery({
    queryKey,
    fetchPage: (cursor) => call(getFeed, { feed: name, cursor }),
    // Once loaded it only grows: asking again would shuffle the posts under the viewer's thumb.
    enabled: shown && queryClient.getQueryData(queryKey) === undefined,
    gcTime: 0,
  });
  const { data } = query;

  if (shown && !stored && !data && (!online || query.isError)) {
    setScroll({ ...scroll, stored: readOfflineFeed(name) });
  }
  const posts = useMemo(() => {
    const all = uniqBy([...(stored ?? []), ...(data ?? [])], 'id').filter(
      (post) => stillShown(post) && !notKept.has(post.id),
    );
    return data || all.length > 0 ? all : undefined;
  }, [stored, data, stillShown, notKept]);
  const hasMore = !data || query.hasNextPage || data.some(({ id }) => notKept.has(id));

  const followsChangedAt = useFollowsChangedAt();
  const [followsAt, setFollowsAt] = useState(followsChangedAt);
  if (name === 'following' && followsChangedAt > followsAt && (!shown || index === 0)) {
    setFollowsAt(followsChangedAt);
    setScroll(restarted);
  }

  useMorePosts(query, (posts?.length ?? 0) - index);

  useEffect(() => {
    storeOfflineFeed(name, posts ?? [], index, stillShown);
  }, [name, posts, index, stillShown]);

  // The pager of an earlier round reports its place once more as it goes.
  const setIndex = useCallback(
    (to: number) => setScroll((now) => (now.round === round ? { ...now, index: to } : now)),
    [round],
  );
  const refresh = useCallback(() => setScroll(restarted), []);
  return { round, posts, query, hasMore, index, setIndex, refresh };
}
