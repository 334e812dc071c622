import { button, checkScreen, expect, makeUser, shown, test, uniqueHandle, uniqueId } from './kit';

const field = (page, name: string) => page.getByLabel(name, { exact: true });
const homeTab = (page) => page.getByRole('tab', { name: 'Home' });

async function askForLink(page) {
  const email = `${uniqueId()}@example.com`;
  await field(page, 'E-mail').fill(email);
  await button(page, 'E-mail me a sign-in link').click();
  await expect(shown(page, 'Check your e-mail')).toBeVisible();
  return email;
}

async function mailedLink(email: string) {
  const { FIREBASE_AUTH_EMULATOR_HOST: host, GCLOUD_PROJECT: project } = process.env;
  const mailbox = await (
    await fetch(`http://${host}/emulator/v1/projects/${project}/oobCodes`)
  ).json();
  return mailbox.oobCodes.findLast((mail) => mail.email === email).oobLink;
}

test('a newcomer picks three interests and gets videos of them @check-1', async ({ visit }) => {
  const [page, earlier] = await Promise.all([visit(null), makeUser()]);
  await field(page, 'E-mail').fill('not an address');
  await button(page, 'E-mail me a sign-in link').click();
  await expect(shown(page, 'That doesn’t look like an e-mail address.')).toBeVisible();
  await checkScreen(page, 'sign-in');
  await askForLink(page);
  await checkScreen(page, 'sign-in-link');
  await button(page, 'Open the e-mailed link').click();

  await field(page, 'Name').fill('New Cook');
  await field(page, 'Handle').fill(earlier.handle);
  await field(page, 'Birth date').fill(`${new Date().getFullYear() - 12}-01-01`);
  await button(page, 'Continue').click();
  await expect(shown(page, 'You must be 13 or older to join.')).toBeVisible();
  await field(page, 'Birth date').fill('1994-03-09');
  await button(page, 'Continue').click();
  await expect(shown(page, 'That handle is taken.')).toBeVisible();
  await checkScreen(page, 'create-account');
  await field(page, 'Handle').fill(uniqueHandle());
  await button(page, 'Continue').click();

  for (const name of ['Italian', 'Mexican']) await page.getByRole('checkbox', { name }).click();
  await expect(button(page, /^Pick/)).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Japanese' }).click();
  await checkScreen(page, 'onboarding');
  const feed = page.waitForResponse(/getFeed/);
  await button(page, 'Start watching').click();

  const { items } = (await (await feed).json()).result;
  for (const post of items.slice(0, 5)) {
    expect(['italian', 'mexican', 'japanese']).toContain(post.cuisine);
    expect(post.durationSec).toBeGreaterThan(0);
  }
  await expect(shown(page, items[0].caption.split('\n')[0]).first()).toBeInViewport();

  await page.reload();
  await expect(homeTab(page)).toBeVisible();
});

test('the e-mailed link signs in when opened or pasted, and only once', async ({ visit }) => {
  const page = await visit(null);
  const link = await mailedLink(await askForLink(page));
  await page.goto(link);
  await expect(shown(page, 'Create your account')).toBeVisible();
  await button(page, 'Sign out').click();

  const email = await askForLink(page);
  await field(page, 'Sign-in link').fill(link);
  await button(page, 'Sign in').click();
  await expect(shown(page, 'That link is used, expired or for another address.')).toBeVisible();
  const firstLink = await mailedLink(email);
  await button(page, 'Send a new link').click();
  await expect(shown(page, 'A new link is on its way.')).toBeVisible();
  expect(await mailedLink(email)).not.toBe(firstLink);
  await field(page, 'Sign-in link').fill(await mailedLink(email));
  await button(page, 'Sign in').click();
  await expect(shown(page, 'Create your account')).toBeVisible();
});

test('the test accounts of Google and Apple sign in, and an unreachable server is an error', async ({
  visit,
}) => {
  const page = await visit(null);
  await page.route(/signInWithIdp/, (route) => route.abort(), { times: 1 });
  await button(page, 'Continue with Google').click();
  await expect(shown(page, 'The server didn’t answer.')).toBeVisible();
  for (const provider of ['Google', 'Apple']) {
    await button(page, `Continue with ${provider}`).click();
    await expect(shown(page, 'Create your account')).toBeVisible();
    await button(page, 'Sign out').click();
  }
});

test('a link opened while signed out is followed after sign-in', async ({ visit }) => {
  const cook = await makeUser({ displayName: 'Linked Cook' });
  const page = await visit(null, `/cook/${cook.id}`);
  await button(page, 'Enter as a demo cook').click();
  await expect(shown(page, 'Linked Cook')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(button(page, 'Edit profile')).toBeVisible();
  await checkScreen(page, 'profile-demo');
});
