import { readRecipeText } from '@cooking/core/recipe-text';
import {
  button,
  checkScreen,
  expect,
  goOffline,
  goOnline,
  makeRecipe,
  makeUser,
  shown,
  test,
} from './kit';
import { storedVideo } from './kit/videos';

const TART = readRecipeText(`Leek and Gruyère tart
Serves 4 | Total time: 1 h 10
Ingredients
For the pastry:
200 g flour
125 g butter
For the filling:
2 leeks, or three if thin
1 cup milk
100 g Gruyère
A teacup of peas
Method
1. Rub the butter into the flour, add 2 tbsp cold water and chill for 10 minutes.
2. Soften the leeks for 30 minutes.
3. Add the milk and the cheese, and bake at 180°C.`);

async function postedTart(author) {
  const steps = TART.steps.map((step, index) => ({ ...step, videoSec: 2 * index }));
  const post = await storedVideo(author);
  return makeRecipe(author, { ...TART, steps, cuisine: 'french', diets: ['nut-free'], post });
}

const line = (page, name) => page.getByRole('checkbox', { name });
const timers = (page) => page.getByRole('region', { name: 'Timers' });

/** Answers with a way to read the seconds that the video has jumped to since. */
async function watchJumps(page) {
  await page.locator('video').evaluate((video) => {
    window.jumps = [];
    video.addEventListener('seeking', () => window.jumps.push(Math.round(video.currentTime)));
  });
  return () => page.evaluate(() => window.jumps);
}

/** Stands in for the browser's notifications, which a headless one does not show. */
function standInNotifications(permission) {
  window.notified = [];
  window.Notification = class {
    static permission = permission;
    static requestPermission = async () => permission;
    constructor(title) {
      window.notified.push(title);
    }
    close() {}
  };
}

test('a recipe scales, converts, explains its allergens and seeks @check-3', async ({ visit }) => {
  const [author, cook] = await Promise.all([
    makeUser({ displayName: 'Odile Marchand' }),
    makeUser(),
  ]);
  const { id } = await postedTart(author);
  const page = await visit(cook, `/recipe/${id}`);

  await expect(line(page, '125 g butter')).toBeVisible();
  await checkScreen(page, 'recipe');
  await button(page, 'More servings').click();
  await expect(shown(page, '5 servings')).toBeVisible();
  await button(page, 'More servings').click();
  await expect(shown(page, '6 servings')).toBeVisible();
  await expect(line(page, '300 g flour')).toBeVisible();
  await expect(line(page, 'A teacup of peas, Not scaled')).toBeVisible();
  await expect(line(page, '3 leeks, or three if thin, Partly scaled')).toBeVisible();
  await expect(shown(page, 'add 3 tbsp cold water and chill for 10 minutes')).toBeVisible();
  await page.getByRole('radio', { name: 'Metric' }).click();
  await line(page, '350 ml milk').click();
  await expect(line(page, '350 ml milk')).toBeChecked();
  await page.getByRole('slider', { name: 'Servings' }).click({ position: { x: 4, y: 8 } });
  await expect(line(page, /^50 g flour/)).toBeVisible();
  await checkScreen(page, 'recipe-ingredients');

  const jumps = await watchJumps(page);
  await button(page, 'Watch from 0:04').click();
  await expect.poll(jumps).toContain(4);
  await checkScreen(page, 'recipe-steps');

  await button(page, /^Diets and allergens. Contains: Gluten · Milk/).click();
  await expect(page.getByRole('dialog')).toContainText(/Gluten\s*Contains\s*200 g flour/);
  await checkScreen(page, 'recipe-findings');

  await page.reload();
  await expect(line(page, '59 ml milk')).toBeChecked();
  await page.getByRole('link', { name: 'French' }).click();
  await expect(page).toHaveURL(/search\?.*french/);
});

