import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import { db, functionUrl, type Someone } from '../../functions/test/kit';
import { button } from './visit';

export const FILMING = { permissions: ['camera', 'microphone'] };

const RENDERING_MS = 60_000;

export const mediaUrl = (at: string) => functionUrl(`media/${at}`);

export const choose = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();
export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

/** Each file is a fixture's name, or a name with contents. */
export async function pickFiles(page: Page, ...files) {
  const asked = page.waitForEvent('filechooser');
  await button(page, 'Choose from the gallery').click();
  const located = files.map((file) =>
    typeof file === 'string' ? path.resolve(__dirname, '../fixtures', file) : file,
  );
  await (await asked).setFiles(located);
}

/** Records until the camera's clock shows at least so many seconds in all. */
export async function recordUntil(page: Page, seconds: number) {
  await button(page, 'Record').click();
  await expect(page.getByText(new RegExp(`^0:(0[${seconds}-9]|[1-5]\\d) / 3:00`))).toBeVisible();
  await button(page, 'Stop').click();
  await expect(button(page, 'Next')).toBeEnabled();
}

export async function toEditor(page: Page) {
  await button(page, 'Next').click();
  await expect(page.getByRole('tab', { name: 'Style' })).toBeVisible();
}

export function untilRendered(page: Page) {
  return expect(button(page, 'Next')).toBeEnabled({ timeout: RENDERING_MS });
}

export async function toPublish(page: Page, caption: string) {
  await untilRendered(page);
  await button(page, 'Next').click();
  await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
}

export async function postsBy(author: Someone) {
  const { docs } = await db.collection('posts').where('authorId', '==', author.id).get();
  return docs.map((post) => ({ id: post.id, ...post.data() }));
}

export async function onlyPostBy(author: Someone) {
  await expect.poll(() => postsBy(author), { timeout: RENDERING_MS }).toHaveLength(1);
  return (await postsBy(author))[0];
}
