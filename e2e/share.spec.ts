import type { Locator } from '@playwright/test';
import { makeComment } from '../functions/test/kit/engagement';
import { makeFriends, makePeople } from '../functions/test/kit/inbox';
import {
  button,
  checkScreen,
  db,
  expect,
  makeFollow,
  makeRecipe,
  shown,
  stored,
  test,
  uniqueId,
} from './kit';
import { STILL } from './kit/comments';

const CLIPBOARD = { permissions: ['clipboard-read', 'clipboard-write'] };

async function swipeAlong(tile: Locator) {
  await tile.hover();
  const y = (await tile.boundingBox()).y + 30;
  const finger = await tile.page().context().newCDPSession(tile.page());
  const touch = (type, ...xs: number[]) =>
    finger.send('Input.dispatchTouchEvent', { type, touchPoints: xs.map((x) => ({ x, y })) });
  await touch('touchStart', 360);
  for (const x of [340, 280, 200, 120, 30]) await touch('touchMove', x);
  await touch('touchEnd');
}

test('a post goes to several friends, counts once, and stays within its audience', async ({
  visit,
}) => {
  const [[ana, ben, cy], [chef]] = await Promise.all([
    makeFriends(
      'Ana Alves',
      'Ben Okafor',
      'Cyrille de la Fontaine-Dubois',
      'ليلى حداد',
      ...'DEFGHI',
    ),
    makePeople('Chef'),
  ]);
  for (const fan of [ana, ben]) await makeFollow(fan, chef);
  const { postId, title } = await makeRecipe(chef, { post: { ...STILL, visibility: 'followers' } });
  const shareCount = async () => (await stored(`posts/${postId}`)).shareCount;
  const [a, b, c] = await Promise.all([
    visit(ana, `/post/${postId}`, CLIPBOARD),
    visit(ben, `/chat/${ana.id}`),
    visit(cy, `/chat/${ana.id}`),
  ]);

  await a.evaluate(() => {
    navigator.share = () => Promise.reject(new DOMException('Cancelled', 'AbortError'));
  });
  await button(a, 'Share').click();
  await button(a, 'Other apps').click();
  await button(a, 'Close').click();

  // The outbox keeps order, so once this report is in, a count would have been too.
  await button(a, 'More options').click();
  await button(a, 'Report').click();
  await a.getByRole('radio', { name: 'Dangerous advice' }).click();
  await a.getByLabel('Details (optional)').fill('Raw flour');
  await checkScreen(a, 'inbox-report');
  await button(a, 'Send report').click();
  await button(a, 'Done').click();
  await expect
    .poll(() => stored(`reports/${ana.id}_post_${postId}`))
    .toMatchObject({ reason: 'unsafe', details: 'Raw flour' });
  expect(await shareCount()).toBe(0);

  await button(a, 'Share').click();
  await expect(shown(a, 'Only the author’s followers can open this.')).toBeVisible();
  const benTile = a.getByRole('checkbox', { name: 'Ben' });
  await expect(benTile).toBeVisible();
  await checkScreen(a, 'inbox-share');
  await benTile.click();
  await checkScreen(a, 'inbox-share-chosen');
  await swipeAlong(benTile);
  await expect(a.getByRole('checkbox', { name: 'H', exact: true })).toBeInViewport();
  await a.getByLabel('Find a friend').fill('CYRÏ');
  await expect(a.getByRole('checkbox')).toHaveCount(2);
  await a.getByRole('checkbox', { name: 'Cyrille' }).click();
  await a.getByLabel('Add a note').fill('For Sunday?');
  await button(a, 'Send to 2 friends').click();
  await expect(button(a, 'Share')).toHaveText(/1$/);

  await expect(shown(c, 'For Sunday?')).toBeVisible();
  await expect(shown(c, 'Unavailable')).toBeVisible();
  await expect(shown(c, new RegExp(`${title}|${chef.handle}`))).toHaveCount(0);
  await checkScreen(c, 'inbox-unavailable');
  await checkScreen(b, 'inbox-card');
  await b.getByRole('link', { name: `Post: ${title}` }).click();
  await expect(b).toHaveURL(`/post/${postId}`);

  await a.evaluate(() => {
    navigator.share = ({ text }) => navigator.clipboard.writeText(text);
  });
  const copied = () => a.evaluate(() => navigator.clipboard.readText());
  await button(a, 'Share').click();
  await button(a, 'Recipe as text').click();
  await expect.poll(copied).toContain('200 g flour');
  await button(a, 'Copy link').click();
  await expect.poll(copied).toContain(postId);
  await c.goto(await copied());
  await expect(c.getByRole('heading', { name: 'Unavailable' })).toBeVisible();
  expect(await shareCount()).toBe(1);
});

test('each kind of link opens its screen from a cold start, and after sign-in', async ({
  visit,
  baseURL,
}) => {
  const [chef, fan] = await makePeople('Linked Chef', 'Fan');
  const { id, postId } = await makeRecipe(chef, { post: STILL });
  const comment = await makeComment(chef, { id: postId }, 'Rest the dough well');
  const shelf = db.doc(`collections/${uniqueId()}`);
  await shelf.set({
    v: 1,
    ownerId: chef.id,
    name: 'Quick breads',
    position: 0,
    coverId: null,
    deleted: false,
    visibility: 'everyone',
    updatedAt: new Date(),
  });
  const toComment = `/post/${postId}?comment=${comment.id}`;
  const screens = [
    [`/cook/${chef.id}`, 'Linked Chef'],
    [`/post/${postId}`, 'Supper in a hurry'],
    [`/recipe/${id}`, 'Knead, then rest.'],
    [`/collection/${shelf.id}`, 'Quick breads'],
    [toComment, 'Rest the dough well'],
  ];

  const page = await visit(fan, 'about:blank', CLIPBOARD);
  for (const [path, words] of screens) {
    await page.goto(path);
    await expect(shown(page, words).first()).toBeVisible();
    const name = 'Linked Chef';
    const inMenu = path === toComment;
    if (inMenu) await page.getByRole('group', { name }).getByLabel('More options').click();
    await button(inMenu ? page.getByRole('dialog', { name }) : page, 'Share').click();
    await page
      .getByRole('dialog', { name: 'Share' })
      .getByRole('button', { name: 'Copy link' })
      .click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe(new URL(path, baseURL).href);
  }

  const owner = await visit(chef, `/collection/${shelf.id}`);
  await button(owner, 'Edit collection').click();
  await button(owner, 'Share').click();
  await expect(button(owner, 'Other apps')).toBeVisible();

  const newcomer = await visit(null, toComment);
  await button(newcomer, 'Enter as a demo cook').click();
  await expect(shown(newcomer, 'Rest the dough well')).toBeVisible();
});
