import { addComment } from '@cooking/core/comment';
import { beforeEach, expect, it } from 'vitest';
import { handleEditComment } from '../src/comment/change';
import { eraseEngagementOf } from '../src/comment/erase';
import { handleGetComment, handleListReplies } from '../src/comment/lists';
import { loadDigests } from '../src/comment/search';
import { handleSaveCommentSettings, handleSwitchComments } from '../src/comment/settings';
import { handleListNotifications } from '../src/notification/lists';
import { callAs, callerOf, db, makeFollow, makePost, makeUser, stored, uniqueId } from './kit';
import {
  actAs,
  commentCountOf,
  makeChoice,
  makeComment,
  textsSeenBy,
  threadSeenBy,
} from './kit/engagement';

let chef, ana, ben, post;

beforeEach(async () => {
  [chef, ana, ben] = await Promise.all([makeUser(), makeUser(), makeUser()]);
  post = await makePost(chef);
});

const refused = (request, code) => expect(request).rejects.toMatchObject({ code });
const edit = (user, { id }, text) =>
  handleEditComment({ postId: post.id, id, text }, callerOf(user));
const inboxOf = async (user) =>
  (await handleListNotifications({ cursor: null }, callerOf(user))).items;
const open = (user, { id }) => handleGetComment({ postId: post.id, id }, callerOf(user));

it('stores, counts and announces a comment once, though two servers get it and it is sent again', async () => {
  const input = { id: uniqueId(), postId: post.id, text: 'Lovely' };
  const here = () => makeComment(ana, post, 'Lovely', input);
  await Promise.all([here(), here(), callAs(ana, addComment, input)]);
  await here();
  expect(await textsSeenBy(ben, post)).toEqual(['Lovely']);
  expect(await commentCountOf(post)).toBe(1);
  expect(await inboxOf(chef)).toMatchObject([{ kind: 'comment', count: 1 }]);
  await refused(makeComment(ben, post, 'Mine now', { id: input.id }), 'not-allowed');

  await actAs(ana, 'delete', input);
  expect(await here()).toBeNull();
  expect(await inboxOf(chef)).toEqual([]);
  expect(await commentCountOf(post)).toBe(0);
});

it('takes 500 characters as a person counts them, and no more', async () => {
  const send = (text) => callAs(ana, addComment, { id: uniqueId(), postId: post.id, text });
  expect(await send('👩🏽‍🍳'.repeat(500))).toMatchObject({ text: '👩🏽‍🍳'.repeat(500) });
  await refused(send('👩🏽‍🍳'.repeat(501)), 'invalid-input');
  await refused(send(' \n '), 'invalid-input');
});

it('counts 4, 1, 4 as a comment with two replies is hidden and shown, each twice', async () => {
  const first = await makeComment(ana, post, 'A');
  const [reply] = await Promise.all([
    makeComment(ben, post, 'A1', { repliesTo: first.id }),
    makeComment(ana, post, 'A2', { repliesTo: first.id }),
    makeComment(chef, post, 'B'),
  ]);
  expect(await commentCountOf(post)).toBe(4);

  await Promise.all([actAs(chef, 'hide', first), actAs(chef, 'hide', first)]);
  expect(await commentCountOf(post)).toBe(1);
  expect(await textsSeenBy(ben, post)).toEqual(['B']);
  expect(await textsSeenBy(ana, post)).toEqual(['B', 'A']);
  expect(await textsSeenBy(chef, post, { filter: 'hidden' })).toEqual(['A']);
  await refused(textsSeenBy(ben, post, { filter: 'hidden' }), 'not-allowed');
  await refused(open(ben, reply), 'unavailable');

  await Promise.all([actAs(chef, 'show', first), actAs(chef, 'show', first)]);
  expect(await commentCountOf(post)).toBe(4);
});

it('keeps two levels, and a stub for as long as a deleted comment has replies', async () => {
  const first = await makeComment(ana, post, 'A');
  const reply = await makeComment(ben, post, 'A1', { repliesTo: first.id });
  const second = await makeComment(ana, post, 'A2', { repliesTo: reply.id });
  expect(second).toMatchObject({ parentId: first.id, replyTo: { id: ben.id } });

  await refused(actAs(ben, 'delete', reply, first), 'not-allowed');
  await actAs(ana, 'delete', first);
  expect(await threadSeenBy(ben, post)).toMatchObject([
    { deleted: true, text: '', author: null, replyCount: 2 },
  ]);
  const request = { postId: post.id, parentId: first.id, cursor: null };
  const replies = await handleListReplies(request, callerOf(ben));
  expect(replies.items.map(({ text }) => text)).toEqual(['A1', 'A2']);

  await actAs(chef, 'delete', reply, second);
  expect(await threadSeenBy(ben, post)).toEqual([]);
  expect(await commentCountOf(post)).toBe(0);
  await refused(makeComment(ben, post, 'Late', { repliesTo: first.id }), 'comment-gone');
});

