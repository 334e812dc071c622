import { cellsAround, trendingFirst } from '@cooking/core/nearby';
import { currentCatalogue } from '../catalogue/replica';
import { db } from '../shared/firebase';

/** Ranking reads everyone who is listed, so from this many on a server shares one ranking. */
export const CROWD = 30;
export const RANKING_KEPT_MS = 10 * 60_000;

const kept = new Map<string, { ids: string[]; until: number }>();

/** Those listed in a cell and around it, trending first. It may be stale, so it only proposes. */
export async function rankedAround(cell: string, now: number): Promise<string[]> {
  for (const [place, { until }] of kept) if (until <= now) kept.delete(place);
  const recent = kept.get(cell);
  if (recent) return recent.ids;

  const [catalogue, { docs }] = await Promise.all([
    currentCatalogue(),
    db.collection('accounts').where('nearbyCell', 'in', cellsAround(cell)).select().get(),
  ]);
  const listed = docs.map(({ id }) => ({
    id,
    followerCount: catalogue.get('person', id)?.followerCount ?? 0,
  }));
  const ids = trendingFirst(listed, listed.length > 1 ? catalogue.all('post') : [], now);
  if (ids.length >= CROWD) kept.set(cell, { ids, until: now + RANKING_KEPT_MS });
  return ids;
}
