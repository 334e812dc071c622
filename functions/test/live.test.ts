import { HOST_TIMEOUT_MS, SEATS, VIEWER_TIMEOUT_MS } from '@cooking/core/live';
import { Timestamp } from 'firebase-admin/firestore';
import { createHmac } from 'node:crypto';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { handleAttendLive } from '../src/live/attend';
import { handleListLiveChat } from '../src/live/chat';
import { closeAbandonedLives, handleEndLive } from '../src/live/close';
import { eraseLivesOf } from '../src/live/erase';
import { handleHostLive } from '../src/live/host';
import { iceFor } from '../src/live/ice';
import { handleGetLive, handleListLives } from '../src/live/lists';
import { handleStartLive } from '../src/live/start';
import { deleteAll } from '../src/shared/documents';
import { callerOf, db, makeBlock, makeFollow, makeUser, stored, uniqueId } from './kit';
import { attend, beatOf, leave, makeBattle, makeLive, setTime } from './kit/live';
import { makeCreator } from './kit/money';

beforeEach(() => void vi.stubEnv('FUNCTIONS_EMULATOR', 'true'));
afterEach(() => void vi.unstubAllEnvs());

const people = (count) => Promise.all(Array.from({ length: count }, () => makeUser()));
const codeOf = (request) => request.then(() => 'allowed').catch((error) => error.code ?? error);
const start = (host, id = uniqueId()) =>
  handleStartLive({ id, title: 'Soup', tags: [], visibility: 'everyone' }, callerOf(host));
const beat = (live, choices?) =>
  handleHostLive(beatOf(live, live.host, choices), callerOf(live.host));
const listed = async (user, hostId, now?) =>
  (await handleListLives({ hostId }, callerOf(user, now))).lives.map(({ id }) => id);
const rowsWith = async (name, field, value) =>
  (await db.collection(name).where(field, '==', value).get()).docs.map((row) => row.data());
const say = (live, { id: authorId, handle }, body) =>
  db
    .collection('liveLines')
    .add({ liveId: live.id, authorId, handle, kind: 'text', body, createdAt: Timestamp.now() });

it('lets only an adult creator with a follower go live, and says why not', async () => {
  const birthDate = `${new Date().getFullYear() - 16}-01-01`;
  const hosts = await Promise.all([
    makeCreator({ account: { birthDate } }),
    makeCreator({ isCreator: false }),
    makeCreator({}, 0),
    makeCreator(),
  ]);
  expect(await Promise.all(hosts.map((host) => codeOf(start(host))))).toEqual([
    'host-under-age',
    'host-not-creator',
    'host-without-followers',
    'allowed',
  ]);
});

it('uses only the relay when deployed, and refuses without one', async () => {
  const host = await makeCreator();
  expect(iceFor(callerOf(host))).toEqual({ iceTransportPolicy: 'all', iceServers: [] });
  vi.stubEnv('FUNCTIONS_EMULATOR', '');
  expect(await codeOf(start(host))).toBe('no-relay');

  const urls = ['turn:relay.invalid:3478', 'turns:relay.invalid:443'];
  vi.stubEnv('TURN_URLS', urls.join(', ')).stubEnv('TURN_SECRET', 'shared');
  const username = `43201:${host.id}`;
  const credential = createHmac('sha1', 'shared').update(username).digest('base64');
  expect(iceFor(callerOf(host, 1000))).toEqual({
    iceTransportPolicy: 'relay',
    iceServers: [{ urls, username, credential }],
  });
});

