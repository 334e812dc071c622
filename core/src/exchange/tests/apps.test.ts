import { fromByteArray } from 'base64-js';
import { describe, expect, it } from 'vitest';
import { jpeg, outlines, paprikaEntry, read, SOUP, zipOf } from './kit';

const PAPRIKA = {
  'Flapjacks.paprikarecipe': paprikaEntry({
    name: 'Flapjacks',
    ingredients: '200 g oats\n\nTopping:\n50 g chocolate',
    directions: '1. Mix.\r\n\r\n**Finish**\n2. Bake.',
    servings: 'Serves 6',
    prep_time: '10 mins',
    cook_time: '1 hr',
    rating: 4,
    notes: 'Freezes well.',
    categories: ['Baking', 'baking'],
    on_favorites: 1,
    source_url: 'https://www.oats.example/f',
    created: '2020-02-03 04:05:06',
    photo_data: fromByteArray(jpeg(1)),
  }),
};

const MEALIE = {
  'recipes/dal/dal.json': {
    slug: 'dal',
    name: 'Dal',
    recipe_servings: 4,
    recipe_yield_quantity: 0,
    recipe_yield: null,
    prep_time: '5 minutes',
    perform_time: '25',
    rating: 4.6,
    org_url: 'https://dal.example/',
    last_made: '2025-01-02T18:00:00Z',
    recipe_category: [{ name: 'Suppers' }],
    tags: [{ name: 'Vegan' }],
    notes: [{ title: 'Heat', text: 'Go easy.' }],
    recipe_ingredient: [
      {
        title: 'Base',
        quantity: 1.5,
        unit: { name: 'cup', plural_name: 'cups' },
        food: { name: 'lentil', plural_name: 'lentils' },
        note: 'rinsed',
      },
      { quantity: 1, unit: null, food: null, note: '2 tsp cumin', display: '2 tsp cumin' },
      { quantity: 0, food: { name: 'salt' } },
    ],
    recipe_instructions: [{ title: 'Pot', text: 'Boil **gently**.' }],
  },
  'recipes/dal/images/min-original.webp': jpeg(9),
  'recipes/dal/images/original.webp': jpeg(2),
};

const TANDOOR = {
  '7.zip': zipOf({
    'recipe.json': {
      name: 'Rösti',
      servings: 2,
      working_time: 20,
      waiting_time: 10,
      keywords: [{ name: 'Swiss' }],
      steps: [
        {
          name: '',
          instruction: 'Grate {{ ingredients[1] }}.',
          ingredients: [
            { is_header: true, note: 'Cake' },
            { amount: '0.5', unit: { name: 'kg' }, food: { name: 'potatoes' } },
            { amount: 1, no_amount: true, food: { name: 'salt' } },
          ],
        },
      ],
    },
    'image.jpeg': jpeg(3),
  }),
};

const NEXTCLOUD = {
  'Purée/recipe.json': {
    ...SOUP,
    image: 'https://gone.example/a.jpg',
    recipeCategory: 'Soups',
    recipeIngredient: ['## Base', '2 leeks'],
  },
  'Purée/thumb.jpg': jpeg(9),
  'Purée/full.jpg': jpeg(4),
};

const EXPORTS = [
  [
    'Paprika',
    PAPRIKA,
    {
      ingredients: ['200 g oats', '# Topping:', '50 g chocolate'],
      steps: ['Mix.', '# Finish', 'Bake.'],
      servings: 6,
      totalMinutes: 70,
      rating: 4,
      note: 'Freezes well.',
      collections: ['Baking', 'Favourites'],
      source: { name: 'oats.example' },
      savedAt: Date.UTC(2020, 1, 3, 4, 5, 6),
      photos: [1],
    },
  ],
  [
    'Mealie',
    MEALIE,
    {
      ingredients: ['# Base', '1 1/2 cups lentils, rinsed', '2 tsp cumin', 'salt'],
      steps: ['# Pot', 'Boil gently.'],
      servings: 4,
      totalMinutes: 30,
      rating: 5,
      note: 'Heat\nGo easy.',
      collections: ['Suppers'],
      diets: ['vegan'],
      cookedAt: [Date.UTC(2025, 0, 2, 18)],
      source: { url: 'https://dal.example/' },
      photos: [2],
    },
  ],
  [
    'Tandoor',
    TANDOOR,
    {
      ingredients: ['# Cake', '0.5 kg potatoes', 'salt'],
      steps: ['Grate 0.5 kg potatoes.'],
      servings: 2,
      totalMinutes: 30,
      cuisine: 'swiss',
      collections: ['Swiss'],
      photos: [3],
    },
  ],
  [
    'Nextcloud',
    NEXTCLOUD,
    { ingredients: ['# Base', '2 leeks'], collections: ['Soups'], photos: [4] },
  ],
];

const changed = (entries, change) => Object.fromEntries(Object.entries(entries).flatMap(change));

describe.each(EXPORTS)('an export of %s', (_, entries, expected) => {
  it('comes with all that is the cook’s', async () => {
    expect(await outlines(zipOf(entries))).toMatchObject([expected]);
  });

  it.each([
    [
      'zipped again by a Mac',
      changed(entries, ([path, contents]) => [
        [`Export/${path.normalize('NFD')}`, contents],
        [`__MACOSX/Export/._${path}`, Uint8Array.of(0, 5, 0xff)],
        ['Export/.DS_Store', Uint8Array.of(0xff)],
      ]),
    ],
    [
      'inside another zip',
      { 'export.zip': zipOf(entries, { level: 0 }), 'README.txt': '1 cup of thanks' },
    ],
    [
      'saved by Notepad',
      changed(entries, ([path, contents]) => [
        [
          path,
          path.endsWith('.json')
            ? `\ufeff${JSON.stringify(contents, null, 2).replace(/\n/g, '\r\n')}`
            : contents,
        ],
      ]),
    ],
  ])('is the same when %s', async (_, variant) => {
    const [original] = (await read(zipOf(entries))).recipes;
    expect(await read(zipOf(variant))).toMatchObject({
      recipes: [{ fingerprint: original.fingerprint }],
      problems: [],
    });
    expect(await outlines(zipOf(variant))).toEqual(await outlines(zipOf(entries)));
  });
});

it("reads RecipeSage's headings, notes and rating", async () => {
  const recipe = {
    ...SOUP,
    recipeIngredient: ['[Base]', '2 leeks'],
    recipeInstructions: [
      { '@type': 'HowToSection', text: '[Pot]' },
      { '@type': 'HowToStep', text: 'Chop.' },
    ],
    recipeCategory: ['quick, cheap'],
    comment: [{ name: 'Author Notes', text: 'Mine.' }],
    aggregateRating: { ratingValue: '3' },
  };
  expect(await outlines({ recipes: [recipe] })).toMatchObject([
    {
      ingredients: ['# Base', '2 leeks'],
      steps: ['# Pot', 'Chop.'],
      collections: ['quick, cheap'],
      note: 'Mine.',
      rating: 3,
    },
  ]);
});

it('reads plain text', async () => {
  expect(
    await outlines(
      '\ufeffTea\r\nServes 2\r\n\r\nIngredients\r\n- 2 tsp tea\r\n\r\nMethod\r\n1. Steep.',
    ),
  ).toMatchObject([{ title: 'Tea', servings: 2, ingredients: ['2 tsp tea'], steps: ['Steep.'] }]);
});
