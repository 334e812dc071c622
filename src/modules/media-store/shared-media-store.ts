import { Refusal } from '@cooking/core/contract';
import { removeMedia, requestUpload, requestUploads } from '@cooking/core/media';
import { call } from '@/modules/firebase';
import { config } from '@/shared/config';
import { deviceFiles } from './device-files';
import { unlessStalled } from './stall-watch';
import type { MediaStore, UploadTarget } from './types';

const ALREADY_THERE = 412;
const WRONG_TYPE = 415;
/** The server's addresses last 15 minutes, and the upload needs some of them. */
const RESERVED_FOR_MS = 10 * 60_000;

/** Stable for the life of the file, so that every cache can keep it. */
export function sharedMediaUrl(path: string): string {
  return `${config.mediaUrl}/${path}`;
}

/** Answers with the address of a spare copy on this device. */
export function downloadShared(path: string): Promise<string> {
  return deviceFiles.download(sharedMediaUrl(path));
}

export type Reservation = { target: UploadTarget; until: number };

/** Asks in one call where up to `UPLOADS_A_REQUEST` files go. Give each answer to `put`. */
export async function reserveUploads(
  uploads: { path: string; bytes: number }[],
): Promise<Reservation[]> {
  const until = Date.now() + RESERVED_FOR_MS;
  return (await call(requestUploads, { uploads })).map((target) => ({ target, until }));
}

type SharedFile = { uri: string; forPost?: boolean; reserved?: Reservation; signal?: AbortSignal };

/** Holds what other people may see. A function says where each file goes. */
export const sharedMediaStore: MediaStore<SharedFile> = {
  put: async (path, { uri, forPost = false, reserved, signal }, onProgress) => {
    const target =
      reserved && Date.now() < reserved.until
        ? reserved.target
        : await call(requestUpload, { path, bytes: await deviceFiles.sizeOf(uri), forPost });
    const status = await unlessStalled((stopped, onSignOfLife) => {
      function report(share: number): void {
        onSignOfLife();
        onProgress?.(share);
      }
      return deviceFiles.upload(uri, target, report, stopped);
    }, signal);
    // A path is used for one file only, so an earlier try arrived and its answer was lost.
    if (status === ALREADY_THERE) return;
    if (status === WRONG_TYPE) throw new Refusal('invalid-input');
    if (status >= 300) throw new Error(`The upload was answered with ${status}.`);
  },
  getUrl: async (path) => sharedMediaUrl(path),
  remove: async (path) => {
    await call(removeMedia, { path });
  },
};
