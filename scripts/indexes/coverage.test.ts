import { describe, expect, it } from 'vitest';
import { missingIndexes } from './coverage';

// 'a' is ascending, '-a' descending and '*a' an array.
function field(word) {
  if (word.startsWith('*')) return { fieldPath: word.slice(1), arrayConfig: 'CONTAINS' };
  if (word.startsWith('-')) return { fieldPath: word.slice(1), order: 'DESCENDING' };
  return { fieldPath: word, order: 'ASCENDING' };
}

const index = (words, rest = {}) => ({
  collectionGroup: 'posts',
  queryScope: 'COLLECTION',
  fields: words.split(' ').map(field),
  ...rest,
});

const missing = (used, declared, equalityOnly = []) =>
  missingIndexes([index(used)], { indexes: declared.map((words) => index(words)) }, equalityOnly);

const GROUP = { queryScope: 'COLLECTION_GROUP' };

describe('missingIndexes', () => {
  it.each([
    ['the same fields', 'a -t -__name__', ['a -t']],
    ['equality filters in another order', 'a b -t -__name__', ['b a -t']],
    ['an array filter moved to the front', 'a *b -t -__name__', ['*b a -t']],
    ['two indexes that merge', 'a b -t -__name__', ['a -t', 'b -t']],
    ['a name order that is spelled out', '-t __name__', ['-t __name__']],
  ])('accepts %s', (_, used, declared) => {
    expect(missing(used, declared)).toEqual([]);
  });

  it.each([
    ['the other direction', 'a -t -__name__', ['a t'], 'a -t'],
    ['an index with a further filter', 'a -t -__name__', ['a b -t'], 'a -t'],
    ['an index that lacks a filter', 'a b -t -__name__', ['a -t'], 'a b -t'],
    ['sort fields in another order', '-a -b -__name__', ['-b -a'], '-a -b'],
    ['a plain field for an array', '*a -t -__name__', ['a -t'], '*a -t'],
    ['a filter and a sort swapped', 'a t __name__', ['t a'], 'a t'],
    ['a name order against the last field', 'a -t __name__', ['a -t'], 'a -t __name__'],
    ['no index for what may be an upward sort', 'a t __name__', [], 'a t'],
  ])('refuses %s', (_, used, declared, wanted) => {
    expect(missing(used, declared)).toEqual([index(wanted)]);
  });

  it('excuses a listed equality-only query, but no descending sort on the same fields', () => {
    expect(missing('a b __name__', [], ['posts: a, b'])).toEqual([]);
    expect(missing('a -b -__name__', [], ['posts: a, b'])).toEqual([index('a -b')]);
  });

  it('ignores the indexes of another collection or scope', () => {
    const indexes = [index('a -t', { collectionGroup: 'likes' }), index('a -t', GROUP)];
    expect(missingIndexes([index('a -t -__name__')], { indexes }, [])).toEqual([index('a -t')]);
  });

  it('wants a field override for one field of a collection group', () => {
    const used = [index('a __name__', GROUP)];
    const fieldOverrides = [
      { collectionGroup: 'posts', fieldPath: 'a', indexes: [{ order: 'ASCENDING', ...GROUP }] },
    ];
    expect(missingIndexes(used, { indexes: [] }, ['posts: a'])).toEqual([index('a', GROUP)]);
    expect(missingIndexes(used, { indexes: [], fieldOverrides }, [])).toEqual([]);
  });
});
