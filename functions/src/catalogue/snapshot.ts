import { Catalogue, type Revision } from '@cooking/core/catalogue';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { deleteAll, parsed, versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import { pruneChanges } from './change-log';
import { catalogueRoot, pack, unpack } from './packing';

const chunks = catalogueRoot.collection('chunks');

/** Longer than any function runs, so that nobody can still be writing such a snapshot. */
const ABANDONED_AFTER_MS = 60 * 60 * 1000;

const headSchema = z.object({
  snapshotId: z.string(),
  chunkCount: z.int(),
  /** New with each rebuild, which every server must then load. A compaction keeps it. */
  buildId: z.string(),
  /** The snapshot holds every change up to this time. */
  through: z.number(),
  /** The log may have lost its changes up to this time. */
  prunedThrough: z.number(),
});
export type Head = z.infer<typeof headSchema>;

export async function readHead(): Promise<Head | null> {
  return parsed(headSchema, await catalogueRoot.get());
}

/** Null if a newer snapshot has replaced this one. */
export async function readSnapshot(head: Head): Promise<Catalogue | null> {
  const catalogue = new Catalogue();
  let count = 0;
  // Streamed, so that each chunk is let go before the next is unpacked.
  const stream: AsyncIterable<unknown> = chunks.where('snapshotId', '==', head.snapshotId).stream();
  for await (const chunk of stream) {
    catalogue.apply(unpack(chunk as DocumentSnapshot));
    count += 1;
  }
  return count === head.chunkCount ? catalogue : null;
}

/** Deletes the chunks of one snapshot, and any left by a writer that died halfway. */
async function discardChunks(snapshotId: string | undefined): Promise<void> {
  const [head, { docs, readTime }] = await Promise.all([
    readHead(),
    chunks.select('snapshotId').get(),
  ]);
  const unused = docs.filter((chunk) => {
    const owner: string = chunk.get('snapshotId');
    const age = readTime.toMillis() - chunk.createTime.toMillis();
    return owner === snapshotId || (owner !== head?.snapshotId && age > ABANDONED_AFTER_MS);
  });
  await deleteAll(unused.map(({ ref }) => ref));
}

/**
 * Stores a snapshot and points the head at it, unless someone else replaced `previous` first.
 * The log keeps what came after the previous snapshot, so that running servers need not reload.
 */
export async function replaceSnapshot(
  previous: Head | null,
  { revisions, ...coverage }: Pick<Head, 'buildId' | 'through'> & { revisions: Revision[] },
): Promise<boolean> {
  const snapshotId = randomUUID();
  const packs = pack(revisions);
  for (const bytes of packs) await chunks.add(versioned({ snapshotId, pack: bytes }));

  const prunedThrough = previous?.through ?? 0;
  const head: Head = { ...coverage, snapshotId, chunkCount: packs.length, prunedThrough };
  const replaced = await db.runTransaction(async (transaction) => {
    const currentId: unknown = (await transaction.get(catalogueRoot)).get('snapshotId');
    if (currentId !== previous?.snapshotId) return currentId === snapshotId;
    transaction.set(catalogueRoot, versioned(head));
    return true;
  });

  await discardChunks(replaced ? previous?.snapshotId : snapshotId);
  if (replaced) await pruneChanges(prunedThrough);
  return replaced;
}
