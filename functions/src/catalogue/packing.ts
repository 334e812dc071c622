import { CATALOGUE_FORMAT, type Revision } from '@cooking/core/catalogue';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { gunzipSync, gzipSync } from 'node:zlib';
import { inGroupsOf } from '../shared/documents';
import { db } from '../shared/firebase';

/** Each format has its own documents, so that old and new servers can overlap in a deployment. */
export const catalogueRoot = db.doc(`catalogues/${CATALOGUE_FORMAT}`);

const REVISIONS_A_PACK = 500;
/** A document holds 1 MiB. */
const MAX_PACK_BYTES = 900_000;

/** Compresses revisions into pieces that each fit in a document's `pack` field. */
export function pack(revisions: readonly Revision[], size = REVISIONS_A_PACK): Buffer[] {
  return inGroupsOf(size, revisions).flatMap((group) => {
    const bytes = gzipSync(JSON.stringify(group));
    const fits = bytes.length <= MAX_PACK_BYTES || group.length === 1;
    return fits ? [bytes] : pack(group, Math.ceil(group.length / 2));
  });
}

export function unpack(document: DocumentSnapshot): Revision[] {
  return JSON.parse(gunzipSync(document.get('pack')).toString());
}