it('gives a host one live, on one device, which shows once the camera is on', async () => {
  const [host, other] = await Promise.all([makeCreator(), makeCreator()]);
  const first = await makeLive(host);
  const second = { id: uniqueId(), host };
  await start(host, second.id);
  await start(host, first.id);
  expect(await stored(`lives/${first.id}`)).toMatchObject({ state: 'ended' });
  expect(await listed(other, host.id)).toEqual([]);
  await beat(second);
  expect(await listed(other, host.id)).toEqual([second.id]);

  await beat(second, { visitId: 'tablet' });
  expect(await codeOf(beat(second, { arriving: false }))).toBe('live-elsewhere');
  expect(await codeOf(beat({ ...second, host: other }))).toBe('unavailable');
  expect(await codeOf(start(other, second.id))).toBe('not-allowed');
  expect(await codeOf(handleEndLive({ liveId: second.id }, callerOf(other)))).toBe('unavailable');
});

it('tells, lists and admits only those who may see a live', async () => {
  const [host, audience] = await Promise.all([makeCreator(), people(4)]);
  const [friend, follower, stranger, blocker] = audience;
  for (const user of [friend, follower, blocker]) await makeFollow(user, host);
  await makeFollow(host, friend);
  await makeBlock(blocker, host);
  const cases = {
    everyone: [friend, follower, stranger],
    followers: [friend, follower],
    friends: [friend],
  };
  for (const [visibility, welcome] of Object.entries(cases)) {
    const live = await makeLive(host, { visibility });
    const told = (await rowsWith('notices', 'subjectId', live.id)).map((row) => row.recipientId);
    for (const user of audience) {
      const [caller, isWelcome] = [callerOf(user), welcome.includes(user)];
      const requests = [
        handleGetLive({ liveId: live.id }, caller),
        handleAttendLive(beatOf(live, user), caller),
        handleListLiveChat({ liveId: live.id, since: 0 }, caller),
      ];
      expect(await Promise.all(requests.map(codeOf))).toEqual(
        Array(3).fill(isWelcome ? 'allowed' : 'unavailable'),
      );
      expect(await listed(user, host.id)).toEqual(isWelcome ? [live.id] : []);
      expect(told.includes(user.id)).toBe(isWelcome && user !== stranger);
      if (!isWelcome) expect(await listed(user, null)).not.toContain(live.id);
    }
  }
});

it('lists a followed cook first, however many others are live', async () => {
  const [host, fan] = await Promise.all([makeCreator(), makeUser()]);
  await makeFollow(fan, host);
  const live = await makeLive(host);
  const crowd = Array.from({ length: 30 }, () => db.doc(`liveRooms/${uniqueId()}`));
  const expiresAt = Timestamp.fromMillis(Date.now() + HOST_TIMEOUT_MS);
  await Promise.all(crowd.map((room) => room.set({ hostId: uniqueId(), expiresAt })));
  expect((await listed(fan, null))[0]).toBe(live.id);
  await deleteAll(crowd);
});

it('goes on telling followers from where the last beat stopped', async () => {
  const [host, fans] = await Promise.all([makeCreator(), people(2)]);
  const live = await makeLive(host);
  for (const fan of fans) await makeFollow(fan, host);
  const [first, second] = fans.map(({ id }) => id).sort();
  await db.doc(`liveRooms/${live.id}`).update({ announcedUpTo: `${first}_${host.id}` });
  await beat(live);
  expect(await rowsWith('notices', 'subjectId', live.id)).toMatchObject([{ recipientId: second }]);
  expect(await stored(`liveRooms/${live.id}`)).toMatchObject({ announcedUpTo: null });
});

it('moves the line up when a seated viewer leaves, vanishes or is blocked', async () => {
  const [host, crowd] = await Promise.all([makeCreator(), people(SEATS + 3)]);
  const live = await makeLive(host);
  const placeOf = async (user) =>
    (await handleAttendLive(beatOf(live, user), callerOf(user))).place;
  const places = [];
  for (const user of crowd) places.push(await placeOf(user));
  expect(places).toEqual([...Array(SEATS).fill(0), 1, 2, 3]);

  const [leaver, ghost, pest, roamer] = crowd;
  await leave(live, leaver);
  expect(await placeOf(crowd.at(-1))).toBe(2);
  await setTime(`liveViewers/${live.id}_${ghost.id}`, 'seenAt', -VIEWER_TIMEOUT_MS);
  await makeBlock(host, pest);
  await attend(live, roamer, { visitId: 'tablet' });
  expect(await codeOf(attend(live, roamer, { arriving: false }))).toBe('live-elsewhere');
  await leave(live, roamer);
  await beat(live);
  expect(await placeOf(crowd.at(-1))).toBe(0);
  expect(await stored(`lives/${live.id}`)).toMatchObject({ viewerCount: SEATS });
});

