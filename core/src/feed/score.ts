import type { Interest } from '../account';
import type { PostEntry, PostTallies } from '../catalogue';
import { CUISINE_IDS, cuisineLineage } from '../cuisine';
import { DIET_IDS, withImpliedDiets } from '../diet';

const FRESH_FOR_MS = 7 * 24 * 60 * 60 * 1000;

/** Rates are taken over at least this many viewers, so that one friend's view is not 100%. */
export const MIN_AUDIENCE = 10;

export type InterestMatcher = (post: Pick<PostEntry, 'cuisine' | 'diets'>) => boolean;

/** A Lebanese dish matches an interest in Levantine food, and a vegan one in vegetarian. */
export function interestMatcher(interests: readonly Interest[]): InterestMatcher {
  const isWanted = (interest: Interest): boolean => interests.includes(interest);
  const cuisines = new Set(CUISINE_IDS.filter((id) => cuisineLineage(id).some(isWanted)));
  const diets = new Set(DIET_IDS.filter((id) => withImpliedDiets([id]).some(isWanted)));
  return (post) =>
    (post.cuisine !== null && cuisines.has(post.cuisine)) || post.diets.some((id) => diets.has(id));
}

function fromZeroToOne(value: number): number {
  return Math.min(1, Math.max(0, value));
}

export function forYouScore(
  post: PostTallies & Pick<PostEntry, 'createdAt'>,
  matchesInterests: boolean,
  now: number,
): number {
  const audience = Math.max(post.viewCount, MIN_AUDIENCE);
  const completion = fromZeroToOne(post.completionCount / audience);
  const engagement = fromZeroToOne(
    (post.likeCount + post.commentCount + post.shareCount) / audience,
  );
  const freshness = fromZeroToOne(1 - (now - post.createdAt) / FRESH_FOR_MS);
  return 0.4 * Number(matchesInterests) + 0.3 * completion + 0.2 * engagement + 0.1 * freshness;
}
