import { makeSave } from '../functions/test/kit/cookbook';
import {
  button,
  checkScreen,
  db,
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
const choice = (page, name) => page.getByRole('radio', { name, exact: true });
const ticksOf = async (cook, { id }) =>
  Object.values((await stored(`accounts/${cook.id}/shopping/${id}`))?.ticks ?? {}).filter(Boolean);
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
  await button(page, 'Details of Onion').click();
  await button(page, 'Remove from the list').click();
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
    .poll(() => ticksOf(cook, crepes))
    .toEqual([{ round: 0, text: '2 eggs, beaten', times: 1, mark: 'bought' }]);
  const tablet = await visit(cook, '/shopping-list');
  await expect(item(tablet, 'Eggs, 8')).toBeChecked();
  await checkScreen(tablet, 'shopping-list');
  await button(tablet, 'Pound cake').click();
  await choice(tablet, '2').click();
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

test('a list follows corrections and servings on two devices, and keeps its ticks', async ({
  visit,
}) => {
  const [cook, author] = await Promise.all([makeUser(), makeUser()]);
  const [flan, stew] = await Promise.all([
    makeRecipe(cook, {
      title: 'Flan',
      ingredients: lines(
        '2 eggs',
        '100 g sugar',
        '200 g chocolate, dark',
        'salt and pepper',
        '600 g spaghetti',
      ),
    }),
    makeRecipe(author, {
      title: 'Odd stew',
      post: {},
      ingredients: lines(
        '100 g chocolate, white',
        'Spaghetti',
        '½ tsp black pepper',
        'salt',
        '1 can chickpeas',
        '½ lb beef',
        'aluminium foil',
      ),
    }),
  ]);
  await makeSave(cook, flan);
  const tablet = await visit(cook, '/search');
  const phone = await visit(cook, `/recipe/${stew.id}`);
  await button(phone, 'More servings').click();
  await button(phone, 'Add to shopping list').click();
  await expect.poll(() => stored(`accounts/${cook.id}/shopping/${stew.id}`)).toBeDefined();
  await phone.goto(`/recipe/${flan.id}`);
  await button(phone, 'Add to shopping list').click();
  await button(phone, 'View list').click();
  await phone.getByLabel('Add an item').fill('sugar');
  await phone.keyboard.press('Enter');
  const ITEMS = [
    'Beef, 10 oz',
    'Chickpeas, 2 cans',
    'Chocolate, dark, 200 g',
    'Chocolate, white, 130 g',
    'Eggs, 2',
    'Pepper, ⅝ tsp, and more',
    'Salt',
    'Spaghetti, 600 g, and more',
    'Sugar',
    'Sugar, 100 g',
  ];
  const labels = (page) => () =>
    page.getByRole('checkbox').evaluateAll((boxes) => boxes.map((box) => box.ariaLabel).sort());
  await expect.poll(labels(phone)).toEqual(ITEMS);
  await checkScreen(phone, 'shopping-merged');
  await button(phone, 'Details of Spaghetti').click();
  await expect(phone.getByRole('dialog').getByRole('link')).toHaveCount(2);
  await expect(phone.getByRole('link', { name: '600 g spaghetti, Flan' })).toBeVisible();
  await checkScreen(phone, 'shopping-item');
  await button(phone, 'Close').click();

  // The tablet has never shown the list.
  await goOffline(tablet);
  await tablet.goto('/shopping-list');
  await expect.poll(labels(tablet)).toEqual(ITEMS);
  await button(tablet, 'Flan').click();
  await choice(tablet, '8').click();
  await button(tablet, 'Close').click();
  await item(phone, 'Eggs, 2').click();
  await expect.poll(() => ticksOf(cook, flan)).toHaveLength(1);
  await goOnline(tablet);
  for (const device of [phone, tablet]) {
    await expect(item(device, 'Sugar, 200 g')).toBeVisible();
    await expect(device.getByRole('checkbox', { name: 'Eggs, 2', checked: true })).toBeVisible();
    await expect(device.getByRole('checkbox', { name: 'Eggs, 2', checked: false })).toBeVisible();
  }
  await item(tablet, 'Sugar, 200 g').click();
  await expect(item(phone, 'Sugar, 200 g')).toBeChecked();

  await button(phone, 'More options').click();
  await button(phone, 'Clear ticked items').click();
  await button(phone, 'Flan').click();
  await choice(phone, '12').click();
  await expect(item(tablet, 'Sugar, 100 g')).not.toBeChecked();
  await expect(item(tablet, 'Eggs, 4')).not.toBeChecked();

  await phone.goto(`/recipe/${flan.id}`);
  await button(phone, 'Edit').click();
  await phone.getByRole('textbox', { name: 'Ingredient 1', exact: true }).fill('5 eggs');
  await button(phone, 'Save recipe').click();
  await expect(item(tablet, 'Eggs, 13')).toBeVisible();
  await button(phone, 'Add to shopping list').click();
  await expect(item(tablet, 'Eggs, 3')).not.toBeChecked();
  await expect(item(tablet, 'Eggs, 2')).toBeChecked();

  // Someone else's recipe, which is in no cookbook of mine.
  await db
    .doc(`recipes/${stew.id}`)
    .update({ ingredients: lines('4 leeks'), updatedAt: new Date() });
  await tablet.reload();
  await expect(item(tablet, 'Leeks, 5')).toBeVisible();
});

test('a pantry result’s cart adds the missing lines to what is listed', async ({ visit }) => {
  const [cook, author] = await Promise.all([makeUser(), makeUser()]);
  const recipe = await makeRecipe(author, {
    title: 'Liver fry',
    post: {},
    ingredients: lines('1 lb Beef Liver', '2 eggs', '2 leeks'),
  });
  const { id } = recipe;
  await makeSave(cook, recipe);
  const page = await visit(cook, '/search');
  await button(page, 'What can I cook?').click();
  await page.getByRole('checkbox', { name: 'egg', exact: true }).click();
  await button(page, 'What can I cook?').click();
  await page.getByRole('searchbox').fill(`@${author.handle} liver`);
  await page.keyboard.press('Enter');
  const cart = button(page, 'Add what Liver fry needs to the shopping list');
  const tablet = await visit(cook, '/shopping-list');

  await cart.click();
  await expect(item(tablet, 'Beef Liver, 1 lb')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(tablet, 'Nothing to buy yet')).toBeVisible();

  await tablet.goto(`/recipe/${id}`);
  await button(tablet, 'More servings').click();
  await button(tablet, 'More servings').click();
  await button(tablet, 'Add to shopping list').click();
  await button(tablet, 'View list').click();
  await item(tablet, 'Leeks, 3').click();
  await button(tablet, 'Details of Beef Liver').click();
  await button(tablet, 'Remove from the list').click();
  await expect.poll(() => ticksOf(cook, { id })).toHaveLength(2);
  await expect(async () => {
    await cart.click();
    await expect(item(tablet, 'Beef Liver, 1½ lb')).toBeVisible({ timeout: 3000 });
  }).toPass();
  await expect(item(tablet, 'Leeks, 3')).toBeChecked();
  await expect(item(tablet, 'Eggs, 3')).toBeVisible();
});

test('a device that never had the list says so offline, and then has all of it', async ({
  visit,
}) => {
  const cook = await makeUser();
  await db.doc(`accounts/${cook.id}/shopping/typed`).set({ v: 1, text: 'napkins', marks: {} });
  const page = await visit(cook, 'about:blank');
  await page
    .context()
    .route(/Listen\/channel/, (route) =>
      route.request().postData()?.includes('shopping') ? route.abort() : route.continue(),
    );
  await page.goto('/shopping-list');
  await page.getByLabel('Add an item').waitFor();
  await goOffline(page);
  await page.getByLabel('Add an item').fill('candles');
  await page.keyboard.press('Enter');
  const notice = shown(page, 'This is only what you added on this device');
  await expect(notice).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(1);

  await page.context().unrouteAll();
  await goOnline(page);
  await expect(item(page, 'Napkins')).toBeVisible({ timeout: 30_000 });
  await expect(item(page, 'Candles')).toBeVisible();
  await expect(notice).toBeHidden();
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
