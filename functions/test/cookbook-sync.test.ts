import { hasUnseenChanges, itemOf } from '@cooking/core/cookbook';
import { recipeContentSchema } from '@cooking/core/recipe';
import { Timestamp } from 'firebase-admin/firestore';
import { beforeEach, describe, expect, it } from 'vitest';
import { entryOf } from '../src/cookbook/entries';
import { handleImportRecipes } from '../src/cookbook/import-recipes';
import { handleEditEntries, settleEntries } from '../src/cookbook/saves';
import { handleSyncCookbook, SYNC_PAGE_SIZE } from '../src/cookbook/sync';
import { handleDeleteRecipe } from '../src/recipe/delete-recipe';
import { handleSaveRecipe } from '../src/recipe/save-recipe';
import {
  callerOf,
  countReads,
  db,
  makeBlock,
  makeFollow,
  makePost,
  makeRecipe,
  makeUser,
  stored,
  uniqueId,
} from './kit';
import { ingredientLines, makeCollection, makePicture, makeSave, newArrival } from './kit/cookbook';

function deviceOf(user) {
  const device = { cursor: null, rows: new Map(), collections: new Map() };
  device.page = async () => {
    const page = await handleSyncCookbook({ cursor: device.cursor }, callerOf(user));
    for (const row of page.entries) device.rows.set(row.entry.id, row);
    for (const one of page.collections) device.collections.set(one.id, one);
    device.cursor = page.cursor;
    return page;
  };
  /** After this, only a new stamp brings an entry again. */
  device.settle = () =>
    expect
      .poll(() => device.page().then(({ recent, cursor }) => recent || cursor.after !== null))
      .toBe(false);
  device.item = async (id) => {
    await device.page();
    const { entry, content } = device.rows.get(id);
    return itemOf(entry, content, 0);
  };
  device.shows = async (id) => (await device.item(id)).face !== null;
  return device;
}

let me, author, device;

beforeEach(async () => {
  [me, author] = await Promise.all([makeUser(), makeUser()]);
  device = deviceOf(me);
});

const importAs = (user, arrivals) => handleImportRecipes({ arrivals }, callerOf(user));
const edit = (recipe, changes) =>
  handleSaveRecipe(
    { id: recipe.id, content: recipeContentSchema.parse({ ...recipe, ...changes }) },
    callerOf(author),
  );

describe('reading changes', () => {
  it('pages through entries of one moment, and then costs two reads', async () => {
    const collectionId = await makeCollection(me, 'Soups');
    await importAs(
      me,
      Array.from({ length: SYNC_PAGE_SIZE + 30 }, (_, at) => newArrival(`Soup ${at}`)),
    );
    await device.settle();
    expect(device.rows.size).toBe(SYNC_PAGE_SIZE + 30);
    expect([...device.collections.keys()]).toEqual([collectionId]);
    expect(await countReads(device.page)).toMatchObject({ reads: 2, result: { entries: [] } });
  });

  it('gets a write that appears after a later one was read', async () => {
    const moment = Date.now() + 30_000;
    const batch = db.batch();
    for (let at = 0; at < SYNC_PAGE_SIZE; at++) {
      batch.set(entryOf(me.id, `r${at}`), { updatedAt: Timestamp.fromMillis(moment) });
    }
    await batch.commit();
    const { cursor } = await device.page();
    await entryOf(me.id, 'late').set({ updatedAt: Timestamp.fromMillis(cursor.through + 1) });
    expect(await device.page()).toMatchObject({ entries: [], recent: true });
    await device.page();
    expect(device.rows.has('late')).toBe(true);
  });
});

