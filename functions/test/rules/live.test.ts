import { CHAT_LIMIT, CHAT_PAGE, REACTION_GAP_MS, SLOW_MODE_MS } from '@cooking/core/live';
import { REACTIONS } from '@cooking/core/reaction';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { expect, it } from 'vitest';
import { gatePath, say } from '../kit/live-chat';
import { arrange, clientOf, expectAllowed, expectDenied, isAllowed, uniqueId } from './clients';

const [host, friend, fan, stranger, pest] = ['host', 'friend', 'fan', 'stranger', 'pest'].map(
  (handle) => {
    const id = uniqueId();
    return { id, handle, db: clientOf(id) };
  },
);
const audience = [friend, fan, stranger, pest];

await arrange({
  ...Object.fromEntries(
    [host, ...audience].map(({ id, handle }) => [`profiles/${id}`, { handle }]),
  ),
  ...Object.fromEntries([friend, fan, pest].map(({ id }) => [`follows/${id}_${host.id}`, {}])),
  [`follows/${host.id}_${friend.id}`]: {},
  [`blocks/${host.id}_${pest.id}`]: {},
});

async function arrangeLive(choices = {}, attending = audience) {
  const liveId = uniqueId();
  const seat = { liveId, hostId: host.id, joinedAt: new Date() };
  await arrange({
    [`lives/${liveId}`]: { hostId: host.id, visibility: 'everyone', state: 'live', ...choices },
    ...Object.fromEntries(attending.map(({ id }) => [`liveViewers/${liveId}_${id}`, seat])),
  });
  return liveId;
}

const read = (user, path) => getDoc(doc(user.db, path));
const list = (user, name, liveId, ...more) =>
  getDocs(query(collection(user.db, name), where('liveId', '==', liveId), ...more));
const readChat = (user, liveId, most = CHAT_PAGE) =>
  list(user, 'liveLines', liveId, orderBy('createdAt', 'desc'), limit(most));
const signal = (writer, liveId, from, to, choices = {}) =>
  setDoc(doc(writer.db, `liveSignals/${liveId}_${from.id}_${to.id}`), {
    ...{ v: 1, liveId, fromId: from.id, toId: to.id, callId: uniqueId(), sdp: 'v=0' },
    ...choices,
  });

it.each([
  ['everyone', [friend, fan, stranger]],
  ['followers', [friend, fan]],
  ['friends', [friend]],
])(
  'opens the video and chat of a live for %s to its audience alone',
  async (visibility, welcome) => {
    const liveId = await arrangeLive({ visibility });
    for (const user of audience) {
      const requests = [
        () => read(user, `lives/${liveId}`),
        () => read(user, `liveStills/${liveId}`),
        () => read(user, `liveSignals/${liveId}_${host.id}_${user.id}`),
        () => signal(user, liveId, user, host),
        () => readChat(user, liveId),
        () => say(user, liveId),
      ];
      for (const request of requests) {
        expect(await isAllowed(request()), `${user.handle} ${request}`).toBe(
          welcome.includes(user),
        );
      }
    }
    await expectDenied(read({ db: clientOf(null) }, `lives/${liveId}`));
  },
);

it('keeps a signal between its writer and the host, and stills to the host', async () => {
  const liveId = await arrangeLive();
  await expectAllowed(signal(host, liveId, host, fan));
  await expectAllowed(read(host, `liveSignals/${liveId}_${fan.id}_${host.id}`));
  await expectDenied(read(friend, `liveSignals/${liveId}_${host.id}_${fan.id}`));
  await expectDenied(signal(fan, liveId, host, fan));
  await expectDenied(signal(host, liveId, fan, host));
  await expectDenied(signal(fan, liveId, fan, friend));
  await expectDenied(signal(fan, liveId, fan, host, { sdp: 'a'.repeat(50_001) }));
  await expectDenied(signal(fan, await arrangeLive({ state: 'ended' }), fan, host));

  const share = (user, base64Jpeg) =>
    setDoc(doc(user.db, 'liveStills', liveId), { v: 1, base64Jpeg });
  await expectAllowed(share(host, 'AAAA'));
  await expectDenied(share(fan, 'AAAA'));
  await expectDenied(share(host, 'A'.repeat(200_001)));
});

