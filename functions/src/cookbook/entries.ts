import { entriesPath, entrySchema, type CookbookEntry } from '@cooking/core/cookbook';
import { pairId } from '@cooking/core/contract';
import type { Recipe } from '@cooking/core/recipe';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import type { DocumentReference, SetOptions } from 'firebase-admin/firestore';
import { loadMany, versioned } from '../shared/documents';
import { db } from '../shared/firebase';

type Writer = { set: (reference: DocumentReference, fields: object, how: SetOptions) => unknown };

export function entryOf(userId: string, id: string): DocumentReference {
  return db.collection(entriesPath(userId)).doc(id);
}

/** The server's own record of a save: whom to tell of a change, and the version they last saw. */
export function saveOf(userId: string, id: string): DocumentReference {
  return db.collection('saves').doc(pairId(userId, id));
}

export function loadEntries(userId: string, ids: string[]): Promise<Map<string, CookbookEntry>> {
  return loadMany(entriesPath(userId), entrySchema, ids);
}

/** Merges fields into an entry, and stamps it so that its owner's devices read it again. */
export function writeEntry(
  writer: Writer,
  userId: string,
  { id, ...fields }: Pick<CookbookEntry, 'id'> & Partial<CookbookEntry>,
): void {
  const stamps = {
    updatedAt: FieldValue.serverTimestamp(),
    ...(fields.savedAt !== undefined && { createdAt: Timestamp.fromMillis(fields.savedAt) }),
  };
  writer.set(entryOf(userId, id), versioned({ ...fields, ...stamps }), { merge: true });
}

/** Puts a recipe in its author's cookbook. */
export function shelveOwn(
  writer: Writer,
  { id, authorId, title, createdAt }: Pick<Recipe, 'id' | 'authorId' | 'title' | 'createdAt'>,
): void {
  const fields = { id, title, own: true, saved: true, savedAt: createdAt };
  writeEntry(writer, authorId, { ...fields, kind: 'recipe' });
}
