import { beforeAll, expect, it } from 'vitest';
import { answerSearch, Catalogue, Sight } from '.';
import { creatorDocument, loadDictionary, searchCatalogue, SearchIndex } from '../search';
import { dish, titlesFound } from '../search/kitchen.test-kit';

beforeAll(loadDictionary);

const STRANGER = { self: false, follows: false, followedBy: false, blocked: false };
const ANA = { id: 'ana', handle: 'ana', displayName: 'Ana', bio: '', followerCount: 0 };
const PUBLIC = { authorId: 'ana', visibility: 'everyone', status: 'published', expiresAt: null };

const DISHES = [
  dish('Spaghetti alla pizzaiolina', ['spaghetti', '4 anchovies', 'olives'], { totalMinutes: 40 }),
  dish('Green sauce', ['parsley'], { totalMinutes: 5 }),
  dish('Pavlova', ['4 eggs']),
  dish('Strawberry compote', ['strawberries']),
  dish('Fluffy rice', ['rice']),
  dish('Pancakes', ['flour']),
  dish('Slow-cooked lamb', ['lamb']),
  dish('Beef stew', ['beef']),
];

function answer(query, rest = {}, dishes = DISHES) {
  const documents = [creatorDocument(ANA), ...dishes];
  const sight = new Sight({
    catalogue: new Catalogue(),
    index: new SearchIndex(documents.map((one) => ({ ...one, ...PUBLIC, recipeId: null }))),
    likelyStandingTo: () => STRANGER,
    readFollows: async () => () => STRANGER,
    readFresh: async (postIds) => ({
      posts: new Map(postIds.map((id) => [id, { id, ...PUBLIC }])),
      people: new Map([['ana', ANA]]),
      isBlocked: () => false,
    }),
    now: 0,
  });
  return answerSearch(sight, searchCatalogue.input.parse({ query, ...rest }));
}

const idsOf = ({ items }) => items.map(({ id }) => id);

it.each([
  ['en', 'pizzaiolina Sauce', 'Spaghetti alla pizzaiolina', ['Sauce']],
  ['en', 'pizaiolina sauce', 'Spaghetti alla pizzaiolina', ['sauce']],
  ['en', 'strawberry pavlova', 'Pavlova', ['strawberry']],
  ['en', 'fluffy pancakes for Christmas', 'Pancakes', ['fluffy', 'Christmas']],
  ['en', 'peanut butter pancakes', 'Pancakes', ['peanut butter']],
  ['en', 'beef stew slow cooker', 'Beef stew', ['slow cooker']],
  ['es', 'tortitas de fresa', 'Pancakes', ['fresa']],
])('shows the closest, and what it lacks: %s "%s"', async (language, text, id, leftOut) => {
  const { closest, items } = await answer({ text, language });
  expect([closest, items[0]]).toMatchObject([true, { id, leftOut }]);
  expect(titlesFound(DISHES, { text, language })).toEqual([]);
});

it('leaves no word out while anything has them all', async () => {
  expect(await answer({ text: 'green sauce' })).toMatchObject({
    closest: false,
    items: [{ id: 'Green sauce', leftOut: [] }],
  });
});

it.each([
  { text: 'pizzaiolina sauce without anchovies' },
  { text: 'pizzaiolina sauce without anchovis' },
  { text: 'pizzaiolina sauce witout anchovies' },
  { text: 'vegan pizzaiolina sauce' },
  { text: 'pizzaiolina sauce under 10 min' },
  { text: 'pizzaiolina sauce', without: ['fish'] },
  { text: 'pizzaiolina sauce', ingredients: ['parsley'] },
  { text: 'pizzaiolina sauce', maxMinutes: 10 },
  { text: 'pizzaiolina sauce', avoid: { allergens: ['fish'] } },
])('keeps every filter: %j', async (query) => {
  expect(idsOf(await answer(query))).toEqual(['Green sauce']);
});

it.each([
  'pavlova_bakes',
  'pavlova not eggs',
  'pavlova witout eggs',
  'flourless pancakes',
  'quince',
])('shows nothing for a handle, a refusal or a single word: "%s"', async (text) =>
  expect(await answer({ text })).toMatchObject({ closest: false, items: [] }),
);

it('names a filter to drop before it leaves a word out', async () => {
  expect(await answer({ text: 'olives spaghetti', maxMinutes: 10 })).toMatchObject({
    items: [],
    drop: { filter: { kind: 'time' } },
  });
});

it('offers a respelling beside the closest, and points to them from an empty tab', async () => {
  const query = { text: 'beef slew' };
  expect(await answer(query)).toMatchObject({ closest: true, rewording: 'beef stew' });
  expect(await answer(query, { group: 'videos' })).toMatchObject({ elsewhere: 'recipes' });
  expect(await answer(query, { group: 'creators' })).toMatchObject({
    items: [{ id: 'ana', leftOut: ['slew'] }],
  });
});

it('pages through them, closest first whatever the sort', async () => {
  const soups = Array.from({ length: 14 }, (_, at) =>
    dish(`Soup ${at}`, [at < 2 ? 'leek' : 'carrot'], { createdAt: at }),
  );
  const query = { text: 'velvety leek soup', sort: 'newest' };
  const first = await answer(query, {}, soups);
  const second = await answer(query, { group: first.group, cursor: first.next }, soups);
  expect([...idsOf(first), ...idsOf(second)]).toEqual(
    [1, 0, 13, 12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2].map((at) => `Soup ${at}`),
  );
  expect(second.next).toBeNull();
});
