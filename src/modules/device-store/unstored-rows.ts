import { create } from 'zustand';
import { isStorageFull } from '@/shared/storage-full';
import type { Row } from './types';

const RETRY_MS = 2000;

type Text = string | null;
type Write = (rows: Row<Text>[]) => Promise<void>;
type Latest = { text: Text; failed: boolean };

/** The newest value of each row that is not stored yet, and why the last write failed, if it did. */
type Backlog = { rows: Map<string, Latest>; write: Write; fault: StorageFault };

export type StorageFault = 'full' | 'failing' | null;

/** Set for as long as anything that was written is only in memory. */
export const useStorageFault = create<{ fault: StorageFault }>(() => ({ fault: null }));

const backlogs = new Map<string, Backlog>();
let retry: ReturnType<typeof setTimeout> | undefined;

function retryAll(): void {
  retry = undefined;
  for (const [place, { write, fault }] of backlogs) {
    // Another failure schedules the next try.
    if (fault) writeOrHold(place, [], write).catch(() => undefined);
  }
}

function announce(): void {
  const fault = [...backlogs.values()].find((backlog) => backlog.fault)?.fault ?? null;
  if (fault !== useStorageFault.getState().fault) useStorageFault.setState({ fault });
  if (fault) retry ??= setTimeout(retryAll, RETRY_MS);
}

/**
 * Writes the rows along with those that failed before. A failure is thrown, and the rows are held
 * in memory and tried again until they are stored or replaced.
 */
export async function writeOrHold(place: string, rows: Row<Text>[], write: Write): Promise<void> {
  const backlog = backlogs.get(place) ?? { rows: new Map<string, Latest>(), write, fault: null };
  backlogs.set(place, backlog);
  const batch = new Map([...backlog.rows].filter(([, { failed }]) => failed));
  for (const [key, text] of rows) batch.set(key, { text, failed: false });
  for (const [key, latest] of batch) backlog.rows.set(key, latest);
  if (batch.size === 0) return;
  try {
    await write([...batch].map(([key, { text }]) => [key, text]));
    for (const [key, latest] of batch) {
      if (backlog.rows.get(key) === latest) backlog.rows.delete(key);
    }
    if (![...backlog.rows.values()].some(({ failed }) => failed)) backlog.fault = null;
  } catch (error) {
    for (const latest of batch.values()) latest.failed = true;
    if (backlog.rows.size > 0) backlog.fault = isStorageFull(error) ? 'full' : 'failing';
    throw error;
  } finally {
    announce();
  }
}

/** What a reader must lay over the stored rows. It is empty while writes succeed. */
export function heldRows(place: string): Map<string, Text> {
  const backlog = backlogs.get(place);
  return new Map(backlog?.fault ? [...backlog.rows].map(([key, { text }]) => [key, text]) : []);
}

export function placesUnder(prefix: string): string[] {
  return [...backlogs.keys()].filter((place) => place.startsWith(prefix));
}

export function dropHeldRows(prefix: string): void {
  for (const place of placesUnder(prefix)) backlogs.delete(place);
  announce();
}
