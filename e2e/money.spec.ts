import { DAY_MS, dayOf } from '@cooking/core/day';
import { getFeed } from '@cooking/core/feed';
import { addToDay } from '../functions/src/analytics/roll-ups';
import { eraseMoneyOf } from '../functions/src/wallet/close';
import { loadWallet } from '../functions/src/wallet/ledger';
import { fund, makeCreator } from '../functions/test/kit/money';
import {
  button,
  callAs,
  checkScreen,
  db,
  expect,
  goOffline,
  makePost,
  makeUser,
  shown,
  test,
} from './kit';
import { storedPicture, swipe } from './kit/videos';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const balance = (page, name) => page.getByRole('group', { name });

/** Too old to lead the feeds of other tests, whose views would be counted. */
async function photoBy(cook) {
  const picture = await storedPicture(cook);
  const media = { mediaPaths: [picture], thumbPath: picture, durationSec: null };
  return makePost(cook, {
    ...media,
    type: 'photo',
    cuisine: 'italian',
    caption: 'Sunday ragù',
    createdAt: Date.now() - 30 * DAY_MS,
  });
}

async function verifyAs(page, name, account) {
  await page.getByLabel('Full legal name').fill(name);
  await page.getByLabel('IBAN or account number').fill(account);
  await button(page, 'Verify').click();
}

test('a fan tops up, tips, and restores a purchase that was not credited', async ({ visit }) => {
  const [fan, cook] = await Promise.all([makeUser(), makeCreator()]);
  const page = await visit(fan, `/post/${(await photoBy(cook)).id}`);
  await button(page, 'More options').click();
  await button(page, 'Send a tip').click();
  await radio(page, 'Pizza, 20 coins').click();
  await expect(shown(page, 'You have 0 coins, too few for this gift.')).toBeVisible();
  await checkScreen(page, 'money-tray');

  await button(page, 'Buy coins').click();
  await expect(shown(page, 'Test purchases: no real money is charged.')).toBeVisible();
  await button(page, '100 coins, $0.99').click();
  await button(page, 'Cancel').click();
  await button(page, '100 coins, $0.99').click();
  await button(page, 'Make it fail').click();
  await expect(shown(page, 'The payment failed')).toBeVisible();
  await checkScreen(page, 'money-shop');
  await button(page, '100 coins, $0.99').click();
  await button(page, 'Pay $0.99').click();
  await expect(shown(page, 'You have 100 coins.')).toBeVisible();
  await button(page, 'Send for 20 coins').click();
  await expect(shown(page, 'Gift sent to')).toBeVisible();
  expect((await loadWallet(cook.id)).diamonds).toBe(10);

  await page.goto('/profile');
  await button(page, 'Wallet').click();
  await expect(balance(page, 'Coins').getByText('80', { exact: true })).toBeVisible();
  await page.route('**/redeemReceipt', (route) => route.abort());
  await button(page, 'Buy coins').click();
  await button(page, '500 coins, $4.79').click();
  await button(page, 'Pay $4.79').click();
  await expect(shown(page, 'You paid, but the server didn’t answer.')).toBeVisible();
  await page.unroute('**/redeemReceipt');
  await page.reload();
  await button(page, 'Buy coins').click();
  await button(page, 'Restore purchases').click();
  await expect(balance(page, 'Coins')).toContainText('580');
  await expect(shown(page, '+500')).toBeVisible();

  await goOffline(page);
  await expect(shown(page, 'Payments are off while you’re offline.')).toBeVisible();
  await expect(button(page, 'Buy coins')).toBeDisabled();
  await expect(button(page, 'Withdraw')).toBeDisabled();
});

