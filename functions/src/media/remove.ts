import { Refusal } from '@cooking/core/contract';
import { mediaOwnerId, type removeMedia } from '@cooking/core/media';
import type { Query } from 'firebase-admin/firestore';
import { db } from '../shared/firebase';
import type { Caller, InputOf } from '../shared/serve';
import { mediaStore } from './configured-store';

function oneOfOwner(collection: string, path: string): Query {
  return db.collection(collection).where('authorId', '==', mediaOwnerId(path)).limit(1);
}

export async function idOfPostShowing(path: string): Promise<string | null> {
  const uses = await Promise.all([
    oneOfOwner('posts', path).where('mediaPaths', 'array-contains', path).get(),
    oneOfOwner('posts', path).where('thumbPath', '==', path).get(),
  ]);
  return uses.flatMap(({ docs }) => docs)[0]?.id ?? null;
}

async function isInUse(path: string): Promise<boolean> {
  const [profile, postId, ...uses] = await Promise.all([
    db.doc(`profiles/${mediaOwnerId(path)}`).get(),
    idOfPostShowing(path),
    oneOfOwner('recipes', path).where('photoPath', '==', path).get(),
    oneOfOwner('recipes', path).where('morePhotoPaths', 'array-contains', path).get(),
  ]);
  return profile.get('avatarPath') === path || postId !== null || uses.some((use) => !use.empty);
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
