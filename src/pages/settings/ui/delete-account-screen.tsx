import type { ReactElement } from 'react';
import { Screen, ScreenHeader } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { DeleteAccountForm } from '@/widgets/leaving';

export function DeleteAccountScreen(): ReactElement {
  const t = useText();
  return (
    <Screen>
      <ScreenHeader title={t('settings.deleteAccount')} />
      <DeleteAccountForm />
    </Screen>
  );
}
