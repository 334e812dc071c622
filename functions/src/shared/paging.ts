import { Refusal, type Page } from '@cooking/core/contract';
import {
  FieldPath,
  Timestamp,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

/** The captured parts of a cursor. One that this server did not make is refused. */
export function cursorParts(cursor: string, form: RegExp): string[] {
  const match = form.exec(cursor);
  if (!match) throw new Refusal('invalid-input', { field: 'cursor' });
  return match.slice(1);
}

function cursorAt(row: QueryDocumentSnapshot): string {
  const createdAt: Timestamp = row.get('createdAt');
  return `${createdAt.seconds}:${createdAt.nanoseconds}:${row.id}`;
}

function startingAfter(query: Query, cursor: string | null): Query {
  if (cursor === null) return query;
  const [seconds, nanos, id] = cursorParts(cursor, /^(\d{1,10}):(\d{1,9}):((?!_)[\w-]{1,400})$/);
  return query.startAfter(new Timestamp(Number(seconds), Number(nanos)), id);
}

/**
 * A page of a query, newest first by `createdAt`. `show` gives an item for each row, or null for
 * one that the viewer may not see. Only the last page can be empty, and a cursor never names a
 * hidden row.
 */
export async function newestPage<Item>(
  query: Query,
  { cursor, size }: { cursor: string | null; size: number },
  show: (rows: QueryDocumentSnapshot[]) => Promise<(Item | null)[]>,
): Promise<Page<Item>> {
  const ordered = query.orderBy('createdAt', 'desc').orderBy(FieldPath.documentId(), 'desc');
  let rest = startingAfter(ordered, cursor);
  for (;;) {
    const { docs } = await rest.limit(size + 1).get();
    const rows = docs.slice(0, size);
    const shown = await show(rows);
    const items = shown.filter((item) => item !== null);
    if (docs.length <= size) return { items, next: null };
    const lastShown = rows.findLast((_, index) => shown[index] !== null);
    if (lastShown) return { items, next: cursorAt(lastShown) };
    rest = ordered.startAfter(rows.at(-1));
  }
}
