import { getRecipe } from '@cooking/core/recipe';
import { beforeEach, expect, it } from 'vitest';
import { handleGetRecipe } from '../src/recipe/get-recipe';
import { callAs, callerOf, db, makeBlock, makeFollow, makeRecipe, makeUser, uniqueId } from './kit';

let author, viewer;

beforeEach(async () => {
  [author, viewer] = await Promise.all([makeUser(), makeUser()]);
});

const open = ({ id }, user = viewer) => handleGetRecipe({ id }, callerOf(user));

it('gives a public recipe with its author and post', async () => {
  const { id, postId, ingredients } = await makeRecipe(author, { post: {} });
  expect(await callAs(viewer, getRecipe, { id })).toMatchObject({
    recipe: { id, ingredients, createdAt: expect.any(Number) },
    author: { id: author.id, handle: author.handle },
    post: { id: postId, hasRecipe: true },
  });
});

it('keeps a recipe without a post to its author', async () => {
  const recipe = await makeRecipe(author);
  expect((await open(recipe, author)).post).toBeNull();
  await expect(open(recipe)).rejects.toThrow('unavailable');
  await expect(open({ id: uniqueId() })).rejects.toThrow('unavailable');
});

it('is as visible as its post is now', async () => {
  const recipe = await makeRecipe(author, { post: { visibility: 'followers' } });
  const post = db.doc(`posts/${recipe.postId}`);
  await expect(open(recipe)).rejects.toThrow('unavailable');
  await makeFollow(viewer, author);
  expect((await open(recipe)).recipe.id).toBe(recipe.id);
  await post.update({ visibility: 'friends' });
  await expect(open(recipe)).rejects.toThrow('unavailable');
  await post.delete();
  await expect(open(recipe)).rejects.toThrow('unavailable');
});

it('is hidden across a block', async () => {
  const recipe = await makeRecipe(author, { post: {} });
  await makeBlock(viewer, author);
  await expect(open(recipe)).rejects.toThrow('unavailable');
});
