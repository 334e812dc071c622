import { concatBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { photoOf, runImport, startArchive } from '..';
import { schemaOrgOf } from '../write-schema-org';
import { withPhotos } from '../../recipe';
import { jpeg, opened, outlines, paprikaEntry, read, SOUP, zipOf } from './kit';

function cookbook() {
  const titles = new Map();
  const dropped = [];
  return {
    titles,
    batchSize: 2,
    pause: async () => {},
    idOf: ({ fingerprint }) => (titles.has(fingerprint) ? fingerprint : null),
    dropped,
    prepare: async (recipes) => ({
      add: async () =>
        recipes.map(({ fingerprint, title }) => {
          titles.set(fingerprint, title);
          return { status: 'added', id: fingerprint };
        }),
      drop: () => dropped.push(...recipes.map(({ title }) => title)),
    }),
  };
}

async function statuses(file, target, from = 0) {
  const all = [];
  for await (const lines of runImport(await opened(file), target, from))
    all.push(...lines.map(({ status }) => status));
  return all;
}

describe('running an import', () => {
  const file = zipOf({
    'a.paprikarecipe': paprikaEntry({ name: 'Lentil Soup' }),
    'b.paprikarecipe': '{',
    'c.paprikarecipe': paprikaEntry({ name: 'Red Lentil Soup' }),
  });

  it('adds similar titles once each, and nothing the second time', async () => {
    const target = cookbook();
    expect(await statuses(file, target)).toEqual(['added', 'failed', 'added']);
    expect(await statuses(file, target)).toEqual(['already-there', 'failed', 'already-there']);
  });

  it('prepares the next batch while one is added, and drops it if that fails', async () => {
    const target = cookbook();
    let onNextPrepared;
    const nextPrepared = new Promise((resolve) => (onNextPrepared = resolve));
    const add = () => nextPrepared.then(() => Promise.reject(new Error('Lost.')));
    async function prepare(recipes) {
      if (recipes[0].title === 'Lentil Soup') return { ...(await target.prepare(recipes)), add };
      onNextPrepared();
      return target.prepare(recipes);
    }
    await expect(statuses(file, { ...target, prepare })).rejects.toThrow('Lost.');
    await expect.poll(() => target.dropped).toEqual(['Red Lentil Soup']);
    expect(target.titles.size).toBe(0);
  });

  it('reports a batch before the failure to prepare the next', async () => {
    const target = cookbook();
    const prepare = (recipes) =>
      recipes[0].title === 'Lentil Soup'
        ? target.prepare(recipes)
        : Promise.reject(new Error('Full.'));
    const run = runImport(await opened(file), { ...target, prepare });
    expect((await run.next()).value).toMatchObject([{ status: 'added' }, { status: 'failed' }]);
    await expect(run.next()).rejects.toThrow('Full.');
  });

  it('adds nothing more once it is cancelled', async () => {
    const target = cookbook();
    const pause = async () => {
      if (prepared === 2) throw new Error('Cancelled.');
    };
    let prepared = 0;
    const prepare = (recipes) => target.prepare(recipes).finally(() => prepared++);
    await expect(statuses(file, { ...target, prepare, pause })).rejects.toThrow('Cancelled.');
    await expect.poll(() => target.dropped).toEqual(['Red Lentil Soup']);
    expect([...target.titles.values()]).toEqual(['Lentil Soup']);
  });

  it('keeps two different recipes of one title', async () => {
    expect(
      await statuses([SOUP, { ...SOUP, recipeIngredient: ['3 leeks'] }], {
        ...cookbook(),
        batchSize: 1,
      }),
    ).toEqual(['added', 'added']);
  });

  it('resumes after the lines already reported', async () => {
    const target = cookbook();
    await statuses(file, target, 2);
    expect([...target.titles.values()]).toEqual(['Red Lentil Soup']);
  });
});

describe('the archive', async () => {
  const [{ content }] = (
    await read({
      ...SOUP,
      recipeIngredient: ['Base:', '2 leeks'],
      recipeYield: 4,
      recipeCuisine: ['Mediterranean', 'Lebanese'],
      totalTime: 'PT90M',
    })
  ).recipes;
  const personal = {
    note: 'Mine',
    rating: 4,
    usualServings: 6,
    cookedAt: [5, 6],
    savedAt: 7,
    collections: ['Soups'],
  };
  const item = {
    recipeId: 'r1',
    fingerprint: 'f1',
    title: content.title,
    content,
    savedFrom: null,
    personal,
  };
  const shelves = {
    collections: [
      { name: 'Soups', visibility: 'private', coverRecipeId: 'r1' },
      { name: 'Empty', visibility: 'friends', coverRecipeId: null },
    ],
    savedVideos: [{ postId: 'p1', savedAt: 8, collections: ['Soups'] }],
  };

  function archiveOf(items) {
    const chunks = [];
    const archive = startArchive(shelves, (chunk) => chunks.push(chunk));
    items.forEach((one, index) =>
      archive.add(
        one,
        [index, 9].map((mark) => photoOf(jpeg(mark))),
      ),
    );
    archive.end();
    return concatBytes(...chunks);
  }

  it('imports back whole: recipes of one title, placeholders, photos and shelves', async () => {
    const items = [
      item,
      { ...item, recipeId: 'r2', savedFrom: { authorId: 'a', authorName: 'Noor' } },
      { ...item, recipeId: 'r3', content: null },
    ];
    const zip = archiveOf(items);
    expect(await opened(zip)).toMatchObject({ ...shelves, total: 3 });
    expect((await read(zip)).recipes).toMatchObject(items);
    expect(await outlines(zip)).toMatchObject([
      { photos: [0, 9] },
      { photos: [1, 9] },
      { photos: [] },
    ]);
  });

  it('keeps every cuisine, also for an app that reads only schema.org', async () => {
    const cuisines = { cuisine: 'mediterranean', moreCuisines: ['lebanese'] };
    expect(content).toMatchObject(cuisines);
    const { recipes } = await read(schemaOrgOf(content, item));
    expect(recipes[0].content).toMatchObject(cuisines);
  });

  it('keeps any words as they are, and its files in their folder', async () => {
    const words = fc
      .oneof(fc.constantFrom('../../x', '<b>&amp;</b>'), fc.string({ unit: 'grapheme' }))
      .map((text) => text.trim() || 'x');
    await fc.assert(
      fc.asyncProperty(words, async (title) => {
        const odd = {
          ...item,
          title,
          content: { ...content, title },
          personal: { ...personal, note: title },
        };
        const zip = archiveOf([odd]);
        expect((await read(zip)).recipes).toMatchObject([
          { ...odd, photos: [{ kind: 'file' }, { kind: 'file' }] },
        ]);
        expect(Object.keys(unzipSync(zip))[1]).toMatch(/^recipes\/1[^/.]*\/recipe\.json$/);
      }),
      { seed: 4 },
    );
  });

  it('keeps each photo with its step', async () => {
    const stepId = item.content.steps.find(({ heading }) => !heading).id;
    const content = withPhotos(item.content, ['a/1.jpg', 'a/2.jpg'], [null, stepId]);
    expect((await read(archiveOf([{ ...item, content }]))).recipes).toMatchObject([
      { photos: [{ stepId: undefined }, { stepId }] },
    ]);
  });

  it('is plain schema.org to another app', async () => {
    const { cookingVideoSocial, ...open } = JSON.parse(
      strFromU8(Object.values(unzipSync(archiveOf([item])))[1]),
    );
    expect(await outlines(open)).toMatchObject([
      {
        title: SOUP.name,
        ingredients: ['# Base:', '2 leeks'],
        servings: 4,
        totalMinutes: 90,
        note: 'Mine',
        rating: 4,
        collections: ['Soups'],
      },
    ]);
  });

  it('writes each recipe as it is added', () => {
    let written = 0;
    startArchive(shelves, (chunk) => (written += chunk.length)).add(item, [
      { bytes: new Uint8Array(9000), extension: 'jpg' },
    ]);
    expect(written).toBeGreaterThan(9000);
  });
});
