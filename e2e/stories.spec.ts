import { STORY_PHOTO_SEC } from '@cooking/core/story';
import { Timestamp } from 'firebase-admin/firestore';
import {
  button,
  checkScreen,
  db,
  expect,
  makeFollow,
  makePost,
  makeUser,
  shown,
  stored,
  test,
} from './kit';
import { choose, FILMING, onlyPostBy, toEditor, toPublish } from './kit/create';
import { storedVideo } from './kit/videos';

const HOUR = 3_600_000;

/** The server's clock is shared with other tests, so the story is made older instead. */
async function letHoursPass(storyId, hours) {
  const story = await stored(`posts/${storyId}`);
  const earlier = (field) => Timestamp.fromMillis(story[field].toMillis() - hours * HOUR);
  await db
    .doc(`posts/${storyId}`)
    .update({ createdAt: earlier('createdAt'), expiresAt: earlier('expiresAt') });
}

test('a story rings for followers, and after 25 h is only in its author’s archive @check-6', async ({
  visit,
}) => {
  const [author, follower] = await Promise.all([makeUser({ displayName: 'Rosa' }), makeUser()]);
  await makeFollow(follower, author);
  const page = await visit(author, '/camera', FILMING);
  await choose(page, 'Photo');
  await button(page, 'Take a photo').click();
  await toEditor(page);
  await toPublish(page, 'Market morning');
  await choose(page, 'Story');
  await button(page, 'Publish').click();
  const photo = await onlyPostBy(author);
  await expect(page.getByRole('link', { name: 'New story: You' })).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  const later = { type: 'story', caption: 'Lunch', expiresAt: Date.now() + 24 * HOUR };
  const video = await makePost(author, { ...later, ...(await storedVideo(author)) });

  const fan = await visit(follower);
  await expect(fan.getByRole('link', { name: 'New story: Rosa' })).toBeVisible();
  await checkScreen(fan, 'create-rings');
  const photoUrl = `**/${photo.mediaPaths[0]}`;
  await fan.route(photoUrl, (route) => route.abort());
  await fan.getByRole('link', { name: 'New story: Rosa' }).click();
  await expect(shown(fan, 'This photo didn’t load.')).toBeVisible();
  await checkScreen(fan, 'create-story-failed');
  // A photo's time runs only while it shows.
  await fan.waitForTimeout((STORY_PHOTO_SEC + 1) * 1000);
  await expect(shown(fan, 'Market morning')).toBeVisible();
  await button(fan, 'Pause').click();
  await fan.unroute(photoUrl);
  await button(fan, 'Retry').click();
  await expect(fan.locator(`img[src$="${photo.mediaPaths[0]}"]:visible`)).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await checkScreen(fan, 'create-story');
  await button(fan, 'More options').click();
  await button(fan, 'Report').click();
  await choose(fan, 'Spam or scam');
  await button(fan, 'Send report').click();
  await button(fan, 'Done').click();
  await expect
    .poll(() => stored(`reports/${follower.id}_post_${photo.id}`))
    .toMatchObject({ ownerId: author.id, excerpt: 'Market morning' });
  await button(fan, 'Next story').click();
  await expect(shown(fan, /^Lunch$/)).toBeVisible();
  await expect(fan.getByRole('link', { name: 'Seen story: Rosa' })).toBeVisible();
  await expect
    .poll(() => stored(`storyMarks/${follower.id}_${author.id}`))
    .toMatchObject({ seenUpTo: video.createdAt });

  for (const { id } of [photo, video]) await letHoursPass(id, 25);
  await fan.close();
  const nextDay = await visit(follower, `/stories/${author.id}`);
  await expect(shown(nextDay, 'This story has gone')).toBeVisible();
  await button(nextDay, 'Go to Home').click();
  await expect(nextDay.getByRole('tab', { name: 'Following' })).toBeVisible();
  await expect(nextDay.getByRole('link', { name: /story: Rosa/ })).toHaveCount(0);
  await nextDay.goto(`/post/${photo.id}`);
  await expect(shown(nextDay, 'Unavailable')).toBeVisible();

  await button(page, 'Story archive').click();
  const tiles = page.getByRole('link', { name: /\d, \d{4}$/ });
  await expect(tiles).toHaveCount(2);
  await checkScreen(page, 'create-archive');
  await tiles.last().click();
  await expect(page.getByRole('article').getByText('Market morning')).toBeVisible();
});
