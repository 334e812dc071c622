import fc from 'fast-check';
import { expect, it } from 'vitest';
import { blankEntry, lacksPhotos, mergeInto, wholeNote, wordingOf } from '.';

const DAY = 86_400_000;
const NOTHING = { note: '', rating: null, usualServings: null, cookedAt: [], collectionIds: [] };
const note = fc
  .subarray(['Less salt', 'Add lemon.', '', 'ملح أقل'])
  .map((lines) => lines.join('\n'));
const mine = fc.record({
  note,
  rating: fc.option(fc.integer({ min: 1, max: 5 })),
  usualServings: fc.option(fc.integer({ min: 1, max: 12 })),
  cookedAt: fc.subarray([DAY, 2 * DAY, 3 * DAY]),
  collectionIds: fc.subarray(['a', 'b', 'c']),
});

it('loses nothing of either side, doubles nothing, and adds nothing the second time', () => {
  fc.assert(
    fc.property(mine, mine, ({ note: written, ...rest }, arriving) => {
      const entry = { ...blankEntry('soup'), ...rest, notes: written ? [written] : [] };
      const after = { ...entry, ...mergeInto(entry, arriving).fields };
      const linesOf = (text) => text.split('\n').filter(Boolean).sort();
      const union = (a, b) => [...new Set([...a, ...b])];
      expect(after).toMatchObject({
        rating: entry.rating ?? arriving.rating,
        usualServings: entry.usualServings ?? arriving.usualServings,
        cookedAt: union(entry.cookedAt, arriving.cookedAt),
        collectionIds: union(entry.collectionIds, arriving.collectionIds),
      });
      expect(linesOf(wholeNote(after))).toEqual(
        union(linesOf(written), linesOf(arriving.note)).sort(),
      );
      expect(mergeInto(after, arriving).merged).toEqual([]);
    }),
    { seed: 1 },
  );
});

it('logs a day once whatever its hour, and says when a note does not fit', () => {
  const entry = {
    ...blankEntry('soup'),
    cookedAt: [DAY],
    notes: ['a', 'b'].map((one) => one.repeat(20_000)),
  };
  expect(mergeInto(entry, { ...NOTHING, cookedAt: [DAY + DAY / 4], note: 'More' })).toEqual({
    fields: {},
    merged: [],
    kept: ['note'],
  });
});

it('does not bring back a further photo that the cook took out', () => {
  const imported = { photoPath: 'me/1.jpg', postId: null, createdAt: 1, updatedAt: 1 };
  expect([imported, { ...imported, updatedAt: 2 }].map((one) => lacksPhotos(one, 2))).toEqual([
    true,
    false,
  ]);
});

it('knows a recipe through its marks, but not through another amount', () => {
  const wording = (line, step) =>
    wordingOf({ ingredients: [{ text: line }], steps: [{ text: step }] });
  expect(wording('🥚 1/2 **egg**', '_Beat_ it. [photo:1]')).toBe(wording('1/2 egg', 'Beat it.'));
  expect(wording('1-2 egg', 'Beat it.')).not.toBe(wording('1/2 egg', 'Beat it.'));
});
