import { z } from 'zod';
import { idSchema, whenUnknown } from '../contract';
import { LANGUAGES, type Language } from '../language';
import { requiredText } from '../text';
import { VISIBILITIES } from '../visibility';
import { COOKBOOK_LIMITS } from './entry';
import { clipped } from './item';
import { SHELF_NAMES } from './shelf';

export const COLLECTION_AUDIENCES = ['private', 'friends', 'followers', 'everyone'] as const;

/** `collections/{id}`. Its recipes name it; it does not list them. */
export const collectionSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  name: z.string(),
  visibility: whenUnknown(z.enum(['private', ...VISIBILITIES]), 'friends'),
  coverId: z.string().nullable(),
  position: z.number(),
  /** The document stays, so that other devices hear of it and Undo loses nothing. */
  deleted: z.boolean(),
});
export type Collection = z.infer<typeof collectionSchema>;

// Accents stay: "Pâté" and "Pâte" are different shelves.
function nameKey(name: string): string {
  return name.trim().replace(/\s+/g, ' ').normalize('NFKC').toUpperCase().toLowerCase();
}

function shelfKeys(languages: readonly Language[]): string[] {
  return Object.values(SHELF_NAMES).flatMap((names) => languages.map((one) => nameKey(names[one])));
}

/** In any language, since the cook may change theirs. */
function isShelfName(name: string): boolean {
  return shelfKeys(LANGUAGES).includes(nameKey(name));
}

export function collectionNamed(
  collections: readonly Collection[],
  name: string,
): Collection | undefined {
  const key = nameKey(name);
  return collections.find((collection) => nameKey(collection.name) === key);
}

/** For a new collection beside `others`, or one that is renamed. */
export function collectionNameSchema(others: readonly Collection[], currentName = ''): z.ZodString {
  const limit = COOKBOOK_LIMITS.collections;
  return requiredText(COOKBOOK_LIMITS.collectionName)
    .refine((name) => name === currentName || !isShelfName(name), 'shelf-name')
    .refine((name) => !collectionNamed(others, name), 'collection-exists')
    .refine(() => others.length < limit, `too-many:${limit}`);
}

/** The collection that an imported category goes to. One that is named like a shelf gets a number. */
export function nameForImported(category: string, mine: readonly Collection[]): string {
  const name = clipped(category.trim(), COOKBOOK_LIMITS.collectionName);
  return isShelfName(name) && !collectionNamed(mine, name) ? `${name} (2)` : name;
}

/**
 * Two devices can each take one name while apart. All but the first then get a number, the same on
 * every device. Merging them instead would lose what the other device has yet to file.
 * So does one that is named like a shelf in the cook's language.
 */
export function numberedNamesakes(
  ordered: readonly Collection[],
  language: Language,
): Pick<Collection, 'id' | 'name'>[] {
  const taken = new Set(ordered.map(({ name }) => nameKey(name)));
  const unclaimed = new Set(taken);
  for (const key of shelfKeys([language])) unclaimed.delete(key);
  return ordered.flatMap(({ id, name }) => {
    if (unclaimed.delete(nameKey(name))) return [];
    for (let number = 2; ; number++) {
      const ending = ` (${number})`;
      const numbered = clipped(name, COOKBOOK_LIMITS.collectionName - ending.length) + ending;
      if (taken.has(nameKey(numbered))) continue;
      taken.add(nameKey(numbered));
      return { id, name: numbered };
    }
  });
}

/** Those that are not deleted, in the owner's order. */
export function orderedCollections(collections: Iterable<Collection>): Collection[] {
  return [...collections]
    .filter(({ deleted }) => !deleted)
    .sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
}

export function newCollection(
  fields: Pick<Collection, 'id' | 'ownerId' | 'name' | 'visibility'>,
  ordered: readonly Collection[],
): Collection {
  const position = (ordered.at(-1)?.position ?? -1) + 1;
  return { ...fields, coverId: null, position, deleted: false };
}

/** The positions that change when one collection moves to another place in the order. */
export function positionsAfterMove(
  ordered: readonly Collection[],
  from: number,
  to: number,
): Pick<Collection, 'id' | 'position'>[] {
  const moved = [...ordered];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved.flatMap(({ id, position }, at) => (position === at ? [] : { id, position: at }));
}
