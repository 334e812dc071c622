import type { ReactElement } from 'react';
import { Callout } from '@/shared/components/callout';
import { useText } from '@/shared/i18n';
import { useOnline } from '@/shared/query';

export function PaymentsOfflineNote(): ReactElement | null {
  const t = useText();
  return useOnline() ? null : <Callout icon="cloud-offline-outline" text={t('wallet.offline')} />;
}
