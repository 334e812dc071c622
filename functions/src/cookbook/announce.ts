import { blankEntry } from '@cooking/core/cookbook';
import { recipeSchema, type Recipe } from '@cooking/core/recipe';
import type { Query } from 'firebase-admin/firestore';
import { isDeepStrictEqual } from 'node:util';
import { parsed } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Written } from '../shared/trigger';
import { entryOf, shelveOwn, writeEntry } from './entries';

// A device reads only the entries that changed. So whatever alters what an entry shows, or who may
// see it, stamps the entry. What it then shows is decided when it is read.

const STAMPS_A_BATCH = 400;
const POST_FIELDS = [
  'visibility',
  'status',
  'expiresAt',
  'thumbPath',
  'caption',
  'hashtags',
  'cuisine',
  'diets',
  'recipe.id',
];
const PROFILE_FIELDS = ['handle', 'displayName'];

const saves = db.collection('saves');

async function stampEntriesOf(someSaves: Query): Promise<void> {
  const firstPage = someSaves.select('userId', 'itemId').limit(STAMPS_A_BATCH);
  let { docs } = await firstPage.get();
  while (docs.length > 0) {
    const batch = db.batch();
    for (const save of docs) writeEntry(batch, save.get('userId'), { id: save.get('itemId') });
    await batch.commit();
    if (docs.length < STAMPS_A_BATCH) return;
    ({ docs } = await firstPage.startAfter(docs.at(-1)).get());
  }
}

function altered({ before, after }: Written, fields: string[]): boolean {
  return fields.some((field) => !isDeepStrictEqual(before.get(field), after.get(field)));
}

/** Follows any write to a recipe: keeps its author's cookbook in step, and tells those who saved it. */
export async function settleCookbooks({
  id,
  authorId,
}: Pick<Recipe, 'id' | 'authorId'>): Promise<void> {
  await db.runTransaction(async (transaction) => {
    const [stored, entry] = await Promise.all([
      transaction.get(db.doc(`recipes/${id}`)),
      transaction.get(entryOf(authorId, id)),
    ]);
    const recipe = parsed(recipeSchema, stored);
    if (entry.get('own')) writeEntry(transaction, authorId, recipe ? { id } : blankEntry(id));
    else if (recipe?.authorId === authorId) shelveOwn(transaction, recipe);
  });
  await stampEntriesOf(saves.where('itemId', '==', id));
}

export async function announcePost(written: Written): Promise<void> {
  if (!altered(written, POST_FIELDS)) return;
  const { id, before, after } = written;
  const authorId: string = (after.exists ? after : before).get('authorId');
  const recipeIds = new Set([before, after].flatMap<string>((post) => post.get('recipe.id') ?? []));
  await Promise.all([
    before.exists && stampEntriesOf(saves.where('itemId', '==', id)),
    ...[...recipeIds].map((recipeId) => settleCookbooks({ id: recipeId, authorId })),
  ]);
}

/** Tells everyone who saved something of this author's. */
export function announceAuthor(authorId: string): Promise<void> {
  return stampEntriesOf(saves.where('authorId', '==', authorId));
}

export async function announceProfile(written: Written): Promise<void> {
  if (!written.before.exists || !altered(written, PROFILE_FIELDS)) return;
  await announceAuthor(written.id);
}

/** Follows a follow or a block between two people, made or ended. */
export async function announceTie(firstId: string, secondId: string): Promise<void> {
  const savedBy = (userId: string, authorId: string): Promise<void> =>
    stampEntriesOf(saves.where('userId', '==', userId).where('authorId', '==', authorId));
  await Promise.all([savedBy(firstId, secondId), savedBy(secondId, firstId)]);
}
