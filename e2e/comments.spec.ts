import path from 'node:path';
import { commentCountOf, makeComment, textsSeenBy } from '../functions/test/kit/engagement';
import { makeLongThread } from '../functions/test/kit/long-thread';
import {
  button,
  checkScreen,
  db,
  expect,
  goOffline,
  goOnline,
  makePost,
  makeRecipe,
  makeUser,
  shown,
  stored,
  test,
} from './kit';
import {
  commentField,
  commentRow,
  commentSheet,
  fromMenuOf,
  likeButton,
  openComments,
  press,
  sendComment,
  STILL,
} from './kit/comments';
import { storedVideo } from './kit/videos';

const makeCooks = () =>
  Promise.all(
    ['Marta Bellini', 'Ana Ruiz', 'Ben Okafor'].map((displayName) => makeUser({ displayName })),
  );

test('a question about a step is answered, and the answer shows where cooks look', async ({
  visit,
}) => {
  const [chef, ana, ben] = await makeCooks();
  const recipe = await makeRecipe(chef, { post: await storedVideo(chef) });
  const post = { id: recipe.postId };
  await makeComment(ben, post, `@${ana.handle} الوصفة رائعة!\nSee the fold at 0:04 #flatbread`);
  const page = await visit(ana, `/post/${post.id}`);
  const question = 'Can I freeze the dough?';

  await test.step('a time seeks the video, and each paragraph runs its own way', async () => {
    await press(page, 'Pause');
    await openComments(page);
    await page.getByRole('link', { name: '0:04' }).click();
    await expect(page.locator('article video')).toHaveJSProperty('currentTime', 4);
    await expect(shown(page, 'الوصفة رائعة')).toHaveCSS('direction', 'rtl');
    await expect(shown(page, 'See the fold')).toHaveCSS('direction', 'ltr');
  });

  await test.step('a draft that points at a step outlives the sheet', async () => {
    await commentField(page).fill(question);
    await expect(page.getByRole('checkbox', { name: 'Question', exact: true })).toBeChecked();
    await press(page, 'Point at a step or ingredient');
    await expect(button(page, 'Knead, then rest.')).toBeVisible();
    await checkScreen(page, 'comment-lines');
    await press(page, 'Knead, then rest.');
    await press(commentSheet(page), 'Close');
    await openComments(page);
    await expect(commentField(page)).toHaveValue(question);
    await press(page, 'Send');
    await expect(likeButton(commentRow(page, question))).toBeVisible();
    await expect(commentRow(page, question)).toContainText('Step 1');
  });

  await test.step('the creator answers from their queue, and the asker sees it arrive', async () => {
    const chefPage = await visit(chef, '/inbox');
    await expect(
      chefPage.getByRole('link', { name: 'Ana Ruiz asked you a question' }),
    ).toBeVisible();
    const waiting = chefPage.getByRole('link', { name: 'Questions for you. Unanswered (1)' });
    await expect(waiting).toBeVisible();
    await checkScreen(chefPage, 'inbox-waiting');
    await waiting.click();
    await expect(shown(chefPage, question)).toBeVisible();
    await checkScreen(chefPage, 'comment-queue');
    await press(chefPage, 'Answer');
    await commentField(chefPage).fill('Yes, for a month. Thaw it in the fridge.');
    await checkScreen(chefPage, 'comment-answer');
    await press(chefPage, 'Send');
    await expect(shown(chefPage, 'No questions are waiting')).toBeVisible();
    await expect(commentRow(page, 'for a month')).toContainText('Creator');
    await likeButton(commentRow(page, 'for a month')).click();
    await press(commentRow(page, 'for a month'), /^React/);
    await page.getByRole('radio', { name: 'Bravo, 0' }).click();
    await checkScreen(page, 'comment-sheet');
  });

  await test.step('a similar question is offered the answer', async () => {
    await commentField(page).fill('Is freezing ok?');
    await expect(shown(page, 'Already answered')).toBeVisible();
    await checkScreen(page, 'comment-similar');
    await commentField(page).clear();
    await press(commentSheet(page), 'Close');
  });

  await test.step('the recipe has the answer and the thread, and takes a photo', async () => {
    await page.getByRole('link', { name: `Recipe: ${recipe.title}` }).click();
    await expect(button(page, /^From the creator: Can I freeze.*for a month/)).toBeVisible();
    await button(page, 'See all comments · 3').scrollIntoViewIfNeeded();
    await checkScreen(page, 'comment-recipe');
    await press(page, 'Show yours');
    const chooser = page.waitForEvent('filechooser');
    await press(page, 'Add a photo');
    await (await chooser).setFiles(path.join(__dirname, 'fixtures/feed-poster.jpg'));
    await expect(button(page, 'Remove the photo')).toBeVisible();
    await commentField(page).fill('Thanks @Mar');
    await checkScreen(page, 'comment-mention');
    await press(page, `Mention @${chef.handle}`);
    await press(page, 'Send');
    await expect(commentRow(page, 'Thanks').getByRole('link', { name: chef.handle })).toBeVisible();
    await page.getByRole('checkbox', { name: 'Made it', exact: true }).click();
    await expect(commentSheet(page).getByRole('group')).toHaveCount(1);
    await expect(button(page, 'Photo by Ana Ruiz').locator('img')).toHaveAttribute('src', /^http/);
    await press(commentSheet(page), 'Close');
  });

  await test.step('cook mode shows it at that step', async () => {
    await press(page, 'Start cooking');
    await expect(button(page, 'Ask about this step')).toBeVisible();
    await expect(button(page, /^From the creator/)).toBeVisible();
    await checkScreen(page, 'comment-cook-mode');
  });
});

