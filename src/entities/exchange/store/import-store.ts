import { isRefusal } from '@cooking/core/contract';
import type { ReportLine } from '@cooking/core/exchange';
import { onlineManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';
import { reportFault } from '@/modules/crash-reports';
import { useStorageFault } from '@/modules/device-store';
import { eraseJob, readJob, storeJob, storeReportPart, type ImportJob } from '../api/import-job';
import { performImport } from '../api/perform-import';
import { prepareImport, type ImportInput, type ImportPreview } from '../api/prepare-import';

const RETRY_MS = 15_000;

export type ImportRun = {
  phase: 'running' | 'paused' | 'finished' | 'cancelled';
  job: ImportJob;
  total: number;
  report: ReportLine[];
  error?: unknown;
};

export type ImportState =
  | { phase: 'opening' }
  | { phase: 'choosing' | 'reading'; error?: unknown }
  | ({ phase: 'preview' } & ImportPreview)
  | ImportRun;

export type ImportActions = {
  read: (input: ImportInput) => void;
  /** Starts what is previewed, or resumes what is paused. */
  start: () => void;
  /** Stops a run and keeps its report. */
  cancel: () => void;
  /** Drops whatever there is. */
  reset: () => void;
  /** Drops all but a run that is not over. */
  leave: () => void;
};

export type Importer = { store: StoreApi<ImportState>; actions: ImportActions; close: () => void };

/** One account's import. It outlives its screen, and goes on after a restart or a lost connection. */
export function createImporter(uid: string): Importer {
  const store = createStore<ImportState>(() => ({ phase: 'opening' }));
  const show = (state: ImportState): void => store.setState(state, true);
  let current = new AbortController();
  let previous = Promise.resolve();

  /** Cancels the work in hand and follows it, since both use the same stored job. */
  function replaceWork(state: ImportState, work: (signal: AbortSignal) => Promise<void>): void {
    current.abort();
    current = new AbortController();
    const { signal } = current;
    show(state);
    previous = previous.then(() => (signal.aborted ? undefined : work(signal))).catch(reportFault);
  }

  function read(input: ImportInput): void {
    replaceWork({ phase: 'reading' }, async (signal) => {
      try {
        await eraseJob(uid);
        const preview = await prepareImport(uid, input, signal);
        if (!signal.aborted) show({ phase: 'preview', ...preview });
      } catch (error) {
        if (signal.aborted) return;
        if (!isRefusal(error)) reportFault(error);
        show({ phase: 'choosing', error });
        await eraseJob(uid);
      }
    });
  }

  function run(job: ImportJob, total: number, earlier: ReportLine[]): void {
    let report = earlier;
    replaceWork({ phase: 'running', job, total, report }, async (signal) => {
      async function onLines(lines: ReportLine[], from: number): Promise<void> {
        report = [...report, ...lines];
        // A batch that was already on its way belongs in a cancelled run's report too.
        const state = store.getState();
        if ('report' in state && state.job === job) show({ ...state, report });
        if (!signal.aborted) await storeReportPart(uid, from, lines);
      }
      try {
        await storeJob(uid, { ...job, total });
        await performImport(uid, { job, report, signal, onLines });
        await eraseJob(uid);
        if (!signal.aborted) show({ phase: 'finished', job, total, report });
      } catch (error) {
        if (signal.aborted) return;
        show({ phase: 'paused', job, total, report, error });
        if (!isRefusal(error)) setTimeout(() => !signal.aborted && resume(), RETRY_MS);
      }
    });
  }

  function resume(): void {
    const state = store.getState();
    if (state.phase === 'paused') run(state.job, state.total, state.report);
  }

  function start(): void {
    const state = store.getState();
    if (state.phase === 'preview') run(state.job, state.total, []);
    else resume();
  }

  function cancel(): void {
    const state = store.getState();
    if ('report' in state) replaceWork({ ...state, phase: 'cancelled' }, () => eraseJob(uid));
  }

  const reset = (): void => replaceWork({ phase: 'choosing' }, () => eraseJob(uid));

  function leave(): void {
    if (!['opening', 'running', 'paused'].includes(store.getState().phase)) reset();
  }

  readJob(uid).then(
    ({ job, report }) => {
      if (current.signal.aborted) return;
      if (job && job.total !== null) run(job, job.total, report);
      else reset();
    },
    (error: unknown) => show({ phase: 'choosing', error }),
  );
  const stopWaitingForRoom = useStorageFault.subscribe(({ fault }) => fault === null && resume());
  const stopWatching = onlineManager.subscribe((online) => online && resume());

  return {
    store,
    actions: { read, start, cancel, reset, leave },
    close: () => {
      stopWatching();
      stopWaitingForRoom();
      current.abort();
    },
  };
}
