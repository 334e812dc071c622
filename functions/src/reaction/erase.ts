import { drain } from '../shared/drain';
import { db } from '../shared/firebase';
import { CHOICE_COLLECTIONS } from './choices';

/**
 * Deletes the likes and reactions of one person, on one comment, or on a post and its comments.
 * Their triggers then take back the counts.
 */
export async function eraseReactions(
  field: 'userId' | 'commentId' | 'postId',
  id: string,
): Promise<void> {
  await Promise.all(
    CHOICE_COLLECTIONS.map((name) => drain(db.collection(name).where(field, '==', id))),
  );
}
