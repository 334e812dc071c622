const MOST_QUIET_SECONDS = 30;

type Transfer<Result> = (signal: AbortSignal, onSignOfLife: () => void) => Promise<Result>;

/** Aborts a transfer that has gone quiet, which would otherwise hold up all that waits behind it. */
export async function unlessStalled<Result>(
  transfer: Transfer<Result>,
  cancelled?: AbortSignal,
): Promise<Result> {
  const stopper = new AbortController();
  const stop = (): void => stopper.abort();
  let quietSeconds = 0;
  // Ticks, unlike a deadline, do not count the time for which the app is suspended.
  const clock = setInterval(() => ++quietSeconds >= MOST_QUIET_SECONDS && stop(), 1000);
  if (cancelled?.aborted) stop();
  cancelled?.addEventListener('abort', stop);
  try {
    return await transfer(stopper.signal, () => (quietSeconds = 0));
  } finally {
    clearInterval(clock);
    cancelled?.removeEventListener('abort', stop);
  }
}
