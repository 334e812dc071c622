import { offlineFeed, type FeedName } from '@cooking/core/feed';
import type { PostCard } from '@cooking/core/post';
import { keptOnDevice, queryClient, type Fetched } from '@/shared/query';
import { usePostNews, withNews } from './post-news-store';

type Card = Fetched<PostCard>;

const KEY = ['feed', 'offline'];

queryClient.setQueryDefaults(KEY, { ...keptOnDevice, structuralSharing: false });

export function readOfflineFeed(name: FeedName): Card[] {
  return queryClient.getQueryData([...KEY, name]) ?? [];
}

/** Stores the posts that have been reached, since those are the ones whose media is cached. */
export function storeOfflineFeed(
  name: FeedName,
  scroll: readonly Card[],
  index: number,
  stillShown: (post: Card) => boolean,
): void {
  const heard = new Map(usePostNews.getState().heard.map((post) => [post.id, post]));
  const cards = offlineFeed(scroll, index, readOfflineFeed(name).filter(stillShown));
  queryClient.setQueryData(
    [...KEY, name],
    // By the time they are shown again, I may have liked one on another device.
    cards.map((card) => ({ ...withNews(card, heard.get(card.id)), tally: null })),
  );
}
