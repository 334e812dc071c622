import { linesOf } from '@cooking/core/comment';
import { beforeEach, describe, expect, it } from 'vitest';
import { refreshEntries } from '../src/catalogue/refresh';
import { hideCommentsAcross } from '../src/comment/block';
import { handleEditComment } from '../src/comment/change';
import * as lists from '../src/comment/lists';
import { handleGetThreadNews } from '../src/comment/news';
import { handleFindAnswers, handleListLineNotes } from '../src/comment/notes';
import { handleSearchComments } from '../src/comment/search';
import { noteRecount } from '../src/comment/store';
import { handleSuggestMentions } from '../src/comment/suggest';
import { handleListNotifications } from '../src/notification/lists';
import { handleListReactors } from '../src/reaction/lists';
import { handleGetPostTally } from '../src/reaction/tallies';
import {
  allPages,
  callerOf,
  countReads,
  db,
  makeBlock,
  makePost,
  makeRecipe,
  makeUser,
} from './kit';
import { actAs, commentCountOf, makeComment, textsSeenBy, threadSeenBy } from './kit/engagement';
import { makeLongThread } from './kit/long-thread';

let chef, ana, ben, recipe, post, postId;

beforeEach(async () => {
  [chef, ana, ben] = await Promise.all([makeUser(), makeUser(), makeUser()]);
  recipe = await makeRecipe(chef, { post: {} });
  postId = recipe.postId;
  post = { id: postId, authorId: chef.id };
});

const refused = (request, code) => expect(request).rejects.toMatchObject({ code });
const textsOf = async (pageAt) => (await allPages<any>(pageAt)).map(({ text }) => text);
const search = (user, text) =>
  textsOf((cursor) => handleSearchComments({ postId, text, cursor }, callerOf(user)));
const unanswered = () =>
  textsOf((cursor) =>
    lists.handleListCommentQueue({ queue: 'unanswered', cursor }, callerOf(chef)),
  );
const notes = (user) => handleListLineNotes({ postId }, callerOf(user));
const ask = (user, text, more = {}) => makeComment(user, post, text, { kind: 'question', ...more });

it('pages through 250 comments once each, while they are liked, pinned and added to', async () => {
  const made = await makeLongThread(
    post,
    Array.from({ length: 250 }, (_, n) => ({
      authorId: n === 0 ? chef.id : ana.id,
      text: `Crème no. ${n}`,
      likeCount: n % 3,
      createdAt: 1_700_000_000_000 + (n % 7),
    })),
  );
  const request = { postId, order: 'top', filter: 'all' } as const;
  const seen = await allPages(async (cursor) => {
    const { result, reads } = await countReads(() =>
      lists.handleListComments({ ...request, cursor }, callerOf(ben)),
    );
    if (cursor !== null) return result;
    expect(reads).toBeLessThanOrEqual(80);
    await db.doc(`comments/${made[3].id}`).update({ score: 99 });
    await db.doc(`comments/${result.items[0].id}`).update({ score: 0 });
    await actAs(chef, 'pin', made[6]);
    await actAs(chef, 'hide', made[9]);
    await makeComment(ben, post, 'New');
    return result;
  });
  const ids = (comments) => comments.map(({ id }) => id).sort();
  expect(ids([...seen, made[9]])).toEqual(ids(made));
  expect(await search(ben, 'CREME 2')).toHaveLength(61);
  await refused(
    lists.handleListComments({ ...request, cursor: 'x' }, callerOf(ben)),
    'invalid-input',
  );
});

it('tells an open sheet what was written, changed and removed', async () => {
  const news = (since) => handleGetThreadNews({ postId, since }, callerOf(ben));
  const [kept, hidden] = [await makeComment(ana, post, 'A'), await makeComment(ana, post, 'B')];
  const opened = await news(null);
  await actAs(chef, 'heart', kept);
  await actAs(chef, 'hide', hidden);
  await makeComment(ana, post, 'C');
  expect(await news(opened.at)).toMatchObject({
    changeCount: opened.changeCount + 3,
    commentCount: 2,
    changed: [{ text: 'C' }, { text: 'A', hearted: true }],
    goneIds: [hidden.id],
  });
});

