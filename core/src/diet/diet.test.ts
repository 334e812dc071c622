import { expect, it } from 'vitest';
import { DIET_IDS, dietName, dietNamed } from '.';
import { LANGUAGES } from '../language';

it('reads back every diet’s id and names', () => {
  for (const id of DIET_IDS) {
    const names = [id, ...LANGUAGES.map((language) => dietName(id, language))];
    expect(names.map(dietNamed)).toEqual(names.map(() => id));
  }
});

it.each([
  ['https://schema.org/GlutenFreeDiet', 'gluten-free'],
  ['VeganDiet', 'vegan'],
  ['http://schema.org/LowLactoseDiet', null],
  ['Gluten Free', 'gluten-free'],
  ['recetas vegetarianas', 'vegetarian'],
  ['végétaliennes', 'vegan'],
  ['خالية من الجلوتين', 'gluten-free'],
  ['بدون ألبان', 'dairy-free'],
  ['non-vegetarian', null],
  ['diet', null],
  ['constructor', null],
])('%s names %s', (text, id) => expect(dietNamed(text)).toBe(id));
