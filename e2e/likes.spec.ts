import {
  checkScreen,
  expect,
  goOffline,
  goOnline,
  makeFollow,
  makePost,
  makeRecipe,
  makeUser,
  shown,
  stored,
  test,
} from './kit';
import { likeButton, press, STILL } from './kit/comments';
import { storedVideo } from './kit/videos';

test('likes and reactions answer at once, count once, and agree on every screen', async ({
  visit,
}) => {
  const [chef, ana] = await Promise.all([makeUser(), makeUser({ displayName: 'Ana Ruiz' })]);
  await makeFollow(ana, chef);
  const { postId, title } = await makeRecipe(chef, { post: await storedVideo(chef) });
  const [page, chefPage] = await Promise.all(
    [ana, chef].map((user) => visit(user, `/post/${postId}`)),
  );
  const like = likeButton(page);

  await test.step('seven quick taps show only 0 or 1, with answers out of order', async () => {
    let answers = 0;
    await page.route('**/getPostTally', async (route) => {
      const response = await route.fetch();
      await new Promise((resolve) => setTimeout(resolve, ++answers % 2 ? 600 : 0));
      await route.fulfill({ response });
    });
    const seen = await like.evaluateHandle((element) => {
      const labels = new Set([element.ariaLabel]);
      new MutationObserver(() => labels.add(element.ariaLabel)).observe(element, {
        attributes: true,
      });
      return labels;
    });
    for (let tap = 0; tap < 7; tap++) await like.click({ force: true });
    await expect(likeButton(chefPage)).toHaveAccessibleName('Like, 1 like');
    await page.unrouteAll({ behavior: 'wait' });
    await expect(like).toBeChecked();
    expect(await seen.evaluate((labels) => [...labels])).toEqual(['Like, 0 likes', 'Like, 1 like']);
  });

  await test.step('a double tap likes, and the other person sees it', async () => {
    await chefPage.mouse.dblclick(150, 300);
    await expect(likeButton(chefPage)).toBeChecked();
    await expect(like).toHaveAccessibleName('Like, 2 likes');
  });

  await test.step('a reaction is chosen by long press, changed by its button, and listed', async () => {
    await like.click({ delay: 700 });
    await page.getByRole('radio', { name: 'Fire, 0' }).click();
    await press(page, 'React, 1 reaction');
    await expect(page.getByRole('radio', { name: 'Fire, 1' })).toBeChecked();
    await checkScreen(page, 'reactions');
    await page.getByRole('radio', { name: 'Yum, 0' }).click();

    await press(chefPage, 'React, 1 reaction');
    await expect(chefPage.getByRole('radio', { name: 'Yum, 1' })).not.toBeChecked();
    await press(chefPage, 'See who liked and reacted');
    await chefPage.getByRole('tab', { name: 'Yum, 1' }).click();
    await expect(chefPage.getByRole('link', { name: 'Ana Ruiz' })).toBeVisible();
    await checkScreen(chefPage, 'reactions-who');
    await chefPage.close();
  });

  await test.step('the recipe, Following and my list agree', async () => {
    await page.getByRole('link', { name: `Recipe: ${title}` }).click();
    await expect(page.getByRole('heading', { name: 'Ingredients' })).toBeVisible();
    await expect(like).toHaveAccessibleName('Like, 2 likes');
    await page.goto('/liked');
    await expect(page.getByRole('link', { name: title })).toBeVisible();
    await checkScreen(page, 'liked');
    await press(page, 'Back');
    await page.getByRole('tab', { name: 'Following' }).click();
    await expect(like).toHaveAccessibleName('Like, 2 likes');
    await expect(like).toBeChecked();
  });

  await test.step('taking both back offline survives a restart', async () => {
    await goOffline(page);
    await like.click();
    await expect(like).toHaveAccessibleName('Like, 1 like');
    await press(page, 'React, 1 reaction');
    await press(page, 'Remove my reaction');
    await expect(page.getByRole('button', { name: 'React, 0 reactions' })).toBeVisible();
    await page.goto('/liked');
    await expect(shown(page, 'Nothing liked yet')).toBeVisible();
    await goOnline(page);
    await expect
      .poll(() => stored(`posts/${postId}`))
      .toMatchObject({ likeCount: 1, reactionCounts: { yum: 0 } });
  });
});

test('a like in For You is the same in Following, and keeps no old count', async ({ visit }) => {
  const [chef, ana] = await Promise.all([makeUser(), makeUser()]);
  await makeFollow(ana, chef);
  const post = await makePost(chef, { ...STILL, likeCount: 5 });
  const page = await visit(ana, 'about:blank');
  // Ranking is not under test, so For You is given the same post as Following.
  await page.route('**/getFeed', (route) =>
    route.continue({ postData: { data: { feed: 'following', cursor: null } } }),
  );
  await page.goto('/');
  const like = likeButton(page);
  await like.click();
  for (const name of ['Following', 'For You']) {
    await page.getByRole('tab', { name }).click();
    await expect(like).toBeChecked();
    await expect(like).toHaveAccessibleName('Like, 6 likes');
  }

  const chefPage = await visit(chef, `/post/${post.id}`);
  await expect(likeButton(chefPage)).toHaveAccessibleName('Like, 6 likes');
  await page.route('**/getPostTally', (route) => route.abort());
  await page.reload();
  await likeButton(chefPage).click();
  await expect(like).toHaveAccessibleName('Like, 7 likes');
  await expect(like).toBeChecked();
});
