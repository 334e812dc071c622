import path from 'node:path';
import {
  button,
  checkScreen,
  expect,
  functionUrl,
  goOffline,
  goOnline,
  makeRecipe,
  makeUser,
  shown,
  stored,
  test,
} from './kit';
import { storedVideo } from './kit/videos';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const box = (page, name) => page.getByRole('checkbox', { name, exact: true });
const drafts = (page) =>
  page.evaluate(() =>
    Object.entries(localStorage)
      .filter(([key]) => key.startsWith('drafts/'))
      .join(),
  );

const DAL = `Red lentil dal
Serves 2
https://example.com/dal
Ingredients
1 onion
150 g red lentils
30 g butter
Method
1. Fry the onion in the butter.
2. Add the lentils and simmer for 20 minutes.`;

test('a pasted recipe is corrected, kept as a draft, and saved offline', async ({ visit }) => {
  const author = await makeUser();
  const page = await visit(author, '/new-recipe');
  await button(page, 'Save recipe').click();
  await expect(shown(page, 'Not saved yet. Check: Title')).toBeVisible();

  await button(page, 'Paste a recipe').click();
  await field(page, 'Recipe text').fill(DAL);
  await button(page, 'Fill in the form').click();
  await expect(field(page, 'Title')).toHaveValue('Red lentil dal');
  await checkScreen(page, 'recipe-form');
  await button(page, 'Remove: From example.com').click();

  await field(page, 'Ingredient 3').press('End');
  await page.keyboard.press('Enter');
  await expect(field(page, 'Ingredient 4')).toBeFocused();
  await page.keyboard.insertText('To serve:\n1 lime');
  await button(page, 'Options: Ingredient 2').click();
  await button(page, 'Move up').click();
  await button(page, 'Options: Step 1').click();
  await field(page, 'Timer').fill('7');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles(path.join(__dirname, 'fixtures/feed-poster.jpg'));
  await expect(button(page, 'Remove photo')).toBeVisible();
  await button(page, 'Choose a cuisine').click();
  await page.getByRole('radio', { name: 'Indian', exact: true }).click();

  await box(page, 'Vegan').click();
  await button(page, 'Save recipe').click();
  await expect(shown(page, 'Not saved yet. Check: Diets')).toBeVisible();
  await shown(page, '“30 g butter” rules out Vegan').scrollIntoViewIfNeeded();
  await checkScreen(page, 'recipe-form-diets');
  await field(page, 'Ingredient 3').fill('2 tbsp olive oil');
  await expect(shown(page, 'Not saved yet')).toBeHidden();

  await expect.poll(() => drafts(page)).toContain('olive oil');
  await goOffline(page);
  await page.reload();
  await expect(shown(page, 'Your draft is back')).toBeVisible();
  await button(page, 'Save recipe').click();

  await expect(page.getByRole('heading', { name: 'Red lentil dal' })).toBeVisible();
  expect(await drafts(page)).toBe('');
  await goOnline(page);
  const saved = () => stored(`recipes/${page.url().split('/').at(-1)}`);
  await expect.poll(saved).toMatchObject({
    authorId: author.id,
    servings: 2,
    source: null,
    cuisine: 'indian',
    diets: ['vegan'],
    ingredients: [
      { text: '150 g red lentils' },
      { text: '1 onion' },
      { text: '2 tbsp olive oil' },
      { text: 'To serve', heading: true },
      { text: '1 lime' },
    ],
    steps: [{ timerSec: 420 }, { timerSec: null }],
  });
  expect((await fetch(functionUrl(`media/${(await saved()).photoPath}`))).ok).toBe(true);
});

test('its author sets a step’s moment, renames the recipe and deletes it', async ({ visit }) => {
  const author = await makeUser();
  const { id, postId } = await makeRecipe(author, { post: await storedVideo(author) });
  const page = await visit(author, `/recipe/${id}`);
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('Skillet bread');
  await button(page, 'Options: Ingredient 1').click();
  await button(page, 'Remove').click();
  await button(page, 'Undo').click();
  await button(page, 'Options: Step 2').click();
  await button(page, 'Moment in the video').click();
  await button(page, 'A second later').click();
  await expect(shown(page, 'Starts at 0:01')).toBeVisible();
  await checkScreen(page, 'recipe-form-step');
  await button(page, 'Save recipe').click();

  await expect(page.getByRole('heading', { name: 'Skillet bread' })).toBeVisible();
  await expect(button(page, 'Watch from 0:01')).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveText([/200 g flour/, /120 ml water/]);
  const post = () => stored(`posts/${postId}`);
  await expect.poll(post).toMatchObject({ recipe: { title: 'Skillet bread' } });

  await button(page, 'More options').click();
  await button(page, 'Delete recipe').click();
  await button(page, 'Delete').click();
  await expect.poll(post).toMatchObject({ hasRecipe: false });
  expect(await stored(`recipes/${id}`)).toBeUndefined();
});
