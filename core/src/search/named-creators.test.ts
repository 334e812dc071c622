import { beforeAll, expect, it } from 'vitest';
import {
  creatorDocument,
  loadDictionary,
  search,
  SearchIndex,
  searchQuerySchema,
  type SearchQueryInput,
} from '.';
import { dish } from './kitchen.test-kit';

beforeAll(loadDictionary);

const COOKS = {
  luke_smith: 'Luke Smith',
  mira: 'Mira Masala',
  olive_s: 'Olive Sprout',
  gin: 'Ginger',
  tart: 'Lemon Tart',
  dawn: 'Dawn French',
  nonuts: 'No Nuts',
  layla: 'ليلى حداد',
};
const by = (authorId: string, title: string, lines = ['1 chicken'], description = '') =>
  dish(title, lines, { authorId, description });

const index = new SearchIndex([
  ...Object.entries(COOKS).map(([id, displayName]) =>
    creatorDocument({ id, handle: id, displayName, bio: 'I love chicken soup', followerCount: 0 }),
  ),
  by('luke_smith', 'Roast chicken'),
  by('luke_smith', 'Leek pie', ['1 leek']),
  by('mira', 'Chicken korma'),
  by('ana', 'Chicken tikka masala'),
  by('ana', 'Chicken pie', ['1 chicken'], 'After Luke Smith.'),
  by('ana', 'Ginger chicken', ['1 chicken', 'ginger']),
  by('ana', 'Vegan lemon tart', ['1 lemon']),
  by('olive_s', 'Pea soup', ['peas']),
  by('gin', 'Fried chicken'),
  by('tart', 'Vegan spam', ['1 leek']),
  by('dawn', 'Chicken casserole'),
  by('nonuts', 'Walnut cake', ['walnuts']),
  by('layla', 'Shish taouk'),
]);

function read(asked: string | SearchQueryInput, hidden = '') {
  const query = searchQuerySchema.parse(typeof asked === 'string' ? { text: asked } : asked);
  const result = search(index, query, ({ authorId }) => authorId !== hidden);
  const titles = result.hits('recipes').map(({ document }) => document.title);
  return { name: result.named?.text ?? null, titles: titles.sort() };
}

it.each([
  ['luke smith chicken', 'luke smith', 'Roast chicken'],
  ['chicken by Luke Smith', 'by Luke Smith', 'Roast chicken'],
  ['chicken by luke', 'by luke', 'Roast chicken'],
  ['Luke’s chicken', 'Luke’s', 'Roast chicken'],
  ['luke_smith chicken', 'luke_smith', 'Roast chicken'],
  ['lukesmith chicken', 'lukesmith', 'Roast chicken'],
  ['luke smith chiken', 'luke smith', 'Roast chicken'],
  ['luke smith without chicken', 'luke smith', 'Leek pie'],
  ['pollo de luke smith', 'de luke smith', 'Roast chicken'],
  ['poulet du chef Luke Smith', 'du chef Luke Smith', 'Roast chicken'],
  ['Mira Masala chicken', 'Mira Masala', 'Chicken korma'],
  ['olive sprout soup', 'olive sprout', 'Pea soup'],
  ['soupe d’Olive Sprout', 'd’Olive Sprout', 'Pea soup'],
  ['chicken by ginger', 'by ginger', 'Fried chicken'],
  ['dawn french chicken', 'dawn french', 'Chicken casserole'],
  ['دجاج ليلى حداد', 'ليلى حداد', 'Shish taouk'],
])('reads the cook in "%s"', (text, name, title) => {
  expect(read(text)).toEqual({ name, titles: [title] });
});

it('lists all that a cook has, and nothing of others when they have no such dish', () => {
  expect(read('recipes by luke smith').titles).toEqual(['Leek pie', 'Roast chicken']);
  expect(read('luke smith soup')).toEqual({ name: 'luke smith', titles: [] });
});

it.each([
  ['chicken tikka masala', ['Chicken tikka masala']],
  ['masala chicken', ['Chicken tikka masala']],
  ['ginger chicken thighs', []],
  ['chicken with ginger', ['Ginger chicken']],
  ['lemon tart vegan', ['Vegan lemon tart']],
  ['no nuts cake', []],
  ['chicken soup pie', []],
])('reads no cook in "%s"', (text, titles) => {
  expect(read(text)).toEqual({ name: null, titles });
});

it('reads no name that was undone, or of someone whom I may not see', () => {
  const asWords = { name: null, titles: ['Chicken pie'] };
  expect(read({ text: 'luke smith chicken', literals: ['luke smith'] })).toEqual(asWords);
  expect(read('luke smith chicken', 'luke_smith')).toEqual(asWords);
});
