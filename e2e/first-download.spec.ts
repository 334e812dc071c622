import { button, expect, makeUser, shown, test } from './kit';

test('Home needs at most 1 MB of script, and the rest can be tried again', async ({ visit }) => {
  const page = await visit(await makeUser(), '/metadata.json');
  const sizes: Promise<{ responseBodySize: number }>[] = [];
  page.on('requestfinished', (request) => {
    if (request.resourceType() === 'script') sizes.push(request.sizes());
  });
  await page.route('**/deferred-*.js', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('article')).toBeVisible();
  const bytes = (await Promise.all(sizes)).reduce((sum, size) => sum + size.responseBodySize, 0);
  expect(bytes, 'defer what Home can do without: see src/deferred.ts').toBeLessThanOrEqual(1e6);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unroute('**/deferred-*.js');
  await button(page, 'Retry').click();
  await expect(shown(page, 'No posts to show')).toBeVisible();
});
