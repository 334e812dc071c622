import {
  button,
  checkScreen,
  db,
  expect,
  shown,
  test,
  makePost,
  makeRecipe,
  makeUser,
} from './kit';
import { playingVideos, storedPicture, storedVideo } from './kit/videos';

test('a linked video starts muted, and can be paused, scrubbed and read', async ({ visit }) => {
  const [cook, viewer] = await Promise.all([makeUser(), makeUser()]);
  const caption = `${'Knead until the dough is smooth. '.repeat(8)}\n@cook_a الوصفة رائعة!`;
  const recipe = await makeRecipe(cook, {
    post: { ...(await storedVideo(cook)), kind: 'tutorial', caption, hashtags: ['bread', 'خبز'] },
  });
  const page = await visit(viewer, `/post/${recipe.postId}`);
  // Looking into the page counts as a tap, so this waits for the copy of a video that has played.
  await page.waitForRequest(
    (request) => request.url().endsWith('.mp4') && request.resourceType() === 'fetch',
  );
  await expect.poll(() => playingVideos(page)).toMatchObject([{ muted: true }]);
  await button(page, 'Unmute').click();
  await expect.poll(() => playingVideos(page)).toMatchObject([{ muted: false }]);

  await button(page, 'Video').click();
  await expect(button(page, 'Play')).toBeVisible();
  expect(await playingVideos(page)).toEqual([]);
  await expect(shown(page, 'Tutorial')).toBeVisible();
  await checkScreen(page, 'feed-video');

  const arabicLine = page.getByText('الوصفة رائعة');
  await expect(arabicLine).not.toBeInViewport();
  await button(page, 'Show the whole caption').click();
  await expect(arabicLine).toBeInViewport();
  await expect(arabicLine).toHaveCSS('direction', 'rtl');

  // Arabic mirrors the buttons, but the timeline still runs from the left.
  await db.doc(`accounts/${viewer.id}`).update({ language: 'ar' });
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  const avatar = await page.getByRole('link', { name: cook.displayName }).boundingBox();
  expect(avatar.x).toBeLessThan(20);
  const timeline = page.getByRole('slider');
  const { x, y, width } = await timeline.boundingBox();
  const clock = () =>
    page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await page.mouse.move(x + width / 4, y + 20);
  await page.mouse.down();
  await expect.poll(clock).toBeCloseTo(1.5, 1);
  await page.mouse.move(x + (3 * width) / 4, y + 20);
  await page.mouse.up();
  await expect.poll(clock).toBeCloseTo(4.5, 1);
  await timeline.press('ArrowLeft');
  await expect(timeline).toHaveAttribute('aria-valuenow', '3');

  await page.getByRole('link', { name: recipe.title }).click();
  await expect(page).toHaveURL(`/recipe/${recipe.id}`);
  await page.goBack();
  await page.getByRole('link', { name: '#bread' }).click();
  await expect(page).toHaveURL('/search?text=%23bread');
});

test('photos, a bare recipe, a failed video and a hidden post', async ({ visit }) => {
  const [cook, viewer] = await Promise.all([makeUser(), makeUser()]);
  const mediaPaths = [await storedPicture(cook), await storedPicture(cook)];
  const [photos, recipe, video, hidden] = await Promise.all([
    makePost(cook, { type: 'photo', durationSec: null, mediaPaths }),
    makeRecipe(cook, {
      cuisine: 'turkish',
      diets: ['vegan'],
      post: { type: 'recipe', durationSec: null, mediaPaths: [] },
    }),
    makePost(cook, await storedVideo(cook)),
    makePost(cook, { visibility: 'friends', caption: 'For friends alone' }),
  ]);

  const page = await visit(viewer, `/post/${photos.id}`, { serviceWorkers: 'block' });
  await button(page, 'Next photo').click();
  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Next photo')).toBeDisabled();
  await checkScreen(page, 'feed-photos');

  await page.route('**/*.jpg', (route) => route.abort());
  await page.reload();
  await expect(shown(page, 'This photo didn’t load.').first()).toBeInViewport();
  await page.unroute('**/*.jpg');
  await button(page, 'Retry').first().click();
  await expect(page.locator(`img[src$="${mediaPaths[0]}"]`)).toBeInViewport();

  await page.goto(`/post/${recipe.postId}`);
  await expect(button(page, recipe.title)).toContainText('25 min · Vegan');
  await checkScreen(page, 'feed-text-card');

  await page.route('**/*.mp4', (route) => route.abort());
  await page.goto(`/post/${video.id}`);
  await expect(shown(page, 'This video didn’t load.')).toBeVisible();
  await page.unroute('**/*.mp4');
  await button(page, 'Retry').click();
  await expect.poll(() => playingVideos(page)).toHaveLength(1);
  await db.doc(`posts/${video.id}`).update({ visibility: 'followers' });
  await expect(page.getByRole('heading', { name: 'Unavailable' })).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);

  await page.goto(`/post/${hidden.id}`);
  await expect(page.getByRole('heading', { name: 'Unavailable' })).toBeVisible();
  await expect(page.locator('body')).not.toContainText(new RegExp(`friends alone|${cook.handle}`));
});
