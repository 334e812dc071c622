import { sendReport, type NewReport, type ReportTarget } from '@cooking/core/report';
import { callStep, wish } from '@/modules/outbox';
import { translate } from '@/shared/i18n';

export function reportWish({ targetType, targetId }: ReportTarget): string {
  return `report/${targetType}/${targetId}`;
}

export function wishReport(report: NewReport): void {
  void wish({
    key: reportWish(report),
    value: true,
    what: translate('report.what'),
    text: report.details,
    steps: [callStep(sendReport, report)],
  });
}
