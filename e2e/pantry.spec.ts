import { searchCatalogue } from '@cooking/core/search';
import type { Page } from '@playwright/test';
import { refreshEntries } from '../functions/src/catalogue/refresh';
import { ingredientLines } from '../functions/test/kit/cookbook';
import { PARALLEL_CALLS } from '../scripts/local/environment';
import {
  button,
  callAs,
  checkScreen,
  expect,
  makeFollow,
  makePost,
  makeRecipe,
  makeUser,
  shown,
  stored,
  test,
  uniqueId,
} from './kit';

const uniqueWord = () => `zq${uniqueId().slice(0, 5)}x`;

const box = (page: Page) => page.getByRole('searchbox');
const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const link = (page: Page, name: string) => page.getByRole('link', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

// A server's first search builds its index, which on a busy machine outlasts the app's patience.
test.beforeAll(async () => {
  const someone = await makeUser();
  const search = () => callAs(someone, searchCatalogue, { query: { text: 'chiken' } });
  await Promise.all(Array.from({ length: PARALLEL_CALLS }, search));
});

test('says what a pantry really lacks, and shops for the recipe’s own lines', async ({ visit }) => {
  const [cook, viewer] = await Promise.all([makeUser(), makeUser()]);
  const post = (title: string, ...texts: string[]) =>
    makeRecipe(cook, { title, ingredients: ingredientLines(...texts), post: {} });
  await post('Quesadilla', '100 g cheese', '2 tortillas');
  await post('Fried liver', '1 lb Beef Liver', '1 egg', 'Aluminium foil');
  await post('Ravioli', '2 eggs', '250 g ricotta', 'A rolling pin');
  await post('Cheese toast', '2 slices bread', '50 g cheese', 'A baking dish');

  const page = await visit(viewer, '/pantry');
  await field(page, 'What I have').fill('cheese, bread, egg, beef, cottage cheese');
  await page.keyboard.press('Enter');
  await button(page, 'What can I cook?').click();
  await box(page).fill(`@${cook.handle}`);
  await box(page).press('Enter');
  await expect(page).toHaveURL(/text=/);
  await tab(page, 'Recipes').click();
  await expect(page.getByRole('link').first()).toContainText('Cheese toast');
  await expect(page.getByText('You have everything')).toHaveCount(1);
  await expect(shown(page, 'Missing 1: ricotta')).toBeVisible();
  await expect(shown(page, 'You have cottage cheese, which can replace ricotta')).toBeVisible();
  await expect(shown(page, 'Missing 1: tortilla')).toBeVisible();
  await expect(shown(page, /Missing 1: beef liver$/i)).toBeVisible();
  await checkScreen(page, 'pantry-substitute');

  await button(page, 'Add what Fried liver needs to the shopping list').click();
  await button(page, 'View list').click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await expect(page.getByRole('checkbox')).toHaveAccessibleName(/1 lb.*liver|liver.*1 lb/is);
});

test('reads a cook’s name and a typo, and keeps or clears what is half typed', async ({
  visit,
}) => {
  const surname = uniqueWord();
  const [luke, other, viewer] = await Promise.all([
    makeUser({ displayName: `Luke ${surname}` }),
    makeUser(),
    makeUser(),
  ]);
  const ingredients = ingredientLines('1 chicken', '1 onion', '100 g mushrooms');
  await makeRecipe(luke, { title: 'Sunday chicken', ingredients, post: {} });
  await makeRecipe(other, { title: 'Monday chicken', ingredients, post: {} });
  await refreshEntries('person', [luke.id, other.id]);

  const page = await visit(viewer, '/search');
  await box(page).fill(`luke ${surname} chicken`);
  await box(page).press('Enter');
  await expect(page.getByRole('link')).toHaveText([/Sunday chicken/]);
  await expect(button(page, `Remove @${luke.handle}`)).toBeVisible();
  await checkScreen(page, 'pantry-named-creator');
  await box(page).fill(`ceboya chanpiñones de luke ${surname}`);
  await expect(shown(page, /“ceboya, chanpiñones” to “cebolla, champiñ/)).toBeVisible();
  await expect(page.getByRole('link')).toHaveText([/Sunday chicken/]);
  await box(page).fill(`chicken by luke ${surname}`);
  await box(page).press('Enter');
  await expect(shown(page, 'Corrected')).toBeHidden();
  await button(page, `Remove @${luke.handle}`).click();
  await expect(box(page)).toHaveValue('chicken');
  await expect(button(page, `Remove @${luke.handle}`)).toBeHidden();

  await button(page, 'Filters').click();
  await field(page, 'With ingredients').fill('tom');
  await field(page, 'Creators').fill(other.handle);
  await button(page, 'Clear').click();
  await expect(field(page, 'With ingredients')).toHaveValue('');
  await field(page, 'Creators').fill(`@${luke.handle}`);
  await page.keyboard.press('Enter');
  await expect(field(page, 'Creators')).toHaveValue('');
  await button(page, 'Show results').click();
  await expect(page.getByRole('link')).toHaveText([/Sunday chicken/]);
  await expect(page).not.toHaveURL(/with=/);
  await button(page, 'Save this search').click();

  await button(page, `Remove @${luke.handle}`).click();
  await button(page, 'Filters').click();
  await field(page, 'With ingredients').fill('mushr');
  await field(page, 'Creators').fill(other.handle);
  await button(page, 'Show results').click();
  await expect(page.getByRole('link')).toHaveText([/Monday chicken/]);
  await button(page, 'Remove With mushroom').click();
  await button(page, 'Save this search').click();
  await button(page, 'New search').click();
  for (const { handle } of [luke, other]) {
    await expect(button(page, `chicken · @${handle}`).first()).toBeVisible();
  }
});

test('finds a recipe under each cuisine, and not under a time that it exceeds', async ({
  visit,
}) => {
  const cook = await makeUser();
  const slow = await makeRecipe(cook, {
    title: 'Slow lentils',
    cuisine: 'mediterranean',
    moreCuisines: ['lebanese'],
    totalMinutes: 10,
    steps: [{ ...ingredientLines('Simmer for 2 hours.')[0], timerSec: null, videoSec: null }],
    post: {},
  });
  await makeRecipe(cook, { title: 'Quick salad', cuisine: 'lebanese', totalMinutes: 10, post: {} });

  const search = `/search?creator=${cook.id}&cuisine=lebanese`;
  const page = await visit(cook, `${search}&minutes=15`);
  await expect(page.getByRole('link')).toHaveText([/Quick salad.*10 min/]);
  await button(page, 'Remove Up to 15 min').click();
  await expect(link(page, 'Slow lentils')).toContainText('Lebanese');
  await expect(link(page, 'Slow lentils')).not.toContainText('10 min');
  await link(page, 'Slow lentils').click();
  await expect(shown(page, 'At least 2 h')).toBeVisible();
  await expect(link(page, 'Lebanese')).toBeVisible();

  await page.goto(`/recipe/${slow.id}/edit`);
  await button(page, 'Add another cuisine').click();
  await page.getByRole('radio', { name: 'Turkish' }).click();
  await button(page, 'Mediterranean').click();
  await page.getByRole('radio', { name: 'None' }).click();
  await button(page, 'Turkish').scrollIntoViewIfNeeded();
  await checkScreen(page, 'pantry-cuisines');
  await button(page, 'Save recipe').click();
  await expect
    .poll(() => stored(`recipes/${slow.id}`))
    .toMatchObject({ cuisine: 'lebanese', moreCuisines: ['turkish'] });
  await page.goto(search.replace('lebanese', 'turkish'));
  await expect(page.getByRole('link')).toHaveText([/Slow lentils/]);
  await page.goto('/cookbook');
  await expect(link(page, 'Quick salad, 10 min')).toBeVisible();
  await expect(link(page, 'Slow lentils')).toBeVisible();
});

test('comes back to the same feed from a hashtag deep in the stack', async ({ visit }) => {
  const [cook, viewer] = await Promise.all([makeUser(), makeUser()]);
  const word = uniqueWord();
  await makeFollow(viewer, cook);
  await makePost(cook, { caption: 'Deep dish', hashtags: [word] });

  const page = await visit(viewer, '/');
  await tab(page, 'Following').click();
  const feedPost = page.getByRole('article').filter({ hasText: 'Deep dish' });
  await feedPost.evaluate((post) => post.setAttribute('data-seen', ''));
  await feedPost.getByRole('link', { name: cook.handle }).first().click();
  await page.getByRole('link', { name: 'Deep dish' }).click();
  await expect(page).toHaveURL(/\/post\//);
  await link(page, `#${word}`).click();
  await expect(box(page)).toHaveValue(`#${word}`);
  await page.goBack();
  await link(page, `#${word}`).click();
  await tab(page, 'Home').click();
  await expect(page.locator('[data-seen]')).toBeVisible();
  await expect(tab(page, 'Following')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('tab', { name: 'Home', includeHidden: true })).toHaveCount(1);
  await expect(page).toHaveURL(/\/$/);
});
