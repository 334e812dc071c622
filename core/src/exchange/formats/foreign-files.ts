// Files that people keep recipes in and that this app does not read, so that each is refused by name.
import { hasSignature } from '../archive/byte-source';
import { extensionOfPhoto } from '../photo';
import type { ImportProblemCode } from '../problem';

/** Enough for every signature. */
export const SIGNATURE_BYTES = 300;

const OLD_OFFICE = '\xd0\xcf\x11\xe0';
const SIGNATURES: [ImportProblemCode, signature: string, offset?: number][] = [
  ['pdf-file', '%PDF-'],
  ['document-file', OLD_OFFICE],
  ['document-file', '{\\rtf'],
  ['database-file', 'SQLite format 3'],
  ['database-file', 'Standard Jet DB', 4],
  ['database-file', 'Standard ACE DB', 4],
  ['database-file', 'PGDMP'],
  ['other-archive', 'Rar!\x1a'],
  ['other-archive', '7z\xbc\xaf'],
  ['other-archive', '\xfd7zXZ'],
  ['other-archive', '1AY&SY', 4],
  // With their ends, since "mustard" has these letters too.
  ['other-archive', 'ustar\0', 257],
  ['other-archive', 'ustar  \0', 257],
];

const ZIPPED: [ImportProblemCode, path: RegExp][] = [
  ['spreadsheet-file', /^xl\/workbook\.|^Index\/CalculationEngine/],
  [
    'document-file',
    /^(?:word\/document|ppt\/presentation|META-INF\/container|content)\.xml$|^Index\/Document\.iwa$/,
  ],
];

function withSheetsApart(
  code: ImportProblemCode | undefined,
  name: string,
): ImportProblemCode | undefined {
  if (code && /\.pages$/i.test(name)) return 'document-file';
  return code === 'document-file' && /\.(?:xls|ods)$/i.test(name) ? 'spreadsheet-file' : code;
}

export function foreignKindOf(head: Uint8Array, name: string): ImportProblemCode | undefined {
  if (extensionOfPhoto(head)) return 'picture-file';
  const [code] =
    SIGNATURES.find(([, signature, offset]) => hasSignature(head, signature, offset)) ?? [];
  return withSheetsApart(code, name);
}

/** Word, Excel, their open kin and e-books are zips. */
export function foreignKindOfZip(
  paths: readonly string[],
  name: string,
): ImportProblemCode | undefined {
  const [code] = ZIPPED.find(([, sign]) => paths.some((path) => sign.test(path))) ?? [];
  return withSheetsApart(code, name);
}
