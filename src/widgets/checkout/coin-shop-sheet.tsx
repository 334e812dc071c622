import { productNamed } from '@cooking/core/wallet';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useBuyCoins, type PurchaseOutcome, type Shop } from '@/entities/wallet';
import { AppText, ErrorText, MenuRow, Sheet, showToast } from '@/shared/components';
import { useColors } from '@/shared/design';
import { describeError, useText } from '@/shared/i18n';
import { useAmounts } from '@/shared/i18n/use-amounts';
import { useOnline } from '@/shared/query';
import { RestoreButton } from './restore-button';
import { ShopView } from './shop-view';
import { useCoinWords } from './use-coin-words';

export function CoinShopSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useText();
  return (
    <Sheet title={t('wallet.buyCoins')} onClose={onClose}>
      <ShopView>{(shop) => <CoinPacks shop={shop} onCredited={onClose} />}</ShopView>
    </Sheet>
  );
}

function CoinPacks({ shop, onCredited }: { shop: Shop; onCredited: () => void }): ReactElement {
  const t = useText();
  const words = useCoinWords();
  const { money } = useAmounts();
  const colors = useColors();
  const online = useOnline();
  const purchase = useBuyCoins(shop);
  const packs = shop.products.flatMap((product) => {
    const coins = productNamed(product.id)?.coins;
    return coins ? { ...product, coins } : [];
  });

  function onSuccess(outcome: PurchaseOutcome): void {
    if (outcome !== 'delivered') return;
    showToast(t('wallet.coinsAdded'));
    onCredited();
  }

  return (
    <>
      {packs.map(({ id, coins, price }) => (
        <MenuRow
          key={id}
          icon="disc-outline"
          label={words.coins(coins)}
          aria-label={`${words.coins(coins)}, ${money(price)}`}
          disabled={!online || purchase.isPending}
          onPress={() => purchase.mutate(id, { onSuccess })}
          end={
            purchase.isPending && purchase.variables === id ? (
              <ActivityIndicator aria-hidden color={colors.accent} />
            ) : (
              <AppText variant="strong" color="action">
                {money(price)}
              </AppText>
            )
          }
        />
      ))}
      {purchase.error && <ErrorText>{describeError(t, purchase.error)}</ErrorText>}
      <RestoreButton shop={shop} onRestored={onCredited} />
    </>
  );
}
