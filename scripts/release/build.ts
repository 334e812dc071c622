import { appSettings, linkSettings, serverSettings } from '@cooking/core/config';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { exportWith } from '../bundles/expo-export';
import { bundleFunctions, writeEnvFile } from '../bundles/functions';
import { writeServiceWorker } from '../bundles/service-worker';
import { writeAppLinks } from './app-links';
import { environmentFor, type Settings } from './settings';
import { refuseStandInsIn } from './stand-in-traces';

export type Part = 'functions' | 'web' | 'ios' | 'android';

export async function buildRelease(part: Part, folder: string, settings: Settings): Promise<void> {
  await rm(folder, { recursive: true, force: true });
  if (part === 'functions') {
    await bundleFunctions('functions/src/index.ts', folder);
    await writeEnvFile(path.join(folder, '.env'), environmentFor(serverSettings, settings));
  } else {
    const env = environmentFor(appSettings.extend(linkSettings.shape), settings);
    await exportWith({ ...env, EXPO_PUBLIC_EMULATOR_PORTS: '' }, part, folder);
  }
  if (part === 'web') {
    await writeServiceWorker(folder);
    await writeAppLinks(folder, settings);
  }
  await refuseStandInsIn(folder);
}
