import { button, checkScreen, expect, makeUser, shown, stored, test } from './kit';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });

/** Where the letters themselves are, which a full-width box does not tell. */
function leftOfText(locator) {
  return locator.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    return range.getBoundingClientRect().left;
  });
}

test('Arabic mirrors the tab bar and the text @check-12', async ({ visit }) => {
  const me = await makeUser({ displayName: 'Mira' });
  const page = await visit(me, '/profile');
  const middle = page.viewportSize().width / 2;
  expect(await leftOfText(shown(page, 'Mira'))).toBeLessThan(middle);
  expect((await tab(page, 'Home').boundingBox()).x).toBeLessThan(middle);

  await button(page, 'Settings').click();
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await checkScreen(page, 'settings');
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await expect(page.getByRole('heading', { name: 'الإعدادات' })).toBeVisible();
  await expect.poll(() => stored(`accounts/${me.id}`)).toMatchObject({ language: 'ar' });

  await page.goto('/profile');
  await expect(shown(page, 'Mira')).toHaveCSS('color', 'rgb(255, 255, 255)');
  expect(await leftOfText(shown(page, 'Mira'))).toBeGreaterThan(middle);
  expect((await tab(page, 'الرئيسية').boundingBox()).x).toBeGreaterThan(middle);
  expect((await tab(page, 'الملف الشخصي').boundingBox()).x).toBeLessThan(middle);
});
