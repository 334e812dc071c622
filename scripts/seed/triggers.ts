import { alsoOnInterrupt } from '../local/interruption';

async function switchTriggers(to: 'enable' | 'disable'): Promise<void> {
  const url = `http://${process.env.FIREBASE_EMULATOR_HUB}/functions/${to}BackgroundTriggers`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok)
    throw new Error(`The emulators did not ${to} triggers: ${await response.text()}`);
}

/** Bulk writes are a hundred times faster so, but must then do the triggers' work themselves. */
export async function withoutTriggers<Result>(work: () => Promise<Result>): Promise<Result> {
  const restore = alsoOnInterrupt(() => switchTriggers('enable'));
  try {
    await switchTriggers('disable');
    return await work();
  } finally {
    await restore();
  }
}
