import { createServer } from 'node:http';
import sharp from 'sharp';
import { makeCollection, makeSave } from '../functions/test/kit/cookbook';
import { chooseFiles, finishImport, importFiles, paprikaFile } from './exchange-kit';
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

const LISTS =
  '<h2>Ingredients</h2><ul><li>4 eggs<li>500 ml cream</ul><h2>Method</h2><ol><li>Bake the cream.</ol>';

const picture = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: 'tomato' } })
    .png()
    .toBuffer();
const file = (name, text) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
const shelf = (page, name) => page.getByRole('tab', { name, exact: true });

function linkedData(name, more = {}) {
  const recipe = {
    '@type': 'Recipe',
    name,
    recipeIngredient: ['1 leek'],
    recipeInstructions: ['Stew.'],
    ...more,
  };
  return `<script type="application/ld+json">${JSON.stringify(recipe)}</script>`;
}

async function documentsOf(collection, field, user) {
  const { docs } = await db.collection(collection).where(field, '==', user.id).get();
  return docs.map((doc) => ({ ...doc.data(), id: doc.id }));
}

async function recipesByTitle(user) {
  const recipes = await documentsOf('recipes', 'authorId', user);
  return Object.fromEntries(recipes.map((recipe) => [recipe.title, recipe]));
}

test('odd pages and texts are read, and a missed photo comes with the next import', async ({
  visit,
}) => {
  const image = await picture();
  const caption =
    'Garlic noodles 🍜 Ingredients: • 200 g noodles • 3 cloves garlic Method: 1. Boil the noodles. 2. Toss with the garlic. #easy #fyp';
  const pages = {
    '/latin': Buffer.from(`<html><h1>Crème brûlée</h1>${LISTS}`, 'latin1'),
    '/video': `<meta property="og:image" content="/open.png"><meta property="og:description" content="${caption}">`,
    '/busy': linkedData('Leek stew', { image: '/busy.png' }),
    '/open.png': image,
    '/busy.png': null,
  };
  const site = createServer(({ url }, response) => {
    response.setHeader('access-control-allow-origin', '*');
    if (url === '/latin') response.setHeader('content-type', 'text/html; charset=ISO-8859-1');
    response.writeHead(pages[url] ? 200 : 503).end(pages[url]);
  }).unref();
  await new Promise((listening) => site.listen(0, '127.0.0.1', listening));
  const origin = `http://127.0.0.1:${site.address().port}`;
  const cook = await makeUser();
  const page = await visit(cook, '/import');

  const part = (type, encoding, path, body) =>
    `--cut\r\nContent-Type: ${type}\r\nContent-Transfer-Encoding: ${encoding}\r\nContent-Location: ${origin}${path}\r\n\r\n${body}\r\n`;
  const typed = (title) => `${title}\n\nIngredients\n2 eggs\n1 lemon\n\nMethod\nWhisk the eggs.`;
  await importFiles(page, [
    file('font.html', `<html>${'<font>a '.repeat(1000)}${linkedData('Old stew')}`),
    file(
      'long.html',
      `<html><h1>Long flan</h1>${LISTS}<h2>Comments</h2>${'<div><b>Ann</b><p>So good, thanks.</p></div>'.repeat(103_000)}`,
    ),
    file('two.txt', `${typed('Curd')}\n\n${typed('Custard')}`),
    file(
      'saved.mhtml',
      `MIME-Version: 1.0\r\nContent-Type: multipart/related; boundary=cut\r\n\r\n${part('text/html', '8bit', '/saved', linkedData('Saved stew', { image: '/gone.png' }))}${part('image/png', 'base64', '/gone.png', image.toString('base64'))}--cut--`,
    ),
  ]);
  await expect(shown(page, 'Added: 5')).toBeVisible();

  async function read(path) {
    await button(page, 'Import more').click();
    await page.getByRole('tab', { name: 'Web address' }).click();
    await page.getByLabel('Address of the recipe’s page').fill(origin + path);
    await button(page, 'Get the recipe').click();
  }
  for (const path of ['/latin', '/video', '/busy']) {
    await read(path);
    await finishImport(page);
  }
  await expect(shown(page, 'Added without its photo')).toBeVisible();
  pages['/busy.png'] = image;
  await read('/busy');
  await expect(shown(page, 'What is new will be merged')).toBeVisible();
  await finishImport(page);
  await button(page, 'Leek stew, Merged: photos').click();
  await expect(
    page.locator('img[src$=".png"], img[src^="blob:"]').filter({ visible: true }).first(),
  ).toHaveJSProperty('naturalWidth', 64);

  const pictured = (path) => ({ photoPath: expect.any(String), source: { url: origin + path } });
  const twoLines = { ingredients: { length: 2 } };
  expect(await recipesByTitle(cook)).toMatchObject({
    'Old stew': {},
    'Long flan': twoLines,
    Curd: twoLines,
    Custard: twoLines,
    'Crème brûlée': twoLines,
    'Saved stew': pictured('/saved'),
    'Garlic noodles': { ...pictured('/video'), ...twoLines, steps: { length: 2 } },
    'Leek stew': pictured('/busy'),
  });
  site.close();
});

