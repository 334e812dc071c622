import { isRefusal, Refusal } from '@cooking/core/contract';
import type { Photo } from '@cooking/core/exchange';
import { onlineManager } from '@tanstack/react-query';
import { readCookbook, syncCookbookOf } from '@/entities/cookbook';
import { files } from '@/modules/files';
import { fetchBytes } from '@/modules/web-fetch';
import { loadEngine, pausing } from './engine';

export type ExportedFile = { name: string; uri: string };

/** There are several parts only when one archive would be too large to import. */
export type Exported = {
  parts: ExportedFile[];
  recipes: number;
  missingPhotos: number;
  /** False if the server could not be asked for other devices' latest changes. */
  isCurrent: boolean;
};

export type ExportProgress = { done: number; total: number };

/** The device holds the cookbook, so an export waits only this long for the server. */
const PATIENCE_MS = 5000;
/** After this many photos in a row go unanswered, the server is not asked for the rest. */
const MOST_UNANSWERED = 2;

/** Whether the device now has all that the server has. */
async function catchUp(uid: string): Promise<boolean> {
  if (!onlineManager.isOnline()) return false;
  return new Promise((resolve) => {
    setTimeout(() => resolve(false), PATIENCE_MS);
    syncCookbookOf(uid).then(
      () => resolve(true),
      () => resolve(false),
    );
  });
}

/** The reader answers with no photo for one that is out of reach. */
function photoReader(signal: AbortSignal): (url: string) => Promise<Photo[]> {
  let unanswered = 0;
  async function bytesAt(url: string): Promise<Uint8Array> {
    if (!/^https?:/.test(url)) {
      const file = await files.open(url);
      return file.read(0, file.size);
    }
    if (unanswered >= MOST_UNANSWERED) throw new Refusal<string>('site-unreachable');
    const mostBytes = (await loadEngine()).IMPORT_LIMITS.entryBytes;
    const { bytes } = await fetchBytes(url, { mostBytes, signal, silenceMs: PATIENCE_MS });
    unanswered = 0;
    return bytes;
  }
  return async (url) => {
    try {
      return [(await loadEngine()).photoOf(await bytesAt(url))];
    } catch (error) {
      if (isRefusal(error, 'site-unreachable')) unanswered++;
      return [];
    }
  };
}

export async function exportCookbook(
  uid: string,
  signal: AbortSignal,
  onProgress: (progress: ExportProgress) => void,
): Promise<Exported> {
  const isCurrent = await catchUp(uid);
  const [{ startArchive }, { recipes, ...shelves }] = await Promise.all([
    loadEngine(),
    readCookbook(uid),
  ]);
  const total = recipes.length;
  if (total + shelves.collections.length + shelves.savedVideos.length === 0)
    throw new Refusal<string>('nothing-to-export');

  const pause = pausing(signal);
  const readPhoto = photoReader(signal);
  const parts: ExportedFile[] = [];
  let done = 0;
  let missingPhotos = 0;
  do {
    const name = parts.length === 0 ? 'cookbook.zip' : `cookbook-${parts.length + 1}.zip`;
    const file = files.createTemporary(name, 'application/zip');
    const archive = startArchive(shelves, file.append);
    for (const { pictureUrls, ...item } of recipes.slice(done)) {
      const reading = pictureUrls.map(readPhoto);
      const photos = (await Promise.all(reading)).flat();
      await pause();
      missingPhotos += pictureUrls.length - photos.length;
      archive.add(item, photos);
      onProgress({ done: ++done, total });
      if (archive.isFull()) break;
    }
    archive.end();
    parts.push({ name, uri: file.finish() });
  } while (done < total);
  return { parts, recipes: total, missingPhotos, isCurrent };
}
