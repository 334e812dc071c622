import type { Page } from '@playwright/test';
import { gzipSync, strToU8, zipSync } from 'fflate';
import { button, expect, shown } from './kit';

type File = { name: string; mimeType: string; buffer: Buffer };

/** A string stands for an entry that is damaged. */
export function paprikaFile(recipes: (object | string)[]): File {
  const entries = recipes.map((recipe, index) => [
    `${index}.paprikarecipe`,
    typeof recipe === 'string'
      ? strToU8(recipe)
      : gzipSync(
          strToU8(JSON.stringify({ ingredients: '1 onion', directions: 'Simmer.', ...recipe })),
        ),
  ]);
  const buffer = Buffer.from(zipSync(Object.fromEntries(entries), { level: 0 }));
  return { name: 'Export.paprikarecipes', mimeType: 'application/octet-stream', buffer };
}

export async function chooseFiles(page: Page, files: File | File[] | string) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose files').click();
  await (await chooser).setFiles(files);
}

export async function finishImport(page: Page) {
  await button(page, /^Import \d+ recipes?$/).click();
  await expect(shown(page, 'Import finished')).toBeVisible({ timeout: 60_000 });
}

export async function importFiles(page: Page, files: File | File[] | string) {
  await chooseFiles(page, files);
  await finishImport(page);
}
