import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const packagesOf = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

/** Compares npm's record of node_modules with the lockfile. Dates would mislead after a checkout. */
export function isInstalled(root) {
  const record = path.join(root, 'node_modules/.package-lock.json');
  if (!existsSync(record)) return false;
  const installed = packagesOf(record);
  return Object.entries(packagesOf(path.join(root, 'package-lock.json')))
    .filter(([folder]) => folder.includes('node_modules/'))
    .every(([folder, { version, optional = false }]) =>
      installed[folder] ? installed[folder].version === version : optional,
    );
}
