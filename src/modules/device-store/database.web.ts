import { openDB } from 'idb';
import type { Database } from './types';

const STORE = 'records';

// An array sorts after every string, so this spans all of a table's keys.
const keysOf = (table: string): IDBKeyRange => IDBKeyRange.bound([table], [table, []]);

/** A browser that runs out of room aborts the transaction, and does not always say why. */
function causeOf(error: unknown): unknown {
  const isAborted = error instanceof DOMException && error.name === 'AbortError';
  return isAborted ? new DOMException(error.message, 'QuotaExceededError') : error;
}

export function openDatabase(name: string): Database {
  const opened = openDB(name, 1, { upgrade: (database) => database.createObjectStore(STORE) });
  return {
    read: async (table, key) => (await opened).get(STORE, [table, key]),
    readAll: async (table) => (await opened).getAll(STORE, keysOf(table)),
    readKeys: async (table) =>
      (await (await opened).getAllKeys(STORE, keysOf(table))).map((key) =>
        String((key as string[])[1]),
      ),
    write: async (table, rows) => {
      const { store, done } = (await opened).transaction(STORE, 'readwrite');
      const requests = rows.map(async ([key, value]) =>
        value === null ? store.delete([table, key]) : store.put(value, [table, key]),
      );
      await Promise.all([...requests, done]).catch((error: unknown) =>
        Promise.reject(causeOf(error)),
      );
    },
    erase: async () => (await opened).clear(STORE),
  };
}
