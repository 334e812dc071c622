export type Row<Value> = readonly [key: string, value: Value];

/** One account's rows on this device, as text in named tables. */
export type Database = {
  read: (table: string, key: string) => Promise<string | undefined>;
  readAll: (table: string) => Promise<string[]>;
  /** In the order of `readAll`. */
  readKeys: (table: string) => Promise<string[]>;
  /** All or nothing, in the order asked. A null value removes its row. */
  write: (table: string, rows: readonly Row<string | null>[]) => Promise<void>;
  erase: () => Promise<void>;
};
