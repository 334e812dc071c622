import { isRefusal, Refusal } from '@cooking/core/contract';
import type { ImportedPhoto, Photo } from '@cooking/core/exchange';
import { mediaPath } from '@cooking/core/media';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { files } from '@/modules/files';
import { sharedMediaStore } from '@/modules/media-store';
import { redrawPhoto } from '@/modules/photo-redraw';
import { fetchBytes } from '@/modules/web-fetch';
import { loadEngine } from './engine';

const LONGEST_SIDE = 1600;

/** These are no fault of the photo's, so the import pauses instead of going on without it. */
const PAUSING_CODES = ['too-fast', 'upload-limit'];

async function load(photo: ImportedPhoto, signal: AbortSignal): Promise<Photo> {
  if (photo.kind === 'file') return photo.load();
  const { IMPORT_LIMITS, photoOf } = await loadEngine();
  const { bytes } = await fetchBytes(photo.url, { mostBytes: IMPORT_LIMITS.entryBytes, signal });
  return photoOf(bytes);
}

async function upload(uid: string, photo: Photo): Promise<string> {
  const type = (await loadEngine()).storableType(photo);
  const token = randomUUID();
  const file = files.createTemporary(`${token}.${photo.extension}`, '');
  file.append(photo.bytes);
  const original = file.finish();
  let uri = original;
  try {
    if (!type) {
      uri = await redrawPhoto(original, LONGEST_SIDE).catch(() =>
        Promise.reject(new Refusal<string>('photo-unreadable')),
      );
    }
    const path = mediaPath(uid, token, type ?? 'jpg');
    await sharedMediaStore.put(path, { uri });
    return path;
  } finally {
    new Set([original, uri]).forEach((temporary) => files.removeTemporary(temporary));
  }
}

/** Null when the photo or its site is at fault. A lost connection throws, so that it is tried again. */
export async function importPhoto(
  uid: string,
  photo: ImportedPhoto,
  signal: AbortSignal,
): Promise<string | null> {
  try {
    return await upload(uid, await load(photo, signal));
  } catch (error) {
    const isAtFault = isRefusal(error) && !PAUSING_CODES.includes(error.code);
    if (isAtFault && onlineManager.isOnline()) return null;
    throw error;
  }
}
