import { inBuild, inRoot } from './local/paths';
import { buildRelease } from './release/build';
import { loadSettings } from './release/settings';
import { runCommand } from './run-command';

const PARTS = ['functions', 'web'] as const;

runCommand(async ([only]) => {
  const parts = PARTS.filter((part) => only === undefined || part === only);
  if (parts.length === 0) throw new Error(`Usage: npm run release -- [${PARTS.join('|')}]`);
  const settings = loadSettings(inRoot('.env'), process.env);
  for (const part of parts) {
    await buildRelease(part, inBuild('release', part), settings);
    console.log(`Built .build/release/${part} for ${settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID}`);
  }
});
