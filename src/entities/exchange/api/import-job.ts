import type { ImportProblem, ReportLine } from '@cooking/core/exchange';
import { deviceTable, type DeviceTable } from '@/modules/device-store';
import { deviceMediaStore } from '@/modules/media-store';
import { isStorageFull } from '@/shared/storage-full';

/** What an import needs to go on after a restart. Its files are copies in the device's media store. */
export type ImportJob = {
  files: { name: string; path: string; address?: string; contentType?: string }[];
  /** Null until it has been started. */
  total: number | null;
  leftOut?: ImportProblem[];
};

type ReportPart = { key: string; lines: ReportLine[] };

const jobsOf = (uid: string): DeviceTable<ImportJob> => deviceTable(uid, 'import.v1');
const reportOf = (uid: string): DeviceTable<ReportPart> => deviceTable(uid, 'import-report.v1');

export async function readJob(uid: string): Promise<{ job?: ImportJob; report: ReportLine[] }> {
  const [job, parts] = await Promise.all([jobsOf(uid).read('job'), reportOf(uid).readAll()]);
  return { job, report: parts.flatMap(({ lines }) => lines) };
}

export function storeJob(uid: string, job: ImportJob): Promise<void> {
  return jobsOf(uid).write([['job', job]]);
}

export function storeReportPart(uid: string, from: number, lines: ReportLine[]): Promise<void> {
  const key = String(from).padStart(6, '0');
  return reportOf(uid).write([[key, { key, lines }]]);
}

export async function eraseJob(uid: string): Promise<void> {
  const [job, parts] = await Promise.all([jobsOf(uid).read('job'), reportOf(uid).readAll()]);
  if (!job) return;
  // A full device holds these writes for later, and removing the files is what makes room.
  const unlessFull = (error: unknown): void => {
    if (!isStorageFull(error)) throw error;
  };
  // Cut off from here on, it is erased at the next start instead of resumed.
  await storeJob(uid, { ...job, total: null }).catch(unlessFull);
  await reportOf(uid)
    .write(parts.map(({ key }) => [key, null]))
    .catch(unlessFull);
  for (const { path } of job.files) await deviceMediaStore.remove(path);
  await jobsOf(uid)
    .write([['job', null]])
    .catch(unlessFull);
}
