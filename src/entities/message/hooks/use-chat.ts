import { chatLines, conversationSchema, messageSchema } from '@cooking/core/message';
import type { ChatLine, Conversation, Sending } from '@cooking/core/message';
import noop from 'lodash/noop';
import { useEffect, useMemo, useState } from 'react';
import { useMyId } from '@/entities/session';
import { watchDocument } from '@/modules/firebase';
import { useEntries, useWish } from '@/modules/outbox';
import type { Loadable } from '@/shared/components';
import { useOnline } from '@/shared/query';
import { conversationPath } from '../api/history-api';
import { READ_WISH, wishRead } from '../api/message-api';
import { useHistory, type Older } from './use-history';

export type Chat = Loadable<ChatLine[]> & { older: Older | null };

function useReadMarks(path: string): Conversation['readAt'] | undefined {
  const [marks, setMarks] = useState<Conversation['readAt']>();
  // The messages fail for the same reasons, and they report it.
  useEffect(
    () => watchDocument(path, conversationSchema, (found) => setMarks(found?.readAt ?? {}), noop),
    [path],
  );
  return marks;
}

/** A conversation with my unsent messages, newest first. While in view, it is marked as read. */
export function useChat(friendId: string, inView: boolean): Chat {
  const myId = useMyId();
  const online = useOnline();
  const { data: history, ...rest } = useHistory(friendId);
  const marks = useReadMarks(conversationPath(myId, friendId));
  const wishes = useEntries<Sending>(({ lane }) => lane === `message/${friendId}`);

  const readHere = useWish<number>(READ_WISH + friendId, 0)?.value ?? 0;
  const heardAt = history?.messages.find(({ senderId }) => senderId === friendId)?.createdAt ?? 0;
  const isUnread =
    (marks !== undefined || !online) && heardAt > Math.max(readHere, marks?.[myId] ?? 0);
  useEffect(() => {
    if (inView && isUnread) wishRead(friendId, heardAt);
  }, [inView, isUnread, friendId, heardAt]);

  const seenUpTo = marks?.[friendId] ?? 0;
  const data = useMemo(() => {
    const waiting = wishes.flatMap(({ outcome, value }) =>
      outcome.state === 'waiting' ? value.message : [],
    );
    const answered = wishes.flatMap(({ outcome }) =>
      outcome.state === 'sent' ? messageSchema.parse(outcome.answer) : [],
    );
    if (!history && waiting.length === 0) return undefined;
    return chatLines({ myId, stored: history?.messages ?? [], answered, waiting, seenUpTo });
  }, [myId, history, wishes, seenUpTo]);
  return { ...rest, data };
}
