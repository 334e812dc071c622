import { FieldValue, GrpcStatus, type Query } from 'firebase-admin/firestore';
import { comments } from '../../comment/store';
import { failedWith } from '../../shared/documents';
import { deleteRows, drain } from '../../shared/drain';
import { db } from '../../shared/firebase';
import { naming } from '../rows';

function unlessGone(error: unknown): void {
  if (!failedWith(error, GrpcStatus.NOT_FOUND)) throw error;
}

function updateAll(query: Query, field: string, value: unknown): Promise<void> {
  return drain(query.select(), async (rows) => {
    await Promise.all(rows.map(({ ref }) => ref.update(field, value).catch(unlessGone)));
  });
}

/** The triggers of follows and blocks correct the other people's counts and circles. */
export async function eraseTiesOf(userId: string): Promise<void> {
  for (const field of ['followerId', 'followeeId']) await drain(naming('follows', field, userId));
  for (const field of ['blockerId', 'blockedId']) await drain(naming('blocks', field, userId));
  await db.doc(`circles/${userId}`).delete();
}

/** Others keep their words, which no longer lead to the person. */
export async function unnameInComments(id: string, handle: string): Promise<void> {
  await updateAll(comments.where('replyToId', '==', id), 'replyToId', null);
  const mention = { id, handle };
  const mentioning = comments.where('mentions', 'array-contains', mention);
  await updateAll(mentioning, 'mentions', FieldValue.arrayRemove(mention));
}

/** What they watched, taken out of each post's counts, and who watched them. */
export async function eraseViewsOf(userId: string): Promise<void> {
  await drain(naming('views', 'userId', userId), async (views) => {
    for (const first of views.filter((view) => !view.get('replay'))) {
      await db
        .batch()
        .delete(first.ref, { exists: true })
        .update(db.doc(`posts/${first.get('postId')}`), {
          viewCount: FieldValue.increment(-1),
          completionCount: FieldValue.increment(first.get('finished') ? -1 : 0),
        })
        .commit()
        .catch(unlessGone);
    }
    await deleteRows(views);
  });
  await drain(naming('views', 'authorId', userId));
  for (const field of ['viewerId', 'authorId']) await drain(naming('storyMarks', field, userId));
  await drain(naming('scrolls', 'userId', userId));
  await db.doc(`seen/${userId}`).delete();
}
