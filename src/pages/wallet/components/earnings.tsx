import { nextWithdrawalAt, withdrawalFault, worthOf, type Wallet } from '@cooking/core/wallet';
import { useState, type ReactElement } from 'react';
import type { Priced } from '@/entities/wallet';
import { AppText, ErrorText } from '@/shared/components';
import { describeCode, formatDate, useLanguage, useText } from '@/shared/i18n';
import { useAmounts } from '@/shared/i18n/use-amounts';
import { useCoinWords } from '@/widgets/checkout';
import { IdentitySheet } from '@/widgets/identity-check';
import { BalanceCard } from './balance-card';
import { WithdrawSheet } from './withdraw-sheet';

type Step = 'idle' | 'refused' | 'identity' | 'confirm';

export function Earnings({ wallet }: { wallet: Priced<Wallet> }): ReactElement {
  const t = useText();
  const language = useLanguage();
  const words = useCoinWords();
  const { money } = useAmounts();
  const [step, setStep] = useState<Step>('idle');
  const [now, setNow] = useState(Date.now);
  const { diamonds, currency, pendingWithdrawal } = wallet;
  const nextAt = nextWithdrawalAt(wallet, now);
  const shownFault = step === 'refused' && withdrawalFault(wallet, diamonds, now);
  const close = (): void => setStep('idle');

  function begin(): void {
    const pressedAt = Date.now();
    const fault = withdrawalFault(wallet, diamonds, pressedAt);
    setNow(pressedAt);
    if (fault === null) setStep('confirm');
    else setStep(fault === 'identity-unverified' ? 'identity' : 'refused');
  }

  return (
    <BalanceCard
      icon="diamond-outline"
      name={t('wallet.diamonds')}
      balance={diamonds}
      hint={t('wallet.worth', { money: money(worthOf(diamonds, currency)) })}
      action={{ look: 'tinted', label: t('wallet.withdraw'), onPress: begin }}
    >
      {pendingWithdrawal > 0 && (
        <AppText variant="small" color="secondary">
          {t('wallet.beingPaid', { diamonds: words.diamonds(pendingWithdrawal) })}
        </AppText>
      )}
      {nextAt !== null && (
        <AppText variant="small" color="secondary">
          {t('wallet.nextWithdrawal', { date: formatDate(language, nextAt) })}
        </AppText>
      )}
      {shownFault && <ErrorText>{describeCode(t, shownFault)}</ErrorText>}
      {step === 'identity' && (
        <IdentitySheet onVerified={() => setStep('confirm')} onClose={close} />
      )}
      {step === 'confirm' && (
        <WithdrawSheet
          wallet={wallet}
          onChangeAccount={() => setStep('identity')}
          onClose={close}
        />
      )}
    </BalanceCard>
  );
}
