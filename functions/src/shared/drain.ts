import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { deleteAll } from './documents';

const ROWS_AT_ONCE = 300;

export function deleteRows(rows: QueryDocumentSnapshot[]): Promise<void> {
  return deleteAll(rows.map(({ ref }) => ref));
}

/** Works through a query of any size. `remove` must take each row out of the query's reach. */
export async function drain(query: Query, remove = deleteRows): Promise<void> {
  for (;;) {
    const { docs } = await query.limit(ROWS_AT_ONCE).get();
    await remove(docs);
    if (docs.length < ROWS_AT_ONCE) return;
  }
}
