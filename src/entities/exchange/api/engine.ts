import type { ImportLabels, RecipeImport } from '@cooking/core/exchange';
import mapValues from 'lodash/mapValues';
import { files } from '@/modules/files';
import { deviceMediaStore } from '@/modules/media-store';
import { loadDeferred } from '@/shared/deferred';
import { translate } from '@/shared/i18n';
import type { ImportJob } from './import-job';

const WORK_SLICE_MS = 16;

/** The readers are large, and most visits need none of them. */
export async function loadEngine(): Promise<typeof import('@cooking/core/exchange')> {
  return (await loadDeferred()).exchange;
}

/** Await the result between pieces of work: it lets the screen draw, and throws once cancelled. */
export function pausing(signal: AbortSignal): () => Promise<void> {
  let busySince = Date.now();
  return async () => {
    if (Date.now() - busySince > WORK_SLICE_MS) {
      await new Promise((resume) => setTimeout(resume, 0));
      busySince = Date.now();
    }
    if (signal.aborted) throw new Error('Cancelled.');
  };
}

export async function openJob(job: ImportJob, signal: AbortSignal): Promise<RecipeImport> {
  const { ENGLISH_IMPORT_LABELS, openImport } = await loadEngine();
  const opened = job.files.map(async ({ path, ...names }) => ({
    ...names,
    ...(await files.open(await deviceMediaStore.getUrl(path))),
  }));
  const labels = mapValues(ENGLISH_IMPORT_LABELS, (_, key) =>
    translate(`exchange.${key as keyof ImportLabels}`),
  );
  return openImport(await Promise.all(opened), { labels, pause: pausing(signal) });
}
