import type { BrowserContext, Page } from '@playwright/test';

/** Storing the app's files takes seconds, so it waits until a test goes offline. */
export function holdServiceWorker(context: BrowserContext) {
  return context.addInitScript(`
    const asked = new Promise((resolve) => addEventListener('storeapp', resolve));
    const workers = navigator.serviceWorker;
    const register = workers?.register.bind(workers);
    if (workers) workers.register = (script) => asked.then(() => register(script));
  `);
}

/** Waits until the app's own files are stored, as a phone's always are, and cuts the network. */
export async function goOffline(page: Page) {
  await page.evaluate(() => dispatchEvent(new Event('storeapp')));
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export function goOnline(page: Page) {
  return page.context().setOffline(false);
}