it('tells an open sheet of a removal, however much has happened since', async () => {
  const made = await makeLongThread(post, Array(52).fill({ authorId: ana.id, text: 'Yum' }));
  const { at } = await handleGetThreadNews({ postId, since: null }, callerOf(ben));
  await actAs(chef, 'hide', made[0]);
  await Promise.all(made.slice(1).map(({ id }) => noteRecount(postId, id)));
  const { goneIds } = await handleGetThreadNews({ postId, since: at }, callerOf(ben));
  expect(goneIds).toEqual([made[0].id]);
});

describe('for cooks', () => {
  it("shows a line's one note, though another line has dozens that are better liked", async () => {
    const [knead, cook] = linesOf({ ...recipe, ingredients: [] });
    await makeLongThread(post, [
      { authorId: chef.id, text: 'A dry pan', line: cook },
      ...Array(45).fill({ authorId: chef.id, text: 'Ten minutes', line: knead, likeCount: 9 }),
    ]);
    const ofCook = (await notes(ben)).filter(({ lineId }) => lineId === 'cook');
    expect(ofCook).toMatchObject([{ answer: 'A dry pan' }]);
  });

  it("keeps a question and its answer on their step through the recipe's edits", async () => {
    const question = await ask(ana, 'Can I freeze the dough?', { lineId: 'knead' });
    await makeComment(ben, post, 'Use a hot pan', { kind: 'tip', lineId: 'cook' });
    expect(await notes(ben)).toEqual([]);
    await makeComment(chef, post, 'For a month', { repliesTo: question.id });
    expect(await textsSeenBy(ben, post, { filter: 'tip' })).toEqual(['Use a hot pan']);

    const lineShown = async (steps) => {
      await db.doc(`recipes/${recipe.id}`).update({ steps });
      return (await threadSeenBy(ben, post, { filter: 'line:knead' }))[0].line;
    };
    const [knead, cook] = recipe.steps;
    expect(await lineShown([cook, { ...knead, text: 'Knead well.' }])).toMatchObject({
      stepNumber: 2,
      text: 'Knead well.',
    });
    expect(await notes(ben)).toMatchObject([
      { lineId: 'knead', question: question.text, answer: 'For a month' },
    ]);
    expect(await lineShown([cook])).toMatchObject({ removed: true, text: knead.text });

    await handleEditComment({ postId, id: question.id, text: 'Buy my pans' }, callerOf(ana));
    expect(await notes(ben)).toMatchObject([{ question: null }]);
  });

  it('offers similar questions only once they are answered', async () => {
    const similar = (text) => handleFindAnswers({ postId, text }, callerOf(ben));
    const question = await ask(ana, 'Can I freeze the dough?');
    expect(await similar('is freezing ok')).toEqual([]);
    await makeComment(chef, post, 'For a month', { repliesTo: question.id });
    expect(await similar('is freezing ok')).toMatchObject([{ answer: 'For a month' }]);
    expect(await similar('Can I use the oven?')).toEqual([]);
    await actAs(chef, 'hide', question);
    expect(await similar('is freezing ok')).toEqual([]);
  });

  it("queues the unanswered questions of all of a creator's posts", async () => {
    const first = await ask(ana, 'How hot?');
    const second = await makeComment(ben, await makePost(chef), 'How long?', { kind: 'question' });
    await ask(chef, 'Who wants more?');
    await makeComment(ben, post, 'I wonder too', { repliesTo: first.id });
    expect(await unanswered()).toEqual(['How long?', 'How hot?']);

    const answer = await makeComment(chef, post, 'Very', { repliesTo: first.id });
    await actAs(chef, 'dismiss', second);
    expect(await unanswered()).toEqual([]);
    await actAs(chef, 'delete', answer);
    expect(await unanswered()).toEqual(['How hot?']);
  });
});

