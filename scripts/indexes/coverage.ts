import isEqual from 'lodash/isEqual';
import range from 'lodash/range';

type Mode = { order?: string; arrayConfig?: string };
type Field = Mode & { fieldPath: string };
export type Index = { collectionGroup: string; queryScope: string; fields: Field[] };

export type IndexFile = {
  indexes: Index[];
  fieldOverrides?: {
    collectionGroup: string;
    fieldPath: string;
    indexes: (Mode & { queryScope?: string })[];
  }[];
};

const NAME = '__name__';

const keyOf = (field: Field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`;
const withoutName = (fields: Field[]) => fields.filter((field) => field.fieldPath !== NAME);

/** Every index ends with the document's name, in the last field's direction unless it says so. */
function withName(fields: Field[]): Field[] {
  const last = fields.at(-1);
  if (last?.fieldPath === NAME) return fields;
  return [...fields, { fieldPath: NAME, order: last?.order ?? 'ASCENDING' }];
}

/** How a query is written in the list of equality-only queries: `posts: authorId, status`. */
export function signatureOf({ collectionGroup, fields }: Index): string {
  const paths = withoutName(fields).map((field) => field.fieldPath);
  return `${collectionGroup}: ${paths.join(', ')}`;
}

/** The emulator reports a query's equality filters first, ascending and in alphabetical order. */
function mostEqualityFilters({ fields }: Index): number {
  return fields.findIndex(
    ({ fieldPath, order }, place) =>
      fieldPath === NAME ||
      order === 'DESCENDING' ||
      fieldPath < (fields[place - 1]?.fieldPath ?? ''),
  );
}

export function mayBeEqualityOnly(used: Index): boolean {
  return mostEqualityFilters(used) === withoutName(used.fields).length;
}

function declaredIndexes({ indexes, fieldOverrides = [] }: IndexFile): Index[] {
  const singles = fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes: modes }) =>
    modes.map(({ queryScope = 'COLLECTION', ...mode }) => ({
      collectionGroup,
      queryScope,
      fields: [{ fieldPath, ...mode }],
    })),
  );
  return [...indexes, ...singles];
}

/** Firestore takes equality filters in any order, and merges indexes that sort alike. */
function serves(indexes: string[][], filters: string[], sort: string[]): boolean {
  const usable = indexes
    .filter((keys) => isEqual(keys.slice(-sort.length), sort))
    .map((keys) => keys.slice(0, -sort.length))
    .filter((keys) => keys.every((key) => filters.includes(key)));
  return usable.length > 0 && filters.every((key) => usable.flat().includes(key));
}

function isCovered(used: Index, declared: Index[], equalityOnly: boolean): boolean {
  // Collections have an automatic index on each field; collection groups have none.
  if (equalityOnly && used.queryScope === 'COLLECTION') return true;
  const indexes = declared
    .filter((index) => index.collectionGroup === used.collectionGroup)
    .filter((index) => index.queryScope === used.queryScope)
    .map((index) => withName(index.fields).map(keyOf));
  const keys = used.fields.map(keyOf);
  const unsorted = withoutName(used.fields).length - (equalityOnly ? 0 : 1);
  const mostFilters = Math.min(mostEqualityFilters(used), unsorted);
  return range(Math.max(mostFilters, 0) + 1).some((count) =>
    serves(indexes, keys.slice(0, count), keys.slice(count)),
  );
}

function asDeclared(used: Index): Index {
  const fields = withoutName(used.fields);
  return isEqual(withName(fields), used.fields) ? { ...used, fields } : used;
}

/** The entries that an index file lacks for the indexes that the emulator reports as used. */
export function missingIndexes(
  used: Index[],
  file: IndexFile,
  equalityOnly: readonly string[],
): Index[] {
  const declared = declaredIndexes(file);
  const isListed = (index: Index) =>
    mayBeEqualityOnly(index) && equalityOnly.includes(signatureOf(index));
  return used.filter((index) => !isCovered(index, declared, isListed(index))).map(asDeclared);
}
