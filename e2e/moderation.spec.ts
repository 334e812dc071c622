import { closeLive } from '../functions/src/live/close';
import { makeModerator } from '../functions/test/kit/back-office';
import { makeComment } from '../functions/test/kit/engagement';
import { makePeople } from '../functions/test/kit/inbox';
import { makeLive } from '../functions/test/kit/live';
import { makeCreator } from '../functions/test/kit/money';
import {
  button,
  checkScreen,
  expect,
  makePost,
  makeRecipe,
  makeUser,
  shown,
  stored,
  test,
} from './kit';
import { commentRow, press } from './kit/comments';

const TEXT_ONLY = { type: 'recipe', mediaPaths: [], durationSec: null } as const;

async function reportAsSpam(page, within = page) {
  await press(within, 'More options');
  await press(page, 'Report');
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await press(page, 'Send report');
  await press(page, 'Done');
}

test('a report leads to a removal and a suspension, and the author is told of each', async ({
  visit,
}) => {
  const [[author, reader], moderator] = await Promise.all([
    makePeople('Seller', 'Reader'),
    makeModerator(),
  ]);
  const caption = `Cheap pans from ${author.handle}`;
  const post = await makePost(author, { caption, ...TEXT_ONLY });
  const [reading, inbox] = await Promise.all([
    visit(reader, `/post/${post.id}`),
    visit(author, '/inbox'),
  ]);
  await reportAsSpam(reading, reading.getByRole('article'));

  const id = `${reader.id}_post_${post.id}`;
  await expect.poll(() => stored(`reports/${id}`)).toBeDefined();
  expect(await moderator.run('reports')).toContain(`now: "${caption}"`);
  await moderator.run(`remove ${id}`);
  await expect(reading.getByRole('heading', { name: 'Unavailable' })).toBeVisible();
  await expect(
    shown(inbox, 'A moderator removed one of your posts. Reason: Spam or scam.').first(),
  ).toBeVisible();
  await checkScreen(inbox, 'safety-told');

  await moderator.run(`suspend ${author.handle} --reason harassment`);
  await expect(shown(inbox, /^Reason: Harassment/)).toBeVisible();
  await checkScreen(inbox, 'safety-suspended');
  await moderator.run(`reinstate ${author.handle}`);
  await expect(inbox.getByRole('tab', { name: 'Profile' })).toBeVisible();

  await moderator.run(`suspend ${author.handle} --reason spam`);
  for (const name of ['Delete account', 'Delete my account', 'Delete for good'])
    await button(inbox, name).click();
  await expect(button(inbox, 'Enter as a demo cook')).toBeVisible();
  expect(await stored(`profiles/${author.id}`)).toBeUndefined();
});

test('a profile, a recipe’s post, a comment and a live can each be reported', async ({ visit }) => {
  const [cook, reader] = await Promise.all([makeCreator(), makeUser()]);
  const [recipe, live] = await Promise.all([makeRecipe(cook, { post: TEXT_ONLY }), makeLive(cook)]);
  const comment = await makeComment(cook, { id: recipe.postId }, 'Buy my pans');
  const page = await visit(reader, '/settings');
  for (const [target, path, within] of [
    [`user_${cook.id}`, `/cook/${cook.id}`],
    [`post_${recipe.postId}`, `/recipe/${recipe.id}`],
    [
      `comment_${comment.id}`,
      `/post/${recipe.postId}?comment=${comment.id}`,
      commentRow(page, 'Buy my pans'),
    ],
    [`live_${live.id}`, `/live/${live.id}`],
  ]) {
    await page.goto(path);
    await reportAsSpam(page, within);
    await expect
      .poll(() => stored(`reports/${reader.id}_${target}`))
      .toMatchObject({ ownerId: cook.id, status: 'open' });
  }
  await closeLive(live.id, Date.now());
});