describe('a block', () => {
  it("keeps the blocked person from replying under the blocker's post", async () => {
    const comment = await makeComment(ana, post, 'Hello');
    await ask(ben, 'Why?');
    await makeBlock(chef, ben);
    await refused(makeComment(ben, post, 'Stale', { repliesTo: comment.id }), 'unavailable');
    expect(await unanswered()).toEqual([]);
    const inbox = await handleListNotifications({ cursor: null }, callerOf(chef));
    expect(inbox.items).toMatchObject([{ actors: [{ id: ana.id }] }]);
  });

  it('takes down what the creator can no longer see, whichever of them made it', async () => {
    const cy = await makeUser();
    const kept = await makeComment(cy, post, 'Lovely');
    await makeComment(ana, post, 'Rude', { repliesTo: kept.id });
    await actAs(chef, 'pin', await makeComment(ben, post, 'Cheap pans'));
    await Promise.all([makeBlock(chef, ben), makeBlock(ana, chef)]);
    await hideCommentsAcross(chef.id, cy.id);
    await Promise.all([hideCommentsAcross(chef.id, ben.id), hideCommentsAcross(ana.id, chef.id)]);
    await expect.poll(() => commentCountOf(post)).toBe(1);
    expect(await threadSeenBy(cy, post)).toMatchObject([{ text: 'Lovely', replyCount: 0 }]);
  });

  it('hides the two from each other in every list, and unlinks mentions', async () => {
    const since = Date.now();
    await refreshEntries('person', [ben.id]);
    const suggested = () => handleSuggestMentions({ text: ben.handle }, callerOf(ana));
    expect(await suggested()).toMatchObject([{ id: ben.id }]);
    const root = await makeComment(chef, post, `Thanks @${ana.handle}`);
    const reply = await makeComment(ana, post, 'Sumac!', { repliesTo: root.id });
    await makeComment(chef, post, 'Yes', { repliesTo: reply.id });
    await makeBlock(ana, ben);
    const naming = await ask(ana, `@${ben.handle} try sumac`, { lineId: 'flour' });
    await makeComment(chef, post, 'Sumac is good', { repliesTo: naming.id });

    expect(naming.mentions).toEqual([]);
    expect(await suggested()).toEqual([]);
    const asBen = callerOf(ben);
    const everything = await Promise.all([
      threadSeenBy(ben, post),
      lists.handleListReplies({ postId, parentId: root.id, cursor: null }, asBen),
      lists.handleListReplies({ postId, parentId: naming.id, cursor: null }, asBen),
      handleGetThreadNews({ postId, since }, asBen),
      handleFindAnswers({ postId, text: 'try sumac' }, asBen),
      search(ben, 'sumac'),
      notes(ben),
      handleListNotifications({ cursor: null }, asBen),
    ]);
    expect(everything[1].items).toMatchObject([{ text: 'Yes', replyTo: null }]);
    expect(JSON.stringify(everything)).not.toMatch(new RegExp(`sumac|${ana.id}`, 'i'));
    await refused(lists.handleGetComment({ postId, id: naming.id }, asBen), 'unavailable');
    await refused(makeComment(ben, post, 'Stale', { repliesTo: reply.id }), 'comment-gone');
  });
});

it("answers nothing about a post to someone outside its audience, or through another's id", async () => {
  const forFriends = await makePost(chef, { visibility: 'friends' });
  const { id } = await makeComment(chef, forFriends, 'Between us');
  const paging = { cursor: null, since: null, order: 'top', filter: 'all', group: 'like' };
  const input: any = {
    ...paging,
    postId: forFriends.id,
    id,
    parentId: id,
    commentId: id,
    text: 'us',
  };
  for (const handler of [
    lists.handleListComments,
    lists.handleListReplies,
    lists.handleGetComment,
    handleGetThreadNews,
    handleSearchComments,
    handleFindAnswers,
    handleListLineNotes,
    handleListReactors,
    handleGetPostTally,
  ]) {
    await refused(handler(input, callerOf(ana)), 'unavailable');
  }
  await refused(lists.handleGetComment({ postId, id }, callerOf(ana)), 'unavailable');
  await refused(makeComment(ana, post, 'Peek', { repliesTo: id }), 'comment-gone');
});
