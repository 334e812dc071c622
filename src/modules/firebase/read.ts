import { checkAppVersion, readKnown } from '@cooking/core/contract';
import { doc, getDocFromServer, getDocsFromServer, onSnapshot } from 'firebase/firestore';
import type { DocumentSnapshot, Query } from 'firebase/firestore';
import noop from 'lodash/noop';
import { z } from 'zod';
import { call } from './call';
import { asRefusal } from './refusals';
import { firestore } from './services';

// Reads go to the server: offline, the SDK's cache would answer that there is nothing.

function rethrow(error: unknown): never {
  throw asRefusal(error);
}

function fieldsOf(snapshot: DocumentSnapshot): object {
  return { ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id };
}

export function parseSnapshot<Schema extends z.ZodType>(
  snapshot: DocumentSnapshot,
  schema: Schema,
): z.output<Schema> {
  try {
    return readKnown(schema, fieldsOf(snapshot)).value;
  } catch (error) {
    // A document that cannot be read at all may be why the server would have this app updated.
    call(checkAppVersion, null).catch(noop);
    throw error;
  }
}

/** Skips the rows that this version of the app does not know. */
export function parseRows<Schema extends z.ZodType>(
  snapshots: readonly DocumentSnapshot[],
  schema: Schema,
): z.output<Schema>[] {
  return readKnown(z.array(schema), snapshots.map(fieldsOf)).value;
}

export async function readDocument<Schema extends z.ZodType>(
  path: string,
  schema: Schema,
): Promise<z.output<Schema> | null> {
  const snapshot = await getDocFromServer(doc(firestore, path)).catch(rethrow);
  return snapshot.exists() ? parseSnapshot(snapshot, schema) : null;
}

export async function documentExists(path: string): Promise<boolean> {
  return (await getDocFromServer(doc(firestore, path)).catch(rethrow)).exists();
}

export async function readSnapshots(query: Query): Promise<DocumentSnapshot[]> {
  return (await getDocsFromServer(query).catch(rethrow)).docs;
}

/** Follows what the server holds at a path, until the returned function is called. */
export function watchDocument<Schema extends z.ZodType>(
  path: string,
  schema: Schema,
  onChange: (value: z.output<Schema> | null) => void,
  onError: (error: unknown) => void,
): () => void {
  return onSnapshot(
    doc(firestore, path),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache || snapshot.metadata.hasPendingWrites) return;
      let value;
      try {
        value = snapshot.exists() ? parseSnapshot(snapshot, schema) : null;
      } catch (error) {
        return onError(error);
      }
      onChange(value);
    },
    (error) => onError(asRefusal(error)),
  );
}
