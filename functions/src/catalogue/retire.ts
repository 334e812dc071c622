import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { db } from '../shared/firebase';
import { catalogueRoot, unpack } from './packing';
import { refreshEntries } from './refresh';
import { ENTRY_KINDS } from './sources';

/** Longer than a deployment takes to replace every server and trigger. */
export const OVERLAP_OF_FORMATS_MS = 15 * 60 * 1000;

/** A trigger of the earlier deployment may have logged a write only there. */
async function takeOverChanges(older: DocumentReference, since: Timestamp): Promise<void> {
  const at = new Date(since.toMillis() - OVERLAP_OF_FORMATS_MS);
  const { docs } = await older.collection('changes').where('at', '>', at).get();
  const revisions = docs.flatMap(unpack);
  for (const kind of ENTRY_KINDS) {
    await refreshEntries(
      kind,
      revisions.flatMap((one) => (one.kind === kind ? one.id : [])),
    );
  }
}

/** Deletes the catalogues of earlier formats, once no server can still be writing to them. */
export async function retireOlderCatalogues(now: number): Promise<void> {
  const { docs } = await catalogueRoot.parent.select().get();
  const builtAt = docs.find(({ id }) => id === catalogueRoot.id)?.createTime;
  if (!builtAt || now < builtAt.toMillis() + OVERLAP_OF_FORMATS_MS) return;
  for (const { ref, createTime } of docs) {
    if (createTime.toMillis() >= builtAt.toMillis()) continue;
    await takeOverChanges(ref, builtAt);
    await db.recursiveDelete(ref);
  }
}
