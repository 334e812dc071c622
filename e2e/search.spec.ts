import type { Page } from '@playwright/test';
import { refreshEntries } from '../functions/src/catalogue/refresh';
import {
  button,
  checkScreen,
  expect,
  goOffline,
  makeBlock,
  makePost,
  makeRecipe,
  makeUser,
  shown,
  stored,
  test,
  uniqueId,
} from './kit';

const uniqueWord = () => `zq${uniqueId().slice(0, 5)}x`;
const lines = (...texts: string[]) =>
  texts.map((text, at) => ({ id: String(at), heading: false, text }));
const box = (page: Page) => page.getByRole('searchbox');
const link = (page: Page, name: string) => page.getByRole('link', { name });
const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

test('reads what is typed, corrects it, filters it and remembers it', async ({ visit }) => {
  const [cook, viewer] = await Promise.all([makeUser({ displayName: 'Malee Sukjai' }), makeUser()]);
  const word = uniqueWord();
  const thai = {
    cuisine: 'thai',
    totalMinutes: 20,
    post: { likeCount: 900, hashtags: [word] },
  } as const;
  await makeRecipe(cook, {
    ...thai,
    title: 'Lime noodles',
    ingredients: lines('rice noodles', '1 lime', 'shiitake'),
  });
  await makeRecipe(cook, {
    ...thai,
    title: 'Satay noodles',
    ingredients: lines('rice noodles', 'peanut butter'),
  });

  const page = await visit(viewer, '/search');
  await expect(shown(page, 'Trending tags')).toBeVisible();
  await box(page).fill(`vegan thai noodles without peanuts under 30 min ${word}`);
  await expect(page.getByRole('link')).toHaveText([/Lime noodles.*Vegan: not tagged/]);
  await box(page).press('Enter');
  await checkScreen(page, 'search-results');
  await button(page, 'Remove Without peanut').click();
  await expect(box(page)).toHaveValue(`vegan thai noodles under 30 min ${word}`);
  await expect(link(page, 'Satay noodles')).toBeVisible();
  await button(page, 'Remove Thai').click();
  await button(page, 'Search as words').click();
  await expect(box(page)).toHaveValue(/thai/);
  await expect(button(page, 'Remove Thai')).toBeHidden();

  await box(page).fill(`${word} nodles`);
  await expect(shown(page, 'Corrected “nodles” to “noodles”')).toBeVisible();
  await box(page).fill(`${word} doodles`);
  await expect(shown(page, 'These come closest')).toBeVisible();
  await expect(link(page, 'Lime noodles')).toContainText('No match for “doodles”');
  await checkScreen(page, 'search-closest');
  await button(page, `Search for “${word} noodles”`).click();
  await expect(link(page, 'Lime noodles')).not.toContainText('No match');
  await box(page).fill(`${word} li`);
  await expect(button(page, 'Recipe: Lime noodles')).toBeVisible();
  await checkScreen(page, 'search-typing');
  await button(page, 'Ingredient: lime').click();
  await expect(box(page)).toHaveValue(`${word} lime`);

  await button(page, 'Filters').click();
  await page.getByRole('textbox', { name: 'Without ingredients' }).fill('mushr');
  await checkScreen(page, 'search-filters');
  await button(page, 'Add mushroom').click();
  await page.getByRole('textbox', { name: 'Creators' }).fill(cook.handle);
  await button(page, `Add @${cook.handle}`).click();
  await button(page, 'Show results').click();
  await expect(page).toHaveURL(/without=mushroom/);
  await page.reload();
  await expect(shown(page, '“Lime noodles” is left out')).toBeVisible();
  await checkScreen(page, 'search-nothing');
  await button(page, 'Drop “Without mushroom”').click();
  await expect(page).not.toHaveURL(/without=/);
  await button(page, `Remove @${cook.handle}`).click();
  await button(page, 'Save this search').click();

  await tab(page, 'Creators').click();
  await expect(shown(page, 'Cooks Lime noodles')).toBeVisible();
  await button(page, `Follow @${cook.handle}`).click();
  await expect.poll(() => stored(`follows/${viewer.id}_${cook.id}`)).toBeTruthy();
  await button(page, 'New search').click();
  await expect(button(page, `${word} lime`)).toHaveCount(2);
  await expect(shown(page, 'Trending tags')).toBeVisible();
  await checkScreen(page, 'search-start');
  await button(page, `${word} lime`).last().click();
  await expect(link(page, 'Lime noodles')).toBeVisible();
});

