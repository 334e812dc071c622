import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

/** A snapshot gets its number only once it is complete, so a save that is cut short harms nothing. */
async function numbersIn(folder: string): Promise<number[]> {
  await mkdir(folder, { recursive: true });
  return (await readdir(folder)).filter((name) => /^\d+$/.test(name)).map(Number);
}

export async function latestSnapshot(folder: string): Promise<string | undefined> {
  const numbers = await numbersIn(folder);
  return numbers.length > 0 ? path.join(folder, String(Math.max(...numbers))) : undefined;
}

export async function saveSnapshot(
  folder: string,
  writeTo: (target: string) => Promise<void>,
): Promise<void> {
  const older = await numbersIn(folder);
  const unfinished = path.join(folder, 'unfinished');
  await rm(unfinished, { recursive: true, force: true });
  await writeTo(unfinished);
  await rename(unfinished, path.join(folder, String(Math.max(0, ...older) + 1)));
  for (const number of older) await rm(path.join(folder, String(number)), { recursive: true });
}
