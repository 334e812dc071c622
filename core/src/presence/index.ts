import { z } from 'zod';
import { callable, cursorSchema, pageOf, timeSchema } from '../contract';
import { DISPLAY_NAME_LIMIT, personSchema, type Person } from '../profile';
import { limitedText } from '../text';
import { maySee, type Standing } from '../visibility';

export const HEARTBEAT_MS = 45_000;
export const AWAY_AFTER_MS = 5 * 60_000;

/** Long enough for one heartbeat to be lost. */
export const OFFLINE_AFTER_MS = 2 * 60_000;

const PRESENCE_STATES = ['online', 'away', 'offline'] as const;
export type PresenceState = (typeof PRESENCE_STATES)[number];

/** `presence/{uid}`. While its owner hides it, it holds neither field. */
export const presenceSchema = z.object({
  state: z.enum(PRESENCE_STATES).default('offline'),
  lastSeenAt: timeSchema.nullable().default(null),
});
export type Presence = z.infer<typeof presenceSchema>;

export const UNKNOWN_PRESENCE: Presence = { state: 'offline', lastSeenAt: null };

export const presenceChoiceSchema = z.object({ hidden: z.boolean().default(false) });

export function stateAt({ state, lastSeenAt }: Presence, now: number): PresenceState {
  return lastSeenAt !== null && now - lastSeenAt < OFFLINE_AFTER_MS ? state : 'offline';
}

export function areFriends(standing: Standing): boolean {
  return !standing.self && maySee(standing, { visibility: 'friends' }, 0);
}

const friendSchema = personSchema.extend({ presence: presenceSchema });
export type Friend = z.infer<typeof friendSchema>;

type Named = Pick<Person, 'id' | 'displayName'>;

const { compare } = new Intl.Collator();

export function byName(a: Named, b: Named): number {
  return compare(a.displayName, b.displayName) || compare(a.id, b.id);
}

/** Online, away, then offline. Each group goes by name, so heartbeats move nobody. */
export function onlineFirst<Item extends Named & { presence: Presence }>(
  friends: readonly Item[],
  now: number,
): Item[] {
  const rank = ({ presence }: Item): number => PRESENCE_STATES.indexOf(stateAt(presence, now));
  return [...friends].sort((a, b) => rank(a) - rank(b) || byName(a, b));
}

/**
 * Those who are present, and then all of them by name, so that nobody is missed who comes or goes
 * between two pages. `text` keeps those whose name or handle has a word that starts so.
 * `namesOnly` leaves presence unknown, and so costs the same however many friends there are.
 */
export const listFriends = callable(
  'listFriends',
  z.object({
    text: limitedText(DISPLAY_NAME_LIMIT).default(''),
    namesOnly: z.boolean().default(false),
    cursor: cursorSchema,
  }),
  pageOf(friendSchema).extend({ now: z.number() }),
);
