import { Refusal } from '@cooking/core/contract';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { openQueue } from './queue';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** A device whose disk outlives each opening of the queue. */
function device(perform) {
  const disk = new Map();
  let ids = 0;
  const state = { online: true, entries: new Map() };
  const table = {
    readAll: async () => structuredClone([...disk.values()]),
    write: async (rows) =>
      rows.forEach(([key, entry]) => (entry ? disk.set(key, entry) : disk.delete(key))),
  };
  const open = () =>
    openQueue({
      table,
      perform,
      isOnline: () => state.online,
      newId: () => String(++ids),
      onChange: (entries) => (state.entries = entries),
      onFinished: vi.fn(),
      afterPaint: (send) => send(),
      onStorageFault: vi.fn(),
    });
  return Object.assign(state, { open });
}

const wish = (key, value, more = {}) => ({
  key,
  value,
  what: key,
  steps: [{ type: 'set', path: key, data: { value } }],
  ...more,
});

it('keeps a wish made offline through a restart, and sends only the newest', async () => {
  const perform = vi.fn(async () => null);
  const phone = device(perform);
  phone.online = false;
  const queue = await phone.open();
  for (const liked of [true, false, true]) await queue.add(wish('like', liked));
  queue.close();
  expect(perform).not.toHaveBeenCalled();

  phone.online = true;
  await phone.open();
  await vi.runAllTimersAsync();
  await phone.open();
  await vi.runAllTimersAsync();
  expect(perform.mock.calls).toEqual([[wish('like', true).steps[0]]]);
});

it('keeps the text of a refused wish, says why, and goes on', async () => {
  const phone = device(async ({ path }) => {
    if (path === 'comment') throw new Refusal('unavailable');
  });
  const queue = await phone.open();
  await queue.add(wish('comment', null, { text: 'Try sumac' }));
  await queue.add(wish('like', true));
  await vi.runAllTimersAsync();
  expect([...phone.entries.values()]).toMatchObject([
    { text: 'Try sumac', outcome: { state: 'refused', code: 'unavailable' } },
    { outcome: { state: 'sent' } },
  ]);
});

it('holds a lane in order while the server says "too fast", but not other wishes', async () => {
  const sent = [];
  let refusals = 2;
  const phone = device(async ({ path }) => {
    if (path === 'first' && refusals-- > 0) throw new Refusal('too-fast');
    sent.push(path);
  });
  const queue = await phone.open();
  for (const key of ['first', 'second']) await queue.add(wish(key, null, { lane: 'comments' }));
  await queue.add(wish('like', true));
  await vi.runAllTimersAsync();
  expect(sent).toEqual(['like', 'first', 'second']);
});

it('ends at the last wish for each key, through lost requests, lost answers and restarts', () => {
  const event = fc.oneof(
    fc.record({ key: fc.constantFrom('a', 'b', 'c'), value: fc.nat() }),
    fc.constantFrom('restart', 'flip', 'wait'),
  );
  const fates = fc.array(fc.constantFrom('arrives', 'request lost', 'answer lost'));
  const property = fc.asyncProperty(
    fc.array(event, { size: 'medium' }),
    fates,
    async (events, [...left]) => {
      const [server, wanted] = [{}, {}];
      const phone = device(async ({ path, data }) => {
        const fate = left.pop() ?? 'arrives';
        if (fate !== 'request lost') server[path] = data.value;
        await new Promise((resolve) => setTimeout(resolve, 300));
        if (fate !== 'arrives') throw new Error(fate);
      });
      let queue = await phone.open();
      for (const next of events) {
        if (next === 'restart') {
          queue.close();
          queue = await phone.open();
        } else if (next === 'flip') phone.online = !phone.online;
        else if (next === 'wait') await vi.advanceTimersByTimeAsync(500);
        else await queue.add(wish(next.key, (wanted[next.key] = next.value)));
      }
      phone.online = true;
      queue.wake();
      await vi.runAllTimersAsync();
      expect(server).toEqual(wanted);
    },
  );
  return fc.assert(property, { seed: 7, numRuns: 40 });
});
