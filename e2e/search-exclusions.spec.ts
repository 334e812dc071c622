import type { Page } from '@playwright/test';
import { ingredientLines, makeSave } from '../functions/test/kit/cookbook';
import {
  button,
  checkScreen,
  db,
  expect,
  goOffline,
  makeRecipe,
  makeUser,
  shown,
  stored,
  test,
  type Someone,
} from './kit';

const box = (page: Page) => page.getByRole('searchbox');
const link = (page: Page, name: string) => page.getByRole('link', { name });
const section = (page: Page, count: number) => button(page, `Check the label (${count})`);

const oneStep = (text: string) => [
  { id: 'step', heading: false, text, timerSec: null, videoSec: null },
];

/** Each is a title, its lines and whatever else sets it apart. */
const DISHES = [
  ['Leek soup', ['2 leeks', '1 potato']],
  ['Baked salmon', ['2 salmon fillets', '1 lemon']],
  [
    'Vegan garlic pasta',
    ['12 oz spaghetti (or pasta of choice)', '1 tsp xantham gum (optional)', '2 cloves garlic'],
  ],
  ['Omelette', ['3 eggs']],
  ['Sunday chops', ['4 porkchops']],
  ['Harbour stew', ['500 g anglerfish']],
  ['Candy bake', ['2 Snickers bars']],
  ['Power balls', ['3 tbsp PB', '6 dates']],
  ['Autumn salad', ['50 g wallnuts', '1 pear']],
  ['Walnut shortbread', ['200 g flour', '100 g sugar']],
  ['Pear crumble', ['2 pears'], { description: 'With a crust of toasted pecans.' }],
  ['Plum tart', ['6 plums'], { post: { caption: 'Loaded with pistachios' } }],
  [
    'Sugar biscuits',
    ['200 g flour'],
    { diets: ['nut-free'], steps: oneStep('Sprinkle with chopped almonds.') },
  ],
  ['Mystery rice', ['200 g rice', '2 tbsp zorblat']],
] as const;

async function publish(cook: Someone) {
  const made = await Promise.all(
    DISHES.map(([title, lines, rest]) =>
      makeRecipe(cook, {
        title,
        ingredients: ingredientLines(...lines),
        steps: oneStep('Cook, then rest.'),
        post: {},
        ...rest,
      }),
    ),
  );
  return Object.fromEntries(made.map((recipe) => [recipe.title, recipe]));
}

async function expectTitles(page: Page, titles: string[]) {
  const listed = () =>
    page
      .getByRole('link')
      .evaluateAll((links) => links.map((one) => one.ariaLabel.split(',')[0]).sort());
  await expect.poll(listed).toEqual([...titles].sort());
}

const TALL = { viewport: { width: 390, height: 2200 } };
const WITHOUT_NUTS = [
  'Leek soup',
  'Baked salmon',
  'Vegan garlic pasta',
  'Omelette',
  'Sunday chops',
  'Harbour stew',
];

test('every way of refusing a food lists the sure, then the doubtful, and never the rest', async ({
  visit,
}) => {
  const [cook, viewer] = await Promise.all([makeUser(), makeUser()]);
  const { 'Plum tart': tart, 'Sugar biscuits': biscuits } = await publish(cook);
  const search = `/search?creator=${cook.id}`;
  const page = await visit(viewer, `${search}&text=no+nuts`, TALL);
  for (const text of ['no nuts', 'nut-free', 'without nuts']) {
    await box(page).fill(text);
    await box(page).press('Enter');
    await expect(page).toHaveURL(new RegExp(`text=${encodeURIComponent(text)}`));
    await expectTitles(page, [...WITHOUT_NUTS, 'Mystery rice']);
  }
  await expect(section(page, 1)).toHaveAttribute('aria-expanded', 'true');
  await expect(page.getByRole('link').last()).toContainText(/Mystery rice.*2 tbsp zorblat/);

  await page.setViewportSize({ width: 390, height: 844 });
  await button(page, '1 more with a label to check').click();
  await expectTitles(page, ['Mystery rice']);
  await checkScreen(page, 'outcomes-doubtful');
  await page.setViewportSize(TALL.viewport);

  await box(page).fill('egg-f');
  await button(page, 'Diet: Egg-free').click();
  await expect(link(page, 'Leek soup')).toBeVisible();
  await expect(link(page, 'Omelette')).toBeHidden();
  await expect(shown(page, /Has egg/)).toBeHidden();
  for (const [text, food] of [
    ['sunday meat-free', 'Sunday chops'],
    ['chops no pork', 'Sunday chops'],
  ]) {
    await box(page).fill(text);
    await expect(shown(page, `“${food}” is left out`)).toBeVisible();
    await expectTitles(page, []);
  }
  await page.goto(`${search}&text=stew&without=fish`);
  await expect(shown(page, /500 g anglerfish/)).toBeVisible();
  await expectTitles(page, []);
  await page.goto(`${search}&text=pasta&diet=vegan`);
  await expectTitles(page, ['Vegan garlic pasta']);
  await expect(button(page, /^Check the label/)).toBeHidden();

  await page.setViewportSize({ width: 390, height: 844 });
  await button(page, 'New search').click();
  await button(page, 'Avoid list').click();
  const field = page.getByRole('textbox', { name: 'Foods to avoid' });
  await field.fill('nut allergy');
  await field.press('Enter');
  await expect(shown(page, /“nut allergy” is read as: .*tree nuts/)).toBeVisible();
  await field.fill('quixberry');
  await field.press('Enter');
  await expect(page.getByRole('alert')).toContainText('“quixberry” was not understood');
  await checkScreen(page, 'outcomes-avoid-list');
  await button(page, 'Keep as words').click();
  await expect(shown(page, /only these words are looked for/)).toBeVisible();
  await button(page, 'Remove quixberry').click();
  await expect
    .poll(() => stored(`searchLists/${viewer.id}`))
    .toMatchObject({ avoidedFoods: ['nut allergy'] });

  await page.goto(`${search}&text=rice`);
  await expect(section(page, 1)).toHaveAttribute('aria-expanded', 'false');
  await expectTitles(page, []);
  await section(page, 1).click();
  await expect(link(page, 'Mystery rice')).toContainText('2 tbsp zorblat');
  await box(page).fill('baked salmon');
  await expectTitles(page, ['Baked salmon']);
  await box(page).fill('sugar biscuits');
  await box(page).press('Enter');
  await expect(shown(page, '“Sugar biscuits” is left out')).toBeVisible();
  await expect(shown(page, /Sprinkle with chopped almonds/)).toBeVisible();
  await checkScreen(page, 'outcomes-held-back');

  await page.goto(`/post/${tart.postId}`);
  await expect(shown(page, /Contains what you avoid: .*nuts/)).toBeVisible();
  await link(page, 'Recipe: Plum tart').click();
  await expect(shown(page, /: Loaded with pistachios/)).toBeVisible();
  await checkScreen(page, 'outcomes-recipe');
  await button(page, /^Diets and allergens/).click();
  await expect(page.getByRole('dialog')).toContainText('Loaded with pistachios');
  await checkScreen(page, 'outcomes-findings');
  await page.goto(`/recipe/${biscuits.id}`);
  await expect(button(page, /^Diets and allergens.*nuts/)).toBeVisible();
  await expect(link(page, 'Nut-free')).toBeHidden();
});

