import { getSetAside, searchCatalogue, searchDoubtful } from '@cooking/core/search';
import { expect, it } from 'vitest';
import { appendChanges } from '../src/catalogue/change-log';
import { revisionsOf } from '../src/catalogue/sources';
import { handleDoubtful, handleSetAside } from '../src/search/handlers';
import {
  allPages,
  callAs,
  callerOf,
  countReads,
  db,
  makeBlock,
  makeFollow,
  makeRecipe,
  makeUser,
} from './kit';
import { ingredientLines } from './kit/cookbook';

const MOST_READS = 60;

const post = (author, title, line, choices = {}) =>
  makeRecipe(author, { title, ingredients: ingredientLines('1 leek', line), post: choices });

it('counts the doubtful exactly and names their lines, within the reads of a page', async () => {
  const [viewer, ...authors] = await Promise.all(Array.from({ length: 11 }, () => makeUser()));
  for (const author of authors)
    await makeFollow(viewer, author).then(() => makeFollow(author, viewer));
  await db.doc(`searchLists/${viewer.id}`).set({ v: 1, avoidedFoods: ['all nuts'] });
  const made = await Promise.all([
    ...Array.from({ length: 35 }, (_, at) => post(authors[at % 10], 'Odd stew', '1 zorblat')),
    ...authors
      .slice(0, 5)
      .map((author) => post(author, 'Odd stew', '1 zorblat', { visibility: 'friends' })),
  ]);
  const [plain] = await Promise.all([
    post(authors[0], 'Plain stew', 'salt'),
    post(authors[0], 'Stew', '3 walnuts'),
  ]);
  const request = {
    query: { text: 'stew', creators: authors.map(({ id }) => id) },
    group: 'recipes',
  };

  expect(await callAs(viewer, searchCatalogue, request)).toMatchObject({
    refuses: true,
    items: [{ id: plain.postId }],
  });
  expect(await callAs(viewer, getSetAside, request)).toMatchObject({
    count: 40,
    more: false,
    avoidedInDoubt: true,
    heldBack: {
      title: 'Stew',
      findings: expect.arrayContaining([expect.objectContaining({ verdict: 'contains' })]),
    },
  });
  const doubtful = await allPages((cursor) =>
    callAs(viewer, searchDoubtful, { ...request, cursor }),
  );
  expect(doubtful.map(({ id }) => id).sort()).toEqual(made.map(({ postId }) => postId).sort());
  expect(doubtful[0].findings[0].evidence).toMatchObject([{ text: '1 zorblat' }]);

  const asked = searchDoubtful.input.parse(request);
  for (const handle of [handleSetAside, handleDoubtful]) {
    // Triggers may still be logging changes, which each cost a read.
    await expect
      .poll(async () => (await countReads(() => handle(asked, callerOf(viewer)))).reads)
      .toBeLessThanOrEqual(MOST_READS);
  }
  await expect(callAs(null, getSetAside, request)).rejects.toThrow('signed-out');
  await expect(callAs(viewer, searchDoubtful, { ...request, cursor: 'x' })).rejects.toThrow(
    'invalid-input',
  );
});

it.each([
  ['deleted', ({ stored }) => stored.delete()],
  ['removed', ({ stored }) => stored.update({ status: 'removed' })],
  ['for friends now', ({ stored }) => stored.update({ visibility: 'friends' })],
  ['without its recipe now', ({ stored }) => stored.update({ recipe: null, hasRecipe: false })],
  ['by someone who blocked the viewer', ({ author, viewer }) => makeBlock(author, viewer)],
  ['by someone who is gone', ({ author }) => db.doc(`profiles/${author.id}`).delete()],
])('neither counts nor names a post that is %s, though the index still has it', async (_, hide) => {
  const [author, other, viewer] = await Promise.all([makeUser(), makeUser(), makeUser()]);
  const [, ...made] = await Promise.all([
    post(other, 'Odd stew', '1 zorblat'),
    post(author, 'Odd stew', '1 zorblat'),
    post(author, 'Stew', '3 walnuts'),
  ]);
  const posts = made.map(({ postId }) => db.doc(`posts/${postId}`));
  // Dated ahead, so that no trigger can bring the index up to date.
  const revisions = await revisionsOf('post', await db.getAll(...posts));
  await appendChanges(revisions.map((one) => ({ ...one, readAt: one.readAt + 60_000 })));
  const query = { text: 'stew', without: ['walnut'], creators: [author.id, other.id] };
  const setAside = () =>
    handleSetAside(getSetAside.input.parse({ query, group: 'recipes' }), callerOf(viewer));
  expect(await setAside()).toMatchObject({ count: 2, heldBack: { title: 'Stew' } });
  for (const stored of posts) await hide({ stored, author, viewer });
  expect(await setAside()).toMatchObject({ count: 1, heldBack: null });
  await appendChanges(
    revisions.map((one) => ({ ...one, readAt: one.readAt + 60_001, entry: null })),
  );
});
