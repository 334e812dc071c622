import { rm, truncate, writeFile } from 'node:fs/promises';
import {
  button,
  checkScreen,
  expect,
  goOffline,
  goOnline,
  makeFollow,
  makeUser,
  shown,
  stored,
  test,
  uniqueId,
} from './kit';
import {
  choose,
  FILMING,
  mediaUrl,
  onlyPostBy,
  openTab,
  pickFiles,
  postsBy,
  recordUntil,
  toEditor,
  toPublish,
  untilRendered,
} from './kit/create';
import { colourName, listenTo, lookAt } from './kit/inspect';

const draftOn = (page, user) =>
  page.evaluate((id) => JSON.parse(localStorage.getItem(`drafts/${id}/posts.v1`))?.[0], user.id);

const filesOn = (page, user) =>
  page.evaluate(async (id) => {
    const media = await (await navigator.storage.getDirectory()).getDirectoryHandle('media');
    return Array.fromAsync((await media.getDirectoryHandle(id)).keys());
  }, user.id);

test('records two clips, trims the first and posts to followers only @check-4', async ({
  visit,
}) => {
  const [author, follower, stranger] = await Promise.all([makeUser(), makeUser(), makeUser()]);
  await makeFollow(follower, author);
  const word = `zest${uniqueId().replace(/[^a-f]/g, '')}`;
  const page = await visit(author, '/create', FILMING);
  await expect.poll(async () => (await stored(`profiles/${author.id}`)).isCreator).toBe(true);
  await button(page, 'Camera').click();
  await recordUntil(page, 1);
  await button(page, 'Remove the last clip').click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'Clips: 0 of 10')).toBeVisible();
  await checkScreen(page, 'create-camera');

  await recordUntil(page, 1);
  await button(page, 'Flip the camera').click();
  await choose(page, '0.5×');
  await button(page, 'Timer').click();
  await choose(page, '3 s');
  const clock = page.getByText('/ 3:00');
  const before = await clock.textContent();
  await button(page, 'Record').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
  await expect(clock).not.toHaveText(before);
  await expect(clock).not.toHaveText(await clock.textContent());
  await button(page, 'Stop').click();
  await expect(shown(page, 'Clips: 2 of 10')).toBeVisible();

  await toEditor(page);
  for (let step = 0; step < 4; step++) await button(page, 'Start: forward').click();
  const [first, second] = (await draftOn(page, author)).project.clips;
  await toPublish(page, `Lemon ${word} #citrus`);
  await choose(page, 'Followers');
  await checkScreen(page, 'create-publish');
  await button(page, 'Publish').click();

  const post = await onlyPostBy(author);
  expect(post).toMatchObject({
    status: 'published',
    visibility: 'followers',
    hashtags: ['citrus'],
  });
  const { lengthSec } = await lookAt(page, mediaUrl(post.mediaPaths[0]));
  expect(Math.abs(lengthSec - (first.lengthSec - 0.4 + 2 * second.lengthSec))).toBeLessThan(0.1);
  await expect.poll(() => filesOn(page, author)).toEqual([]);
  await page.close();

  const fan = await visit(follower, `/search?text=${word}`);
  await fan
    .getByRole('link', { name: `Lemon ${word}` })
    .first()
    .click();
  await expect(fan.getByRole('article').getByText(word)).toBeVisible();
  await fan.close();
  const outsider = await visit(stranger, `/search?text=${word}`);
  await expect(shown(outsider, /^No \w+ found/)).toBeVisible();
  await outsider.goto(`/post/${post.id}`);
  await expect(shown(outsider, 'Unavailable')).toBeVisible();
});

