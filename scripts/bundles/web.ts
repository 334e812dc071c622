import { existsSync } from 'node:fs';
import { cp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { inBuild } from '../local/paths';
import { appPorts, type Stack } from '../local/ports';
import { exportApp, exportFolder, PORTS_PLACEHOLDER, settingsFingerprint } from './expo-export';
import { fingerprint } from './fingerprint';
import { writeServiceWorker } from './service-worker';

const INPUTS = [
  'src',
  'core/src',
  'dev',
  'assets',
  'public',
  'scripts/bundles',
  'firebase.json',
  'metro.config.js',
  'package.json',
  'package-lock.json',
  'tsconfig.json',
];
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|otf|wasm)$/;

export const webFolder = (stack: Stack): string => inBuild(`web-${stack}`);

async function rebuildIfStale(folder: string, version: string, build: () => Promise<void>) {
  const stamp = path.join(folder, `.built-${path.basename(folder)}-${version}`);
  if (existsSync(stamp)) return;
  await rm(folder, { recursive: true, force: true });
  await build();
  await writeFile(stamp, '');
}

async function copyExportFor(stack: Stack): Promise<void> {
  const folder = webFolder(stack);
  await cp(exportFolder('web'), folder, { recursive: true });
  for (const name of await readdir(folder, { recursive: true })) {
    const file = path.join(folder, name);
    if (name.endsWith('.js')) {
      const code = await readFile(file, 'utf8');
      await writeFile(file, code.replaceAll(PORTS_PLACEHOLDER, appPorts(stack)));
    }
    if (COMPRESSIBLE.test(name)) await writeFile(`${file}.gz`, gzipSync(await readFile(file)));
  }
}

/** Builds the web app for a stack's emulators, unless nothing that it is made from has changed. */
export async function buildWeb(stack: Stack): Promise<void> {
  const version = fingerprint(INPUTS, [settingsFingerprint(), appPorts('test')]);
  await rebuildIfStale(exportFolder('web'), version, async () => {
    console.error('Building the app (a few minutes the first time)…');
    await exportApp('web');
    await writeServiceWorker(exportFolder('web'));
  });
  await rebuildIfStale(webFolder(stack), version, () => copyExportFor(stack));
}
