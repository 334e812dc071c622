import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { PostEntry } from '../catalogue';
import { bestForYou, forYouScore, interestMatcher, MIN_AUDIENCE, newestAfter } from '.';
import type { Taste } from '.';

fc.configureGlobal({ seed: 7, numRuns: 100 });

const DAY = 86_400_000;
const NOW = 1000 * DAY;
const QUIET = { viewCount: 0, completionCount: 0, likeCount: 0, commentCount: 0, shareCount: 0 };

const anyPost = fc.record({
  createdAt: fc.integer({ min: 0, max: 40 }).map((quarters) => NOW - (quarters * DAY) / 4),
  medium: fc.constantFrom('video', 'photo', 'text'),
  cuisine: fc.constantFrom(null, 'italian', 'thai', 'french'),
  diets: fc.subarray(['vegan', 'keto']),
  viewCount: fc.nat(60),
  completionCount: fc.nat(60),
  likeCount: fc.nat(20),
  commentCount: fc.nat(20),
  shareCount: fc.nat(20),
});
const anyPosts = fc
  .array(anyPost, { maxLength: 45, size: 'max' })
  .map((posts) => posts.map((post, index) => ({ ...post, id: `p${index}` }) as PostEntry));

const tasteOf = (changes = {}): Taste => ({
  interests: ['italian', 'mexican', 'vegan'],
  seenIds: new Set(),
  interestsLead: false,
  ...changes,
});
const matches = (post) => post.cuisine === 'italian' || post.diets.includes('vegan');
const scoreOf = (post) => forYouScore(post, matches(post), NOW);
const idsOf = (posts) => posts.map(({ id }) => id);

describe('the score', () => {
  const old = { ...QUIET, viewCount: 200, createdAt: NOW - 7 * DAY };

  it.each([
    ['nothing', {}, false, 0],
    ['an interest', {}, true, 0.4],
    ['half finishing', { completionCount: 100 }, false, 0.15],
    ['a quarter engaging', { likeCount: 30, commentCount: 15, shareCount: 5 }, false, 0.05],
    ['being new', { createdAt: NOW }, false, 0.1],
    ['half a week', { createdAt: NOW - 3.5 * DAY }, false, 0.05],
    ['a year', { createdAt: NOW - 365 * DAY }, false, 0],
    ['everything', { completionCount: 200, likeCount: 900, createdAt: NOW + DAY }, true, 1],
    ['one keen friend', { viewCount: 1, completionCount: 1, likeCount: 1 }, false, 0.05],
  ])('for %s', (_, changes, interested, score) => {
    expect(forYouScore({ ...old, ...changes }, interested, NOW)).toBeCloseTo(score, 10);
  });

  it('is 0.4 interest + 0.3 completion + 0.2 engagement + 0.1 freshness', () => {
    const tenths = fc.nat(10).map((value) => value / 10);
    const audiences = fc.integer({ min: 1, max: 1e5 }).map((times) => times * MIN_AUDIENCE);
    fc.assert(
      fc.property(
        fc.tuple(fc.boolean(), tenths, tenths, tenths, audiences),
        ([interested, completion, engagement, freshness, viewCount]) => {
          const post = {
            ...QUIET,
            viewCount,
            completionCount: completion * viewCount,
            commentCount: engagement * viewCount,
            createdAt: NOW - (1 - freshness) * 7 * DAY,
          };
          expect(forYouScore(post, interested, NOW)).toBeCloseTo(
            (interested ? 0.4 : 0) + 0.3 * completion + 0.2 * engagement + 0.1 * freshness,
            8,
          );
        },
      ),
    );
  });

  it('matches a wider interest with a narrower dish, and not the other way', () => {
    const wide = interestMatcher(['levantine', 'vegetarian']);
    const narrow = interestMatcher(['lebanese', 'vegan']);
    expect(wide({ cuisine: 'lebanese', diets: [] })).toBe(true);
    expect(wide({ cuisine: null, diets: ['vegan'] })).toBe(true);
    expect(narrow({ cuisine: 'levantine', diets: ['vegetarian'] })).toBe(false);
  });
});

describe('For You', () => {
  it('holds the highest scores, best first', () => {
    fc.assert(
      fc.property(anyPosts, (posts) => {
        const scores = posts.map(scoreOf).sort((a, b) => b - a);
        expect(bestForYou(posts, tasteOf(), 10, NOW).map(scoreOf)).toEqual(scores.slice(0, 10));
      }),
    );
  });

  it('puts seen posts after all the others, without dropping them', () => {
    fc.assert(
      fc.property(anyPosts, fc.nat(45), (posts, seenCount) => {
        const seenIds = new Set(idsOf(posts.slice(0, seenCount)));
        const ranked = bestForYou(posts, tasteOf({ seenIds }), 45, NOW);
        expect(new Set(idsOf(ranked.slice(posts.length - seenIds.size)))).toEqual(seenIds);
      }),
    );
  });

  it('gives each post once over a scroll, in full pages, even when all are old', () => {
    fc.assert(
      fc.property(anyPosts, fc.constantFrom(NOW, NOW + 30 * DAY), (posts, now) => {
        const shown = [];
        while (shown.length < posts.length) {
          const left = posts.filter((post) => !shown.includes(post));
          const page = bestForYou(left, tasteOf(), 10, now);
          expect(page).toHaveLength(Math.min(10, left.length));
          shown.push(...page);
        }
        expect(new Set(shown).size).toBe(posts.length);
        expect(shown).toEqual(bestForYou([...posts].reverse(), tasteOf(), 45, now));
      }),
    );
  });

  it("starts a newcomer's feed with their interests, however popular the rest is", () => {
    fc.assert(
      fc.property(anyPosts, (posts) => {
        const page = bestForYou(posts, tasteOf({ interestsLead: true }), 10, NOW);
        expect(page.slice(0, posts.filter(matches).length).every(matches)).toBe(true);
      }),
    );
  });
});

it('pages Following newest first, with no gap or repeat among posts of one instant', () => {
  fc.assert(
    fc.property(anyPosts, (posts) => {
      const shown = [];
      let page = newestAfter(posts, null, 7);
      for (; page.length > 0; page = newestAfter(posts, page.at(-1), 7)) shown.push(...page);
      expect(idsOf(shown).sort()).toEqual(idsOf(posts).sort());
      const times = shown.map((post) => post.createdAt);
      expect(times).toEqual([...times].sort((a, b) => b - a));
    }),
  );
});