describe('what the author does', () => {
  it('badges an edit until it is seen, and a later edit even if that arrives first', async () => {
    const recipe = await makeRecipe(author, { post: {} });
    await makeSave(me, recipe);
    await device.settle();
    await edit(recipe, { description: 'Only words.' });
    expect(hasUnseenChanges(await device.item(recipe.id))).toBe(false);

    await edit(recipe, { ingredients: ingredientLines('50 g peanuts') });
    const changed = await device.item(recipe.id);
    expect(hasUnseenChanges(changed)).toBe(true);
    expect(device.rows.get(recipe.id).content.before.ingredients[0].text).toBe('200 g flour');

    await edit(recipe, { ingredients: ingredientLines('2 eggs') });
    await makeSave(me, recipe, { seenVersion: changed.version });
    const again = await device.item(recipe.id);
    expect(hasUnseenChanges(again)).toBe(true);
    await makeSave(me, recipe, { seenVersion: again.version });
    expect((await device.item(recipe.id)).differs).toBe(false);
  });

  it('badges an edit made between my saving a recipe offline and the save arriving', async () => {
    const recipe = await makeRecipe(author, { post: {} });
    await edit(recipe, { ingredients: ingredientLines('50 g peanuts') });
    await entryOf(me.id, recipe.id).set({ saved: true });
    await settleEntries([recipe.id], callerOf(me), recipe);
    expect(hasUnseenChanges(await device.item(recipe.id))).toBe(true);
    await settleEntries([recipe.id], callerOf(me));
    await device.page();
    expect(device.rows.get(recipe.id).content.before.ingredients[0].text).toBe('200 g flour');
  });

  it('leaves a placeholder with my note and no author when the recipe is deleted', async () => {
    const recipe = await makeRecipe(author, { post: {} });
    await makeSave(me, recipe, { notes: ['Less salt'] });
    await device.settle();
    await handleDeleteRecipe(recipe, callerOf(author));
    expect(await device.item(recipe.id)).toMatchObject({
      face: null,
      saved: true,
      title: recipe.title,
      notes: ['Less salt'],
    });
    expect(JSON.stringify(device.rows.get(recipe.id))).not.toContain(author.id);
    await makeSave(me, recipe, { saved: false });
    expect(await stored(`saves/${me.id}_${recipe.id}`)).toBeUndefined();
  });

  it('hides a recipe and a video with each loss of access, and brings them back', async () => {
    const recipe = await makeRecipe(author, { post: {} });
    const video = await makePost(author);
    await Promise.all([makeSave(me, recipe), makeSave(me, video, { kind: 'video' })]);
    const showTo = (visibility) =>
      Promise.all(
        [recipe.postId, video.id].map((id) => db.doc(`posts/${id}`).update({ visibility })),
      );
    const steps = [
      [() => makeBlock(author, me), false],
      [() => db.doc(`blocks/${author.id}_${me.id}`).delete(), true],
      [() => showTo('followers'), false],
      [() => makeFollow(me, author), true],
      [() => db.doc(`follows/${me.id}_${author.id}`).delete(), false],
    ];
    for (const [step, shown] of steps) {
      await device.settle();
      await step();
      await expect.poll(() => device.shows(recipe.id)).toBe(shown);
      await expect.poll(() => device.shows(video.id)).toBe(shown);
    }
  });

  it('passes on a new name', async () => {
    const video = await makePost(author);
    await makeSave(me, video, { kind: 'video' });
    await device.settle();
    await db.doc(`profiles/${author.id}`).update({ displayName: 'Chef Nour' });
    await expect
      .poll(async () => (await device.item(video.id)).face.author.displayName)
      .toBe('Chef Nour');
  });

  it('shelves their own recipe, and forgets their notes with it', async () => {
    const id = uniqueId();
    const theirs = deviceOf(author);
    await edit({ id, ...newArrival('Dal').content }, {});
    expect(await theirs.item(id)).toMatchObject({ own: true, saved: true, face: { title: 'Dal' } });
    await makeSave(author, { id }, { notes: ['Mine'] });
    await handleDeleteRecipe({ id }, callerOf(author));
    expect(await theirs.item(id)).toMatchObject({ own: false, saved: false, notes: [], title: '' });
  });
});

describe('saves', () => {
  it('are moved and removed many at once, keeping what is mine on each', async () => {
    const recipes = await Promise.all([1, 2].map(() => makeRecipe(author, { post: {} })));
    const mine = { collectionIds: ['soups', 'quick'], notes: ['Less salt'] };
    await Promise.all(recipes.map((recipe) => makeSave(me, recipe, mine)));
    const unchanged = { ids: recipes.map(({ id }) => id), saved: null, into: [], outOf: [] };
    await handleEditEntries({ ...unchanged, into: ['stews'], outOf: ['soups'] }, callerOf(me));
    await handleEditEntries({ ...unchanged, saved: false }, callerOf(me));
    for (const { id, postId } of recipes) {
      const expected = { ...mine, collectionIds: ['quick', 'stews'], saved: false };
      expect(await device.item(id)).toMatchObject(expected);
      await expect.poll(() => stored(`posts/${postId}`)).toMatchObject({ saveCount: 0 });
    }
  });

  it('are counted once each, however often they settle, and never the author’s own', async () => {
    const recipe = await makeRecipe(author, { post: {} });
    const other = await makeUser();
    const count = async () => (await stored(`posts/${recipe.postId}`)).saveCount;
    await Promise.all([me, other, author].map((user) => makeSave(user, recipe)));
    await Promise.all([1, 2].map(() => settleEntries([recipe.id], callerOf(me))));
    expect(await count()).toBe(2);
    await makeSave(me, recipe, { saved: false });
    await settleEntries([recipe.id], callerOf(me));
    expect(await count()).toBe(1);
  });

  it('of something hidden show nothing and count for nothing', async () => {
    const hidden = [
      await makeRecipe(author),
      await makeRecipe(author, { post: { visibility: 'friends' } }),
    ];
    for (const recipe of hidden) {
      await makeSave(me, recipe);
      expect(await device.shows(recipe.id)).toBe(false);
      expect((await stored(`saves/${me.id}_${recipe.id}`)).seen).toBeNull();
    }
    expect((await stored(`posts/${hidden[1].postId}`)).saveCount).toBe(0);
  });
});

