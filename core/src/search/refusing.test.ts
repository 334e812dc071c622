import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  creatorDocument,
  loadDictionary,
  matchingDishes,
  readChips,
  searchAll,
  searchClosest,
  SearchIndex,
  searchQuerySchema,
  suggest,
  unbrokenDiets,
  vouchedFor,
} from '.';
import { exclusionsNamed, judge, readDish } from '../diet-check';
import { dish, everything, searchFor } from './kitchen.test-kit';

beforeAll(loadDictionary);

const typed = (language, ...texts) => texts.map((text) => ({ text, language }));
const named = (...names) =>
  names.flatMap((name) => [
    { without: [name] },
    { avoid: { foods: [name] } },
    ...typed('en', `no ${name}`, `without ${name}`, `${name}-free`, `${name} free`, `-${name}`),
  ]);
const asDiet = (diet) => [{ diets: [diet] }, { avoid: { diets: [diet] } }];
const asAllergens = (...allergens) => [{ avoid: { allergens } }];

const WAYS = {
  egg: [
    ...named('egg', 'eggs'),
    ...asDiet('egg-free'),
    ...asAllergens('egg'),
    ...typed('en', 'eggless', 'Egg-free', 'free from eggs'),
    ...typed('es', 'sin huevo', 'libre de huevos'),
    ...typed('fr', 'sans œufs', 'pas d’œufs'),
    ...typed('ar', 'بدون بيض', 'خالي من البيض'),
  ],
  nuts: [
    ...named('nut', 'nuts'),
    ...asDiet('nut-free'),
    ...asAllergens('tree-nuts', 'peanuts'),
    ...['all nuts', 'nut allergy'].map((entry) => ({ avoid: { foods: [entry] } })),
    ...typed('en', 'nut allergy', 'without any nuts'),
    ...typed('es', 'sin frutos secos'),
    ...typed('fr', 'sans fruits à coque'),
    ...typed('ar', 'بدون مكسرات'),
  ],
  peanuts: [
    ...named('peanut', 'peanuts'),
    ...asAllergens('peanuts'),
    ...typed('es', 'sin cacahuetes'),
  ],
  dairy: [
    ...named('dairy'),
    ...asDiet('dairy-free'),
    ...asAllergens('milk'),
    ...typed('es', 'sin lácteos'),
  ],
  gluten: [
    ...named('gluten'),
    ...asDiet('gluten-free'),
    ...asAllergens('gluten'),
    ...typed('fr', 'sans gluten'),
  ],
  fish: [
    ...named('fish'),
    ...asAllergens('fish'),
    ...typed('fr', 'sans poisson'),
    ...typed('ar', 'بلا سمك'),
  ],
  meat: [
    { without: ['meat'] },
    { avoid: { foods: ['meat'] } },
    ...typed('es', 'no meat', 'sin carne'),
  ],
  vegetarian: [...asDiet('vegetarian'), ...typed('en', 'vegetarian', 'meat-free', 'meatless')],
  pork: [
    ...named('pork'),
    ...typed('es', 'sin cerdo', 'nada de cerdo'),
    ...typed('fr', 'sans porc'),
  ],
  mushroom: [...named('mushroom', 'mushrooms'), ...typed('fr', 'sauf champignons')],
  almond: named('almond'),
  wheat: named('wheat'),
  walnut: named('walnut', 'wallnuts'),
};

const LINES =
  '2 eggs|mayonnaise|50 g walnuts|peanut butter|pesto|1 leek|200 g rice|80 g oats|flour|vegan cheese|butter|bacon|2 sausages|4 anchovies|Worcestershire sauce|shiitake|stock|parmesan|1 zorblat|egg-free pasta|salt'.split(
    '|',
  );
const PROSE = [
  '',
  '',
  'Top with almonds.',
  'Serve with ham.',
  'Use seeds instead of nuts.',
  'Brush with egg.',
];
const TITLES = ['Supper', 'Supper', 'Walnut loaf', 'Fish pie', 'Nut-free bars', 'Vegan bake'];

const recipes = fc.array(
  fc.record({
    title: fc.constantFrom(...TITLES),
    description: fc.constantFrom(...PROSE),
    language: fc.constantFrom('en', null),
    diets: fc.constantFrom([], [], ['vegan'], ['nut-free'], ['gluten-free']),
    ingredients: fc
      .shuffledSubarray(LINES, { maxLength: 3 })
      .map((lines) => lines.map((text) => ({ text }))),
    steps: fc.constantFrom(...PROSE).map((text) => [{ text }]),
  }),
  { minLength: 20, maxLength: 20 },
);

const idsOf = (documents) => documents.map(({ id }) => id).sort();

it.each(Object.entries(WAYS))(
  'lists the same recipes however %s is refused, as judged',
  (food, ways) => {
    const seen = { 'none-found': 0, 'check-label': 0, contains: 0 };
    fc.assert(
      fc.property(recipes, (all) => {
        const index = new SearchIndex(
          all.map((one, at) => dish(one.title, [], { ...one, id: `${at}` })),
        );
        const judged = { 'none-found': [], 'check-label': [], contains: [] };
        all.forEach((one, at) => {
          const verdicts = exclusionsNamed(food, 'en').map(
            (each) => judge(readDish(one), each).verdict,
          );
          const worst =
            ['contains', 'check-label'].find((each) => verdicts.includes(each)) ?? 'none-found';
          judged[worst].push(`${at}`);
          seen[worst] += 1;
        });
        for (const way of ways) {
          const { documents, doubtful } = searchAll(index, way, everything);
          expect({ way, sure: idsOf(documents), doubtful: idsOf(doubtful) }).toEqual({
            way,
            sure: judged['none-found'].sort(),
            doubtful: judged['check-label'].sort(),
          });
        }
      }),
      { seed: 5, numRuns: 15 },
    );
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(5);
  },
  60_000,
);

