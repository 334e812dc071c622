import { DOCUMENT_VERSION } from '@cooking/core/contract';
import type { DocumentReference, DocumentSnapshot, GrpcStatus } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { db } from './firebase';

/** The database, or a transaction on it. */
export type Reader = {
  getAll: (...references: DocumentReference[]) => Promise<DocumentSnapshot[]>;
};

/** The fields as they are stored, with the format's version. */
export function versioned<Fields extends object>(fields: Fields): Fields & { v: number } {
  return { v: DOCUMENT_VERSION, ...fields };
}

/** A document with its id, or null if there is none. */
export function parsed<Value>(schema: z.ZodType<Value>, snapshot: DocumentSnapshot): Value | null {
  return snapshot.exists ? schema.parse({ ...snapshot.data(), id: snapshot.id }) : null;
}

export async function loadOne<Value>(
  collection: string,
  schema: z.ZodType<Value>,
  id: string,
): Promise<Value | null> {
  return parsed(schema, await db.collection(collection).doc(id).get());
}

export async function loadSnapshots(
  collection: string,
  ids: Iterable<string>,
  reader: Reader = db,
): Promise<DocumentSnapshot[]> {
  const references = [...new Set(ids)].map((id) => db.collection(collection).doc(id));
  return references.length > 0 ? reader.getAll(...references) : [];
}

/** Those of the documents that exist, by id and in the order asked, in one round trip. */
export async function loadMany<Value>(
  collection: string,
  schema: z.ZodType<Value>,
  ids: Iterable<string>,
  reader: Reader = db,
): Promise<Map<string, Value>> {
  const values = new Map<string, Value>();
  for (const snapshot of await loadSnapshots(collection, ids, reader)) {
    const value = parsed(schema, snapshot);
    if (value !== null) values.set(snapshot.id, value);
  }
  return values;
}

/** Firestore's limit for an `in` filter. */
export const MAX_IN_VALUES = 30;

export function inGroupsOf<Item>(size: number, items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, group) =>
    items.slice(group * size, (group + 1) * size),
  );
}

export function failedWith(error: unknown, code: GrpcStatus | string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}

const DELETES_A_BATCH = 500;

export async function deleteAll(references: readonly DocumentReference[]): Promise<void> {
  for (const group of inGroupsOf(DELETES_A_BATCH, references)) {
    const batch = db.batch();
    for (const reference of group) batch.delete(reference);
    await batch.commit();
  }
}
