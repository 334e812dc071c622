import { DEMO_COOK_HANDLE, demoContent } from '../../demo';
import type { SeedContent } from '../../demo/types';
import type { Published } from './publish';

/** Loading the server's code connects to Firebase, so it waits until the emulators are known. */
function loadPublisher() {
  if (!process.env.FIRESTORE_EMULATOR_HOST) throw new Error('The seed writes only to emulators.');
  return import('./publish');
}

/** Adds the cooks and posts that the emulators named in `process.env` do not have yet. */
export async function publishContent(content: SeedContent): Promise<Published> {
  const { publish } = await loadPublisher();
  return publish(content, Date.now());
}

/** Publishes the built-in cooks and posts, and lets anyone enter as one of the cooks. */
export async function seedDemo(): Promise<Published> {
  const { publish, openDemoEntrance } = await loadPublisher();
  const { demoHistory } = await import('./history');
  const published = await publish(demoContent(), Date.now(), demoHistory);
  await openDemoEntrance(DEMO_COOK_HANDLE);
  return published;
}
