import type { ComponentProps, ReactElement } from 'react';
import { WithdrawalSummary as Original } from '@/pages/wallet/components/withdrawal-summary';
import { Callout } from '@/shared/components/callout';
import { useLanguage } from '@/shared/i18n';
import { phrases } from './phrases';

export function WithdrawalSummary(props: ComponentProps<typeof Original>): ReactElement {
  return (
    <>
      <Callout icon="flask-outline" text={phrases.testPayout[useLanguage()]} />
      <Original {...props} />
    </>
  );
}
