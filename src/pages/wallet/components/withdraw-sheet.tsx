import { worthOf, type PayoutStatus, type Wallet } from '@cooking/core/wallet';
import { useState, type ReactElement } from 'react';
import { useWithdraw, type Priced } from '@/entities/wallet';
import { Button, ErrorText, Sheet, showToast } from '@/shared/components';
import { describeError, useText } from '@/shared/i18n';
import { useAmounts } from '@/shared/i18n/use-amounts';
import { useOnline } from '@/shared/query';
import { PaymentsOfflineNote } from '@/widgets/checkout';
import { WithdrawalSummary } from './withdrawal-summary';

type WithdrawSheetProps = {
  wallet: Priced<Wallet>;
  onChangeAccount: () => void;
  onClose: () => void;
};

export function WithdrawSheet({
  wallet,
  onChangeAccount,
  onClose,
}: WithdrawSheetProps): ReactElement {
  const t = useText();
  const { money } = useAmounts();
  const online = useOnline();
  const withdrawal = useWithdraw();
  // The sum that is being confirmed holds still while the balance moves.
  const [diamonds] = useState(wallet.diamonds);

  function onSuccess(status: PayoutStatus): void {
    showToast(t(`wallet.payout-${status}`));
    onClose();
  }

  return (
    <Sheet title={t('wallet.withdraw')} onClose={onClose}>
      <WithdrawalSummary diamonds={diamonds} accountEnding={wallet.payee?.accountEnding ?? ''} />
      <PaymentsOfflineNote />
      {withdrawal.error && <ErrorText>{describeError(t, withdrawal.error)}</ErrorText>}
      <Button
        label={t('wallet.withdrawMoney', { money: money(worthOf(diamonds, wallet.currency)) })}
        disabled={!online}
        busy={withdrawal.isPending}
        onPress={() => withdrawal.mutate(diamonds, { onSuccess })}
      />
      <Button
        compact
        look="plain"
        label={t('wallet.changeAccount')}
        disabled={withdrawal.isPending}
        onPress={onChangeAccount}
      />
    </Sheet>
  );
}
