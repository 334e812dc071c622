import { mediaPath, type MediaExtension } from '@cooking/core/media';
import { randomUUID } from 'node:crypto';
import '../../dev/functions/stand-ins';
import { mediaStore } from '../../functions/src/media/configured-store';
import { FEED_SIZE, loadClip, loadPicture } from './load-media';

export const AVATAR_SIZE = { width: 512, height: 512 };

export type StoredMedia = { path: string; aspectRatio: number; durationSec: number | null };

async function store(ownerId: string, extension: MediaExtension, bytes: Buffer): Promise<string> {
  const path = mediaPath(ownerId, randomUUID(), extension);
  await mediaStore().put(path, bytes);
  return path;
}

export async function storePicture(
  ownerId: string,
  file: string,
  bounds = FEED_SIZE,
): Promise<StoredMedia> {
  const picture = await loadPicture(file, bounds);
  const path = await store(ownerId, picture.extension, picture.bytes);
  return { path, aspectRatio: picture.aspectRatio, durationSec: null };
}

export async function storeClip(ownerId: string, file: string): Promise<StoredMedia> {
  const { bytes, measures } = await loadClip(file);
  return { path: await store(ownerId, 'mp4', bytes), ...measures };
}
