import { RINGS_IN_VIEW, STORY_LIFE_MS } from '@cooking/core/story';
import { expect, it } from 'vitest';
import { handleListStories } from '../src/story/rings';
import { allPages, callerOf, db, makeBlock, makeFollow, makePost, makeUser } from './kit';

const HOUR = 3_600_000;

function makeStory(author, caption, choices = {}) {
  const createdAt = Date.now();
  const times = { createdAt, expiresAt: createdAt + STORY_LIFE_MS };
  return makePost(author, { type: 'story', caption, ...times, ...choices });
}

const ringsOf = (viewer, now?) =>
  allPages((cursor) => handleListStories({ cursor }, callerOf(viewer, now)));
const captionsFor = async (viewer, now?) =>
  (await ringsOf(viewer, now)).flatMap(({ stories }) => stories.map(({ caption }) => caption));

it('shows each follower the stories meant for them, for 24 hours', async () => {
  const people = await Promise.all(Array.from({ length: 5 }, () => makeUser()));
  const [author, friend, follower, blocked, stranger] = people;
  for (const viewer of [friend, follower, blocked]) await makeFollow(viewer, author);
  await makeFollow(author, friend);
  for (const visibility of ['everyone', 'followers', 'friends']) {
    await makeStory(author, visibility, { visibility });
  }
  await makeStory(author, 'removed', { status: 'removed' });
  await makePost(author, { caption: 'lasting' });
  await makeBlock(author, blocked);

  expect(await captionsFor(author)).toEqual(['everyone', 'followers', 'friends']);
  expect(await captionsFor(friend)).toEqual(['everyone', 'followers', 'friends']);
  expect(await captionsFor(follower, Date.now() + 23 * HOUR)).toEqual(['everyone', 'followers']);
  expect(await captionsFor(follower, Date.now() + 25 * HOUR)).toEqual([]);
  expect(await captionsFor(blocked)).toEqual([]);
  expect(await captionsFor(stranger)).toEqual([]);
});

it('reaches an author beyond the first page, and says how far the viewer has watched', async () => {
  const [author, viewer] = await Promise.all([makeUser(), makeUser()]);
  await makeFollow(viewer, author);
  const { createdAt } = await makeStory(author, 'Late in the alphabet');
  const others = Array.from({ length: 320 }, (_, index) => `-${index}`);
  await db.doc(`circles/${viewer.id}`).update({ followeeIds: [author.id, ...others] });
  await db.doc(`storyMarks/${viewer.id}_${author.id}`).set({ seenUpTo: createdAt });
  expect(await ringsOf(viewer)).toMatchObject([{ id: author.id, seenUpTo: createdAt }]);
});

it('ends a page once a row of rings is full, and misses nobody after it', async () => {
  const [viewer, ...authors] = await Promise.all(
    Array.from({ length: RINGS_IN_VIEW + 2 }, () => makeUser()),
  );
  for (const author of authors) {
    await Promise.all([makeFollow(viewer, author), makeStory(author, 'Lunch')]);
  }
  const ids = authors.map(({ id }) => id).sort();
  const beforeTheLast = Array.from({ length: 40 }, (_, index) => `${ids.at(-2)}-${index}`);
  await db.doc(`circles/${viewer.id}`).update({ followeeIds: [...ids, ...beforeTheLast] });
  const first = await handleListStories({ cursor: null }, callerOf(viewer));
  expect(first.items).toHaveLength(RINGS_IN_VIEW);
  expect((await ringsOf(viewer)).map(({ id }) => id).sort()).toEqual(ids);
});
