import { actAs, makeChoice, makeComment } from '../functions/test/kit/engagement';
import { makeMessage, makePeople } from '../functions/test/kit/inbox';
import { button, checkScreen, expect, makeFollow, makePost, shown, stored, test } from './kit';

const link = (page, name) => page.getByRole('link', { name });
const inboxTab = (page, name) => page.getByRole('tab', { name, exact: true });

/** A test cannot reach the system's notifications, so the page keeps its own. */
function keepNotifications() {
  window.pushes = [];
  window.Notification = class {
    static permission = 'default';
    static requestPermission = async () => (window.Notification.permission = 'granted');
    constructor(title) {
      window.pushes.push(Object.assign(this, { title, close: () => (this.closed = true) }));
    }
  };
}

test('activity is grouped, counted, pushed and muted, and leads to its subject', async ({
  visit,
}) => {
  const [chef, ana, ...fans] = await makePeople('Chef', 'Ana Alves', 'Ben Okafor', 'ليلى حداد');
  const post = await makePost(chef, { type: 'photo', durationSec: null, mediaPaths: [] });
  const page = await visit(chef, '/notification-settings');
  const pushes = () => page.evaluate(() => window.pushes.map(({ title }) => title));
  const settings = () => stored(`notificationSettings/${chef.id}`);
  await page.getByRole('switch', { name: 'Reactions' }).click();
  await expect.poll(settings).toMatchObject({ offTopics: ['reactions'] });
  await checkScreen(page, 'inbox-settings');
  await page.addInitScript(keepNotifications);
  await page.goto('/inbox');
  await expect(shown(page, 'Nothing new yet')).toBeVisible();
  await checkScreen(page, 'inbox-empty');
  await button(page, 'Turn on').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(button(page, 'Edit profile')).toBeVisible();

  const spam = await makeComment(ana, post, 'Cheap pans');
  await expect(inboxTab(page, 'Inbox, 1 unread')).toBeVisible();
  await actAs(chef, 'hide', spam);
  await page.getByRole('tab', { name: 'Inbox' }).click();
  await expect(inboxTab(page, 'Inbox')).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.evaluate(() => (window.pushes = []));

  await makeComment(ana, post, 'Can I use rye flour instead, or will it be too heavy?');
  await expect(inboxTab(page, 'Inbox, 1 unread')).toBeVisible();
  await expect.poll(pushes).toEqual(['Ana Alves commented on your post']);
  await checkScreen(page, 'inbox-badge');
  await page.evaluate(() => window.pushes[0].onclick());
  await expect(page.getByRole('dialog').getByText('Can I use rye')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Back').click();

  await makeChoice(ana, post, { emoji: '😋' });
  for (const fan of [...fans, ana]) await makeChoice(fan, post);
  await makeFollow(fans[1], chef);
  await inboxTab(page, 'Inbox, 3 unread').click();
  await expect(link(page, 'and 2 others liked your post')).toBeVisible();
  await expect(link(page, 'followed you')).toBeVisible();
  await expect(inboxTab(page, 'Inbox')).toBeVisible();
  await expect(link(page, 'reacted')).toHaveCount(0);
  await expect
    .poll(() => page.evaluate(() => window.pushes.every(({ closed }) => closed)))
    .toBe(true);
  await checkScreen(page, 'inbox-activity');
  await page.getByRole('radio', { name: 'Comments' }).click();
  await expect(link(page, 'commented on your post')).toBeVisible();
  await expect(link(page, 'liked your post')).toHaveCount(0);
  await makeComment(fans[0], post, 'So crisp');
  await expect(
    link(page, '2 comments on your post, the latest from Ben Okafor. So crisp'),
  ).toBeVisible();
  await expect(link(page, 'commented on your post')).toHaveCount(0);
  await checkScreen(page, 'inbox-comments');
  await page.getByRole('radio', { name: 'All' }).click();

  await button(page, 'More options').first().click();
  await button(page, 'Turn off this post’s notifications').click();
  await expect.poll(settings).toMatchObject({ mutedPostIds: [post.id] });
  await makeComment(ana, post, 'And spelt?');
  await makeFollow(ana, chef);
  await expect(link(page, /Ana Alves and .* followed you/)).toBeVisible();
  await expect(link(page, 'And spelt?')).toHaveCount(0);
  await link(page, 'followed you').click();
  await expect(page).toHaveURL(`/cook/${chef.id}/followers`);

  await makeFollow(chef, ana);
  await makeMessage(ana, chef, 'Thank you!');
  await expect.poll(pushes).toContain('Ana Alves');
  await page.evaluate(() => window.pushes.find(({ title }) => title === 'Ana Alves').onclick());
  await expect(shown(page, 'Thank you!')).toBeVisible();
});
