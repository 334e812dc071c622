import { expect, it } from 'vitest';
import { named, outlines } from './kit';

const recipesOf = (name, text) => outlines(named(name, text));

const mealMaster = (opening, title, body = '      2    eggs\n\n  Boil.') =>
  `${opening}\n\n      Title: ${title}\n Categories: None\n      Yield: 2 servings\n\n${body}\n\nMMMMM\n\n`;
const OPENING = 'MMMMM----- Recipe via Meal-Master (tm) v8.05';

const masterCook = (program, title) => `   *  Exported from  ${program}  *

   ${title}

Recipe By     :
Serving Size  : 2
Categories    :

  Amount  Measure       Ingredient -- Preparation Method
--------  ------------  --------------------------------
   2                    eggs

Boil.

   - - - - - - - - - - - - - - - - - -

`;

it.each([
  [
    'a.mmf',
    mealMaster(OPENING, 'One') +
      mealMaster('---------- Recipe via Pot Keeper 2', 'Two') +
      mealMaster('MMMMM', 'Three'),
  ],
  [
    'a.mxp',
    masterCook('MasterCook', 'One') + masterCook('Pots', 'Two') + masterCook('MasterCook', 'Three'),
  ],
  [
    'a.md',
    `# Our book\n\n${['One', 'Two', 'Three'].map((title) => `## ${title}\n### Ingredients\n- *2* eggs\n### Method\n1. Boil.\n\n`).join('')}`,
  ],
])('%s gives each recipe under its own title, whoever wrote it', async (name, text) => {
  expect(await recipesOf(name, text)).toMatchObject(
    ['One', 'Two', 'Three'].map((title) => ({ title, ingredients: ['2 eggs'], steps: ['Boil.'] })),
  );
});

it('reads Meal-Master past a rule of dashes, and a part listed among the directions', async () => {
  const body = `      2 c  flour\n\n  Bake.\n\nMMMMM-----ICING-----\n      1 c  sugar\n\n  Stir.\n${'-'.repeat(70)}\n  Freeze.`;
  expect(await recipesOf('a.mmf', mealMaster(OPENING, 'Cake', body))).toMatchObject([
    {
      ingredients: ['2 cups flour', '# ICING', '1 cup sugar'],
      steps: ['Bake.', '# ICING', 'Stir.', 'Freeze.'],
    },
  ]);
});

it('keeps only the words of a link into another app', async () => {
  const record = { title: 'Eggs', ingredients: '1 tsp [harissa](mela://recipe/1)' };
  expect(await recipesOf('a.melarecipe', JSON.stringify(record))).toMatchObject([
    { ingredients: ['1 tsp harissa'] },
  ]);
});

it('makes no recipe of a table of conversions', async () => {
  const table = 'Conversions\n\n1 cup = 240 ml\n1 cup flour = 120 g\n1 tbsp = 15 ml';
  await expect(recipesOf('a.txt', table)).rejects.toThrow();
});
