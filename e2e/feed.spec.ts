import type { Page } from '@playwright/test';
import {
  button,
  checkScreen,
  db,
  expect,
  goOffline,
  goOnline,
  shown,
  test,
  makeFollow,
  makePost,
  makeUser,
  stored,
} from './kit';
import { playingVideos, storedVideo, swipe } from './kit/videos';

const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });
const postOn = (page: Page) => page.getByRole('article');

// A browser allows sound only if a tap came before the first video.
const MUTED_OR_NOT = expect.any(Boolean);

function expectOnlyPlaying(page: Page, caption: string, muted: unknown = false) {
  return expect
    .poll(() => playingVideos(page))
    .toEqual([{ words: expect.stringContaining(caption), muted }]);
}

const expectSilence = (page: Page) => expect.poll(() => playingVideos(page)).toEqual([]);

/** Videos that Following shows in the order given. */
function makeVideos(...posts: [author: { id: string }, caption: string][]) {
  const now = Date.now();
  return Promise.all(
    posts.map(async ([author, caption], index) =>
      makePost(author, { ...(await storedVideo(author)), caption, createdAt: now - index }),
    ),
  );
}

function setInBackground(page: Page, hidden: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    },
    hidden ? 'hidden' : 'visible',
  );
}

test('an empty Following feed leads to Search, and fills after a follow @check-2', async ({
  visit,
}) => {
  const interests = ['peruvian', 'argentine', 'canadian'] as const;
  const [cook, viewer] = await Promise.all([
    makeUser(),
    makeUser({ account: { interests: [...interests] } }),
  ]);
  const loved = { viewCount: 50, completionCount: 50, likeCount: 50 };
  const video = await storedVideo(cook);
  await makePost(cook, { ...video, ...loved, cuisine: 'peruvian', caption: 'Ceviche' });
  const page = await visit(viewer);
  await expect(postOn(page)).toContainText(cook.handle);

  await tab(page, 'Following').click();
  await expect(shown(page, 'Follow cooks to fill this')).toBeVisible();
  await expectSilence(page);
  await checkScreen(page, 'feed-following-empty');
  await button(page, 'Search for cooks').click();
  await expect(page).toHaveURL(/\/search$/);
  await page.goBack();

  await tab(page, 'For You').click();
  await button(page, `Follow @${cook.handle}`).click();
  await tab(page, 'Following').click();
  await expectOnlyPlaying(page, 'Ceviche', MUTED_OR_NOT);

  // Pressing Home again refreshes, and the feed goes on past its first page.
  const now = Date.now();
  const text = { mediaPaths: [], durationSec: null };
  await Promise.all(
    Array.from({ length: 11 }, (_, index) =>
      makePost(cook, { ...text, caption: `Dish ${index}.`, createdAt: now - index }),
    ),
  );
  await tab(page, 'Home').click();
  for (let index = 0; index < 11; index++) {
    await expect(postOn(page)).toContainText(`Dish ${index}.`);
    await page.keyboard.press('ArrowDown');
  }
  await expect(postOn(page)).toContainText('Ceviche');
  await page.keyboard.press('ArrowDown');
  await expect(page.getByRole('heading', { name: 'You’re all caught up' })).toBeInViewport();
});

test('only the visible video ever plays, and watching is recorded', async ({ visit }) => {
  const [cook, rival, viewer] = await Promise.all([makeUser(), makeUser(), makeUser()]);
  for (const followed of [cook, rival]) await makeFollow(viewer, followed);
  const [first, , , fourth] = await makeVideos(
    [rival, 'Gnocchi'],
    [cook, 'Tamales'],
    [rival, 'Laksa'],
    [cook, 'Borscht'],
    [cook, 'Jollof'],
  );
  const page = await visit(viewer, '/profile');
  await tab(page, 'Home').click();
  await tab(page, 'Following').click();
  await expectOnlyPlaying(page, 'Gnocchi');
  const timeline = page.getByRole('slider');
  await expect(timeline).toHaveAttribute('aria-valuenow', /[45]/);
  await expect(timeline).toHaveAttribute('aria-valuenow', /[012]/);

  await swipe(page);
  await expectOnlyPlaying(page, 'Tamales');
  await expect(postOn(page)).toBeInViewport({ ratio: 1 });
  await expect(page.locator('video')).toHaveCount(3);
  await expect
    .poll(() => stored(`views/${viewer.id}_${first.id}`))
    .toMatchObject({ finished: true });

  await tab(page, 'Search').click();
  await expectSilence(page);
  await tab(page, 'Home').click();
  await expectOnlyPlaying(page, 'Tamales');
  await page.getByRole('link', { name: `@${cook.handle}` }).click();
  await expectSilence(page);
  await button(page, 'Back').click();
  await expectOnlyPlaying(page, 'Tamales');
  await setInBackground(page, true);
  await expectSilence(page);
  await setInBackground(page, false);
  await button(page, 'Mute').click();
  await expectOnlyPlaying(page, 'Tamales', true);
  await expect(postOn(page)).toBeInViewport({ ratio: 1 });

  await page.mouse.move(150, 300);
  await page.mouse.wheel(0, 100);
  await expectOnlyPlaying(page, 'Laksa', true);
  await expect(postOn(page)).toBeInViewport({ ratio: 1 });

  // A block takes this post and an earlier one; a removal takes the one on screen.
  await button(page, 'More options').click();
  await checkScreen(page, 'feed-post-menu');
  await button(page, `Block @${rival.handle}`).click();
  await button(page, 'Block').click();
  await expectOnlyPlaying(page, 'Borscht', true);
  await db.doc(`posts/${fourth.id}`).update({ status: 'removed' });
  await expectOnlyPlaying(page, 'Jollof', true);
  await expect(postOn(page)).toBeInViewport({ ratio: 1 });
  await page.keyboard.press('ArrowUp');
  await expectOnlyPlaying(page, 'Tamales', true);
  await expect(page.getByText('Gnocchi')).toHaveCount(0);
});

