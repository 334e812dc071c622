import { GIFT_COINS, GIFT_TYPES, type GiftType } from '@cooking/core/gift';
import type { ReactElement } from 'react';
import { AppText } from '@/shared/components';
import { ChoiceTile, ChoiceTiles } from '@/shared/components/choice-tiles';
import { useText } from '@/shared/i18n';
import { useCoinWords } from '@/widgets/checkout';
import { GiftIcon } from './gift-icon';

type GiftGridProps = { value: GiftType; onChange: (type: GiftType) => void };

export function GiftGrid({ value, onChange }: GiftGridProps): ReactElement {
  const t = useText();
  const words = useCoinWords();
  return (
    <ChoiceTiles label={t('gift.gifts')}>
      {GIFT_TYPES.map((type) => (
        <ChoiceTile
          key={type}
          label={`${t(`gift.${type}`)}, ${words.coins(GIFT_COINS[type])}`}
          selected={type === value}
          style={{ flexBasis: '30%', alignItems: 'center' }}
          onPress={() => onChange(type)}
        >
          <GiftIcon type={type} size={32} />
          <AppText variant="label" align="center">
            {t(`gift.${type}`)}
          </AppText>
          <AppText variant="caption" color="secondary" align="center">
            {words.coins(GIFT_COINS[type])}
          </AppText>
        </ChoiceTile>
      ))}
    </ChoiceTiles>
  );
}
