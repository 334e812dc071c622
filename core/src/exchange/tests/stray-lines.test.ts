import { describe, expect, it } from 'vitest';
import { minutesOf } from '../minutes';
import { findDurations } from '../../recipe-text';
import { named, outlines, SOUP } from './kit';

describe('RecipeMD', () => {
  const DIP = `# Bean dip\n\nGood with toast.\n\n*snack, quick*\n\n**4 servings, 1,5 cups**\n\n---\n
- *200 g* white beans\n- salt\n\n## Topping\n\n- *1 tbsp* olive oil\n\n---\n\nMash the beans.\n\nPour the oil over.`;

  it('gives its tags and yields as such', async () => {
    expect(await outlines(named('dip.md', DIP))).toMatchObject([
      {
        title: 'Bean dip',
        description: 'Good with toast.',
        servings: 4,
        collections: ['snack', 'quick'],
        ingredients: ['200 g white beans', 'salt', '# Topping', '1 tbsp olive oil'],
        steps: ['Mash the beans.', 'Pour the oil over.'],
      },
    ]);
  });

  it('may hold several recipes, and one with no method', async () => {
    const text = `${DIP}\n\n# Brine\n\n**1 l**\n\n---\n\n- *30 g* salt`;
    expect(await outlines(text)).toMatchObject([{}, { ingredients: ['30 g salt'], steps: [] }]);
  });

  it('is not any Markdown with a rule', async () => {
    const text =
      '# Flan\n\n*So good*\n\n---\n\n## Ingredients\n- 2 eggs\n\n## Method\n- Beat them.';
    expect(await outlines(text)).toMatchObject([
      { ingredients: ['2 eggs'], steps: ['Beat them.'] },
    ]);
  });
});

describe('MasterCook directions with no blank line above', () => {
  const HEAD = `* Exported from MasterCook *\n\n  Rice\n\nRecipe By     :\nServing Size  : 2\n
  Amount  Measure       Ingredient -- Preparation Method
--------  ------------  --------------------------------\n`;
  const COLUMNS = `  1       cup           rice\n${' '.repeat(24)}Salt\n`;

  it.each([
    [COLUMNS, 'Boil'],
    [COLUMNS, '1. Boil the rice.'],
    ['1 cup rice\nSalt\n', 'Boil the rice.'],
  ])('are steps', async (list, step) => {
    expect(await outlines(`${HEAD}${list}${step}\n\nServe.`)).toMatchObject([
      { ingredients: ['1 cup rice', 'Salt'], steps: [step.replace('1. ', ''), 'Serve.'] },
    ]);
  });
});

it('drops the title that a list was pasted with, but no step that starts like one', async () => {
  const titled = {
    ...SOUP,
    recipeIngredient: ['Ingredients', '2 leeks'],
    recipeInstructions: ['Directions —', 'Chop.'],
  };
  const worded = { ...SOUP, name: 'Other', recipeInstructions: ['Method: chop.', 'Simmer.'] };
  expect(await outlines([titled, worded])).toMatchObject([
    { ingredients: ['2 leeks'], steps: ['Chop.'] },
    { steps: ['Method: chop.', 'Simmer.'] },
  ]);
});

it('reads one digit of minutes after the hours', () => {
  expect(['1 h 5', '1h5', '1 hour 5', '1 Std 5'].map(minutesOf)).toEqual([65, 65, 65, 65]);
  const steps = ['Cuire 1 h 5.', 'Rest 1 hour 2 times.'];
  expect(steps.map((step) => findDurations(step)[0]?.seconds)).toEqual([3900, 3600]);
});
