import { Refusal } from '@cooking/core/contract';
import type { Photo } from '@cooking/core/exchange';
import { onlineManager } from '@tanstack/react-query';
import { readCookbook, syncCookbookOf } from '@/entities/cookbook';
import { files } from '@/modules/files';
import { fetchBytes } from '@/modules/web-fetch';
import { loadEngine, pausing } from './engine';

export type ExportedFile = { name: string; uri: string };

/** There are several parts only when one archive would be too large to import. */
export type Exported = { parts: ExportedFile[]; recipes: number; missingPhotos: number };

export type ExportProgress = { done: number; total: number };

async function photoAt(url: string, signal: AbortSignal): Promise<Photo> {
  const { IMPORT_LIMITS, photoOf } = await loadEngine();
  if (/^https?:/.test(url))
    return photoOf((await fetchBytes(url, { mostBytes: IMPORT_LIMITS.entryBytes, signal })).bytes);
  const file = await files.open(url);
  return photoOf(await file.read(0, file.size));
}

export async function exportCookbook(
  uid: string,
  signal: AbortSignal,
  onProgress: (progress: ExportProgress) => void,
): Promise<Exported> {
  if (onlineManager.isOnline()) await syncCookbookOf(uid);
  const [{ startArchive }, { recipes, ...shelves }] = await Promise.all([
    loadEngine(),
    readCookbook(uid),
  ]);
  const total = recipes.length;
  if (total + shelves.collections.length + shelves.savedVideos.length === 0)
    throw new Refusal<string>('nothing-to-export');

  const pause = pausing(signal);
  const parts: ExportedFile[] = [];
  let done = 0;
  let missingPhotos = 0;
  do {
    const name = parts.length === 0 ? 'cookbook.zip' : `cookbook-${parts.length + 1}.zip`;
    const file = files.createTemporary(name, 'application/zip');
    const archive = startArchive(shelves, file.append);
    for (const { pictureUrls, ...item } of recipes.slice(done)) {
      const reading = pictureUrls.map((url) => photoAt(url, signal).catch(() => []));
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
  return { parts, recipes: total, missingPhotos };
}
