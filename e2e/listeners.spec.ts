import { makeFriends, makeMessage } from '../functions/test/kit/inbox';
import { makeLive } from '../functions/test/kit/live';
import { button, db, expect, makePost, shown, test } from './kit';
import { commentSheet, openComments } from './kit/comments';
import { watchListens } from './kit/listeners';

/** The account, the inbox's signal, the cookbook's two, and the shopping list. */
const ALWAYS_OPEN = ['accounts', 'collections', 'entries', 'inboxes', 'shopping'];

test('leaving a screen closes its listeners', async ({ visit }) => {
  const [me, friend] = await makeFriends('Mina', 'Carla');
  await db.doc(`profiles/${friend.id}`).update({ isCreator: true });
  await Promise.all([makePost(friend), makeMessage(friend, me, 'Are you in?'), makeLive(friend)]);
  const page = await visit(me, 'about:blank');
  const listens = watchListens(page);
  const openTab = (name) => page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
  async function expectClosed(collection, leave) {
    await expect.poll(listens.open).toContain(collection);
    await leave();
    await expect.poll(listens.open).toEqual(ALWAYS_OPEN);
  }

  await page.goto('/');
  await openTab('Following');
  await expect(page.getByRole('article')).toContainText(friend.handle);
  await openComments(page);
  await expectClosed('threads', async () => {
    await button(commentSheet(page), 'Close').click();
    await expect.poll(listens.open).toContain('posts');
    await openTab('Inbox');
  });

  await openTab('Messages');
  await shown(page, 'Are you in?').click();
  await expectClosed('messages', () => button(page, 'Back').click());

  await openTab('Profile');
  await page.getByLabel('Wallet', { exact: true }).click();
  await expectClosed('wallets', () => button(page, 'Back').click());

  await openTab('Home');
  await page.getByRole('article').getByText(`@${friend.handle}`).click();
  await page.getByRole('link', { name: /Fresh pasta/ }).click();
  await expectClosed('liveLines', () => page.goBack());
});
