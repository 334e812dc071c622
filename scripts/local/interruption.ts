import { constants } from 'node:os';
import once from 'lodash/once';

export type Cleanup = () => Promise<void>;

const pending = new Set<Cleanup>();
let interrupted = false;

async function cleanUpAndExit(signal: NodeJS.Signals): Promise<void> {
  // One Ctrl-C arrives twice: from the terminal, and again from npm.
  if (interrupted) return;
  interrupted = true;
  for (const cleanup of [...pending].reverse()) {
    await cleanup().catch((error: Error) => console.error(error.message));
  }
  process.exit(128 + constants.signals[signal]);
}

const watchSignals = once(() => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, cleanUpAndExit);
  // Printing to a terminal or pipe that has closed must not cut the last save short.
  for (const stream of [process.stdout, process.stderr]) stream.on('error', () => undefined);
});

/** Makes a task run once: when the result is called, or else on Ctrl-C, newest task first. */
export function alsoOnInterrupt(task: Cleanup): Cleanup {
  watchSignals();
  const cleanup: Cleanup = once(() => task().finally(() => pending.delete(cleanup)));
  pending.add(cleanup);
  return cleanup;
}

/** Never settles after Ctrl-C, so that a stopped step is neither reported nor followed by the next. */
export async function haltIfInterrupted(): Promise<void> {
  if (interrupted) await new Promise(() => undefined);
}
