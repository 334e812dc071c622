import type { Interest } from '@cooking/core/account';
import { weaveBoosted } from '@cooking/core/boost';
import type { Page } from '@cooking/core/contract';
import { bestForYou, interestMatcher, type FeedCard } from '@cooking/core/feed';
import { loadBoostedCards } from '../boost/delivery';
import { loadPostCards } from '../post/cards';
import type { Caller } from '../shared/serve';
import { fillPage } from './fill-page';
import { addServedPage, cursorAfter, loadServedPages, scrollPlace } from './scroll';
import { loadSeenIds } from './seen';

export async function forYouPage(
  interests: readonly Interest[],
  cursor: string | null,
  caller: Caller,
): Promise<Page<FeedCard>> {
  const place = scrollPlace(caller.userId, cursor);
  const [served, seenIds] = await Promise.all([loadServedPages(place), loadSeenIds(caller.userId)]);

  const repeated = served[place.pageNumber];
  if (repeated) {
    const cards = await loadPostCards(repeated.postIds, caller);
    const items = cards.map((card) => ({ ...card, boostId: repeated.boostIds?.[card.id] }));
    return { items, next: cursorAfter(place, repeated.hasMore) };
  }
  // The scroll has expired, and going on without its record could repeat posts.
  if (served.length < place.pageNumber) return { items: [], next: null };

  const taste = { interests, seenIds, interestsLead: cursor === null && seenIds.size === 0 };
  const servedIds = served.flatMap((page) => page.postIds);
  const { cards, hasMore } = await fillPage(
    {
      includesAuthor: (standing) => !standing.self,
      leftOutIds: servedIds,
      choose: (candidates, count) => bestForYou(candidates, taste, count, caller.now),
    },
    caller,
  );
  const boosted = await loadBoostedCards((id) => seenIds.has(id) || servedIds.includes(id), caller);
  const welcome = taste.interestsLead ? boosted.filter(interestMatcher(interests)) : boosted;
  const items = weaveBoosted<FeedCard>(cards, welcome, servedIds.length);
  const boostIds = Object.fromEntries(
    items.flatMap(({ id, boostId }) => (boostId ? [[id, boostId]] : [])),
  );
  const page = { postIds: items.map((card) => card.id), boostIds, hasMore };
  if (!(await addServedPage(place, page, caller.now))) return forYouPage(interests, cursor, caller);
  return { items, next: cursorAfter(place, hasMore) };
}
