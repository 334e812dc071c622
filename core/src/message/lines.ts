import type { Person } from '../profile';
import type { Message, Thread } from './message';

const PAUSE_MS = 15 * 60_000;

export type ChatLine = Message & {
  mine: boolean;
  /** It follows a pause, so its time is shown. */
  opensSpell: boolean;
  /** On each that waits, the last that the friend has seen, and my last if they have not. */
  mark: 'sending' | 'sent' | 'seen' | null;
};

type ChatParts = {
  myId: string;
  /** Newest first. */
  stored: Message[];
  /** Mine, oldest first: those that the server has confirmed, and those that it has not. */
  answered: Message[];
  waiting: Message[];
  seenUpTo: number;
};

/** Newest first, each message once, whether the listener or the server's answer comes first. */
export function chatLines({ myId, stored, answered, waiting, seenUpTo }: ChatParts): ChatLine[] {
  const ahead = answered.filter(({ createdAt }) => createdAt > (stored[0]?.createdAt ?? 0));
  const delivered = [...ahead.reverse(), ...stored];
  const unsent = waiting.filter(({ id }) => !delivered.some((other) => other.id === id)).reverse();
  const mine = delivered.filter(({ senderId }) => senderId === myId);
  const lastSeen = mine.find(({ createdAt }) => createdAt <= seenUpTo);

  function markOf(message: Message): ChatLine['mark'] {
    if (unsent.includes(message)) return 'sending';
    if (message === lastSeen) return 'seen';
    return message === mine[0] ? 'sent' : null;
  }

  return [...unsent, ...delivered].map((message, at, all) => ({
    ...message,
    mine: message.senderId === myId,
    opensSpell: message.createdAt - (all[at + 1]?.createdAt ?? -Infinity) > PAUSE_MS,
    mark: markOf(message),
  }));
}

export type Sending = { friend: Person; message: Message };

/** Moves up, or adds, the thread of each message that the list does not know of yet. */
export function withSending(threads: readonly Thread[], sendings: readonly Sending[]): Thread[] {
  return sendings.reduce(
    (list, { friend, message }) => [
      { id: friend.id, friend, latest: message, unread: false },
      ...list.filter(({ id }) => id !== friend.id),
    ],
    [...threads],
  );
}
