import type { Page } from '@cooking/core/contract';
import { documentId, limit, orderBy, query, startAfter, Timestamp } from 'firebase/firestore';
import type { DocumentSnapshot, Query, QueryConstraint } from 'firebase/firestore';
import type { z } from 'zod';
import { parseRows, readSnapshots } from './read';

type PageRequest<Schema> = {
  from: Query;
  /** A timestamp field. */
  newestBy: string;
  size: number;
  cursor: string | null;
  schema: Schema;
};

// The cursor keeps the whole timestamp and the id, so that ties leave no gap or repeat.
function cursorAt(snapshot: DocumentSnapshot, field: string): string {
  const { seconds, nanoseconds }: Timestamp = snapshot.get(field);
  return [seconds, nanoseconds, snapshot.id].join('/');
}

function after(cursor: string): QueryConstraint {
  const [seconds, nanoseconds, id] = cursor.split('/');
  return startAfter(new Timestamp(Number(seconds), Number(nanoseconds)), id);
}

export async function readPage<Schema extends z.ZodType>({
  from,
  newestBy,
  size,
  cursor,
  schema,
}: PageRequest<Schema>): Promise<Page<z.output<Schema>>> {
  const ordered = query(
    from,
    orderBy(newestBy, 'desc'),
    orderBy(documentId(), 'desc'),
    limit(size),
  );
  const snapshots = await readSnapshots(cursor === null ? ordered : query(ordered, after(cursor)));
  const last = snapshots[size - 1];
  return {
    items: parseRows(snapshots, schema),
    next: last ? cursorAt(last, newestBy) : null,
  };
}