describe('imports', () => {
  const outcomes = (answers) => answers.map(({ outcome }) => outcome);

  it('are private, add nothing twice, and go on past a bad recipe', async () => {
    const soup = newArrival('Lentil Soup', {}, { note: 'Add lemon', rating: 4 });
    const tagged = newArrival('Stew', {
      diets: ['vegan'],
      ingredients: ingredientLines('1 kg beef'),
    });
    const bad = newArrival('Bad', { photoPath: `${author.id}/${uniqueId()}.jpg` });
    const first = await importAs(me, [soup, bad, tagged, soup]);
    expect(outcomes(first)).toEqual(['added', 'refused', 'added', 'already-there']);
    expect(await stored(`recipes/${first[2].id}`)).toMatchObject({ postId: null, diets: [] });
    expect(await device.item(first[0].id)).toMatchObject({
      own: true,
      notes: ['Add lemon'],
      rating: 4,
    });
    expect(outcomes(await importAs(me, [soup, tagged]))).toEqual([
      'already-there',
      'already-there',
    ]);
    expect(outcomes(await importAs(author, [soup]))).toEqual(['added']);
  });

  it('merge onto what is there once, also when two run at the same time', async () => {
    const recipe = await makeRecipe(author, { post: {} });
    await makeSave(me, recipe, { notes: ['Mine'], rating: 5 });
    const mine = { note: 'Mine\n\nOlder', rating: 2, cookedAt: [1000], collectionIds: ['soups'] };
    const arrivals = [
      { ...newArrival('Bread', {}, mine), recipeId: recipe.id },
      newArrival('Dal', {}, mine),
    ];
    const answers = (await Promise.all([1, 2].map(() => importAs(me, arrivals)))).flat();
    expect(outcomes(answers).filter((outcome) => outcome === 'added')).toHaveLength(1);
    expect(answers.filter(({ merged }) => merged)).toEqual([
      {
        outcome: 'already-there',
        id: recipe.id,
        merged: ['note', 'log', 'collections'],
        kept: ['rating'],
      },
    ]);
    const merged = {
      notes: ['Mine', 'Older'],
      rating: 5,
      cookedAt: [1000],
      collectionIds: ['soups'],
    };
    expect(await device.item(recipe.id)).toMatchObject(merged);
  });

  it("bring a missed photo to my recipe, never to another cook's, and leave the removed there", async () => {
    const theirs = await makeRecipe(author, { post: {} });
    await makeSave(me, theirs);
    const soup = { ...newArrival('Soup'), removed: true };
    const [{ id }] = await importAs(me, [soup]);
    const photoPath = await makePicture(me);
    const pictured = { ...soup, content: { ...soup.content, photoPath } };
    const answers = await importAs(me, [pictured, { ...pictured, recipeId: theirs.id }]);
    expect(answers.map(({ merged }) => merged)).toEqual([['photos'], undefined]);
    expect(await device.item(id)).toMatchObject({
      own: true,
      saved: false,
      face: { picturePath: photoPath },
    });
    expect((await stored(`recipes/${theirs.id}`)).photoPath).toBeNull();
  });

  it('keep the notes of a recipe that was unsaved since the export', async () => {
    const recipe = await makeRecipe(author, { post: {} });
    await makeSave(me, recipe, { saved: false, notes: ['Newer'], rating: 5 });
    const archived = newArrival('Bread', {}, { note: 'Older', rating: 2, usualServings: 6 });
    await importAs(me, [{ ...archived, recipeId: recipe.id }]);
    const expected = { saved: true, notes: ['Newer', 'Older'], rating: 5, usualServings: 6 };
    expect(await device.item(recipe.id)).toMatchObject(expected);
  });

  it('save an exported recipe again where it can be seen, and credit a copy where it cannot', async () => {
    const open = await makeRecipe(author, { post: {} });
    const exported = (recipeId) => ({ ...newArrival('Bread'), recipeId, authorName: 'Ana' });
    const lostId = uniqueId();
    const [saved, copied, lost] = await importAs(me, [
      exported(open.id),
      exported(uniqueId()),
      { ...exported(lostId), content: null },
    ]);
    expect([saved.id, lost.id]).toEqual([open.id, lostId]);
    expect((await stored(`posts/${open.postId}`)).saveCount).toBe(1);
    expect(await device.item(copied.id)).toMatchObject({ own: true, face: { credit: 'Ana' } });
    expect(await device.item(lostId)).toMatchObject({ saved: true, title: 'Bread', face: null });
  });
});