test('a private batch is scaled by a multiplier and cooked, with notifications denied', async ({
  visit,
}) => {
  const [author, other] = await Promise.all([makeUser(), makeUser()]);
  const own = await makeRecipe(author, { servings: null, yieldText: '24 biscuits' });
  const page = await visit(author, `/recipe/${(await makeRecipe(other)).id}`);
  await expect(page.getByRole('heading', { name: 'Unavailable' })).toBeVisible();

  await page.addInitScript(standInNotifications, 'denied');
  await page.goto(`/recipe/${own.id}`);
  await page.getByRole('radio', { name: '×2' }).click();
  await expect(shown(page, '48 biscuits')).toBeVisible();
  await expect(line(page, '400 g flour')).toBeVisible();
  await button(page, 'Start a timer for 10 min').click();
  await expect(timers(page)).toContainText('Notifications are off');
  await checkScreen(page, 'recipe-batch');

  await line(page, '400 g flour').click();
  await button(page, 'Start cooking').click();
  for (const name of ['Next', 'Finish', 'Previous', 'Ingredients'])
    await button(page, name).click();
  await expect(line(page, '400 g flour')).toBeChecked();
  for (const name of ['Close', 'Finish', 'Done']) await button(page, name).click();
  await expect(line(page, '400 g flour')).not.toBeChecked();
});

test('cook mode keeps its step and timers through a restart, offline', async ({ visit }) => {
  const [author, cook] = await Promise.all([makeUser(), makeUser()]);
  const { id } = await postedTart(author);
  const page = await visit(cook, 'about:blank');
  await page.clock.install();
  await page.addInitScript(standInNotifications, 'granted');
  await page.goto(`/recipe/${id}`);
  await button(page, 'More servings').click();
  await button(page, 'Start cooking').click();

  await expect(shown(page, 'Step 1 of 3')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveText([/250 g flour/, /160 g butter/]);
  await button(page, 'Start a timer for 10 min').click();
  await checkScreen(page, 'cook-mode');
  const jumps = await watchJumps(page);
  await button(page, 'Next').click();
  await button(page, 'Start a timer for 30 min').click();
  // The second step is seconds 2 to 4 of the video: one jump goes there, and the next repeats it.
  await expect.poll(async () => (await jumps()).slice(-2)).toEqual([2, 2]);

  await button(page, 'Timers').click();
  await button(page, 'New timer').click();
  await page.getByLabel('Name (optional)').fill('Oven');
  await page.getByLabel('How long').fill('soon');
  await button(page, 'Start timer').click();
  await expect(shown(page, 'Type a length of time')).toBeVisible();
  await page.getByLabel('How long').fill('8');
  await button(page, 'Start timer').click();
  await page.getByRole('group', { name: 'Oven' }).getByRole('button', { name: 'Pause' }).click();
  await checkScreen(page, 'cook-timers');

  await goOffline(page);
  await page.clock.fastForward('06:00');
  await page.reload();
  await expect(shown(page, 'Step 2 of 3')).toBeVisible();
  await expect(timers(page).getByRole('button')).toHaveText([
    /Step 1[1-3]:\d\d/,
    /Step 22[1-3]:\d\d/,
    /Oven[78]:\d\d/,
  ]);
  await button(page, 'Next').click();
  await expect(line(page, '130 g Gruyère')).toBeVisible();
  await button(page, 'Finish').click();
  await expect(shown(page, 'Enjoy your meal')).toBeVisible();
  await goOnline(page);
  await checkScreen(page, 'cook-end');

  await button(page, 'Done').click();
  await expect(page).not.toHaveURL(/cook$/);
  await page.clock.fastForward('04:00');
  await button(page, 'Step 1, Time is up').click();
  await expect.poll(() => page.evaluate(() => window.notified)).toEqual(['Step 1: time is up']);
  await button(page, 'Done').click();
  await expect(page.getByRole('dialog').getByRole('group')).toHaveCount(2);
});
