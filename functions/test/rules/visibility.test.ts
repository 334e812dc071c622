import { maySee, VISIBILITIES } from '@cooking/core/visibility';
import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { beforeAll, describe, expect, it } from 'vitest';
import { arrange, clientOf, expectAllowed, expectDenied, isAllowed, uniqueId } from './clients';

const HOUR = 3_600_000;
const now = Date.now();
const authorId = uniqueId();

const POSTS = {
  everyone: { visibility: 'everyone' },
  followers: { visibility: 'followers' },
  friends: { visibility: 'friends' },
  story: { visibility: 'everyone', expiresAt: now + HOUR },
  friendsStory: { visibility: 'friends', expiresAt: now + HOUR },
  expired: { visibility: 'everyone', expiresAt: now - HOUR },
  uploading: { visibility: 'everyone', status: 'uploading' },
  removed: { visibility: 'everyone', status: 'removed' },
};
const NAMES = Object.keys(POSTS);

// The viewer's ties with the author, and the posts that they may see.
const CASES = [
  { viewer: 'the author', self: true, sees: NAMES },
  { viewer: 'a stranger', sees: ['everyone', 'story'] },
  { viewer: 'someone whom the author follows', followedBy: true, sees: ['everyone', 'story'] },
  { viewer: 'a follower', follows: true, sees: ['everyone', 'followers', 'story'] },
  {
    viewer: 'a friend',
    follows: true,
    followedBy: true,
    sees: ['everyone', 'followers', 'friends', 'story', 'friendsStory'],
  },
  { viewer: 'someone who blocked the author', blocks: true, sees: [] },
  { viewer: 'someone whom the author blocked', blockedBy: true, sees: [] },
  { viewer: 'a friend, just blocked', follows: true, followedBy: true, blockedBy: true, sees: [] },
];

const idOf = (name) => `${authorId}-${name}`;

beforeAll(() => {
  const documents = {
    [`profiles/${authorId}`]: { v: 1 },
    [`recipes/${idOf('private')}`]: { authorId, postId: null },
    [`recipes/${idOf('orphan')}`]: { authorId, postId: idOf('deleted') },
  };
  for (const [name, { expiresAt, ...post }] of Object.entries(POSTS)) {
    const times = { createdAt: new Date(now), expiresAt: expiresAt ? new Date(expiresAt) : null };
    documents[`posts/${idOf(name)}`] = {
      authorId,
      status: 'published',
      hasRecipe: true,
      ...post,
      ...times,
    };
    documents[`recipes/${idOf(name)}`] = { authorId, postId: idOf(name) };
  }
  return arrange(documents);
});

async function readable(client, from, names) {
  const allowed = await Promise.all(
    names.map((name) => isAllowed(getDoc(doc(client, from, idOf(name))))),
  );
  return names.filter((_, index) => allowed[index]);
}

describe.each(CASES)('$viewer', (ties) => {
  const { self = false, follows = false, followedBy = false, blocks, blockedBy, sees } = ties;
  const standing = { self, follows, followedBy, blocked: Boolean(blocks || blockedBy) };
  const viewerId = self ? authorId : uniqueId();
  const client = clientOf(viewerId);

  beforeAll(() =>
    arrange({
      ...(follows && { [`follows/${viewerId}_${authorId}`]: { v: 1 } }),
      ...(followedBy && { [`follows/${authorId}_${viewerId}`]: { v: 1 } }),
      ...(blocks && { [`blocks/${viewerId}_${authorId}`]: { v: 1 } }),
      ...(blockedBy && { [`blocks/${authorId}_${viewerId}`]: { v: 1 } }),
    }),
  );

  it('sees the same posts and recipes by core and by the rules', async () => {
    expect(NAMES.filter((name) => maySee(standing, POSTS[name], now))).toEqual(sees);
    expect(await readable(client, 'posts', NAMES)).toEqual(sees);
    expect(await readable(client, 'recipes', NAMES)).toEqual(sees);
  });

  it('sees a recipe without a post only as its author', async () => {
    expect(maySee(standing, { visibility: 'private' }, now)).toBe(self);
    const names = ['private', 'orphan'];
    expect(await readable(client, 'recipes', names)).toEqual(self ? names : []);
  });

  it('sees the profile unless there is a block', async () => {
    expect(await isAllowed(getDoc(doc(client, 'profiles', authorId)))).toBe(!standing.blocked);
  });

  it('can fill a grid with just the visibilities that they may see', async () => {
    const grid = (visibilities, ...more) =>
      getDocs(
        query(
          collection(client, 'posts'),
          where('authorId', '==', authorId),
          where('status', '==', 'published'),
          where('expiresAt', '==', null),
          where('visibility', 'in', visibilities),
          ...more,
          orderBy('createdAt', 'desc'),
          orderBy(documentId(), 'desc'),
          limit(30),
        ),
      );
    for (const asked of [1, 2, 3].map((count) => VISIBILITIES.slice(0, count))) {
      const allowed = asked.every((visibility) => sees.includes(visibility));
      expect(await isAllowed(grid(asked))).toBe(allowed);
      expect(await isAllowed(grid(asked, where('hasRecipe', '==', true)))).toBe(allowed);
    }
  });
});

it('shows nothing to the signed out', async () => {
  const nobody = clientOf(null);
  expect(await readable(nobody, 'posts', NAMES)).toEqual([]);
  expect(await readable(nobody, 'recipes', NAMES)).toEqual([]);
});

it('answers for a missing post as for a hidden one', () =>
  expectDenied(getDoc(doc(clientOf(uniqueId()), 'posts', uniqueId()))));

it('lists posts of one author only, 30 at a time', async () => {
  const posts = (...constraints) =>
    getDocs(query(collection(clientOf(authorId), 'posts'), ...constraints));
  const byMe = where('authorId', '==', authorId);
  await expectAllowed(posts(byMe, limit(30)));
  await expectDenied(posts(byMe, limit(31)));
  await expectDenied(posts(byMe));
  await expectDenied(
    posts(
      where('status', '==', 'published'),
      where('expiresAt', '==', null),
      where('visibility', '==', 'everyone'),
      limit(10),
    ),
  );
});