it('lets only the creator pin three and heart, and an edit drops both', async () => {
  const made = [];
  for (const text of 'ABCD') made.push(await makeComment(ana, post, text));
  for (const action of ['pin', 'heart', 'hide'] as const) {
    await refused(actAs(ana, action, made[0]), 'not-allowed');
  }
  await actAs(chef, 'pin', ...made.slice(0, 3));
  await actAs(chef, 'pin', made[0]);
  await refused(actAs(chef, 'pin', made[3]), 'too-many-pins');
  expect(await textsSeenBy(ben, post)).toEqual(['C', 'B', 'A', 'D']);

  await actAs(chef, 'heart', made[0]);
  await refused(edit(chef, made[0], 'Not mine'), 'not-allowed');
  await edit(ana, made[0], 'A, reworded');
  expect(await open(ben, made[0])).toMatchObject([
    { text: 'A, reworded', editedAt: expect.any(Number), pinnedAt: 0, hearted: false },
  ]);
  await actAs(chef, 'pin', made[3]);

  await db.doc(`lockouts/${ana.id}`).set({ v: 1 });
  const afterSuspension = await makeComment(ben, post, 'E');
  await actAs(chef, 'pin', afterSuspension);
  expect(await stored(`threads/${post.id}`)).toMatchObject({ pinnedIds: [afterSuspension.id] });
});

it('holds a comment with a filtered word, also when an edit brings it in', async () => {
  await handleSaveCommentSettings({ filteredWords: ['Dégoûtant'] }, callerOf(chef));
  const held = await makeComment(ana, post, `DEGOUTANT, @${ben.handle}!`);
  const edited = await makeComment(ana, post, 'Nice');
  await edit(ana, edited, 'dégoûtant');
  expect(await textsSeenBy(ben, post)).toEqual([]);
  expect(await commentCountOf(post)).toBe(0);
  expect(await textsSeenBy(chef, post, { filter: 'held' })).toHaveLength(2);
  expect(await inboxOf(ben)).toEqual([]);

  await actAs(chef, 'show', held);
  expect(await inboxOf(ben)).toMatchObject([{ kind: 'mention' }]);
  expect(await textsSeenBy(ben, post)).toEqual([held.text]);
});

it('admits only the chosen audience, and deletes nothing when comments are turned off', async () => {
  await handleSaveCommentSettings({ audience: 'followers' }, callerOf(chef));
  await makeFollow(ana, chef);
  await makeComment(ana, post, 'From a follower');
  await refused(makeComment(ben, post, 'From a stranger'), 'comments-closed');

  const turn = (user, on) => handleSwitchComments({ postId: post.id, on }, callerOf(user));
  await refused(turn(ana, false), 'not-allowed');
  await turn(chef, false);
  await refused(makeComment(ana, post, 'Again'), 'comments-closed');
  await turn(chef, true);
  expect(await textsSeenBy(ben, post)).toEqual(['From a follower']);
});

it('makes the 21st comment of a minute wait, and refuses an 11th mention', async () => {
  const now = Date.now();
  let last;
  for (let n = 0; n < 20; n++) last = await makeComment(ana, post, `No. ${n}`, { now: now + n });
  await refused(makeComment(ana, post, 'One more', { now: now + 59_999 }), 'too-fast');
  await makeComment(ana, post, last.text, { id: last.id, now: now + 59_999 });
  await makeComment(ana, post, 'One more', { now: now + 60_000 });
  expect(await commentCountOf(post)).toBe(21);

  const naming = (count) => Array.from({ length: count }, (_, n) => `@nobody_${n}`).join(' ');
  await refused(makeComment(ben, post, naming(11)), 'too-many-mentions');
  const { mentions } = await makeComment(ben, post, `${naming(9)} @${ana.handle.toUpperCase()}`);
  expect(mentions).toEqual([{ id: ana.id, handle: ana.handle }]);
});

it("takes only its author's own photo", async () => {
  const made = { kind: 'made', photoPath: `${ana.id}/${uniqueId()}.jpg` };
  await refused(makeComment(ben, post, '', made), 'not-allowed');
  expect(await makeComment(ana, post, '', made)).toMatchObject(made);
});

it('erases all that one person wrote and chose, and keeps the rest counted', async () => {
  const first = await makeComment(ana, post, 'Secret saffron');
  const reply = await makeComment(ben, post, 'Agreed', { repliesTo: first.id });
  await actAs(chef, 'hide', await makeComment(ana, post, 'More saffron'));
  const like = await makeChoice(ana, post, { comment: reply });

  await eraseEngagementOf(ana.id, Date.now());
  const left = await db.collection('comments').where('postId', '==', post.id).get();
  const everything = JSON.stringify([
    left.docs.map((row) => row.data()),
    await loadDigests(post.id),
  ]);
  expect(everything).not.toMatch(new RegExp(`saffron|${ana.id}`));
  expect(await stored(like.path)).toBeUndefined();
  expect(await commentCountOf(post)).toBe(1);
});
