import { useText } from '@/shared/i18n';
import { useAmounts } from '@/shared/i18n/use-amounts';

/** "1,250 coins", "1 diamond". */
export function useCoinWords(): Record<'coins' | 'diamonds', (count: number) => string> {
  const t = useText();
  const { whole } = useAmounts();
  return {
    coins: (count) => t('wallet.coinCount', { count, amount: whole(count) }),
    diamonds: (count) => t('wallet.diamondCount', { count, amount: whole(count) }),
  };
}
