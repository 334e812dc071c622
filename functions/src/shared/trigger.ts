import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { CloudFunction } from 'firebase-functions';
import { onDocumentWritten, type Change, type FirestoreEvent } from 'firebase-functions/firestore';

export type Written = { id: string; before: DocumentSnapshot; after: DocumentSnapshot };

type Trigger = CloudFunction<FirestoreEvent<Change<DocumentSnapshot> | undefined, { id: string }>>;

/**
 * Runs a handler after each write to a collection, and again if it fails. Events come at least
 * once and in any order, so a handler acts on what is stored now.
 */
export function onWrite(
  collection: string,
  handler: (written: Written) => Promise<unknown>,
): Trigger {
  const document: `${string}/{id}` = `${collection}/{id}`;
  return onDocumentWritten({ document, retry: true }, async ({ data }) => {
    if (data) await handler({ id: data.after.id, before: data.before, after: data.after });
  });
}