test('edits offline, queues, survives a restart and uploads what was previewed @check-5', async ({
  visit,
}) => {
  const author = await makeUser();
  const page = await visit(author, '/camera');
  await expect(shown(page, 'Allow the camera and microphone')).toBeVisible();
  await checkScreen(page, 'create-denied');
  for (const contents of ['', 'not a video']) {
    await pickFiles(page, {
      name: 'broken.mp4',
      mimeType: 'video/mp4',
      buffer: Buffer.from(contents),
    });
    await expect(shown(page, 'That file is empty, damaged or not a video')).toBeVisible();
  }
  // A file with nothing written in it takes no room on the disk.
  const huge = test.info().outputPath('huge.mp4');
  await writeFile(huge, '');
  await truncate(huge, 2001 * 2 ** 20);
  await pickFiles(page, huge);
  await expect(shown(page, 'That video is larger than 2000 MB')).toBeVisible();
  await rm(huge);
  await pickFiles(page, 'counting.mp4', 'sideways.mp4');
  await expect(shown(page, 'Clips: 2 of 10')).toBeVisible();
  await button(page, 'Style').click();
  await choose(page, 'Sparkles');
  await choose(page, 'Whisk');
  await checkScreen(page, 'create-style');
  await button(page, 'Done').click();

  await toEditor(page);
  for (let step = 0; step < 10; step++) await button(page, 'Start: forward').click();
  await choose(page, '2×');
  await button(page, 'Move later').click();
  await openTab(page, 'Text');
  await button(page, 'Add text').click();
  await page.getByRole('textbox', { name: 'Words' }).fill('Two-minute toast');
  await button(page, 'Done').click();
  await button(page, 'Add a caption').click();
  await page.getByRole('textbox', { name: 'Words' }).fill('Butter it now');
  for (let step = 0; step < 5; step++) await button(page, 'Start: forward').click();
  await checkScreen(page, 'create-caption');
  await button(page, 'Done').click();
  await openTab(page, 'Cover');
  for (let step = 0; step < 12; step++) await button(page, 'Cover: forward').click();
  await openTab(page, 'Clips');
  await untilRendered(page);
  await checkScreen(page, 'create-editor');

  await goOffline(page);
  await toPublish(page, 'Toast');
  await button(page, 'Publish').click();
  await expect(shown(page, 'Queued until you’re online')).toBeVisible();
  await page.reload();
  await expect(shown(page, 'Queued until you’re online')).toBeVisible();
  expect(await postsBy(author)).toEqual([]);
  await goOnline(page);
  const post = await onlyPostBy(author);
  expect(post).toMatchObject({ status: 'published', durationSec: 2 });

  await page.goto(`/post/${post.id}`);
  const article = page.getByRole('article');
  await expect(article.getByText('Two-minute toast')).toBeVisible();
  await button(page, 'Pause').click();
  await article.getByRole('slider').click({ position: { x: 2, y: 20 } });
  await expect(article.getByText('Butter it now')).toBeHidden();
  await article.getByRole('slider').click();
  await expect(article.getByText('Butter it now')).toBeVisible();
  await checkScreen(page, 'create-posted');

  const url = mediaUrl(post.mediaPaths[0]);
  const file = await lookAt(page, url, [[0.98, 0.5, 0.2], [1.02], [1.48], [1.52], [1.98]]);
  expect(file).toMatchObject({ width: 180, height: 320, lengthSec: expect.closeTo(2, 1) });
  expect(file.colours.map(colourName)).toEqual(['yellow', 'green', 'green', 'blue', 'blue']);
  expect((await listenTo(page, url, [0.5]))[0].loudness).toBeGreaterThan(0.05);
  const cover = await lookAt(page, mediaUrl(post.thumbPath), [[0]]);
  expect(cover.colours.map(colourName)).toEqual(['green']);
});

test('keeps the recording through a full disk, three failures and a kill', async ({ visit }) => {
  const author = await makeUser({ account: { defaultVisibility: 'friends' } });
  const page = await visit(author, '/camera');
  const context = page.context();
  await page.evaluate(() => {
    const { prototype } = FileSystemWritableFileStream;
    const { write } = prototype;
    prototype.write = () => {
      prototype.write = write;
      return Promise.reject(new DOMException('Full', 'QuotaExceededError'));
    };
  });
  await pickFiles(page, 'counting.mp4');
  await expect(shown(page, 'This device has no room')).toBeVisible();
  await button(page, 'Retry').last().click();
  await toEditor(page);
  await untilRendered(page);
  // Without its half-second timer the editor never starts to render, so Cancel cannot come too late.
  await page.evaluate(() => {
    const { setTimeout: wait } = window;
    window.setTimeout = (work, ms) => (ms === 500 ? 0 : wait(work, ms));
    addEventListener('release', () => (window.setTimeout = wait));
  });
  await button(page, 'End: back').click();
  await button(page, 'Cancel').click();
  await expect(button(page, 'Next')).toBeDisabled();
  await page.evaluate(() => dispatchEvent(new Event('release')));
  await button(page, 'Continue').click();
  await toPublish(page, 'Third time lucky');
  await expect(page.getByRole('radio', { name: 'Friends' })).toBeChecked();

  const uploads = `**/media/${author.id}/*`;
  await context.route(uploads, (route) => route.abort());
  await button(page, 'Publish').click();
  for (let retry = 0; retry < 2; retry++) {
    await expect(shown(page, /^Upload failed$/)).toBeVisible();
    await Promise.all([page.waitForRequest(uploads), button(page, 'Retry').first().click()]);
  }
  await expect(shown(page, 'Upload failed, saved to drafts')).toBeVisible();
  await page.goto('/create');
  await expect(page.getByRole('link', { name: 'Third time lucky' })).toBeVisible();
  await checkScreen(page, 'create-hub');
  await page.getByRole('link', { name: 'Third time lucky' }).click();
  await expect(shown(page, '2.9 s')).toBeVisible();
  await button(page, 'Next').click();
  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue('Third time lucky');

  await context.route(uploads, () => undefined);
  await Promise.all([page.waitForRequest(uploads), button(page, 'Publish').click()]);
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await Promise.all([
    page.waitForEvent('requestfailed', (request) => request.method() === 'PUT'),
    button(page, 'Keep as a draft').click(),
  ]);
  await openTab(page, 'Create');
  await page.getByRole('link', { name: 'Third time lucky' }).click();
  await button(page, 'Next').click();
  await Promise.all([page.waitForRequest(uploads), button(page, 'Publish').click()]);
  await page.close();
  await context.unrouteAll({ behavior: 'ignoreErrors' });
  await (await context.newPage()).goto('/settings');
  expect(await onlyPostBy(author)).toMatchObject({
    caption: 'Third time lucky',
    durationSec: 2.9,
    visibility: 'friends',
  });
});

