import type { Callable } from '@cooking/core/contract';
import type { z } from 'zod';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Entries, Entry } from './types';

type OutboxState = {
  entries: Entries;
  /** Media paths that exist only on this device so far. */
  uploads: ReadonlySet<string>;
};

export const useOutbox = create<OutboxState>(() => ({ entries: new Map(), uploads: new Set() }));

/** Whether an answer asked for at `fetchedAt` cannot know of this wish. */
export function outdates({ outcome }: Entry, fetchedAt: number): boolean {
  return outcome.state === 'waiting' || (outcome.state === 'sent' && outcome.sentAt >= fetchedAt);
}

/** The wish for a key, unless it was refused or what the screen fetched is newer. */
export function useWish<Value>(key: string, fetchedAt: number): Entry<Value> | undefined {
  return useOutbox(({ entries }) => {
    const entry = entries.get(key);
    return entry && outdates(entry, fetchedAt) ? (entry as Entry<Value>) : undefined;
  });
}

/** What a wish that still waits will send to a callable, for a newer wish to take over. */
export function waitingInputs<Input extends z.ZodType>(
  key: string,
  { name }: Callable<Input>,
): z.input<Input>[] {
  const entry = useOutbox.getState().entries.get(key);
  if (entry?.outcome.state !== 'waiting') return [];
  const calls = entry.steps.filter((step) => step.type === 'call');
  return calls.filter((step) => step.name === name).map(({ input }) => input as z.input<Input>);
}

/** In the order they were made. */
export function useEntries<Value>(matches: (entry: Entry) => boolean): Entry<Value>[] {
  return useOutbox(
    useShallow(({ entries }) => [...entries.values()].filter(matches) as Entry<Value>[]),
  );
}
