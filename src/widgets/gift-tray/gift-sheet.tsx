import { GIFT_COINS, type GiftTarget, type GiftType } from '@cooking/core/gift';
import type { Person } from '@cooking/core/profile';
import { useState, type ReactElement } from 'react';
import { useGiftRefusal, useSendGift } from '@/entities/gift';
import { useWallet } from '@/entities/wallet';
import {
  AppText,
  Button,
  ErrorText,
  Notice,
  QueryView,
  Sheet,
  showToast,
  Skeleton,
} from '@/shared/components';
import { describeError, formatHandle, useText } from '@/shared/i18n';
import { useOnline } from '@/shared/query';
import { CoinShopSheet, PaymentsOfflineNote, useCoinWords } from '@/widgets/checkout';
import { GiftGrid } from './gift-grid';

export type GiftTrayProps = {
  target: GiftTarget;
  receiver: Pick<Person, 'handle'>;
  onClose: () => void;
};

export function GiftSheet({ target, receiver, onClose }: GiftTrayProps): ReactElement {
  const t = useText();
  const words = useCoinWords();
  const online = useOnline();
  const wallet = useWallet();
  const refusal = useGiftRefusal(target);
  const sending = useSendGift(target);
  const [giftType, setGiftType] = useState<GiftType>('ice-cream');
  const [toppingUp, setToppingUp] = useState(false);
  const handle = formatHandle(receiver.handle);
  const price = GIFT_COINS[giftType];

  function onSuccess(): void {
    showToast(t('gift.sent', { handle }));
    onClose();
  }

  function topUp(): void {
    sending.reset();
    setToppingUp(true);
  }

  const choice = (coins: number): ReactElement => (
    <>
      <PaymentsOfflineNote />
      <GiftGrid value={giftType} onChange={setGiftType} />
      <AppText variant="small" color="secondary" align="center" aria-live="polite">
        {t(coins < price ? 'gift.balanceTooLow' : 'gift.balance', { coins: words.coins(coins) })}
      </AppText>
      {sending.error && <ErrorText>{describeError(t, sending.error)}</ErrorText>}
      {coins < price && !sending.isPending ? (
        <Button label={t('wallet.buyCoins')} disabled={!online} onPress={topUp} />
      ) : (
        <Button
          label={t('gift.sendFor', { coins: words.coins(price) })}
          disabled={!online}
          busy={sending.isPending}
          onPress={() => sending.mutate(giftType, { onSuccess })}
        />
      )}
    </>
  );

  if (toppingUp) return <CoinShopSheet onClose={() => setToppingUp(false)} />;
  return (
    <Sheet title={t('gift.title', { handle })} onClose={onClose}>
      {refusal ? (
        <Notice icon="gift-outline" title={t('gift.closed')} hint={describeError(t, refusal)} />
      ) : (
        <QueryView query={wallet} skeleton={<Skeleton height={300} />}>
          {({ coins }) => choice(coins)}
        </QueryView>
      )}
    </Sheet>
  );
}
