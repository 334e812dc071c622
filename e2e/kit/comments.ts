import type { Locator, Page } from '@playwright/test';

/** For `makePost`: a post with no video to play. */
export const STILL = { type: 'recipe' as const, durationSec: null, mediaPaths: [] };

export const commentSheet = (page: Page) =>
  page.getByRole('dialog', { name: 'Comments', exact: true });

export const commentField = (page: Page) =>
  page.getByRole('textbox', { name: 'Comment', exact: true });

export const commentRow = (page: Page, text: string) =>
  commentSheet(page).getByRole('group').filter({ hasText: text });

export const likeButton = (within: Page | Locator) => within.getByRole('switch', { name: /^Like/ });

export function press(within: Page | Locator, name: string | RegExp) {
  return within.getByRole('button', { name, exact: true }).last().click();
}

export function openComments(page: Page) {
  return press(page.getByRole('article'), /^\d+ comments?$/);
}

export async function sendComment(page: Page, text: string) {
  await commentField(page).fill(text);
  await press(page, 'Send');
}

export async function fromMenuOf(page: Page, text: string, action: string) {
  await press(commentRow(page, text), 'More options');
  await press(page, action);
}
