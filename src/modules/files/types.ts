import type { ByteSource } from '@cooking/core/exchange';

/** A file that is being written, in a place that the system may clear later. */
export type TemporaryFile = {
  append: (bytes: Uint8Array) => void;
  /** Answers with its address. */
  finish: () => string;
};

export type Files = {
  open: (uri: string) => Promise<ByteSource>;
  createTemporary: (name: string, type: string) => TemporaryFile;
  removeTemporary: (uri: string) => void;
  /** Lets the person keep it: the share sheet on a phone, a download in a browser. */
  handOver: (uri: string, name: string) => Promise<void>;
};
