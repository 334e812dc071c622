import type { EntryKind, Revision } from '@cooking/core/catalogue';
import { FieldPath, type DocumentSnapshot } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { db } from '../shared/firebase';
import { completeThrough } from './change-log';
import { catalogueRoot } from './packing';
import { readHead, replaceSnapshot, type Head } from './snapshot';
import { ENTRY_KINDS, revisionsOf, SOURCES } from './sources';

const DOCUMENTS_A_READ = 2000;

/** A post keeps a copy of its recipe's time, which an older analysis may have believed. */
async function mendCardTimes(documents: DocumentSnapshot[], revisions: Revision[]): Promise<void> {
  const writes = documents.flatMap((post, at) => {
    const analysed = revisions[at]?.entry?.document;
    if (!analysed?.recipeId || post.get('recipe.totalMinutes') === analysed.minutes) return [];
    const { updateTime: lastUpdateTime } = post;
    return post.ref.update({ 'recipe.totalMinutes': analysed.minutes }, { lastUpdateTime });
  });
  // One that was written meanwhile is left for the next rebuild.
  await Promise.allSettled(writes);
}

async function readAll(kind: EntryKind): Promise<Revision[]> {
  const revisions: Revision[] = [];
  const ordered = db.collection(SOURCES[kind].collection).orderBy(FieldPath.documentId());
  let rest = ordered;
  for (;;) {
    const { docs } = await rest.limit(DOCUMENTS_A_READ).get();
    const read = await revisionsOf(kind, docs);
    await mendCardTimes(docs, read);
    revisions.push(...read);
    if (docs.length < DOCUMENTS_A_READ) return revisions;
    rest = ordered.startAfter(docs.at(-1));
  }
}

/** False if another snapshot replaced `previous` while the documents were being read. */
export async function tryRebuild(previous: Head | null): Promise<boolean> {
  // By the database's clock. Whatever is written during the reading comes from the log.
  const through = completeThrough((await catalogueRoot.get()).readTime);
  const revisions = (await Promise.all(ENTRY_KINDS.map(readAll))).flat();
  return replaceSnapshot(previous, { revisions, through, buildId: randomUUID() });
}

/** Builds the catalogue from the documents themselves. Running servers load it on their next request. */
export async function rebuildCatalogue(): Promise<void> {
  let rebuilt = false;
  while (!rebuilt) rebuilt = await tryRebuild(await readHead());
}
