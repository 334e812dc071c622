import type { CommentAction } from '@cooking/core/comment';
import { isRefusal } from '@cooking/core/contract';
import type { Query } from 'firebase-admin/firestore';
import { removeIfUnused } from '../media/remove';
import { eraseReactions } from '../reaction/erase';
import { deleteAll } from '../shared/documents';
import { deleteRows, drain } from '../shared/drain';
import { db } from '../shared/firebase';
import type { Written } from '../shared/trigger';
import { actOn } from './change';
import { comments, commentsIn, digestsOf, threadOf } from './store';
import { paceOf } from './wording';

/** Removes the comments, photos, likes and reactions of a post that has been deleted. */
async function eraseThread(postId: string): Promise<void> {
  await drain(comments.where('postId', '==', postId), async (rows) => {
    const photoPaths = commentsIn(rows).flatMap(({ photoPath }) => photoPath ?? []);
    await Promise.all(photoPaths.map((path) => removeIfUnused(path)));
    await deleteRows(rows);
  });
  await eraseReactions('postId', postId);
  await drain(digestsOf(postId).select());
  await threadOf(postId).delete();
}

export async function eraseThreadIfDeleted({ id, after }: Written): Promise<void> {
  if (!after.exists) await eraseThread(id);
}

/** The action must take each comment out of the query's reach. */
export function actOnAll(query: Query, action: CommentAction, now: number): Promise<void> {
  return drain(query, async (rows) => {
    for (const comment of commentsIn(rows)) {
      await actOn(comment, action, now).catch((error: unknown) => {
        if (!isRefusal(error, 'unavailable')) throw error;
        return eraseThread(comment.postId);
      });
    }
  });
}

/** Removes every comment, like and reaction of one person, and keeps the counts right. */
export async function eraseEngagementOf(userId: string, now: number): Promise<void> {
  await actOnAll(comments.where('authorId', '==', userId), 'delete', now);
  await eraseReactions('userId', userId);
  await deleteAll([paceOf(userId), db.doc(`commentSettings/${userId}`)]);
}
