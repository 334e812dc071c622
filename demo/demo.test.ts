import { contradictedDiets } from '@cooking/core/diet-check';
import { DIET_IDS } from '@cooking/core/diet';
import { interestMatcher } from '@cooking/core/feed';
import { CONTENT_KINDS } from '@cooking/core/post';
import { handleSchema, profileEditSchema } from '@cooking/core/profile';
import { recipeContentSchema } from '@cooking/core/recipe';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { DEMO_COOK_HANDLE, demoContent } from '.';
import { MEDIA_FOLDER } from './media-files';

const { cooks, posts } = demoContent();
const recipes = posts.flatMap(({ recipe }) => recipe ?? []);

test('60 valid recipes in four languages, among posts of every kind', () => {
  expect(recipes).toHaveLength(60);
  for (const recipe of recipes) expect(recipeContentSchema.parse(recipe)).toEqual(recipe);
  expect(new Set(recipes.map(({ language }) => language)).size).toBe(4);
  expect(new Set(posts.map(({ kind }) => kind))).toEqual(new Set(CONTENT_KINDS));
  expect(new Set(posts.map(({ key }) => key)).size).toBe(posts.length);
});

test('no ingredient contradicts a diet tag', () => {
  const contradictions = recipes.flatMap(({ title, ingredients, diets, language }) =>
    contradictedDiets(ingredients, diets, language).map((found) => ({ title, ...found })),
  );
  expect(contradictions).toEqual([]);
});

test('each diet and common cuisine has several posts', () => {
  const cuisines =
    'italian french spanish greek mexican american indian chinese japanese korean thai middle-eastern';
  for (const interest of [...DIET_IDS, ...cuisines.split(' ')]) {
    expect(posts.filter(interestMatcher([interest])).length, interest).toBeGreaterThanOrEqual(3);
  }
  const italianClips = posts.filter((post) => post.recipe?.cuisine === 'italian' && post.clipFile);
  expect(italianClips.length).toBeGreaterThanOrEqual(8);
});

test('yields, headings and timers are read from the text', () => {
  const recipeOf = (key) => posts.find((post) => post.key === key).recipe;
  const pancakes = recipeOf('everyday-pancakes');
  expect([pancakes.servings, pancakes.ingredients[0].text]).toEqual([4, '200 g flour']);
  expect(pancakes.steps.map(({ timerSec }) => timerSec)).toEqual([null, 300, 120, null]);
  expect(recipeOf('hummus').steps[0].timerSec).toBe(900);
  expect(recipeOf('ginger-biscuits')).toMatchObject({ servings: null, yieldText: '24 biscuits' });
  expect(recipeOf('quiche-lorraine').ingredients[0]).toMatchObject({
    heading: true,
    text: 'Pour la pâte',
  });
});

test('the cooks are valid, and the demo cook has friends', () => {
  const handles = cooks.map(({ handle }) => handleSchema.parse(handle));
  for (const cook of cooks) {
    expect(profileEditSchema.safeParse({ ...cook, avatarPath: null }).error).toBeUndefined();
    expect(handles).toEqual(expect.arrayContaining(cook.follows));
  }
  const { follows } = cooks.find(({ handle }) => handle === DEMO_COOK_HANDLE);
  const friends = cooks.filter(
    (cook) => follows.includes(cook.handle) && cook.follows.includes(DEMO_COOK_HANDLE),
  );
  expect(friends.length).toBeGreaterThanOrEqual(3);
});

test('the media folder holds exactly the files in use, in under 7 MB', () => {
  const used = [
    ...cooks.map(({ avatarFile }) => avatarFile),
    ...posts.flatMap(({ pictureFiles, clipFile }) => pictureFiles.concat(clipFile ?? [])),
  ];
  const present = readdirSync(MEDIA_FOLDER).map((name) => path.join(MEDIA_FOLDER, name));
  expect(present.sort()).toEqual(used.sort());
  expect(present.reduce((bytes, file) => bytes + statSync(file).size, 0)).toBeLessThan(7e6);
});

test('each clip is H.264 that can stream, and holds the moments of its steps', async () => {
  for (const { key, clipFile, recipe } of posts.filter((post) => post.clipFile)) {
    const bytes = readFileSync(clipFile);
    const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
    const track = await input.getPrimaryVideoTrack();
    expect(await track.getCodec(), key).toBe('avc');
    expect(bytes.indexOf('moov'), key).toBeLessThan(bytes.indexOf('mdat'));
    const lastMoment = recipe?.steps.at(-1).videoSec ?? 0;
    expect(await track.computeDuration(), key).toBeGreaterThan(lastMoment + 1);
  }
});
