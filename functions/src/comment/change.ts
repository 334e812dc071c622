import { afterAction, afterEdit, COMMENT_LIMITS, mayDo } from '@cooking/core/comment';
import type {
  actOnComments,
  editComment,
  CommentAction,
  CommentRefusalCode,
  StoredComment,
} from '@cooking/core/comment';
import { Refusal } from '@cooking/core/contract';
import type { Transaction } from 'firebase-admin/firestore';
import { removeIfUnused } from '../media/remove';
import { notifyOfComment } from '../notification/causes';
import { eraseReactions } from '../reaction/erase';
import type { Caller, InputOf } from '../shared/serve';
import { readable } from './show';
import { loadComments, threadOf, withFamily, writeChange } from './store';
import { visitPost } from './visit';
import { admitWords, keepPace } from './wording';

async function requireFreePin(transaction: Transaction, postId: string): Promise<void> {
  const pinnedIds: string[] = (await transaction.get(threadOf(postId))).get('pinnedIds') ?? [];
  if (pinnedIds.length < COMMENT_LIMITS.pins) return;
  throw new Refusal<CommentRefusalCode>('too-many-pins', { limit: COMMENT_LIMITS.pins });
}

/** It asks no permission, so moderators and account deletion use it too. */
export async function actOn(
  comment: StoredComment,
  action: CommentAction,
  now: number,
): Promise<void> {
  // The record is about to lose the photo's path, so a retry could not remove it afterwards.
  if (action === 'delete' && comment.photoPath) await removeIfUnused(comment.photoPath);
  await withFamily(comment, async (transaction, { before, parent }) => {
    const changed = before && afterAction(before, action, now);
    if (!changed || changed === before) return;
    if (action === 'pin') await requireFreePin(transaction, comment.postId);
    const after = changed.deleted ? { ...changed, authorId: null, replyToId: null } : changed;
    writeChange(transaction, { before, after, parent });
  });
  if (action === 'delete') await eraseReactions('commentId', comment.id);
  if (['delete', 'hide', 'show'].includes(action)) await notifyOfComment(comment.id);
}

/** A creator cannot unpin what they cannot see, such as the comment of someone suspended. */
async function dropUnseenPins({ postId, creatorId }: StoredComment, now: number): Promise<void> {
  const thread = await threadOf(postId).get();
  const pins = await loadComments(thread.get('pinnedIds') ?? []);
  const seen = await readable(pins, { viewerId: creatorId, readTime: thread.readTime });
  for (const pin of pins) if (!seen.some(({ id }) => id === pin.id)) await actOn(pin, 'unpin', now);
}

/** It needs no sight of the post, so that people can always take back their own words. */
export async function handleActOnComments(
  { ids, action }: InputOf<typeof actOnComments>,
  { userId, now }: Caller,
): Promise<null> {
  const chosen = (await loadComments(ids)).filter(({ deleted }) => !deleted);
  if (!chosen.every((comment) => mayDo(action, comment, userId))) throw new Refusal('not-allowed');
  for (const comment of chosen) {
    if (action === 'pin') await dropUnseenPins(comment, now);
    await actOn(comment, action, now);
  }
  return null;
}

export async function handleEditComment(
  { postId, id, text }: InputOf<typeof editComment>,
  caller: Caller,
): Promise<null> {
  const [visit, [comment]] = await Promise.all([visitPost(postId, caller), loadComments([id])]);
  if (comment?.postId !== postId || comment.deleted) {
    throw new Refusal<CommentRefusalCode>('comment-gone');
  }
  if (comment.authorId !== caller.userId) throw new Refusal('not-allowed');
  if (text === '' && !comment.photoPath) throw new Refusal('invalid-input', { field: 'text' });
  if (text === comment.text) return null;
  const { mentions, held } = await admitWords(text, visit, comment.mentions);
  await withFamily(comment, async (transaction, { before, parent }) => {
    const edited = before && afterEdit(before, text, caller.now);
    if (!edited || edited === before) return;
    await keepPace(transaction, caller);
    const state = edited.state === 'hidden' ? 'hidden' : held ? 'held' : 'shown';
    writeChange(transaction, { before, after: { ...edited, mentions, state }, parent });
  });
  await notifyOfComment(id);
  return null;
}
