import { expect, it } from 'vitest';
import { missingLines, searchAll, SearchIndex, type SearchQueryInput } from '.';
import { foodById } from '../food';
import { dish, everything, titlesFound } from './kitchen.test-kit';
import { CLASSES, COVERED_KINDS, foodIds, SPECIALITIES } from './owning';
import { SUBSTITUTES } from './substitutes';

/** Every recipe here has a leek and so has every pantry, or the recipe would not be listed. */
function missing(lines: string[], pantry: string[], query: SearchQueryInput = {}) {
  const index = new SearchIndex([dish('Supper', ['1 leek', ...lines])]);
  const found = searchAll(index, { ...query, pantry: ['leek', ...pantry] }, everything);
  return found.explain([...found.documents, ...found.doubtful][0]).missing;
}

it.each([
  ['cheddar', '100 g grated cheese'],
  ['cheddar', '100 g feta or cheddar'],
  ['margarine', '50 g butter (or margarine)'],
  ['liver', '500 g liver (chicken, beef, pork)'],
  ['shiitake', '200 g mushrooms'],
  ['kidney bean', '1 tin beans'],
  ['ground beef', '500 g ground meat'],
  ['egg', '2 egg yolks'],
  ['lemon', '1 tbsp lemon juice'],
  ['chicken', '2 chicken breasts'],
  ['pasta', '400 g fusilli noodles'],
  ['butter', '50 g unsalted butter'],
  ['ricotta', '250 g ricotta cheese'],
  ['cinnamon', '1 tsp cinnamon powder'],
  ['tuna', '1 tin tuna in olive oil'],
  ['ripe tomatoes', '3 tomatoes'],
  ['beef liver', '1 lb beef liver'],
  ['vegan butter', '2 tbsp vegan butter'],
  ['nan’s zorblat', '1 jar of nan’s zorblat'],
  ['queso cheddar', '100 g de fromage'],
])('having %s serves for "%s"', (have, line) => {
  expect(missing([line], [have])).toEqual([]);
});

it.each([
  ['cheese', '250 g ricotta'],
  ['ricotta', '100 g grated cheese'],
  ['beef', '1 lb beef liver'],
  ['beef', '500 g liver (chicken or beef)'],
  ['beef liver', '1 lb beef'],
  ['beef', '1 kg beef bones'],
  ['beef', '300 g de hígado de ternera'],
  ['pork', '2 pieds de porc'],
  ['bacon', '500 g pork'],
  ['bread', '4 tortillas'],
  ['bread', '2 pitas'],
  ['chicken stock', '1 chicken'],
  ['chicken', '500 ml chicken stock'],
  ['chicken feet', '1 chicken'],
  ['lemon juice', '1 lemon'],
  ['egg white', '2 eggs'],
  ['sun-dried tomatoes', '4 tomatoes'],
  ['soy sauce', '200 ml sauce'],
  ['cream', '1 can cream of celery soup'],
  ['tarragon', '1 tbsp tarragon vinegar'],
  ['butter', '2 tbsp vegan butter'],
  ['flour', '200 g gluten-free flour'],
])('having %s does not serve for "%s"', (have, line) => {
  expect(missing([line], [have])).toHaveLength(1);
});

it('still finds what having would not serve for', () => {
  const dishes = [dish('Ravioli', ['ricotta']), dish('Broth', ['100 g beef concentrate'])];
  expect(titlesFound(dishes, { ingredients: ['cheese'] })).toEqual(['Ravioli']);
  expect(titlesFound(dishes, { ingredients: ['beef'] })).toEqual(['Broth']);
});

it.each([
  ['2 wraps. Any will do, and you can decide if you want them folded', 1],
  ['2 carrots, or more if you like', 1],
  ['1 cup rice (use brown if desired)', 1],
  ['1 chilli, if you like it hot', 0],
  ['50 g olives (you can leave them out if you want)', 0],
  ['2 carrots, or more if you like (optional)', 0],
])('"%s" has %i missing', (line, count) => {
  expect(missing([line], [])).toHaveLength(count);
});

it('lists a dish with nothing at hand only when words ask for it', () => {
  const dishes = [dish('Fried liver', ['1 lb beef liver']), dish('Steak', ['1 lb beef'])];
  expect(titlesFound(dishes, { pantry: ['beef'] })).toEqual(['Steak']);
  expect(titlesFound(dishes, { pantry: ['beef'], text: 'fried' })).toEqual(['Fried liver']);
});

it('never misses equipment', () => {
  expect(missing(['aluminium foil', 'A slow cooker', '2 baking dishes'], [])).toEqual([]);
});

it('offers a substitute that I have, unless I refuse it or it may hold what I refuse', () => {
  const offered = (line: string, pantry: string[], query?: SearchQueryInput) =>
    missing([line], pantry, query)[0].substitute;
  expect(offered('ricotta', ['cheese', 'cottage-cheese'])).toBe('cottage cheese');
  expect(offered('lime', ['lemon'], { language: 'fr' })).toBe('citron');
  expect(offered('ricotta', ['cheese'])).toBeUndefined();
  expect(offered('2 dl sour cream', ['greek-yogurt'])).toBe('Greek yogurt');

  const milks = ['almond-milk', 'soy-milk'];
  expect(offered('oat milk', ['almond-milk'])).toBe('almond milk');
  for (const refusal of [
    { avoid: { allergens: ['tree-nuts' as const] } },
    { avoid: { foods: ['almond'] } },
    { without: ['nuts'] },
    { text: 'no nuts' },
    { diets: ['nut-free' as const] },
  ]) {
    expect(offered('oat milk', ['almond-milk'], refusal)).toBeUndefined();
    expect(offered('oat milk', milks, refusal)).toBe('soy milk');
  }
});

it('gives the recipe’s own lines for what is missing', () => {
  const texts = [
    '1 lb Beef Liver',
    'For the sauce:',
    '1 leek',
    '100 g ricotta',
    'salt',
    'foil',
    '2 tbsp zorblat',
    '50 g ricotta, to finish',
    'ricotta (optional)',
  ];
  const ingredients = texts.map((text, at) => ({ id: `l${at}`, text, heading: at === 1 }));
  const lines = missingLines({ ingredients, language: null }, missing(texts, ['beef']));
  expect(lines.map(({ id }) => id)).toEqual(['l0', 'l3', 'l6', 'l7']);
});

it('names only foods of the vocabulary in its tables', () => {
  const named = [...CLASSES, ...SPECIALITIES, ...COVERED_KINDS, ...foodIds(SUBSTITUTES)];
  expect(named.filter((id) => id !== '<' && !foodById(id))).toEqual([]);
});
