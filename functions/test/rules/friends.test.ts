import { conversationId } from '@cooking/core/message';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import { beforeEach, expect, it } from 'vitest';
import { arrange, clientOf, expectAllowed, expectDenied, uniqueId } from './clients';

let ana, ben, fan;
const read = (userId, path) => getDoc(doc(clientOf(userId), path));
const write = (userId, path, fields, merge = false) =>
  setDoc(doc(clientOf(userId), path), { v: 1, ...fields }, { merge });
const list = (userId, path, most = 30) =>
  getDocs(query(collection(clientOf(userId), path), limit(most)));

beforeEach(() => {
  [ana, ben, fan] = [uniqueId(), uniqueId(), uniqueId()];
  const paths = [
    ...[ana, ben, fan].map((id) => `profiles/${id}`),
    ...[`${ana}_${ben}`, `${ben}_${ana}`, `${fan}_${ana}`].map((id) => `follows/${id}`),
  ];
  return arrange(Object.fromEntries(paths.map((path) => [path, { v: 1 }])));
});

it('takes only well-formed notification settings', async () => {
  const settings = `notificationSettings/${ana}`;
  await expectAllowed(
    write(ana, settings, { offTopics: ['likes'], mutedPostIds: [ben], seenAt: Date.now() }),
  );
  for (const bad of [
    { v: 2 },
    { other: 1 },
    { seenAt: 1e15 },
    { offTopics: 'likes' },
    { mutedPostIds: Array(2001).fill('a') },
  ]) {
    await expectDenied(write(ana, settings, bad));
  }
});

it('lists a conversation to either member, 30 messages at a time', async () => {
  const messages = `conversations/${conversationId(ana, ben)}/messages`;
  for (const member of [ana, ben]) await expectAllowed(list(member, messages));
  await expectDenied(list(ana, messages, 31));
});

it('lets only friends say that they are typing, and nothing more', async () => {
  const sign = (fromId, toId) => ({ fromId, toId, token: uniqueId() });
  const path = `typing/${ana}_${ben}`;
  await expectAllowed(write(ana, path, sign(ana, ben)));
  await expectDenied(write(ana, path, { ...sign(ana, ben), token: 'words' }));
  await expectDenied(write(fan, `typing/${fan}_${ana}`, sign(fan, ana)));
});

it('shows hidden presence to nobody, and lets no heartbeat undo the hiding', async () => {
  const path = `presence/${ana}`;
  const beat = (userId, fields = {}) =>
    write(userId, path, { state: 'online', lastSeenAt: serverTimestamp(), ...fields }, true);
  await expectAllowed(read(ben, path));
  await expectAllowed(beat(ana));
  await expectAllowed(read(ben, path));
  for (const bad of [{ state: 'busy' }, { lastSeenAt: new Date(2100, 0) }, { hidden: true }]) {
    await expectDenied(beat(ana, bad));
  }

  await expectAllowed(write(ana, path, { hidden: true }));
  await expectDenied(beat(ana));
  await expectDenied(read(ben, path));
  expect((await read(ana, path)).data()).toEqual({ v: 1, hidden: true });

  await expectAllowed(write(ana, path, { hidden: false }));
  await expectAllowed(beat(ana));
  await expectAllowed(read(ben, path));
});

it('takes only a well-formed mark of the stories that one has seen', async () => {
  const at = `storyMarks/${ana}_${ben}`;
  const mark = { viewerId: ana, authorId: ben, seenUpTo: 5 };
  await expectAllowed(write(ana, at, mark));
  for (const bad of [
    { seenUpTo: 'now' },
    { viewerId: ben },
    { authorId: ana },
    { v: 2 },
    { extra: 1 },
  ]) {
    await expectDenied(write(ana, at, { ...mark, ...bad }));
  }
});
