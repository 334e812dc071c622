import { handleSchema } from '@cooking/core/profile';
import { getApps } from 'firebase-admin/app';
import { copyFileSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { MEDIA_FOLDER } from '../../demo/media-files';
import { fileContent } from './file-content';
import './index';

const folder = mkdtempSync(path.join(tmpdir(), 'seed-'));
const beside = (name) => path.join(folder, name);
const outside = path.join(MEDIA_FOLDER, 'hummus-1.webp');
copyFileSync(outside, beside('photo.webp'));
copyFileSync(path.join(MEDIA_FOLDER, 'hummus.mp4'), beside('clip.mp4'));
afterAll(() => rmSync(folder, { recursive: true }));

function contentOf(recipes) {
  const toast = {
    '@type': 'Recipe',
    name: 'Toast',
    recipeIngredient: ['1 slice bread'],
    recipeInstructions: ['Toast it.'],
  };
  writeFileSync(
    beside('recipes.json'),
    JSON.stringify(recipes.map((own) => ({ ...toast, ...own }))),
  );
  return fileContent(beside('recipes.json'));
}

test('a recipe becomes a post by its author, with its cuisine, credit and media', async () => {
  const content = await contentOf([
    {
      author: 'Ana Ruiz',
      recipeCuisine: 'Italian',
      keywords: 'Quick snack',
      image: 'photo.webp',
      video: { contentUrl: 'clip.mp4' },
    },
  ]);
  expect(content).toMatchObject({
    warnings: [],
    cooks: [{ handle: 'ana_ruiz', displayName: 'Ana Ruiz' }],
    posts: [
      {
        authorHandle: 'ana_ruiz',
        cuisine: 'italian',
        hashtags: ['quicksnack'],
        pictureFiles: [beside('photo.webp')],
        clipFile: beside('clip.mp4'),
        recipe: { source: { name: 'Ana Ruiz' } },
      },
    ],
  });
});

test('every author gets a valid handle of their own', async () => {
  const names = ['Eric', 'Éric', 'ليلى', 'سلمى', 'Jo', '', 'Long '.repeat(20)];
  const { cooks } = await contentOf(names.map((author) => ({ author })));
  expect(new Set(cooks.map(({ handle }) => handleSchema.parse(handle))).size).toBe(names.length);
});

test('a recipe keeps its key wherever it stands, and shares it with no other', async () => {
  const recipes = ['Toast', 'Soup'].map((name) => ({ name, identifier: '1' }));
  const keysOf = async (list) => (await contentOf(list)).posts.map(({ key }) => key);
  const [toast, soup] = await keysOf(recipes);
  expect(toast).not.toBe(soup);
  expect(await keysOf(recipes.toReversed())).toEqual([soup, toast]);
});

test('a bad recipe, picture or clip is named and stops nothing', async () => {
  writeFileSync(beside('broken'), 'not media');
  const { posts, warnings } = await contentOf([
    { name: 'Endless', recipeIngredient: Array(500).fill('1 egg') },
    { name: 'Soup', image: 'gone.jpg' },
    { name: 'Stew', image: 'broken', video: { contentUrl: 'broken' } },
  ]);
  expect(posts).toMatchObject(
    ['Soup', 'Stew'].map((caption) => ({ caption, pictureFiles: [], clipFile: null })),
  );
  expect(warnings).toEqual(
    [/Endless/, /gone.jpg is missing.*Soup/, /a picture.*Stew/, /MP4.*Stew/].map((words) =>
      expect.stringMatching(words),
    ),
  );
});

test('nothing is taken from outside the folder', async () => {
  symlinkSync(outside, beside('link.webp'));
  const images = [outside, path.relative(folder, outside), `file://${outside}`, 'link.webp'];
  const { posts } = await contentOf(
    images.map((image, place) => ({ name: `Toast ${place}`, image })),
  );
  expect(posts.map(({ pictureFiles }) => pictureFiles)).toEqual([[], [], [], []]);
});

test('a missing or empty file is refused by name', async () => {
  await expect(fileContent(beside('gone.json'))).rejects.toThrow(/gone.json" cannot be read/);
  await expect(contentOf([])).rejects.toThrow(/recipes.json" holds no recipe/);
});

test('reading a file does not start Firebase, which would then miss the emulators', async () => {
  await contentOf([{ image: 'photo.webp', video: { contentUrl: 'clip.mp4' } }]);
  expect(getApps()).toEqual([]);
});
