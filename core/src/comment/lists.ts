import { z } from 'zod';
import { idSchema } from '../contract';
import { COMMENT_KINDS, type CommentFacts } from './comment';

/** These gather comments from all of a creator's posts too. */
export const QUEUES = ['unanswered', 'held'] as const;
export type Queue = (typeof QUEUES)[number];

export const CREATOR_FILTERS = [...QUEUES, 'hidden'] as const;

export const commentFilterSchema = z.union([
  z.enum(['all', ...COMMENT_KINDS, ...CREATOR_FILTERS]),
  z.templateLiteral(['line:', idSchema]),
]);
export type CommentFilter = z.infer<typeof commentFilterSchema>;

export const COMMENT_ORDERS = ['top', 'newest'] as const;
export type CommentOrder = (typeof COMMENT_ORDERS)[number];

/** `notes` holds what the recipe shows beside its lines, and `notes:ID` beside one. */
export type CommentList = CommentFilter | 'notes' | `${'notes' | 'replies'}:${string}`;

export type Placed = CommentFacts & { authorId: string | null; creatorId: string };

export function isCreatorFilter(list: string): boolean {
  return CREATOR_FILTERS.some((filter) => filter === list);
}

/** A deleted comment leaves a stub only while it has replies. */
function isGone({ deleted, replyCount, state }: CommentFacts): boolean {
  return deleted && (replyCount === 0 || state !== 'shown');
}

/** Blocks aside, and given that the viewer may see the post. */
export function isReadableBy(comment: Placed, viewerId: string): boolean {
  if (isGone(comment)) return false;
  return comment.state === 'shown' || [comment.authorId, comment.creatorId].includes(viewerId);
}

function openLists({ parentId, kind, line }: Placed): CommentList[] {
  if (parentId !== null) return [`replies:${parentId}`];
  return ['all', ...(kind ? [kind] : []), ...(line ? [`line:${line.id}` as const] : [])];
}

/** The names under which a viewer finds a list: everyone's comments, and their own hidden ones. */
export function listNames(list: CommentList, viewerId: string | null): [string, string] {
  return [list, `${list}@${viewerId}`];
}

/** Stored with a comment, so that every list is one query that reads nothing it must then drop. */
export function listsOf(comment: Placed): string[] {
  const { state, kind, line, authorId, creatorId } = comment;
  if (isGone(comment)) return [];
  const lists = openLists(comment);
  if (state !== 'shown') return [state, ...lists.map((list) => listNames(list, authorId)[1])];
  const byCreator = authorId === creatorId;
  const asked = kind === 'question' && !byCreator;
  const answered = comment.answerIds.length > 0;
  if (asked && !answered && !comment.dismissed) lists.push('unanswered');
  if (line && (byCreator || (asked && answered))) lists.push('notes', `notes:${line.id}`);
  return lists;
}

export function isInList(comment: Placed, list: CommentList, viewerId: string): boolean {
  const names: string[] = listNames(list, viewerId);
  return listsOf(comment).some((name) => names.includes(name));
}
