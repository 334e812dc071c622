import { actOnComments, addComment, COMMENT_LIMITS } from '@cooking/core/comment';
import {
  editComment,
  switchComments,
  type Comment,
  type CommentAction,
} from '@cooking/core/comment';
import { randomUUID } from 'expo-crypto';
import chunk from 'lodash/chunk';
import { callStep, discardWish, wish, type Step } from '@/modules/outbox';
import { translate } from '@/shared/i18n';
import type { Fetched } from '@/shared/query';

export const commentKeys = {
  thread: (postId: string, ...part: unknown[]): unknown[] => ['comment', 'thread', postId, ...part],
  notes: (postId: string): string[] => ['comment', 'notes', postId],
  mentions: (text: string): string[] => ['comment', 'mentions', text],
  queues: ['comment', 'queue'],
  settings: ['comment', 'settings'],
};

export const NEW_WISH = 'comment/new/';
export const CHANGE_WISH = 'comment/change/';
export const SWITCH_WISH = 'comment/switch/';

/** `pending` while only this device has it. */
export type ShownComment = Fetched<Comment> & { pending?: boolean };

export type ChangeWish = { ids: string[] } & ({ action: CommentAction } | { text: string });

/** One line for each post, so that a reply, edit or deletion never overtakes its comment. */
function inLine(postId: string): { lane: string; refresh: string[][] } {
  return { lane: `comment/${postId}`, refresh: [commentKeys.notes(postId), commentKeys.queues] };
}

export function wishComment(comment: Comment, repliesTo: string | null): Promise<void> {
  const { id, postId, text, kind, photoPath, line } = comment;
  const input = { id, postId, text, kind, photoPath, repliesTo, lineId: line?.id ?? null };
  const uploads: Step[] = photoPath ? [{ type: 'upload', path: photoPath }] : [];
  return wish({
    ...inLine(postId),
    key: `${NEW_WISH}${postId}/${id}`,
    value: comment,
    what: translate('comment.comment'),
    text,
    steps: [...uploads, callStep(addComment, input)],
  });
}

export function wishEdit({ id, postId }: Comment, text: string): void {
  void wish<ChangeWish>({
    ...inLine(postId),
    key: CHANGE_WISH + id,
    value: { ids: [id], text },
    what: translate('comment.editing'),
    text,
    steps: [callStep(editComment, { id, postId, text })],
  });
}

/** The comments must be of one post. */
export function wishAction(action: CommentAction, comments: readonly ShownComment[]): void {
  const postId = comments[0]?.postId ?? '';
  for (const { id, pending } of comments) {
    // It may be on its way already, so the server is told to delete it as well.
    if (pending && action === 'delete') void discardWish(`${NEW_WISH}${postId}/${id}`);
  }
  const allIds = comments.map(({ id }) => id);
  for (const ids of chunk(allIds, COMMENT_LIMITS.atOnce)) {
    void wish<ChangeWish>({
      ...inLine(postId),
      key: CHANGE_WISH + randomUUID(),
      value: { ids, action },
      what: translate(`comment.do-${action}`),
      steps: [callStep(actOnComments, { ids, action })],
    });
  }
}

export function wishCommentsOn(postId: string, on: boolean): void {
  void wish({
    ...inLine(postId),
    key: SWITCH_WISH + postId,
    value: on,
    what: translate(on ? 'comment.turnOn' : 'comment.turnOff'),
    steps: [callStep(switchComments, { postId, on })],
  });
}
