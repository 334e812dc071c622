import type { Revision } from '@cooking/core/catalogue';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { deleteAll, versioned } from '../shared/documents';
import { catalogueRoot, pack, unpack } from './packing';

const changes = catalogueRoot.collection('changes');

/** A change is stamped a moment before it can be read, so each reading overlaps the one before. */
export const OVERLAP_MS = 1000;

/** The time up to which a reading of the log is sure to be complete. */
export function completeThrough(readTime: Timestamp): number {
  return readTime.toMillis() - OVERLAP_MS;
}

export async function appendChanges(revisions: readonly Revision[]): Promise<void> {
  for (const bytes of pack(revisions)) {
    await changes.add(versioned({ pack: bytes, at: FieldValue.serverTimestamp() }));
  }
}

export async function readChanges(
  since: number,
): Promise<{ revisions: Revision[]; through: number }> {
  const { docs, readTime } = await changes.where('at', '>', Timestamp.fromMillis(since)).get();
  return { revisions: docs.flatMap(unpack), through: Math.max(since, completeThrough(readTime)) };
}

export async function countChanges(since: number): Promise<number> {
  const answer = await changes.where('at', '>', Timestamp.fromMillis(since)).count().get();
  return answer.data().count;
}

export async function pruneChanges(through: number): Promise<void> {
  const { docs } = await changes.where('at', '<=', Timestamp.fromMillis(through)).select().get();
  await deleteAll(docs.map(({ ref }) => ref));
}
