import type { ReactElement } from 'react';
import { MenuRow } from '@/shared/components';
import { useText } from '@/shared/i18n';

export function ReportRow({ onPress }: { onPress: () => void }): ReactElement {
  const t = useText();
  return <MenuRow danger icon="flag-outline" label={t('report.report')} onPress={onPress} />;
}