/** As an earlier version left them: made under its rules, and with nothing found in any dish. */
function outdateStoredIndex(page: Page, uid: string) {
  return page.evaluate(async (name) => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open(name));
    const store = database.transaction('records', 'readwrite').objectStore('records');
    const table = 'cookbook-search.v1';
    const rows = await done(store.getAll(IDBKeyRange.bound([table], [table, []])));
    for (const row of rows.map((text) => JSON.parse(text))) {
      const madeFrom = JSON.stringify([2, ...JSON.parse(row.madeFrom).slice(1)]);
      await done(
        store.put(JSON.stringify({ ...row, v: 2, madeFrom, terms: '|rest' }), [table, row.id]),
      );
    }
    return rows.length;
  }, `account-${uid}`);
}

test('the cookbook gives the same three outcomes, offline too, after its index is outdated', async ({
  visit,
}) => {
  const [cook, viewer] = await Promise.all([makeUser(), makeUser()]);
  const recipes = Object.values(await publish(cook));
  await Promise.all(recipes.map((recipe) => makeSave(viewer, recipe, { notes: ['Keeper'] })));
  await db.doc(`searchLists/${viewer.id}`).set({ v: 1, avoidedFoods: ['all nuts'] });
  const page = await visit(viewer, '/cookbook', TALL);
  await box(page).fill('keeper');
  await expectTitles(page, WITHOUT_NUTS);
  await expect.poll(() => outdateStoredIndex(page, viewer.id)).toBe(DISHES.length);

  await page.reload();
  await box(page).fill('keeper');
  await expectTitles(page, WITHOUT_NUTS);
  await section(page, 1).click();
  await expect(shown(page, /2 tbsp zorblat/)).toBeVisible();
  await page.setViewportSize({ width: 390, height: 844 });
  await button(page, '1 more with a label to check').click();
  await checkScreen(page, 'outcomes-cookbook');
  await box(page).fill('Candy bake');
  await expect(shown(page, /2 Snickers bars/)).toBeVisible();
  await button(page, 'Show anyway').click();
  await expectTitles(page, ['Candy bake']);

  await page.goto('/search?text=rice');
  await expect(button(page, /^Avoid list: /)).toBeVisible();
  await goOffline(page);
  await expect(shown(page, 'this searches only your cookbook')).toBeVisible();
  await section(page, 1).click();
  await expect(link(page, 'Mystery rice')).toContainText('2 tbsp zorblat');
  await box(page).fill('Plum tart');
  await expect(shown(page, /Loaded with pistachios/)).toBeVisible();
  await expectTitles(page, []);
});

test('a search that hangs fails soon, and a result that proves deleted leaves the list', async ({
  visit,
}) => {
  const [cook, viewer] = await Promise.all([makeUser(), makeUser()]);
  const [gone] = await Promise.all(
    ['Rye loaf', 'Spelt loaf'].map((title) => makeRecipe(cook, { title, post: {} })),
  );
  const page = await visit(viewer, `/search?creator=${cook.id}&text=loaf`);
  await expectTitles(page, ['Rye loaf', 'Spelt loaf']);
  await Promise.all([
    db.doc(`posts/${gone.postId}`).delete(),
    db.doc(`recipes/${gone.id}`).delete(),
  ]);
  await link(page, 'Rye loaf').click();
  await expect(button(page, 'Go to Home')).toBeVisible();
  await button(page, 'Back').click();
  await expectTitles(page, ['Spelt loaf']);

  await page.clock.install();
  const held = [];
  await page.context().route('**/searchCatalogue', (route) => void held.push(route));
  await box(page).fill('spelt');
  await expect.poll(() => held.length).toBe(1);
  await page.clock.fastForward(8000);
  await expect(shown(page, 'That didn’t load')).toBeVisible();
  await expectTitles(page, []);
  await held[0].continue();
  await expectTitles(page, ['Spelt loaf']);
  expect(held).toHaveLength(1);
});