it('takes only a well-formed line of one’s own, from someone in the live', async () => {
  const liveId = await arrangeLive({}, [fan, friend]);
  const faults = [
    { body: 'a'.repeat(CHAT_LIMIT + 1) },
    { body: ' ' },
    { authorId: friend.id, handle: friend.handle },
    { handle: host.handle },
    { kind: 'gift', body: 'trophy' },
    { kind: 'reaction', body: 'Buy my pans' },
    { createdAt: new Date(0) },
    { pinned: true },
  ];
  for (const fault of faults) await expectDenied(say(fan, liveId, fault));
  await expectDenied(say(stranger, liveId));
  await expectDenied(say(fan, await arrangeLive({ state: 'ended' })));
  await expectAllowed(say(fan, liveId, { body: '👩‍🍳'.repeat(CHAT_LIMIT) }));
  await expectAllowed(say(host, liveId, { body: 'a'.repeat(CHAT_LIMIT) }));

  const [{ ref }] = (await readChat(fan, liveId)).docs;
  await expectDenied(updateDoc(ref, { body: 'Changed' }));
  await expectDenied(deleteDoc(ref));
  await expectDenied(readChat(fan, liveId, CHAT_PAGE + 1));
});

it('holds each person to slow mode, with no way round the gate', async () => {
  const liveId = await arrangeLive();
  await expectDenied(say(fan, liveId, { gated: false }));
  await expectDenied(say(fan, liveId, { lines: 2 }));
  await expectAllowed(say(fan, liveId));
  await expectDenied(deleteDoc(doc(fan.db, gatePath(liveId, fan))));
  await expectDenied(updateDoc(doc(fan.db, gatePath(liveId, fan)), { at: new Date(0) }));
  await expect.poll(() => isAllowed(say(fan, liveId))).toBe(true);
  const { docs } = await readChat(host, liveId);
  const [second, first] = docs.map((line) => line.get('createdAt').toMillis());
  expect(second - first).toBeGreaterThanOrEqual(SLOW_MODE_MS);

  const kind = 'reaction';
  const reactedAt = (time) =>
    arrange({ [gatePath(liveId, fan, kind)]: { kind, at: new Date(time) } });
  for (const body of REACTIONS) {
    await reactedAt(Date.now() - REACTION_GAP_MS);
    await expectAllowed(say(fan, liveId, { kind, body }));
  }
  await reactedAt(Date.now() + 60_000);
  await expectDenied(say(fan, liveId, { kind, body: 'yum' }));
});

it('lets the host alone mute, for one live', async () => {
  const liveId = await arrangeLive();
  const path = `liveMutes/${liveId}_${fan.id}`;
  const mute = (user) => setDoc(doc(user.db, path), { v: 1, liveId, userId: fan.id });
  await expectDenied(mute(friend));
  await expectAllowed(mute(host));
  await expectDenied(say(fan, liveId));
  await expectDenied(say(fan, liveId, { kind: 'reaction', body: 'yum' }));
  await expectDenied(deleteDoc(doc(fan.db, path)));
  await expectAllowed(read(fan, path));
  await expectDenied(read(friend, path));
  await expectAllowed(say(friend, liveId));
  await expectAllowed(say(fan, await arrangeLive()));
});

it('refuses the whole chat to one who shares the live with someone across a block', async () => {
  const [apart, together] = [await arrangeLive(), await arrangeLive()];
  await arrange({
    [`circles/${stranger.id}`]: { blockedIds: [fan.id] },
    [`liveGuests/${apart}`]: { userIds: [stranger.id, friend.id] },
    [`liveGuests/${together}`]: { userIds: [stranger.id, friend.id, fan.id] },
  });
  await expectAllowed(readChat(stranger, apart));
  await expectDenied(readChat(stranger, together));
  await expectAllowed(readChat(friend, together));
});
