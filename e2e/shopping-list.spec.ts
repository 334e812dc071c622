import {
  button,
  checkScreen,
  expect,
  goOffline,
  goOnline,
  makeRecipe,
  makeUser,
  shown,
  stored,
  test,
} from './kit';

const lines = (...texts: string[]) =>
  texts.map((text, index) => ({ id: `i${index}`, heading: false, text }));
const item = (page, name: string) => page.getByRole('checkbox', { name, exact: true });
const copied = (page) => page.evaluate(() => navigator.clipboard.readText());
const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

test('recipes add up on a list that works offline and reaches another device', async ({
  visit,
}) => {
  const cook = await makeUser();
  const [cake, crepes] = await Promise.all([
    makeRecipe(cook, {
      title: 'Pound cake',
      ingredients: lines('200 g flour', '4 eggs', '200 g butter'),
    }),
    makeRecipe(cook, {
      title: 'Onion crêpes',
      ingredients: lines('1 kg flour', '2 eggs, beaten', '1 onion'),
    }),
  ]);
  const page = await visit(cook, '/shopping-list', CLIPBOARD);
  await expect(shown(page, 'Nothing to buy yet')).toBeVisible();
  await checkScreen(page, 'shopping-empty');

  await page.goto(`/recipe/${cake.id}`);
  await button(page, 'More servings').click();
  await button(page, 'More servings').click();
  await button(page, 'Add to shopping list').click();
  await expect.poll(() => stored(`accounts/${cook.id}/shopping/${cake.id}`)).toBeDefined();
  await page.goto(`/recipe/${crepes.id}`);
  await button(page, 'Add to shopping list').click();
  await button(page, 'Add to shopping list').click();
  await button(page, 'View list').click();
  await expect(item(page, 'Flour, 1.3 kg')).toBeVisible();

  await goOffline(page);
  await item(page, 'Eggs, 8').click();
  await page.getByLabel('Add an item').fill('birthday candles');
  await page.keyboard.press('Enter');
  await button(page, 'Remove Onion').click();
  await expect(item(page, 'Onion, 1')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(item(page, 'Onion, 1')).toBeVisible();
  await page.reload();
  await expect(item(page, 'Eggs, 8')).toBeChecked();
  await button(page, 'Share as text').click();
  await expect
    .poll(() => copied(page))
    .toMatch(
      /^Shopping list\n\nVegetables\n- onion: 1\n[^]*- flour: 1.3 kg\n[^]*- birthday candles$/,
    );

  await goOnline(page);
  await expect
    .poll(() => stored(`accounts/${cook.id}/shopping/${crepes.id}`))
    .toMatchObject({ marks: { 1: 'bought', 2: 'needed' } });
  const tablet = await visit(cook, '/shopping-list');
  await expect(item(tablet, 'Eggs, 8')).toBeChecked();
  await checkScreen(tablet, 'shopping-list');
  await button(tablet, 'Pound cake').click();
  await tablet.getByRole('radio', { name: '2', exact: true }).click();
  await checkScreen(tablet, 'shopping-recipe');
  await button(tablet, 'Close').click();
  await expect(item(tablet, 'Butter, 100 g')).toBeVisible();
  await button(tablet, 'More options').click();
  await button(tablet, 'Clear ticked items').click();
  await expect(shown(tablet, 'In the basket')).toBeHidden();
  await button(tablet, 'More options').click();
  await button(tablet, 'Clear the list').click();
  await expect(shown(tablet, 'Nothing to buy yet')).toBeVisible();
});

test('one recipe leaves as text or a printed page, with its words kept as words', async ({
  visit,
}) => {
  const cook = await makeUser();
  const title = 'Fish <b>&</b> chips';
  const { id } = await makeRecipe(cook, { title });
  const page = await visit(cook, `/recipe/${id}`, CLIPBOARD);
  await button(page, 'More servings').click();
  await button(page, 'More options').click();

  await button(page, 'Share as text').click();
  await expect
    .poll(() => copied(page))
    .toContain(`${title}\n5 servings · Total time: 25 min\n\nIngredients\n- 250 g flour`);
  await button(page, 'Print').click();
  const printed = page.frameLocator('iframe[srcdoc]');
  await expect(printed.locator('h1')).toHaveText(title);
  await expect(printed.locator('li').first()).toHaveText('250 g flour');
});
