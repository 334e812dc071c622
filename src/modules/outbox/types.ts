import type { QueryKey } from '@tanstack/react-query';

type Fields = Record<string, unknown>;

/** Plain data, so that it can be sent after a restart. Every step is safe to repeat. */
export type Step =
  | {
      type: 'set' | 'merge' | 'update';
      path: string;
      data: Fields;
      /** The fields that get the server's time. */
      stamp?: string[];
      /** Members to add to lists and to drop from them, leaving what other devices put there. */
      add?: Record<string, unknown[]>;
      drop?: Record<string, unknown[]>;
    }
  | { type: 'delete'; path: string }
  | { type: 'call'; name: string; input: unknown }
  /** Copies a file from the device's media store to the shared one. */
  | { type: 'upload'; path: string };

export type Wish<Value = unknown> = {
  /** What the wish is about, such as `follow/ID`. A newer wish for a key replaces the older. */
  key: string;
  /** The state wished for, which screens show at once. */
  value: Value;
  steps: Step[];
  /** Wishes in one lane are sent strictly in order. Without it, a wish waits for no other. */
  lane?: string;
  /** Names the change if it is refused. Without it, nobody is told and nothing is kept. */
  what?: string;
  /** What the person typed, to be shown if it is refused. */
  text?: string;
  /** Queries to ask again once it is sent. */
  refresh?: QueryKey[];
};

export type Outcome =
  | { state: 'waiting' }
  | { state: 'sent'; sentAt: number; answer: unknown }
  | { state: 'refused'; code: string; values: Record<string, string | number> };

export type Entry<Value = unknown> = Wish<Value> & {
  id: string;
  queuedAt: number;
  outcome: Outcome;
};

export type Entries = ReadonlyMap<string, Entry>;
