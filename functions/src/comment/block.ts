import { pairId } from '@cooking/core/contract';
import { db } from '../shared/firebase';
import { actOnAll } from './erase';
import { comments } from './store';

/**
 * Hides what two people wrote under each other's posts. A creator sees nothing across a block, so
 * those comments would otherwise stay up for everyone else, with nobody able to remove them.
 */
export async function hideCommentsAcross(blockerId: string, blockedId: string): Promise<void> {
  if (!(await db.doc(`blocks/${pairId(blockerId, blockedId)}`).get()).exists) return;
  const shown = comments.where('state', '==', 'shown');
  for (const [authorId, creatorId] of [
    [blockedId, blockerId],
    [blockerId, blockedId],
  ]) {
    const written = shown.where('authorId', '==', authorId).where('creatorId', '==', creatorId);
    await actOnAll(written, 'hide', Date.now());
  }
}
