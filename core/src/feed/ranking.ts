import type { Interest } from '../account';
import type { Medium, PostEntry } from '../catalogue';
import { newestFirst } from './following';
import { forYouScore, interestMatcher } from './score';
import { Shortlist } from './shortlist';

export type Taste = {
  interests: readonly Interest[];
  seenIds: ReadonlySet<string>;
  /** For a newcomer's first page: what they just asked for comes before what is popular. */
  interestsLead: boolean;
};

const MEDIUM_ORDER: Record<Medium, number> = { video: 0, photo: 1, text: 2 };

type Ranked = { post: PostEntry; seen: boolean; leads: boolean; score: number };

function bestFirst(a: Ranked, b: Ranked): number {
  return (
    Number(a.seen) - Number(b.seen) ||
    Number(b.leads) - Number(a.leads) ||
    b.score - a.score ||
    MEDIUM_ORDER[a.post.medium] - MEDIUM_ORDER[b.post.medium] ||
    newestFirst(a.post, b.post)
  );
}

/** The best posts by score, with those already seen after all the others. */
export function bestForYou(
  posts: Iterable<PostEntry>,
  taste: Taste,
  count: number,
  now: number,
): PostEntry[] {
  const matchesInterests = interestMatcher(taste.interests);
  const best = new Shortlist(count, bestFirst);
  for (const post of posts) {
    const matches = matchesInterests(post);
    best.offer({
      post,
      seen: taste.seenIds.has(post.id),
      leads: taste.interestsLead && matches,
      score: forYouScore(post, matches, now),
    });
  }
  return best.items.map(({ post }) => post);
}
