import type { ReactElement } from 'react';
import { AppText } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { useCoinWords } from '@/widgets/checkout';

type WithdrawalSummaryProps = { diamonds: number; accountEnding: string };

export function WithdrawalSummary({
  diamonds,
  accountEnding,
}: WithdrawalSummaryProps): ReactElement {
  const t = useText();
  const words = useCoinWords();
  return (
    <AppText color="secondary">
      {t('wallet.withdrawHint', { diamonds: words.diamonds(diamonds), ending: accountEnding })}
    </AppText>
  );
}
