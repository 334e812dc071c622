import { conversationId } from '@cooking/core/message';
import { Timestamp } from 'firebase-admin/firestore';
import { makeFriends, makeMessage } from '../functions/test/kit/inbox';
import { button, checkScreen, db, expect, goOffline, goOnline, shown, stored, test } from './kit';

const tab = (page, name) => page.getByRole('tab', { name });
const link = (page, name) => page.getByRole('link', { name });
const box = (page) => page.getByRole('textbox', { name: 'Message' });

async function say(page, text: string) {
  await box(page).fill(text);
  await button(page, 'Send').click();
}

async function addPhoto(page) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles('e2e/fixtures/feed-poster.jpg');
  await expect(button(page, 'Remove the photo')).toBeVisible();
}

test('two friends talk, until a block hides them and closes the thread @check-11', async ({
  visit,
}) => {
  const [ana, ben] = await makeFriends('Ana Alves', 'Ben Okafor');
  const [a, b] = await Promise.all([visit(ana, `/cook/${ben.id}`), visit(ben, '/search')]);
  const searchForAna = async () => {
    await b.goto(`/search?text=${ana.handle}`);
    await expect(b.getByRole('searchbox')).toHaveValue(ana.handle);
  };
  await expect(async () => {
    await searchForAna();
    await expect(link(b, 'Ana Alves')).toBeVisible({ timeout: 8000 });
  }).toPass();

  await expect(button(a, 'Message')).toBeVisible();
  await checkScreen(a, 'inbox-friend-profile');
  await button(a, 'Message').click();
  await expect(shown(a, 'Only the two of you')).toBeVisible();
  await box(a).fill('x'.repeat(2001));
  await expect(shown(a, 'the limit is 2000 characters')).toBeVisible();
  await expect(button(a, 'Send')).toBeDisabled();
  await say(a, '<b>Soup</b> tonight? I have leeks, and far too many potatoes.');
  await expect(shown(a, /^Sent$/)).toBeVisible();

  await tab(b, /^Inbox, \d unread/).click();
  await tab(b, 'Messages (1)').click();
  await expect(link(b, 'Unread. Ana Alves. <b>Soup</b>')).toBeVisible();
  await checkScreen(b, 'inbox-threads');
  await link(b, 'Ana Alves').click();
  await expect(shown(a, /^Seen$/)).toBeVisible();

  await box(b).fill('الوصفة رائعة!');
  await expect(shown(a, 'Typing…')).toBeVisible();
  await addPhoto(b);
  await button(b, 'Send').click();
  await expect(shown(a, 'الوصفة رائعة!')).toHaveCSS('direction', 'rtl');
  await expect(button(a, 'Photo').locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await expect(shown(a, 'Typing…')).toBeHidden();
  await checkScreen(a, 'inbox-chat');

  await link(a, 'Ben Okafor').click();
  await button(a, 'More options').click();
  await button(a, 'Report').click();
  await a.getByRole('radio', { name: 'Harassment' }).click();
  await button(a, 'Send report').click();
  await button(a, 'Done').click();
  await expect.poll(() => stored(`reports/${ana.id}_user_${ben.id}`)).toBeDefined();
  await button(a, 'More options').click();
  await button(a, 'Block').click();
  await expect(shown(a, 'You won’t see each other anywhere')).toBeVisible();
  await button(a, 'Block').click();
  await button(a, 'Back').click();
  for (const page of [a, b]) {
    await expect(shown(page, 'This conversation is closed')).toBeVisible();
    await expect(box(page)).toBeHidden();
    await expect(shown(page, /Soup|Ana Alves|Ben Okafor/)).toHaveCount(0);
  }
  await button(b, 'Back').click();
  for (const [section, empty] of [
    ['Messages', 'No messages yet'],
    ['Friends', 'No friends yet'],
    ['Activity', 'Nothing new yet'],
  ]) {
    await tab(b, section).click();
    await expect(shown(b, empty)).toBeVisible();
  }
  await searchForAna();
  await expect(b.getByRole('heading', { name: /^No/ })).toBeVisible();
  await expect(shown(b, 'Ana Alves')).toHaveCount(0);
});

test('a long thread pages, and what is written offline survives a restart and is sent once', async ({
  visit,
}) => {
  const [ana, ben] = await makeFriends('Ana Alves', 'Ben Okafor');
  for (let number = 1; number <= 35; number++) await makeMessage(ben, ana, `Step ${number}.`);
  const page = await visit(ana, '/inbox');
  await tab(page, 'Messages').click();
  await link(page, 'Ben Okafor').click();
  await expect(shown(page, 'Step 34.')).toBeInViewport();
  await expect(shown(page, 'Step 1.')).toHaveCount(0);
  await shown(page, 'Step 30.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    await expect(shown(page, 'Step 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();

  await goOffline(page);
  await say(page, 'From the cellar');
  await say(page, 'No signal here');
  await expect(shown(page, 'No signal here')).toBeInViewport();
  await box(page).fill('Half a thought');
  await addPhoto(page);
  await button(page, 'Back').click();
  await link(page, 'You: No signal here').click();
  await expect(box(page)).toHaveValue('Half a thought');
  await page.reload();
  await expect(shown(page, 'Sending…')).toHaveCount(2);
  await expect(shown(page, 'Step 35.')).toBeVisible();
  await expect(box(page)).toHaveValue('Half a thought');
  await expect(button(page, 'Remove the photo')).toBeVisible();
  await button(page, 'Send').click();
  await expect(button(page, 'Photo').locator('img')).toHaveAttribute('src', /^blob:/);
  await page.reload();
  await expect(shown(page, 'Sending…')).toHaveCount(3);
  await expect(button(page, 'Send')).toBeDisabled();

  // The first is stored, but its answer is lost.
  await page.route(/sendMessage/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await goOnline(page);
  await expect(shown(page, 'Sending…')).toHaveCount(0);
  const messages = db.collection(`conversations/${conversationId(ana.id, ben.id)}/messages`);
  const { docs } = await messages.orderBy('createdAt').offset(35).get();
  expect(docs.map((message) => message.data())).toMatchObject([
    { text: 'From the cellar' },
    { text: 'No signal here' },
    { text: 'Half a thought', photoPath: expect.stringContaining(ana.id) },
  ]);
  await expect(button(page, 'Photo').locator('img')).toHaveAttribute('src', /^http/);
});

test('a friend is online, away, hidden, and offline when the heartbeat stops', async ({
  visit,
}) => {
  const [ana, zoe] = await makeFriends('Ana Alves', 'Zoe Marchetti', 'Ben Okafor');
  const a = await visit(ana, '/inbox');
  await tab(a, 'Friends').click();
  const topOf = async (name) => (await link(a, name).boundingBox()).y;
  const isAboveBen = async (name) => (await topOf(name)) < (await topOf('Ben'));
  expect(await isAboveBen('Zoe')).toBe(false);
  const z = await visit(zoe, '/settings');
  await expect.poll(() => isAboveBen('Zoe Marchetti. Online')).toBe(true);
  await checkScreen(a, 'inbox-friends');

  await z.clock.setSystemTime(Date.now() + 301_000);
  await expect(link(a, 'Zoe Marchetti. Away')).toBeVisible();
  await z.getByRole('heading', { name: 'Settings' }).click();
  await expect(link(a, 'Zoe Marchetti. Online')).toBeVisible();

  const showing = z.getByRole('switch', { name: 'Show when I’m online' });
  await showing.click();
  await expect(link(a, `Zoe Marchetti. @${zoe.handle}`)).toBeVisible();
  expect(await stored(`presence/${zoe.id}`)).toEqual({ v: 1, hidden: true });
  await showing.click();
  await expect.poll(() => stored(`presence/${zoe.id}`)).toMatchObject({ state: 'online' });

  await link(a, 'Zoe Marchetti').click();
  await expect(box(a)).toBeVisible();
  await expect(link(a, 'Zoe Marchetti. Online')).toBeVisible();
  await z.context().setOffline(true);
  await db
    .doc(`presence/${zoe.id}`)
    .update({ lastSeenAt: Timestamp.fromMillis(Date.now() - 180_000) });
  await expect(link(a, 'Zoe Marchetti. Last seen: 3 min')).toBeVisible();
});
