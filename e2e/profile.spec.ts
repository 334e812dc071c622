import sharp from 'sharp';
import {
  button,
  checkScreen,
  expect,
  goOffline,
  goOnline,
  makeFollow,
  makePost,
  makeUser,
  shown,
  stored,
  test,
} from './kit';

const link = (page, name) => page.getByRole('link', { name });

test('following opens a cook’s posts, and a block hides both from each other', async ({
  visit,
}) => {
  const [me, cook] = await Promise.all([
    makeUser({ displayName: 'Vera Viewer' }),
    makeUser({ displayName: 'Carla Cook', bio: 'Soups, mostly.' }),
  ]);
  await makeFollow(cook, me);
  const card = { visibility: 'followers' as const, mediaPaths: [], durationSec: null };
  for (const [createdAt, caption] of ['Older soup', 'For followers', 'Newer soup'].entries()) {
    await makePost(cook, { ...card, caption, createdAt });
  }
  const page = await visit(me, `/cook/${cook.id}`);
  await expect(shown(page, 'No posts to show')).toBeVisible();
  await checkScreen(page, 'profile-other');

  await button(page, /^Follow /).click();
  await link(page, 'For followers').click();
  await expect(page.getByRole('article')).toContainText('For followers');
  await page.keyboard.press('ArrowDown');
  await expect(page.getByRole('article')).toContainText('Older soup');
  await button(page, 'Back').click();

  await link(page, 'Followers: 1').click();
  await expect(shown(page, 'Vera Viewer')).toBeVisible();
  await checkScreen(page, 'followers');
  await button(page, 'Back').click();

  await button(page, 'More options').click();
  await button(page, 'Block').click();
  await expect(shown(page, 'You won’t see each other anywhere')).toBeVisible();
  await checkScreen(page, 'block');
  await button(page, 'Block').click();
  await expect(shown(page, 'You blocked this person')).toBeVisible();
  await expect
    .poll(() => stored(`profiles/${cook.id}`))
    .toMatchObject({ followerCount: 0, followingCount: 0 });
  await expect(shown(await visit(cook, `/cook/${me.id}`), 'Unavailable')).toBeVisible();

  await button(page, 'Blocked people').click();
  await expect(button(page, /^Unblock /)).toBeVisible();
  await checkScreen(page, 'blocked');
  await button(page, /^Unblock /).click();
  await expect(shown(page, 'Nobody is blocked')).toBeVisible();
  await button(page, 'Back').click();
  await expect(link(page, 'Followers: 0')).toBeVisible();
  await expect(shown(page, 'No posts to show')).toBeVisible();
});

test('a profile edited offline survives a restart and is then sent', async ({ visit }) => {
  const me = await makeUser();
  const page = await visit(me, '/profile');
  await expect(shown(page, 'No posts to show')).toBeVisible();
  await button(page, 'Edit profile').click();
  await expect(button(page, 'Change photo')).toBeVisible();
  await checkScreen(page, 'profile-edit');
  await goOffline(page);
  await expect(shown(page, 'Changes will be sent later.')).toBeVisible();

  await page.getByLabel('Bio', { exact: true }).fill('x'.repeat(161));
  await button(page, 'Save').click();
  await expect(shown(page, 'the limit is 160 characters')).toBeVisible();
  await page.getByLabel('Bio', { exact: true }).fill('<b>Bread</b> & butter');
  const create = { width: 900, height: 600, channels: 3, background: 'olive' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Change photo').click();
  await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Discard your changes?')).toBeVisible();
  await button(page, 'Cancel').click();
  await page.evaluate('failNextPuts(1)');
  await button(page, 'Save').click();
  await expect(shown(page, 'This device has no room')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/profile');

  await page.reload();
  await expect(shown(page, '<b>Bread</b> & butter')).toBeVisible();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(shown(page, '2 changes have not been sent.')).toBeVisible();
  await button(page, 'Cancel').click();

  await goOnline(page);
  await expect
    .poll(() => stored(`profiles/${me.id}`))
    .toMatchObject({ bio: '<b>Bread</b> & butter', avatarPath: expect.stringMatching(/\.jpg$/) });
});
