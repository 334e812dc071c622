import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  blankEntry,
  collectionNameSchema,
  cookedDay,
  countByShelf,
  coverPaths,
  dayText,
  deletingCollection,
  faceOfPost,
  filing,
  fingerprintIn,
  importedId,
  isOnShelf,
  itemOf,
  newCollection,
  nameForImported,
  numberedNamesakes,
  orderedCollections,
  positionsAfterMove,
  readCookedDay,
  rewritingNote,
  SHELVES,
  sortItems,
  unsaving,
  withChanges,
  withEdit,
} from '.';

const SEEDED = { seed: 4, numRuns: 200 };

const item = (id, fields = {}) => ({
  ...itemOf(blankEntry(id), null, 0),
  title: id,
  saved: true,
  ...fields,
});
const ids = (list) => list.map(({ id }) => id);
const byId = (list) => new Map(list.map((one) => [one.id, one]));
const book = (items, collections = []) => ({ items: byId(items), collections: byId(collections) });

function collections(...names) {
  return names.reduce(
    (all, name) => [
      ...all,
      newCollection({ id: `c${all.length}`, ownerId: 'me', name, visibility: 'private' }, all),
    ],
    [],
  );
}

describe('sorting', () => {
  it('puts the unrated last: A rated 5, B unrated, C rated 3', () => {
    const items = [item('A', { rating: 5 }), item('B'), item('C', { rating: 3 })];
    expect(ids(sortItems(items, 'rating'))).toEqual(['A', 'C', 'B']);
  });

  it('puts what has no time, or was never cooked, last', () => {
    const items = [
      item('none'),
      item('slow', { face: { minutes: 90 }, cookedAt: [9, 1] }),
      item('quick', { face: { minutes: 5 }, cookedAt: [4] }),
    ];
    expect(ids(sortItems(items, 'time'))).toEqual(['quick', 'slow', 'none']);
    expect(ids(sortItems(items, 'cooked'))).toEqual(['slow', 'quick', 'none']);
  });

  it('orders titles as a reader would', () => {
    const titles = ['5 spice', '10 minute dal', 'apple pie', '“Best” brownies', 'Éclairs', 'Flan'];
    const items = titles.map((title, at) => item(`r${at}`, { title, savedAt: at }));
    expect(sortItems(items, 'title').map(({ title }) => title)).toEqual(titles);
  });
});

describe('collections', () => {
  it.each(['weeknights', ' WEEKNIGHTS ', 'straße  food', 'PA\u0302TE\u0301'])(
    'catches the duplicate %j',
    (name) => {
      const schema = collectionNameSchema(collections('Weeknights', 'Strasse food', 'Pâté'));
      expect(schema.safeParse(name).error?.issues[0].message).toBe('collection-exists');
    },
  );

  it.each(['All', ' all ', 'TODO', 'Mes  recettes', 'وصفاتي', 'Removed'])(
    'keeps %j for its shelf',
    (name) => {
      expect(collectionNameSchema([]).safeParse(name).error?.issues[0].message).toBe('shelf-name');
      expect(nameForImported(name, [])).toBe(`${name.trim()} (2)`);
    },
  );

  it('numbers a stored name only where it clashes with a shelf on screen', () => {
    const all = collections('All', 'Todo');
    expect(numberedNamesakes(all, 'en')).toEqual([{ id: 'c0', name: 'All (2)' }]);
    expect(numberedNamesakes(all, 'es')).toEqual([{ id: 'c1', name: 'Todo (2)' }]);
    expect(collectionNameSchema([], 'Todo').parse('Todo')).toBe('Todo');
    expect(nameForImported('Todo', all)).toBe('Todo');
  });

  it('accepts a name that differs by an accent, and refuses an empty or endless one', () => {
    const schema = collectionNameSchema(collections('Pâté'));
    expect(schema.parse(' Pâte ')).toBe('Pâte');
    expect(schema.safeParse('  ').error.issues[0].message).toBe('required');
    expect(schema.safeParse('x'.repeat(101)).error.issues[0].message).toBe('too-long:100');
  });

  it('moves one, also where two devices gave out the same position', () => {
    const all = collections('a', 'b', 'c').map((one) => ({ ...one, position: 0 }));
    const moved = withChanges(book([], all), [{ edits: positionsAfterMove(all, 2, 1) }]);
    expect(ids(orderedCollections(moved.collections.values()))).toEqual(['c0', 'c2', 'c1']);
  });

  it('unsaves nothing when deleted, and comes back whole on Undo', () => {
    const before = book([item('soup', { collectionIds: ['c0'] })], collections('Winter'));
    const { changes, undo } = deletingCollection('c0');
    const after = withChanges(before, changes);
    expect(orderedCollections(after.collections.values())).toEqual([]);
    expect(after.items.get('soup').saved).toBe(true);
    expect(withChanges(after, undo)).toEqual(before);
  });

  it('drops a cover that has left the collection', () => {
    const collection = { ...collections('Winter')[0], coverId: 'b' };
    const pictured = (id, collectionIds) =>
      item(id, { collectionIds, face: { picturePath: `${id}.jpg` } });
    const coverWith = (...items) => coverPaths(book(items, [collection])).get('c0');
    expect(coverWith(pictured('a', ['c0']), pictured('b', ['c0']))).toBe('b.jpg');
    expect(coverWith(pictured('a', ['c0']), pictured('b', []))).toBe('a.jpg');
  });

  it('numbers the names that two devices took while apart, within the limit', () => {
    const long = 'x'.repeat(100);
    const all = collections('Soups', 'soups', 'Soups (2)', 'SOUPS', long, long);
    const edits = numberedNamesakes(all, 'en');
    expect(edits.map(({ name }) => name)).toEqual([
      'soups (3)',
      'SOUPS (4)',
      `${long.slice(4)} (2)`,
    ]);
    const after = withChanges(book([], all), [{ edits }]).collections.values();
    expect(numberedNamesakes(orderedCollections(after), 'en')).toEqual([]);
  });
});

