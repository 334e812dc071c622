import { strToU8, zipSync } from 'fflate';
import sharp from 'sharp';
import { chooseFiles, finishImport } from './exchange-kit';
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
