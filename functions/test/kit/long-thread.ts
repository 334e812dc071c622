import { UNTOUCHED_COMMENT, type StoredComment } from '@cooking/core/comment';
import { DIGESTS_A_DOCUMENT, packDigest } from '@cooking/core/comment-words';
import { commentDocument, comments, digestsOf, threadOf } from '../../src/comment/store';
import { inGroupsOf, versioned } from '../../src/shared/documents';
import { db, uniqueId } from './make';

/** Gives a post that has no comments many at once, a second apart and the last the newest. */
export async function makeLongThread(
  post: { id: string; authorId: string },
  choices: (Partial<StoredComment> & { authorId: string })[],
): Promise<StoredComment[]> {
  const now = Date.now();
  const count = choices.length;
  const made = choices.map((chosen, index) => ({
    ...UNTOUCHED_COMMENT,
    id: uniqueId(),
    postId: post.id,
    creatorId: post.authorId,
    replyToId: null,
    likeCount: 0,
    reactionCounts: {},
    score: chosen.likeCount ?? 0,
    digestNumber: Math.floor(index / DIGESTS_A_DOCUMENT),
    createdAt: now - (count - index) * 1000,
    ...chosen,
  }));
  for (const [number, group] of inGroupsOf(DIGESTS_A_DOCUMENT, made).entries()) {
    const batch = db.batch();
    for (const comment of group) batch.create(comments.doc(comment.id), commentDocument(comment));
    const byId = Object.fromEntries(group.map((comment) => [comment.id, packDigest(comment)]));
    await batch.create(digestsOf(post.id).doc(String(number)), versioned({ byId })).commit();
  }
  await threadOf(post.id).create(versioned({ changeCount: count, writtenCount: count }));
  await db.doc(`posts/${post.id}`).update({ commentCount: count });
  return made;
}
