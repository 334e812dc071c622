import { readdirSync, readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { inRoot } from '../../../../scripts/local/paths';
import { collectionOf, OPERATIONS, ROWS } from './rows';

const read = (file: string) => readFileSync(inRoot(file), 'utf8');
const captures = (text: string, form: RegExp) => [...text.matchAll(form)].map(([, found]) => found);
const namesIn = (collections: string[]) =>
  [...new Set(collections.flatMap((path) => path.split('/')))]
    .filter((name) => /^\w+$/.test(name))
    .sort();

const PATH_IN_RULES = /(?:match \/(?!databases)|pathOf\(')([\w/{}]+)/g;

/** The SDKs' ways to name a path, and those of our own helpers. */
const PATH_IN_CODE =
  /\b(?:collection(?:Group)?|db\.doc|(?<!\.)doc|load(?:One|Many|Snapshots)|naming|onWrite|(?:read|watch)Document)\(\s*(?:firestore,\s*(?:\w+,\s*)?)?['`]([^'`]+)/g;

function sourcesIn(folder: string) {
  return readdirSync(inRoot(folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => read(`${folder}/${file}`));
}

it('has a row for each collection that the rules or the code name, and for no other', () => {
  const code = ['functions/src', 'src', 'scripts', 'dev'].flatMap(sourcesIn).join('\n');
  const paths = [
    ...captures(read('firestore.rules'), PATH_IN_RULES),
    ...captures(code, PATH_IN_CODE),
  ];
  expect(namesIn([...ROWS.keys()])).toEqual(namesIn(paths.map(collectionOf)));
});

it('agrees with docs/data-model.md', () => {
  const [tables] = read('docs/data-model.md').split('\n## Formats');
  const documented = captures(tables, /^\| `(.+)\|$/gm).map((line) => {
    const [path, , ...audiences] = line.split('|').map((cell) => cell.trim());
    const may = OPERATIONS.map((operation, column) => [operation, audiences[column] || undefined]);
    return [collectionOf(path), Object.fromEntries(may)];
  });
  expect(Object.fromEntries(documented)).toEqual(
    Object.fromEntries([...ROWS].map(([name, { may }]) => [name, may])),
  );
});
