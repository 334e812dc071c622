import { expect, it } from 'vitest';
import { eraseInboxOf } from '../src/notification/erase-inbox';
import { handleSendReport } from '../src/report/reports';
import { eraseSharesOfPost, handleCountShare } from '../src/share/count';
import { handleGetPreview } from '../src/share/preview';
import { callerOf, db, makeBlock, makePost, makeRecipe, makeUser, stored, uniqueId } from './kit';
import { makeComment } from './kit/engagement';
import { makeFriends, makeMessage, makePeople } from './kit/inbox';

const sharesOf = async (postId) => (await stored(`posts/${postId}`)).shareCount;
const share = (user, type, id) => handleCountShare({ type, id }, callerOf(user));
const report = (user, targetType, targetId, reason = 'spam') =>
  handleSendReport({ targetType, targetId, reason, details: '' }, callerOf(user));
const rowsWith = async (name, field, value) =>
  (await db.collection(name).where(field, '==', value).get()).docs.map((row) => row.data());

it('counts a share once for a person and a post, by whichever way it went', async () => {
  const [[chef, fan], stranger] = await Promise.all([makeFriends('Chef', 'Fan'), makeUser()]);
  const { id, postId } = await makeRecipe(chef, { post: { visibility: 'friends' } });
  await Promise.all([
    share(fan, 'post', postId),
    share(fan, 'recipe', id),
    share(stranger, 'post', postId),
  ]);
  expect(await sharesOf(postId)).toBe(1);
  await makeMessage(chef, fan, '', { subject: { type: 'recipe', id } });
  expect(await sharesOf(postId)).toBe(2);

  await db.doc(`posts/${postId}`).delete();
  await eraseSharesOfPost(postId);
  await share(fan, 'post', postId);
  expect([await stored(`posts/${postId}`), await rowsWith('shares', 'postId', postId)]).toEqual([
    undefined,
    [],
  ]);
});

it('previews each kind of thing only to its audience', async () => {
  const [[chef, fan], stranger] = await Promise.all([makeFriends('Chef', 'Fan'), makeUser()]);
  const { id, postId, title } = await makeRecipe(chef, { post: { visibility: 'friends' } });
  const comment = await makeComment(chef, { id: postId }, 'Rest it well');
  const shelf = db.doc(`collections/${uniqueId()}`);
  await shelf.set({
    v: 1,
    ownerId: chef.id,
    name: 'Breads',
    visibility: 'friends',
    coverId: null,
    position: 0,
    deleted: false,
  });
  const subjects = [
    { type: 'post', id: postId },
    { type: 'recipe', id },
    { type: 'comment', id: comment.id, postId },
    { type: 'collection', id: shelf.id },
    { type: 'profile', id: chef.id },
  ] as const;
  const seenBy = (user) =>
    Promise.all(
      subjects.map((subject) =>
        handleGetPreview(subject, callerOf(user)).then(
          (preview) => preview.title,
          ({ code }) => code,
        ),
      ),
    );
  expect(await seenBy(fan)).toEqual([title, title, 'Rest it well', 'Breads', 'Chef']);
  expect(await seenBy(stranger)).toEqual([...Array(4).fill('unavailable'), 'Chef']);
  await makeBlock(chef, fan);
  expect(await seenBy(fan)).toEqual(Array(5).fill('unavailable'));
});

it('keeps one report for a person and a target, even from someone blocked', async () => {
  const [chef, fan] = await makePeople('Chef', 'Fan');
  const post = await makePost(chef);
  const comment = await makeComment(chef, post, 'Buy my pans');
  const live = db.doc(`lives/${uniqueId()}`);
  await Promise.all([live.set({ hostId: chef.id, title: 'Pan sale' }), makeBlock(chef, fan)]);
  const targets = { comment, live, post, user: chef };
  for (const [type, { id }] of Object.entries(targets)) {
    await report(fan, type, id);
    await report(fan, type, id, 'hate');
  }
  await Promise.all([live.delete(), report(fan, 'post', uniqueId())]);
  expect(await rowsWith('reports', 'reporterId', fan.id)).toMatchObject(
    ['Buy my pans', 'Pan sale', post.caption, 'Chef'].map((excerpt) => ({
      excerpt,
      ownerId: chef.id,
      reason: 'spam',
      status: 'open',
    })),
  );
  await expect(report(chef, 'post', post.id)).rejects.toMatchObject({ code: 'not-allowed' });
});

it('erases all that one person left in inboxes, twice over without harm', async () => {
  const [gone, chef] = await makeFriends('Gone', 'Chef');
  const post = await makePost(chef);
  await makeComment(gone, post, 'Bye');
  await makeMessage(gone, chef, 'Bye', { subject: { type: 'post', id: post.id } });
  await Promise.all([
    share(chef, 'post', post.id),
    report(gone, 'user', chef.id),
    report(chef, 'user', gone.id),
  ]);
  await eraseInboxOf(gone.id);
  await eraseInboxOf(gone.id);
  const conversation = db.doc(`conversations/${[gone.id, chef.id].sort().join('_')}`);
  expect([(await conversation.get()).exists, await conversation.listCollections()]).toEqual([
    false,
    [],
  ]);
  expect(await rowsWith('notices', 'postId', post.id)).toEqual([]);
  for (const { id } of [gone, chef]) expect(await rowsWith('reports', 'ownerId', id)).toEqual([]);
  expect(await sharesOf(post.id)).toBe(1);
});
