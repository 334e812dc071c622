import type { EntryKind } from '@cooking/core/catalogue';
import { pairId } from '@cooking/core/contract';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { deleteAll, loadSnapshots, versioned } from '../shared/documents';
import type { Written } from '../shared/trigger';
import { appendChanges } from './change-log';
import { catalogueRoot } from './packing';
import { ENTRY_KINDS, revisionsOf, SOURCES } from './sources';

const recounted = catalogueRoot.collection('recounted');

/** Reads posts or people afresh, and logs what they are now for every server to catch up on. */
export async function refreshEntries(kind: EntryKind, ids: Iterable<string>): Promise<void> {
  const documents = await loadSnapshots(SOURCES[kind].collection, ids);
  await appendChanges(await revisionsOf(kind, documents));
}

function withoutCounters(document: DocumentSnapshot): object {
  const fields = Object.entries(document.data() ?? {});
  return Object.fromEntries(fields.filter(([name]) => !/Counts?$/.test(name)));
}

/**
 * Logs a write at once, unless only counters moved. Those wait for `refreshRecounted`, so that
 * any number of views and likes adds one change a minute to what requests must read.
 */
export async function noteWrite(kind: EntryKind, { id, before, after }: Written): Promise<void> {
  if (isDeepStrictEqual(withoutCounters(before), withoutCounters(after))) {
    await recounted.doc(pairId(kind, id)).set(versioned({ kind, entryId: id }));
  } else {
    await refreshEntries(kind, [id]);
  }
}

export async function refreshRecounted(): Promise<void> {
  for (const kind of ENTRY_KINDS) {
    const { docs: marks } = await recounted.where('kind', '==', kind).get();
    // The marks go first, so that a count that moves from here on leaves a new one.
    await deleteAll(marks.map(({ ref }) => ref));
    const ids = marks.map((mark): string => mark.get('entryId'));
    await refreshEntries(kind, ids);
  }
}