test('posts a cropped photo with a new recipe, narrows it and deletes it', async ({ visit }) => {
  const [author, viewer] = await Promise.all([makeUser(), makeUser()]);
  const page = await visit(author, '/camera');
  await choose(page, 'Photo');
  await pickFiles(page, 'halves.jpg');
  await toEditor(page);
  await button(page, 'Rotate').click();
  await choose(page, 'Square');
  await untilRendered(page);
  await checkScreen(page, 'create-photo');
  await toPublish(page, 'Two sauces');
  await choose(page.getByRole('radiogroup', { name: 'Post as' }), 'Recipe');
  await button(page, 'Publish').click();
  await expect(shown(page, 'A recipe post needs a recipe.')).toBeVisible();
  await button(page, 'Attach a recipe').click();
  await button(page, 'Write a new recipe').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Mustard dip');
  await page.getByRole('textbox', { name: 'Ingredient 1' }).fill('100 g yoghurt');
  await page.getByRole('textbox', { name: 'Step 1' }).fill('Stir.');
  await button(page, 'Save recipe').click();
  await expect(shown(page, 'Mustard dip')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Vegan' }).click();
  await expect(page.getByRole('alert').filter({ hasText: '100 g yoghurt' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Vegan' }).click();
  await button(page, 'Publish').click();

  const post = await onlyPostBy(author);
  expect(post).toMatchObject({
    type: 'recipe',
    caption: 'Two sauces',
    recipe: { title: 'Mustard dip' },
  });
  const url = mediaUrl(post.mediaPaths[0]);
  const { width, height, colours } = await lookAt(page, url, [
    [0, 0.5, 0.1],
    [0, 0.5, 0.9],
  ]);
  expect([width, height, ...colours.map(colourName)]).toEqual([200, 200, 'yellow', 'magenta']);

  const watching = await visit(viewer, `/post/${post.id}`);
  await expect(watching.getByRole('link', { name: 'Recipe: Mustard dip' })).toBeVisible();
  await page.goto(`/post/${post.id}`);
  await button(page, 'More options').click();
  await button(page, 'Edit post').click();
  await choose(page, 'Friends');
  await page.getByRole('textbox', { name: 'Caption' }).fill('Just for friends');
  await checkScreen(page, 'create-edit-post');
  await button(page, 'Save').click();
  await expect(page.getByRole('article').getByText('Just for friends')).toBeVisible();
  await expect(shown(watching, 'Unavailable')).toBeVisible();

  await button(page, 'More options').click();
  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'Unavailable')).toBeVisible();
  await expect.poll(async () => (await fetch(url, { method: 'HEAD' })).status).toBe(404);

  await page.goto('/create');
  await button(page, 'Post a recipe').click();
  await button(page, 'Attach a recipe').click();
  // The device may not yet have heard that the recipe is free again.
  await expect(async () => {
    await button(page, 'Mustard dip').click({ timeout: 2000 });
    await expect(button(page, 'Mustard dip')).toBeHidden({ timeout: 5000 });
  }).toPass();
  await button(page, 'Publish').click();
  expect(await onlyPostBy(author)).toMatchObject({ mediaPaths: [], recipe: post.recipe });
});