it('lists as sure what only a claim clears, and can name that line', () => {
  const granola = { title: 'Gluten-free granola', ingredients: [{ text: '80 g oats' }] };
  const index = new SearchIndex([dish(granola.title, [], granola)]);
  expect(searchAll(index, { without: ['gluten'] }, everything).documents).toHaveLength(1);
  expect(vouchedFor(granola, exclusionsNamed('gluten', 'en'))).toMatchObject(granola.ingredients);
});

describe('typed exclusions', () => {
  const chipsIn = (text) => readChips({ text, language: 'en', literals: [] });

  it.each([
    ['egg-free cake', ['egg-free']],
    ['meat-free', ['vegetarian']],
    ['flourless torte', ['flour']],
    ['gluten, egg and dairy free bread', ['gluten-free', 'egg-free', 'dairy-free']],
    ['chicken and egg free', ['egg-free']],
    ['cake free of sesame', ['sesame']],
    ['chicken free range', []],
    ['guilt-free seedless jam', []],
    ['no bake cheesecake', []],
    ['no churn ice cream', []],
  ])('reads "%s"', (text, values) => {
    expect(chipsIn(text).map(({ filter }) => filter.value)).toEqual(values);
  });

  it('leaves the rest of a list when one chip is removed', () => {
    expect(chipsIn('egg and nut free pie').map(({ textWithout }) => textWithout)).toEqual([
      'nut free pie',
      'egg free pie',
    ]);
  });
});

describe('what contains the food', () => {
  const index = new SearchIndex([
    creatorDocument({ id: 'ana', handle: 'ana', displayName: 'Ana', bio: '', followerCount: 0 }),
    dish('Quick satay', ['3 tbsp peanut butter']),
    dish('Cake without peanuts', ['peanuts']),
    dish('Odd stew', ['1 zorblat']),
  ]);
  const avoid = { allergens: ['peanuts'] };

  it.each([
    [{ text: 'quick satay', avoid }, 'Quick satay'],
    [{ text: 'satay', without: ['peanut'] }, 'Quick satay'],
    [{ text: 'cake without peanuts' }, 'Cake without peanuts'],
  ])('is named as held back, and never listed: %j', (query, title) => {
    expect(searchAll(index, query, everything)).toMatchObject({
      documents: [],
      doubtful: [],
      heldBack: { title },
    });
  });

  it('is in no suggestion, closest result, trend or creator’s dishes', () => {
    const query = searchQuerySchema.parse({ text: 'satay', avoid });
    expect(suggest(index, { text: 'quick sat', avoid }, everything)).toEqual([]);
    expect(
      searchClosest(index, { ...query, text: 'fluffy satay' }, everything).hits('recipes'),
    ).toEqual([]);
    expect(matchingDishes(index, query, everything)).toEqual([]);
    expect(searchFor(index, query).hits('creators')).toEqual([]);
  });

  it('says whether a doubt comes from the avoid list', () => {
    const fromList = (query) =>
      searchAll(index, { text: 'stew', ...query }, everything).avoidedInDoubt;
    expect([fromList({ avoid }), fromList({ without: ['peanut'] })]).toEqual([true, false]);
  });
});

it('raises a title with the whole refusal, and not one with the refused food’s name', () => {
  const index = new SearchIndex([
    dish('Egg roll bowl', ['1 cabbage'], { createdAt: 1 }),
    dish('Egg-free batter', ['100 g flour'], { createdAt: 2 }),
    dish('Leek soup', ['1 leek'], { createdAt: 3 }),
  ]);
  const { documents } = searchAll(index, { text: 'egg-free' }, everything);
  expect(documents.map(({ title }) => title)).toEqual([
    'Egg-free batter',
    'Leek soup',
    'Egg roll bowl',
  ]);
});

it('takes "chickn" for a slip, and not for the plant-based kind', () => {
  const found = (line, query) =>
    searchAll(new SearchIndex([dish('Stew', [line])]), query, everything).documents;
  expect(found('1 chicken', { text: 'chickn' })).toHaveLength(1);
  expect(found('500 g chickn', { diets: ['vegetarian'] })).toEqual([]);
});

describe('the diet tags that are shown', () => {
  const biscuits = {
    title: 'Biscuits',
    diets: ['nut-free', 'vegan'],
    ingredients: [{ text: '200 g flour' }, { text: '100 g margarine' }],
  };
  const post = { caption: '', hashtags: [], diets: ['vegan', 'halal'] };

  it.each([
    [{}, {}, ['nut-free', 'vegan', 'halal']],
    [{}, { steps: [{ text: 'Sprinkle with chopped almonds.' }] }, ['vegan', 'halal']],
    [{}, { steps: [{ text: 'Brush with the beaten egg.' }] }, ['nut-free', 'halal']],
    [{ caption: 'Loaded with pistachios' }, {}, ['vegan', 'halal']],
  ])('leave out those that %j or %j breaks', (ofPost, ofRecipe, shown) => {
    expect(unbrokenDiets({ ...post, ...ofPost }, { ...biscuits, ...ofRecipe })).toEqual(shown);
  });
});
