import {
  FieldPath,
  type DocumentReference,
  type QueryDocumentSnapshot,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { inGroupsOf, MAX_IN_VALUES } from './documents';
import { db } from './firebase';

/** Reads the database as it was at one moment within the last hour. It takes no locks. */
export function asOf<Result>(
  readTime: Timestamp,
  read: (moment: Transaction) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(read, { readOnly: true, readTime });
}

/**
 * Those of the documents that exist, by path. It suits documents of which few do: it asks by
 * query, which is not charged for the missing ones.
 */
export async function existingAsOf(
  readTime: Timestamp,
  references: readonly DocumentReference[],
): Promise<Map<string, QueryDocumentSnapshot>> {
  const queries = [...new Set(references.map(({ parent }) => parent.path))].flatMap((name) => {
    const ids = references.filter(({ parent }) => parent.path === name).map(({ id }) => id);
    return inGroupsOf(MAX_IN_VALUES, [...new Set(ids)]).map((group) =>
      db.collection(name).where(FieldPath.documentId(), 'in', group),
    );
  });
  const answers = await asOf(readTime, (moment) =>
    Promise.all(queries.map((query) => moment.get(query))),
  );
  return new Map(answers.flatMap(({ docs }) => docs.map((found) => [found.ref.path, found])));
}
