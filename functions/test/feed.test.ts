import { FEED_NAMES, getFeed } from '@cooking/core/feed';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, it } from 'vitest';
import { withoutTriggers } from '../../scripts/seed/triggers';
import { handleGetFeed } from '../src/feed/get-feed';
import { handleRecordView } from '../src/feed/record-view';
import { followOf } from '../src/relation/settle';
import {
  allPages,
  callAs,
  callerOf,
  db,
  makeBlock,
  makeFollow,
  makePost,
  makeUser,
  uniqueId,
} from './kit';
import { makeChoice } from './kit/engagement';

const DAY = 86_400_000;
let author, viewer;

beforeEach(async () => {
  [author, viewer] = await Promise.all([makeUser(), makeUser()]);
});

const idsOf = (posts) => posts.map(({ id }) => id);
const pageOf = (feed, cursor = null, now?) =>
  handleGetFeed({ feed, cursor }, callerOf(viewer, now));

/** Which of these posts the whole feed shows, in its order. It holds other tests' posts too. */
async function shownOf(feed, posts) {
  const shown = await allPages((cursor) => pageOf(feed, cursor));
  return idsOf(shown).filter((id) => idsOf(posts).includes(id));
}

describe('For You', () => {
  it("leads a newcomer's first page with their interests: videos, photos, then bare recipes", async () => {
    const newcomer = await makeUser({ account: { interests: ['belgian', 'dutch', 'austrian'] } });
    const old = { createdAt: Date.now() - 30 * DAY };
    await makePost(author, { viewCount: 50, completionCount: 50, likeCount: 50 });
    const matching = await Promise.all([
      makePost(author, { ...old, cuisine: 'belgian' }),
      makePost(author, { ...old, cuisine: 'dutch', type: 'photo', durationSec: null }),
      makePost(author, {
        ...old,
        cuisine: 'austrian',
        type: 'recipe',
        durationSec: null,
        mediaPaths: [],
      }),
    ]);
    const { items } = await callAs(newcomer, getFeed, { feed: 'for-you', cursor: null });
    expect(idsOf(items).slice(0, 3)).toEqual(idsOf(matching));
  });

  it('orders by score, with seen posts last and my own left out', async () => {
    const audience = { viewCount: 100, createdAt: Date.now() - 8 * DAY };
    const [seen, ...unseen] = await Promise.all([
      makePost(author, { ...audience, cuisine: 'italian', completionCount: 100 }),
      makePost(author, { ...audience, completionCount: 100, likeCount: 100 }),
      makePost(author, { ...audience, diets: ['vegan'] }),
      makePost(author, { ...audience, completionCount: 100 }),
      makePost(author, { ...audience, shareCount: 100 }),
      makePost(author),
      makePost(author, audience),
    ]);
    const mine = await makePost(viewer);
    await handleRecordView(
      { id: uniqueId(), postId: seen.id, watchedSec: 2, completed: false },
      callerOf(viewer),
    );
    expect(await shownOf('for-you', [mine, seen, ...unseen])).toEqual(idsOf([...unseen, seen]));
  });

  it('ends a scroll that it has no record of', async () => {
    expect(await pageOf('for-you', `${uniqueId()}:3`)).toEqual({ items: [], next: null });
  });
});

describe('Following', () => {
  it('is empty for someone who follows nobody', async () => {
    await makePost(author);
    expect(await pageOf('following')).toEqual({ items: [], next: null });
  });

  it('pages newest first, unmoved by posts of the same instant or new ones', async () => {
    await makeFollow(viewer, author);
    const start = Date.now() - DAY;
    const posts = await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        makePost(author, { createdAt: start - Math.floor(index / 4) }),
      ),
    );
    const first = await pageOf('following');
    await makePost(author);
    const second = await pageOf('following', first.next);
    const shown = [...first.items, ...second.items];
    expect(new Set(idsOf(shown))).toEqual(new Set(idsOf(posts)));
    expect(shown.map((post) => post.createdAt)).toEqual(posts.map((post) => post.createdAt));
    expect(second.next).toBeNull();
  });

  it('shows a follow and an unfollow before their triggers have run', async () => {
    const dropped = await makeUser();
    const [post] = await Promise.all([
      makePost(author, { visibility: 'followers' }),
      makePost(dropped),
    ]);
    await withoutTriggers(async () => {
      await makeFollow(viewer, dropped);
      await followOf(viewer.id, dropped.id).delete();
      await followOf(viewer.id, author.id).set({
        followerId: viewer.id,
        followeeId: author.id,
        createdAt: Timestamp.now(),
      });
      expect(idsOf((await pageOf('following')).items)).toEqual([post.id]);
    });
  });
});

describe.each(FEED_NAMES)('%s', (feed) => {
  it('widens with my standing to the author, and never holds stories', async () => {
    const posts = await Promise.all([
      makePost(author, { visibility: 'followers' }),
      makePost(author, { visibility: 'friends', createdAt: Date.now() - DAY }),
      makePost(author, { type: 'story', expiresAt: Date.now() + DAY }),
      makePost(author, { status: 'processing' }),
    ]);
    expect(await shownOf(feed, posts)).toEqual([]);
    await makeFollow(viewer, author);
    expect(await shownOf(feed, posts)).toEqual([posts[0].id]);
    await makeFollow(author, viewer);
    expect(await shownOf(feed, posts)).toEqual([posts[0].id, posts[1].id]);
  });

  it('obeys blocks, removal and narrowing while the catalogue is stale', () =>
    withoutTriggers(async () => {
      const [blocker, blocked] = await Promise.all([makeUser(), makeUser()]);
      for (const cook of [author, blocker, blocked]) await makeFollow(viewer, cook);
      const posts = await Promise.all(
        [author, author, author, author, blocker, blocked].map((cook) => makePost(cook)),
      );
      await db.doc(`posts/${posts[1].id}`).update({ visibility: 'friends' });
      await db.doc(`posts/${posts[2].id}`).update({ status: 'removed' });
      await db.doc(`posts/${posts[3].id}`).delete();
      await makeBlock(blocker, viewer);
      await makeBlock(viewer, blocked);
      expect(await shownOf(feed, posts)).toEqual([posts[0].id]);
    }));

  it('refuses a made-up cursor, and someone without an account', async () => {
    await expect(pageOf(feed, '../1')).rejects.toThrow('invalid-input');
    viewer = { id: uniqueId() };
    await expect(pageOf(feed)).rejects.toThrow('no-account');
  });
});

it('gives the tally of a post only if the viewer has chosen nothing on it', async () => {
  await makeFollow(viewer, author);
  const counters = { likeCount: 5, reactionCounts: { fire: 2 } };
  const [liked, reacted] = await Promise.all(
    [1, 2, 3].map((days) => makePost(author, { ...counters, createdAt: Date.now() - days * DAY })),
  );
  await Promise.all([makeChoice(viewer, liked), makeChoice(viewer, reacted, { emoji: '😋' })]);
  const { items } = await callAs(viewer, getFeed, { feed: 'following', cursor: null });
  expect(items.map(({ tally }) => tally ?? null)).toEqual([
    null,
    null,
    { liked: false, otherLikes: 5, reaction: null, otherReactions: { fire: 2 } },
  ]);
});
