import type { Arrival, Collection, CookbookEntry } from '@cooking/core/cookbook';
import type { RecipeContent } from '@cooking/core/recipe';
import { blankRecipe } from '@cooking/core/recipe-edit';
import { FieldValue } from 'firebase-admin/firestore';
import sharp from 'sharp';
import { writeEntry } from '../../src/cookbook/entries';
import { settleEntries } from '../../src/cookbook/saves';
import { mediaStore } from '../../src/media/configured-store';
import { versioned } from '../../src/shared/documents';
import { callerOf } from './call';
import { db, uniqueId, type Someone } from './make';

/** Saves a recipe or, with `kind: 'video'`, a post, as the app would. */
export async function makeSave(
  user: Someone,
  { id, title = '' }: { id: string; title?: string },
  fields: Partial<CookbookEntry> = {},
): Promise<void> {
  const batch = db.batch();
  writeEntry(batch, user.id, { id, title, saved: true, savedAt: Date.now(), ...fields });
  await batch.commit();
  await settleEntries([id], callerOf(user));
}

export async function makeCollection(
  owner: Someone,
  name: string,
  choices: Partial<Collection> = {},
): Promise<string> {
  const id = uniqueId();
  const fields = { ownerId: owner.id, name, visibility: 'private', coverId: null, position: 0 };
  const updatedAt = FieldValue.serverTimestamp();
  await db
    .doc(`collections/${id}`)
    .set(versioned({ ...fields, deleted: false, ...choices, updatedAt }));
  return id;
}

export function ingredientLines(...texts: string[]): RecipeContent['ingredients'] {
  return texts.map((text, at) => ({ id: `line-${at}`, heading: false, text }));
}

/** A recipe as an import brings it. */
export function newArrival(
  title: string,
  content: Partial<RecipeContent> = {},
  mine: Partial<Arrival['mine']> = {},
): Arrival {
  const nothing = { note: '', rating: null, usualServings: null, savedAt: null };
  return {
    fingerprint: uniqueId(),
    recipeId: null,
    title,
    content: {
      ...blankRecipe('en'),
      title,
      ingredients: ingredientLines('1 onion'),
      steps: [],
      ...content,
    },
    authorName: null,
    mine: { ...nothing, cookedAt: [], collectionIds: [], ...mine },
  };
}

/** Stores a picture of one random colour, and answers with its media path. */
export async function makePicture(owner: Someone): Promise<string> {
  const token = uniqueId();
  const create = {
    width: 480,
    height: 360,
    channels: 3,
    background: `#${token.slice(0, 6)}`,
  } as const;
  const path = `${owner.id}/${token}.jpg`;
  await mediaStore().put(path, await sharp({ create }).jpeg().toBuffer());
  return path;
}