describe('changes', () => {
  const shelf = fc.constantFrom('c0', 'c1', 'c2');
  const someItems = fc
    .array(
      fc.record({ collectionIds: fc.uniqueArray(shelf), saved: fc.boolean(), own: fc.boolean() }),
    )
    .map((list) => list.map((fields, at) => item(`r${at}`, fields)));
  const membership = ({ items }) =>
    [...items.values()].map(({ saved, collectionIds }) => [saved, [...collectionIds].sort()]);

  it('can be repeated, and Undo restores exactly what was there', () => {
    const place = fc.record({ into: shelf, outOf: shelf }, { requiredKeys: [] });
    fc.assert(
      fc.property(someItems, place, (items, where) => {
        const before = book(items);
        for (const { changes, undo } of [
          filing(items, where),
          unsaving(ids(items.filter(({ saved }) => saved))),
        ]) {
          const after = withChanges(before, changes);
          expect(withChanges(after, changes)).toEqual(after);
          expect(membership(withChanges(after, undo))).toEqual(membership(before));
        }
      }),
      SEEDED,
    );
  });

  it('counts on each shelf what that shelf lists', () => {
    fc.assert(
      fc.property(someItems, (items) => {
        for (const id of ['c0', 'c1', ...Object.values(SHELVES)]) {
          expect(countByShelf(items).get(id) ?? 0).toBe(
            items.filter((one) => isOnShelf(one, id)).length,
          );
        }
      }),
      SEEDED,
    );
  });

  it('merges two devices by field in either order, and keeps both notes until they are joined', () => {
    const start = item('soup', { notes: ['old'], cookedAt: [1] });
    const phone = [
      rewritingNote(['old'], 'more salt'),
      { set: { rating: 4 }, add: { cookedAt: [2] } },
    ];
    const tablet = [
      rewritingNote(['old'], 'less salt'),
      { set: { usualServings: 6 }, add: { cookedAt: [3] } },
    ];
    for (const edits of [
      [...phone, ...tablet],
      [...tablet, ...phone],
    ]) {
      const merged = edits.reduce(withEdit, start);
      expect(merged).toMatchObject({ rating: 4, usualServings: 6 });
      expect([...merged.cookedAt].sort()).toEqual([1, 2, 3]);
      expect([...merged.notes].sort()).toEqual(['less salt', 'more salt']);
      expect(withEdit(merged, rewritingNote(merged.notes, 'more salt')).notes).toEqual([
        'more salt',
      ]);
    }
  });
});

it('saves a post without a recipe as a video, titled by a whole number of characters', () => {
  const post = { id: 'p', recipe: null, thumbPath: null, caption: `${'👩🏽‍🍳'.repeat(300)}\nmore` };
  expect(faceOfPost(post, { id: 'a' })).toMatchObject({
    id: 'p',
    kind: 'video',
    title: '👩🏽‍🍳'.repeat(200),
  });
});

it('reads a fingerprint back only from my own imports', () => {
  expect(fingerprintIn('me', importedId('me', 'import1-ab'))).toBe('import1-ab');
  expect(fingerprintIn('me', importedId('you', 'import1-ab'))).toBeNull();
});

it('logs only real days that have begun', () => {
  const now = new Date(2027, 2, 10, 0, 5).getTime();
  expect(readCookedDay(dayText(now), now)).toBe(cookedDay(now));
  for (const text of ['2027-03-11', '2027-02-30', '0027-01-01', ''])
    expect(readCookedDay(text, now)).toBeNull();
});
