import { expect, it } from 'vitest';
import { CUISINE_IDS, cuisineName, cuisineNamed, cuisinesNamed } from '.';
import { LANGUAGES } from '../language';

it('reads back every cuisine’s id and names', () => {
  for (const id of CUISINE_IDS) {
    const names = [id, ...LANGUAGES.map((language) => cuisineName(id, language))];
    expect(names.map(cuisineNamed)).toEqual(names.map(() => id));
  }
});

it.each([
  ['Italian cuisine', 'italian'],
  ['ITALY', 'italian'],
  ['mexicanos', 'mexican'],
  ['marroquíes', 'moroccan'],
  ['coréens', 'korean'],
  ['français', 'french'],
  ['المطبخ اللبناني', 'lebanese'],
  ['الألمانية', 'german'],
  ['Swedish', 'nordic'],
  ['French toast', null],
  ['cuisine', null],
  ['__proto__', null],
])('%s names %s', (text, id) => expect(cuisineNamed(text)).toBe(id));

it.each([
  ['Lebanese / Syrian', ['lebanese', 'syrian']],
  ['Italian-American', ['italian', 'american']],
  ['Thai and Vietnamese food', ['thai', 'vietnamese']],
  ['Middle Eastern', ['middle-eastern']],
  ['Native American', []],
  ['Weeknight', []],
])('a source that says "%s" names %j', (text, cuisines) => {
  expect(cuisinesNamed(text)).toEqual(cuisines);
});
