import { deleteRecipe, saveRecipe } from '@cooking/core/recipe';
import { handleImportRecipes } from '../functions/src/cookbook/import-recipes';
import {
  ingredientLines,
  makeCollection,
  makePicture,
  makeSave,
  newArrival,
} from '../functions/test/kit/cookbook';
import {
  button,
  callAs,
  callerOf,
  checkScreen,
  db,
  expect,
  goOffline,
  goOnline,
  makePost,
  makeRecipe,
  makeUser,
  shown,
  stored,
  test,
} from './kit';

const card = (page, title) => page.getByRole('link', { name: new RegExp(`^${title},`) });
const tick = (page, title) => page.getByRole('checkbox', { name: new RegExp(`^${title},`) });
const shelf = (page, name, count) =>
  page.getByRole('tab', { name: `${name} · ${count}`, exact: true });
const choice = (page, name) => page.getByRole('radio', { name, exact: true });
const sheet = (page) => page.getByRole('dialog').last();
const dishes = (page) => page.getByRole('link', { name: /^Dish / });

async function posted(author, title) {
  return makeRecipe(author, { title, post: { thumbPath: await makePicture(author) } });
}

async function writeNote(page, text) {
  await button(page, /^(Add a|Edit) note$/).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(text);
  await button(sheet(page), 'Save').click();
}

test('what is saved from a post or a recipe opens, searches and edits after an offline restart', async ({
  visit,
}) => {
  const [me, cook] = await Promise.all([makeUser(), makeUser({ displayName: 'Carla Cook' })]);
  const [naan, pita, roti] = await Promise.all(
    ['Naan', 'Pita', 'Roti'].map((title) => posted(cook, title)),
  );
  const video = await makePost(cook, {
    caption: 'Market tour',
    thumbPath: await makePicture(cook),
  });

  const page = await visit(me, '/');
  await button(page, 'Cookbook').click();
  await expect(shown(page, 'Your cookbook starts here')).toBeVisible();
  await checkScreen(page, 'cookbook-empty');
  await makeSave(me, roti, { notes: ['Rest it longer'] });
  await expect(card(page, 'Roti')).toBeVisible();

  await page.goto(`/post/${video.id}`);
  await button(page, 'Save to cookbook').click();
  await button(page, 'Undo').click();
  await button(page, 'Save to cookbook').click();
  await expect(shown(page, 'In Saved videos')).toBeVisible();

  await page.goto(`/post/${naan.postId}`);
  await button(page, 'Save to cookbook').click();
  await button(page, 'Add to collection').click();
  await button(page, 'New collection').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Breads');
  await button(page, 'Create').click();
  await expect(tick(page, 'Breads')).toBeChecked();
  await checkScreen(page, 'cookbook-organise');
  await button(page, 'Done').click();
  await page.getByRole('link', { name: 'Recipe: Naan' }).click();
  await expect(button(page, 'Remove from cookbook')).toBeVisible();
  await expect.poll(() => stored(`posts/${naan.postId}`)).toMatchObject({ saveCount: 1 });

  await page.goto(`/recipe/${pita.id}`);
  await button(page, 'Save to cookbook').waitFor();
  await goOffline(page);
  await button(page, 'Save to cookbook').click();
  await expect(button(page, 'Remove from cookbook')).toBeVisible();
  // Only the cookbook's own copies of the pictures are left to show.
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');

  await page.goto('/cookbook');
  await expect(shelf(page, 'All', 4)).toBeVisible();
  await expect(shelf(page, 'Saved videos', 1)).toBeVisible();
  await expect(card(page, 'Naan').locator('img[src^="blob:"]')).toHaveJSProperty(
    'naturalWidth',
    480,
  );
  for (const title of ['Naan', 'Pita']) {
    await card(page, title).click();
    await expect(shown(page, 'Cook in a dry pan.')).toBeVisible();
    await button(page, 'Back').click();
  }
  await card(page, 'Roti').click();
  await writeNote(page, 'Brush with ghee');
  await choice(page, '4 stars').click();
  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('brus');
  await expect(card(page, 'Naan')).toBeHidden();
  await card(page, 'Roti').click();

  const tablet = await visit(me, `/recipe/${roti.id}`);
  await expect(shown(tablet, 'Rest it longer')).toBeVisible();
  await writeNote(tablet, 'Use a hotter pan');
  await button(tablet, /^My usual servings/).click();
  await choice(tablet, '6').click();
  const entry = () => stored(`cookbooks/${me.id}/entries/${roti.id}`);
  await expect.poll(entry).toMatchObject({ usualServings: 6 });

  await goOnline(page);
  for (const device of [page, tablet]) {
    await expect(shown(device, 'Brush with ghee')).toBeVisible();
    await expect(shown(device, 'Use a hotter pan')).toBeVisible();
    await expect(shown(device, 'Rest it longer')).toBeHidden();
    await expect(choice(device, '4 stars')).toBeChecked();
    await expect(button(device, 'My usual servings: 6')).toBeVisible();
  }
  await button(tablet, 'Keep my own copy').scrollIntoViewIfNeeded();
  await checkScreen(tablet, 'cookbook-mine');
});

