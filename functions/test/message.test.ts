import { conversationId, sendMessage } from '@cooking/core/message';
import { expect, it } from 'vitest';
import { handleListThreads, handleListUnreadThreads, handleMarkRead } from '../src/message/threads';
import { allPages, callAs, callerOf, db, makeBlock, makeFollow, makeUser, uniqueId } from './kit';
import { makeFriends, makeMessage } from './kit/inbox';

const threadsOf = (user) => allPages((cursor) => handleListThreads({ cursor }, callerOf(user)));
const unreadOf = (user) => handleListUnreadThreads(null, callerOf(user));
const closed = { code: 'thread-closed' };

it('stores each message once, at a time of its own', async () => {
  const [ana, ben] = await makeFriends('Ana', 'Ben');
  const id = uniqueId();
  await Promise.all([
    makeMessage(ana, ben, 'Soup?', { id }),
    makeMessage(ana, ben, 'Soup?', { id }),
    makeMessage(ben, ana, 'Yes'),
  ]);
  const { docs } = await db
    .collection(`conversations/${conversationId(ana.id, ben.id)}/messages`)
    .get();
  expect(docs).toHaveLength(2);
  expect(docs[0].get('createdAt')).not.toEqual(docs[1].get('createdAt'));
  await makeMessage(ben, ana, 'At eight');
  expect(await threadsOf(ana)).toMatchObject([
    { id: ben.id, latest: { text: 'At eight' }, unread: true },
  ]);
  await expect(makeMessage(ben, ana, 'Mine now', { id })).rejects.toMatchObject({
    code: 'not-allowed',
  });
});

it('marks as read only what was read, whatever order the marks come in', async () => {
  const [ana, ben] = await makeFriends('Ana', 'Ben');
  const read = (upTo) => handleMarkRead({ friendId: ana.id, upTo }, callerOf(ben));
  await read(1);
  const first = await makeMessage(ana, ben, 'One');
  await makeMessage(ana, ben, 'Two');
  await read(first.createdAt);
  expect([(await unreadOf(ben)).length, (await unreadOf(ana)).length]).toEqual([1, 0]);
  await read(Date.now() + 60_000);
  await read(first.createdAt);
  expect(await unreadOf(ben)).toEqual([]);
  const third = await makeMessage(ana, ben, 'Three');
  expect(await unreadOf(ben)).toHaveLength(1);
  await read(third.createdAt);
  expect(await unreadOf(ben)).toEqual([]);
});

it('lets only friends write, and a block closes the thread for both', async () => {
  const [[ana, ben], fan] = await Promise.all([makeFriends('Ana', 'Ben'), makeUser()]);
  await makeFollow(fan, ana);
  const { id } = await makeMessage(ben, ana, 'Hello');
  await makeBlock(ana, ben);
  for (const [from, to] of [
    [ana, ben],
    [ben, ana],
    [fan, ana],
    [ana, fan],
    [ana, ana],
  ]) {
    await expect(makeMessage(from, to, 'Hello?')).rejects.toMatchObject(closed);
  }
  expect([await threadsOf(ana), await threadsOf(ben), await unreadOf(ana)]).toEqual([[], [], []]);
  expect(await makeMessage(ben, ana, 'Hello', { id })).toMatchObject({ id });
});

it('refuses an empty or overlong message, and another’s photo', async () => {
  const [ana, ben] = await makeFriends('Ana', 'Ben');
  const send = (text, photoPath = null) =>
    callAs(ana, sendMessage, { id: uniqueId(), friendId: ben.id, text, photoPath, subject: null });
  expect((await send('👩🏽‍🍳'.repeat(2000))).senderId).toBe(ana.id);
  for (const text of [' \n', '👩🏽‍🍳'.repeat(2001)]) {
    await expect(send(text)).rejects.toMatchObject({ code: 'invalid-input' });
  }
  await expect(send('', `${ben.id}/${uniqueId()}.jpg`)).rejects.toMatchObject({
    code: 'not-allowed',
  });
});
