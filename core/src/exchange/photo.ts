import { toByteArray } from 'base64-js';
import { hasSignature } from './archive/byte-source';
import { refusal } from './problem';

const SIGNATURES = [
  ['jpg', '\xff\xd8\xff', 0],
  ['png', '\x89PNG', 0],
  ['webp', 'WEBP', 8],
  ['gif', 'GIF8', 0],
  ['avif', 'ftypavi', 4],
  ['heic', 'ftyphei', 4],
  ['heic', 'ftypmif1', 4],
] as const;

export type Photo = { bytes: Uint8Array; extension: (typeof SIGNATURES)[number][0] };

export type ImportedPhoto = { stepId?: string } &
  /** `load` throws a refusal when the photo is damaged or too large. */
  (
    | { kind: 'file'; load: () => Promise<Photo> }
    /** For the device to fetch. */
    | { kind: 'link'; url: string }
  );

export function isPhotoName(name: string): boolean {
  return /\.(?:jpe?g|png|webp|gif|avif|hei[cf])$/i.test(name);
}

/** The type is told from the bytes, since Nextcloud calls every photo full.jpg. */
export function extensionOfPhoto(bytes: Uint8Array): Photo['extension'] | undefined {
  return SIGNATURES.find(([, signature, offset]) => hasSignature(bytes, signature, offset))?.[0];
}

export function photoOf(bytes: Uint8Array): Photo {
  const extension = extensionOfPhoto(bytes);
  if (!extension) throw refusal('damaged');
  return { bytes, extension };
}

export function photoOfBase64(base64: string): Photo {
  const digits = base64.replace(/[\s=]/g, '');
  return photoOf(toByteArray(digits.padEnd(Math.ceil(digits.length / 4) * 4, '=')));
}

// How JPEG, WebP, PNG and XMP name the blocks that can say where a photo was taken.
const METADATA_MARKS = ['Exif', 'EXIF', 'eXIf', 'Raw profile', 'GPSLat'];
const LARGEST_KEPT_AS_IS = 1024 * 1024;

function contains(bytes: Uint8Array, mark: string): boolean {
  const first = mark.charCodeAt(0);
  let at = bytes.indexOf(first);
  while (at >= 0 && !hasSignature(bytes, mark, at)) at = bytes.indexOf(first, at + 1);
  return at >= 0;
}

/** Its type, if it can be stored untouched. Null if it must be drawn again first. */
export function storableType({ bytes, extension }: Photo): 'jpg' | 'png' | 'webp' | null {
  if (extension !== 'jpg' && extension !== 'png' && extension !== 'webp') return null;
  const isPlain =
    bytes.length <= LARGEST_KEPT_AS_IS && !METADATA_MARKS.some((mark) => contains(bytes, mark));
  return isPlain ? extension : null;
}