test('a creator tends a long thread while a reader watches', async ({ visit }) => {
  const [chef, ana, ben] = await makeCooks();
  const post = await makePost(chef);
  const [oldest] = await makeLongThread(
    post,
    Array.from({ length: 40 }, (_, n) =>
      n < 38
        ? { authorId: ana.id, text: `Lovely, no. ${n}.` }
        : { authorId: ben.id, text: `Cheap pans ${n}` },
    ),
  );
  const reply = await makeComment(ana, post, 'The linked reply', { repliesTo: oldest.id });
  const page = await visit(ana, `/post/${post.id}?comment=${reply.id}`);
  const chefPage = await visit(chef, '/comment-settings');

  await test.step('a link opens its comment, and a filtered word holds one', async () => {
    await expect(commentRow(page, 'The linked reply')).toBeInViewport();
    await chefPage.getByLabel('Filtered words').fill('soggy, click here');
    await press(chefPage, 'Add');
    await expect.poll(() => stored(`commentSettings/${chef.id}`)).toBeDefined();
    await checkScreen(chefPage, 'comment-settings');
    await page.getByRole('radio', { name: 'Newest' }).click();
    await sendComment(page, 'Not soggy at all');
    await expect(commentRow(page, 'soggy')).toContainText('Waiting for review');

    await chefPage.goto(`/post/${post.id}`);
    await openComments(chefPage);
    const held = chefPage.getByRole('checkbox', { name: 'Held for review' });
    await held.click();
    await press(chefPage, 'Approve');
    await expect(likeButton(commentRow(page, 'soggy'))).toBeVisible();
    await held.click();
  });

  await test.step('an edit drops the pin and the heart', async () => {
    await fromMenuOf(chefPage, 'soggy', 'Pin');
    await fromMenuOf(chefPage, 'soggy', 'Give a heart');
    await likeButton(commentRow(chefPage, 'soggy')).click();
    await expect(commentRow(page, 'soggy')).toContainText(/Pinned.*Loved by the creator/);
    await expect(likeButton(commentRow(page, 'soggy'))).toHaveAccessibleName('Like, 1 like');
    await press(commentRow(chefPage, 'soggy'), 'More options');
    await checkScreen(chefPage, 'comment-menu');
    await press(chefPage, 'Close');

    await fromMenuOf(page, 'soggy', 'Edit');
    await commentField(page).fill('Perfectly crisp');
    await press(commentSheet(page), 'Save');
    await expect(commentRow(chefPage, 'Perfectly crisp')).toContainText('Edited');
    await expect(commentRow(chefPage, 'Perfectly crisp')).not.toContainText(/Pinned|Loved/);
  });

  await test.step('a new comment waits behind a pill', async () => {
    const before = await commentRow(chefPage, 'Perfectly crisp').boundingBox();
    await sendComment(page, 'One more thing');
    await expect(button(chefPage, '1 new comment')).toBeVisible();
    expect(await commentRow(chefPage, 'Perfectly crisp').boundingBox()).toEqual(before);
    await press(chefPage, '1 new comment');
    await expect(commentRow(chefPage, 'One more thing')).toBeInViewport({ ratio: 0.9 });
  });

  await test.step('found by search, comments are hidden and their author blocked in bulk', async () => {
    const selectAll = async () => {
      await expect(commentSheet(chefPage).getByRole('group')).toHaveCount(2);
      await press(chefPage, 'Manage comments');
      await press(chefPage, 'Select comments');
      await press(chefPage, 'Select all');
    };
    await press(chefPage, 'Search comments');
    await chefPage.getByRole('searchbox').fill('cheap pan');
    await selectAll();
    await checkScreen(chefPage, 'comment-selection');
    await press(chefPage, 'Hide');
    await expect(commentRow(page, 'Cheap pans')).toHaveCount(0);
    await expect(page.getByRole('heading', { name: '41 comments' })).toBeVisible();
    await selectAll();
    await press(chefPage, 'Block');
    await press(chefPage.getByRole('dialog', { name: 'Block 1 person?' }), 'Block');
    await expect(shown(chefPage, 'No comments match')).toBeVisible();
  });

  await test.step('a deleted comment with a reply leaves a stub, and turning off deletes nothing', async () => {
    await press(commentRow(page, 'One more thing'), 'Reply');
    await sendComment(page, 'Never mind');
    await fromMenuOf(page, 'One more thing', 'Delete');
    await press(page.getByRole('dialog', { name: 'Delete this comment?' }), 'Delete');
    await expect(shown(page, 'This comment was deleted.')).toBeVisible();
    await expect(likeButton(commentRow(page, 'Never mind'))).toBeVisible();

    await press(chefPage, 'Manage comments');
    await press(chefPage, 'Turn comments off');
    await expect(shown(page, 'Comments are turned off.')).toBeVisible();
    await expect(commentRow(page, 'Never mind')).toBeVisible();
  });
});

