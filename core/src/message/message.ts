import { z } from 'zod';
import {
  callable,
  cursorSchema,
  idSchema,
  pageOf,
  pairId,
  timeSchema,
  sentTimeSchema,
} from '../contract';
import { mediaPathSchema } from '../media';
import { personSchema } from '../profile';
import { subjectSchema } from '../share';
import { limitedText } from '../text';

const MESSAGE_LIMIT = 2000;

/** Someone who types says so this often, and is believed for twice as long. */
export const TYPING_EVERY_MS = 3000;

export type MessageRefusalCode = 'thread-closed';

export const messageTextSchema = limitedText(MESSAGE_LIMIT);

export function conversationId(firstId: string, secondId: string): string {
  return firstId < secondId ? pairId(firstId, secondId) : pairId(secondId, firstId);
}

/** `conversations/{pair}/messages/{id}`. No two in a conversation have the same time. */
export const messageSchema = z.object({
  id: idSchema,
  senderId: idSchema,
  text: z.string(),
  photoPath: z.string().nullable(),
  subject: subjectSchema.nullable(),
  createdAt: timeSchema,
});
export type Message = z.infer<typeof messageSchema>;
export type MessageContent = Pick<Message, 'text' | 'photoPath' | 'subject'>;

const latestSchema = messageSchema.omit({ id: true });

/** `conversations/{pair}`: a copy of the latest message, and how far each member has read. */
export const conversationSchema = latestSchema.extend({
  memberIds: z.array(idSchema),
  readAt: z.record(z.string(), z.number()),
  /** The members who have not read the latest message. */
  unreadIds: z.array(idSchema),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** A conversation as one member's list shows it. Its id is the other member's. */
const threadSchema = z.object({
  id: idSchema,
  friend: personSchema,
  latest: latestSchema,
  unread: z.boolean(),
});
export type Thread = z.infer<typeof threadSchema>;

export const sendMessage = callable(
  'sendMessage',
  z
    .object({
      id: idSchema,
      friendId: idSchema,
      text: messageTextSchema,
      photoPath: mediaPathSchema.refine((path) => !path.endsWith('.mp4')).nullable(),
      subject: subjectSchema.nullable(),
    })
    .refine(({ text, photoPath, subject }) => text || photoPath || subject, { path: ['text'] }),
  messageSchema,
);

export const markRead = callable(
  'markRead',
  z.object({ friendId: idSchema, upTo: sentTimeSchema }),
  z.null(),
);

export const listThreads = callable(
  'listThreads',
  z.object({ cursor: cursorSchema }),
  pageOf(threadSchema),
);

/** The newest unread ones: enough for the badge and for pushes. */
export const listUnreadThreads = callable('listUnreadThreads', z.null(), z.array(threadSchema));
