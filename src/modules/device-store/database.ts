import { openDatabaseSync } from 'expo-sqlite';
import type { Database } from './types';

type Found = { value: string };

export function openDatabase(name: string): Database {
  const sqlite = openDatabaseSync(`${name}.db`);
  sqlite.execSync(`
    PRAGMA journal_mode = WAL;
    CREATE TABLE IF NOT EXISTS records (
      list TEXT NOT NULL, key TEXT NOT NULL, value TEXT NOT NULL, PRIMARY KEY (list, key)
    );`);

  // One connection holds one transaction, so work takes turns.
  let previous: Promise<unknown> = Promise.resolve();
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = previous.then(work, work);
    previous = result;
    return result;
  }

  return {
    read: (table, key) =>
      inTurn(async () => {
        const sql = 'SELECT value FROM records WHERE list = ? AND key = ?';
        return (await sqlite.getFirstAsync<Found>(sql, table, key))?.value;
      }),
    readAll: (table) =>
      inTurn(async () => {
        const sql = 'SELECT value FROM records WHERE list = ? ORDER BY key';
        return (await sqlite.getAllAsync<Found>(sql, table)).map(({ value }) => value);
      }),
    readKeys: (table) =>
      inTurn(async () => {
        const sql = 'SELECT key AS value FROM records WHERE list = ? ORDER BY key';
        return (await sqlite.getAllAsync<Found>(sql, table)).map(({ value }) => value);
      }),
    write: (table, rows) =>
      inTurn(async () => {
        // On a full disk SQLite rolls back by itself. `withTransactionAsync` would then throw the
        // failure of its own rollback in place of the cause.
        try {
          await sqlite.execAsync('BEGIN');
          for (const [key, value] of rows) {
            await (value === null
              ? sqlite.runAsync('DELETE FROM records WHERE list = ? AND key = ?', table, key)
              : sqlite.runAsync('REPLACE INTO records VALUES (?, ?, ?)', table, key, value));
          }
          await sqlite.execAsync('COMMIT');
        } catch (error) {
          await sqlite.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    erase: () => inTurn(() => sqlite.execAsync('DELETE FROM records; VACUUM;')),
  };
}
