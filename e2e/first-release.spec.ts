import type { Page } from '@playwright/test';
import {
  firstReleaseDevice,
  firstReleaseFile,
  firstReleaseRecipe,
  ines,
  restoreFirstRelease,
  rosa,
  tariq,
} from '../functions/test/kit/first-release';
import { importFiles } from './exchange-kit';
import { button, db, expect, goOffline, goOnline, makeUser, shown, stored, test } from './kit';
import { mediaUrl, postsBy, untilRendered } from './kit/create';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const card = (page, title) => page.getByRole('link', { name: new RegExp(`^${title}(,|$)`) });
const [soup, dal, scones, rice, toast] = [
  'Quillon leek soup',
  'Fennwick dal',
  'Cheese scones',
  'Tomato rice',
  'Burnt toast',
].map(firstReleaseRecipe);

/** Stores what the first release left in a browser, as it stored it, and today's app files. */
async function restoreDevice(page: Page) {
  await page.evaluate(
    async ([uid, { tables, keyValues, files }]) => {
      Object.assign(localStorage, keyValues);
      const opening = indexedDB.open(`account-${uid}`, 1);
      opening.onupgradeneeded = () => {
        const records = opening.result.createObjectStore('records');
        for (const [table, rows] of Object.entries(tables)) {
          for (const [key, row] of Object.entries(rows))
            records.put(JSON.stringify(row), [table, key]);
        }
      };
      await new Promise((onsuccess, onerror) => Object.assign(opening, { onsuccess, onerror }));
      opening.result.close();
      const create = { create: true };
      const media = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle('media', create);
      const folder = await media.getDirectoryHandle(uid, create);
      for (const [path, base64] of Object.entries(files)) {
        const file = await (
          await folder.getFileHandle(path.split('/')[1], create)
        ).createWritable();
        await file.write(Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)));
        await file.close();
      }
      void navigator.serviceWorker.register('/sw.js');
    },
    [rosa.id, firstReleaseDevice],
  );
}

async function expectShoppingList(page: Page) {
  const item = (name) => page.getByRole('checkbox', { name: new RegExp(`^${name}`, 'i') });
  await page.goto('/shopping-list');
  for (const name of ['Leek', 'Rice', 'Red lentil']) await expect(item(name)).toBeChecked();
  for (const name of ['Butter', 'Baking paper', 'Onion'])
    await expect(item(name)).not.toBeChecked();
  await expect(item('Red lentil')).toHaveAccessibleName(/300 g/);
  await expect(item('(.*oil|Birthday candles)')).toHaveCount(0);
}

