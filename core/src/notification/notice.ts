import { z } from 'zod';
import type { StoredComment } from '../comment';
import { dayOf } from '../day';
import { gathersComments, KINDS, type NotificationKind } from './kinds';

/** One thing that one person should hear of. */
export type Notice = {
  recipientId: string;
  kind: NotificationKind;
  /** Null when the service itself speaks. */
  actorId: string | null;
  /** It is shown only while the recipient may see this post and this comment. */
  postId?: string | null;
  commentId?: string | null;
  /** Any other subject, such as a live or a gift. */
  subjectId?: string | null;
  /** Of a comment: those on one post that have the same share a row. */
  group?: string | null;
  /** For its phrase. They are shown unchecked, so they must name nobody. */
  values?: Record<string, string | number>;
};

function subjectKey({ recipientId, kind, postId, commentId, subjectId }: Notice): string {
  // A comment may be a reply and a mention at once, and is still one piece of news.
  const what = gathersComments(kind) ? 'comment' : kind;
  return [recipientId, what, postId, commentId, subjectId].join('/');
}

/** Notices with one key are the same news, which nobody is told twice. */
export function noticeKey(notice: Notice): string {
  return `${subjectKey(notice)}/${notice.actorId}`;
}

/** Notices with one key share a row of the inbox. */
export function rowKey(notice: Notice, now: number): string {
  const { recipientId, kind, postId, group } = notice;
  if (!KINDS[kind].grouped) return noticeKey(notice);
  const subject = gathersComments(kind) ? [recipientId, kind, postId, group] : [subjectKey(notice)];
  return [...subject, dayOf(now)].join('/');
}

/** `notificationSettings/{uid}`. Devices write single fields, so any may be missing. */
export const notificationSettingsSchema = z.object({
  offTopics: z.array(z.unknown()).default([]),
  mutedPostIds: z.array(z.unknown()).default([]),
  /** Notifications up to this time have been seen. */
  seenAt: z.number().default(0),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export function isWanted({ kind, postId }: Notice, settings: NotificationSettings): boolean {
  const topic: string | null = KINDS[kind].topic;
  if (topic === null) return true;
  return !settings.offTopics.includes(topic) && !(postId && settings.mutedPostIds.includes(postId));
}

type Written = Pick<
  StoredComment,
  'id' | 'postId' | 'parentId' | 'kind' | 'authorId' | 'creatorId' | 'replyToId' | 'mentions'
>;

/** The closest reason comes first, and each person gets the first that they have not turned off. */
export function noticesOfComment(comment: Written, parentAuthorId: string | null): Notice[] {
  const about = { actorId: comment.authorId, postId: comment.postId, commentId: comment.id };
  const to = (
    kind: NotificationKind,
    recipientId: string | null,
    group: string | null,
  ): Notice[] => (recipientId === null ? [] : [{ ...about, kind, recipientId, group }]);
  const topLevelId = comment.parentId ?? comment.id;
  return [
    ...to('reply', comment.replyToId ?? parentAuthorId, topLevelId),
    ...comment.mentions.flatMap(({ id }) => to('mention', id, topLevelId)),
    // By kind, so that praise does not bury a question.
    ...to('comment', comment.creatorId, comment.kind),
  ];
}
