import { describe, expect, it } from 'vitest';
import {
  currentProgress,
  mainFoods,
  movedTimes,
  NO_PROGRESS,
  numbered,
  offeredTimers,
  offeredTimes,
  segmentOf,
  showStep,
  stepIngredients,
} from '.';
import { readIngredientList } from '../recipe-text';

const recipeOf = (list, language = 'en') => ({ ingredients: readIngredientList(list), language });

describe('the ingredients of a step', () => {
  const mentioned = (recipe, text, section = null) =>
    stepIngredients(recipe, { text, section }).map((line) => line.text);
  const gratin = recipeOf(
    '2 eggs\n1 eggplant\n100 g Gruyère\n2 tbsp peanut butter\n50 g butter\noil, for the eggplant\n3 dried zorbles',
  );

  it.each([
    ['Beat an egg.', ['2 eggs']],
    ['Slice the aubergine.', ['1 eggplant']],
    ['Melt the butter and add the cheese.', ['100 g Gruyère', '50 g butter']],
    ['Stir in the peanut butter.', ['2 tbsp peanut butter']],
    ['Crush a zorble.', ['3 dried zorbles']],
    ['Heat the oven.', []],
  ])('%s', (text, lines) => expect(mentioned(gratin, text)).toEqual(lines));

  it('are those of its own group, where that is known', () => {
    const tart = recipeOf('For the pastry:\n100 g butter\nFor the filling:\n30 g butter');
    expect(mentioned(tart, 'Melt the butter.', 'Make the filling')).toEqual(['30 g butter']);
    expect(mentioned(tart, 'Melt the butter.')).toHaveLength(2);
  });

  it.each([
    ['fr', '2 oignons\n200 g de riz', 'Émincez l’oignon.'],
    ['es', '2 cebollas\n200 g de arroz', 'Pica la cebolla.'],
    ['ar', '2 بصل\nكوب أرز', 'يقطع البصل.'],
  ])('are found in %s', (language, list, text) => {
    expect(mentioned(recipeOf(list, language), text)).toEqual([list.split('\n')[0]]);
  });
});

describe('a step, doubled', () => {
  it.each([
    ['Add 100 g of the flour and 2 eggs.', 'Add 200 g of the flour and 4 eggs.'],
    ['Boil 1 cup (240 ml) of water for 5 minutes.', 'Boil 2 cups (480 ml) of water for 5 minutes.'],
    ['Add 100 g / 4 oz sugar.', 'Add 200 g / 8 oz sugar.'],
    ['Beat two eggs with 1 cinnamon stick.', 'Beat 4 eggs with 2 cinnamon sticks.'],
    ['Ajoutez 20 cl de lait.', 'Ajoutez 40 cl de lait.'],
    ['Beat in 4 eggs, one at a time.', 'Beat in 8 eggs, one at a time.'],
    ['Whisk in 3 eggs one at a time.', 'Whisk in 6 eggs one at a time.'],
    ['Add 500 ml stock, a ladle at a time.', 'Add 1000 ml stock, a ladle at a time.'],
    ['Add ¼ tsp each of salt and pepper.', 'Add ½ tsp each of salt and pepper.'],
    [
      'Fry in 2 tbsp oil for 3 minutes on each side.',
      'Fry in 4 tbsp oil for 3 minutes on each side.',
    ],
    ['Add 1 cup rice and stir every 5 minutes.', 'Add 2 cups rice and stir every 5 minutes.'],
    ['Añade 3 huevos, uno por uno.', 'Añade 6 huevos, uno por uno.'],
    ['Cuece 200 g de arroz por 15 minutos.', 'Cuece 400 g de arroz por 15 minutos.'],
    ['Incorporez 3 œufs un par un.', 'Incorporez 6 œufs un par un.'],
    [
      'Versez 40 cl de bouillon, une louche à la fois.',
      'Versez 80 cl de bouillon, une louche à la fois.',
    ],
    ['أضيفي 3 بيضات.', 'أضيفي 6 بيضات.'],
    ['أضيفي 200 غرام دقيق، ملعقة في كل مرة.', 'أضيفي 400 غرام دقيق، ملعقة في كل مرة.'],
  ])('scales the food in "%s"', (typed, text) => {
    expect(showStep(typed, { times: 2 })).toMatchObject({ text, notScaled: false });
  });

  it.each([
    'Bake for 25 minutes at 180°C in a 20 cm tin.',
    'Fold in half the flour and 1/3 of the cheese.',
    'Add the eggs one at a time, then make a sauce.',
    'Turn 3 times, at gas mark 4.',
    'Pour into a 2 litre dish.',
    'Grease a 900 g tin with butter.',
    'Fill them 3/4 full, and cut in half.',
    'Cut into 8 pieces.',
    'Cut the ginger into 2-inch pieces.',
    'Cut into 1 cm cucumber slices.',
    'Bring 1 inch of water to the boil.',
    'Line a 9-inch cake tin with a 12-inch piece of foil.',
    'Use 2 forks, and keep 2 to 3 days.',
    'Use 180 for a fan oven.',
    'Use a 20 cm tin.',
    'Add one at a time.',
    'Grease 12 muffin cups and a 1 tbsp cookie scoop.',
    'Verser la moitié de l’huile.',
  ])('leaves "%s" alone', (text) => {
    expect(showStep(text, { times: 2 })).toMatchObject({ text, notScaled: false });
  });

  it.each([
    'Set aside 100 ml for later.',
    'Top with 1 slice of ham.',
    'Use 1 tbsp. oil for each pancake.',
    'Add the flour, 1 cup at a time.',
    'Crack in an egg.',
    'Add one sausage and stir.',
    'Add 2 bowls of rice.',
    'Add 2 x 400g tins tomatoes.',
    'Tip in the 400 g tin of beans.',
    'Squeeze in half a lemon.',
    'Crush 2/3 cloves of garlic.',
    'Add a couple of tomatoes.',
    'Throw in 4 zorbles.',
    'Add ½ teskje olje.',
    'Add the remaining cup of water.',
    'Mince 2 of the garlic cloves.',
    'Grate half of an onion.',
    'Divide into 12 balls.',
    'Beat the eggs (3).',
    'Grate a 2-inch piece of ginger.',
    'Add a 5 cm (2 in) knob of fresh ginger.',
    'Drop in a 3-inch cinnamon stick.',
    'Râpez 2 cm de gingembre.',
    'Use 3 for the top.',
    'Hull the berries and set aside two.',
    'Keep one for the garnish.',
    'Reserva 4 para decorar.',
    'Pon 20 g de queso en cada tortilla.',
    'Mettez 1 c. à soupe de sucre par ramequin.',
    'ضعي ملعقتين من الحشوة في كل قطعة.',
    'أضيفي بيضة.',
  ])('marks "%s"', (text) => {
    expect(showStep(text, { times: 2 })).toMatchObject({ text, notScaled: true });
  });
});

