// The MIME libraries need Node's streams or a Blob of bytes, which a phone has neither of.
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import { fromByteArray, toByteArray } from 'base64-js';
import type { Steps } from '../../text';
import { decodeText } from '../decode-text';
import type { Draft, DraftPhoto } from '../draft';
import { isWebAddress } from '../plain-text';
import { orRefuse, refusal } from '../problem';
import { webPageDrafts } from './web-page';

const HEADERS_WITHIN = 4096;

/** `body` has one character for each byte. */
type Part = { header: (name: string) => string; body: string };

function partOf(raw: string): Part {
  const gap = /\r?\n\r?\n/.exec(raw);
  const headers = raw.slice(0, gap?.index).replace(/\r?\n[ \t]+/g, '');
  return {
    header: (name) => new RegExp(`^${name}:(.*)`, 'im').exec(headers)?.[1]?.trim() ?? '',
    body: gap ? raw.slice(gap.index + gap[0].length) : '',
  };
}

function bytesOf({ header, body }: Part): Uint8Array {
  const encoding = header('Content-Transfer-Encoding').toLowerCase();
  if (encoding === 'base64') return orRefuse('damaged', () => toByteArray(body.replace(/\s/g, '')));
  if (encoding !== 'quoted-printable') return latin1fromString(body);
  return latin1fromString(
    body.replace(/=(?:\r?\n|([0-9A-F]{2}))/gi, (_, hex?: string) =>
      hex ? String.fromCharCode(parseInt(hex, 16)) : '',
    ),
  );
}

/** A page saved as one file, with its pictures: what Chrome and Edge call a web page archive. */
export function isMhtml(bytes: Uint8Array): boolean {
  const start = latin1toString(bytes.subarray(0, HEADERS_WITHIN)).replace(/^\xef\xbb\xbf/, '');
  return (
    /^[\w-]+:/.test(start) && /^multipart\/related/i.test(partOf(start).header('Content-Type'))
  );
}

/** A site serves one picture in several sizes, and the browser saves the size that it showed. */
function pictureName(address: string): string {
  return address
    .replace(/[?#].*/, '')
    .replace(/^.*\//, '')
    .replace(/(?:-\d+x\d+|-scaled)?(?:\.\w{3,4})+$/, '');
}

export function* mhtmlDrafts(bytes: Uint8Array): Steps<Draft[]> {
  const file = partOf(latin1toString(bytes));
  const [, quoted, bare] =
    /boundary=(?:"([^"]+)"|([^\s;]+))/i.exec(file.header('Content-Type')) ?? [];
  const parts = file.body
    .split(`--${quoted ?? bare}`)
    .slice(1)
    .map(partOf);
  const page = parts.find(({ header }) => /html/i.test(header('Content-Type')));
  if (!page) throw refusal('damaged');

  const pictures = parts.filter(({ header }) => /^image\/(?!svg)/i.test(header('Content-Type')));
  const byAddress = new Map(pictures.map((part) => [part.header('Content-Location'), part]));
  const byName = new Map([...byAddress].map(([address, part]) => [pictureName(address), part]));
  const embedded = (photo: DraftPhoto): DraftPhoto => {
    if (!('reference' in photo)) return photo;
    const part = byAddress.get(photo.reference) ?? byName.get(pictureName(photo.reference));
    return part ? { base64: fromByteArray(bytesOf(part)) } : photo;
  };
  const address = [file.header('Snapshot-Content-Location'), page.header('Content-Location')].find(
    isWebAddress,
  );
  const html = decodeText(bytesOf(page), page.header('Content-Type'));
  const drafts = yield* webPageDrafts(html, address ?? '');
  return drafts.map((draft) => ({ ...draft, photos: draft.photos.map(embedded) }));
}
