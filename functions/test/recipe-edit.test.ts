import { deleteRecipe, recipeContentSchema, saveRecipe } from '@cooking/core/recipe';
import { beforeAll, describe, expect, it } from 'vitest';
import { mediaStore } from '../src/media/configured-store';
import { handleDeleteRecipe } from '../src/recipe/delete-recipe';
import { handleSaveRecipe } from '../src/recipe/save-recipe';
import { callAs, callerOf, functionUrl, makeRecipe, makeUser, stored, uniqueId } from './kit';

const BUTTER = { id: 'butter', heading: false, text: '50 g butter' };

let author, stranger, flatbread;

beforeAll(async () => {
  [author, stranger] = await Promise.all([makeUser(), makeUser()]);
  flatbread = await makeRecipe(author);
});

const fresh = () => ({ ...flatbread, id: uniqueId() });
const save = (recipe, changes = {}, user = author) =>
  handleSaveRecipe(
    { id: recipe.id, content: recipeContentSchema.parse({ ...recipe, ...changes }) },
    callerOf(user),
  );
const remove = ({ id }, user = author) => handleDeleteRecipe({ id }, callerOf(user));
const isServed = async (path) => (await fetch(functionUrl(`media/${path}`), { method: 'HEAD' })).ok;

async function storedPhoto() {
  const path = `${author.id}/${uniqueId()}.jpg`;
  await mediaStore().put(path, Buffer.from([0xff, 0xd8, 0xff]));
  return path;
}

describe('saving', () => {
  it('creates a private recipe once, whatever else the request claims', async () => {
    const { id } = fresh();
    const content = { ...flatbread, authorId: stranger.id, postId: uniqueId() };
    await callAs(author, saveRecipe, { id, content });
    const first = await stored(`recipes/${id}`);
    expect(first).toMatchObject({ v: 1, authorId: author.id, postId: null, title: content.title });
    await callAs(author, saveRecipe, { id, content });
    expect(await stored(`recipes/${id}`)).toEqual(first);
  });

  it('is for the owner alone, as is deleting', async () => {
    await expect(save(flatbread, { title: 'Mine' }, stranger)).rejects.toThrow('not-allowed');
    await expect(remove(flatbread, stranger)).rejects.toThrow('not-allowed');
    await expect(callAs(null, deleteRecipe, flatbread)).rejects.toThrow('signed-out');
    await expect(save(fresh(), {}, { id: uniqueId() })).rejects.toThrow('no-account');
    expect((await stored(`recipes/${flatbread.id}`)).title).toBe(flatbread.title);
  });

  it('refuses a contradicted diet, naming the line', async () => {
    const ingredients = [...flatbread.ingredients, BUTTER];
    await expect(
      save(fresh(), { ingredients, diets: ['vegetarian', 'vegan'] }),
    ).rejects.toMatchObject({
      code: 'diet-contradicted',
      values: { diet: 'vegan', line: BUTTER.text },
    });
  });

  it('refuses another’s photo, a video as a photo, and lines that share an id', async () => {
    const withPhoto = (owner, extension) =>
      save(fresh(), { photoPath: `${owner.id}/${uniqueId()}.${extension}` });
    await expect(withPhoto(stranger, 'jpg')).rejects.toThrow('not-allowed');
    await expect(withPhoto(author, 'mp4')).rejects.toThrow('invalid-input');
    await expect(save(fresh(), { ingredients: [BUTTER, BUTTER] })).rejects.toThrow('invalid-input');
  });

  it('takes 200 ingredients, and not 201', async () => {
    const send = (length) => {
      const ingredients = Array.from({ length }, (_, index) => ({ ...BUTTER, id: `i${index}` }));
      return callAs(author, saveRecipe, { id: uniqueId(), content: { ...flatbread, ingredients } });
    };
    await expect(send(200)).resolves.toBeNull();
    await expect(send(201)).rejects.toThrow('invalid-input');
  });

  it('keeps the post’s chip, cuisine and diets in step', async () => {
    const recipe = await makeRecipe(author, {
      diets: ['vegan'],
      post: { diets: ['vegan', 'dairy-free', 'halal'] },
    });
    await save(recipe, {
      title: 'Naan',
      totalMinutes: 40,
      cuisine: 'indian',
      diets: ['vegetarian'],
      ingredients: [BUTTER],
    });
    expect(await stored(`posts/${recipe.postId}`)).toMatchObject({
      recipe: { id: recipe.id, title: 'Naan', totalMinutes: 40 },
      cuisine: 'indian',
      diets: ['vegetarian', 'halal'],
    });
    expect((await stored(`recipes/${recipe.id}`)).postId).toBe(recipe.postId);
  });

  it('removes an imported photo that is left out, and adds none', async () => {
    const [kept, dropped] = await Promise.all([storedPhoto(), storedPhoto()]);
    const recipe = await makeRecipe(author, { morePhotoPaths: [kept, dropped] });
    await save(recipe, { morePhotoPaths: [kept, `${stranger.id}/${uniqueId()}.jpg`] });
    expect(await stored(`recipes/${recipe.id}`)).toMatchObject({ morePhotoPaths: [kept] });
    expect(await Promise.all([kept, dropped].map(isServed))).toEqual([true, false]);
  });

  it('replaces the photo of a post that is only the recipe, and removes the old file', async () => {
    const [old, photoPath] = await Promise.all([storedPhoto(), storedPhoto()]);
    const post = { type: 'recipe', mediaPaths: [old], thumbPath: old, durationSec: null };
    const recipe = await makeRecipe(author, { photoPath: old, post });
    await save(recipe, { photoPath });
    expect(await stored(`posts/${recipe.postId}`)).toMatchObject({
      mediaPaths: [photoPath],
      thumbPath: photoPath,
    });
    expect(await Promise.all([old, photoPath].map(isServed))).toEqual([false, true]);
  });
});

describe('deleting', () => {
  it('leaves a video and its cover without the recipe, and can be repeated', async () => {
    const photoPath = await storedPhoto();
    const recipe = await makeRecipe(author, { photoPath, post: { thumbPath: photoPath } });
    await remove(recipe);
    await callAs(author, deleteRecipe, recipe);
    expect(await stored(`recipes/${recipe.id}`)).toBeUndefined();
    expect(await stored(`posts/${recipe.postId}`)).toMatchObject({
      recipe: null,
      hasRecipe: false,
    });
    expect(await isServed(photoPath)).toBe(true);
  });

  it('takes along its photo, and a post that held nothing else', async () => {
    const photoPath = await storedPhoto();
    const post = { type: 'recipe', mediaPaths: [], durationSec: null };
    const recipe = await makeRecipe(author, { photoPath, post });
    await remove(recipe);
    expect(await stored(`posts/${recipe.postId}`)).toBeUndefined();
    expect(await isServed(photoPath)).toBe(false);
  });
});
