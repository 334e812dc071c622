import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { mapValues, type Patch, type ShoppingChange } from './change';
import { listedLines, type Mark, type ShoppingEntry, type Tick } from './entry';

/** Long enough for a device that was offline to bring its changes. */
const FINISHED_KEPT_MS = 7 * 24 * 60 * 60 * 1000;

function digest(...facts: unknown[]): string {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(facts)))).slice(0, 16);
}

/** Keyed by the amount, so that two devices that tick the same thing write the same tick. */
export function keyedTicks(ticks: readonly Tick[]): Record<string, Tick> {
  return Object.fromEntries(ticks.map((tick) => [digest(tick.round, tick.text, tick.times), tick]));
}

function ticksOfMarks({ round, text, times, marks }: ShoppingEntry): Record<string, Tick> {
  const lines = text.split('\n');
  const marked = (...wanted: Mark[]): string =>
    lines.filter((_, at) => wanted.includes(marks[at] ?? 'needed')).join('\n');
  // A tick covers everything up to its amount, so the bought lines stand on the removed ones.
  const ticks: Tick[] = [
    { round, times, text: marked('removed', 'bought'), mark: 'bought' },
    { round, times, text: marked('removed'), mark: 'removed' },
  ];
  return keyedTicks(ticks.filter((tick) => tick.text));
}

/** Those that hold now, in the same order on every device. */
export function ticksOf(entry: ShoppingEntry): Tick[] {
  const stored = Object.entries(entry.ticks).filter(([, tick]) => tick);
  return Object.entries({ ...ticksOfMarks(entry), ...Object.fromEntries(stored) })
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([, tick]) => (tick?.round === entry.round ? tick : []));
}

/** Turns marks by line number into ticks. It goes with any change of the lines or the servings. */
export function keepingMarks(entry: ShoppingEntry): Pick<ShoppingEntry, 'ticks' | 'marks'> {
  const unstored = Object.entries(ticksOfMarks(entry)).filter(([key]) => !entry.ticks[key]);
  return { ticks: Object.fromEntries(unstored), marks: mapValues(entry.marks, () => 'needed') };
}

/** A digest of all that decides the entry’s items. */
export function stateOf(entry: ShoppingEntry): string {
  const ticks = ticksOf(entry).map(({ text, times, mark }) => [text, times, mark]);
  return digest(entry.round, entry.times, listedLines(entry), ticks);
}

/** An emptied recipe is not deleted yet: another device may have raised its servings meanwhile. */
export function finishing(entry: ShoppingEntry, now: number): Patch {
  return { finished: { at: now, state: stateOf(entry) } };
}

/** False once it is finished, and for what a late write leaves of a deleted entry. */
export function isListed(entry: ShoppingEntry): boolean {
  return entry.text !== '' && (entry.finished === null || entry.finished.state !== stateOf(entry));
}

export function forgettingFinished(
  entries: readonly ShoppingEntry[],
  now: number,
): ShoppingChange[] {
  return entries.flatMap((entry) =>
    entry.finished && now - entry.finished.at > FINISHED_KEPT_MS && !isListed(entry)
      ? { id: entry.id, patch: null }
      : [],
  );
}