it('keeps two people across a block out of each other’s chat', async () => {
  const [host, [ana, ben]] = await Promise.all([makeCreator(), people(2)]);
  const live = await makeLive(host);
  await Promise.all([say(live, host, 'host'), say(live, ana, 'ana'), say(live, ben, 'ben')]);
  await makeBlock(ana, ben);
  const heardBy = async (user, since = 0) => {
    const { lines } = await handleListLiveChat({ liveId: live.id, since }, callerOf(user));
    return lines.map(({ body }) => body).sort();
  };
  expect(await heardBy(ana)).toEqual(['ana', 'host']);
  expect(await heardBy(ben)).toEqual(['ben', 'host']);
  expect(await heardBy(host)).toEqual(['ana', 'ben', 'host']);
  expect(await heardBy(host, Date.now() + 1)).toEqual([]);
});

it('ends the live of a host who vanishes, whether a viewer or the sweep finds it', async () => {
  const [fan, ...hosts] = await Promise.all([makeUser(), makeCreator(), makeCreator()]);
  await makeFollow(fan, hosts[0]);
  const [watched, unwatched] = await Promise.all(hosts.map((host) => makeLive(host)));
  await Promise.all([beat(watched), attend(watched, fan), say(watched, fan, 'Hello?')]);
  const later = Date.now() + HOST_TIMEOUT_MS;
  expect(await listed(fan, hosts[0].id, later)).toEqual([]);
  const lateBeat = handleAttendLive(beatOf(watched, fan), callerOf(fan, later));
  expect(await codeOf(lateBeat)).toBe('live-ended');
  expect(await rowsWith('notifications', 'subjectId', watched.id)).toEqual([]);
  for (const name of ['liveViewers', 'liveLines']) {
    expect(await rowsWith(name, 'liveId', watched.id)).toEqual([]);
  }

  await setTime(`liveRooms/${unwatched.id}`, 'expiresAt', -1);
  await closeAbandonedLives(Date.now());
  for (const live of [watched, unwatched]) {
    expect(await stored(`lives/${live.id}`)).toMatchObject({ state: 'ended', viewerCount: 0 });
    expect(await codeOf(beat(live))).toBe('live-ended');
  }
});

it('erases a person’s lives and what they left in others’', async () => {
  const [leaver, other] = await Promise.all([makeCreator(), makeCreator()]);
  const [own, theirs] = await Promise.all([makeLive(leaver), makeLive(other)]);
  const battleId = await makeBattle(own, theirs);
  const signal = db.doc(`liveSignals/${theirs.id}_${leaver.id}_${other.id}`);
  await signal.set({ liveId: theirs.id, fromId: leaver.id, toId: other.id });
  await Promise.all([attend(theirs, leaver), say(theirs, leaver, 'Bye'), say(theirs, other, 'Hi')]);

  await eraseLivesOf(leaver.id, Date.now());
  await eraseLivesOf(leaver.id, Date.now());
  const seat = `liveViewers/${theirs.id}_${leaver.id}`;
  for (const path of [`lives/${own.id}`, `battles/${battleId}`, signal.path, seat]) {
    expect(await stored(path)).toBeUndefined();
  }
  expect(await rowsWith('liveLines', 'liveId', theirs.id)).toMatchObject([{ body: 'Hi' }]);
  expect(await stored(`liveGuests/${theirs.id}`)).toMatchObject({ userIds: [] });
  expect(await stored(`lives/${theirs.id}`)).toMatchObject({ state: 'live', scoring: null });
});
