import { openDB } from 'idb';
import type { Database } from './types';

const STORE = 'records';

export function openDatabase(name: string): Database {
  const opened = openDB(name, 1, { upgrade: (database) => database.createObjectStore(STORE) });
  return {
    read: async (table, key) => (await opened).get(STORE, [table, key]),
    // An array sorts after every string, so this spans all of a table's keys.
    readAll: async (table) => (await opened).getAll(STORE, IDBKeyRange.bound([table], [table, []])),
    write: async (table, rows) => {
      const { store, done } = (await opened).transaction(STORE, 'readwrite');
      const requests = rows.map(([key, value]) =>
        value === null ? store.delete([table, key]) : store.put(value, [table, key]),
      );
      await Promise.all([...requests, done]);
    },
    erase: async () => (await opened).clear(STORE),
  };
}
