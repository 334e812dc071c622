import { createServer } from 'node:http';
import sharp from 'sharp';
import { chooseFiles, finishImport, importFiles, paprikaFile } from './exchange-kit';
import {
  button,
  checkScreen,
  db,
  expect,
  goOffline,
  goOnline,
  makeUser,
  shown,
  stored,
  test,
} from './kit';

const picture = () =>
  sharp({ create: { width: 64, height: 48, channels: 3, background: 'tomato' } });

async function recipesOf(user) {
  const { docs } = await db.collection('recipes').where('authorId', '==', user.id).get();
  return docs
    .map((doc) => ({ ...doc.data(), id: doc.id }))
    .sort((a, b) => a.title.localeCompare(b.title));
}

async function collectionsNamed(user, name) {
  const { docs } = await db.collection('collections').where('ownerId', '==', user.id).get();
  return docs.filter((doc) => doc.get('name') === name);
}

/** All that is stored of a cookbook, without the ids that differ between accounts. */
async function cookbookOf(user) {
  const whole = (await recipesOf(user)).map(
    async ({ id, authorId, createdAt, updatedAt, photoPath, morePhotoPaths = [], ...content }) => {
      const { notes, rating, savedAt, collectionIds } = await stored(
        `cookbooks/${user.id}/entries/${id}`,
      );
      const collections = await Promise.all(
        collectionIds.map(async (one) => (await stored(`collections/${one}`))?.name),
      );
      return {
        ...content,
        hasPhoto: photoPath !== null,
        morePhotos: morePhotoPaths.length,
        notes,
        rating,
        savedAt,
        collections,
      };
    },
  );
  return Promise.all(whole);
}

test('an archive imports once, exports, and imports back whole', async ({ visit }) => {
  const [cook, other] = await Promise.all([makeUser(), makeUser()]);
  const located = await picture()
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .jpeg()
    .toBuffer();
  const file = paprikaFile([
    {
      name: 'Lentil Soup',
      ingredients: '200 g lentils\nTopping:\n1 lemon',
      servings: '4',
      rating: 5,
      notes: 'Less salt',
      categories: ['Soups'],
      photo_data: located.toString('base64'),
      photos: [{ data: located.toString('base64') }],
    },
    '{"name": "Cut sho',
    { name: 'Red Lentil Soup', categories: ['soups', 'Quick'], photo_data: 'bm8gcGhvdG8=' },
  ]);
  const page = await visit(cook, '/import');

  await chooseFiles(page, paprikaFile(Array(10_001).fill('')));
  await expect(
    shown(page, '“Export.paprikarecipes” is over the limit of 10,000 recipes'),
  ).toBeVisible();
  await checkScreen(page, 'import-file');

  await chooseFiles(page, file);
  await expect(shown(page, '3 recipes found')).toBeVisible();
  await checkScreen(page, 'import-preview');
  expect(await recipesOf(cook)).toEqual([]);
  const upload = page.waitForRequest((request) => request.method() === 'PUT', { timeout: 0 });
  await finishImport(page);
  await expect(shown(page, 'Added: 2')).toBeVisible();
  await expect(shown(page, '“1.paprikarecipe” is damaged')).toBeVisible();
  await expect(shown(page, 'Added without its photo')).toBeVisible();
  await checkScreen(page, 'import-report');
  await page.getByRole('checkbox', { name: 'Photos left out: 1' }).click();
  await expect(button(page, 'Lentil Soup, Added')).toBeHidden();
  await expect
    .poll(() => cookbookOf(cook))
    .toMatchObject([
      {
        title: 'Lentil Soup',
        postId: null,
        hasPhoto: true,
        morePhotos: 1,
        rating: 5,
        notes: ['Less salt'],
        collections: ['Soups'],
        ingredients: [{ heading: false }, { heading: true }, { heading: false }],
      },
      { title: 'Red Lentil Soup', hasPhoto: false, collections: ['Soups', 'Quick'] },
    ]);
  const photo = await sharp(await (await page.request.get((await upload).url())).body()).metadata();
  expect([photo.width, photo.exif]).toEqual([64, undefined]);

  await button(page, 'Import more').click();
  await importFiles(page, file);
  await expect(shown(page, 'Already there: 2')).toBeVisible();

  const [soups] = await collectionsNamed(cook, 'Soups');
  await soups.ref.update({ visibility: 'friends', updatedAt: new Date() });
  await page.goto('/export');
  await button(page, 'Create the archive').click();
  await expect(shown(page, '2 recipes are ready to save')).toBeVisible();
  await checkScreen(page, 'export');
  const download = page.waitForEvent('download');
  await button(page, 'Save the archive').click();

  const elsewhere = await visit(other, '/import');
  await importFiles(elsewhere, await (await download).path());
  await expect.poll(() => cookbookOf(other)).toEqual(await cookbookOf(cook));
  await soups.ref.update({ name: 'Old soups', updatedAt: new Date() });
  await page.goto('/import');
  await importFiles(page, await (await download).path());
  const visibilityOf = async (user) =>
    (await collectionsNamed(user, 'Soups'))[0]?.get('visibility');
  await expect
    .poll(() => Promise.all([cook, other].map(visibilityOf)))
    .toEqual(['friends', 'private']);

  await button(elsewhere, 'Lentil Soup, Added').click();
  await expect(elsewhere.getByRole('checkbox', { name: '200 g lentils' })).toBeVisible();
  await button(elsewhere, 'Photo 2').scrollIntoViewIfNeeded();
  await checkScreen(elsewhere, 'recipe-photos');
  await button(elsewhere, 'Edit').click();
  await button(elsewhere, 'Remove: Photo 2').click();
  await button(elsewhere, 'Save recipe').click();
  await expect.poll(async () => (await recipesOf(other))[0].morePhotoPaths).toEqual([]);
});

