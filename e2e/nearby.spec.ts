import { cellAt, cellsAround } from '@cooking/core/nearby';
import { uniquePlace } from '../functions/test/kit/neighbours';
import { button, checkScreen, expect, makeUser, shown, stored, test } from './kit';

const row = (page) => page.getByRole('heading', { name: 'Trending nearby' });

test('Trending nearby is hidden without permission, and with it sends only a cell', async ({
  visit,
}) => {
  const geolocation = uniquePlace();
  const cell = cellAt(geolocation);
  const [me, neighbour] = await Promise.all([
    makeUser(),
    makeUser({ displayName: 'Nadia Next Door', account: { nearbyCell: cellsAround(cell)[1] } }),
  ]);
  const page = await visit(me, '/search', { geolocation, permissions: [] });
  await button(page, 'Enable location').click();
  await expect(shown(page, /^Location is blocked/)).toBeVisible();
  await expect(row(page)).toHaveCount(0);
  await checkScreen(page, 'safety-nearby-prompt');

  await page.context().grantPermissions(['geolocation']);
  const request = page.waitForRequest(
    (sent) => sent.method() === 'POST' && sent.url().endsWith('/listNearby'),
  );
  await button(page, 'Enable location').click();
  expect((await request).postDataJSON()).toEqual({ data: { cell } });
  const link = page.getByRole('link', { name: 'Nadia Next Door' });
  await expect(row(page)).toBeVisible();
  await link.scrollIntoViewIfNeeded();
  await checkScreen(page, 'safety-nearby');
  await link.click();
  await expect(page).toHaveURL(`/cook/${neighbour.id}`);
  expect(await stored(`accounts/${me.id}`)).not.toHaveProperty('nearbyCell');
});

test('the audience, the listing and interests are changed in Settings', async ({ visit }) => {
  const [me, geolocation] = [await makeUser({ isCreator: true }), uniquePlace()];
  const account = () => expect.poll(() => stored(`accounts/${me.id}`));
  const page = await visit(me, '/settings', { geolocation, permissions: ['geolocation'] });
  const listing = page.getByRole('switch', { name: 'Show me in Trending nearby' });
  await expect(listing).not.toBeChecked();
  await listing.click();
  await page.getByRole('radio', { name: 'Friends' }).click();
  await account().toMatchObject({ nearbyCell: cellAt(geolocation), defaultVisibility: 'friends' });
  await checkScreen(page, 'safety-settings');
  await listing.click();

  await button(page, 'Interests').click();
  await page.getByRole('checkbox', { name: 'Mexican' }).click();
  await expect(button(page, 'Save')).toHaveCount(0);
  await page.getByRole('checkbox', { name: 'Korean' }).click();
  await checkScreen(page, 'safety-interests');
  await button(page, 'Save').click();
  await account().toMatchObject({ nearbyCell: null, interests: ['italian', 'vegan', 'korean'] });
  await button(page, 'Avoid list').click();
  await expect(page).toHaveURL('/avoid-list');
  await page.goto('/post-recipe');
  await expect(page.getByRole('radio', { name: 'Friends' })).toBeChecked();
});
