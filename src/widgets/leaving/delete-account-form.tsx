import { DIAMOND_CHOICES, type DiamondChoice } from '@cooking/core/account';
import { isRefusal } from '@cooking/core/contract';
import { worthOf, type Wallet } from '@cooking/core/wallet';
import { useState, type ReactElement } from 'react';
import { useDeleteAccount } from '@/entities/account';
import { useWallet, type Priced } from '@/entities/wallet';
import {
  AppText,
  Button,
  ChoiceChips,
  ConfirmSheet,
  ErrorText,
  QueryView,
  ScreenBody,
  Skeleton,
} from '@/shared/components';
import { Callout } from '@/shared/components/callout';
import { sizes } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { useAmounts } from '@/shared/i18n/use-amounts';
import { useOnline } from '@/shared/query';
import { useCoinWords } from '@/widgets/checkout';
import { IdentitySheet } from '@/widgets/identity-check';
import { ConfirmSignIn } from './confirm-sign-in';
import { DownloadDataRow } from './download-data-row';

/** Fills a screen under its header. */
export function DeleteAccountForm(): ReactElement {
  const t = useText();
  return (
    <ScreenBody>
      <AppText>{t('settings.deleteHint')}</AppText>
      <AppText variant="small" color="secondary">
        {t('settings.deleteKeeps')}
      </AppText>
      <DownloadDataRow />
      <QueryView query={useWallet()} skeleton={<Skeleton height={sizes.control} />}>
        {(wallet) => <Settlement wallet={wallet} />}
      </QueryView>
    </ScreenBody>
  );
}

function Settlement({ wallet }: { wallet: Priced<Wallet> }): ReactElement {
  const t = useText();
  const online = useOnline();
  const words = useCoinWords();
  const { money } = useAmounts();
  const { mutate, reset, error, isPending } = useDeleteAccount();
  const [choice, setChoice] = useState<DiamondChoice | null>(null);
  const [sheet, setSheet] = useState<'identity' | 'confirm' | null>(null);
  const { coins, diamonds, currency, payee } = wallet;
  const amount = money(worthOf(diamonds, currency));
  const closeSheet = (): void => setSheet(null);

  if (isRefusal(error, 'sign-in-again')) {
    return (
      <ConfirmSignIn
        onConfirmed={() => {
          reset();
          setSheet('confirm');
        }}
      />
    );
  }
  return (
    <>
      {diamonds > 0 && (
        <ChoiceChips<DiamondChoice | null>
          label={t('settings.diamondsLeft', { diamonds: words.diamonds(diamonds) })}
          choices={DIAMOND_CHOICES}
          nameOf={(option) => t(`settings.${option ?? 'give-up'}`, { amount })}
          value={choice}
          onChange={setChoice}
        />
      )}
      {coins > 0 && (
        <Callout
          icon="alert-circle-outline"
          text={t('settings.coinsLost', { coins: words.coins(coins) })}
        />
      )}
      {(error || !online) && <ErrorText>{describeError(t, error)}</ErrorText>}
      <Button
        look="danger"
        label={t('settings.deleteMine')}
        disabled={!online || (diamonds > 0 && choice === null)}
        busy={isPending}
        onPress={() => setSheet(choice === 'pay-out' && !payee ? 'identity' : 'confirm')}
      />
      {sheet === 'identity' && (
        <IdentitySheet onVerified={() => setSheet('confirm')} onClose={closeSheet} />
      )}
      {sheet === 'confirm' && (
        <ConfirmSheet
          title={t('settings.deleteAccount')}
          hint={t('settings.deleteWarning')}
          confirmLabel={t('settings.deleteForGood')}
          onConfirm={() => mutate(choice)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
