import { expect, it } from 'vitest';
import { handleEditComment } from '../src/comment/change';
import { notifyOfChoice, notifyOfComment, notifyOfFollow } from '../src/notification/causes';
import { eraseNotifications } from '../src/notification/erase';
import { handleListNotifications, handleListUnreadNotifications } from '../src/notification/lists';
import { notify, withdraw } from '../src/notification/notify';
import {
  allPages,
  callerOf,
  countReads,
  db,
  makeBlock,
  makeFollow,
  makePost,
  uniqueId,
} from './kit';
import { actAs, makeChoice, makeComment } from './kit/engagement';
import { makeFriends, makePeople } from './kit/inbox';

const inboxOf = (user) => allPages((cursor) => handleListNotifications({ cursor }, callerOf(user)));
const unreadOf = (user) => handleListUnreadNotifications(null, callerOf(user));
const kindsOf = async (user) => (await inboxOf(user)).map(({ kind }) => kind);
const choose = (user, fields) => db.doc(`notificationSettings/${user.id}`).set({ v: 1, ...fields });
const settleLike = (user, post) =>
  notifyOfChoice('likes', user.id, { postId: post.id, commentId: null });

it('groups likes exactly, however often and in whatever order their events come', async () => {
  const [chef, ...fans] = await makePeople('Chef', ...'ABCDEFG');
  const post = await makePost(chef);
  const likes = await Promise.all(fans.map((fan) => makeChoice(fan, post)));
  await Promise.all([...fans, ...fans].map((fan) => settleLike(fan, post)));
  await likes[0].delete();
  await Promise.all([...fans, ...fans].reverse().map((fan) => settleLike(fan, post)));
  const rows = await inboxOf(chef);
  expect(rows).toMatchObject([{ kind: 'like', count: 6, excerpt: post.caption, unread: true }]);
  expect(JSON.stringify(rows)).not.toContain(fans[0].id);
});

it('does not notify twice of a like that is taken back and given again', async () => {
  const [chef, fan] = await makePeople('Chef', 'Fan');
  const post = await makePost(chef);
  const like = await makeChoice(fan, post);
  await settleLike(fan, post);
  const [{ createdAt }] = await unreadOf(chef);
  await choose(chef, { seenAt: createdAt });
  await like.delete();
  await settleLike(fan, post);
  expect(await inboxOf(chef)).toEqual([]);
  await makeChoice(fan, post);
  await settleLike(fan, post);
  expect(await inboxOf(chef)).toMatchObject([{ count: 1, createdAt, unread: false }]);
  expect(await unreadOf(chef)).toEqual([]);
});

it('tells each person of a comment once, for the closest reason that they allow', async () => {
  const [chef, ana, ben, cy] = await makePeople('Chef', 'Ana', 'Ben', 'Cy');
  const post = await makePost(chef);
  const first = await makeComment(ana, post, 'Which flour?');
  const reply = { id: uniqueId(), repliesTo: first.id };
  const text = `@${ana.handle} @${cy.handle} @${ben.handle} rye`;
  await Promise.all([1, 2, 3].map(() => makeComment(ben, post, text, reply)));
  expect(await inboxOf(chef)).toMatchObject([{ kind: 'comment', count: 2 }]);
  expect(await inboxOf(ana)).toMatchObject([{ kind: 'reply', commentId: reply.id, count: 1 }]);
  expect(await kindsOf(cy)).toEqual(['mention']);
  expect(await kindsOf(ben)).toEqual([]);

  await choose(ana, { offTopics: ['replies'] });
  await makeComment(ben, post, 'or spelt', { repliesTo: first.id });
  await makeComment(ben, post, `@${ana.handle} or oat`, { repliesTo: first.id });
  await makeChoice(cy, post, { emoji: '😋', comment: first });
  await notifyOfChoice('reactions', cy.id, { postId: post.id, commentId: first.id });
  expect(await kindsOf(ana)).toEqual(['comment-reaction', 'mention', 'reply']);
});

