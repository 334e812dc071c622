/** A file on this device, by its address, or its contents. A `spare` file is moved, not copied. */
export type MediaFile = { uri: string; spare?: boolean } | { bytes: Uint8Array<ArrayBuffer> };

/** From 0 to 1. */
export type OnProgress = (share: number) => void;

export type MediaStore<Source extends MediaFile = MediaFile> = {
  put: (path: string, file: Source, onProgress?: OnProgress) => Promise<void>;
  getUrl: (path: string) => Promise<string>;
  remove: (path: string) => Promise<void>;
};

export type UploadTarget = { url: string; headers: Record<string, string> };

/** What the two media stores need from the platform. */
export type DeviceFiles = {
  write: (path: string, file: MediaFile) => Promise<void>;
  /** Null when there is no such file. */
  urlOf: (path: string) => Promise<string | null>;
  remove: (path: string) => Promise<void>;
  removeFolder: (name: string) => Promise<void>;
  sizeOf: (uri: string) => Promise<number>;
  /** Answers with the address of a spare copy. */
  download: (url: string) => Promise<string>;
  /** Answers with the HTTP status. */
  upload: (
    uri: string,
    target: UploadTarget,
    onProgress?: OnProgress,
    signal?: AbortSignal,
  ) => Promise<number>;
};
