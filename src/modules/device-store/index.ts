import AsyncStorage from '@react-native-async-storage/async-storage';
import memoize from 'lodash/memoize';
import { openDatabase } from './database';
import type { Row } from './types';

export type { Row };

const databaseOf = memoize((uid: string) => openDatabase(`account-${uid}`));

export type DeviceTable<Value> = {
  read: (key: string) => Promise<Value | undefined>;
  readAll: () => Promise<Value[]>;
  /** All or nothing. A null value removes its row. */
  write: (rows: readonly Row<Value | null>[]) => Promise<void>;
};

/** A name that ends in its format's version, such as `outbox.v1`. */
type VersionedName = `${string}.v${number}`;

export function deviceTable<Value>(uid: string, table: VersionedName): DeviceTable<Value> {
  const database = databaseOf(uid);
  return {
    read: async (key) => {
      const text = await database.read(table, key);
      return text === undefined ? undefined : JSON.parse(text);
    },
    readAll: async () => (await database.readAll(table)).map((text) => JSON.parse(text)),
    write: (rows) =>
      database.write(
        table,
        rows.map(([key, value]) => [key, value === null ? null : JSON.stringify(value)]),
      ),
  };
}

export type Draft<Value> = {
  read: () => Promise<Value | null>;
  /** Null removes the draft. */
  write: (value: Value | null) => Promise<void>;
};

export function deviceDraft<Value>(uid: string, name: VersionedName): Draft<Value> {
  const key = `drafts/${uid}/${name}`;
  return {
    read: async () => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'),
    write: (value) =>
      value === null
        ? AsyncStorage.removeItem(key)
        : AsyncStorage.setItem(key, JSON.stringify(value)),
  };
}

async function draftKeys(uid: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`drafts/${uid}/`));
}

export async function countDrafts(uid: string): Promise<number> {
  return (await draftKeys(uid)).length;
}

export async function eraseDeviceStore(uid: string): Promise<void> {
  await Promise.all([databaseOf(uid).erase(), AsyncStorage.multiRemove(await draftKeys(uid))]);
}
