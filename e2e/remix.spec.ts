import path from 'node:path';
import { storeClip } from '../scripts/seed/media';
import { button, checkScreen, db, expect, makePost, makeUser, shown, test } from './kit';
import { choose, FILMING, mediaUrl, onlyPostBy, toEditor, toPublish } from './kit/create';
import { colourName, lookAt } from './kit/inspect';

test('refuses a remix that is off, and credits one that is on @check-7', async ({ visit }) => {
  const [creator, author] = await Promise.all([makeUser(), makeUser()]);
  const { path: clip, ...measures } = await storeClip(
    creator.id,
    path.join(__dirname, 'fixtures/counting.mp4'),
  );
  const source = await makePost(creator, { mediaPaths: [clip], ...measures, allowRemix: false });
  const page = await visit(author, `/post/${source.id}`, FILMING);
  await button(page, 'Duet or remix').click();
  await expect(shown(page, 'Remix disabled')).toBeVisible();
  await page.goto(`/camera?remix=${source.id}&mode=duet`);
  await expect(page.getByRole('heading', { name: 'Remix disabled' })).toBeVisible();

  await db.doc(`posts/${source.id}`).update({ allowRemix: true });
  await page.goto(`/post/${source.id}`);
  await button(page, 'Duet or remix').click();
  await button(page, 'Duet').click();
  await expect(button(page, 'Record')).toBeEnabled();
  await expect(page.locator('video').filter({ visible: true })).toHaveCount(2);
  await checkScreen(page, 'create-duet');
  await button(page, 'Close').click();

  await button(page, 'Duet or remix').click();
  await button(page, 'Green screen').click();
  // The made-up camera films green, which the viewfinder already clears.
  const opacity = () =>
    page
      .locator('canvas')
      .evaluate((canvas) => canvas.getContext('2d').getImageData(9, 99, 1, 1).data[3]);
  await button(page, 'Style').click();
  await choose(page, 'Blue');
  await expect.poll(opacity).toBe(255);
  await choose(page, 'Green');
  await expect.poll(opacity).toBe(0);
  await button(page, 'Done').click();
  await checkScreen(page, 'create-green-screen');
  // The clip ends with its source.
  await button(page, 'Record').click();
  await expect(shown(page, 'Clips: 1 of 10')).toBeVisible();
  await toEditor(page);
  await toPublish(page, 'Me in your kitchen');
  await button(page, 'Publish').click();
  const post = await onlyPostBy(author);
  expect(post).toMatchObject({ remixOfId: source.id, remixMode: 'greenscreen' });
  // The source starts red.
  const { colours } = await lookAt(page, mediaUrl(post.mediaPaths[0]), [[0.25, 0.5, 0.95]]);
  expect(colours.map(colourName)).toEqual(['red']);
  await page.close();

  const viewer = await visit(creator, `/post/${post.id}`);
  await viewer.getByRole('link', { name: `Remix of @${creator.handle}` }).click();
  await expect(viewer).toHaveURL(new RegExp(source.id));
});
