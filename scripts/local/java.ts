import { spawnSync } from 'node:child_process';

const OLDEST_JAVA = 17;

export function requireJava(): void {
  const { stderr } = spawnSync('java', ['-version'], { encoding: 'utf8' });
  const major = Number(/version "(\d+)/.exec(stderr ?? '')?.[1] ?? 0);
  if (major >= OLDEST_JAVA) return;
  throw new Error(
    `The Firestore emulator needs Java ${OLDEST_JAVA} or later: install it, from https://adoptium.net for example, and try again.`,
  );
}
