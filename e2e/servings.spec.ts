import { ingredientLines, makeCollection } from '../functions/test/kit/cookbook';
import { button, checkScreen, expect, makeRecipe, makeUser, shown, stored, test } from './kit';

const choice = (page, name) => page.getByRole('radio', { name, exact: true });
const NOT_SCALED = 'An amount in this step is not scaled';
const STEPS = [
  ['Beat in 4 eggs, one at a time.', 'Beat in 6 eggs, one at a time.'],
  ['Add 500 ml stock, a ladle at a time.', 'Add 750 ml stock, a ladle at a time.'],
  ['Add ¼ tsp each of salt and pepper.', 'Add ⅜ tsp each of salt and pepper.'],
  ['Top each with 1 tbsp cream.', 'Top each with 1 tbsp cream.'],
];

test('steps follow the slider, and the slider follows new servings', async ({ visit }) => {
  const cook = await makeUser();
  const { id } = await makeRecipe(cook, {
    ingredients: ingredientLines('200 g flour'),
    steps: STEPS.map(([text], at) => ({
      id: `s${at}`,
      heading: false,
      text,
      timerSec: null,
      videoSec: null,
    })),
  });
  const page = await visit(cook, `/recipe/${id}`, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const servings = (count) =>
    page.getByText(`${count} servings`, { exact: true }).filter({ visible: true }).first();
  await button(page, 'More servings').click();
  await button(page, 'More servings').click();
  for (const [, scaled] of STEPS) await expect(shown(page, scaled)).toBeVisible();
  await expect(page.getByText(NOT_SCALED)).toHaveCount(1);
  await page.getByText(NOT_SCALED).scrollIntoViewIfNeeded();
  await checkScreen(page, 'servings-steps');

  const onPaper = STEPS.map(([, scaled], at) => (at === 3 ? `${scaled} (Not scaled)` : scaled));
  await button(page, 'More options').click();
  await button(page, 'Share as text').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(onPaper.map((text, at) => `${at + 1}. ${text}`).join('\n'));
  await button(page, 'Print').click();
  await expect(page.frameLocator('iframe[srcdoc]').locator('ol li')).toHaveText(onPaper);

  await page.goto(`/recipe/${id}`);
  await button(page, 'Start cooking').click();
  for (const [at, [, scaled]] of STEPS.entries()) {
    if (at > 0) await button(page, /^Next/).click();
    await expect(shown(page, scaled)).toBeVisible();
  }
  await expect(shown(page, NOT_SCALED)).toBeVisible();

  await page.goto(`/recipe/${id}`);
  await expect(servings(6)).toBeVisible();
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: /^(Servings|Yield|Makes|Serves)/ }).fill('8');
  await button(page, 'Save recipe').click();
  await expect(servings(8)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /200 g flour/ })).toBeVisible();

  await button(page, 'Fewer servings').click();
  await button(page, /^My usual servings/).click();
  await choice(page, '2').click();
  await expect(servings(2)).toBeVisible();
});

test('a sheet asks before it drops a collection’s audience or a day for the log', async ({
  visit,
}) => {
  const cook = await makeUser();
  const collectionId = await makeCollection(cook, 'Dinners', { visibility: 'friends' });
  const { id } = await makeRecipe(cook);
  const page = await visit(cook, `/collection/${collectionId}`);
  await button(page, 'Edit collection').click();
  await choice(page, 'Only me').click();
  await button(page, 'Close').click();
  await button(page, 'Cancel').click();
  await expect(choice(page, 'Only me')).toBeChecked();
  await button(page, 'Save').click();
  await expect
    .poll(() => stored(`collections/${collectionId}`))
    .toMatchObject({ visibility: 'private' });

  await page.goto(`/recipe/${id}`);
  await button(page, /^Cooking log/).click();
  await page.getByRole('dialog').locator('input').fill('2020-05-01');
  await button(page, 'Close').click();
  await expect(button(page, 'Discard')).toBeVisible();
});
