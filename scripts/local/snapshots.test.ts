import { mkdir, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { latestSnapshot, saveSnapshot } from './snapshots';

let folder;
beforeEach(async () => {
  folder = await mkdtemp(`${tmpdir()}/snapshots-`);
});
afterEach(() => rm(folder, { recursive: true }));

const writing = (text) => async (target) => {
  await mkdir(target);
  await writeFile(`${target}/data`, text);
};
const cutShort = async (target) => {
  await writing('half')(target);
  throw new Error('disk full');
};
const latestText = async () => readFile(`${await latestSnapshot(folder)}/data`, 'utf8');

it('has no snapshot until a save completes', async () => {
  await expect(saveSnapshot(folder, cutShort)).rejects.toThrow('disk full');
  expect(await latestSnapshot(folder)).toBeUndefined();
});

it('keeps the last save when the next is cut short, and then saves again', async () => {
  await saveSnapshot(folder, writing('first'));
  await expect(saveSnapshot(folder, cutShort)).rejects.toThrow('disk full');
  expect(await latestText()).toBe('first');
  await saveSnapshot(folder, writing('second'));
  expect(await latestText()).toBe('second');
  expect(await readdir(folder)).toHaveLength(1);
});

it('takes the highest number when an older snapshot was left behind', async () => {
  await writing('older')(`${folder}/9`);
  await writing('newer')(`${folder}/10`);
  expect(await latestText()).toBe('newer');
});