test('an export made while the server hangs is whole, and merges into what I have', async ({
  visit,
}) => {
  const [me, later, cook] = await Promise.all([makeUser(), makeUser(), makeUser()]);
  const naan = await makeRecipe(cook, { title: 'Naan', post: {} });
  const collectionIds = [await makeCollection(me, 'Breads')];
  await makeSave(me, naan, { notes: ['Hot pan'], rating: 4, cookedAt: [1e12], collectionIds });
  await makeSave(later, naan, { notes: ['More ghee'] });
  const page = await visit(me, '/import');
  await importFiles(
    page,
    paprikaFile([
      { name: 'Fudge', ingredients: '100 g chocolate, white', categories: ['All'] },
      { name: 'Gruel', photo_data: (await picture()).toString('base64') },
    ]),
  );

  await button(page, 'Open my cookbook').click();
  await expect(shelf(page, 'All (2) · 1')).toBeVisible();
  await page.getByRole('searchbox').fill('white chocolate');
  await expect(page.getByRole('link', { name: /^Gruel/ })).toBeHidden();
  await expect(page.getByRole('link', { name: /^Fudge/ })).toBeVisible();
  await page.getByRole('searchbox').fill('');
  await button(page, 'Select').click();
  await page.getByRole('checkbox', { name: /^Gruel/ }).click();
  await button(page, 'Add to').click();
  await button(page, 'New collection').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('all');
  await button(page, 'Create').click();
  await expect(shown(page, 'The app uses this name')).toBeVisible();
  const { Gruel } = await recipesByTitle(me);
  await makeSave(me, Gruel, { saved: false });
  await page.goto('/cookbook');
  await expect(shelf(page, 'Removed · 1')).toBeVisible();

  await page.context().route('**/syncCookbook', () => {});
  await page.goto('/export');
  await button(page, 'Create the archive').click();
  await expect(shown(page, '3 recipes are ready to save')).toBeVisible({ timeout: 30_000 });
  await expect(shown(page, 'Made from this device’s copy')).toBeVisible();
  await checkScreen(page, 'export-from-device');
  const download = page.waitForEvent('download');
  await button(page, 'Save the archive').click();
  const archive = await (await download).path();

  const devices = await Promise.all([visit(later, '/import'), visit(later, '/import')]);
  const [phone] = devices;
  for (const device of devices) await chooseFiles(device, archive);
  await Promise.all(devices.map(finishImport));
  const merged = devices.map((device) =>
    button(device, 'Naan, Merged: note, rating, cooking log, collections'),
  );
  const counts = await Promise.all(merged.map((line) => line.count()));
  expect([...counts].sort()).toEqual([0, 1]);
  await checkScreen(devices[counts.indexOf(1)], 'import-merged');
  expect(await stored(`cookbooks/${later.id}/entries/${naan.id}`)).toMatchObject({
    notes: ['More ghee', 'Hot pan'],
    rating: 4,
    cookedAt: [1e12],
    collectionIds: { length: 1 },
  });
  await button(phone, 'Open my cookbook').click();
  for (const name of ['All · 2', 'Breads · 1', 'Removed · 1'])
    await expect(shelf(phone, name)).toBeVisible();
  expect(await documentsOf('collections', 'ownerId', later)).toHaveLength(2);
  expect((await recipesByTitle(later)).Gruel.photoPath).not.toBeNull();
});

