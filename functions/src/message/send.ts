import { Refusal } from '@cooking/core/contract';
import { mediaOwnerId } from '@cooking/core/media';
import { conversationSchema, messageSchema } from '@cooking/core/message';
import type { Message, MessageRefusalCode, sendMessage } from '@cooking/core/message';
import { areFriends } from '@cooking/core/presence';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { signalInbox } from '../notification/store';
import { loadPeople } from '../relation/people';
import { loadStanding } from '../relation/standings';
import { handleCountShare } from '../share/count';
import { parsed, versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { inTurn } from '../shared/turns';
import { conversationOf } from './store';

export async function handleSendMessage(
  { id, friendId, ...content }: InputOf<typeof sendMessage>,
  caller: Caller,
): Promise<Message> {
  const { userId, now } = caller;
  if (content.photoPath && mediaOwnerId(content.photoPath) !== userId)
    throw new Refusal('not-allowed');
  const memberIds = [userId, friendId].sort();
  const members = await loadPeople(memberIds);
  const conversation = conversationOf(userId, friendId);
  const reference = conversation.collection('messages').doc(id);

  async function store(transaction: Transaction): Promise<Message> {
    const [earlier, before, standing] = await Promise.all([
      transaction.get(reference).then((found) => parsed(messageSchema, found)),
      transaction.get(conversation).then((found) => parsed(conversationSchema, found)),
      loadStanding(userId, friendId, transaction),
    ]);
    if (earlier?.senderId === userId) return earlier;
    if (earlier) throw new Refusal('not-allowed');
    if (members.size < 2 || !areFriends(standing))
      throw new Refusal<MessageRefusalCode>('thread-closed');

    const createdAt = Math.max(now, (before?.createdAt ?? 0) + 1);
    const fields = versioned({
      ...content,
      senderId: userId,
      createdAt: Timestamp.fromMillis(createdAt),
    });
    const reading = { readAt: before?.readAt ?? {}, unreadIds: [friendId] };
    transaction.create(reference, fields);
    transaction.set(conversation, { ...fields, ...reading, memberIds });
    for (const memberId of memberIds) signalInbox(transaction, memberId, 'messages');
    return { ...content, id, senderId: userId, createdAt };
  }

  const message = await inTurn(conversation.path, () => db.runTransaction(store));
  if (message.subject) await handleCountShare(message.subject, caller);
  return message;
}
