import type { Page } from '@cooking/core/contract';
import { conversationSchema } from '@cooking/core/message';
import type { listThreads, markRead, Thread } from '@cooking/core/message';
import type { QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { enoughForBadge } from '../notification/lists';
import { signalInbox } from '../notification/store';
import { loadListedPeople } from '../relation/people';
import { parsed } from '../shared/documents';
import { db } from '../shared/firebase';
import { newestPage } from '../shared/paging';
import type { Caller, InputOf } from '../shared/serve';
import { inTurn } from '../shared/turns';
import { conversationOf, conversations } from './store';

const PAGE_SIZE = 20;

async function threadsOf(rows: QueryDocumentSnapshot[], myId: string): Promise<(Thread | null)[]> {
  const all = rows.map((row) => conversationSchema.parse(row.data()));
  const otherIds = all.flatMap(({ memberIds }) => memberIds.filter((id) => id !== myId));
  const people = await loadListedPeople(myId, otherIds);
  return all.map((latest, index) => {
    const friend = people[index];
    return friend
      ? { id: friend.id, friend, latest, unread: latest.unreadIds.includes(myId) }
      : null;
  });
}

export function handleListThreads(
  { cursor }: InputOf<typeof listThreads>,
  { userId }: Caller,
): Promise<Page<Thread>> {
  const mine = conversations.where('memberIds', 'array-contains', userId);
  return newestPage(mine, { cursor, size: PAGE_SIZE }, (rows) => threadsOf(rows, userId));
}

export function handleListUnreadThreads(_: null, { userId }: Caller): Promise<Thread[]> {
  const unread = conversations.where('unreadIds', 'array-contains', userId);
  return enoughForBadge(unread, (rows) => threadsOf(rows, userId));
}

/** A mark never moves back, nor past the latest message. */
export async function handleMarkRead(
  { friendId, upTo }: InputOf<typeof markRead>,
  { userId }: Caller,
): Promise<null> {
  const reference = conversationOf(userId, friendId);
  async function mark(transaction: Transaction): Promise<void> {
    const conversation = parsed(conversationSchema, await transaction.get(reference));
    if (!conversation) return;
    const { createdAt, readAt, unreadIds } = conversation;
    const reached = Math.min(upTo, createdAt);
    if (reached <= (readAt[userId] ?? 0)) return;
    transaction.update(reference, {
      readAt: { ...readAt, [userId]: reached },
      unreadIds: unreadIds.filter((id) => id !== userId || reached < createdAt),
    });
    signalInbox(transaction, userId, 'messages');
  }
  await inTurn(reference.path, () => db.runTransaction(mark));
  return null;
}
