import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  answerDoubtful,
  answerSearch,
  answerSetAside,
  answerSuggestions,
  answerTrends,
  Catalogue,
  indexCatalogue,
  personEntry,
  postEntry,
  Sight,
} from '.';
import { isListed } from '../post';
import { searchQuerySchema } from '../search';
import { maySee, VISIBILITIES } from '../visibility';

const NOW = 1_000_000;
const COOKS = ['marisol', 'tobias', 'yasmina', 'quentin'];
const WORDS = ['amberly', 'velvetine', 'harbourside', 'meadowsong', 'lanternfish', 'cobblestone'];
const FOODS = ['leek', 'shiitake', 'mackerel', 'peanuts', 'egg', 'zorblat'];

const FRIEND = { self: false, follows: true, followedBy: true, blocked: false };
const standings = fc.record({
  self: fc.constant(false),
  follows: fc.boolean(),
  followedBy: fc.boolean(),
  blocked: fc.constantFrom(false, false, false, true),
});

// Each cook and post is as the index last heard of it, with what has happened since.
const cooks = fc.record({
  wasFriend: fc.boolean(),
  actual: standings,
  deleted: fc.constantFrom(false, false, false, true),
});
const posts = fc.record({
  authorId: fc.constantFrom(...COOKS),
  word: fc.constantFrom(...WORDS),
  food: fc.constantFrom(...FOODS),
  hasRecipe: fc.boolean(),
  visibility: fc.constantFrom('everyone', ...VISIBILITIES),
  likeCount: fc.nat(3),
  since: fc.constantFrom(
    {},
    {},
    {},
    {},
    null,
    { status: 'removed' },
    { visibility: 'friends' },
    { expiresAt: NOW - 1 },
    { recipe: null },
  ),
});

const word = fc.constantFrom(...WORDS, ...FOODS, ...COOKS);
const texts = fc.oneof(
  word,
  word.map((whole) => whole.slice(0, 3)),
  word.map((whole) => `${whole} for christmas`),
  fc.tuple(word, word).map((two) => two.join(' ')),
  word.map((whole) => whole.slice(0, 2) + whole.slice(3)),
  word.map((whole) => `without ${whole.slice(0, 2)}${whole.slice(3)}`),
  fc.constantFrom(...WORDS).map((tag) => `#${tag}`),
  fc.constantFrom(...COOKS).map((handle) => `@${handle}`),
  fc.constantFrom('', 'soup', 'soup @mar', 'vegan soup', 'soup without leek'),
  fc.constantFrom('soup without leek, fish, mushrooms, peanuts or egg', 'amberly soup -leek -egg'),
  fc.constantFrom('soap', 'leak', 'leak soup'),
);
const requests = fc.record({
  query: fc
    .record({
      text: texts,
      ingredients: fc.constantFrom([], [], ['leek']),
      without: fc.constantFrom([], [], ['peanut'], ['egg', 'fish']),
    })
    .map((query) => searchQuerySchema.parse(query)),
  group: fc.constantFrom(null, 'recipes', 'videos', 'creators'),
  cursor: fc.constant(null),
});

const profileOf = (id) => ({
  id,
  handle: id,
  displayName: id,
  avatarPath: null,
  bio: '',
  followerCount: 0,
});

function published({ word, food, hasRecipe, since, ...fields }, at) {
  const dish = {
    title: `${word} soup`,
    description: '',
    language: 'en',
    cuisine: null,
    diets: [],
    totalMinutes: 20,
  };
  const recipe = hasRecipe
    ? { ...dish, id: `recipe-${at}`, ingredients: [{ text: food }], steps: [] }
    : null;
  const counts = { viewCount: 0, commentCount: 0, shareCount: 0, saveCount: 0 };
  const post = {
    ...dish,
    ...counts,
    ...fields,
    id: `post-${at}`,
    createdAt: at,
    status: 'published',
    expiresAt: null,
    durationSec: 9,
    caption: word,
    hashtags: [word],
    recipe,
  };
  return { before: post, entry: postEntry(post, recipe), now: since && { ...post, ...since } };
}

