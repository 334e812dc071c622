import { entriesPath } from '@cooking/core/cookbook';
import { catalogueRoot } from '../../catalogue/packing';
import { currentCatalogue } from '../../catalogue/replica';
import { readHead } from '../../catalogue/snapshot';
import { compactCatalogue } from '../../catalogue/tend';
import { announceAuthor } from '../../cookbook/announce';
import { uploadTotals } from '../../media/allowance';
import { mediaStore } from '../../media/configured-store';
import { erasePost } from '../../publishing/delete-post';
import { editLogsOf } from '../../recipe/edit-log';
import { settleCounts } from '../../shared/counter';
import { deleteRows, drain } from '../../shared/drain';
import { db } from '../../shared/firebase';
import { naming } from '../rows';

export function erasePostsOf(userId: string, now: number): Promise<void> {
  return drain(naming('posts', 'authorId', userId).select(), async (posts) => {
    for (const { id } of posts) await erasePost(id, now);
  });
}

/** Their recipes, cookbook and lists, and what others' saves hold of their recipes. */
export async function eraseKitchenOf(userId: string): Promise<void> {
  await drain(naming('recipes', 'authorId', userId).select());
  await drain(editLogsOf(userId).select());
  await announceAuthor(userId);
  for (const field of ['userId', 'authorId']) {
    await drain(naming('saves', field, userId).select(), async (saves) => {
      // The counts go first: saves have no trigger, so nothing would find them afterwards.
      for (const { ref } of saves) await settleCounts(ref, () => []);
      await deleteRows(saves);
    });
  }
  await drain(db.collection(entriesPath(userId)).select());
  await drain(naming('collections', 'ownerId', userId));
  await drain(db.collection(`accounts/${userId}/shopping`).select());
  await db.doc(`searchLists/${userId}`).delete();
}

/** Every file of theirs, including those that no document names. */
export async function eraseMediaOf(userId: string): Promise<void> {
  // "0" is the character after "/".
  await drain(
    db.collection('looseFiles').where('path', '>=', `${userId}/`).where('path', '<', `${userId}0`),
  );
  await mediaStore().removeAllOf(userId);
  await uploadTotals.doc(userId).delete();
}

/** Takes their words out of the stored catalogue: once from its snapshot, and then from its log. */
export async function eraseFromCatalogue(userId: string): Promise<void> {
  // Nothing reads a catalogue of an earlier format, but it still holds their words.
  for (const root of await catalogueRoot.parent.listDocuments()) {
    if (root.id !== catalogueRoot.id) await db.recursiveDelete(root);
  }
  for (const part of ['snapshot', 'log']) {
    // This builds it if it is missing or damaged.
    await currentCatalogue();
    const head = await readHead();
    if (!head || !(await compactCatalogue(head, userId))) {
      throw new Error(`The catalogue's ${part} was being compacted. The next run tries again.`);
    }
  }
}
