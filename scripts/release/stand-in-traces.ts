import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** A string from each stand-in that survives minifying and Hermes' bytecode. */
export const TRACES = [
  'enterAsDemoCook',
  'Enter as a demo cook',
  'Open the e-mailed link',
  'demo-cooking',
  'demo/entrance',
  '.cook@example.com',
  'test-receipts',
  'Test purchase',
  'Test payout',
  'failNextPuts',
  'runJobs',
  'MEDIA_FOLDER',
  'FUNCTIONS_EMULATOR',
];

export async function refuseStandInsIn(folder: string): Promise<void> {
  const entries = await readdir(folder, { recursive: true, withFileTypes: true });
  for (const { parentPath, name } of entries.filter((entry) => entry.isFile())) {
    const file = path.join(parentPath, name);
    const content = await readFile(file);
    const found = TRACES.filter((trace) => content.includes(trace));
    if (found.length > 0) throw new Error(`${file} holds local-only code: ${found.join(', ')}.`);
  }
}
