import { addComment, type CommentAction } from '@cooking/core/comment';
import { Timestamp } from 'firebase-admin/firestore';
import { handleAddComment } from '../../src/comment/add';
import { handleActOnComments } from '../../src/comment/change';
import { handleListComments } from '../../src/comment/lists';
import { choiceOf } from '../../src/reaction/choices';
import { allPages, callerOf } from './call';
import { stored, uniqueId, type Someone } from './make';

type Thing = { id: string };

/** Comments as the app does. `now` and any field of `addComment` can be chosen. */
export function makeComment(
  author: Someone,
  post: Thing,
  text: string,
  { now = Date.now(), ...choices }: { now?: number; [field: string]: unknown } = {},
) {
  const input = addComment.input.parse({ id: uniqueId(), postId: post.id, text, ...choices });
  return handleAddComment(input, callerOf(author, now));
}

export function actAs(user: Someone, action: CommentAction, ...chosen: Thing[]) {
  return handleActOnComments({ ids: chosen.map(({ id }) => id), action }, callerOf(user));
}

/** Stores a like or, given an emoji, a reaction, as the app does: the document alone. */
export async function makeChoice(
  user: Someone,
  post: Thing,
  { emoji, comment }: { emoji?: string; comment?: Thing } = {},
) {
  const target = { postId: post.id, commentId: comment?.id ?? null };
  const choice = choiceOf(emoji ? 'reactions' : 'likes', user.id, target);
  const fields = { v: 1, userId: user.id, ...target, createdAt: Timestamp.now() };
  await choice.set(emoji ? { ...fields, emoji } : fields);
  return choice;
}

export function threadSeenBy(viewer: Someone, post: Thing, choices = {}) {
  const request = { postId: post.id, order: 'newest', filter: 'all', ...choices } as const;
  return allPages((cursor) => handleListComments({ ...request, cursor }, callerOf(viewer)));
}

export async function textsSeenBy(viewer: Someone, post: Thing, choices = {}) {
  return (await threadSeenBy(viewer, post, choices)).map(({ text }) => text);
}

export async function commentCountOf(post: Thing): Promise<number> {
  return (await stored(`posts/${post.id}`))?.commentCount;
}
