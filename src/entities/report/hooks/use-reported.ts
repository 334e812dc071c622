import type { ReportTarget } from '@cooking/core/report';
import { useWish } from '@/modules/outbox';
import { reportWish } from '../api/report-api';

/** As far as this device remembers. The server keeps only the first report in any case. */
export function useReported(target: ReportTarget): boolean {
  return useWish(reportWish(target), 0) !== undefined;
}
