import AsyncStorage from '@react-native-async-storage/async-storage';
import memoize from 'lodash/memoize';
import { openDatabase } from './database';
import type { Row } from './types';
import { dropHeldRows, heldRows, placesUnder, writeOrHold } from './unstored-rows';

export type { Row };
export { useStorageFault, type StorageFault } from './unstored-rows';

const databaseOf = memoize((uid: string) => openDatabase(`account-${uid}`));

export type DeviceTable<Value> = {
  read: (key: string) => Promise<Value | undefined>;
  readAll: () => Promise<Value[]>;
  /**
   * All or nothing. A null value removes its row. If it throws, the rows are still read back from
   * memory and are stored once there is room, and the app's banner says so until then.
   */
  write: (rows: readonly Row<Value | null>[]) => Promise<void>;
};

/** A name that ends in its format's version, such as `outbox.v1`. */
type VersionedName = `${string}.v${number}`;

const textOf = (value: unknown): string | null => (value === null ? null : JSON.stringify(value));

export function deviceTable<Value>(uid: string, table: VersionedName): DeviceTable<Value> {
  const database = databaseOf(uid);
  const place = `tables/${uid}/${table}`;

  async function readTexts(): Promise<(string | null)[]> {
    const held = heldRows(place);
    if (held.size === 0) return database.readAll(table);
    const [keys, texts] = await Promise.all([database.readKeys(table), database.readAll(table)]);
    const stored = keys.map((key, at): Row<string | null> => [key, texts[at] ?? null]);
    return [...new Map([...stored, ...held])]
      .sort(([a], [b]) => (a < b ? -1 : 1))
      .map(([, text]) => text);
  }

  return {
    read: async (key) => {
      const held = heldRows(place);
      const text = held.has(key) ? held.get(key) : await database.read(table, key);
      return text ? JSON.parse(text) : undefined;
    },
    readAll: async () =>
      (await readTexts()).filter((text) => text !== null).map((text) => JSON.parse(text)),
    write: (rows) =>
      writeOrHold(
        place,
        rows.map(([key, value]) => [key, textOf(value)]),
        (texts) => database.write(table, texts),
      ),
  };
}

export type Draft<Value> = {
  read: () => Promise<Value | null>;
  /** Null removes the draft. */
  write: (value: Value | null) => Promise<void>;
};

async function storeDrafts(rows: Row<string | null>[]): Promise<void> {
  for (const [key, text] of rows) {
    await (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
  }
}

/** A draft that cannot be stored is held and tried again, as a table's rows are. */
export function deviceDraft<Value>(uid: string, name: VersionedName): Draft<Value> {
  const key = `drafts/${uid}/${name}`;
  return {
    read: async () => {
      const held = heldRows(key);
      return JSON.parse(
        (held.has(key) ? held.get(key) : await AsyncStorage.getItem(key)) ?? 'null',
      );
    },
    write: (value) => writeOrHold(key, [[key, textOf(value)]], storeDrafts),
  };
}

async function draftKeys(uid: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`drafts/${uid}/`));
}

export async function countDrafts(uid: string): Promise<number> {
  const held = placesUnder(`drafts/${uid}/`).filter((key) => heldRows(key).get(key));
  return new Set([...(await draftKeys(uid)), ...held]).size;
}

export async function eraseDeviceStore(uid: string): Promise<void> {
  dropHeldRows(`tables/${uid}/`);
  dropHeldRows(`drafts/${uid}/`);
  await Promise.all([databaseOf(uid).erase(), AsyncStorage.multiRemove(await draftKeys(uid))]);
}
