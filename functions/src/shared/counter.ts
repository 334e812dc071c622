import { pairId } from '@cooking/core/contract';
import {
  FieldValue,
  GrpcStatus,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { failedWith, versioned } from './documents';
import { db } from './firebase';
import { inTurn } from './turns';

/** One unit in a counter: the path of its document, and its field. */
export type Count = { path: string; field: string };

/** What a document counts towards as it stands, which is usually nothing once it is gone. */
export type CountsOf = (
  source: DocumentSnapshot,
  transaction: Transaction,
) => Count[] | Promise<Count[]>;

/** By the path of each source. */
type Sources = Map<string, CountsOf>;
type Step = Count & { by: number };

const MOST_AT_ONCE = 100;

export function markerOf(source: DocumentReference): DocumentReference {
  return db.collection('counted').doc(pairId(source.parent.id, source.id));
}

/** What a marker says that its source has been counted towards. */
export function countedBy(marker: DocumentSnapshot | undefined): Count[] {
  return marker?.get('counts') ?? [];
}

function stepsBetween(counted: Count[], wanted: Count[]): Step[] {
  const without = (counts: Count[], others: Count[]): Count[] =>
    counts.filter(
      ({ path, field }) => !others.some((other) => other.path === path && other.field === field),
    );
  return [
    ...without(wanted, counted).map((count) => ({ ...count, by: 1 })),
    ...without(counted, wanted).map((count) => ({ ...count, by: -1 })),
  ];
}

function incrementsOf(steps: Step[]): Record<string, FieldValue> {
  const sums = new Map<string, number>();
  for (const { field, by } of steps) sums.set(field, (sums.get(field) ?? 0) + by);
  return Object.fromEntries([...sums].map(([field, sum]) => [field, FieldValue.increment(sum)]));
}

/**
 * Brings counters into step with some documents, by comparing each with a marker of what it has
 * been counted towards. It is exact however often and in whatever order it runs. Counters are
 * incremented without being read, so that many servers can settle at once.
 */
export async function settleTogether(sources: Sources): Promise<void> {
  const touchedPaths = new Set<string>();
  const deletedPaths = new Set<string>();
  const isThere = ({ path }: Count): boolean => !deletedPaths.has(path);
  const references = [...sources.keys()].map((path) => db.doc(path));

  async function settle(transaction: Transaction): Promise<void> {
    const read = await transaction.getAll(...references, ...references.map(markerOf));
    const markers = read.splice(references.length);
    const changes = await Promise.all(
      read.map(async (source, index) => {
        const counts = (await sources.get(source.ref.path)?.(source, transaction)) ?? [];
        const wanted = counts.filter(isThere);
        return { source, wanted, steps: stepsBetween(countedBy(markers[index]), wanted) };
      }),
    );
    for (const { source, wanted } of changes.filter(({ steps }) => steps.length > 0)) {
      if (wanted.length > 0) transaction.set(markerOf(source.ref), versioned({ counts: wanted }));
      else transaction.delete(markerOf(source.ref));
    }
    const steps = changes.flatMap((change) => change.steps).filter(isThere);
    for (const path of new Set(steps.map((step) => step.path))) {
      touchedPaths.add(path);
      transaction.update(db.doc(path), incrementsOf(steps.filter((step) => step.path === path)));
    }
  }

  for (;;) {
    try {
      return await db.runTransaction(settle);
    } catch (error) {
      if (!failedWith(error, GrpcStatus.NOT_FOUND)) throw error;
      // A counter's document was deleted while this event waited: settle the others.
      const touched = await db.getAll(...[...touchedPaths].map((path) => db.doc(path)));
      const gone = touched.filter(({ exists, ref }) => !exists && !deletedPaths.has(ref.path));
      if (gone.length === 0) throw error;
      for (const { ref } of gone) deletedPaths.add(ref.path);
    }
  }
}

type Group = { sources: Sources; settled: Promise<void> };

const gathering = new Map<string, Group>();

function startGroup(lane: string): Group {
  const sources: Sources = new Map();
  const settled = inTurn(`count/${lane}`, () => {
    if (gathering.get(lane)?.sources === sources) gathering.delete(lane);
    return settleTogether(sources);
  });
  gathering.set(lane, { sources, settled });
  return { sources, settled };
}

/**
 * Settles one document. Give a busy counter's path as `lane`: events that arrive while it is being
 * written then go together as one write, so a burst costs a few writes a server, however large.
 */
export function settleCounts(
  source: DocumentReference,
  countsOf: CountsOf,
  lane: string = source.path,
): Promise<void> {
  const open = gathering.get(lane);
  const group = open && open.sources.size < MOST_AT_ONCE ? open : startGroup(lane);
  group.sources.set(source.path, countsOf);
  return group.settled;
}

/** Counts a document in the batch that creates it, for writers that run without triggers. */
export function countNew(batch: WriteBatch, source: DocumentReference, counts: Count[]): void {
  for (const { path, field } of counts) batch.update(db.doc(path), field, FieldValue.increment(1));
  batch.set(markerOf(source), versioned({ counts }));
}
