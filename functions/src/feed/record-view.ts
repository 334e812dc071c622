import { pairId, Refusal } from '@cooking/core/contract';
import { creditedStay, type recordView } from '@cooking/core/feed';
import { FieldValue, GrpcStatus, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { requireAccount } from '../account/accounts';
import { rollUpView } from '../analytics/causes';
import { countReach } from '../boost/delivery';
import { requireVisiblePost } from '../post/cards';
import { failedWith, versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { loadSeenIds, saveSeenIds } from './seen';

/** Keeps every stay, but counts each person once as a viewer and once as having finished. */
export async function handleRecordView(
  { id, postId, boostId, country, ...reported }: InputOf<typeof recordView>,
  caller: Caller,
): Promise<null> {
  const { userId, now } = caller;
  const { birthDate } = await requireAccount(userId);
  const { authorId, durationSec } = await requireVisiblePost(postId, caller);
  if (authorId === userId) return null;

  const stay = creditedStay(reported, durationSec);

  async function record(transaction: Transaction): Promise<void> {
    const [view, viewer, seenIds] = await Promise.all([
      transaction.get(db.collection('views').doc(pairId(userId, id))),
      transaction.get(db.collection('viewers').doc(pairId(userId, postId))),
      loadSeenIds(userId, transaction),
    ]);
    if (view.exists) return;
    const replay = viewer.exists;
    const viewing = { authorId, postId, ...stay, replay, birthDate, country };
    await rollUpView(transaction, viewing, caller);
    if (boostId && !replay) await countReach(transaction, boostId, postId);
    const at = Timestamp.fromMillis(now);
    transaction.set(view.ref, versioned({ userId, postId, authorId, ...stay, replay, at }));
    if (!seenIds.has(postId)) saveSeenIds(transaction, userId, seenIds.add(postId));

    const firstCompletion = stay.completed && viewer.get('completed') !== true;
    if (replay && !firstCompletion) return;
    transaction.set(viewer.ref, versioned({ userId, postId, completed: stay.completed }));
    transaction.update(db.doc(`posts/${postId}`), {
      viewCount: FieldValue.increment(replay ? 0 : 1),
      completionCount: FieldValue.increment(firstCompletion ? 1 : 0),
    });
  }

  try {
    await db.runTransaction(record);
  } catch (error) {
    throw failedWith(error, GrpcStatus.NOT_FOUND) ? new Refusal('unavailable') : error;
  }
  return null;
}
