import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import pick from 'lodash/pick';
import { dependencies, name } from '../../functions/package.json';
import type { Environment } from '../local/environment';
import { ROOT } from '../local/paths';

// The runtime and the emulator load these two themselves, and must share them with our code.
const INSTALLED = ['firebase-admin', 'firebase-functions'];

/** Writes a package that deploys alone: core is a workspace, which the cloud could not install. */
export async function bundleFunctions(entryPoint: string, folder: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: [entryPoint],
    outfile: path.join(folder, 'index.js'),
    bundle: true,
    external: INSTALLED,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    logLevel: 'silent',
  });
  const manifest = {
    name,
    private: true,
    main: 'index.js',
    dependencies: pick(dependencies, INSTALLED),
  };
  await writeFile(path.join(folder, 'package.json'), JSON.stringify(manifest, null, 2));
}

export function writeEnvFile(file: string, settings: Environment): Promise<void> {
  const lines = Object.entries(settings).map(
    ([name, value]) => `${name}=${JSON.stringify(value)}\n`,
  );
  return writeFile(file, lines.join(''));
}
