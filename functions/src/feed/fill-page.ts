import type { PostEntry } from '@cooking/core/catalogue';
import { FEED_PAGE_SIZE } from '@cooking/core/feed';
import type { PostCard } from '@cooking/core/post';
import { maySee, type Standing } from '@cooking/core/visibility';
import { currentCatalogue } from '../catalogue/replica';
import { cardsOf, loadPosts } from '../post/cards';
import { loadLikelyStandings } from '../relation/circle';
import { loadStandings } from '../relation/standings';
import type { Caller } from '../shared/serve';

type FeedRule = {
  includesAuthor: (standing: Standing) => boolean;
  leftOutIds?: readonly string[];
  /** The first `count` of the candidates, in the feed's order. */
  choose: (candidates: Iterable<PostEntry>, count: number) => PostEntry[];
};

/** The catalogue proposes posts and fresh documents decide, until the page is full. */
export async function fillPage(
  { includesAuthor, leftOutIds, choose }: FeedRule,
  { userId, now }: Caller,
): Promise<{ cards: PostCard[]; hasMore: boolean }> {
  const [catalogue, likelyStandingTo] = await Promise.all([
    currentCatalogue(),
    loadLikelyStandings(userId),
  ]);
  const proposedIds = new Set(leftOutIds);
  const trueStandings = new Map<string, Standing>();

  function* candidates(): Iterable<PostEntry> {
    for (const post of catalogue.all('post')) {
      const standing = trueStandings.get(post.authorId) ?? likelyStandingTo(post.authorId);
      const belongs = includesAuthor(standing) && maySee(standing, post, now);
      if (belongs && !proposedIds.has(post.id)) yield post;
    }
  }

  const cards: PostCard[] = [];
  let hasMore = true;
  while (hasMore && cards.length < FEED_PAGE_SIZE) {
    const room = FEED_PAGE_SIZE - cards.length;
    const chosen = choose(candidates(), room + 1);
    hasMore = chosen.length > room;
    const proposed = chosen.slice(0, room);
    const authorIds = proposed.map((post) => post.authorId);
    const [posts, standingTo] = await Promise.all([
      loadPosts(proposed.map((post) => post.id)),
      loadStandings(userId, authorIds),
    ]);
    for (const { id, authorId } of proposed) {
      proposedIds.add(id);
      trueStandings.set(authorId, standingTo(authorId));
    }
    const included = [...posts.values()].filter((post) =>
      includesAuthor(standingTo(post.authorId)),
    );
    cards.push(...(await cardsOf(included, standingTo, now)));
  }
  return { cards, hasMore };
}
