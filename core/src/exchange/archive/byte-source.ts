import { IMPORT_LIMITS, refusal } from '../problem';

/** A file that is read a piece at a time, so that it never has to fit in memory. */
export type ByteSource = {
  size: number;
  /** Is never asked for bytes past `size`. */
  read: (offset: number, length: number) => Promise<Uint8Array>;
};

export function sourceOfBytes(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export function sliceOf(source: ByteSource, start: number, size: number): ByteSource {
  if (start < 0 || start + size > source.size) throw refusal('damaged');
  return { size, read: (offset, length) => source.read(start + offset, length) };
}

export async function readWhole(source: ByteSource): Promise<Uint8Array> {
  if (source.size > IMPORT_LIMITS.entryBytes) throw refusal('entry-too-large');
  return source.read(0, source.size);
}

export function hasSignature(bytes: Uint8Array, signature: string, offset = 0): boolean {
  let matched = 0;
  while (bytes[offset + matched] === signature.charCodeAt(matched)) matched++;
  return matched === signature.length;
}
