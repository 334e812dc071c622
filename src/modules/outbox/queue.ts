import { isRefusal } from '@cooking/core/contract';
import type { DeviceTable, Row } from '@/modules/device-store';
import type { Entries, Entry, Outcome, Step, Wish } from './types';

const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 30_000;

// A sent wish still corrects lists that were fetched before it, stored ones too.
const SENT_KEPT = 300;

export type QueueParts = {
  table: DeviceTable<Entry>;
  perform: (step: Step) => Promise<unknown>;
  isOnline: () => boolean;
  newId: () => string;
  /** Starts the sending of a new wish, which the screen should have drawn by then. */
  afterPaint: (send: () => void) => void;
  onChange: (entries: Entries) => void;
  /** The entry will never be sent again: it was delivered, replaced or discarded. */
  onFinished: (entry: Entry) => void;
  onStorageFault: (error: unknown) => void;
};

export type Queue = {
  add: (wish: Wish) => Promise<void>;
  discard: (key: string) => Promise<void>;
  /** Sends what waits now, without sitting out any delay. */
  wake: () => void;
  close: () => void;
};

function mayPass(error: unknown): boolean {
  return !isRefusal(error) || error.code === 'too-fast' || error.code === 'signed-out';
}

/** One account's wishes. They are sent one at a time, and stop waiting only on the server's answer. */
export async function openQueue(parts: QueueParts): Promise<Queue> {
  const stored = (await parts.table.readAll()).sort((a, b) => a.queuedAt - b.queuedAt);
  const entries = new Map(stored.map((entry) => [entry.key, entry]));
  const heldLanes = new Set<string>();
  let lastQueuedAt = stored.at(-1)?.queuedAt ?? 0;
  let delay = FIRST_DELAY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let sending = false;
  let closed = false;

  const laneOf = (entry: Entry): string => entry.lane ?? entry.key;

  function store(rows: Row<Entry | null>[]): Promise<void> {
    for (const [key, entry] of rows) {
      if (entry) entries.set(key, entry);
      else entries.delete(key);
    }
    parts.onChange(new Map(entries));
    return parts.table.write(rows).catch(parts.onStorageFault);
  }

  function settle(entry: Entry, outcome: Outcome): void {
    if (closed || entries.get(entry.key)?.id !== entry.id) return;
    const settled = { ...entry, outcome };
    const forgotten = [...entries.values()]
      .filter((other) => other.outcome.state === 'sent')
      .slice(0, -SENT_KEPT)
      .map(({ key }): Row<null> => [key, null]);
    const kept = outcome.state === 'sent' ? { ...settled, steps: [] } : settled;
    void store([...forgotten, [entry.key, entry.what === undefined ? null : kept]]);
    if (outcome.state === 'sent' || entry.what === undefined) parts.onFinished(settled);
  }

  async function send(entry: Entry): Promise<void> {
    try {
      let answer: unknown = null;
      for (const step of entry.steps) {
        if (closed) return;
        answer = await parts.perform(step);
      }
      settle(entry, { state: 'sent', sentAt: Date.now(), answer });
    } catch (error) {
      if (isRefusal(error) && !mayPass(error)) {
        settle(entry, { state: 'refused', code: error.code, values: error.values });
      } else heldLanes.add(laneOf(entry));
    }
  }

  function nextToSend(): Entry | undefined {
    if (closed || !parts.isOnline()) return undefined;
    return [...entries.values()].find(
      (entry) => entry.outcome.state === 'waiting' && !heldLanes.has(laneOf(entry)),
    );
  }

  async function drain(): Promise<void> {
    if (sending) return;
    sending = true;
    for (let entry = nextToSend(); entry; entry = nextToSend()) await send(entry);
    sending = false;
    if (heldLanes.size === 0) delay = FIRST_DELAY_MS;
    else if (!closed && retry === undefined) {
      retry = setTimeout(wake, delay);
      delay = Math.min(2 * delay, LONGEST_DELAY_MS);
    }
  }

  function wake(): void {
    clearTimeout(retry);
    retry = undefined;
    heldLanes.clear();
    void drain();
  }

  function replace(key: string, entry: Entry | null): Promise<void> {
    const older = entries.get(key);
    // A wish that replaces a waiting one takes its place in line; any other goes to the end.
    if (older?.outcome.state !== 'waiting') entries.delete(key);
    const written = store([[key, entry]]);
    if (older && older.outcome.state !== 'sent') parts.onFinished(older);
    parts.afterPaint(drain);
    return written;
  }

  parts.onChange(new Map(entries));
  void drain();

  return {
    add: (wish) => {
      const older = entries.get(wish.key);
      lastQueuedAt = Math.max(lastQueuedAt + 1, Date.now());
      const queuedAt = older?.outcome.state === 'waiting' ? older.queuedAt : lastQueuedAt;
      return replace(wish.key, {
        ...wish,
        id: parts.newId(),
        queuedAt,
        outcome: { state: 'waiting' },
      });
    },
    discard: (key) => replace(key, null),
    wake,
    close: () => {
      closed = true;
      clearTimeout(retry);
    },
  };
}
