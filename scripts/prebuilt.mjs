import { mkdirSync, readFileSync, renameSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const root = fileURLToPath(new URL('..', import.meta.url));
const load = createRequire(import.meta.url);

const changedAt = (file) => statSync(path.resolve(root, file), { throwIfNoEntry: false })?.mtimeMs;

function isCurrent(record) {
  if (!changedAt(record)) return false;
  return JSON.parse(readFileSync(record, 'utf8')).every(([file, time]) => changedAt(file) === time);
}

/** Two commands in one pipe may both be building. */
function writeWhole(file, contents) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(`${file}.${process.pid}`, contents);
  renameSync(`${file}.${process.pid}`, file);
}

/**
 * Loads a TypeScript file, given from the root, as one bundle that is kept until a source changes.
 * It starts and runs much faster than module by module through tsx.
 */
export function loadPrebuilt(entry) {
  const bundle = path.join(root, '.build/prebuilt', `${entry}.cjs`);
  const record = `${bundle}.json`;
  if (!isCurrent(record)) {
    const { outputFiles, metafile } = load('esbuild').buildSync({
      absWorkingDir: root,
      entryPoints: [entry],
      bundle: true,
      platform: 'node',
      metafile: true,
      write: false,
    });
    writeWhole(bundle, outputFiles[0].contents);
    const files = [bundle, ...Object.keys(metafile.inputs)];
    writeWhole(record, JSON.stringify(files.map((file) => [file, changedAt(file)])));
  }
  return load(bundle);
}
