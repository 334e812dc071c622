import { conversationId } from '@cooking/core/message';
import { auth } from '../functions/src/shared/firebase';
import { makeSave } from '../functions/test/kit/cookbook';
import { makeFriends } from '../functions/test/kit/inbox';
import { button, db, expect, makeRecipe, shown, test } from './kit';

const emailOf = ({ id }) => `${id}@example.com`;
const messageBox = (page) => page.getByRole('textbox', { name: 'Message', exact: true });
const tab = (page, name) => page.getByRole('tab', { name }).last();
const link = (page, name) => page.getByRole('link', { name }).last();

/** Ana and Ben share a device, and both are friends of Cleo's. */
async function makeHousehold() {
  const [cleo, ana, ben] = await makeFriends('Cleo Costa', 'Ana Alves', 'Ben Okafor');
  for (const person of [ana, ben]) {
    await auth.createUser({ uid: person.id, email: emailOf(person) });
    const title = `Secret stew of ${person.displayName}`;
    await makeSave(person, await makeRecipe(person, { title }));
  }
  const sentBy = async ({ id }) => {
    const { docs } = await db
      .collection(`conversations/${conversationId(id, cleo.id)}/messages`)
      .get();
    return docs.map((message) => message.get('text'));
  };
  return { ana, ben, sentBy };
}

async function signIn(page, person) {
  await page.getByLabel('E-mail', { exact: true }).fill(emailOf(person));
  await button(page, 'E-mail me a sign-in link').click();
  await button(page, 'Open the e-mailed link').click();
  await expect(tab(page, 'Home')).toBeVisible();
}

// These tap their way, because loading an address would empty the app's memory.
async function expectCookbookOf(page, person) {
  await tab(page, 'Profile').click();
  await tab(page, 'Cookbook').click();
  await link(page, 'Whole cookbook').click();
  await expect(shown(page, /^Secret stew/)).toHaveText([`Secret stew of ${person.displayName}`]);
  await button(page, 'Back').click();
}

async function openChat(page) {
  await tab(page, 'Inbox').click();
  await tab(page, 'Friends').click();
  await link(page, 'Cleo Costa').click();
}

async function say(page, text) {
  await messageBox(page).fill(text);
  await button(page, 'Send').click();
}

async function leaveUnsentWords(page, ana) {
  await expectCookbookOf(page, ana);
  await page.route(/sendMessage/, (route) => route.abort());
  await openChat(page);
  await say(page, 'Ana’s unsent words');
  await expect(shown(page, 'Sending…')).toBeVisible();
  await messageBox(page).fill('Ana’s draft');
  await button(page, 'Back').click();
}

async function useAsBen(page, { ana, ben, sentBy }) {
  await page.unroute(/sendMessage/);
  const requests = [];
  page.on('request', (request) => requests.push(`${request.url()} ${request.postData()}`));
  await signIn(page, ben);
  await expectCookbookOf(page, ben);
  await openChat(page);
  await expect(messageBox(page)).toHaveValue('');
  await say(page, 'Hello from Ben');
  await expect.poll(() => sentBy(ben)).toEqual(['Hello from Ben']);
  await expect(page.locator('body')).not.toContainText(/Ana[’ ]/);
  expect(requests.filter((text) => text.includes(ana.id) || text.includes('Ana’s'))).toEqual([]);
  expect(await sentBy(ana)).toEqual([]);
  await button(page, 'Back').click();
}

async function signOut(page, warning) {
  await tab(page, 'Profile').click();
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(warning);
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'E-mail me a sign-in link')).toBeVisible();
}

test('signing out leaves nothing for the next account to see or send', async ({ visit }) => {
  const household = await makeHousehold();
  const page = await visit(household.ana, '/profile');
  const onDevice = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  await leaveUnsentWords(page, household.ana);
  expect(await onDevice()).toContain('Ana’s unsent words');

  await signOut(page, /2 changes/);
  expect(await onDevice()).not.toMatch(/Ana[’ ]/);
  await useAsBen(page, household);
});

test('what an expired session left unsent waits for its own account', async ({ visit }) => {
  const household = await makeHousehold();
  const { ana, sentBy } = household;
  const page = await visit(ana, '/profile');
  await leaveUnsentWords(page, ana);
  // Leaving a page would let through a request that is being intercepted.
  await page.context().setOffline(true);
  await page.evaluate(() => {
    const session = Object.keys(localStorage).find((key) => key.startsWith('firebase:authUser'));
    localStorage.removeItem(session);
  });
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto('/');
  await useAsBen(page, household);

  await signOut(page, 'this device');
  await signIn(page, ana);
  await expect.poll(() => sentBy(ana)).toEqual(['Ana’s unsent words']);
  await openChat(page);
  await expect(messageBox(page)).toHaveValue('Ana’s draft');
});
