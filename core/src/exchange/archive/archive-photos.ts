import { isPhotoName } from '../photo';
import type { ZipEntry } from './zip';

const THUMBNAIL = /(?:^|\/)(?:thumb\d*|(?:min|tiny)-original)\.\w+$/;
const MAIN_PHOTO = /(?:^|\/)(?:full|original|image)\.\w+$/;
const MEALIE_FOLDER = /(^|\/)(?:images(?:\/timeline\/[^/]+)?|assets)\/$/;

export type PhotoIndex = {
  /** The photo that a recipe's file points to. */
  named: (recipePath: string, reference: string) => ZipEntry | undefined;
  /** The photos in a recipe's own folder, the main one first. */
  beside: (recipePath: string) => ZipEntry[];
};

function folderOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

function resolved(folder: string, reference: string): string {
  const parts: string[] = [];
  for (const part of `${folder}${reference}`.normalize('NFC').split('/')) {
    if (part === '..') parts.pop();
    else if (part && part !== '.') parts.push(part);
  }
  return parts.join('/');
}

function mainFirst(a: ZipEntry, b: ZipEntry): number {
  const byName = Number(MAIN_PHOTO.test(b.path)) - Number(MAIN_PHOTO.test(a.path));
  return byName || a.path.length - b.path.length;
}

export function indexPhotos(entries: readonly ZipEntry[]): PhotoIndex {
  const photos = entries.filter(({ path }) => isPhotoName(path));
  const byPath = new Map(photos.map((photo) => [resolved('', photo.path), photo]));

  // A folder is a recipe's own only when it holds no second JSON file.
  const folders = new Map<string, ZipEntry[] | null>();
  for (const { path } of entries) {
    if (/\.json$/i.test(path)) folders.set(folderOf(path), folders.has(folderOf(path)) ? null : []);
  }
  for (const photo of photos.filter(({ path }) => !THUMBNAIL.test(path))) {
    const folder = folderOf(photo.path);
    folders.get(folders.has(folder) ? folder : folder.replace(MEALIE_FOLDER, '$1'))?.push(photo);
  }

  return {
    named: (recipePath, reference) => byPath.get(resolved(folderOf(recipePath), reference)),
    beside: (recipePath) => folders.get(folderOf(recipePath))?.sort(mainFirst) ?? [],
  };
}
