import { callablePath } from '@cooking/core/contract';
import { runJobs } from '../../dev/contracts';
import { functionUrl } from './environment';

const TICK_EVERY_MS = 60_000;

async function tick(): Promise<void> {
  const response = await fetch(functionUrl(callablePath(runJobs.name)), {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ data: null }),
  }).catch(() => null);
  if (response?.ok === false) console.error('Some scheduled work failed: see .build/logs.');
}

/** Runs the server's scheduled work now and once a minute, for as long as this process lives. */
export function keepTicking(): void {
  void tick();
  setInterval(tick, TICK_EVERY_MS).unref();
}
