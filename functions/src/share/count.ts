import { pairId } from '@cooking/core/contract';
import { isCounted, type Subject } from '@cooking/core/share';
import { FieldValue, GrpcStatus, Timestamp, type WriteBatch } from 'firebase-admin/firestore';
import { requireAccount } from '../account/accounts';
import { loadPostCards } from '../post/cards';
import { failedWith, versioned } from '../shared/documents';
import { deleteRows, drain } from '../shared/drain';
import { db } from '../shared/firebase';
import type { Caller } from '../shared/serve';

const shares = db.collection('shares');

/** The count moves only with the batch, which fails if it was done before or the post is gone. */
async function commitWithCount(batch: WriteBatch, postId: string, by: number): Promise<void> {
  try {
    await batch.update(db.doc(`posts/${postId}`), 'shareCount', FieldValue.increment(by)).commit();
  } catch (error) {
    const expected = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.NOT_FOUND];
    if (!expected.some((code) => failedWith(error, code))) throw error;
  }
}

async function postIdOf({ type, id }: Subject): Promise<string | null> {
  return type === 'post' ? id : ((await db.doc(`recipes/${id}`).get()).get('postId') ?? null);
}

export async function handleCountShare(subject: Subject, caller: Caller): Promise<null> {
  const { userId, now } = caller;
  const postId = isCounted(subject) ? await postIdOf(subject) : null;
  if (postId === null) return null;
  const [[post]] = await Promise.all([loadPostCards([postId], caller), requireAccount(userId)]);
  if (!post) return null;
  const share = versioned({ userId, postId, createdAt: Timestamp.fromMillis(now) });
  await commitWithCount(db.batch().create(shares.doc(pairId(userId, postId)), share), postId, 1);
  return null;
}

/** Removes a person's shares and takes them out of the counts. Safe to repeat. */
export function eraseSharesOf(userId: string): Promise<void> {
  return drain(shares.where('userId', '==', userId), async (rows) => {
    for (const row of rows) {
      await commitWithCount(db.batch().delete(row.ref, { exists: true }), row.get('postId'), -1);
    }
    await deleteRows(rows);
  });
}

export function eraseSharesOfPost(postId: string): Promise<void> {
  return drain(shares.where('postId', '==', postId));
}
