import { APP_VERSION, type Reading } from '@cooking/core/contract';
import { itemOf } from '@cooking/core/cookbook';
import type {
  Collection,
  Content,
  Cookbook,
  Item,
  SyncCursor,
  SyncPage,
} from '@cooking/core/cookbook';
import { reportFault } from '@/modules/crash-reports';
import { deviceTable, type DeviceTable, type Row } from '@/modules/device-store';

/** What the server has said of the cookbook, without the changes that it has yet to get. */
export type Replica = Cookbook & {
  cursor: SyncCursor | null;
  /** When the last complete reading was asked for, by this device's clock; 0 before the first. */
  syncedAt: number;
  /** The version of the app that left out something which it did not know. */
  partlyReadBy?: string;
};

type Head = Pick<Replica, 'cursor' | 'syncedAt' | 'partlyReadBy'> & { collections: Collection[] };

const HEAD = 'head';

const headOf = (uid: string): DeviceTable<Head> => deviceTable(uid, 'cookbook-head.v1');
const itemsOf = (uid: string): DeviceTable<Item> => deviceTable(uid, 'cookbook-items.v1');

/** Whole recipes are read one at a time, so that opening the cookbook parses none. */
export function contentsOf(uid: string): DeviceTable<Content> {
  return deviceTable(uid, 'cookbook-contents.v1');
}

function byId<Value extends { id: string }>(values: Value[]): Map<string, Value> {
  return new Map(values.map((value) => [value.id, value]));
}

export async function readReplica(uid: string): Promise<Replica> {
  // The head first: items that another tab writes meanwhile are then only read twice.
  const head = await headOf(uid).read(HEAD);
  // An updated app reads everything again, since it may know what the older one skipped.
  const readsAgain = (head?.partlyReadBy ?? APP_VERSION) !== APP_VERSION;
  return {
    items: byId(await itemsOf(uid).readAll()),
    collections: byId(head?.collections ?? []),
    cursor: readsAgain ? null : (head?.cursor ?? null),
    partlyReadBy: readsAgain ? undefined : head?.partlyReadBy,
    syncedAt: head?.syncedAt ?? 0,
  };
}

/** The cursor is stored last, so a page that is cut off is asked for again. */
export async function storePage(
  uid: string,
  replica: Replica,
  { value: { entries, collections, cursor }, whole }: Reading<SyncPage>,
  askedAt: number,
): Promise<Replica> {
  const items = entries.map(({ entry, content }) => {
    const item = itemOf(entry, content, askedAt);
    // The server says no more about what was unsaved, and Undo should bring its card straight back.
    const unsaved = !entry.saved && !entry.own;
    return unsaved ? { ...item, face: replica.items.get(entry.id)?.face ?? null } : item;
  });
  const next: Replica = {
    items: items.length > 0 ? byId([...replica.items.values(), ...items]) : replica.items,
    collections:
      collections.length > 0
        ? byId([...replica.collections.values(), ...collections])
        : replica.collections,
    cursor,
    syncedAt: cursor.after ? replica.syncedAt : askedAt,
    partlyReadBy: whole ? replica.partlyReadBy : APP_VERSION,
  };
  const { syncedAt, partlyReadBy } = next;
  const head = { cursor, syncedAt, partlyReadBy, collections: [...next.collections.values()] };
  // A device that is full still shows the page, from memory.
  await Promise.all([
    contentsOf(uid).write(entries.map(({ entry, content }) => [entry.id, content])),
    itemsOf(uid).write(items.map((item): Row<Item> => [item.id, item])),
  ])
    .then(() => headOf(uid).write([[HEAD, head]]))
    .catch(reportFault);
  return next;
}
