import type { CatalogueDocument } from '@cooking/core/catalogue';
import { FieldPath, type Query } from 'firebase-admin/firestore';
import { inGroupsOf, MAX_IN_VALUES } from '../shared/documents';
import { db } from '../shared/firebase';

/** Firestore charges one read for a count, and one for each document of a query. */
async function findsEach(
  query: Query,
  field: string | FieldPath,
  values: string[],
): Promise<boolean> {
  const counts = inGroupsOf(MAX_IN_VALUES, [...new Set(values)]).map(async (group) => {
    const answer = await query.where(field, 'in', group).count().get();
    return answer.data().count === group.length;
  });
  return (await Promise.all(counts)).every(Boolean);
}

/** Whether all of the posts are still public, each with its author and its recipe. */
export async function areStillPublic(documents: CatalogueDocument[]): Promise<boolean> {
  const id = FieldPath.documentId();
  const listed = db
    .collection('posts')
    .where('status', '==', 'published')
    .where('expiresAt', '==', null)
    .where('visibility', '==', 'everyone');
  const checks = await Promise.all([
    findsEach(
      listed,
      'recipe.id',
      documents.flatMap(({ recipeId }) => recipeId ?? []),
    ),
    findsEach(
      listed,
      id,
      documents.flatMap((one) => (one.recipeId ? [] : one.id)),
    ),
    findsEach(
      db.collection('profiles'),
      id,
      documents.map(({ authorId }) => authorId),
    ),
  ]);
  return checks.every(Boolean);
}
