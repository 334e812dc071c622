import { refreshEntries } from '../functions/src/catalogue/refresh';
import { FRIENDS_A_PAGE } from '../functions/src/presence/friends';
import { makeFriends } from '../functions/test/kit/inbox';
import { expect, test } from './kit';
import { press } from './kit/comments';

test('a friend beyond the first page is found by name and by scrolling', async ({ visit }) => {
  const cooks = Array.from({ length: FRIENDS_A_PAGE }, (_, at) => `Cook ${10 + at}`);
  const [me, ...friends] = await makeFriends('Me', 'Zoé', ...cooks);
  await refreshEntries(
    'person',
    friends.map(({ id }) => id),
  );
  const page = await visit(me, '/profile');

  await press(page, 'Share');
  const field = page.getByRole('dialog').getByRole('searchbox');
  const tile = page.getByRole('checkbox', { name: 'Zoé' });
  await field.fill('zoe');
  await tile.click();
  await field.clear();
  await expect(tile).toBeChecked();

  await page.goto('/inbox');
  await page.getByRole('tab', { name: 'Friends' }).click();
  await page.getByRole('link', { name: 'Cook 10. @' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await page.getByRole('link', { name: 'Zoé. @' }).count()).toBe(1);
  }).toPass();
});
