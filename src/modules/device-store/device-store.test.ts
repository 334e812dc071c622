import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { deviceDraft, deviceTable, eraseDeviceStore, useStorageFault } from '.';

const phone = vi.hoisted(() => ({ sqlite: null, drafts: new Map(), full: false }));

vi.mock('expo-sqlite', async () => {
  const { openDatabaseSync } = await import('../../../test/phone/sqlite');
  return { openDatabaseSync: () => (phone.sqlite = openDatabaseSync()) };
});
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => phone.drafts.get(key) ?? null,
    getAllKeys: async () => [...phone.drafts.keys()],
    removeItem: async (key) => phone.drafts.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => phone.drafts.delete(key)),
    setItem: async (key, text) => {
      if (phone.full) throw new Error('write failed: ENOSPC (No space left on device)');
      phone.drafts.set(key, text);
    },
  },
}));

const PAGES_LONG = 'x'.repeat(20_000);
const table = deviceTable('ann', 'notes.v1');
const fault = () => useStorageFault.getState().fault;
const onDisk = async () =>
  (await phone.sqlite.getAllAsync('SELECT value FROM records ORDER BY key')).map(({ value }) =>
    JSON.parse(value),
  );

/** SQLite answers with its real SQLITE_FULL once it may take no more pages. */
function setFull(full) {
  phone.full = full;
  phone.sqlite.execSync(`PRAGMA max_page_count = ${full ? 1 : 100_000}`);
}

beforeEach(() => vi.useFakeTimers());
afterEach(async () => {
  setFull(false);
  await eraseDeviceStore('ann');
  await vi.runAllTimersAsync();
  vi.useRealTimers();
});

it('says that storage is full until what did not fit is stored', async () => {
  const draft = deviceDraft('ann', 'recipe.v1');
  setFull(true);
  await expect(table.write([['a', PAGES_LONG]])).rejects.toThrow('disk is full');
  await expect(draft.write('Soup')).rejects.toThrow('ENOSPC');
  await vi.advanceTimersByTimeAsync(60_000);
  expect([fault(), await onDisk(), phone.drafts.size]).toEqual(['full', [], 0]);
  expect([await table.read('a'), await draft.read()]).toEqual([PAGES_LONG, 'Soup']);

  setFull(false);
  await vi.advanceTimersByTimeAsync(2000);
  expect([fault(), await onDisk(), phone.drafts.size]).toEqual([null, [PAGES_LONG], 1]);
});

it('stores nothing of an account that signed out while storage was full', async () => {
  setFull(true);
  await table.write([['a', PAGES_LONG]]).catch(() => null);
  await eraseDeviceStore('ann');
  setFull(false);
  await vi.advanceTimersByTimeAsync(2000);
  expect([fault(), await onDisk()]).toEqual([null, []]);
});

it('ends with the newest value of every row, however writes and a full disk overlap', async () => {
  const write = fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.option(fc.nat(9)));
  const events = fc.array(fc.oneof(write, fc.constantFrom('fill', 'free', 'wait')), {
    size: 'medium',
  });
  await fc.assert(
    fc.asyncProperty(events, async (all) => {
      const wanted = new Map();
      for (const event of all) {
        if (event === 'wait') await vi.advanceTimersByTimeAsync(1000);
        else if (typeof event === 'string') setFull(event === 'fill');
        else {
          const value = event[1] === null ? null : event[1] + PAGES_LONG;
          wanted.set(event[0], value);
          table.write([[event[0], value]]).catch(() => null);
        }
      }
      const values = ['a', 'b', 'c'].flatMap((key) => wanted.get(key) ?? []);
      await vi.advanceTimersByTimeAsync(0);
      expect(await table.readAll()).toEqual(values);
      setFull(false);
      await vi.advanceTimersByTimeAsync(2000);
      expect([fault(), await onDisk()]).toEqual([null, values]);
      await eraseDeviceStore('ann');
    }),
    { seed: 1, numRuns: 60 },
  );
});
