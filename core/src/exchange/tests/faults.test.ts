import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { IMPORT_LIMITS, openImport, photoOf, storableType } from '..';
import { isRefusal } from '../../contract';
import { bytesOf, jpeg, opened, paprikaEntry, read, SOUP, zipOf } from './kit';

const refused = (code, name = 'file1') => ({ code, values: { name } });

/** Overwrites a field of the first entry in a zip's directory. */
function withField(zip, offset, value) {
  const view = new DataView(zip.slice().buffer);
  view.setUint32(view.getUint32(zip.length - 6, true) + offset, value, true);
  return new Uint8Array(view.buffer);
}

describe('limits', () => {
  it('refuses an archive over 1 GB without reading it', async () => {
    const file = { name: 'huge.zip', size: IMPORT_LIMITS.archiveBytes + 1, read: vi.fn() };
    await expect(openImport([file])).rejects.toMatchObject(
      refused('archive-too-large', 'huge.zip'),
    );
    expect(file.read).not.toHaveBeenCalled();
  });

  it('takes 10,000 recipes and refuses one more', async () => {
    const most = Array(IMPORT_LIMITS.recipes).fill(SOUP);
    expect((await opened(most)).total).toBe(10_000);
    await expect(opened([...most, SOUP])).rejects.toMatchObject(refused('too-many-recipes'));
    await expect(opened(most, SOUP)).rejects.toMatchObject(refused('too-many-recipes', 'file2'));
  });

  it('refuses an entry past 50 MB by name, whatever size it declares, and reads the rest', async () => {
    const zip = zipOf(
      { 'big.json': new Uint8Array(IMPORT_LIMITS.entryBytes + 1), 'soup.json': SOUP },
      { level: 1 },
    );
    for (const file of [zip, withField(zip, 24, 100)]) {
      expect(await read(file)).toMatchObject({
        recipes: [{ title: SOUP.name }],
        problems: [{ code: 'entry-too-large', name: 'big.json' }],
      });
    }
  }, 60_000);
});

describe('bad input', () => {
  const zip = zipOf({
    'a/recipe.json': SOUP,
    'a/full.jpg': jpeg(1),
    'b.paprikarecipe': paprikaEntry({ name: 'B' }),
  });

  it.each([
    ['damaged', zip.slice(0, -30)],
    ['damaged', JSON.stringify([SOUP, SOUP]).slice(0, -15)],
    ['encrypted', withField(zip, 8, 1)],
    ['not-utf8-text', Uint8Array.of(0x43, 0x72, 0xe8, 0x6d, 0x65)],
    ['mealie-backup', zipOf({ 'database.json': { alembic_version: [], recipes: [] } })],
    ['newer-version', zipOf({ 'cookbook.json': { cookingVideoSocial: { version: 2 } } })],
  ])('is refused as %s', async (code, file) => {
    await expect(opened(file)).rejects.toMatchObject(refused(code));
  });

  it('stops nothing but itself', async () => {
    const endless = { ...SOUP, name: 'Endless', recipeIngredient: Array(201).fill('1 egg') };
    expect(
      await read(zipOf({ 'a.json': '{"name": ', 'b.json': [endless, SOUP] }), 'hello', SOUP),
    ).toMatchObject({
      recipes: [{ title: SOUP.name }, { title: SOUP.name }],
      problems: [
        { code: 'damaged', name: 'a.json' },
        { code: 'recipe-too-long', name: 'Endless' },
        { code: 'no-recipe', name: 'file2' },
      ],
    });
  });

  const readOrRefused = (file) =>
    read(file).catch((error) => (isRefusal(error) ? { recipes: [] } : Promise.reject(error)));

  it('never turns a changed byte into a changed recipe', async () => {
    const intact = (await read(zip)).recipes.map(({ fingerprint }) => fingerprint);
    await fc.assert(
      fc.asyncProperty(fc.nat(zip.length - 1), fc.nat(255), async (at, byte) => {
        const { recipes } = await readOrRefused(zip.with(at, byte));
        for (const { fingerprint } of recipes) expect(intact).toContain(fingerprint);
      }),
      { seed: 4, numRuns: 400 },
    );
  });

  it('never crashes on a field of the wrong kind', async () => {
    const field = fc.constantFrom(
      'name',
      'image',
      'author',
      'url',
      'recipeYield',
      'totalTime',
      'recipeIngredient',
      'recipeInstructions',
      'recipe_ingredient',
      'steps',
      'rating',
      'nutrition',
    );
    const base = fc.constantFrom(
      SOUP,
      { recipe_ingredient: [] },
      { steps: [], working_time: 1 },
      { directions: '' },
    );
    await fc.assert(
      fc.asyncProperty(base, fc.dictionary(field, fc.jsonValue()), async (recipe, fields) => {
        const json = JSON.stringify({ ...recipe, ...fields });
        for (const file of [json, `<script type="application/ld+json">${json}</script>`]) {
          for (const { title } of (await readOrRefused(file)).recipes) expect(title).not.toBe('');
        }
      }),
      { seed: 4, numRuns: 200 },
    );
  });
});

it('stores a photo untouched only if it can hold no location', () => {
  const photos = [jpeg(1), Uint8Array.of(...jpeg(1), ...bytesOf('..Exif')), bytesOf('GIF89a')];
  expect(photos.map((bytes) => storableType(photoOf(bytes)))).toEqual(['jpg', null, null]);
});