test('“Select all” takes every page of one list, and says when it cannot', async ({ visit }) => {
  const [chef, ana] = await makeCooks();
  const post = await makePost(chef, STILL);
  await makeLongThread(
    post,
    Array.from({ length: 56 }, (_, n) => ({ authorId: ana.id, text: `Cheap pans ${n}.` })),
  );
  const page = await visit(chef, `/post/${post.id}`);
  await openComments(page);
  await expect(commentRow(page, 'Cheap pans 55.')).toBeVisible();
  await press(page, 'Manage comments');
  await press(page, 'Select comments');

  await page.route('**/listComments', (route) => route.abort());
  await press(page, 'Select all');
  await expect(shown(page, 'so only these are selected')).toBeVisible();
  await checkScreen(page, 'comment-select-all');
  await page.unroute('**/listComments');

  await page.getByRole('radio', { name: 'Newest' }).click();
  await expect(shown(page, 'Selected: 0')).toBeVisible();
  await press(page, 'Select all');
  await page.getByRole('checkbox', { name: 'Cheap pans 55.' }).click();
  await expect(shown(page, 'Selected: 55')).toBeVisible();
  await press(page, 'Hide');
  await expect.poll(() => commentCountOf(post), { timeout: 60_000 }).toBe(1);
  expect(await textsSeenBy(chef, post)).toEqual(['Cheap pans 55.']);
});

test('a comment written offline outlasts a restart, the rate limit and a lost answer', async ({
  visit,
}) => {
  const [chef, ana] = await makeCooks();
  const recipe = await makeRecipe(chef, { post: {} });
  const post = { id: recipe.postId };
  const page = await visit(ana, `/recipe/${recipe.id}`);
  await press(page, 'Ask a question');
  await expect(shown(page, 'No comments yet')).toBeVisible();
  await commentField(page).fill('👩🏽‍🍳'.repeat(501));
  await expect(button(page, 'Send')).toBeDisabled();
  await checkScreen(page, 'comment-empty');

  await goOffline(page);
  await sendComment(page, 'Which flour?');
  await expect(commentRow(page, 'Which flour?')).toContainText('Waiting to send');
  await press(commentSheet(page), 'Close');
  await page.reload();
  await press(page, /Which flour/);
  await expect(commentRow(page, 'Which flour?')).toContainText('Waiting to send');
  await expect(commentField(page)).toBeEmpty();

  const pace = db.doc(`commentPace/${ana.id}`);
  await pace.set({ v: 1, times: Array(20).fill(Date.now()) });
  const statuses = [];
  await page.route('**/addComment', async (route) => {
    const response = await route.fetch();
    statuses.push(response.status());
    await pace.delete();
    await (statuses.length === 2 ? route.abort() : route.fulfill({ response }));
  });
  await goOnline(page);
  await expect.poll(() => statuses).toEqual([429, 200, 200]);
  await expect(likeButton(commentRow(page, 'Which flour?'))).toBeVisible();
  expect(await textsSeenBy(chef, post)).toEqual(['Which flour?']);
  expect(await commentCountOf(post)).toBe(1);
});
