import { Timestamp } from 'firebase-admin/firestore';
import { readFileSync } from 'node:fs';
import { inRoot } from '../../../scripts/local/paths';
import { catalogueRoot } from '../../src/catalogue/packing';
import { mediaStore } from '../../src/media/configured-store';
import { db } from './make';

// What version 0.1.0 stored. docs/data-model.md says how it was made. Its files never change.

export const firstReleaseFile = (name: string) => inRoot('test', 'first-release', name);

export const [rosa, tariq, ines] = ['rosa', 'tariq', 'ines'].map((name) => ({
  id: `first-release-${name}`,
}));

/** Its times are moved so that it is always a little over a day old. */
const SHIFT_MS = Date.now() - Date.parse('2027-01-12T01:00:00Z');
const RECORDED_MILLISECONDS = /\b1799\d{9}\b/g;

function read(name: string) {
  const text = readFileSync(firstReleaseFile(name), 'utf8');
  return JSON.parse(
    text.replace(RECORDED_MILLISECONDS, (time) => String(Number(time) + SHIFT_MS)),
    (_, value) => {
      if (value?.$time) return Timestamp.fromMillis(Date.parse(value.$time) + SHIFT_MS);
      return value?.$bytes ? Buffer.from(value.$bytes, 'base64') : value;
    },
  );
}

/** Each document's fields, by its path. */
export const firstReleaseDocuments = read('documents.json');

/** Rosa's device: `tables` by name and key, `keyValues`, and `files` in base64. */
export const firstReleaseDevice = read('device.json');

export function firstReleaseRecipe(title: string) {
  const [path, fields] = Object.entries(firstReleaseDocuments).find(
    ([at, recipe]) => at.startsWith('recipes/') && recipe.title === title,
  );
  return { ...fields, id: path.split('/')[1] };
}

/** The tests share one database, and these belong to all of it. */
function isShared(path: string) {
  return [catalogueRoot.path, 'programmeRuns', 'demo'].some((at) =>
    `${path}/`.startsWith(`${at}/`),
  );
}

/** Its ids are fixed, so only one test of a run may do this. */
export async function restoreFirstRelease() {
  for (const [path, base64] of Object.entries(read('media.json'))) {
    await mediaStore().put(path, Buffer.from(base64, 'base64'));
  }
  const batch = db.batch();
  for (const [path, fields] of Object.entries(firstReleaseDocuments)) {
    if (!isShared(path)) batch.set(db.doc(path), fields);
  }
  await batch.commit();
}
