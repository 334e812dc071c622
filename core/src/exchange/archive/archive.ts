import { documentOfBytes, type RecipeDocument } from '../formats/document';
import { indexPhotos, type PhotoIndex } from './archive-photos';
import { type ByteSource, readWhole } from './byte-source';
import { listZip, openEntry, type ZipEntry } from './zip';

export type Archive = {
  entries: ZipEntry[];
  photos: PhotoIndex;
  open: (entry: ZipEntry) => Promise<ByteSource>;
};

const SYSTEM_FILE = /(?:^|\/)(?:__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/;

/** Takes a way to get the zip, not the zip, so that a nested one need not stay in memory. */
export async function openArchive(zip: () => Promise<ByteSource>): Promise<Archive> {
  const entries = (await listZip(await zip())).filter(({ path }) => !SYSTEM_FILE.test(path));
  return {
    entries,
    photos: indexPhotos(entries),
    open: async (entry) => openEntry(await zip(), entry),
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

export async function readDocument(archive: Archive, entry: ZipEntry): Promise<RecipeDocument> {
  return documentOfBytes(await readWhole(await archive.open(entry)));
}
