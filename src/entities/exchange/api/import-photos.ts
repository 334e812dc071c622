import { isRefusal, Refusal } from '@cooking/core/contract';
import type { ImportedPhoto, ImportedRecipe, Photo } from '@cooking/core/exchange';
import { mediaPath, removeMedia, UPLOADS_A_REQUEST } from '@cooking/core/media';
import { RECIPE_LIMITS } from '@cooking/core/recipe';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import chunk from 'lodash/chunk';
import { files } from '@/modules/files';
import { bytesAt, reserveUploads, sharedMediaStore } from '@/modules/media-store';
import { callStep, wish } from '@/modules/outbox';
import { redrawPhoto } from '@/modules/photo-redraw';
import { fetchBytes } from '@/modules/web-fetch';
import { loadEngine, pausing } from './engine';

const LONGEST_SIDE = 1600;
const PHOTOS_AT_ONCE = 6;

/** These are no fault of the photo's, so the import pauses instead of going on without it. */
const PAUSING_CODES = ['too-fast', 'upload-limit'];

export type Uploaded = { path: string; stepId?: string };

/** A temporary file that is fit to be stored at `path`. */
type Staged = { path: string; uri: string; bytes: number };
type Transfer = { photo: ImportedPhoto; staged?: Staged; uploaded?: Uploaded };

/** The server keeps the file if a recipe turns out to show it. */
export function releasePhoto({ path }: Uploaded): void {
  void wish({ key: `import-photo/${path}`, value: null, steps: [callStep(removeMedia, { path })] });
}

async function load(photo: ImportedPhoto, signal: AbortSignal): Promise<Photo> {
  if (photo.kind === 'file') return photo.load();
  const { IMPORT_LIMITS, photoOf } = await loadEngine();
  const { bytes } = await fetchBytes(photo.url, { mostBytes: IMPORT_LIMITS.entryBytes, signal });
  return photoOf(bytes);
}

async function stage(uid: string, photo: Photo): Promise<Staged> {
  const type = (await loadEngine()).storableType(photo);
  const token = randomUUID();
  const path = mediaPath(uid, token, type ?? 'jpg');
  const file = files.createTemporary(`${token}.${photo.extension}`, '');
  file.append(photo.bytes);
  const original = file.finish();
  if (type) return { path, uri: original, bytes: photo.bytes.length };
  const uri = await redrawPhoto(original, LONGEST_SIDE)
    .catch(() => Promise.reject(new Refusal<string>('photo-unreadable')))
    .finally(() => files.removeTemporary(original));
  return { path, uri, bytes: await bytesAt(uri) };
}

/**
 * Works on a few photos at once, and skips one that is at fault, or whose site is. Any other
 * failure, such as a lost connection, is thrown once the work in hand has ended.
 */
async function forEachPhoto<Item>(
  items: Item[],
  signal: AbortSignal,
  work: (item: Item, at: number) => Promise<void>,
): Promise<void> {
  const pause = pausing(signal);
  const waiting = [...items.entries()];
  const failures: unknown[] = [];
  const workers = Array.from({ length: PHOTOS_AT_ONCE }, async () => {
    for (let next = waiting.shift(); next && failures.length === 0; next = waiting.shift()) {
      try {
        await pause();
        await work(next[1], next[0]);
      } catch (error) {
        const isAtFault = isRefusal(error) && !PAUSING_CODES.includes(error.code);
        if (!isAtFault || !onlineManager.isOnline()) failures.push(error);
      }
    }
  });
  await Promise.all(workers);
  if (failures.length > 0) throw failures[0];
}

/** An address is signed for an exact size, so all are made ready before one call asks for them. */
async function uploadGroup(uid: string, group: Transfer[], signal: AbortSignal): Promise<void> {
  try {
    await forEachPhoto(group, signal, async (transfer) => {
      transfer.staged = await stage(uid, await load(transfer.photo, signal));
    });
    const ready = group.flatMap((transfer) =>
      transfer.staged ? { ...transfer.staged, transfer } : [],
    );
    if (ready.length === 0) return;
    const reservations = await reserveUploads(ready.map(({ path, bytes }) => ({ path, bytes })));
    await forEachPhoto(ready, signal, async ({ path, uri, transfer }, at) => {
      await sharedMediaStore.put(path, { uri, reserved: reservations[at] });
      transfer.uploaded = { path, stepId: transfer.photo.stepId };
    });
  } finally {
    for (const { staged } of group) if (staged) files.removeTemporary(staged.uri);
  }
}

/** Each recipe's photos that could be read, in order. If it throws, none stays on the server. */
export async function uploadPhotos(
  uid: string,
  recipes: ImportedRecipe[],
  signal: AbortSignal,
): Promise<Map<ImportedRecipe, Uploaded[]>> {
  const transfers = recipes.map(({ photos }) =>
    photos.slice(0, 1 + RECIPE_LIMITS.morePhotos).map((photo): Transfer => ({ photo })),
  );
  const uploadedOf = (some: Transfer[] = []): Uploaded[] =>
    some.flatMap(({ uploaded }) => uploaded ?? []);
  try {
    for (const group of chunk(transfers.flat(), UPLOADS_A_REQUEST))
      await uploadGroup(uid, group, signal);
  } catch (error) {
    uploadedOf(transfers.flat()).forEach(releasePhoto);
    throw error;
  }
  return new Map(recipes.map((recipe, at) => [recipe, uploadedOf(transfers[at])]));
}
