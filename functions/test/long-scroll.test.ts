import { FEED_NAMES } from '@cooking/core/feed';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { commitInBulk } from '../../scripts/seed/publish';
import { createUser } from '../src/account/accounts';
import { refreshEntries } from '../src/catalogue/refresh';
import { handleGetFeed } from '../src/feed/get-feed';
import { postDocument } from '../src/post/new-post';
import { createFollow } from '../src/relation/new-follow';
import { allPages, callerOf, countReads, db, newPost, newUser, uniqueId } from './kit';

const longAgo = Date.now() - 60 * 86_400_000;
const viewer = newUser();
const authors = Array.from({ length: 130 }, () => newUser());
const postIds = Array.from({ length: 520 }, uniqueId);

const pageAt = (cursor, feed = 'for-you', now?) =>
  handleGetFeed({ feed, cursor }, callerOf(viewer, now));

beforeAll(() =>
  commitInBulk([
    ...[viewer, ...authors].map((user) => (batch) => createUser(batch, user, longAgo)),
    ...authors.map(
      ({ id }) =>
        (batch) =>
          createFollow(batch, { followerId: viewer.id, followeeId: id, mutual: false }, longAgo),
    ),
    ...postIds.map((id, index) => (batch) => {
      const post = newPost(authors[index % authors.length], { createdAt: longAgo - index });
      batch.create(db.doc(`posts/${id}`), postDocument(post));
    }),
  ]),
);

// Other tests scroll to the end of For You.
afterAll(() => commitInBulk(postIds.map((id) => (batch) => batch.delete(db.doc(`posts/${id}`)))));

it('shows each of over 500 posts once, while scores change under the scroll', async () => {
  let turn = 0;
  const shown = await allPages(async (cursor) => {
    const id = postIds[(turn++ * 97) % postIds.length];
    await db.doc(`posts/${id}`).update({ likeCount: 10 });
    await refreshEntries('post', [id]);
    return pageAt(cursor);
  });
  const shownIds = new Set(shown.map(({ id }) => id));
  expect(shownIds.size).toBe(shown.length);
  expect(postIds.filter((id) => !shownIds.has(id))).toEqual([]);
});

it('gives a retried request the same page, at once or later', async () => {
  const idsOf = (page) => page.items.map(({ id }) => id);
  const first = await pageAt(null);
  const [second, twin] = await Promise.all([pageAt(first.next), pageAt(first.next)]);
  const third = await pageAt(second.next);
  expect(twin).toEqual(second);
  expect(await pageAt(first.next)).toEqual(second);
  expect(new Set([first, second, third].flatMap(idsOf)).size).toBe(30);
});

it('fills when every post is over 7 days old', async () => {
  const nextYear = Date.now() + 365 * 86_400_000;
  expect((await pageAt(null, 'for-you', nextYear)).items).toHaveLength(10);
});

it.each(FEED_NAMES)('reads at most 60 documents for a page of %s', async (feed) => {
  // Until earlier tests' triggers have finished, each page also reads the changes that they log.
  await expect
    .poll(async () => (await countReads(() => pageAt(null, feed))).reads)
    .toBeLessThanOrEqual(60);
});
