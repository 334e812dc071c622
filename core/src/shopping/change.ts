import { blankEntry, shoppingEntrySchema, type ShoppingEntry } from './entry';

/** Fields to write. The members of `picked`, `ticks` and `marks` join those that are stored. */
export type Patch = Partial<Omit<ShoppingEntry, 'id'>>;

/** A null patch deletes the entry. */
export type ShoppingChange = { id: string; patch: Patch | null };

/** What release 0.1 may have left in a device's outbox. */
type EarlierChange =
  | { id: string; entry: object | null }
  | { id: string; line: number; mark: ShoppingEntry['marks'][string] };

export type StoredChange = ShoppingChange | EarlierChange;

export function patched(entry: ShoppingEntry, patch: Patch): ShoppingEntry {
  return {
    ...entry,
    ...patch,
    picked: { ...entry.picked, ...patch.picked },
    ticks: { ...entry.ticks, ...patch.ticks },
    marks: { ...entry.marks, ...patch.marks },
  };
}

function changed(entry: ShoppingEntry, change: StoredChange): ShoppingEntry | null {
  if ('patch' in change) return change.patch && patched(entry, change.patch);
  if ('entry' in change) return change.entry && shoppingEntrySchema.parse(change.entry);
  return patched(entry, { marks: { [change.line]: change.mark } });
}

/** Does what the server will do with the same writes. */
export function applyChanges(
  entries: readonly ShoppingEntry[],
  changes: readonly StoredChange[],
): ShoppingEntry[] {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  for (const change of changes) {
    const entry = changed(byId.get(change.id) ?? blankEntry(change.id), change);
    if (entry) byId.set(change.id, entry);
    else byId.delete(change.id);
  }
  return [...byId.values()];
}

export function mapValues<From, To>(
  members: Record<string, From>,
  valueOf: (value: From, key: string) => To,
): Record<string, To> {
  return Object.fromEntries(
    Object.entries(members).map(([key, value]) => [key, valueOf(value, key)]),
  );
}

function inverse(entry: ShoppingEntry, patch: Patch): Patch {
  const { picked = {}, ticks = {}, marks = {} } = patch;
  return {
    ...mapValues(patch, (_, field) => entry[field as keyof Patch]),
    picked: mapValues(picked, (_, key) => entry.picked[key] ?? null),
    ticks: mapValues(ticks, (_, key) => entry.ticks[key] ?? null),
    marks: mapValues(marks, (_, key) => entry.marks[key] ?? 'needed'),
  };
}

/** What takes back `changes`, and leaves whatever else has happened since. */
export function undoing(
  entries: readonly ShoppingEntry[],
  changes: readonly ShoppingChange[],
): ShoppingChange[] {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  return changes.map(({ id, patch }) => {
    const entry = byId.get(id);
    if (!entry) return { id, patch: null };
    const { id: _, ...fields } = entry;
    return { id, patch: patch ? inverse(entry, patch) : fields };
  });
}
