import { describe, expect, it } from 'vitest';
import {
  blankRecipe,
  lineValues,
  PASTE_LIMIT,
  recipeFormSchema,
  splitRow,
  valuesOf,
  withPastedRecipe,
} from '.';
import { recipeContentSchema } from '../recipe';

const blank = blankRecipe('en');
const rows = (...texts) => texts.map((text, index) => lineValues(`row-${index}`, { text }));
const filled = (fields) => ({
  ...valuesOf(blank),
  title: 'Soup',
  ingredients: rows('1 leek'),
  ...fields,
});
const submit = (fields) => recipeFormSchema(blank).safeParse(filled(fields));
let made = 0;
const newId = () => `new-${(made += 1)}`;

it('turns what was typed into a recipe that the server accepts', () => {
  const { data } = submit({
    yield: '24 biscuits',
    time: '1 h 30',
    ingredients: rows('Pâte :', ' 200 g de farine ', '', '100 g de beurre'),
    steps: [{ ...rows('Mélangez.')[0], timer: '1:30', videoSec: 4 }],
  });
  expect(recipeContentSchema.parse(data)).toEqual(data);
  expect(data).toMatchObject({
    language: 'fr',
    servings: null,
    yieldText: '24 biscuits',
    totalMinutes: 90,
    ingredients: [{ heading: true, text: 'Pâte' }, { text: '200 g de farine' }, { id: 'row-3' }],
    steps: [{ timerSec: 90, videoSec: 4 }],
  });
});

it('changes nothing in a recipe that is opened and saved', () => {
  const loaf = {
    ...submit({ time: '65', steps: [{ ...rows('Bake.\nCool.')[0], timer: '61:01' }] }).data,
    servings: 8,
    yieldText: '1 loaf',
    source: { name: 'Gran', url: null },
  };
  expect(recipeFormSchema(loaf).parse(valuesOf(loaf))).toEqual(loaf);
});

it.each([
  [{ title: ' ' }, 'title', 'required'],
  [{ yield: '0' }, 'yield', 'not-a-yield'],
  [{ time: 'a while' }, 'time', 'not-a-duration'],
  [{ ingredients: rows('') }, 'ingredients', 'empty-recipe'],
  [{ ingredients: rows(...Array(201).fill('1 leek')) }, 'ingredients', 'too-many:200'],
  [{ steps: rows(...Array(201).fill('Stir.')) }, 'steps', 'too-many:200'],
  [{ ingredients: rows('50 g butter'), diets: ['vegan'] }, 'diets', 'diet-contradicted'],
])('refuses a fault at its field (%#)', (fields, field, message) => {
  expect(submit(fields).error.issues).toMatchObject([{ path: [field], message }]);
});

describe('pasting', () => {
  const STEW = 'Stew\nServes 2\nIngredients\n2 carrots\nSteps\nSimmer.';

  it('adds to what was typed', () => {
    expect(withPastedRecipe(filled(), STEW, newId)).toMatchObject({
      title: 'Soup',
      yield: '2',
      ingredients: [{ text: '1 leek' }, { text: '2 carrots' }],
      steps: [{ text: 'Simmer.' }],
    });
  });

  it('refuses too much', () => {
    const paste = (text) => () => withPastedRecipe(filled(), text, newId);
    expect(paste('1 egg\n'.repeat(200))).toThrow('too-many-lines');
    expect(paste('x'.repeat(PASTE_LIMIT + 1))).toThrow('too-long');
    expect(paste('Tea\nIngredients\n1 lemon\nMethod\nSteep.\n\n'.repeat(2))).toThrow(
      'several-recipes',
    );
  });

  it.each([
    ['ingredients', '1 egg', '1 eggs', undefined],
    ['ingredients', '1 egg', '1 egg\n', ['1 egg', '']],
    ['ingredients', '1 egh', '1 egg\n', ['1 egg', '']],
    ['ingredients', '1 egg 2 limes', '1 egg\n 2 limes', ['1 egg', '2 limes']],
    ['ingredients', '', '- 1 egg\r\n- 2 limes\r\n', ['1 egg', '2 limes']],
    ['steps', '', '1. Stir.\n2. Bake.', ['Stir.', 'Bake.']],
    ['steps', 'Stir.\nBake', 'Stir.\nBake.', undefined],
  ])('splits a row of %s typed from %j to %j', (list, before, typed, texts) => {
    expect(splitRow(list, before, typed)?.map(({ text }) => text)).toEqual(texts);
  });
});
