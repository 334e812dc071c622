import {
  button,
  checkScreen,
  expect,
  goOffline,
  goOnline,
  makeRecipe,
  makeUser,
  shown,
  stored,
  test,
} from './kit';

const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const version = (page, text) => page.getByRole('group').filter({ hasText: text });
const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const CONFLICTS = 'Changed on two devices';

async function type(page, texts) {
  await button(page, 'Edit').click();
  for (const [name, text] of Object.entries(texts)) await field(page, name).fill(text);
}

async function save(page) {
  await button(page, 'Save recipe').click();
  await expect(button(page, 'Save recipe')).toBeHidden();
}

test('two devices edit a recipe offline: all edits stay, and the cook chooses where they met', async ({
  visit,
}) => {
  const [cook, reader] = await Promise.all([makeUser(), makeUser()]);
  const { id } = await makeRecipe(cook, { post: { durationSec: null, mediaPaths: [] } });
  const recipe = () => stored(`recipes/${id}`);
  const [phone, tablet] = await Promise.all([1, 2].map(() => visit(cook, `/recipe/${id}`)));
  for (const device of [phone, tablet]) {
    await button(device, 'Edit').waitFor();
    await goOffline(device);
  }

  await type(phone, { 'Ingredient 1': '250 g flour', 'Step 2': 'Cook in a very hot pan.' });
  await save(phone);
  await type(phone, { 'Ingredient 2': '150 ml warm water' });
  await save(phone);
  await type(tablet, { Title: 'Skillet bread', 'Ingredient 2': '120 ml milk' });
  await button(tablet, 'Options: Step 2').click();
  await button(tablet, 'Remove').click();
  await save(tablet);

  // The phone's edits arrive, but it never hears so until the tablet's have come too.
  await phone.context().route('**/editRecipe', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await goOnline(phone);
  await expect.poll(recipe).toMatchObject({ ingredients: [{ text: '250 g flour' }, {}] });
  await goOnline(tablet);
  await expect(heading(tablet, CONFLICTS)).toBeVisible();
  await phone.context().unrouteAll({ behavior: 'ignoreErrors' });
  await phone.reload();
  for (const device of [phone, tablet]) {
    await expect(heading(device, 'Skillet bread')).toBeVisible();
    await expect(device.getByRole('checkbox')).toHaveText([/250 g flour/, /120 ml milk/]);
    await expect(version(device, '150 ml warm water')).toBeVisible();
  }
  await heading(phone, CONFLICTS).evaluate((title) => title.scrollIntoView({ block: 'center' }));
  await checkScreen(phone, 'recipe-conflicts');

  const visitor = await visit(reader, `/recipe/${id}`);
  await expect(shown(visitor, '120 ml milk')).toBeVisible();
  await expect(shown(visitor, /two devices|warm water/)).toHaveCount(0);

  await button(version(phone, '150 ml warm water'), 'Keep').click();
  await button(phone, 'Undo').click();
  await expect(version(phone, '120 ml milk')).toContainText('As it is now');
  await button(version(phone, '150 ml warm water'), 'Keep').click();
  await button(version(tablet, 'very hot pan'), 'Keep').click();
  for (const device of [phone, tablet]) {
    await expect(heading(device, CONFLICTS)).toBeHidden();
    await expect(device.getByRole('checkbox')).toHaveText([/250 g flour/, /150 ml warm water/]);
  }
  expect((await recipe()).steps).toMatchObject([{}, { text: 'Cook in a very hot pan.' }]);
});

test('an old draft takes up another device’s corrections', async ({ visit }) => {
  const cook = await makeUser();
  const { id } = await makeRecipe(cook);
  const recipe = () => stored(`recipes/${id}`);
  const [phone, tablet] = await Promise.all([1, 2].map(() => visit(cook, `/recipe/${id}`)));
  await type(phone, { Title: 'Skillet bread', Servings: '6', 'Step 1': 'Knead well.' });
  await button(phone, 'Back').click();
  await type(tablet, { 'Ingredient 1': '250 g flour', Servings: '2', 'Step 1': 'Knead gently.' });
  await save(tablet);
  await expect.poll(recipe).toMatchObject({ servings: 2 });

  await phone.reload();
  await button(phone, 'Edit').click();
  await expect(field(phone, 'Ingredient 1')).toHaveValue('250 g flour');
  await expect(field(phone, 'Title')).toHaveValue('Skillet bread');
  await checkScreen(phone, 'recipe-conflicts-draft');
  await button(version(phone, '2 servings'), 'Keep').click();
  await expect(field(phone, 'Servings')).toHaveValue('2');

  await type(tablet, { 'Ingredient 2': '150 ml water' });
  await save(tablet);
  await expect(field(phone, 'Ingredient 2')).toHaveValue('150 ml water');
  await save(phone);
  await expect.poll(recipe).toMatchObject({
    title: 'Skillet bread',
    servings: 2,
    ingredients: [{ text: '250 g flour' }, { text: '150 ml water' }],
    steps: [{ text: 'Knead well.' }, {}],
  });
  // What was left undecided in the form is still there to choose.
  await expect(version(tablet, 'Knead gently.')).toBeVisible();
});
