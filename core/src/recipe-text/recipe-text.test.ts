import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  findDurations,
  readRecipeText,
  readYield,
  scaleYieldText,
  timeAsTyped,
  typedMinutesSchema,
  typedTimerSchema,
} from '.';

const texts = (lines) => lines.map(({ text, heading }) => (heading ? `# ${text}` : text));

describe('a pasted recipe', () => {
  const SOUP = `Lentil soup
Serves 4 | Total time: 1 h 15

Ingredients
- 200 g red lentils
- 1 onion
Topping:
- 2 tbsp yogurt

Method
1. Soften the onion.
2. Add the lentils and simmer
   for 20 minutes.`;

  it('is sorted into its fields', () => {
    const recipe = readRecipeText(SOUP);
    expect(recipe).toMatchObject({
      title: 'Lentil soup',
      servings: 4,
      totalMinutes: 75,
      language: 'en',
    });
    expect(texts(recipe.ingredients)).toEqual([
      '200 g red lentils',
      '1 onion',
      '# Topping',
      '2 tbsp yogurt',
    ]);
    expect(texts(recipe.steps)).toEqual([
      'Soften the onion.',
      'Add the lentils and simmer for 20 minutes.',
    ]);
  });

  it.each([
    [
      'a recipe card',
      'Flan\nTotal Time\n1 hour hr\nServings\n4\nPrint Recipe\nIngredients\n1x\n2x\n▢\n3\neggs\n▢\n1 cup\nmilk\nInstructions\n1\nWhisk.\n2\nBake.',
    ],
    [
      'a caption',
      'Flan\n.\n⏱ Time: 1 h\n🛒 INGREDIENTS (serves 4)\n3 eggs\n1 cup milk\n.\n👩‍🍳 HOW TO\n1️⃣ Whisk.\n2️⃣ Bake.\n#flan #easy',
    ],
    [
      'a chat',
      '[12/03/24, 18:02] Mum: Flan\nServes 4\nTime: 1 h\nIngredients\n1- 3 eggs\n2- 1 cup milk\nHow to make flan\n1º Whisk.\n2º Bake.',
    ],
    [
      'a table',
      '# Flan\nServes 4\nTime: 1 h\n| Amount | Food |\n|---|---|\n| 3 | eggs |\n| 1 cup | milk |\n## Steps\n1. Whisk.\n2. Bake.',
    ],
  ])('is read as copied from %s', (_, text) => {
    const recipe = readRecipeText(text);
    expect(recipe).toMatchObject({ title: 'Flan', servings: 4, totalMinutes: 60 });
    expect([recipe.ingredients, recipe.steps].map(texts)).toEqual([
      ['3 eggs', '1 cup milk'],
      ['Whisk.', 'Bake.'],
    ]);
    expect(readRecipeText(text.replaceAll('\n', '\r\n'))).toEqual(recipe);
  });

  it('reads the same with a byte-order mark and other line ends', () => {
    expect(readRecipeText(`\ufeff${SOUP.replaceAll('\n', '\r\n')}`)).toEqual(readRecipeText(SOUP));
  });

  it.each([
    [
      'es',
      'Tortilla\nIngredientes:\n4 huevos\n2 patatas\nPreparación:\nBate los huevos con la sal.',
    ],
    [
      'fr',
      'Crêpes\nIngrédients :\n3 œufs\n250 g de farine\nPréparation :\nMélangez les œufs et la farine.',
    ],
    ['ar', 'أرز بالحليب\nالمكونات:\nكوب أرز\n٤ أكواب حليب\nطريقة التحضير:\nيطبخ الأرز مع الحليب.'],
    [
      'en',
      'Toast\n2 slices bread\n1 tbsp butter\n\nToast the bread and spread it with the butter.',
    ],
  ])('is read in %s', (language, text) => {
    const recipe = readRecipeText(text);
    expect(recipe).toMatchObject({ title: text.split('\n')[0], language });
    expect([recipe.ingredients.length, recipe.steps.length]).toEqual([2, 1]);
  });
});

it.each([
  ['Bake at 180°C for 25-30 minutes, then rest 1 hour.', [1500, 3600]],
  ['Laisser mijoter 1 h 30.', [5400]],
  ['Cuire 1h30 à 180°C.', [5400]],
  ['Bake 5 more minutes, then 30s.', [300, 30]],
  ["Hornear 20' y dejar hora y media.", [1200, 5400]],
  ['Rest between 10 and 15 minutes.', [600]],
  ['Cocer media hora.', [1800]],
  ['يترك لمدة ساعة ونصف', [5400]],
  ['Whisk 2 eggs in a second bowl.', []],
])('finds the times in "%s"', (text, seconds) => {
  expect(findDurations(text).map((duration) => duration.seconds)).toEqual(seconds);
});

it('tells servings from other yields, and scales those', () => {
  expect(readYield('4 people')).toEqual({ servings: 4, yieldText: null });
  expect(readYield('4–6')).toEqual({ servings: 4, yieldText: '4–6' });
  expect(readYield('24 biscuits')).toEqual({ servings: null, yieldText: '24 biscuits' });
  expect(scaleYieldText('Makes 1 loaf', 2)).toBe('Makes 2 loaves');
});

describe('a typed time', () => {
  it.each([
    ['10', 600],
    ['١٠', 600],
    ['1,5', 90],
    ['1:30', 90],
    ['1:05:00', 3900],
    ['1 h 30', 5400],
    ['45 s', 45],
    ['45s', 45],
    ['5m', 300],
    ['45 دقيقة', 2700],
    [' ', null],
  ])('"%s" sets a timer', (text, seconds) => expect(typedTimerSchema.parse(text)).toBe(seconds));

  it.each(['soon', '0', '-5', '1:75', '9999999'])('"%s" is refused', (text) => {
    expect(typedTimerSchema.safeParse(text).error?.issues[0].message).toBe('not-a-duration');
  });

  it('reads back as it was shown', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 500_000 }), (count) => {
        expect(typedTimerSchema.parse(timeAsTyped(count))).toBe(count);
        expect(typedMinutesSchema.parse(timeAsTyped(count * 60))).toBe(count);
      }),
      { seed: 3 },
    );
  });
});
