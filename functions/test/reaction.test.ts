import { beforeEach, expect, it } from 'vitest';
import { handleListNotifications } from '../src/notification/lists';
import { countsOfChoice } from '../src/reaction/choices';
import { handleListLikedPosts, handleListReactors } from '../src/reaction/lists';
import { settleChoice } from '../src/reaction/settle';
import { handleGetPostTally } from '../src/reaction/tallies';
import { markerOf, settleTogether } from '../src/shared/counter';
import { allPages, callerOf, db, makeBlock, makePost, makeUser, stored, uniqueId } from './kit';
import { makeChoice, makeComment, threadSeenBy } from './kit/engagement';

let chef, ana, ben, post, target;

beforeEach(async () => {
  [chef, ana, ben] = await Promise.all([makeUser(), makeUser(), makeUser()]);
  post = await makePost(chef);
  target = { postId: post.id, commentId: null };
});

const counters = () => stored(`posts/${post.id}`);
const idsOf = async (pageAt) => (await allPages<any>(pageAt)).map(({ id }) => id);
const reactors = (viewer, group) =>
  idsOf((cursor) => handleListReactors({ ...target, group, cursor }, callerOf(viewer)));

it('counts likes exactly when handlers run twice, late and on several servers at once', async () => {
  const fans = Array.from({ length: 12 }, () => ({ id: uniqueId() }));
  const likes = await Promise.all(fans.map((fan) => makeChoice(fan, post)));
  const onAnotherServer = ({ path }) =>
    settleTogether(new Map([[path, (like) => countsOfChoice(like, target)]]));
  const settleAll = () =>
    Promise.all([
      ...[...fans, ...fans].map((fan) => settleChoice('likes', fan.id, target)),
      ...likes.slice(0, 3).map(onAnotherServer),
    ]);
  await likes[0].delete();
  await settleAll();
  expect(await counters()).toMatchObject({ likeCount: 11 });
  await Promise.all([likes[1].delete(), likes[2].delete(), makeChoice(fans[0], post)]);
  await settleAll();
  expect(await counters()).toMatchObject({ likeCount: 10 });
});

it("tells a viewer's own like apart, before and after it is counted", async () => {
  const tally = () => handleGetPostTally(target, callerOf(ana));
  await makeChoice(ben, post);
  await settleChoice('likes', ben.id, target);
  for (let round = 0; round < 3; round++) {
    const like = await makeChoice(ana, post);
    expect(await tally()).toMatchObject({ liked: true, otherLikes: 1 });
    await settleChoice('likes', ana.id, target);
    expect(await tally()).toMatchObject({ liked: true, otherLikes: 1 });
    await like.delete();
    expect(await tally()).toMatchObject({ liked: false, otherLikes: 1 });
    await settleChoice('likes', ana.id, target);
  }
});

it('tells the creator of a like once, though it is taken back and given again', async () => {
  const inbox = async () => (await handleListNotifications({ cursor: null }, callerOf(chef))).items;
  const like = await makeChoice(ana, post);
  await expect.poll(inbox).toMatchObject([{ kind: 'like', count: 1 }]);
  const first = await inbox();
  await like.delete();
  await expect.poll(inbox).toEqual([]);
  await makeChoice(ana, post);
  await expect.poll(inbox).toEqual(first);
});

it('counts both spellings of the heart as one reaction, and moves a changed one', async () => {
  await makeChoice(ana, post, { emoji: '\u2764' });
  await makeChoice(ben, post, { emoji: '\u2764\ufe0f' });
  await expect.poll(counters).toHaveProperty('reactionCounts', { love: 2 });
  expect(await reactors(chef, 'love')).toEqual([ben.id, ana.id]);

  await makeChoice(ben, post, { emoji: '😋' });
  await expect.poll(counters).toHaveProperty('reactionCounts', { love: 1, yum: 1 });
});

it("raises a comment in Top by its likes and reactions, which are not the post's", async () => {
  const comment = await makeComment(ana, post, 'Older');
  await makeComment(ana, post, 'Newer');
  await makeChoice(ben, post, { comment });
  await makeChoice(chef, post, { comment, emoji: '🔥' });
  await expect
    .poll(() => threadSeenBy(chef, post, { order: 'top' }))
    .toMatchObject([{ text: 'Older', tally: { otherLikes: 1, reaction: 'fire' } }, {}]);
  expect(await counters()).toMatchObject({ likeCount: 0 });
  expect(await reactors(chef, 'like')).toEqual([]);
});

it('lists likers and liked posts without what a block or an audience hides', async () => {
  const other = await makePost(chef);
  for (const [user, liked] of [
    [ana, post],
    [ben, post],
    [ana, other],
  ])
    await makeChoice(user, liked);
  const liked = () => idsOf((cursor) => handleListLikedPosts({ cursor }, callerOf(ana)));
  expect(await liked()).toEqual([other.id, post.id]);

  await makeBlock(ben, ana);
  expect(await reactors(ana, 'like')).toEqual([ana.id]);
  await db.doc(`posts/${other.id}`).update({ visibility: 'friends' });
  expect(await liked()).toEqual([post.id]);
  await makeBlock(chef, ana);
  expect(await liked()).toEqual([]);
});

it('leaves nothing of a post that is deleted with events pending', async () => {
  const comment = await makeComment(ana, post, 'Soon gone');
  const choices = await Promise.all([
    makeChoice(ana, post),
    makeChoice(ben, post, { emoji: '😋' }),
    makeChoice(ben, post, { comment }),
  ]);
  await db.doc(`posts/${post.id}`).delete();
  await settleChoice('likes', ana.id, target);
  await settleChoice('reactions', ben.id, target);

  const paths = [
    `posts/${post.id}`,
    `comments/${comment.id}`,
    `threads/${post.id}`,
    `threads/${post.id}/digests/0`,
    ...choices.flatMap((choice) => [choice.path, markerOf(choice).path]),
  ];
  await expect.poll(async () => (await Promise.all(paths.map(stored))).filter(Boolean)).toEqual([]);
});
