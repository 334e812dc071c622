import { expect, it } from 'vitest';
import { itemDocument, madeFrom } from '.';
import { blankEntry, itemOf } from '../cookbook';
import { searchAll, SearchIndex } from '../search';

const author = { id: 'ana', handle: 'ana_cooks', displayName: 'Ana Ferreira' };
const collections = new Map([['c', { id: 'c', name: 'Picnic', deleted: false }]]);

function kept(id, content, mine = {}) {
  return { content, item: itemOf({ ...blankEntry(id), saved: true, ...mine }, content ?? null, 1) };
}

function recipe(id, title, ingredients, fields = {}) {
  const lines = ingredients.map((text) => ({ text }));
  const plain = { description: '', language: 'en', cuisine: null, diets: [], totalMinutes: 60 };
  const stored = { id, title, authorId: 'ana', createdAt: 1, updatedAt: 1, ingredients: lines };
  return { recipe: { ...plain, ...stored, ...fields }, post: null, author, before: null };
}

const video = {
  id: 'tour',
  caption: 'Night market tour',
  hashtags: ['taipei'],
  cuisine: null,
  diets: [],
};
const all = [
  kept(
    'soup',
    recipe('soup', 'Purée de céleri', ['1 leek'], { cuisine: 'french', totalMinutes: 20 }),
    {
      notes: ['Grandma loved it', 'Freezes well'],
      rating: 5,
    },
  ),
  kept('pate', recipe('pate', 'Smoky spread', ['150 g smoked mackerel, flaked']), {
    own: true,
    collectionIds: ['c'],
  }),
  kept('tour', { recipe: null, post: video, author, before: null }, { kind: 'video' }),
  kept('lost', undefined, { title: 'Secret brownies', notes: ['Ask Omar'] }),
];
const index = new SearchIndex(
  all.map(({ item, content }) => itemDocument(item, content, collections)),
);

it.each([
  [{ text: 'puree cel' }, ['soup']],
  [{ text: 'freezes' }, ['soup']],
  [{ text: 'ferreira' }, ['soup', 'tour']],
  [{ text: 'picnic' }, ['pate']],
  [{ text: 'market' }, ['tour']],
  [{ text: 'omar' }, ['lost']],
  [{ ingredients: ['mackerel'] }, ['pate']],
  [{ text: 'spread', without: ['fish'] }, []],
  [{ cuisines: ['french'], maxMinutes: 30, minRating: 4, diets: ['vegetarian'] }, ['soup']],
])('finds by %j', (query, ids) => {
  expect(
    searchAll(index, query, () => true)
      .documents.map(({ id }) => id)
      .sort(),
  ).toEqual(ids);
});

it.each([{ caption: 'Now with walnuts' }, { hashtags: ['walnut'] }, { diets: ['vegan'] }])(
  'remakes a saved recipe’s document when only its post is edited: %j',
  (edit) => {
    const madeWith = (post) =>
      madeFrom(kept('soup', { ...all[0].content, post }).item, collections);
    expect(madeWith({ ...video, ...edit })).not.toBe(madeWith(video));
    expect(madeWith({ ...video, likeCount: 5 })).toBe(madeWith(video));
  },
);

it('remakes a document after an edit or a loss of access, and not after cooking', () => {
  const { item } = all[0];
  const isStale = (fields) =>
    madeFrom({ ...item, ...fields }, collections) !== madeFrom(item, collections);
  const edits = [
    { version: 2 },
    { face: null },
    { notes: [] },
    { rating: 1 },
    { collectionIds: ['c'] },
  ];
  expect(edits.map(isStale)).not.toContain(false);
  expect(isStale({ cookedAt: [5], fetchedAt: 9 })).toBe(false);
});