it('gathers a post’s comments by kind, and replies and mentions by their top-level comment', async () => {
  const [chef, ana, ben, cy] = await makePeople('Chef', 'Ana', 'Ben', 'Cy');
  const post = await makePost(chef);
  const flour = await makeComment(ana, post, 'Which flour?', { kind: 'question' });
  const oven = await makeComment(ana, post, 'How hot?', { kind: 'question' });
  await makeComment(ben, post, `Rye, says @${cy.handle}`, { repliesTo: flour.id });
  const spelt = await makeComment(ben, post, `Or spelt, @${cy.handle}`, { repliesTo: flour.id });
  const hot = await makeComment(ben, post, 'Very', { repliesTo: oven.id });
  expect(await inboxOf(chef)).toMatchObject([
    { commentKind: null, count: 3, commentId: hot.id },
    { commentKind: 'question', count: 2, commentId: oven.id, excerpt: 'How hot?' },
  ]);
  expect(await inboxOf(ana)).toMatchObject([
    { kind: 'reply', count: 1, commentId: hot.id },
    { kind: 'reply', count: 2, commentId: spelt.id },
  ]);
  expect(await inboxOf(cy)).toMatchObject([{ kind: 'mention', count: 2, commentId: spelt.id }]);
});

it('counts a row’s comments exactly as they are hidden, shown and deleted, each twice', async () => {
  const [chef, ana] = await makePeople('Chef', 'Ana');
  const post = await makePost(chef);
  const written = [];
  for (const text of 'ABCDEF') written.push(await makeComment(ana, post, text));
  const [first, second] = written;
  const steps = [
    ['hide', first, 5, 'F'],
    ['delete', second, 4, 'F'],
    ['delete', written.at(-1), 3, 'E'],
    ['show', first, 4, 'E'],
    ['hide', first, 3, 'E'],
    ['delete', first, 3, 'E'],
  ];
  for (const [action, comment, count, excerpt] of steps) {
    const act = () => actAs(chef, action, comment);
    await Promise.all([act(), notifyOfComment(comment.id), act()]);
    expect(await inboxOf(chef)).toMatchObject([{ count, excerpt }]);
  }
});

it('says whether a lone new follower is followed back', async () => {
  const [chef, ana] = await makePeople('Chef', 'Ana');
  await makeFollow(ana, chef);
  await notifyOfFollow(ana.id, chef.id);
  expect(await inboxOf(chef)).toMatchObject([{ kind: 'follow', followedBack: false }]);
  await makeFollow(chef, ana);
  expect(await inboxOf(chef)).toMatchObject([{ kind: 'follow', followedBack: true }]);
});

it('keeps quiet about a muted post, and about a held comment until it is shown', async () => {
  const [chef, fan] = await makePeople('Chef', 'Fan');
  const [muted, open] = await Promise.all([makePost(chef), makePost(chef)]);
  await choose(chef, { mutedPostIds: [muted.id] });
  await db.doc(`commentSettings/${chef.id}`).set({ v: 1, filteredWords: ['soggy'] });
  await makeComment(fan, muted, 'Lovely');
  const held = await makeComment(fan, open, 'A bit soggy');
  await makeComment(fan, open, 'Did you hear me', { repliesTo: held.id });
  expect(await inboxOf(chef)).toEqual([]);
  await actAs(chef, 'show', held);
  expect(await inboxOf(chef)).toMatchObject([{ excerpt: 'A bit soggy' }]);
});

it('names nobody across a block, made by either of them', async () => {
  const [chef, ana, ben, cy] = await makePeople('Chef', 'Ana', 'Ben', 'Cy');
  const post = await makePost(chef);
  for (const fan of [ana, ben, cy]) {
    await Promise.all([
      makeChoice(fan, post),
      makeFollow(fan, chef),
      makeComment(fan, post, 'Yum'),
    ]);
    await Promise.all([settleLike(fan, post), notifyOfFollow(fan.id, chef.id)]);
  }
  await Promise.all([makeBlock(chef, ben), makeBlock(cy, chef)]);
  for (const rows of [await inboxOf(chef), await unreadOf(chef)]) {
    expect(rows).toMatchObject(Array(3).fill({ count: 1, actors: [{ id: ana.id }] }));
  }
  await notify({ recipientId: chef.id, actorId: ben.id, kind: 'reaction', postId: post.id });
  await db.doc(`blocks/${chef.id}_${ben.id}`).delete();
  expect(await kindsOf(chef)).not.toContain('reaction');
});

