import { Timestamp } from 'firebase-admin/firestore';
import { expect, it } from 'vitest';
import { refreshEntries } from '../src/catalogue/refresh';
import { FRIENDS_A_PAGE, handleListFriends } from '../src/presence/friends';
import { allPages, callerOf, db, makeBlock, makeFollow, makeUser } from './kit';
import { makeFriends } from './kit/inbox';

const pageOf = (me, cursor = null, text = '') => handleListFriends({ text, cursor }, callerOf(me));
const namesOf = (people) => [...new Set(people.map(({ displayName }) => displayName))];

function beat({ id: userId }, state, agoMs = 0) {
  const lastSeenAt = Timestamp.fromMillis(Date.now() - agoMs);
  return db.doc(`presence/${userId}`).set({ v: 1, userId, state, lastSeenAt });
}

it('lists mutual follows, online first, and tells nothing of one who hides', async () => {
  const [me, hidden, stopped, away, online, blocker] = await makeFriends(
    'Me',
    'Hidden',
    'Stopped',
    'Away',
    'Online',
    'Blocker',
  );
  await Promise.all([
    db.doc(`presence/${hidden.id}`).set({ v: 1, hidden: true }),
    beat(stopped, 'online', 180_000),
    beat(away, 'away'),
    beat(online, 'online'),
    makeBlock(blocker, me),
    makeFollow(me, await makeUser()),
  ]);
  const { items } = await pageOf(me);
  expect(namesOf(items)).toEqual(['Online', 'Away', 'Hidden', 'Stopped']);
  expect(items[2].presence).toEqual({ state: 'offline', lastSeenAt: null });
});

it('pages many friends with the present first, misses none who arrives meanwhile, and finds by name', async () => {
  const cooks = Array.from({ length: FRIENDS_A_PAGE }, (_, at) => `Cook ${10 + at}`);
  const [me, zoe, yann, ...others] = await makeFriends('Me', 'Zoé', 'Yann', ...cooks);
  await refreshEntries(
    'person',
    [zoe, yann, ...others].map(({ id }) => id),
  );
  await beat(zoe, 'away');

  const first = await pageOf(me);
  expect(namesOf(first.items)).toEqual(['Zoé', ...cooks.slice(0, -1)]);
  await beat(yann, 'online');
  const rest = await allPages((cursor) => pageOf(me, cursor ?? first.next));
  expect(namesOf([...first.items, ...rest]).sort()).toEqual([...cooks, 'Yann', 'Zoé']);
  expect(namesOf((await pageOf(me, null, 'zoe')).items)).toEqual(['Zoé']);
});

it('lists friends by name alone without reading any presence', async () => {
  const cooks = Array.from({ length: FRIENDS_A_PAGE + 1 }, (_, at) => `Cook ${10 + at}`);
  const [me, ...friends] = await makeFriends('Me', ...cooks);
  await refreshEntries(
    'person',
    friends.map(({ id }) => id),
  );
  await Promise.all([beat(friends[1], 'online'), beat(friends.at(-1), 'online')]);
  const listed = await allPages((cursor) =>
    handleListFriends({ text: '', namesOnly: true, cursor }, callerOf(me)),
  );
  expect(listed).toMatchObject(
    cooks.map((displayName) => ({ displayName, presence: { lastSeenAt: null } })),
  );
});
