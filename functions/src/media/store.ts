export type Upload = { path: string; bytes: number };
export type UploadTarget = { url: string; headers: Record<string, string> };

/** Where the files that people share are kept. A path's bytes never change once stored. */
export type MediaStore = {
  /** Where a device that reached the server as `host` may PUT exactly this file. */
  uploadTarget: (upload: Upload, asked: { host: string; now: number }) => Promise<UploadTarget>;
  /** False if the path holds other bytes. Storing the same ones again is harmless. */
  put: (path: string, content: Uint8Array) => Promise<boolean>;
  /** In bytes. Null if there is no such file. */
  sizeOf: (path: string) => Promise<number | null>;
  /** Removing a file that is not there is harmless. */
  remove: (path: string) => Promise<void>;
  removeAllOf: (ownerId: string) => Promise<void>;
};

/** How long an upload's target may wait to be used. */
export const UPLOAD_SECONDS = 15 * 60;

export const CACHED_FOR_GOOD = 'public, max-age=31536000, immutable';
