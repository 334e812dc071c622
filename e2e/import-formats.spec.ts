import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';
import { chooseFiles, finishImport, importFiles, paprikaFile } from './exchange-kit';
import { button, checkScreen, expect, makeUser, shown, test } from './kit';

const file = (name, bytes) => ({ name, mimeType: '', buffer: Buffer.from(bytes) });

test("another app's export arrives with its photos in place, and says what it left out", async ({
  visit,
}) => {
  const create = { width: 64, height: 48, channels: 3, background: 'tomato' } as const;
  const photo = await sharp({ create }).jpeg().toBuffer();
  const page = await visit(await makeUser(), '/import');

  await expect(button(page, 'Recipe Keeper')).toBeVisible();
  await checkScreen(page, 'import-apps');
  await button(page, 'Mela').click();
  await expect(page.getByText('.melarecipes')).toBeVisible();
  await checkScreen(page, 'import-app');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('dialog').getByRole('button', { name: 'Choose files' }).click();
  await (await chooser).setFiles(file('book.pdf', '%PDF-1.4'));
  await expect(page.getByText('“book.pdf” is a PDF')).toBeVisible();

  const archive = zipSync({
    'Flan.cook': strToU8('Beat the @eggs{2} with @milk{1%cup}.\n\nBake until set.'),
    'Flan.jpg': photo,
    'Flan.2.jpg': photo,
    'more.csv': strToU8('Título;Ingredientes;Pasos\nTostada;1 rebanada de pan;Tostar.'),
    'README.md': strToU8('Our recipes'),
    'Gran.pdf': strToU8('%PDF-1.4'),
  });
  await chooseFiles(page, file('recipes.zip', archive));
  await expect(shown(page, '2 recipes found')).toBeVisible();
  await checkScreen(page, 'import-left-out');
  await finishImport(page);
  await button(page, /^Left out: 2/).click();
  await expect(page.getByText('“Gran.pdf” is a PDF')).toBeVisible();
  await checkScreen(page, 'import-left-out-sheet');
  await page.keyboard.press('Escape');

  await button(page, 'Flan, Added').click();
  await expect(shown(page, 'Bake until set.')).toBeVisible();
  await expect(button(page, 'Photo 2')).toBeVisible();
  await expect(page.getByText('More photos')).toBeHidden();
});

test('each recipe of several apps arrives under its title, with no marks left', async ({
  visit,
}) => {
  const create = { width: 64, height: 48, channels: 3, background: 'gold' } as const;
  const photo = await sharp({ create }).jpeg().toBuffer();
  const zip = (name, entries) => file(name, zipSync({ ...entries, 'images/a.jpg': photo }));
  const keeper = (title) =>
    `<div class="recipe-details"><meta content="${title}" itemprop="recipeId"><h2 itemprop="name">${title}</h2><img src="images/a.jpg"><div itemprop="recipeIngredients"><p>1 leek</p></div><div itemprop="recipeDirections"><p>Stew.</p></div></div>`;
  const copied = (title) =>
    `<div class="recipe"><div id="name">${title}</div><img src="images/a.jpg"><ul id="recipeIngredients"><li class="recipeIngredient">1 leek</li></ul><ol id="recipeInstructions"><li class="instruction">Stew.</li></ol></div>`;
  const page = await visit(await makeUser(), '/import');

  await importFiles(page, [
    zip('keeper.zip', { 'recipes.html': strToU8(`<html>${keeper('Soup')}${keeper('Stew')}`) }),
    zip('copy.zip', {
      'recipes.html': strToU8(
        `<html><meta name="copymethat_class_id_version">${copied('Pie')}${copied('Tart')}`,
      ),
    }),
    zip('chowdown.zip', {
      '_recipes/a.md': strToU8(
        '---\nlayout: recipe\ntitle: Okra\nimage: a.jpg\ningredients:\n- 1 leek\ndirections:\n- Stew.\n---',
      ),
    }),
    file('box.csv', 'title;ingredients;instructions\nDal;1 leek;Stew.\nRice;1 leek;Stew.'),
    file('plan.csv', 'Title,Course,Ingredients,Directions\nHash,Mains,1 leek,Stew.'),
    paprikaFile([
      {
        name: 'Snaps',
        ingredients: 'Cookies\n2 eggs\n\nGlaze\n1 lime',
        directions: 'Beat the eggs **well**.\n\nBake until _just_ set.\n[photo:1]',
        photo_data: photo.toString('base64'),
        photos: [{ name: '1', data: photo.toString('base64') }],
      },
    ]),
  ]);
  for (const title of ['Soup', 'Stew', 'Pie', 'Tart', 'Okra', 'Dal', 'Rice', 'Hash'])
    await expect(button(page, `${title}, Added`)).toBeVisible();
  await button(page, 'Snaps, Added').click();
  await expect(page.getByRole('heading', { name: 'Cookies' })).toBeVisible();
  for (const step of [/^Beat the eggs well\.$/, /^Bake until just set\.$/])
    await expect(shown(page, step)).toBeVisible();
  await expect(button(page, 'Photo 2')).toBeVisible();
});
