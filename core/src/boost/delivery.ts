import { DAY_MS } from '../day';
import type { Boost } from './boost';

export const BOOST_EVERY = 8;
const FIRST_SLOT = 3;

/** The most people that a budget reaches: one for each 0.01. */
export function reachGoal(budgetMinor: number): number {
  return budgetMinor;
}

type Running = Pick<Boost, 'postId' | 'state' | 'budgetMinor' | 'days' | 'reach' | 'endsAt'>;

export function isSpent({ budgetMinor, reach, endsAt }: Running, now: number): boolean {
  return now >= endsAt || reach >= reachGoal(budgetMinor);
}

/** How many more people it may reach by now. Each of its days releases an equal share. */
export function reachOwed(boost: Running, now: number): number {
  if (boost.state !== 'active' || isSpent(boost, now)) return 0;
  const daysBegun = Math.max(1, boost.days + 1 - Math.ceil((boost.endsAt - now) / DAY_MS));
  const released = Math.ceil((reachGoal(boost.budgetMinor) * daysBegun) / boost.days);
  return Math.max(0, released - boost.reach);
}

/** Draws boosts of different posts, each with a chance in proportion to what it is owed. */
export function drawBoosts<Drawn extends Running>(
  boosts: readonly Drawn[],
  count: number,
  now: number,
  random: () => number = Math.random,
): Drawn[] {
  const racing = boosts
    .filter((boost) => reachOwed(boost, now) > 0)
    .map((boost) => ({ boost, wait: -Math.log(1 - random()) / reachOwed(boost, now) }))
    .sort((a, b) => a.wait - b.wait);
  const byPost = new Map<string, Drawn>();
  for (const { boost } of racing) {
    if (byPost.size < count && !byPost.has(boost.postId)) byPost.set(boost.postId, boost);
  }
  return [...byPost.values()];
}

/**
 * Puts boosted posts into a page that follows `offset` earlier items. Slots are places in the
 * whole scroll, so the spacing holds across pages. A post that is in both lists appears once.
 */
export function weaveBoosted<Item extends { id: string }>(
  ranked: readonly Item[],
  boosted: readonly Item[],
  offset: number,
): Item[] {
  const firstSlot = (FIRST_SLOT + BOOST_EVERY - (offset % BOOST_EVERY)) % BOOST_EVERY;
  const page = ranked.filter(({ id }) => !boosted.some((item) => item.id === id));
  for (const [index, item] of boosted.entries()) {
    const slot = firstSlot + index * BOOST_EVERY;
    if (slot > page.length) return weaveBoosted(ranked, boosted.slice(0, -1), offset);
    page.splice(slot, 0, item);
  }
  return page;
}
