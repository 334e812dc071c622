import type { Wallet } from '@cooking/core/wallet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Priced } from '@/entities/wallet';
import { AppText } from '@/shared/components';
import { space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { CoinShopSheet, PaymentsOfflineNote } from '@/widgets/checkout';
import { BalanceCard } from './balance-card';
import { Earnings } from './earnings';

export function Balances({ wallet }: { wallet: Priced<Wallet> }): ReactElement {
  const t = useText();
  const [buying, setBuying] = useState(false);
  return (
    <View style={{ gap: space.md, padding: space.lg, paddingBottom: space.xs }}>
      <PaymentsOfflineNote />
      <BalanceCard
        icon="disc-outline"
        name={t('wallet.coins')}
        balance={wallet.coins}
        hint={t('wallet.coinsHint')}
        action={{ label: t('wallet.buyCoins'), onPress: () => setBuying(true) }}
      />
      <Earnings wallet={wallet} />
      <AppText role="heading" variant="heading" style={{ marginTop: space.sm }}>
        {t('wallet.history')}
      </AppText>
      {buying && <CoinShopSheet onClose={() => setBuying(false)} />}
    </View>
  );
}