test('a device and an export of the first release open whole, and its outbox is delivered', async ({
  visit,
}) => {
  test.slow();
  await restoreFirstRelease();
  // A page of the app's origin that does not run the app.
  const page = await visit(rosa, '/sw.js');
  await restoreDevice(page);
  await goOffline(page);

  await test.step('offline, the tables show with the unsent changes', async () => {
    await page.goto('/cookbook');
    await expect(card(page, 'Mint lemonade')).toBeVisible();
    await expect(card(page, 'Burnt toast')).toBeHidden();
    await page.goto(`/recipe/${dal.id}`);
    await expect(shown(page, 'Double the cumin')).toBeVisible();
    await expect(shown(page, '300 g red lentils')).toBeVisible();
    await expect(page.getByRole('region', { name: 'Timers' })).toBeVisible();
    await expectShoppingList(page);
  });

  await test.step('a new edit joins one that the first release had not sent', async () => {
    await page.goto(`/recipe/${scones.id}`);
    await button(page, 'Edit').click();
    await expect(field(page, 'Ingredient 3')).toHaveValue('120 g mature cheddar');
    await field(page, 'Title').fill('Cheddar scones');
    await button(page, 'Save recipe').click();
    await expect(page.getByRole('heading', { name: 'Cheddar scones' })).toBeVisible();
  });

  await test.step('every unsent change arrives', async () => {
    await goOnline(page);
    // In the order that they are sent, one at a time.
    const arrived = {
      [`likes/${rosa.id}_${dal.postId}`]: { postId: dal.postId },
      [`posts/${dal.postId}`]: { commentCount: 1 },
      [`conversations/${rosa.id}_${tariq.id}`]: { text: 'I will bring scones.' },
      [`recipes/${scones.id}`]: {
        title: 'Cheddar scones',
        ingredients: [{}, {}, { text: '120 g mature cheddar' }, {}],
      },
      [`cookbooks/${rosa.id}/entries/${soup.id}`]: { notes: ['Freezes well'], rating: 5 },
      [`follows/${rosa.id}_${ines.id}`]: { followeeId: ines.id },
      [`profiles/${rosa.id}`]: { bio: 'Soups and scones.' },
      [`searchLists/${rosa.id}`]: { avoidedAllergens: ['peanuts', 'sesame'] },
      [`accounts/${rosa.id}`]: { theme: 'dark' },
    };
    for (const [path, fields] of Object.entries(arrived)) {
      await expect.poll(() => stored(path), path).toMatchObject(fields);
    }
    expect((await fetch(mediaUrl((await stored(`recipes/${scones.id}`)).photoPath))).ok).toBe(true);
    expect(await stored(`recipes/${toast.id}`)).toBeUndefined();
    const { docs: recipes } = await db.collection('recipes').where('authorId', '==', rosa.id).get();
    expect(recipes.filter((one) => one.get('title') === 'Mint lemonade')).toHaveLength(1);
    await expect(button(page, 'Discard')).toBeHidden();
    await expectShoppingList(await visit(rosa, '/settings'));
  });

  await test.step('its drafts open and are saved', async () => {
    await page.goto('/new-recipe');
    await expect(field(page, 'Title')).toHaveValue('Plum jam, unfinished');
    await page.goto(`/chat/${tariq.id}`);
    await expect(field(page, 'Message')).toHaveValue('And maybe');
    await page.goto(`/recipe/${rice.id}`);
    await button(page, 'Edit').click();
    await expect(field(page, 'Ingredient 2')).toHaveValue('6 ripe tomatoes');
    await button(page, 'Save recipe').click();
    await expect
      .poll(() => stored(`recipes/${rice.id}`))
      .toMatchObject({ ingredients: [{}, { text: '6 ripe tomatoes' }, {}] });
    await page.goto('/create');
    await page.getByRole('link', { name: 'Half and half' }).click();
    await untilRendered(page);
    await button(page, 'Next').click();
    await button(page, 'Publish').click();
    await expect
      .poll(async () => (await postsBy(rosa)).map(({ caption }) => caption))
      .toContain('Half and half, not posted yet');
  });

  await test.step('its export imports into another account', async () => {
    const heir = await makeUser();
    await importFiles(await visit(heir, '/import'), firstReleaseFile('cookbook.zip'));
    const entries = async () => {
      const { docs } = await db.collection(`cookbooks/${heir.id}/entries`).get();
      return docs.map((entry) => ({ ...entry.data(), id: entry.id }));
    };
    await expect.poll(entries).toHaveLength(8);
    const named = async (wanted) => (await entries()).find(({ title }) => title === wanted);
    expect(await named('Fennwick dal')).toMatchObject({
      notes: ['Double the cumin'],
      rating: 4,
      cookedAt: [expect.any(Number)],
    });
    for (const title of ['Gran’s barley stew', 'شاي بالنعناع', 'Cheese scones', 'Tomato rice']) {
      const { ingredients, steps, servings, yieldText, source } = firstReleaseRecipe(title);
      const texts = (lines) => lines.map(({ text, heading }) => ({ text, heading }));
      expect(await stored(`recipes/${(await named(title)).id}`)).toMatchObject({
        ingredients: texts(ingredients),
        steps: texts(steps),
        servings,
        yieldText,
        source,
      });
    }
    const stew = await named('Gran’s barley stew');
    expect(stew).toMatchObject({ notes: ['Better the next day'], rating: 5 });
    expect(await stored(`collections/${stew.collectionIds[0]}`)).toMatchObject({ name: 'Winter' });
    const { photoPath, morePhotoPaths } = await stored(`recipes/${stew.id}`);
    for (const path of [photoPath, morePhotoPaths[0]])
      expect((await fetch(mediaUrl(path))).ok).toBe(true);
  });
});
