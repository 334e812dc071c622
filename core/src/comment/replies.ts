import type { CommentFacts, StoredComment } from './comment';

function isCounted(comment: CommentFacts | null): boolean {
  return comment?.state === 'shown' && !comment.deleted;
}

/** What a top-level comment adds to its post's count. Hiding it takes its replies along. */
export function countWithReplies(comment: CommentFacts | null): number {
  return comment?.state === 'shown' ? Number(isCounted(comment)) + comment.replyCount : 0;
}

function answers(reply: StoredComment, parent: StoredComment): boolean {
  const toItsAuthor = reply.replyToId === null || reply.replyToId === parent.authorId;
  return isCounted(reply) && reply.authorId === reply.creatorId && toItsAuthor;
}

/** A top-level comment after one of its replies was written (no `before`) or changed. */
export function withReply(
  parent: StoredComment,
  before: StoredComment | null,
  after: StoredComment,
): StoredComment {
  const added = Number(isCounted(after)) - Number(isCounted(before));
  return {
    ...parent,
    replyCount: parent.replyCount + added,
    score: parent.score + added,
    answerIds: answers(after, parent)
      ? [...new Set([...parent.answerIds, after.id])]
      : parent.answerIds.filter((id) => id !== after.id),
  };
}
