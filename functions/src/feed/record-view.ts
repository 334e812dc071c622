import { pairId, Refusal } from '@cooking/core/contract';
import { creditedStay, type recordView } from '@cooking/core/feed';
import { postSchema } from '@cooking/core/post';
import { maySee } from '@cooking/core/visibility';
import { FieldValue, GrpcStatus, Timestamp, type Transaction } from 'firebase-admin/firestore';
import { rollUpView } from '../analytics/causes';
import { countReach } from '../boost/delivery';
import { loadStandings } from '../relation/standings';
import { failedWith, loadOne, versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { noteSeen, requireViewer } from './seen';

const views = db.collection('views');

/**
 * Keeps every stay, but counts each person once as a viewer and once as having finished. The record
 * of their first stay on a post is also the mark of what has been counted.
 */
export async function handleRecordView(
  { id, postId, boostId, country, ...reported }: InputOf<typeof recordView>,
  caller: Caller,
): Promise<null> {
  const { userId, now } = caller;
  const post = await loadOne('posts', postSchema, postId);
  if (!post) throw new Refusal('unavailable');
  const { authorId, durationSec } = post;
  if (authorId === userId) return null;
  // Asked as for a list, a stranger's standing costs fewer reads.
  const standingTo = await loadStandings(userId, [authorId]);
  if (!maySee(standingTo(authorId), post, now)) throw new Refusal('unavailable');

  const stay = creditedStay(reported, durationSec);
  const view = versioned({ userId, postId, authorId, ...stay, at: Timestamp.fromMillis(now) });
  const asFirst = views.doc(pairId(userId, postId));
  const asReplay = views.doc(pairId(asFirst.id, id));

  async function record(transaction: Transaction): Promise<void> {
    const first = await transaction.get(asFirst);
    const replay = first.exists;
    if (replay && (first.get('stayId') === id || (await transaction.get(asReplay)).exists)) return;
    const viewer = await requireViewer(transaction, userId, country);
    await rollUpView(transaction, { authorId, postId, ...stay, replay, ...viewer }, caller);
    if (boostId && !replay) await countReach(transaction, boostId, postId);
    noteSeen(transaction, userId, viewer, postId);
    if (replay) transaction.set(asReplay, { ...view, replay });

    const finished = stay.completed && first.get('finished') !== true;
    if (!replay) transaction.set(asFirst, { ...view, replay, stayId: id, finished });
    else if (finished) transaction.update(asFirst, { finished });
    else return;
    transaction.update(db.doc(`posts/${postId}`), {
      viewCount: FieldValue.increment(replay ? 0 : 1),
      completionCount: FieldValue.increment(finished ? 1 : 0),
    });
  }

  try {
    await db.runTransaction(record);
  } catch (error) {
    throw failedWith(error, GrpcStatus.NOT_FOUND) ? new Refusal('unavailable') : error;
  }
  return null;
}
