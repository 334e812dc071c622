import { expect, it } from 'vitest';
import { withoutTriggers } from '../../scripts/seed/triggers';
import { loadPostCards } from '../src/post/cards';
import { settlePostCount } from '../src/post/post-count';
import { callerOf, db, makeBlock, makeFollow, makePost, makeUser, stored, uniqueId } from './kit';

const postCount = async ({ id }) => (await stored(`profiles/${id}`)).postCount;

it('loads cards in the order asked, without what the viewer may not see', async () => {
  const [viewer, followed, stranger, blocker] = await Promise.all(
    [1, 2, 3, 4].map(() => makeUser()),
  );
  await makeFollow(viewer, followed);
  await makeBlock(blocker, viewer);
  const posts = await Promise.all([
    makePost(stranger),
    makePost(followed, { visibility: 'followers' }),
    makePost(followed, { visibility: 'friends' }),
    makePost(stranger, { status: 'removed' }),
    makePost(stranger, { type: 'story', expiresAt: Date.now() - 1 }),
    makePost(blocker),
    makePost({ id: uniqueId() }),
  ]);
  expect(
    await loadPostCards([uniqueId(), ...posts.map(({ id }) => id)], callerOf(viewer)),
  ).toMatchObject([
    { id: posts[0].id, author: { handle: stranger.handle, followed: false } },
    { id: posts[1].id, author: { handle: followed.handle, followed: true } },
  ]);
});

it("keeps the author's count to published posts that are not stories", async () => {
  const author = await makeUser();
  await makePost(author, { type: 'story', expiresAt: Date.now() + 1000 });
  const { id } = await makePost(author, { status: 'uploading' });
  await db.doc(`posts/${id}`).update({ status: 'published' });
  await expect.poll(() => postCount(author)).toBe(1);
  await db.doc(`posts/${id}`).update({ status: 'removed' });
  await expect.poll(() => postCount(author)).toBe(0);
});

it('keeps that count exact when events come twice, in parallel and out of order', async () => {
  const author = await makeUser();
  const post = db.doc(`posts/${uniqueId()}`);
  await withoutTriggers(async () => {
    const missing = await post.get();
    await makePost(author, { id: post.id });
    const created = { id: post.id, before: missing, after: await post.get() };
    await Promise.all([created, created, created].map(settlePostCount));
    expect(await postCount(author)).toBe(1);

    await post.delete();
    const deleted = { id: post.id, before: created.after, after: missing };
    for (const event of [deleted, created, deleted]) await settlePostCount(event);
    expect(await postCount(author)).toBe(0);
  });
});
