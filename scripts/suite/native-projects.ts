import { LANGUAGES } from '@cooking/core/language';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { dependencies } from '../../package.json';
import { inRoot } from '../local/paths';
import { runQuietly, tool } from '../local/processes';
import { type Tally, tallyOfCheck } from './tally';

// docs/phone.md says what each of these is for.
const IOS_REASONS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'CHANGE_NETWORK_STATE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'SCHEDULE_EXACT_ALARM',
  'USE_EXACT_ALARM',
  'VIBRATE',
];

const matches = (text: string, pattern: RegExp): string[] => text.match(pattern) ?? [];

/** Prebuild rewrites package.json, so it gets a copy. */
async function prebuildIn(folder: string): Promise<void> {
  for (const name of ['package.json', 'app.config.ts']) {
    await cp(inRoot(name), path.join(folder, name));
  }
  for (const name of ['assets', 'modules', 'node_modules', 'src']) {
    await symlink(inRoot(name), path.join(folder, name));
  }
  await runQuietly(tool('expo', 'prebuild', '--no-install'), {
    cwd: folder,
    env: { CI: '1' },
    failure: 'The phone projects could not be made.',
  });
}

async function checkIos(app: string): Promise<void> {
  const reasonsIn = (text: string): string[] => matches(text, /NS\w+UsageDescription/g).sort();
  const info = await readFile(path.join(app, 'Info.plist'), 'utf8');
  assert.deepEqual(reasonsIn(info), IOS_REASONS);
  assert.doesNotMatch(info, /UIBackgroundModes|Allow \$\(PRODUCT_NAME\)/);
  const translations = await Promise.all(
    LANGUAGES.map((language) =>
      readFile(path.join(app, 'Supporting', `${language}.lproj`, 'InfoPlist.strings'), 'utf8'),
    ),
  );
  for (const text of translations) assert.deepEqual(reasonsIn(text), IOS_REASONS);
  const lines = translations.flatMap((text) => text.split('\n'));
  assert.deepEqual(lines, [...new Set(lines)]);
}

/** Gradle merges each library's manifest into the app's, less what the app's marks for removal. */
async function checkAndroid(app: string): Promise<void> {
  const libraries = Object.keys(dependencies).map((name) =>
    inRoot('node_modules', name, 'android'),
  );
  const manifests = [app, ...libraries].map((at) => path.join(at, 'src/main/AndroidManifest.xml'));
  const texts = await Promise.all(
    manifests.filter(existsSync).map((file) => readFile(file, 'utf8')),
  );
  const tags = matches(texts.join(''), /<uses-permission[^>]+>/g);
  const nameOf = (tag: string): string => /android:name="[\w.]*\.(\w+)"/.exec(tag)?.[1] ?? tag;
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = [...new Set(tags.map(nameOf))].filter((name) => !removed.includes(name));
  assert.deepEqual(asked.sort(), ANDROID_PERMISSIONS);
}

/** Writes the Xcode and Gradle projects, which needs neither SDK, and checks what they ask for. */
export async function checkNativeProjects(): Promise<Tally> {
  const folder = await mkdtemp(path.join(tmpdir(), 'cooking-prebuild-'));
  try {
    await prebuildIn(folder);
    await checkIos(path.join(folder, 'ios/CookingVideoSocial'));
    await checkAndroid(path.join(folder, 'android/app'));
    return tallyOfCheck(true);
  } finally {
    await rm(folder, { recursive: true });
  }
}
