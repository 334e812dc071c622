import { APP_VERSION } from '@cooking/core/contract';
import { conversationId } from '@cooking/core/message';
import { makeComment } from '../functions/test/kit/engagement';
import { makeFriends, makeMessage } from '../functions/test/kit/inbox';
import {
  button,
  checkScreen,
  db,
  expect,
  goOffline,
  goOnline,
  makePost,
  makeRecipe,
  makeUser,
  shown,
  stored,
  test,
  userOf,
} from './kit';

/** Changes a callable's answers as a newer server might. */
function rewriteAnswers(page, name: string, rewrite) {
  return page.context().route(`**/${name}`, async (route) => {
    const response = await route.fetch();
    const { result } = await response.json();
    rewrite(result);
    await route.fulfill({ response, json: { result } });
  });
}

test('what a newer server adds breaks no screen, and no save erases it', async ({ visit }) => {
  const [me, friend] = await makeFriends('Ana Alves', 'Ben Okafor');
  const post = await makePost(me, { type: 'photo', durationSec: null, mediaPaths: [] });
  const recipe = await makeRecipe(me, { cuisine: 'indian', diets: ['vegan'] });
  await makeComment(friend, post, 'So crisp');
  const shared = await makeMessage(friend, me, 'A menu');
  await makeMessage(friend, me, 'What do you think?');
  const thread = `conversations/${conversationId(me.id, friend.id)}/messages`;
  await db.doc(`${thread}/${shared.id}`).update({ text: '', subject: { type: 'menu', id: 'a' } });
  await db.doc(`${thread}/poll`).set({ v: 2, answers: [], createdAt: new Date() });

  const page = await visit(me, 'about:blank');
  await rewriteAnswers(page, 'listNotifications', ({ items }) =>
    items.unshift({ ...items[0], id: 'newer', kind: 'cook-along' }),
  );
  const asNewer = (seen) => seen && Object.assign(seen, { cuisine: 'lunar', diets: ['raw'] });
  await rewriteAnswers(page, 'getRecipe', (view) => asNewer(view.recipe));
  await page.goto('/inbox');
  await expect(page.getByRole('link', { name: 'commented on your post' })).toBeVisible();
  await page.goto(`/chat/${friend.id}`);
  await expect(shown(page, 'What do you think?')).toBeVisible();
  await expect(shown(page, 'Update the app to see this message.')).toBeVisible();

  await page.goto(`/recipe/${recipe.id}`);
  await button(page, 'Edit').click();
  await expect(button(page, 'Choose a cuisine')).toBeVisible();
  await page.getByRole('textbox', { name: 'Title' }).fill('Roti');
  await button(page, 'Save recipe').click();
  await expect
    .poll(() => stored(`recipes/${recipe.id}`))
    .toMatchObject({ title: 'Roti', cuisine: 'indian', diets: ['vegan'] });

  // Saving goes back, which would cut a new page's loading short.
  await expect(button(page, 'Save recipe')).toBeHidden();
  await expect(page).toHaveURL(`/recipe/${recipe.id}`);
  await page.goto('/interests');
  const interest = (name) => page.getByRole('checkbox', { name, exact: true });
  await interest('Thai').click();
  await interest('Italian').click();
  await goOffline(page);
  await button(page, 'Save').click();
  await db.doc(`accounts/${me.id}`).update({ interests: [...me.account.interests, 'greek'] });
  await goOnline(page);
  await expect
    .poll(async () => (await stored(`accounts/${me.id}`)).interests)
    .toEqual(['mexican', 'vegan', 'greek', 'thai']);
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
});

test('an app that is too old says so, and sends its outbox after the update', async ({ visit }) => {
  const me = await makeUser();
  const { id } = await makeRecipe(me);
  const page = await visit(me, `/recipe/${id}`);
  await button(page, 'Edit').waitFor();
  await goOffline(page);
  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Friends' }).click();
  await page.goto(`/recipe/${id}`);
  await button(page, 'Edit').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Roti');
  await button(page, 'Save recipe').click();
  await expect(page.getByRole('heading', { name: 'Roti' })).toBeVisible();

  // The server sees an old version, and the rules refuse its writes as they would an old format.
  await page.context().route(`**/api/${APP_VERSION}/*`, async (route) => {
    const url = route.request().url().replace(`/${APP_VERSION}/`, '/0.0.9/');
    await route.fulfill({ response: await route.fetch({ url }) });
  });
  const lockout = db.doc(`lockouts/${me.id}`);
  await lockout.set({ v: 1, cause: 'suspended' });
  await Promise.all([page.waitForResponse('**/checkAppVersion'), goOnline(page)]);
  await expect(page.getByRole('heading', { name: 'Time to update' })).toBeVisible();
  await expect(shown(page, '2 unsent changes are kept')).toBeVisible();
  // This screen no longer follows the account, so its pictures cannot change language.
  userOf.delete(page);
  await checkScreen(page, 'update-needed');

  await lockout.delete();
  await page.context().unrouteAll({ behavior: 'ignoreErrors' });
  await button(page, 'Update the app').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect.poll(() => stored(`recipes/${id}`)).toMatchObject({ title: 'Roti' });
  await expect
    .poll(() => stored(`accounts/${me.id}`))
    .toMatchObject({ defaultVisibility: 'friends' });
});
