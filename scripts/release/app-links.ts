import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Settings } from './settings';

/** The two files by which the web address lets the phone apps open its links. */
export async function writeAppLinks(webFolder: string, settings: Settings): Promise<void> {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = settings;
  const files = {
    'apple-app-site-association': {
      applinks: {
        details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '*' }] }],
      },
    },
    'assetlinks.json': [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: APP_ID,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ],
  };
  await mkdir(path.join(webFolder, '.well-known'), { recursive: true });
  for (const [name, content] of Object.entries(files)) {
    await writeFile(path.join(webFolder, '.well-known', name), JSON.stringify(content));
  }
}
