import { functionUrl, PARALLEL_CALLS } from './environment';

/** The emulator starts a function's processes on its first requests, which takes seconds. */
export async function warmUpFunctions(): Promise<void> {
  for (const name of ['api', 'media']) {
    const requests = Array.from({ length: PARALLEL_CALLS }, () =>
      fetch(functionUrl(name), { method: 'OPTIONS' }),
    );
    await Promise.allSettled(requests);
  }
}
