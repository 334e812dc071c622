import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { addDemoContent } from './demo-content';
import { startEmulators } from './emulators';
import { connectTo } from './environment';
import { alsoOnInterrupt, type Cleanup } from './interruption';
import { inRoot } from './paths';
import { LOOPBACK, PORTS } from './ports';
import { latestSnapshot, saveSnapshot } from './snapshots';

const MEDIA = inRoot('.local-data/media');
const SNAPSHOTS = inRoot('.local-data/snapshots');
const RUNNING = inRoot('.local-data/running');
const HUB = `http://${LOOPBACK}:${PORTS.local.emulators.hub}`;
const SAVE_EVERY_MS = 30_000;

async function exportTo(target: string): Promise<void> {
  const response = await fetch(`${HUB}/_admin/export`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ path: target }),
  }).catch(() => null);
  if (!response?.ok)
    throw new Error('The latest changes could not be saved; the last save is kept.');
}

/** Saves on a timer, one save at a time. The result stops the timer and saves once more. */
function keepSaving(): Cleanup {
  const save = () => saveSnapshot(SNAPSHOTS, exportTo);
  let saving = Promise.resolve();
  const timer = setInterval(() => {
    saving = saving.then(save).catch((error: Error) => console.error(error.message));
  }, SAVE_EVERY_MS).unref();
  return alsoOnInterrupt(async () => {
    clearInterval(timer);
    console.error('Saving the data…');
    await saving.then(save);
  });
}

async function seedAndSave(): Promise<void> {
  await rm(MEDIA, { recursive: true, force: true });
  await mkdir(MEDIA);
  await addDemoContent();
  await saveSnapshot(SNAPSHOTS, exportTo);
}

/** Starts the emulators on .local-data, runs `work`, saves and stops. */
export async function runLocalEmulators(host: string, work: () => Promise<void>): Promise<void> {
  // Nothing is saved until the demo is complete, so an interrupted first run is a first run again.
  const snapshot = await latestSnapshot(SNAPSHOTS);
  const { crashed, stop } = await startEmulators(
    { stack: 'local', host, mediaFolder: MEDIA },
    snapshot,
  );
  try {
    if (!snapshot) await Promise.race([seedAndSave(), crashed]);
    const saveLast = keepSaving();
    await Promise.race([work().finally(saveLast), crashed]);
  } finally {
    await stop();
  }
}

/** Firestore's process id tells these emulators from another project's on the same ports. */
async function runningId(): Promise<string> {
  const response = await fetch(`${HUB}/emulators`, { signal: AbortSignal.timeout(10_000) });
  const { firestore }: { firestore: { pid: number } } = await response.json();
  return String(firestore.pid);
}

/** Lets `withLocalEmulators` in another terminal use the emulators that this process runs. */
export async function shareLocalEmulators(): Promise<void> {
  await writeFile(RUNNING, await runningId());
}

async function areShared(): Promise<boolean> {
  try {
    return (await readFile(RUNNING, 'utf8')) === (await runningId());
  } catch {
    return false;
  }
}

/** Runs `work` on the local data: in the emulators of `npm start` if it is up, else in its own. */
export async function withLocalEmulators(work: () => Promise<void>): Promise<void> {
  if (!(await areShared())) return runLocalEmulators(LOOPBACK, work);
  await connectTo('local', MEDIA);
  await work();
}