test('900 diamonds cannot be withdrawn, and 1,000 can @check-10', async ({ visit }) => {
  const cook = await makeCreator();
  await fund(cook, { diamonds: 900 });
  const page = await visit(cook, '/wallet', { locale: 'en-GB' });
  await expect(balance(page, 'Diamonds')).toContainText('Worth £9.00');
  await button(page, 'Withdraw').click();
  await expect(shown(page, 'Minimum 1,000')).toBeVisible();

  for (let gift = 0; gift < 25; gift++) await fund(cook, { diamonds: 4 });
  await expect(balance(page, 'Diamonds')).toContainText('Worth £10.00');
  await button(page, 'Withdraw').click();
  await verifyAs(page, 'Nobody', '1234 0000');
  await expect(shown(page, 'We couldn’t verify your identity.')).toBeVisible();
  await checkScreen(page, 'money-identity');
  await verifyAs(page, 'Carla Cook', '1234 0000');
  await button(page, 'Withdraw £10.00').click();
  await expect(shown(page, 'The payout failed.')).toBeVisible();
  await checkScreen(page, 'money-withdraw');
  await button(page, 'Use another account').click();
  await verifyAs(page, 'Carla Cook', '1234 5678');
  await button(page, 'Withdraw £10.00').click();
  await expect(shown(page, 'Next withdrawal from')).toBeVisible();
  await expect(balance(page, 'Diamonds')).toContainText('Worth £0.00');
  await expect(shown(page, '−1,000')).toHaveCount(2);
  await expect(page.getByRole('dialog')).toBeHidden();
  await checkScreen(page, 'money-wallet');

  await page.mouse.move(150, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(shown(page, '+900')).toBeVisible({ timeout: 1000 });
  }).toPass();
});

test('a cook boosts a post, and follows its reach and their analytics', async ({ visit }) => {
  const [cook, viewer] = await Promise.all([makeCreator({}, 640), makeUser()]);
  const post = await photoBy(cook);
  const history = db.batch();
  for (let daysAgo = 2; daysAgo < 22; daysAgo++) {
    const views = 10 * (1 + (daysAgo % 4));
    addToDay(history, cook.id, dayOf(Date.now()) - daysAgo, {
      views,
      watchSec: 9 * views,
      followers: 3,
      postViews: { [post.id]: views },
      countries: { MX: 6, FR: 3 },
      ages: { '18-24': 4, '25-34': 5 },
    });
  }
  await history.commit();

  const page = await visit(cook, `/post/${post.id}`);
  await button(page, 'More options').click();
  await button(page, 'Boost').click();
  await radio(page, '$20.00').click();
  await radio(page, '2 days').click();
  await expect(shown(page, 'Reach up to 2,000 people')).toBeVisible();
  await checkScreen(page, 'money-boost');
  try {
    await button(page, 'Boost for $20.00').click();
    await button(page, 'Pay $20.00').click();
    await expect(page.getByRole('heading', { name: 'Active' })).toBeVisible();

    // A server takes up a new boost within seconds.
    const fourthPost = async () =>
      (await callAs(viewer, getFeed, { feed: 'for-you', cursor: null })).items[3].id;
    await expect.poll(fourthPost).toBe(post.id);
    const feed = await visit(viewer);
    const onScreen = feed.getByRole('article');
    async function swipeOn() {
      const leaving = await onScreen.elementHandle();
      await swipe(feed);
      await expect.poll(() => onScreen.evaluate((now, was) => now !== was, leaving)).toBe(true);
    }
    for (let place = 0; place < 3; place++) await swipeOn();
    await expect(onScreen).toContainText(/Sponsored.*Sunday ragù/);
    await checkScreen(feed, 'money-sponsored');
    await swipeOn();
    await expect(shown(page, '1 of 2,000')).toBeVisible({ timeout: 60_000 });
    await feed.close();
    await checkScreen(page, 'money-boosted');

    await page.goto('/profile');
    await button(page, 'Analytics').click();
    await expect(radio(page, 'Views: 501')).toBeChecked();
    await checkScreen(page, 'money-analytics');
    await radio(page, 'Followers: +60').click();
    await radio(page, '90 days').click();
    await expect(page.getByRole('img', { name: /Lowest 580, highest 640/ })).toBeVisible();
    await expect(page.getByRole('link', { name: 'Sunday ragù, 501 views' })).toBeVisible();
    await expect(shown(page, 'Mexico')).toBeVisible();
    await expect(shown(page, '640 of 1,000')).toBeVisible();
    await shown(page, 'It pays 50 diamonds per 1,000 views').scrollIntoViewIfNeeded();
    await checkScreen(page, 'money-programme');
  } finally {
    // A boost that was left running would turn up in other tests' feeds.
    await eraseMoneyOf(cook.id, Date.now());
  }
});
