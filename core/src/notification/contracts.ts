import { z } from 'zod';
import { commentKindSchema } from '../comment';
import { callable, cursorSchema, idSchema, pageOf, timeSchema } from '../contract';
import { personSchema } from '../profile';
import { ACTIVITY_FILTERS, KINDS, type ActivityFilter, type NotificationKind } from './kinds';

/** The badge counts this far, and then says "9+". */
export const MOST_ON_BADGE = 9;

/** `notifications/{id}`: a row of an inbox. It holds ids only, which are judged on each reading. */
export const notificationRowSchema = z.object({
  id: idSchema,
  kind: z.enum(Object.keys(KINDS) as NotificationKind[]),
  postId: idSchema.nullable(),
  commentId: idSchema.nullable(),
  subjectId: z.string().nullable(),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
  /** How many people did it, or how many comments the row gathers. */
  count: z.int(),
  createdAt: timeSchema,
});
export type NotificationRow = z.infer<typeof notificationRowSchema>;

const notificationSchema = notificationRowSchema.extend({
  /** The latest two, newest first. */
  actors: z.array(personSchema),
  /** Whether the reader follows a lone new follower. */
  followedBack: z.boolean(),
  /** The words of the row's latest comment, or else the post's. */
  excerpt: z.string(),
  commentKind: commentKindSchema.nullable(),
  thumbPath: z.string().nullable(),
  unread: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;

/** `inboxes/{uid}`: when each part of an inbox last changed, and nothing about the change. */
export const inboxSignalSchema = z.object({
  notifications: timeSchema.default(0),
  messages: timeSchema.default(0),
  ties: timeSchema.default(0),
});
export type InboxSignal = z.infer<typeof inboxSignalSchema>;
export type InboxPart = keyof InboxSignal;

export const activityFilterSchema = z.enum(Object.keys(ACTIVITY_FILTERS) as ActivityFilter[]);

export const listNotifications = callable(
  'listNotifications',
  z.object({ cursor: cursorSchema, filter: activityFilterSchema.nullish() }),
  pageOf(notificationSchema),
);

/** The newest unread ones: enough for the badge and for pushes. */
export const listUnreadNotifications = callable(
  'listUnreadNotifications',
  z.null(),
  z.array(notificationSchema),
);
