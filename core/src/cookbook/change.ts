import type { RecipeContent } from '../recipe';
import { collectionSchema, type Collection } from './collection';
import { blankEntry, type CookbookEntry } from './entry';
import { itemOf, type Face, type Item } from './item';

type Lists = Pick<CookbookEntry, 'collectionIds' | 'notes' | 'cookedAt'>;
type Fields = Omit<CookbookEntry, keyof Lists | 'id' | 'own'>;

/** Names only the fields and list members that it means, so edits from two devices merge. */
export type EntryEdit = { set?: Partial<Fields>; add?: Partial<Lists>; drop?: Partial<Lists> };

export type CollectionEdit = Pick<Collection, 'id'> & Partial<Collection>;

/** For several ids, it can only save, unsave and file. `seen` is the recipe as the screen showed it. */
export type EntryChange = EntryEdit & { ids: string[]; face?: Face; seen?: RecipeContent };

/** Applying one twice gives the same as applying it once. */
export type Change = EntryChange | { edits: CollectionEdit[] };

export type Cookbook = {
  items: ReadonlyMap<string, Item>;
  collections: ReadonlyMap<string, Collection>;
};

function edited<Member>(list: Member[], add: Member[] = [], drop: Member[] = []): Member[] {
  if (add.length + drop.length === 0) return list;
  return [...new Set([...list, ...add])].filter((member) => !drop.includes(member));
}

export function withEdit<Entry extends CookbookEntry>(
  entry: Entry,
  { set, add, drop }: EntryEdit,
): Entry {
  return {
    ...entry,
    ...set,
    collectionIds: edited(entry.collectionIds, add?.collectionIds, drop?.collectionIds),
    notes: edited(entry.notes, add?.notes, drop?.notes),
    cookedAt: edited(entry.cookedAt, add?.cookedAt, drop?.cookedAt),
  };
}

/** What the server will hold once it has these changes. */
export function withChanges(cookbook: Cookbook, changes: readonly Change[]): Cookbook {
  if (changes.length === 0) return cookbook;
  const items = new Map(cookbook.items);
  const collections = new Map(cookbook.collections);
  for (const change of changes) {
    if ('edits' in change) {
      for (const edit of change.edits) {
        const whole = collectionSchema.safeParse({ ...collections.get(edit.id), ...edit });
        if (whole.success) collections.set(edit.id, whole.data);
      }
    } else {
      for (const id of change.ids) {
        const item = items.get(id) ?? itemOf(blankEntry(id), null, 0);
        items.set(id, { ...withEdit(item, change), face: change.face ?? item.face });
      }
    }
  }
  const reshelved = changes.some((change) => 'edits' in change);
  return { items, collections: reshelved ? collections : cookbook.collections };
}

export function saving(face: Face, now: number): EntryChange {
  const { id, kind, title } = face;
  return { ids: [id], face, set: { kind, title, saved: true, savedAt: now } };
}

/** Replaces only the versions that the writer had before them, so another device's is kept. */
export function rewritingNote(shown: readonly string[], text: string): EntryEdit {
  return {
    add: { notes: text === '' ? [] : [text] },
    drop: { notes: shown.filter((version) => version !== text) },
  };
}

export type Undoable = { changes: Change[]; undo: Change[] };

/** Puts entries into one collection, out of another, or both. Undo touches only what changed. */
export function filing(
  entries: readonly CookbookEntry[],
  { into, outOf }: { into?: string; outOf?: string },
): Undoable {
  const result: Undoable = { changes: [], undo: [] };
  const file = (id: string | undefined, present: boolean): void => {
    if (id === undefined) return;
    const affected = entries.filter(({ collectionIds }) => collectionIds.includes(id) !== present);
    const ids = affected.map((entry) => entry.id);
    const lists = { collectionIds: [id] };
    result.changes.push(present ? { ids, add: lists } : { ids, drop: lists });
    result.undo.push(present ? { ids, drop: lists } : { ids, add: lists });
  };
  file(into, true);
  if (outOf !== into) file(outOf, false);
  return result;
}

export function unsaving(ids: string[]): Undoable {
  return { changes: [{ ids, set: { saved: false } }], undo: [{ ids, set: { saved: true } }] };
}

export function deletingCollection(id: string): Undoable {
  return {
    changes: [{ edits: [{ id, deleted: true }] }],
    undo: [{ edits: [{ id, deleted: false }] }],
  };
}
