import { versionOf, type editEntries, type settleSaves } from '@cooking/core/cookbook';
import type { RecipeContent } from '@cooking/core/recipe';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { requireAccount } from '../account/accounts';
import { settleCounts, type Count } from '../shared/counter';
import { versioned } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { findContents, type Found } from './contents';
import { entryOf, loadEntries, saveOf, writeEntry } from './entries';

function saveCounts(save: DocumentSnapshot): Count[] {
  const postId: string | null | undefined = save.get('countedPostId');
  return postId ? [{ path: `posts/${postId}`, field: 'saveCount' }] : [];
}

async function settleSave(
  userId: string,
  id: string,
  found: Found | undefined,
  shown: RecipeContent | null,
): Promise<void> {
  const reference = saveOf(userId, id);
  await db.runTransaction(async (transaction) => {
    const [entry, save] = await Promise.all([
      transaction.get(entryOf(userId, id)),
      transaction.get(reference),
    ]);
    if (!entry.get('saved') || !found) {
      transaction.delete(reference);
      // The deletion may be announced only after this record has gone.
      if (save.exists && entry.get('saved')) writeEntry(transaction, userId, { id });
      return;
    }
    const { recipe, post, author, visible } = found;
    const counts = visible && author.id !== userId;
    const isSeen = visible && (!save.get('seen') || entry.get('seenVersion') === recipe?.updatedAt);
    const seen = shown ?? (isSeen ? recipe : null);
    const fields = versioned({
      userId,
      itemId: id,
      authorId: author.id,
      countedPostId: (counts ? post?.id : save.get('countedPostId')) ?? null,
      seen: seen ? versionOf(seen) : (save.get('seen') ?? null),
    });
    if (isDeepStrictEqual(save.data(), fields)) return;
    transaction.set(reference, fields);
    // A change that was announced just before this record existed must still arrive.
    writeEntry(transaction, userId, { id });
  });
  await settleCounts(reference, saveCounts);
}

export async function settleEntries(
  ids: string[],
  caller: Caller,
  shown: RecipeContent | null = null,
): Promise<void> {
  const entries = [...(await loadEntries(caller.userId, ids)).values()].filter(({ own }) => !own);
  const saved = entries.filter((entry) => entry.saved);
  const found = await findContents(saved, caller);
  await Promise.all(entries.map(({ id }) => settleSave(caller.userId, id, found.get(id), shown)));
}

export async function handleSettleSaves(
  { ids, seen }: InputOf<typeof settleSaves>,
  caller: Caller,
): Promise<null> {
  await settleEntries(ids, caller, seen);
  return null;
}

export async function handleEditEntries(
  { ids, saved, into, outOf }: InputOf<typeof editEntries>,
  caller: Caller,
): Promise<null> {
  const { userId } = caller;
  const filings = [
    ...(into.length > 0 ? [FieldValue.arrayUnion(...into)] : []),
    ...(outOf.length > 0 ? [FieldValue.arrayRemove(...outOf)] : []),
  ];
  await requireAccount(userId);
  const batch = db.batch();
  for (const id of ids) {
    writeEntry(batch, userId, saved === null ? { id } : { id, saved });
    for (const collectionIds of filings) batch.update(entryOf(userId, id), { collectionIds });
  }
  await batch.commit();
  if (saved !== null) await settleEntries(ids, caller);
  return null;
}
