import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startEmulators } from './emulators';
import { alsoOnInterrupt } from './interruption';
import { LOOPBACK } from './ports';

/** Runs `work` with empty emulators on the test ports, which it finds through `process.env`. */
export async function withTestEmulators<Result>(work: () => Promise<Result>): Promise<Result> {
  const mediaFolder = await mkdtemp(path.join(tmpdir(), 'cooking-media-'));
  const removeMedia = alsoOnInterrupt(() => rm(mediaFolder, { recursive: true, force: true }));
  try {
    const { crashed, stop } = await startEmulators({ stack: 'test', host: LOOPBACK, mediaFolder });
    return await Promise.race([work(), crashed]).finally(stop);
  } finally {
    await removeMedia();
  }
}
