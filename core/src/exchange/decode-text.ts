import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';
import { orRefuse } from './problem';

/** Many pages declare their encoding later than the 1,024 bytes that the standard asks for. */
const DECLARED_WITHIN_BYTES = 16_384;

/**
 * Reads bytes in the encoding that their byte-order mark, `contentType`, `<meta>` or XML
 * declaration names, and otherwise as UTF-8. The decoder of Hermes knows no other encoding.
 */
export function decodeText(bytes: Uint8Array, contentType = ''): string {
  const encoding = getEncoding(bytes, {
    defaultEncoding: 'utf-8',
    maxBytes: DECLARED_WITHIN_BYTES,
    transportLayerEncodingLabel: /;\s*charset=["']?([^\s"';]+)/i.exec(contentType)?.[1],
  });
  return orRefuse('not-utf8-text', () => new TextDecoder(encoding, { fatal: true }).decode(bytes));
}
