import { UNTOUCHED_COMMENT, type CommentFacts } from './comment';
import type { Placed } from './lists';

export const COMMENT_ACTIONS = [
  'delete',
  'hide',
  'show',
  'pin',
  'unpin',
  'heart',
  'unheart',
  'dismiss',
] as const;
export type CommentAction = (typeof COMMENT_ACTIONS)[number];

/** An author may delete their comment. Everything else is for the post's creator. */
export function mayDo(action: CommentAction, comment: Placed, userId: string): boolean {
  return userId === comment.creatorId || (action === 'delete' && userId === comment.authorId);
}

/** Whether the action would change anything, which makes each safe to repeat. */
export function appliesTo(action: CommentAction, comment: CommentFacts): boolean {
  const shown = comment.state === 'shown';
  const applies: Record<CommentAction, boolean> = {
    delete: true,
    hide: comment.state !== 'hidden',
    show: !shown,
    pin: shown && comment.parentId === null && comment.pinnedAt === 0,
    unpin: comment.pinnedAt > 0,
    heart: shown && !comment.hearted,
    unheart: comment.hearted,
    dismiss: comment.kind === 'question' && !comment.dismissed,
  };
  return !comment.deleted && applies[action];
}

export function afterAction<Facts extends CommentFacts>(
  comment: Facts,
  action: CommentAction,
  now: number,
): Facts {
  if (!appliesTo(action, comment)) return comment;
  const { parentId, state, replyCount } = comment;
  const changes: Record<CommentAction, Partial<CommentFacts>> = {
    delete: { ...UNTOUCHED_COMMENT, parentId, state, replyCount, deleted: true },
    hide: { state: 'hidden', pinnedAt: 0 },
    show: { state: 'shown' },
    pin: { pinnedAt: now },
    unpin: { pinnedAt: 0 },
    heart: { hearted: true },
    unheart: { hearted: false },
    dismiss: { dismissed: true },
  };
  return { ...comment, ...changes[action] };
}

/** The creator approved of the old words, so an edit drops their pin and heart. */
export function afterEdit<Facts extends CommentFacts>(
  comment: Facts,
  text: string,
  now: number,
): Facts {
  if (comment.deleted || comment.text === text) return comment;
  return { ...comment, text, editedAt: now, pinnedAt: 0, hearted: false };
}
