import { Refusal } from '@cooking/core/contract';
import { requireNativeModule } from 'expo';
import once from 'lodash/once';

/** The app's own native module, in modules/ffmpeg. */
type Runner = {
  /** Rejects with FFmpeg's log. */
  run: (command: string[]) => Promise<void>;
  probe: (command: string[]) => Promise<string>;
  cancel: () => void;
  addListener: (
    event: 'progress',
    listener: (made: { milliseconds: number }) => void,
  ) => { remove: () => void };
};

const runner = once(() => requireNativeModule<Runner>('FfmpegRunner'));

type Watcher = { signal?: AbortSignal; onMade?: (seconds: number) => void };

async function runNow(command: string[], { signal, onMade }: Watcher): Promise<void> {
  if (signal?.aborted) throw new Error('The rendering was cancelled.');
  // A command that has not started yet would miss a cancellation, so each report checks for one.
  const progress = runner().addListener('progress', ({ milliseconds }) =>
    signal?.aborted ? runner().cancel() : onMade?.(milliseconds / 1000),
  );
  try {
    await runner().run(command);
  } catch (error) {
    throw String(error).includes('No space left') ? new Refusal<string>('storage-full') : error;
  } finally {
    progress.remove();
  }
}

let latest: Promise<unknown> = Promise.resolve();

/** Commands take turns, since progress and cancelling do not say which one they are about. */
export function ffmpeg(command: string[], watcher: Watcher = {}): Promise<void> {
  const done = latest.then(() => runNow(command, watcher));
  latest = done.catch(() => undefined);
  return done;
}

export function ffprobe(command: string[]): Promise<string> {
  return runner().probe(command);
}
