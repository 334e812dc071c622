import { expect, it } from 'vitest';
import { named, opened, outlines } from './kit';

it.each([
  'Shopping list\n\n2 l milk\n6 eggs\n500 g flour',
  'Groceries for Saturday\n- milk\n- eggs\n- 1 kg rice',
  'Liste de courses\n1 l de lait\n6 œufs',
  'قائمة التسوق\n2 كيلو أرز\n6 بيضات',
  'Monday: lentil soup\nTuesday: chicken and rice\nWednesday: fish pie',
  'Week 12\n\nMon\n- pasta\n\nTue\n- Bake the fish from the freezer with some potatoes.\n\nWed\n- eggs',
  'Menú semanal\nLunes: lentejas\nMartes: pollo\nMiércoles: arroz',
])('refuses a menu or a shopping list by name: %j', async (text) => {
  await expect(opened(named('week.txt', text))).rejects.toMatchObject({
    code: 'no-recipe',
    values: { name: 'week.txt' },
  });
});

it.each([
  ['Dressing', '3 tbsp oil\n1 tbsp vinegar'],
  ['Sunday roast rub', 'Shopping list\n2 tsp salt\n1 tsp sun-dried tomato'],
  ['Grocery store cake', '2 eggs\n100 g flour\n\nMix and bake for 20 minutes.'],
  ['Starter', 'Ingredients\n300 g flour\n\nMethod\nMonday: mix.\nTuesday: feed.\nFriday: bake.'],
  ['Trail mix', 'sun-dried tomatoes\nsun-dried figs\nsun-dried apricots\n50 g almonds'],
])('takes %s for a recipe, with or without steps', async (title, text) => {
  expect(await outlines(`${title}\n\n${text}`)).toMatchObject([{ title }]);
});
