import { documentOfBytes, type RecipeDocument } from '../formats/document';
import { fileNameOf, indexPhotos, type PhotoIndex } from './archive-photos';
import { type ByteSource, readWhole } from './byte-source';
import { listZip, openEntry, type ZipEntry } from './zip';

export type Archive = {
  entries: ZipEntry[];
  photos: PhotoIndex;
  open: (entry: ZipEntry) => Promise<ByteSource>;
  pause: () => Promise<void>;
};

const SYSTEM_FILE = /(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;

/** Takes a way to get the zip, not the zip, so that a nested one need not stay in memory. */
export async function openArchive(
  zip: () => Promise<ByteSource>,
  pause: Archive['pause'],
): Promise<Archive> {
  const entries = (await listZip(await zip())).filter(({ path }) => !SYSTEM_FILE.test(path));
  return {
    entries,
    photos: indexPhotos(entries),
    open: async (entry) => openEntry(await zip(), entry, pause),
    pause,
  };
}

export type EntryReader<T> = (archive: Archive, entry: ZipEntry) => Promise<T>;

/** Keeps the latest result alone: neighbours share the work, and memory stays flat. */
export function keepingLatest<T>(read: EntryReader<T>): EntryReader<T> {
  let latest: { entry: ZipEntry; result: T } | undefined;
  return async (archive, entry) => {
    if (latest?.entry !== entry) latest = { entry, result: await read(archive, entry) };
    return latest.result;
  };
}

export function documentOfEntry(
  { photos, pause }: Archive,
  { path }: ZipEntry,
  bytes: Uint8Array,
): Promise<RecipeDocument> {
  const photosNamedAlike = photos.namedAlike(path).map((photo) => fileNameOf(photo.path));
  return documentOfBytes(bytes, { name: path, photosNamedAlike, pause });
}

export async function readDocument(archive: Archive, entry: ZipEntry): Promise<RecipeDocument> {
  return documentOfEntry(archive, entry, await readWhole(await archive.open(entry)));
}
