import { mkdir } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Environment } from '../local/environment';
import { inBuild } from '../local/paths';
import { runQuietly, tool } from '../local/processes';
import { fingerprint } from './fingerprint';

type Platform = 'web' | 'ios' | 'android';

/** Stands for the emulators' ports in an export, so that one export serves both stacks. */
export const PORTS_PLACEHOLDER = '__EMULATOR_PORTS__';

const LOCAL_SETTINGS = { EXPO_PUBLIC_EMULATOR_PORTS: PORTS_PLACEHOLDER };
const SETTINGS_FILES = ['app.config.ts', 'babel.config.js'];

// React Native ships no Hermes compiler for Linux on Arm.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

export const exportFolder = (platform: Platform): string => inBuild('export', platform);

/** A hash of all that Metro writes into the code it caches, yet leaves out of the cache's keys. */
export function settingsFingerprint(settings: Environment = LOCAL_SETTINGS): string {
  const varying = Object.entries(settings).filter(([, value]) => value !== PORTS_PLACEHOLDER);
  return fingerprint(SETTINGS_FILES, varying.sort());
}

/** Exports the app with these settings, and none from an `.env` file. */
export async function exportWith(
  settings: Environment,
  platform: Platform,
  folder: string,
): Promise<void> {
  // Metro caches in the temporary folder. Checkouts with the same settings share this one.
  const cache = path.join(
    tmpdir(),
    `cooking-metro-${process.getuid?.()}`,
    settingsFingerprint(settings),
  );
  await mkdir(cache, { recursive: true, mode: 0o700 });
  const args = ['--platform', platform, '--output-dir', folder];
  if (!HAS_HERMES_COMPILER) args.push('--no-bytecode');
  await runQuietly(tool('expo', 'export', ...args), {
    env: { ...settings, EXPO_NO_DOTENV: '1', TMPDIR: cache },
    failure: `The app could not be bundled for ${platform}.`,
  });
}

/** Exports the app that runs against the emulators. */
export function exportApp(platform: Platform): Promise<void> {
  return exportWith(LOCAL_SETTINGS, platform, exportFolder(platform));
}
