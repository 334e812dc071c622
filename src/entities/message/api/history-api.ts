import {
  conversationId,
  MESSAGES_A_PAGE,
  messageSchema,
  type Message,
} from '@cooking/core/message';
import {
  collection,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
} from 'firebase/firestore';
import type { DocumentSnapshot, Query } from 'firebase/firestore';
import { firestore, parseRows, readSnapshots } from '@/modules/firebase';
import { translate } from '@/shared/i18n';

export function conversationPath(myId: string, friendId: string): string {
  return `conversations/${conversationId(myId, friendId)}`;
}

function newestIn(path: string): Query {
  return query(
    collection(firestore, path, 'messages'),
    orderBy('createdAt', 'desc'),
    limit(MESSAGES_A_PAGE),
  );
}

function messagesIn(snapshots: DocumentSnapshot[]): Message[] {
  // A message is never empty, unless it shares a kind of thing that this app does not know.
  return parseRows(snapshots, messageSchema).map((message) =>
    message.text || message.photoPath || message.subject
      ? message
      : { ...message, text: translate('sync.updateToSee') },
  );
}

export async function fetchMessages(path: string, before?: Message): Promise<Message[]> {
  const bounds = before ? [startAfter(Timestamp.fromMillis(before.createdAt))] : [];
  return messagesIn(await readSnapshots(query(newestIn(path), ...bounds)));
}

export function watchMessages(
  path: string,
  onPage: (page: Message[]) => void,
  onError: () => void,
): () => void {
  return onSnapshot(
    newestIn(path),
    { includeMetadataChanges: true },
    ({ metadata, docs }) => {
      if (!metadata.fromCache) onPage(messagesIn(docs));
    },
    onError,
  );
}
