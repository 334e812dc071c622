import { Refusal } from '@cooking/core/contract';
import { mediaOwnerId, type removeMedia } from '@cooking/core/media';
import type { Query } from 'firebase-admin/firestore';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { mediaStore } from './configured-store';

async function isInUse(path: string): Promise<boolean> {
  const ownerId = mediaOwnerId(path);
  const owned = (collection: string): Query =>
    db.collection(collection).where('authorId', '==', ownerId).limit(1);
  const [profile, ...uses] = await Promise.all([
    db.doc(`profiles/${ownerId}`).get(),
    owned('posts').where('mediaPaths', 'array-contains', path).get(),
    owned('posts').where('thumbPath', '==', path).get(),
    owned('recipes').where('photoPath', '==', path).get(),
    owned('recipes').where('morePhotoPaths', 'array-contains', path).get(),
  ]);
  return profile.get('avatarPath') === path || uses.some((use) => !use.empty);
}

/** False if the file stays, because its owner's profile, a post or a recipe still shows it. */
export async function removeIfUnused(path: string): Promise<boolean> {
  if (await isInUse(path)) return false;
  await mediaStore().remove(path);
  return true;
}

export async function handleRemoveMedia(
  { path }: InputOf<typeof removeMedia>,
  { userId }: Caller,
): Promise<null> {
  if (mediaOwnerId(path) === userId && (await removeIfUnused(path))) return null;
  throw new Refusal('not-allowed');
}