it('offers the author’s timer and those in the text, but not how long a dish keeps', () => {
  const text = 'Fry 5 minutes, turn, fry 5 minutes and rest 10 min. It keeps 3 days.';
  expect(offeredTimers({ text, timerSec: 600 })).toEqual([600, 300]);
});

it('loops from a step’s moment to the next moment in the video', () => {
  const steps = [20, null, 5, 40, 99].map((videoSec) => ({ videoSec }));
  expect(steps.map((step) => segmentOf(step, steps, 60))).toEqual([
    { startSec: 20, endSec: 40 },
    null,
    { startSec: 5, endSec: 20 },
    { startSec: 40, endSec: 60 },
    null,
  ]);
});

it('numbers lines across their headings', () => {
  expect(numbered(recipeOf('1 egg\nSauce:\n1 lime').ingredients)).toMatchObject([
    { number: 1, section: null },
    { number: 2, section: 'Sauce' },
  ]);
});

it('scales only to what the scaler offers', () => {
  expect([1.5, 1.3, 99, 0.01, NaN, -1].map((times) => offeredTimes(4, times))).toEqual([
    1.5, 1.25, 3, 0.25, 1, 1,
  ]);
  expect(offeredTimes(null, 2.2)).toBe(2);
});

it('keeps progress overnight, but not for a week', () => {
  const progress = { times: 2, tickedIds: ['a'], stepId: 'b', changedAt: 0 };
  expect(currentProgress(progress, 86_400_000)).toBe(progress);
  expect(currentProgress(progress, 7 * 86_400_000)).toBe(NO_PROGRESS);
});

it('forgets the scaler once the recipe’s servings or my usual ones change', () => {
  const moved = { ...NO_PROGRESS, times: 1.5, movedFrom: { own: 4, usual: null } };
  expect(movedTimes(moved, { own: 4, usual: null })).toBe(1.5);
  expect(movedTimes(moved, { own: 4, usual: 2 })).toBeNull();
  expect(movedTimes(moved, { own: 8, usual: null })).toBeNull();
  expect(movedTimes({ ...NO_PROGRESS, times: 2 }, { own: 4, usual: null })).toBe(2);
});

it('offers searches for the foods that are not staples', () => {
  expect(mainFoods(recipeOf('salt\n2 leeks\nwater\n1 leek'))).toEqual(['leek']);
});
