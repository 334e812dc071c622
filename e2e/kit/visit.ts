import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { tokensOf, type Someone } from '../../functions/test/kit';
import { holdServiceWorker } from './offline';

const SESSION_KEY = 'firebase:authUser:local:[DEFAULT]';

/** What the browser stores after a sign-in, so that a test can start past it. */
export async function signedInState(user: Someone, origin: string) {
  const { idToken, refreshToken } = await tokensOf(user);
  const session = {
    uid: user.id,
    emailVerified: true,
    isAnonymous: false,
    stsTokenManager: { accessToken: idToken, refreshToken, expirationTime: Date.now() + 3_600_000 },
  };
  const localStorage = [{ name: SESSION_KEY, value: JSON.stringify(session) }];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

export const userOf = new WeakMap<Page, Someone | null>();

type Visit = (
  user: Someone | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

export const test = base.extend<{ visit: Visit }>({
  /** Opens the app on a device of its own. An uncaught error in any page fails the test. */
  visit: async ({ browser, baseURL }, provide) => {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];
    await provide(async (user, path = '/', options = {}) => {
      const storageState = user ? await signedInState(user, baseURL ?? '') : undefined;
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      await holdServiceWorker(context);
      context.on('weberror', (fault) => errors.push(fault.error().stack ?? fault.error().message));
      const page = await context.newPage();
      userOf.set(page, user);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },
});

/** Screens under the top one stay in the page, hidden, so these look only at what is shown. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}
