import { readFile } from 'node:fs/promises';
import { firestore } from '../../firebase.json';
import { PROJECT_ID } from '../local/environment';
import { inRoot } from '../local/paths';
import { type Index, mayBeEqualityOnly, missingIndexes, signatureOf } from './coverage';
import { EQUALITY_ONLY_QUERIES } from './equality-only';

type Usage = { reports?: { index: Omit<Index, 'collectionGroup'> & { name: string } }[] };

/** The emulator enforces no index, but an undocumented route lists those that queries needed. */
async function usedIndexes(): Promise<Index[]> {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  if (!response.ok) throw new Error(`The emulator gave no index usage (${response.status}).`);
  const { reports = [] }: Usage = await response.json();
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: name.replace(/^.*\/collectionGroups\/([^/]+).*$/, '$1'),
    queryScope,
    fields,
  }));
}

/** Says whether the index file covers every query run so far, and prints what it lacks. */
export async function checkIndexes(): Promise<boolean> {
  const used = await usedIndexes();
  const file = JSON.parse(await readFile(inRoot(firestore.indexes), 'utf8'));
  const missing = missingIndexes(used, file, EQUALITY_ONLY_QUERIES);
  for (const index of missing) {
    const { collectionGroup, queryScope, fields } = index;
    const [only] = fields;
    if (only && fields.length === 1 && queryScope === 'COLLECTION_GROUP') {
      const { fieldPath, ...mode } = only;
      const override = { collectionGroup, fieldPath, indexes: [{ ...mode, queryScope }] };
      console.error(`Missing from "fieldOverrides": ${JSON.stringify(override)}`);
      continue;
    }
    console.error(`Missing from "indexes": ${JSON.stringify(index)}`);
    if (!mayBeEqualityOnly(index)) continue;
    console.error(
      `  If this query has no range and no order, add '${signatureOf(index)}' to scripts/indexes/equality-only.ts instead.`,
    );
  }
  console.log(
    `${firestore.indexes} covers ${used.length - missing.length} of ${used.length} kinds of query.`,
  );
  return missing.length === 0;
}