test('53 recipes are scrolled, sorted, filtered, organised and shown to a visitor', async ({
  visit,
}) => {
  const [me, cook] = await Promise.all([makeUser({ displayName: 'Mina Haddad' }), makeUser()]);
  const dinners = await makeCollection(me, 'Dinners');
  const pictures = await Promise.all([1, 2, 3].map(() => makePicture(me)));
  const arrivals = Array.from({ length: 52 }, (_, at) =>
    newArrival(
      `Dish ${at}`,
      {
        photoPath: pictures[at % 4] ?? null,
        totalMinutes: 10 + at,
        ingredients: ingredientLines(at === 30 ? '150 g smoked mackerel, flaked' : '1 leek'),
      },
      { collectionIds: [dinners], rating: { 20: 3, 40: 5 }[at] ?? null, savedAt: 1000 - at },
    ),
  );
  await handleImportRecipes({ arrivals }, callerOf(me));
  const lamb = 'Dish of slow-roasted lamb with preserved lemon';
  await makeSave(me, await posted(cook, lamb), { collectionIds: [dinners] });

  const page = await visit(me, '/cookbook');
  await shelf(page, 'Dinners', 53).click();
  await checkScreen(page, 'cookbook-grid');
  await dishes(page).first().hover();
  for (const distance of [600, -600]) {
    const seen = new Set();
    const scroll = async () => {
      for (const text of await dishes(page).evaluateAll((all) => all.map((one) => one.ariaLabel)))
        seen.add(text);
      await page.mouse.wheel(0, distance);
      return seen.size;
    };
    await expect.poll(scroll, { intervals: [50] }).toBe(53);
  }

  await button(page, /^Sort by/).click();
  await choice(page, 'Rating').click();
  const inOrder = () =>
    dishes(page).evaluateAll((all) =>
      all
        .map((one) => ({ title: one.ariaLabel.split(',')[0], box: one.getBoundingClientRect() }))
        .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
        .map(({ title }) => title)
        .slice(0, 3),
    );
  await expect.poll(inOrder).toEqual(['Dish 40', 'Dish 20', lamb]);
  await page.getByRole('searchbox').fill('with fish');
  await expect.poll(inOrder).toEqual(['Dish 30']);
  await page.getByRole('searchbox').fill('makerel');
  await expect(shown(page, /mackerel/)).toBeVisible();
  await expect.poll(inOrder).toEqual(['Dish 30']);
  await page.getByRole('searchbox').fill('');

  await button(page, 'Select').click();
  for (const title of ['Dish 40', lamb]) await tick(page, title).click();
  await checkScreen(page, 'cookbook-select');
  await button(page, 'Move to').click();
  await button(page, 'New collection').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('dINNERS');
  await button(page, 'Create').click();
  await expect(shown(page, 'You already have a collection')).toBeVisible();
  await page.getByRole('textbox', { name: 'Name' }).fill('Feasts');
  await choice(page, 'Everyone').click();
  await button(page, 'Create').click();
  await expect(shelf(page, 'Dinners', 51)).toBeVisible();

  await button(page, 'Edit collection').click();
  await checkScreen(page, 'cookbook-edit');
  await button(page, 'Delete collection').click();
  await expect(shelf(page, 'All', 53)).toHaveAttribute('aria-selected', 'true');
  await button(page, 'Undo').click();
  await button(page, 'Collections').click();
  await button(page, 'Move Feasts up').click();
  await checkScreen(page, 'cookbook-collections');
  await button(page, /^Feasts,/).click();
  await expect(page.getByRole('tab').nth(1)).toHaveText('Feasts · 2');
  await button(page, 'Edit collection').click();
  await button(page, 'Choose a cover').click();
  await tick(page, 'Dish 40').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Eid');
  await button(page, 'Close').click();
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
  await expect(shelf(page, 'Eid', 2)).toBeVisible();

  await shelf(page, 'All', 53).click();
  await button(page, 'Select').click();
  await tick(page, 'Dish 20').click();
  await button(page, 'Remove').click();
  await shelf(page, 'Removed', 1).click();
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, 'Delete for good').click();
  await button(page, 'Delete').click();
  const myRecipes = db.collection('recipes').where('authorId', '==', me.id).count();
  await expect.poll(async () => (await myRecipes.get()).data().count).toBe(51);

  await page.goto('/profile');
  await page.getByRole('tab', { name: 'Cookbook' }).click();
  await expect(page.getByRole('link', { name: 'Whole cookbook' })).toContainText('52 items');
  await checkScreen(page, 'cookbook-profile');

  const visitor = await visit(cook, `/cook/${me.id}`);
  await visitor.getByRole('tab', { name: 'Cookbook' }).click();
  await expect(shown(visitor, 'Eid')).toBeVisible();
  await expect(shown(visitor, 'Dinners')).toBeHidden();
  await visitor.getByRole('link', { name: 'Eid' }).click();
  await expect(card(visitor, lamb)).toBeVisible();
  await expect(dishes(visitor)).toHaveCount(1);
  await checkScreen(visitor, 'cookbook-visitor');
});

