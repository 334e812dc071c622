import type { Page } from '@playwright/test';
import { makeChoice, makeComment } from '../functions/test/kit/engagement';
import { makePeople } from '../functions/test/kit/inbox';
import { button, checkScreen, db, expect, makePost, shown, stored, test } from './kit';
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

const countOf = (page: Page) => commentSheet(page).getByRole('heading');

test('two people in one thread see the same counts, until a block parts them', async ({
  visit,
}) => {
  const [chef, ben, cy] = await makePeople('Marta Bellini', 'Ben Okafor', 'Cy Twombly');
  const [post, elsewhere] = await Promise.all([makePost(chef, STILL), makePost(cy, STILL)]);
  const first = await makeComment(cy, post, 'Too salty');
  for (const text of ['Far too', 'Truly'])
    await makeComment(cy, post, text, { repliesTo: first.id });
  const second = await makeComment(cy, post, `@${chef.handle} الوصفة رائعة!`);
  await makeChoice(cy, post, { comment: second, emoji: '\u2764' });
  const [a, b] = await Promise.all([chef, ben].map((user) => visit(user, `/post/${post.id}`)));
  await Promise.all([a, b].map(openComments));

  async function expectCount(text: string) {
    for (const page of [a, b]) await expect(countOf(page)).toHaveText(text);
  }

  await test.step('the count goes 4, 1, 4 as a comment with two replies is hidden and shown', async () => {
    await expectCount('4 comments');
    await fromMenuOf(a, 'Too salty', 'Hide');
    await expectCount('1 comment');
    await expect(commentRow(b, 'Too salty')).toHaveCount(0);
    const hidden = a.getByRole('checkbox', { name: 'Hidden' });
    await hidden.click();
    await press(commentRow(a, 'Too salty'), 'Show');
    await hidden.click();
    await expectCount('4 comments');
    await expect(commentRow(b, 'Too salty')).toBeVisible();
  });

  await test.step('a handle keeps its @ in front inside a right-to-left paragraph', async () => {
    await expect(shown(b, 'الوصفة')).toHaveCSS('direction', 'rtl');
    const mention = commentRow(b, 'الوصفة').getByRole('link', { name: chef.handle });
    const drawn = await mention.evaluate(({ firstChild: words }) => {
      const letters = [...words.textContent.matchAll(/[@\w]/g)].map(({ 0: letter, index }) => {
        const range = new Range();
        range.setStart(words, index);
        range.setEnd(words, index + 1);
        return { letter, left: range.getBoundingClientRect().left };
      });
      return letters.sort((one, other) => one.left - other.left).map(({ letter }) => letter);
    });
    expect(drawn.join('')).toBe(`@${chef.handle}`);
  });

  await test.step('both spellings of the heart are one reaction', async () => {
    await press(commentRow(b, 'الوصفة'), 'React, 1 reaction');
    await b.getByRole('radio', { name: /^Love.*, 1/ }).click();
    await press(commentRow(a, 'الوصفة'), 'React, 2 reactions');
    await expect(a.getByRole('radio', { name: /^Love.*, 2/ })).toBeVisible();
    await press(a, 'Close');
  });

  await test.step('a refusal is told in the sheet, and 500 characters then go through', async () => {
    const settings = db.doc(`commentSettings/${chef.id}`);
    await settings.set({ v: 1, audience: 'followers' });
    await sendComment(b, '👩🏽‍🍳'.repeat(500));
    await expect(commentSheet(b).getByRole('alert')).toContainText(/cannot comment.*👩🏽‍🍳/);
    await checkScreen(b, 'comment-refused');
    await settings.delete();
    await press(commentSheet(b), 'Retry');
    await press(a, '1 new comment');
    await expect(commentRow(a, '👩🏽‍🍳'.repeat(500))).toBeVisible();
  });

  await test.step('after a block, a reply from a stale screen is refused', async () => {
    await b.route('**/getThreadNews', (route) => route.abort());
    await press(commentRow(b, 'Too salty'), 'Reply');
    await commentField(b).fill('Still here');
    await fromMenuOf(a, '👩🏽‍🍳', 'Block');
    await press(a, 'Block');
    await expect(countOf(a)).toHaveText('4 comments');
    await press(b, 'Send');
    await expect(commentSheet(b).getByRole('alert')).toContainText(/Not sent.*Still here/);
    expect(await stored(`posts/${post.id}`)).toMatchObject({ commentCount: 4 });
    await press(commentSheet(b), 'Discard');
    await a.goto('/inbox');
    await expect(a.getByRole('link', { name: 'Cy Twombly' })).toHaveCount(2);
    for (const name of ['3 comments on your post, the latest from Cy', 'Cy Twombly mentioned you'])
      await expect(a.getByRole('link', { name })).toBeVisible();
    await expect(shown(a, 'Ben')).toHaveCount(0);
  });

  await test.step('naming them elsewhere makes no link and no news, and they cannot see it', async () => {
    await a.goto(`/post/${elsewhere.id}`);
    await openComments(a);
    await press(a, 'Type 😋');
    await expect(commentField(a)).toHaveValue('😋');
    await sendComment(a, `@${ben.handle} try sumac`);
    await expect(likeButton(commentRow(a, 'sumac'))).toBeVisible();
    await expect(a.getByRole('link', { name: ben.handle })).toHaveCount(0);
    await b.goto(`/post/${elsewhere.id}`);
    await button(b, '1 comment').click();
    await expect(shown(b, 'No comments yet')).toBeVisible();
    expect((await db.collection('notices').where('recipientId', '==', ben.id).get()).size).toBe(0);
  });
});
