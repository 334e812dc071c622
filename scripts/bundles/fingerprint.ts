import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { inRoot } from '../local/paths';

function filesUnder(entry: string): string[] {
  if (!existsSync(inRoot(entry)) || entry.includes('.test.')) return [];
  if (!statSync(inRoot(entry)).isDirectory()) return [entry];
  return readdirSync(inRoot(entry)).flatMap((name) => filesUnder(path.join(entry, name)));
}

/** A hash of some settings and of files or folders, named from the root. Tests do not count. */
export function fingerprint(entries: string[], settings: unknown): string {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of entries.flatMap(filesUnder).sort()) {
    hash.update(`\0${file}\0`).update(readFileSync(inRoot(file)));
  }
  return hash.digest('hex').slice(0, 16);
}