test('a failed sync does not hide that a typo was corrected', async ({ visit }) => {
  const me = await makeUser();
  await handleImportRecipes(
    { arrivals: [newArrival('Mackerel pie', { totalMinutes: 50 })] },
    callerOf(me),
  );
  const page = await visit(me, '/cookbook');
  await expect(card(page, 'Mackerel pie')).toBeVisible();

  await page.route('**/syncCookbook', (route) => route.abort());
  await page.reload();
  await page.getByRole('searchbox').fill('makerel');
  await expect(shown(page, 'Couldn’t check for changes.')).toBeVisible();
  await expect(shown(page, /mackerel/)).toBeVisible();
  await expect(card(page, 'Mackerel pie')).toBeVisible();
  await checkScreen(page, 'cookbook-remarks');
});

test('an author’s edit, narrowing and deletion reach my cookbook, and my copy stays', async ({
  visit,
}) => {
  const [me, cook] = await Promise.all([makeUser(), makeUser({ displayName: 'Carla Cook' })]);
  const naan = await posted(cook, 'Naan');
  await makeSave(me, naan, { notes: ['Less salt'] });
  const page = await visit(me, '/cookbook');
  await button(page, 'Cook Naan').click();
  await button(page, /^Next/).click();
  await button(page, /^Finish/).click();
  await page.getByRole('checkbox', { name: 'I cooked this today' }).click();
  await checkScreen(page, 'cookbook-cooked');
  await button(page, 'Done').click();

  const ingredients = ingredientLines('200 g flour', '1 tbsp sesame seeds');
  await callAs(cook, saveRecipe, { id: naan.id, content: { ...naan, ingredients } });
  await page.getByRole('link', { name: /^Naan.*Changed$/ }).click();
  await button(page, 'The author changed this recipe').click();
  await expect(shown(page, /Now contains: sesame/i)).toBeVisible();
  await expect(page.getByLabel('Removed: 120 ml water')).toBeVisible();
  await checkScreen(page, 'cookbook-changes');
  await button(page, 'Got it').click();
  await expect(button(page, 'The author changed this recipe')).toBeHidden();
  await button(page, /^Cooking log: 1×/).click();
  await page.getByLabel('Cooked on').fill('2024-03-09');
  await button(page, 'Add to log').click();
  await expect(shown(page, 'Mar 9, 2024')).toBeVisible();
  await checkScreen(page, 'cookbook-log');
  await button(page, 'Close').click();
  await button(page, 'Keep my own copy').click();
  await expect(shown(page, 'This private copy is yours')).toBeVisible();

  const withMyNote = db
    .collection(`cookbooks/${me.id}/entries`)
    .where('notes', 'array-contains', 'Less salt');
  await expect.poll(async () => (await withMyNote.get()).size).toBe(2);

  await page.goto('/cookbook');
  await expect(card(page, 'Naan')).toHaveCount(2);
  const placeholder = page.getByRole('link', { name: 'Naan, No longer available' });
  await db.doc(`posts/${naan.postId}`).update({ visibility: 'friends' });
  await expect(placeholder).toBeVisible();
  await db.doc(`posts/${naan.postId}`).update({ visibility: 'everyone' });
  await expect(placeholder).toBeHidden();
  await callAs(cook, deleteRecipe, { id: naan.id });
  await placeholder.click();
  await expect(shown(page, 'Less salt')).toBeVisible();
  await checkScreen(page, 'cookbook-placeholder');
  await button(page, 'Remove from cookbook').click();
  await expect(placeholder).toBeHidden();
  await expect(card(page, 'Naan')).toContainText(`Carla Cook (@${cook.handle})`);
  await card(page, 'Naan').click();
  await expect(shown(page, 'Less salt')).toBeVisible();
});
