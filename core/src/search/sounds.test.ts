import { beforeAll, expect, it } from 'vitest';
import { loadDictionary, searchAll, SearchIndex, type SearchQueryInput } from '.';
import type { Language } from '../language';
import { dish, everything } from './kitchen.test-kit';

beforeAll(loadDictionary);

const FOODS =
  'onion mushroom chicken egg cheese carrot rice zucchini hazelnut shrimp lamb raspberry garlic corn eggplant spinach';
const index = new SearchIndex(
  FOODS.split(' ').map((food) => dish(food, [food], { title: 'Supper' })),
);

function found(query: SearchQueryInput): string[] {
  return searchAll(index, query, everything).documents.map(({ id }) => id);
}

it.each<[Language, string, string]>([
  ['es', 'champiñones', 'mushroom'],
  ['es', 'ceboya', 'onion'],
  ['en', 'ceboya', 'onion'],
  ['es', 'seboyas', 'onion'],
  ['es', 'chanpiñones', 'mushroom'],
  ['en', 'chanpiñones', 'mushroom'],
  ['es', 'champiniones', 'mushroom'],
  ['es', 'poyo', 'chicken'],
  ['es', 'uebos', 'egg'],
  ['es', 'keso', 'cheese'],
  ['es', 'sanaoria', 'carrot'],
  ['es', 'calavasin', 'zucchini'],
  ['es', 'abeyanas', 'hazelnut'],
  ['es', 'verengena', 'eggplant'],
  ['fr', 'chanpinion', 'mushroom'],
  ['fr', 'agno', 'lamb'],
  ['fr', 'frenboize', 'raspberry'],
  ['fr', 'obergine', 'eggplant'],
  ['fr', 'karote', 'carrot'],
  ['fr', 'poulé', 'chicken'],
  ['ar', 'بادنجان', 'eggplant'],
  ['ar', 'بازنجان', 'eggplant'],
  ['ar', 'صبانخ', 'spinach'],
])('in %s, reads "%s" as %s, typed or as a filter', (language, text, food) => {
  expect(found({ text, language })).toEqual([food]);
  expect(found({ ingredients: [text], language })).toEqual([food]);
});

it('corrects a Spanish word to Spanish, whatever the app’s language', () => {
  expect(searchAll(index, { text: 'chanpiñones' }, everything).correction.text).toMatch(/^champiñ/);
});

it('leaves a real word alone', () => {
  for (const text of ['cornet', 'lamp', 'rise', 'spinal', 'checking']) {
    expect(searchAll(index, { text }, everything).correction, text).toBeNull();
  }
});