test('a recipe comes from a web address, or from pasted text where the site is closed', async ({
  visit,
}) => {
  const data = {
    '@type': 'Recipe',
    name: 'Barley Risotto',
    image: '/open.png',
    recipeYield: 2,
    totalTime: 'PT40M',
    recipeIngredient: ['150 g barley', '1 leek'],
    recipeInstructions: ['Soften the leek.', 'Simmer with the barley.'],
  };
  const image = await picture().png().toBuffer();
  const site = createServer(({ url }, response) => {
    if (url.startsWith('/open')) response.setHeader('access-control-allow-origin', '*');
    response.end(
      url.endsWith('.png')
        ? image
        : `<script type="application/ld+json">${JSON.stringify(data)}</script>`,
    );
  }).unref();
  await new Promise((listening) => site.listen(0, '127.0.0.1', listening));
  const origin = `http://127.0.0.1:${site.address().port}`;
  const cook = await makeUser();
  const page = await visit(cook, '/import');
  const address = page.getByLabel('Address of the recipe’s page');

  await page.getByRole('tab', { name: 'Web address' }).click();
  await address.fill(`${origin}/open`);
  await button(page, 'Get the recipe').click();
  await expect(shown(page, '2. Simmer with the barley.')).toBeVisible();
  await checkScreen(page, 'import-one');
  await finishImport(page);

  await button(page, 'Import more').click();
  await address.fill(`${origin}/closed`);
  await button(page, 'Get the recipe').click();
  await expect(button(page, 'Choose a saved page')).toBeVisible();
  await checkScreen(page, 'import-address');
  await button(page, 'Paste the text instead').click();
  const text =
    'Mint Tea\n\nIngredients\n1 bunch mint\n2 tsp sugar\n\nMethod\n1. Steep for 5 minutes.';
  await page.getByLabel('Recipe text').fill(text);
  await button(page, 'Preview').click();
  await expect(shown(page, '1. Steep for 5 minutes.')).toBeVisible();
  await button(page, 'Cancel').click();
  await expect(page.getByLabel('Recipe text')).toHaveValue(text);
  await button(page, 'Preview').click();
  await finishImport(page);

  expect(await recipesOf(cook)).toMatchObject([
    {
      title: 'Barley Risotto',
      source: { url: `${origin}/open` },
      photoPath: expect.stringMatching(/\.png$/),
    },
    { title: 'Mint Tea', ingredients: [{ text: '1 bunch mint' }, { text: '2 tsp sugar' }] },
  ]);
  site.close();
});

test('an import waits for the network, resumes after a restart, and can be cancelled', async ({
  visit,
}) => {
  const cook = await makeUser();
  const page = await visit(cook, '/import');
  const stews = (count) =>
    paprikaFile(Array.from({ length: count }, (_, index) => ({ name: `Stew ${index}` })));
  let batchesLet = 1;
  await page
    .context()
    .route('**/importRecipes', (route) => (batchesLet-- > 0 ? route.continue() : route.abort()));

  await chooseFiles(page, stews(53));
  await goOffline(page);
  await button(page, 'Import 53 recipes').click();
  await expect(shown(page, 'It goes on by itself when you are back online.')).toBeVisible();
  await goOnline(page);
  await expect(shown(page, '50 of 53')).toBeVisible();
  await expect(button(page, 'Resume')).toBeVisible();
  await checkScreen(page, 'import-paused');

  batchesLet = 1;
  await page.goto('/shopping-list');
  await expect.poll(() => recipesOf(cook)).toHaveLength(53);
  await button(page, 'Open my cookbook').click();
  await button(page, 'Import finished').click();
  await expect(shown(page, 'Added: 53')).toBeVisible();

  await button(page, 'Import more').click();
  await chooseFiles(page, stews(55));
  await button(page, 'Import 55 recipes').click();
  await expect(shown(page, 'Already there: 50')).toBeVisible();
  await button(page, 'Cancel the import').click();
  await expect(shown(page, 'Import cancelled')).toBeVisible();
  expect(await recipesOf(cook)).toHaveLength(53);
});
