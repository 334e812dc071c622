import { isPhotoName } from '../photo';
import { isWebAddress } from '../plain-text';
import type { ZipEntry } from './zip';

const THUMBNAIL = /(?:^|\/)(?:thumb\d*|(?:min|tiny)-original)\.\w+$/;
const MAIN_PHOTO = /(?:^|\/)(?:full|original|image)\.\w+$/;
const MEALIE_FOLDER = /(^|\/)(?:images(?:\/timeline\/[^/]+)?|assets)\/$/;
const PHOTO_EXTENSION = /\.(?:jpe?g|png|webp|gif|avif|hei[cf])\b/gi;
const LONGEST_NAME_END = 40;

export type PhotoIndex = {
  /** The photo that a recipe's file points to. */
  named: (recipePath: string, reference: string) => ZipEntry | undefined;
  /** The photos in a recipe's own folder, or else those named as its file is. The main one is first. */
  beside: (recipePath: string) => ZipEntry[];
  /** `Flan.jpg` and `Flan.2.jpg`, for `Flan.cook`. */
  namedAlike: (recipePath: string) => ZipEntry[];
};

function folderOf(path: string): string {
  return path.slice(0, path.lastIndexOf('/') + 1);
}

export function fileNameOf(path: string): string {
  return path.slice(folderOf(path).length);
}

function resolved(folder: string, reference: string): string {
  const parts: string[] = [];
  for (const part of `${folder}${reference}`.normalize('NFC').split(/[/\\]/)) {
    if (part === '..') parts.pop();
    else if (part && part !== '.') parts.push(part);
  }
  return parts.join('/');
}

function unescaped(reference: string): string {
  try {
    return decodeURIComponent(reference);
  } catch {
    return reference;
  }
}

function mainFirst(a: ZipEntry, b: ZipEntry): number {
  const byName = Number(MAIN_PHOTO.test(b.path)) - Number(MAIN_PHOTO.test(a.path));
  return byName || a.path.length - b.path.length;
}

function grouped(photos: ZipEntry[], keyOf: (path: string) => string): Map<string, ZipEntry[]> {
  const groups = new Map<string, ZipEntry[]>();
  for (const photo of photos) {
    const key = keyOf(photo.path);
    if (!groups.get(key)?.push(photo)) groups.set(key, [photo]);
  }
  return groups;
}

export function isThumbnail({ path }: ZipEntry): boolean {
  return THUMBNAIL.test(path);
}

/** The last word of each photo's name in a text: enough to tell, unread, which photos it uses. */
export function photoNamesIn(text: string): string[] {
  return Array.from(text.matchAll(PHOTO_EXTENSION), ({ index }) => {
    const before = unescaped(text.slice(Math.max(0, index - LONGEST_NAME_END), index));
    return (before.split(/[^a-z\d]/i).at(-1) ?? '').slice(-LONGEST_NAME_END / 2).toLowerCase();
  });
}

export function indexPhotos(entries: readonly ZipEntry[]): PhotoIndex {
  const photos = entries.filter(({ path }) => isPhotoName(path));
  const byPath = new Map(photos.map((photo) => [resolved('', photo.path), photo]));
  const nameOf = (path: string): string => fileNameOf(resolved('', path)).toLowerCase();
  const byName = grouped(photos, nameOf);
  const byStem = grouped(photos, (path) => path.replace(/(?:\.\d+)?\.\w+$/, ''));

  // A folder is a recipe's own only when it holds no second JSON file.
  const folders = new Map<string, ZipEntry[] | null>();
  for (const { path } of entries) {
    if (/\.json$/i.test(path)) folders.set(folderOf(path), folders.has(folderOf(path)) ? null : []);
  }
  for (const photo of photos.filter((one) => !isThumbnail(one))) {
    const folder = folderOf(photo.path);
    folders.get(folders.has(folder) ? folder : folder.replace(MEALIE_FOLDER, '$1'))?.push(photo);
  }

  /** Apps name a photo by its path on the phone, or in a folder that their site's template adds. */
  function anywhere(reference: string): ZipEntry | undefined {
    const [only, second] = byName.get(nameOf(reference)) ?? [];
    return second || isWebAddress(reference) || MAIN_PHOTO.test(reference) ? undefined : only;
  }
  const namedAlike = (recipePath: string): ZipEntry[] =>
    byStem.get(recipePath.replace(/\.\w+$/, ''))?.sort(mainFirst) ?? [];

  return {
    named: (recipePath, reference) =>
      [reference, unescaped(reference)]
        .map((path) => byPath.get(resolved(folderOf(recipePath), path)) ?? anywhere(path))
        .find(Boolean),
    beside: (recipePath) =>
      (/\.json$/i.test(recipePath) && folders.get(folderOf(recipePath))?.sort(mainFirst)) ||
      namedAlike(recipePath),
    namedAlike,
  };
}
