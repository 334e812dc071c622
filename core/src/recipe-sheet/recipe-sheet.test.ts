import { expect, it } from 'vitest';
import { readRecipeText } from '../recipe-text';
import { recipeSheet, sheetPage, sheetText } from '.';

const WORDS = {
  facts: ['4 servings'],
  ingredients: 'Ingredients',
  steps: 'Steps',
  source: 'Source',
  notScaled: 'Not scaled',
  partlyScaled: 'Partly scaled',
};
const TEXT =
  'Scones\n4 servings\n\nIngredients\n- 200 g flour\nGlaze:\n- 1 egg\n\nSteps\n1. Sift 100 g flour.\nOven:\n2. Bake for 12 minutes.';
const scones = readRecipeText(TEXT);

it('writes text that reads back as the same recipe', () => {
  expect(sheetText(recipeSheet(scones, WORDS))).toBe(TEXT);
});

it('scales the ingredients and the amounts in steps', () => {
  expect(sheetText(recipeSheet(scones, WORDS, { times: 2 }))).toMatch(
    /400 g flour[^]*2 eggs[^]*Sift 200 g[^]*12 minutes/,
  );
});

it('says which lines kept an amount', () => {
  const recipe = readRecipeText('Rice\n\nIngredients\nA teacup of rice\n1 onion, or two if small');
  expect(sheetText(recipeSheet(recipe, WORDS, { times: 2 }))).toContain(
    '- A teacup of rice (Not scaled)\n- 2 onions, or two if small (Partly scaled)',
  );
});

it('prints every word as text', () => {
  const text = '"><em>&';
  const lines = [true, false].map((heading) => ({ id: 'a', heading, text }));
  const recipe = {
    ...scones,
    title: text,
    description: text,
    ingredients: lines,
    steps: lines,
    source: { name: text, url: null },
  };
  const page = sheetPage(recipeSheet(recipe, { ...WORDS, facts: [text] }), text);
  expect(page).not.toContain('<em>');
  expect(page.split('&quot;&gt;&lt;em&gt;&amp;')).toHaveLength(11);
});
