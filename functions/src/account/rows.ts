import type { Query } from 'firebase-admin/firestore';
import { db } from '../shared/firebase';

/** The documents of a collection that name someone, or something, in one field. */
export function naming(collection: string, field: string, id: string): Query {
  return db.collection(collection).where(field, '==', id);
}
