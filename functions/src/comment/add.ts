import { UNTOUCHED_COMMENT } from '@cooking/core/comment';
import type { addComment, Comment, CommentRefusalCode, StoredComment } from '@cooking/core/comment';
import { DIGESTS_A_DOCUMENT } from '@cooking/core/comment-words';
import { Refusal } from '@cooking/core/contract';
import { mediaOwnerId } from '@cooking/core/media';
import { requireAccount } from '../account/accounts';
import { notifyOfComment } from '../notification/causes';
import type { Caller, InputOf } from '../shared/serve';
import { loadLines, readable, showComments } from './show';
import { loadComments, threadOf, withFamily, writeChange } from './store';
import { visitPost, type Visit } from './visit';
import { admitWords, keepPace } from './wording';

type NewComment = InputOf<typeof addComment>;
type Position = Pick<StoredComment, 'parentId' | 'replyToId'>;

/** There are two levels: a reply to a reply joins the same list, and names whom it answers. */
async function positionOf({ repliesTo, postId }: NewComment, visit: Visit): Promise<Position> {
  if (repliesTo === null) return { parentId: null, replyToId: null };
  const [answered] = await readable(await loadComments([repliesTo]), visit);
  if (answered?.postId !== postId) throw new Refusal<CommentRefusalCode>('comment-gone');
  const { id, parentId, authorId } = answered;
  return parentId === null ? { parentId: id, replyToId: null } : { parentId, replyToId: authorId };
}

async function compose(input: NewComment, visit: Visit, now: number): Promise<StoredComment> {
  const { id, postId, text, kind, photoPath, lineId } = input;
  if (photoPath && mediaOwnerId(photoPath) !== visit.viewerId) throw new Refusal('not-allowed');
  const [{ mentions, held }, position, lines, thread] = await Promise.all([
    admitWords(text, visit),
    positionOf(input, visit),
    lineId === null ? [] : loadLines(visit.post),
    threadOf(postId).get(),
    requireAccount(visit.viewerId),
  ]);
  return {
    ...UNTOUCHED_COMMENT,
    ...position,
    id,
    postId,
    authorId: visit.viewerId,
    creatorId: visit.post.authorId,
    kind,
    text,
    mentions,
    photoPath,
    // A line may leave the recipe while a comment waits offline. The words are kept all the same.
    line: lines.find((line) => line.id === lineId) ?? null,
    state: held ? 'held' : 'shown',
    likeCount: 0,
    reactionCounts: {},
    score: 0,
    digestNumber: Math.floor((thread.get('writtenCount') ?? 0) / DIGESTS_A_DOCUMENT),
    createdAt: now,
  };
}

function create(comment: StoredComment, caller: Caller): Promise<StoredComment> {
  return withFamily(comment, async (transaction, { before, parent }) => {
    if (before) return before;
    await keepPace(transaction, caller);
    writeChange(transaction, { before, after: comment, parent });
    return comment;
  });
}

export async function handleAddComment(input: NewComment, caller: Caller): Promise<Comment | null> {
  const [visit, [earlier]] = await Promise.all([
    visitPost(input.postId, caller),
    loadComments([input.id]),
  ]);
  const comment = earlier ?? (await create(await compose(input, visit, caller.now), caller));
  if (comment.deleted) return null;
  if (comment.authorId !== caller.userId || comment.postId !== input.postId) {
    throw new Refusal('not-allowed');
  }
  const [[shown]] = await Promise.all([
    showComments([comment], visit, visit.post),
    notifyOfComment(comment.id),
  ]);
  return shown ?? null;
}
