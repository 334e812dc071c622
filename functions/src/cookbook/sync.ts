import { pairId } from '@cooking/core/contract';
import {
  collectionSchema,
  entriesPath,
  entrySchema,
  isSameVersion,
  versionOf,
  versionSchema,
} from '@cooking/core/cookbook';
import type { CookbookEntry, syncCookbook, SyncCursor, SyncPage } from '@cooking/core/cookbook';
import { FieldPath, Timestamp, type QuerySnapshot } from 'firebase-admin/firestore';
import { z } from 'zod';
import { completeThrough } from '../catalogue/change-log';
import { loadConflicts } from '../recipe/edit-log';
import { loadMany, parsed } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { visibleContents } from './contents';

export const SYNC_PAGE_SIZE = 100;
const START: SyncCursor = { through: 0, collectionsThrough: 0, after: null };
const seenSchema = z.object({ seen: versionSchema.nullable() });

function changedEntries(userId: string, { through, after }: SyncCursor): Promise<QuerySnapshot> {
  const ordered = db
    .collection(entriesPath(userId))
    .orderBy('updatedAt')
    .orderBy(FieldPath.documentId());
  const rest = after
    ? ordered.startAfter(new Timestamp(after.seconds, after.nanoseconds), after.id)
    : ordered.startAfter(Timestamp.fromMillis(through));
  return rest.limit(SYNC_PAGE_SIZE).get();
}

async function withContents(
  entries: CookbookEntry[],
  caller: Caller,
): Promise<SyncPage['entries']> {
  const wanted = entries.filter(({ saved, own }) => saved || own);
  const contents = await visibleContents(wanted, caller);
  const saveIds = wanted
    .filter(({ id, own }) => !own && contents.get(id)?.recipe)
    .map(({ id }) => pairId(caller.userId, id));
  const saves = await loadMany('saves', seenSchema, saveIds);
  const conflicts = wanted.some(({ own }) => own) ? await loadConflicts(caller.userId) : null;
  return entries.map((entry) => {
    const content = contents.get(entry.id);
    if (!content) return { entry, content: null };
    const seen = saves.get(pairId(caller.userId, entry.id))?.seen;
    const differs = seen && content.recipe && !isSameVersion(seen, versionOf(content.recipe));
    const open = conflicts?.get(entry.id);
    const before = differs ? seen : null;
    return { entry, content: { ...content, before, ...(open && { conflicts: open }) } };
  });
}

/**
 * A write is stamped a moment before it can be read. So `through` moves only over times at which
 * none can still appear, and stops for the rest of a reading once a page has gone past those.
 */
function advanced(
  { through, after }: SyncCursor,
  { docs, readTime }: QuerySnapshot,
): Pick<SyncCursor, 'through' | 'after'> {
  const wentPast =
    after && new Timestamp(after.seconds, after.nanoseconds).toMillis() > through + 1;
  const complete = wentPast ? through : Math.max(through, completeThrough(readTime));
  const last = docs[SYNC_PAGE_SIZE - 1];
  if (!last) return { through: complete, after: null };
  const stamp: Timestamp = last.get('updatedAt');
  return {
    through: Math.min(complete, stamp.toMillis() - 1),
    after: { seconds: stamp.seconds, nanoseconds: stamp.nanoseconds, id: last.id },
  };
}

export async function handleSyncCookbook(
  input: InputOf<typeof syncCookbook>,
  caller: Caller,
): Promise<SyncPage> {
  const from = input.cursor ?? START;
  const [entries, collections] = await Promise.all([
    changedEntries(caller.userId, from),
    db
      .collection('collections')
      .where('ownerId', '==', caller.userId)
      .where('updatedAt', '>', Timestamp.fromMillis(from.collectionsThrough))
      .orderBy('updatedAt', 'desc')
      .get(),
  ]);
  const cursor = {
    ...advanced(from, entries),
    collectionsThrough: Math.max(from.collectionsThrough, completeThrough(collections.readTime)),
  };
  const hasLater = ({ docs }: QuerySnapshot, time: number): boolean =>
    docs.some((row) => row.get('updatedAt').toMillis() > time);
  return {
    entries: await withContents(
      entries.docs.flatMap((row) => parsed(entrySchema, row) ?? []),
      caller,
    ),
    collections: collections.docs.flatMap((row) => parsed(collectionSchema, row) ?? []),
    cursor,
    recent:
      cursor.through < completeThrough(entries.readTime) ||
      hasLater(entries, cursor.through) ||
      hasLater(collections, cursor.collectionsThrough),
  };
}