test('a video without a recipe is checked against my avoid list by its caption', async ({
  visit,
}) => {
  const [cook, viewer] = await Promise.all([makeUser(), makeUser()]);
  await makeFollow(viewer, cook);
  await db
    .doc(`searchLists/${viewer.id}`)
    .set({ v: 1, avoidedAllergens: ['peanuts'], avoidedFoods: ['caper'] });
  const [, tagged] = await makeVideos(
    [cook, 'Eating a huge bowl of peanut noodles'],
    [cook, 'So crunchy'],
    [cook, 'A tour of my kitchen'],
  );
  await db.doc(`posts/${tagged.id}`).update({ hashtags: ['fried_capers'] });
  const page = await visit(viewer, '/');
  await tab(page, 'Following').click();
  await expect(postOn(page)).toContainText('Eating a huge bowl');
  await expect(postOn(page)).toContainText('The caption suggests what you avoid: peanuts');
  await checkScreen(page, 'feed-caption-warning');
  await page.keyboard.press('ArrowDown');
  await expect(postOn(page)).toContainText('The caption suggests what you avoid: caper');
  await page.keyboard.press('ArrowDown');
  await expect(postOn(page)).toContainText('Not checked against your avoid list');
});

test('watched videos play offline after a restart', async ({ visit }) => {
  const [cook, viewer] = await Promise.all([makeUser(), makeUser()]);
  await makeFollow(viewer, cook);
  const posts = await makeVideos(
    [cook, 'Pierogi'],
    [cook, 'Lost'],
    [cook, 'Dal'],
    [cook, 'Pho'],
    [cook, 'Arepas'],
  );
  const page = await visit(viewer, '/profile');
  // This starts the service worker, which must see the posters to keep them.
  await expect(tab(page, 'Home')).toBeVisible();
  await goOffline(page);
  await goOnline(page);
  await tab(page, 'Home').click();
  await tab(page, 'Following').click();
  await expectOnlyPlaying(page, 'Pierogi');
  for (const { mediaPaths } of posts.slice(0, 4)) {
    const isKept = async (name: string) => Boolean(await caches.match(`/${name}`));
    await expect.poll(() => page.evaluate(isKept, mediaPaths[0].split('/')[1])).toBe(true);
  }

  // A video that the system has thrown out is skipped.
  await page.evaluate(
    async (name) => (await caches.open('videos.v1')).delete(`/${name}`),
    posts[1].mediaPaths[0].split('/')[1],
  );
  const session = await page.context().newCDPSession(page);
  await session.send('Network.clearBrowserCache');
  await session.detach();
  await goOffline(page);
  await page.reload();
  await expect(shown(page, 'You’re offline. Changes')).toBeVisible();
  const poster = page.waitForResponse((response) => response.url().endsWith(posts[0].thumbPath));
  await tab(page, 'Following').click();
  expect((await poster).ok()).toBe(true);
  await expectOnlyPlaying(page, 'Pierogi', MUTED_OR_NOT);
  await expect(page.getByText('Lost')).toHaveCount(0);
  await page.keyboard.press('ArrowDown');
  await expectOnlyPlaying(page, 'Dal', MUTED_OR_NOT);
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', /[1-5]/);
  await page.keyboard.press('ArrowDown');
  await expectOnlyPlaying(page, 'Pho', MUTED_OR_NOT);
  await page.keyboard.press('ArrowDown');
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeInViewport();

  // The feed goes on from here, and the view that waited is sent.
  await goOnline(page);
  await expectOnlyPlaying(page, 'Arepas', MUTED_OR_NOT);
  await expect(postOn(page)).toBeInViewport({ ratio: 1 });
  await expect.poll(() => stored(`views/${viewer.id}_${posts[2].id}`)).toBeDefined();

  await page.goto('/settings');
  await expect(button(page, 'Clear stored videos')).toContainText(/[1-9] MB/);
  await button(page, 'Clear stored videos').click();
  await expect(button(page, 'Clear stored videos')).toContainText('0 MB');
});
