import { markRead, sendMessage, type MessageContent, type Sending } from '@cooking/core/message';
import { personSchema, type Person } from '@cooking/core/profile';
import { randomUUID } from 'expo-crypto';
import { callStep, wish, type Step } from '@/modules/outbox';
import { translate, type Translate } from '@/shared/i18n';

export const messageKeys = {
  threads: ['message', 'threads'],
  list: ['message', 'threads', 'list'],
  unread: ['message', 'threads', 'unread'],
  history: (friendId: string): string[] => ['message', 'history', friendId],
};

export const SEND_WISH = 'message/send/';
export const READ_WISH = 'message/read/';

export function wishMessage(myId: string, friend: Person, content: MessageContent): Promise<void> {
  const id = randomUUID();
  const uploads: Step[] = content.photoPath ? [{ type: 'upload', path: content.photoPath }] : [];
  const message = { ...content, id, senderId: myId, createdAt: Date.now() };
  return wish<Sending>({
    key: SEND_WISH + id,
    lane: `message/${friend.id}`,
    value: { friend: personSchema.parse(friend), message },
    what: translate('message.message'),
    text: content.text,
    steps: [...uploads, callStep(sendMessage, { ...content, id, friendId: friend.id })],
  });
}

export function wishRead(friendId: string, upTo: number): void {
  void wish({
    key: READ_WISH + friendId,
    value: upTo,
    what: translate('message.seen'),
    steps: [callStep(markRead, { friendId, upTo })],
  });
}

/** One line for a list or a push. It says what kind of thing was shared, and nothing of it. */
export function summaryOf(t: Translate, { text, subject }: MessageContent): string {
  if (text) return text;
  return subject ? t(`message.shared-${subject.type}`) : t('message.photo');
}
