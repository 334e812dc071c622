import { pairId } from '@cooking/core/contract';
import { noticesOfComment } from '@cooking/core/notification';
import type { Target } from '@cooking/core/reaction';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { comments, loadComments } from '../comment/store';
import { choiceOf, pathOfTarget, type ChoiceCollection } from '../reaction/choices';
import { loadPeople } from '../relation/people';
import { db } from '../shared/firebase';
import { eraseNotifications } from './erase';
import { notifyWhile } from './notify';
import { signalInbox } from './store';

function isShown(comment: DocumentSnapshot): boolean {
  return comment.get('state') === 'shown' && !comment.get('deleted');
}

// Each of these acts on what is stored now, so it is safe to repeat and to run in any order.

/** Follows the writing, editing, hiding, showing and deleting of a comment. */
export async function notifyOfComment(id: string): Promise<void> {
  const [comment] = await loadComments([id]);
  if (!comment || comment.deleted) return eraseNotifications('commentId', id);
  const [parent] = await loadComments([comment.parentId]);
  // Otherwise someone whose comment was hidden could still reach the creator by replying to it.
  if (comment.state === 'shown' && parent && parent.state !== 'shown') return;
  const notices = noticesOfComment(comment, parent?.authorId ?? null);
  // One person's notices take their turns in this order.
  await Promise.all(notices.map((notice) => notifyWhile(comments.doc(id), notice, isShown)));
}

export async function notifyOfChoice(
  name: ChoiceCollection,
  actorId: string,
  target: Target,
): Promise<void> {
  const recipientId: string | undefined = (await db.doc(pathOfTarget(target)).get()).get(
    'authorId',
  );
  if (!recipientId) return;
  const choice = name === 'likes' ? 'like' : 'reaction';
  const kind = target.commentId === null ? choice : (`comment-${choice}` as const);
  await notifyWhile(choiceOf(name, actorId, target), { recipientId, kind, actorId, ...target });
}

/** After a block, or a friendship made or ended, open threads and lists must ask again. */
export async function signalTie(firstId: string, secondId: string): Promise<void> {
  const batch = db.batch();
  for (const id of (await loadPeople([firstId, secondId])).keys()) signalInbox(batch, id, 'ties');
  await batch.commit();
}

export async function notifyOfFollow(actorId: string, recipientId: string): Promise<void> {
  const follow = db.doc(`follows/${pairId(actorId, recipientId)}`);
  const [followBack] = await Promise.all([
    db.doc(`follows/${pairId(recipientId, actorId)}`).get(),
    notifyWhile(follow, { recipientId, kind: 'follow', actorId }),
  ]);
  if (followBack.exists) await signalTie(actorId, recipientId);
}
