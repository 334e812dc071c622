import { APP_VERSION } from '@cooking/core/contract';
import { syncCookbook } from '@cooking/core/cookbook';
import { detailsOf, editPost } from '@cooking/core/publishing';
import { deleteRecipe, editRecipe, getRecipe, saveRecipe } from '@cooking/core/recipe';
import { editOf, withOtherVersion } from '@cooking/core/recipe-merge';
import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { api } from '../../dev/functions';
import { mediaStore } from '../src/media/configured-store';
import { callAs, db, makePost, makeRecipe, makeUser, stored, uniqueId } from './kit';
import { makePicture, makeSave } from './kit/cookbook';

let author, reader;
beforeAll(async () => {
  [author, reader] = await Promise.all([makeUser(), makeUser()]);
});

const edit = (base, changes) => editOf(uniqueId(), base, { ...base, ...changes });
const send = ({ id }, ...edits) => callAs(author, editRecipe, { id, edits });
const open = ({ id }, user = author) => callAs(user, getRecipe, { id });
const synced = async ({ id }, user) =>
  (await callAs(user, syncCookbook, { cursor: null })).entries.find(({ entry }) => entry.id === id);

describe('edits from two devices', () => {
  it('both land when they come at once, and a repeat undoes nothing', async () => {
    const recipe = await makeRecipe(author);
    const [titled, timed] = [edit(recipe, { title: 'Naan' }), edit(recipe, { totalMinutes: 40 })];
    await Promise.all([send(recipe, titled), send(recipe, timed), send(recipe, titled)]);
    const both = (await open(recipe)).recipe;
    expect(both).toMatchObject({ title: 'Naan', totalMinutes: 40 });

    await send(recipe, edit(both, { title: recipe.title }));
    await send(recipe, titled, edit({ ...recipe, title: 'Naan' }, { servings: 2 }));
    expect(await open(recipe)).toMatchObject({
      recipe: { title: recipe.title, servings: 2 },
      conflicts: [],
    });
  });

  it('leave both versions to the author alone, and both photos until one is chosen', async () => {
    const recipe = await makeRecipe(author, { post: {} });
    const [first, second] = await Promise.all([makePicture(author), makePicture(author)]);
    await makeSave(reader, recipe);
    await send(recipe, edit(recipe, { title: 'Private thought', photoPath: first }));
    await send(recipe, edit(recipe, { title: 'Naan', photoPath: second }));

    const mine = await open(recipe);
    expect(mine.conflicts.map(({ other }) => other)).toEqual([
      { title: 'Private thought' },
      { photoPath: first },
    ]);
    expect((await synced(recipe, author)).content.conflicts).toEqual(mine.conflicts);
    const theirs = [open(recipe, reader), synced(recipe, reader), stored(`recipes/${recipe.id}`)];
    expect(JSON.stringify(await Promise.all(theirs))).not.toMatch(/Private thought|conflict/);

    const chosen = edit(mine.recipe, withOtherVersion(mine.recipe, mine.conflicts[1]));
    await send(recipe, { ...chosen, decidedIds: mine.conflicts.map(({ id }) => id) });
    expect(await open(recipe)).toMatchObject({
      recipe: { title: 'Naan', photoPath: first },
      conflicts: [],
    });
    expect(await mediaStore().sizeOf(first)).toBeGreaterThan(0);
    expect(await mediaStore().sizeOf(second)).toBeNull();
  });

  it('bring back a deleted recipe only if the deletion came first', async () => {
    const recipe = await makeRecipe(author);
    const early = edit(recipe, { title: 'Naan' });
    await send(recipe, early);
    await callAs(author, deleteRecipe, recipe);
    await send(recipe, early);
    expect(await stored(`recipes/${recipe.id}`)).toBeUndefined();
    await send(recipe, edit(recipe, { title: 'Roti' }));
    expect(await stored(`recipes/${recipe.id}`)).toMatchObject({ title: 'Roti', postId: null });
    await expect(
      callAs(reader, editRecipe, { id: recipe.id, edits: [edit(recipe, { title: 'Mine' })] }),
    ).rejects.toThrow('not-allowed');
  });
});

describe('an older app', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('erases no field of a recipe that it does not name', async () => {
    const { moreCuisines, ...known } = await makeRecipe(author, {
      cuisine: 'indian',
      moreCuisines: ['persian'],
    });
    await db.doc(`recipes/${known.id}`).update({ fromTheFuture: true });
    await callAs(author, saveRecipe, { id: known.id, content: { ...known, title: 'Naan' } });
    expect(await stored(`recipes/${known.id}`)).toMatchObject({
      title: 'Naan',
      moreCuisines,
      fromTheFuture: true,
    });
  });

  it('changes only the details of a post that its author changed', async () => {
    const { id } = await makePost(author, {
      cuisine: 'thai',
      diets: ['vegan'],
      visibility: 'friends',
    });
    const seen = { cuisine: null, diets: [], visibility: 'everyone' };
    const before = { ...detailsOf(await stored(`posts/${id}`)), ...seen };
    const details = { ...before, caption: 'Better words', diets: ['halal'] };
    await callAs(author, editPost, { id, details, before });
    expect(await stored(`posts/${id}`)).toMatchObject({
      caption: 'Better words',
      cuisine: 'thai',
      diets: ['vegan', 'halal'],
      visibility: 'friends',
    });
  });

  it('is turned away once the operator says so, by an answer that is no refusal', async () => {
    const ask = (path) =>
      api.run({ auth: { uid: author.id }, data: null, rawRequest: { path, headers: {} } });
    expect(await ask('/checkAppVersion')).toBeNull();
    vi.stubEnv('OLDEST_APP_VERSION', APP_VERSION);
    expect(await ask(`/${APP_VERSION}/checkAppVersion`)).toBeNull();
    for (const path of ['/checkAppVersion', '/0.1.9/longSinceRemoved']) {
      const { code, details } = await ask(path).catch((error) => error);
      expect([code, details]).toEqual(['failed-precondition', { oldestAppVersion: APP_VERSION }]);
    }
  });
});