it('keeps a row whose latest people have all been blocked', async () => {
  const [chef, ana, ...pests] = await makePeople('Chef', 'Ana', ...'ABCDEF');
  const post = await makePost(chef);
  for (const { id } of [ana, ...pests]) {
    await notify({ recipientId: chef.id, actorId: id, kind: 'like', postId: post.id });
  }
  await Promise.all(pests.map((pest) => makeBlock(chef, pest)));
  expect(await inboxOf(chef)).toMatchObject([{ count: 1, actors: [{ id: ana.id }] }]);
});

it('narrows to one kind, and drops a mention that is edited out', async () => {
  const [chef, ana, ben] = await makePeople('Chef', 'Ana', 'Ben');
  const post = await makePost(chef);
  await notify({ recipientId: ben.id, actorId: ana.id, kind: 'follow' });
  const { id } = await makeComment(ana, post, `@${ben.handle} @${chef.handle} look`);
  const { items } = await handleListNotifications(
    { cursor: null, filter: 'mentions' },
    callerOf(ben),
  );
  expect(items).toMatchObject([{ commentId: id }]);
  await handleEditComment({ postId: post.id, id, text: 'Never mind' }, callerOf(ana));
  expect([await kindsOf(ben), await kindsOf(chef)]).toEqual([['follow'], ['comment']]);
});

it('previews nothing that the reader may no longer see', async () => {
  const [chef, ana, ben] = await makePeople('Chef', 'Ana', 'Ben');
  const post = await makePost(chef);
  const comment = await makeComment(ana, post, `@${ben.handle} look`);
  const change = (fields) => () => db.doc(`posts/${post.id}`).update(fields);
  const changes = [
    [change({ visibility: 'friends' }), change({ visibility: 'everyone' })],
    [change({ status: 'removed' }), change({ status: 'published' })],
    [() => actAs(chef, 'hide', comment), () => actAs(chef, 'show', comment)],
  ];
  for (const [hide, show] of changes) {
    await hide();
    expect([await inboxOf(ben), await unreadOf(ben)]).toEqual([[], []]);
    await show();
    expect(await kindsOf(ben)).toEqual(['mention']);
  }
  await actAs(ana, 'delete', comment);
  await notifyOfComment(comment.id);
  expect([await inboxOf(ben), await inboxOf(chef)]).toEqual([[], []]);
});

it('pages, counts no further than the badge needs, withdraws and erases', async () => {
  const [chef] = await makePeople('Chef');
  const all = Array.from({ length: 23 }, (_, number) => ({
    recipientId: chef.id,
    actorId: null,
    kind: 'programme-paid' as const,
    subjectId: uniqueId(),
    values: { number },
  }));
  await Promise.all(all.map(notify));
  await Promise.all([withdraw(all[0]), withdraw(all[0])]);
  await eraseNotifications('subjectId', all[1].subjectId);
  const valuesOf = (rows) => rows.map(({ values }) => values);
  expect(valuesOf(await inboxOf(chef))).toEqual(valuesOf(all.slice(2).reverse()));
  expect(await unreadOf(chef)).toHaveLength(10);
});

it('reads a page of 20 friends’ likes of 20 posts in at most 90 reads', async () => {
  const [chef, ...fans] = await makeFriends('Chef', ...Array(21).fill('Fan'));
  for (const fan of fans) {
    const post = await makePost(chef);
    await notify({ recipientId: chef.id, actorId: fan.id, kind: 'like', postId: post.id });
  }
  const { result, reads } = await countReads(() =>
    handleListNotifications({ cursor: null }, callerOf(chef)),
  );
  expect(result.items).toHaveLength(20);
  expect(reads).toBeLessThanOrEqual(90);
});

it('reads 21 comments by 21 people on one post in at most 15 reads', async () => {
  const [chef, ...fans] = await makePeople('Chef', ...Array(21).fill('Fan'));
  const post = await makePost(chef);
  for (const fan of fans) await makeComment(fan, post, 'Yum');
  const { result, reads } = await countReads(() =>
    handleListNotifications({ cursor: null }, callerOf(chef)),
  );
  expect(result.items).toMatchObject([{ count: 21 }]);
  expect(reads).toBeLessThanOrEqual(15);
});