test('keeps its place, ignores a slow answer, shows a failure, and works offline', async ({
  visit,
}) => {
  const [cook, viewer] = await Promise.all([makeUser(), makeUser()]);
  const word = uniqueWord();
  await Promise.all(
    Array.from({ length: 13 }, (_, at) =>
      makeRecipe(cook, {
        title: `Loaf ${at + 10}`,
        totalMinutes: at + 10,
        post: { hashtags: [word] },
      }),
    ),
  );
  const { id } = await makePost(cook, { hashtags: [word] });
  const page = await visit(viewer, `/post/${id}`);
  await link(page, `#${word}`).click();
  await expect(box(page)).toHaveValue(`#${word}`);
  await expect(shown(page, '10+ results')).toBeVisible();
  await checkScreen(page, 'search-videos');

  await tab(page, 'Recipes').click();
  await button(page, 'Sort: Relevance').click();
  await page.getByRole('radio', { name: 'Quickest' }).click();
  await expect(page.getByRole('link').first()).toContainText('Loaf 10');
  await link(page, 'Loaf 10').locator('..').getByRole('button').click();
  await expect(async () => {
    await page
      .getByRole('link')
      .last()
      .evaluate((row) => row.scrollIntoView());
    await expect(link(page, 'Loaf 22')).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await link(page, 'Loaf 20').click();
  await expect(shown(page, 'Knead, then rest.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(link(page, 'Loaf 20')).toBeInViewport();

  const held = [];
  await page.context().route('**/searchCatalogue', (route) => {
    const asked = route.request().postData() ?? '';
    if (asked.includes('loaf 11')) return void held.push(route);
    return asked.includes('loaf 13') ? route.abort() : route.continue();
  });
  await box(page).fill(`#${word} loaf 11`);
  await expect.poll(() => held.length).toBe(1);
  await box(page).fill(`#${word} loaf 12`);
  await expect(page.getByRole('link')).toHaveText([/Loaf 12/]);
  await held[0].continue();
  await (await held[0].request().response()).finished();
  await expect(page.getByRole('link')).toHaveText([/Loaf 12/]);
  await box(page).fill(`#${word} loaf 13`);
  await expect(shown(page, 'That didn’t load')).toBeVisible();
  await page.context().unrouteAll();
  await button(page, 'Retry').click();
  await expect(link(page, 'Loaf 13')).toBeVisible();

  await goOffline(page);
  await box(page).fill('flour');
  await expect(shown(page, 'this searches only your cookbook')).toBeVisible();
  await expect(page.getByRole('link')).toHaveText([/Loaf 10.*Has flour/]);
});

test('cooks from the pantry, and keeps to the avoid list everywhere', async ({ visit }) => {
  const [cook, viewer] = await Promise.all([makeUser(), makeUser()]);
  const post = (title: string, ...texts: string[]) =>
    makeRecipe(cook, { title, ingredients: lines(...texts), post: {} });
  await post('Plain omelette', '2 eggs', 'salt', 'chives (optional)');
  await post('Leek frittata', '4 eggs', '1 leek', '50 g feta', '1 courgette');
  const satay = await post('Egg satay', '2 eggs', '3 tbsp peanut butter');

  const page = await visit(viewer, '/search');
  await button(page, 'What can I cook?').click();
  await page.getByRole('checkbox', { name: 'egg', exact: true }).click();
  await page.getByRole('textbox', { name: 'What I have' }).fill('zucchini, nan’s chutney');
  await page.keyboard.press('Enter');
  await checkScreen(page, 'search-pantry');
  await button(page, 'What can I cook?').click();
  await expect(button(page, 'Remove My pantry')).toBeVisible();
  await box(page).fill(`@${cook.handle} eggs`);
  await box(page).press('Enter');
  await expect(page.getByRole('link')).toHaveCount(3);
  await expect(shown(page, 'You have everything')).toBeVisible();
  await expect(shown(page, 'Missing 2: leek, feta')).toBeVisible();
  await checkScreen(page, 'search-what-can-i-cook');
  await button(page, 'Add what Leek frittata needs to the shopping list').click();
  await button(page, 'View list').click();
  await expect(page.getByRole('checkbox', { name: /feta/i })).toBeVisible();
  await button(page, 'Back').click();

  await button(page, 'New search').click();
  await button(page, 'Avoid list').click();
  await page.getByRole('checkbox', { name: 'Peanuts' }).click();
  await checkScreen(page, 'search-avoid-list');
  await page.getByRole('textbox', { name: 'Foods to avoid' }).fill('capers');
  await button(page, 'Back').click();
  await expect(button(page, 'Avoid list: Peanuts +1')).toBeVisible();
  await button(page, `@${cook.handle} eggs · My pantry`).click();
  await expect(page.getByRole('link')).toHaveCount(2);
  await expect
    .poll(() => stored(`searchLists/${viewer.id}`))
    .toMatchObject({
      pantry: ['egg', 'zucchini', 'nan’s chutney'],
      avoidedAllergens: ['peanuts'],
      avoidedFoods: ['caper'],
    });

  await page.goto(`/post/${satay.postId}`);
  await expect(shown(page, 'Contains what you avoid: peanuts')).toBeVisible();
  await checkScreen(page, 'search-feed-warning');
  await link(page, 'Recipe: Egg satay').click();
  await expect(shown(page, 'Knead, then rest.')).toBeVisible();
  await expect(shown(page, 'Contains what you avoid: peanuts')).toBeVisible();
  await checkScreen(page, 'search-recipe-warning');
});

test('someone who is blocked finds nothing of the blocker @check-11', async ({ visit }) => {
  const word = uniqueWord();
  const [blocker, blocked] = await Promise.all([makeUser({ displayName: word }), makeUser()]);
  await makeRecipe(blocker, { title: `${word} stew`, post: {} });
  await refreshEntries('person', [blocker.id]);
  const page = await visit(blocked, `/search?text=${word}&group=creators`);
  await expect(link(page, word)).toBeVisible();
  await makeBlock(blocker, blocked);
  for (const group of ['Recipes', 'Videos', 'Creators']) {
    await tab(page, group).click();
    await expect(shown(page, `No ${group.toLowerCase()} found`)).toBeVisible();
  }
});
