import type { Message } from './message';

export const MESSAGES_A_PAGE = 30;

/** An unbroken run of a conversation's messages, newest first. */
export type History = { messages: Message[]; hasOlder: boolean };

/** Takes in the newest page. What was known stays only if it joins on, so there is never a gap. */
export function withNewest(known: History | undefined, page: Message[]): History {
  const joint = known?.messages.findIndex(({ id }) => id === page.at(-1)?.id) ?? -1;
  if (!known || joint < 0) return { messages: page, hasOlder: page.length === MESSAGES_A_PAGE };
  return { ...known, messages: [...page, ...known.messages.slice(joint + 1)] };
}

/** Takes in the page before the message `beforeId`, unless the run no longer ends there. */
export function withOlder(known: History, beforeId: string, page: Message[]): History {
  if (known.messages.at(-1)?.id !== beforeId) return known;
  return { messages: [...known.messages, ...page], hasOlder: page.length === MESSAGES_A_PAGE };
}

/** As much as is worth keeping on the device. */
export function newestPart({ messages, hasOlder }: History): History {
  return {
    messages: messages.slice(0, MESSAGES_A_PAGE),
    hasOlder: hasOlder || messages.length > MESSAGES_A_PAGE,
  };
}
