import type { ReactElement } from 'react';
import { AppText } from '@/shared/components';
import { useText } from '@/shared/i18n';

export function IdentityNote(): ReactElement {
  const t = useText();
  return (
    <AppText variant="small" color="secondary">
      {t('wallet.identityNote')}
    </AppText>
  );
}
