// fflate reads a zip only whole or from its start, so the directory at its end is read here.
// Offsets are those of PKWARE's APPNOTE, section 4.3.
import { Inflate, strFromU8, ZipPassThrough } from 'fflate';
import { IMPORT_LIMITS, orRefuse, refusal } from '../problem';
import { type ByteSource, hasSignature, readWhole, sliceOf, sourceOfBytes } from './byte-source';
import { unpack } from './inflate';

export type ZipEntry = {
  path: string;
  size: number;
  packedSize: number;
  offset: number;
  method: number;
  checksum: number;
  encrypted: boolean;
};

const SIGNATURES = { local: 0x04034b50, entry: 0x02014b50, end: 0x06054b50, locator: 0x07064b50 };
const LENGTHS = { local: 30, entry: 46, end: 22, locator: 20, end64: 56, comment: 0xffff };
const STORED = 0;
export const DEFLATED = 8;
const ZIP64_FIELD = 1;
const CHECKED_AT_ONCE = 256 * 1024;
const SEE_ZIP64 = 0xffffffff;

export async function isZip(source: ByteSource): Promise<boolean> {
  const head = await source.read(0, Math.min(4, source.size));
  return hasSignature(head, 'PK\x03\x04') || hasSignature(head, 'PK\x05\x06');
}

async function viewOf(source: ByteSource, start: number, size: number): Promise<DataView> {
  const bytes = await readWhole(sliceOf(source, start, size));
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

const uint16 = (view: DataView, at: number): number => view.getUint16(at, true);
const uint32 = (view: DataView, at: number): number => view.getUint32(at, true);
const uint64 = (view: DataView, at: number): number =>
  uint32(view, at) + uint32(view, at + 4) * 2 ** 32;

async function readDirectory(source: ByteSource): Promise<DataView> {
  const tailSize = Math.min(source.size, LENGTHS.locator + LENGTHS.end + LENGTHS.comment);
  const tail = await viewOf(source, source.size - tailSize, tailSize);
  let end = tailSize - LENGTHS.end;
  while (end >= 0 && uint32(tail, end) !== SIGNATURES.end) end--;
  if (end < 0) throw refusal('damaged');

  const locator = end - LENGTHS.locator;
  if (locator < 0 || uint32(tail, locator) !== SIGNATURES.locator) {
    return viewOf(source, uint32(tail, end + 16), uint32(tail, end + 12));
  }
  const end64 = await viewOf(source, uint64(tail, locator + 8), LENGTHS.end64);
  return viewOf(source, uint64(end64, 48), uint64(end64, 40));
}

function entryAt(directory: DataView, at: number): { entry: ZipEntry; next: number } {
  if (uint32(directory, at) !== SIGNATURES.entry) throw refusal('damaged');
  const nameStart = at + LENGTHS.entry;
  const nameLength = uint16(directory, at + 28);
  const name = new Uint8Array(directory.buffer, directory.byteOffset + nameStart, nameLength);
  const entry = {
    // A Mac writes decomposed UTF-8 without saying so, and some Windows tools write backslashes.
    path: strFromU8(name).normalize('NFC').replace(/\\/g, '/'),
    encrypted: (uint16(directory, at + 8) & 1) === 1,
    method: uint16(directory, at + 10),
    checksum: uint32(directory, at + 16),
    packedSize: uint32(directory, at + 20),
    size: uint32(directory, at + 24),
    offset: uint32(directory, at + 42),
  };
  const fieldsEnd = nameStart + nameLength + uint16(directory, at + 30);
  for (
    let field = nameStart + nameLength;
    field + 4 <= fieldsEnd;
    field += 4 + uint16(directory, field + 2)
  ) {
    if (uint16(directory, field) !== ZIP64_FIELD) continue;
    (['size', 'packedSize', 'offset'] as const)
      .filter((key) => entry[key] === SEE_ZIP64)
      .forEach((key, index) => (entry[key] = uint64(directory, field + 4 + 8 * index)));
  }
  return { entry, next: fieldsEnd + uint16(directory, at + 32) };
}

export async function listZip(source: ByteSource): Promise<ZipEntry[]> {
  const directory = await readDirectory(source);
  const entries: ZipEntry[] = [];
  let at = 0;
  while (at < directory.byteLength) {
    const { entry, next } = orRefuse('damaged', () => entryAt(directory, at));
    if (!entry.path.endsWith('/')) entries.push(entry);
    at = next;
  }
  return entries;
}

/** fflate offers its CRC-32 only through its zip writer. */
async function checksumOf(bytes: Uint8Array, pause: () => Promise<void>): Promise<number> {
  const file = new ZipPassThrough('');
  file.ondata = () => undefined;
  for (let start = 0; start < bytes.length; start += CHECKED_AT_ONCE) {
    file.push(bytes.subarray(start, start + CHECKED_AT_ONCE));
    await pause();
  }
  file.push(new Uint8Array(), true);
  return file.crc >>> 0;
}

export async function openEntry(
  zip: ByteSource,
  entry: ZipEntry,
  pause: () => Promise<void>,
): Promise<ByteSource> {
  if (entry.encrypted) throw refusal('encrypted');
  if (![STORED, DEFLATED].includes(entry.method)) throw refusal('unsupported-compression');
  const header = await viewOf(zip, entry.offset, LENGTHS.local);
  if (uint32(header, 0) !== SIGNATURES.local) throw refusal('damaged');
  const start = entry.offset + LENGTHS.local + uint16(header, 26) + uint16(header, 28);
  const body = sliceOf(zip, start, entry.packedSize);
  // A zip stored within a zip is read where it lies: nothing is unpacked, whatever its size.
  if (entry.method === STORED && (await isZip(body))) return body;

  if (entry.size > IMPORT_LIMITS.entryBytes) throw refusal('entry-too-large');
  const packed = await readWhole(body);
  const bytes = entry.method === STORED ? packed : await unpack(packed, Inflate, pause);
  if ((await checksumOf(bytes, pause)) !== entry.checksum) throw refusal('damaged');
  return sourceOfBytes(bytes);
}
