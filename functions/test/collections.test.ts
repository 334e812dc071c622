import { getCollection, listCollection } from '@cooking/core/cookbook';
import { beforeEach, expect, it } from 'vitest';
import { handleListCollection, handleListShownCollections } from '../src/cookbook/shown';
import {
  allPages,
  callAs,
  callerOf,
  makeBlock,
  makeFollow,
  makePost,
  makeRecipe,
  makeUser,
} from './kit';
import { makeCollection, makeSave } from './kit/cookbook';

let owner, visitor;

beforeEach(async () => {
  [owner, visitor] = await Promise.all([makeUser(), makeUser()]);
});

const shownTo = (viewer) =>
  allPages((cursor) => handleListShownCollections({ ownerId: owner.id, cursor }, callerOf(viewer)));
const namesFor = async (viewer) => (await shownTo(viewer)).map(({ name }) => name);
const facesIn = (id) =>
  allPages((cursor) => handleListCollection({ id, cursor }, callerOf(visitor)));

it('shows each collection to its audience only, on the profile and by link', async () => {
  const ids = {};
  for (const [position, visibility] of ['private', 'friends', 'followers', 'everyone'].entries()) {
    ids[visibility] = await makeCollection(owner, visibility, { visibility, position });
  }
  ids.deleted = await makeCollection(owner, 'deleted', { visibility: 'everyone', deleted: true });
  async function expectShown(names) {
    expect(await namesFor(visitor)).toEqual(names);
    for (const [name, id] of Object.entries(ids)) {
      const answer = await facesIn(id).catch(({ code }) => code);
      expect(answer).toEqual(names.includes(name) ? [] : 'unavailable');
    }
  }
  await expectShown(['everyone']);
  await makeFollow(visitor, owner);
  await expectShown(['followers', 'everyone']);
  await makeFollow(owner, visitor);
  await expectShown(['friends', 'followers', 'everyone']);
  expect(await callAs(visitor, getCollection, { id: ids.friends })).toMatchObject({
    owner: { id: owner.id },
  });

  await makeBlock(owner, visitor);
  await expect(namesFor(visitor)).rejects.toThrow('unavailable');
  await expect(facesIn(ids.everyone)).rejects.toThrow('unavailable');
  await expect(callAs(visitor, getCollection, { id: ids.everyone })).rejects.toThrow('unavailable');
});

it('leaves out hidden recipes, their pictures and the owner’s notes', async () => {
  const [author, blocker] = await Promise.all([makeUser(), makeUser()]);
  const posted = (by, thumbPath, visibility = 'everyone') =>
    makeRecipe(by, { post: { thumbPath, visibility } });
  const [open, unsaved, ...hidden] = await Promise.all([
    posted(author, 'open.jpg'),
    posted(author, 'unsaved.jpg'),
    posted(blocker, 'blocked.jpg'),
    posted(owner, 'friends.jpg', 'friends'),
    makeRecipe(owner),
  ]);
  const id = await makeCollection(owner, 'Mixed', {
    visibility: 'everyone',
    coverId: hidden[0].id,
  });
  const mine = { collectionIds: [id], notes: ['my secret'] };
  for (const recipe of [...hidden, open]) await makeSave(owner, recipe, mine);
  await makeSave(owner, unsaved, { ...mine, saved: false });
  await makeBlock(blocker, visitor);

  const page = await callAs(visitor, listCollection, { id, cursor: null });
  expect(page.items.map((face) => face.id)).toEqual([open.id]);
  expect(JSON.stringify(await facesIn(id))).not.toContain('my secret');
  expect(await shownTo(visitor)).toEqual([{ id, name: 'Mixed', coverPath: 'open.jpg' }]);
  expect((await shownTo(author))[0].coverPath).toBe('blocked.jpg');
});

it('pages through a collection that was saved in one moment without a gap or a repeat', async () => {
  const id = await makeCollection(owner, 'Many', { visibility: 'everyone' });
  const posts = await Promise.all(Array.from({ length: 23 }, () => makePost(owner)));
  await Promise.all(
    posts.map((post) => makeSave(owner, post, { kind: 'video', savedAt: 5, collectionIds: [id] })),
  );
  const idsOf = (list) => list.map((one) => one.id).sort();
  expect(idsOf(await facesIn(id))).toEqual(idsOf(posts));
});

it('pages through many collections in order, even those that share a position', async () => {
  const made = Array.from({ length: 26 }, (_, at) => Math.floor(at / 5));
  await Promise.all(
    made.map((position) =>
      makeCollection(owner, `${position}`, { visibility: 'everyone', position }),
    ),
  );
  const shown = await shownTo(visitor);
  expect(shown.map(({ name }) => Number(name))).toEqual(made);
  expect(new Set(shown.map(({ id }) => id)).size).toBe(made.length);
});
