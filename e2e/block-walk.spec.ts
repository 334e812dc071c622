import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { closeLive } from '../functions/src/live/close';
import { makeBattle } from '../functions/test/kit/live';
import { makeNeighbours } from '../functions/test/kit/neighbours';
import { inRoot } from '../scripts/local/paths';
import { expect, stored, test } from './kit';
import { press } from './kit/comments';

/** One walk reports every screen that fails. */
const softly = expect.configure({ soft: true });

/** A screen, perhaps a tab of it, and the word that proves it has loaded. */
type Stop = { path: string; tab?: string; shows?: string };

/** Screens that can show other people, by route. `other` is across the block; `friend` knows both. */
function stopsOf({ me, other, friend }): Record<string, Stop[]> {
  const withFriend = (path: string, tab?: string): Stop => ({ path, tab, shows: friend.word });
  const ofBoth = (pathOf) => [{ path: pathOf(other) }, withFriend(pathOf(friend))];
  return {
    '/': [withFriend('/', 'Following'), { path: '/', tab: 'For You' }],
    '/search': [withFriend('/search'), withFriend(`/search?text=${me.dish}`)],
    '/inbox': ['Activity', 'Messages', 'Friends'].map((tab) => withFriend('/inbox', tab)),
    '/cookbook': [withFriend('/cookbook')],
    '/liked': [{ path: '/liked', shows: friend.id }],
    '/chat/[friendId]': ofBoth(({ id }) => `/chat/${id}`),
    '/collection/[id]': ofBoth(({ collectionId }) => `/collection/${collectionId}`),
    '/cook/[id]': ofBoth(({ id }) => `/cook/${id}`),
    '/cook/[id]/followers': [
      withFriend(`/cook/${me.id}/followers`),
      { path: `/cook/${other.id}/followers` },
    ],
    '/cook/[id]/following': [{ path: `/cook/${friend.id}/following`, shows: me.word }],
    '/post/[id]': [
      { path: `/post/${other.post.id}` },
      { path: `/post/${friend.post.id}?comment=${friend.note.id}`, shows: me.word },
      withFriend(`/post/${me.post.id}?comment=${me.note.id}`),
    ],
    '/recipe/[id]': ofBoth(({ recipe }) => `/recipe/${recipe.id}`),
    '/recipe/[id]/cook': [{ path: `/recipe/${other.recipe.id}/cook` }],
    '/recipe/[id]/edit': [{ path: `/recipe/${other.recipe.id}/edit` }],
    '/stories/[id]': ofBoth(({ id }) => `/stories/${id}`),
    '/live/[id]': [
      { path: `/live/${other.live.id}` },
      { path: `/live/${friend.live.id}`, shows: me.word },
    ],
    '/boost/[postId]': [{ path: `/boost/${other.post.id}` }],
    '/edit-post/[id]': [{ path: `/edit-post/${other.post.id}` }],
    '/camera': [{ path: `/camera?remix=${other.post.id}&mode=duet` }],
    // A draft holds only what this device recorded.
    '/draft/[id]': [],
    '/draft/[id]/publish': [],
    '/[...unknown]': [],
  };
}

const ROUTES = readdirSync(inRoot('src/app/(app)'), { recursive: true, encoding: 'utf8' })
  .filter((file) => /(?<!_layout)\.tsx$/.test(file))
  .map((file) => `/${file.replace(/\(tabs\)\/|(\/?index)?\.tsx$/g, '')}`);

/** Every route. One with a parameter must say above how it is opened. */
function walkOf(side): Stop[] {
  const stops = stopsOf(side);
  expect(ROUTES.filter((route) => route.includes('[') && !stops[route])).toEqual([]);
  return ROUTES.flatMap((path) => stops[path] ?? { path });
}

/** The words, labels and picture addresses of all that is shown. */
function onScreen(page: Page) {
  return page.evaluate(() => {
    const labelled = [...document.querySelectorAll('[aria-label], img')]
      .filter((element) => element.checkVisibility())
      .map((element) => `${element.getAttribute('aria-label')} ${element.getAttribute('src')}`);
    return [document.body.innerText, ...labelled].join('\n');
  });
}

/** Opens a screen, which shows what the device has stored, and waits for the server's answers. */
function walker(page: Page) {
  const calls = new Set();
  page.on('request', (request) => request.url().includes('/api/') && calls.add(request));
  page.on('requestfinished', (request) => calls.delete(request));
  page.on('requestfailed', (request) => calls.delete(request));
  const loading = page.getByRole('progressbar', { name: 'Loading' });

  return async ({ path, tab, shows }: Stop) => {
    if (!tab || new URL(page.url()).pathname !== path) {
      await page.goto(path, { waitUntil: 'commit' });
      calls.clear();
    }
    await softly(
      page.locator('[role=button], [role=tab]').filter({ visible: true }).first(),
      path,
    ).toBeVisible();
    if (tab) await page.getByRole('tab', { name: tab }).click();
    if (shows) await softly.poll(() => onScreen(page), path).toContain(shows);
    await softly.poll(async () => calls.size + (await loading.count()), path).toBe(0);
  };
}

test('after a block, neither finds the other on any screen but the blocker’s list', async ({
  visit,
}) => {
  test.slow();
  const cooks = await makeNeighbours(3);
  const [blocker, blocked, friend] = cooks;
  await makeBattle(friend.live, blocked.live);

  const sides = await Promise.all(
    [
      { me: blocker, other: blocked, friend },
      { me: blocked, other: blocker, friend },
    ].map(async (side) => {
      const { me, other } = side;
      const page = await visit(me, '/inbox', {
        geolocation: me.place,
        permissions: ['geolocation'],
      });
      await expect.poll(() => onScreen(page)).toContain(other.word);
      // Each device first loads and stores what it will have to forget.
      const open = walker(page);
      for (const path of ['/cookbook', `/chat/${other.id}`, `/cook/${other.id}`]) {
        await open({ path, shows: other.word });
      }
      return { ...side, page, open };
    }),
  );

  const [{ page: blocking }] = sides;
  await press(blocking, 'More options');
  await press(blocking, 'Block');
  await press(blocking, 'Block');
  await expect
    .poll(() => stored(`circles/${blocked.id}`))
    .toMatchObject({ blockedIds: [blocker.id] });

  await Promise.all(
    sides.map(async ({ page, open, ...side }) => {
      const trace = new RegExp(`${side.other.word}|${side.other.id}`);
      for (const stop of walkOf(side)) {
        await open(stop);
        const screen = softly.poll(
          () => onScreen(page),
          `${side.me === blocker ? 'blocker' : 'blocked'} at ${stop.path}`,
        );
        await (side.me === blocker && stop.path === '/blocked' ? screen : screen.not).toMatch(
          trace,
        );
      }
    }),
  );
  for (const { live } of cooks) await closeLive(live.id, Date.now());
});