/** While `window.isFull`, every store fails as a browser's does with no room left. */
const FILLABLE_STORAGE = `
  const noRoom = () => new DOMException('The quota has been exceeded.', 'QuotaExceededError');
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (...values) {
    if (window.isFull) queueMicrotask(() => { try { this.transaction.abort(); } catch {} });
    return put.apply(this, values);
  };
  for (const [{ prototype }, name] of [[Storage, 'setItem'], [FileSystemWritableFileStream, 'write']]) {
    const write = prototype[name];
    prototype[name] = function (...values) {
      if (window.isFull) throw noRoom();
      return write.apply(this, values);
    };
  }
`;

test('full storage is named until it is mended, and then nothing is lost', async ({ visit }) => {
  const [me, cook] = await Promise.all([makeUser(), makeUser()]);
  const naan = await makeRecipe(cook, { title: 'Naan', post: {} });
  const page = await visit(me, '/import');
  await page.addInitScript(FILLABLE_STORAGE);
  const banner = shown(page, 'Storage is full');
  const setFull = (isFull) =>
    page.evaluate((value) => Object.assign(window, { isFull: value }) && null, isFull);
  async function mend() {
    await expect(banner).toBeVisible();
    await setFull(false);
    await expect(banner).toBeHidden();
  }

  await page.reload();
  await button(page, 'Choose files').waitFor();
  await setFull(true);
  await chooseFiles(page, paprikaFile([{ name: 'Dal' }]));
  await expect(shown(page, 'This device has no room for that')).toBeVisible();
  await setFull(false);
  await chooseFiles(page, paprikaFile([{ name: 'Dal' }]));
  await button(page, 'Import 1 recipe').waitFor();
  await setFull(true);
  await button(page, 'Import 1 recipe').click();
  await expect(shown(page, 'This device has no room for that')).toBeVisible();
  await mend();
  await expect(shown(page, 'Added: 1')).toBeVisible({ timeout: 30_000 });

  await page.goto(`/recipe/${naan.id}`);
  await button(page, 'Save to cookbook').waitFor();
  await setFull(true);
  await button(page, 'Save to cookbook').click();
  const entry = () => stored(`cookbooks/${me.id}/entries/${naan.id}`);
  await expect.poll(entry).toMatchObject({ saved: true });
  await expect(button(page, 'Remove from cookbook')).toBeVisible();
  await checkScreen(page, 'storage-full');
  await goOffline(page);
  await button(page, 'Add a note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Hot pan');
  await button(page.getByRole('dialog').last(), 'Save').click();
  await shown(page, 'Not saved on this device yet').scrollIntoViewIfNeeded();
  await mend();
  await expect(shown(page, 'Not saved on this device yet')).toBeHidden();
  await page.reload();
  await expect(shown(page, 'Hot pan')).toBeVisible();
  await goOnline(page);
  await expect.poll(entry).toMatchObject({ notes: ['Hot pan'] });

  await page.goto('/new-recipe');
  const title = page.getByRole('textbox', { name: 'Title', exact: true });
  await title.waitFor();
  await setFull(true);
  await title.fill('Roti');
  await mend();
  await page.reload();
  await expect(title).toHaveValue('Roti');

  await page.goto('/shopping-list');
  await page.getByLabel('Add an item').waitFor();
  await goOffline(page);
  await setFull(true);
  await page.getByLabel('Add an item').fill('candles');
  await page.getByLabel('Add an item').press('Enter');
  await mend();
  await page.reload();
  await expect(page.getByRole('checkbox', { name: /candles/i })).toBeVisible();
});
