import { concatBytes } from '@noble/hashes/utils.js';
import type { Gunzip, Inflate } from 'fflate';
import { IMPORT_LIMITS, orRefuse, refusal } from '../problem';
import { hasSignature } from './byte-source';

// Deflate shrinks about a thousandfold at most, so one step can't unpack to more than 17 MB.
const MOST_SHRINKAGE = 1032;
const STEP_BYTES = 16 * 1024;

/** What a gzip file says, in its last four bytes, that it unpacks to. Null for any other file. */
export function gzipSize(bytes: Uint8Array): number | null {
  if (bytes.length < 4 || !hasSignature(bytes, '\x1f\x8b')) return null;
  const size = new DataView(bytes.buffer, bytes.byteOffset).getUint32(bytes.length - 4, true);
  // The end of a file that was cut short is no size.
  return size <= bytes.length * MOST_SHRINKAGE ? size : 0;
}

/** Counts the bytes as they come out, since the size in a header can be false. */
export async function unpack(
  packed: Uint8Array,
  Unpacker: typeof Inflate | typeof Gunzip,
  pause: () => Promise<void>,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  const unpacker = new Unpacker((chunk) => {
    size += chunk.length;
    if (size > IMPORT_LIMITS.entryBytes) throw refusal('entry-too-large');
    chunks.push(chunk);
  });
  for (let start = 0; start < packed.length; start += STEP_BYTES) {
    const end = start + STEP_BYTES;
    orRefuse('damaged', () => unpacker.push(packed.subarray(start, end), end >= packed.length));
    await pause();
  }
  return concatBytes(...chunks);
}