async function answersFrom(entries, sources, request) {
  const catalogue = new Catalogue();
  catalogue.apply(entries.map((entry) => ({ kind: entry.kind, id: entry.id, readAt: 1, entry })));
  const index = await indexCatalogue(catalogue, async () => {});
  const sight = () => new Sight({ catalogue, index, now: NOW, ...sources });
  const answer = await answerSearch(sight(), request);
  const followUp = { query: request.query, group: answer.group, closest: answer.closest };
  const setAside = await answerSetAside(sight(), followUp);
  const doubtful = await answerDoubtful(sight(), { ...followUp, cursor: null });
  const suggestions = await answerSuggestions(sight(), request.query);
  const trends = await answerTrends(sight(), searchQuerySchema.parse({}), NOW);
  // Creators, suggestions and tags are ordered by use, which lags with the index.
  if (answer.group === 'creators')
    answer.items.sort((first, second) => first.id.localeCompare(second.id));
  return {
    ...answer,
    setAside,
    doubtful,
    suggestions: suggestions.map(({ text }) => text).sort(),
    trends: { ...trends, hashtags: trends.hashtags.sort() },
  };
}

it('answers 1,000 viewers from a stale index as if what they may not see had never existed', async () => {
  const seen = {
    items: 0,
    corrections: 0,
    drops: 0,
    closest: 0,
    rewordings: 0,
    suggestions: 0,
    tags: 0,
    doubtful: 0,
    heldBack: 0,
  };
  const worlds = fc.record({
    people: fc.record(Object.fromEntries(COOKS.map((id) => [id, cooks]))),
    all: fc.array(posts, { minLength: 6, maxLength: 16 }).map((made) => made.map(published)),
  });
  await fc.assert(
    fc.asyncProperty(worlds, requests, async ({ people, all }, request) => {
      const sources = {
        likelyStandingTo: (id) => (people[id].wasFriend ? FRIEND : people[id].actual),
        readFresh: async (postIds, personIds) => ({
          posts: new Map(
            all.flatMap(({ now }) => (now && postIds.includes(now.id) ? [[now.id, now]] : [])),
          ),
          people: new Map(
            personIds.filter((id) => !people[id].deleted).map((id) => [id, profileOf(id)]),
          ),
          isBlocked: (id) => people[id].actual.blocked,
        }),
        readRecipes: async () =>
          new Map(all.flatMap(({ before: { recipe } }) => (recipe ? [[recipe.id, recipe]] : []))),
        readBlocks: async () => (id) => people[id].actual.blocked,
        areStillPublic: async (documents) =>
          documents.every(({ id, authorId }) => {
            const { before, now } = all.find((post) => post.before.id === id);
            const isSame = now && isListed(now) && now.recipe === before.recipe;
            return isSame && now.visibility === 'everyone' && !people[authorId].deleted;
          }),
        readFollows: async () => (id) => {
          const { follows, followedBy } = people[id].actual;
          return { follows, followedBy };
        },
      };
      const isOpen = (id) => !people[id].deleted && !people[id].actual.blocked;
      const visible = all.filter(
        ({ before, now }) =>
          now &&
          isOpen(now.authorId) &&
          isListed(now) &&
          now.recipe === before.recipe &&
          maySee(people[now.authorId].actual, now, NOW),
      );
      const entriesOf = (ids, some) => [
        ...ids.map((id) => personEntry(profileOf(id))),
        ...some.map(({ entry }) => entry),
      ];

      const stale = await answersFrom(entriesOf(COOKS, all), sources, request);
      expect(stale).toEqual(
        await answersFrom(entriesOf(COOKS.filter(isOpen), visible), sources, request),
      );
      const shown = [
        ...stale.items,
        ...stale.doubtful.items,
        ...stale.trends.recipes,
        ...stale.trends.newest,
      ];
      expect([...COOKS.filter(isOpen), ...visible.map(({ now }) => now.id)]).toEqual(
        expect.arrayContaining(shown.map(({ id }) => id)),
      );
      seen.items += stale.items.length;
      seen.corrections += Number(stale.correction !== null);
      seen.drops += Number(stale.drop !== null);
      seen.closest += Number(stale.closest);
      seen.rewordings += Number(stale.rewording !== null);
      seen.suggestions += stale.suggestions.length;
      seen.doubtful += stale.setAside.count;
      seen.heldBack += Number(stale.setAside.heldBack !== null);
      seen.tags += stale.trends.hashtags.length;
    }),
    { seed: 5, numRuns: 1000 },
  );
  expect(Object.entries(seen).filter(([, times]) => times <= 15)).toEqual([]);
}, 120_000);
