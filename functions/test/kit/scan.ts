import { readdir } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { mediaFolder } from '../../../dev/functions/folder-store';

const unpacked = (name, value) =>
  name === 'bytesValue' ? gunzipSync(Buffer.from(value, 'base64')).toString() : value;

/** The paths of all documents, in any collection at any depth, whose path or fields hold each text. */
export async function scanDatabase(...texts: string[]): Promise<string[][]> {
  const { FIRESTORE_EMULATOR_HOST, GCLOUD_PROJECT } = process.env;
  const root = `projects/${GCLOUD_PROJECT}/databases/(default)/documents`;
  // A query that names no collection, which the SDK has no way to ask.
  const response = await fetch(`http://${FIRESTORE_EMULATOR_HOST}/v1/${root}:runQuery`, {
    method: 'POST',
    headers: { authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  if (!response.ok) throw new Error(await response.text());
  const documents = (await response.json()).flatMap(({ document }) =>
    document
      ? { path: document.name.slice(root.length + 1), all: JSON.stringify(document, unpacked) }
      : [],
  );
  return texts.map((text) =>
    documents.filter(({ all }) => all.includes(text)).map(({ path }) => path),
  );
}

export async function scanMedia(text: string) {
  const paths = await readdir(mediaFolder(), { recursive: true });
  return paths.filter((path) => path.includes(text));
}
