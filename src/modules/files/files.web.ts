import { MEGABYTE } from '@cooking/core/media';
import type { Files } from './types';

export const files: Files = {
  open: async (uri) => {
    const blob = await (await fetch(uri)).blob();
    return {
      size: blob.size,
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    };
  },
  createTemporary: (_, type) => {
    // A browser keeps blobs outside the page's memory, and large ones on disk.
    const blobs: Blob[] = [];
    const waiting: BlobPart[] = [];
    let waitingBytes = 0;
    return {
      append: (bytes) => {
        waiting.push(bytes.slice());
        waitingBytes += bytes.length;
        if (waitingBytes < MEGABYTE) return;
        blobs.push(new Blob(waiting.splice(0)));
        waitingBytes = 0;
      },
      finish: () => URL.createObjectURL(new Blob([...blobs, ...waiting], { type })),
    };
  },
  removeTemporary: (uri) => URL.revokeObjectURL(uri),
  handOver: async (href, download) =>
    Object.assign(document.createElement('a'), { href, download }).click(),
};
