import path from 'node:path';
import type { WrittenPost } from './kitchen';

export const MEDIA_FOLDER = path.join(__dirname, 'media');

/** A clip shows the finished dish for this long, and then each step. */
export const SHOT_SECONDS = 2;

export function avatarFileOf(handle: string): string {
  return path.join(MEDIA_FOLDER, `cook-${handle}.webp`);
}

export function pictureFilesOf({ key, photos = 1 }: WrittenPost): string[] {
  return Array.from({ length: photos }, (_, place) =>
    path.join(MEDIA_FOLDER, `${key}-${place + 1}.webp`),
  );
}

export function clipFileOf({ key, photos }: WrittenPost): string | null {
  return photos ? null : path.join(MEDIA_FOLDER, `${key}.mp4`);
}
