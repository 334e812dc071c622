import { REPORT_REASONS, reportDetailsSchema } from '@cooking/core/report';
import type { ReportReason, ReportTarget } from '@cooking/core/report';
import { useState, type ReactElement } from 'react';
import { useReported, wishReport } from '@/entities/report';
import { AppText, Button, ChoiceChips, Sheet, TextField } from '@/shared/components';
import { describeCode, useText } from '@/shared/i18n';
import { TypingSheet } from '@/widgets/typing-sheet';

type ReportSheetProps = ReportTarget & { onClose: () => void };

export function ReportSheet({ onClose, ...target }: ReportSheetProps): ReactElement {
  const t = useText();
  const reported = useReported(target);
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [details, setDetails] = useState('');
  const fault = reportDetailsSchema.safeParse(details).error?.issues[0]?.message;

  if (reported) {
    return (
      <Sheet title={t('report.thanks')} onClose={onClose}>
        <AppText color="secondary">{t('report.thanksHint')}</AppText>
        <Button label={t('common.done')} onPress={onClose} />
      </Sheet>
    );
  }
  return (
    <TypingSheet
      title={t(`report.${target.targetType}`)}
      unsaved={details.trim() !== ''}
      onClose={onClose}
    >
      <ChoiceChips<ReportReason | null>
        label={t('report.why')}
        choices={REPORT_REASONS}
        nameOf={(choice) => t(`report.reason-${choice ?? 'other'}`)}
        value={reason}
        onChange={setReason}
      />
      <TextField
        multiline
        label={t('report.details')}
        hint={t('report.anonymous')}
        error={fault && describeCode(t, fault)}
        value={details}
        onChangeText={setDetails}
      />
      <Button
        label={t('report.send')}
        disabled={reason === null || fault !== undefined}
        onPress={() => reason && wishReport({ ...target, reason, details })}
      />
    </TypingSheet>
  );
}
