import type { FeedCard } from '@cooking/core/feed';
import { EMPTY_TALLY, reactorId, tallyOf } from '@cooking/core/reaction';
import { FieldPath } from 'firebase-admin/firestore';
import { CHOICE_COLLECTIONS } from '../reaction/choices';
import { db } from '../shared/firebase';

/**
 * Adds the tally of each post on which the viewer has chosen nothing, since its counters are then
 * all other people's. It costs two reads a page, where asking costs several for each post.
 */
export async function withTallies(cards: FeedCard[], userId: string): Promise<FeedCard[]> {
  const untouchedIds = new Set(cards.map(({ id }) => id));
  // In turn, so that a post with both a like and a reaction costs one read.
  for (const name of CHOICE_COLLECTIONS) {
    if (untouchedIds.size === 0) break;
    const ids = [...untouchedIds].map((postId) => reactorId(userId, { postId, commentId: null }));
    const { docs } = await db.collection(name).where(FieldPath.documentId(), 'in', ids).get();
    for (const choice of docs) untouchedIds.delete(choice.get('postId'));
  }
  return cards.map((card) =>
    untouchedIds.has(card.id) ? { ...card, tally: tallyOf(card, EMPTY_TALLY) } : card,
  );
}
