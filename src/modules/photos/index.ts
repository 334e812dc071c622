import { Refusal } from '@cooking/core/contract';
import { mediaPath } from '@cooking/core/media';
import { randomUUID } from 'expo-crypto';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { deviceMediaStore } from '@/modules/media-store';
import { redrawPhoto } from '@/modules/photo-redraw';

/** Lets the person choose a photo, and answers with a reduced copy's address. Null if they cancel. */
export async function pickPhoto(longestSide: number): Promise<string | null> {
  try {
    const picked = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    return picked ? await redrawPhoto(picked.uri, longestSide) : null;
  } catch {
    throw new Refusal<string>('photo-unreadable');
  }
}

/** Lets the person choose from their gallery, and answers with the addresses of spare copies. */
export async function pickFromGallery(kind: 'images' | 'videos', most: number): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: kind,
    allowsMultipleSelection: true,
    selectionLimit: most,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  }).catch(() => {
    throw new Refusal<string>(kind === 'images' ? 'photo-unreadable' : 'video-unreadable');
  });
  return (assets ?? []).map(({ uri }) => uri);
}

/** Keeps a picked photo on the device under a new media path, for an outbox `upload` step. */
export async function keepPhoto(uid: string, uri: string): Promise<string> {
  const path = mediaPath(uid, randomUUID(), 'jpg');
  await deviceMediaStore.put(path, { uri });
  return path;
}
