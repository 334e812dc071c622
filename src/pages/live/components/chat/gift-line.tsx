import { GIFT_COINS, giftTypeSchema } from '@cooking/core/gift';
import type { ChatLine } from '@cooking/core/live';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useByServerClock } from '@/entities/live';
import { AppText, Icon } from '@/shared/components';
import { space, useColors } from '@/shared/design';
import { formatHandle, useText, type Translate } from '@/shared/i18n';
import { Plate } from '../room/plate';

const ALERT_MS = 8000;

export function wordsOfGift(t: Translate, { body }: ChatLine): string {
  // A newer server may know gifts that this app does not.
  const type = giftTypeSchema.safeParse(body).data;
  if (!type) return t('live.sentSomeGift');
  return t('live.sentGift', { gift: t(`gift.${type}`), coins: GIFT_COINS[type] });
}

/** Holds the latest gift in view for a moment, however fast the chat runs. */
export function GiftAlert({ line }: { line: ChatLine | undefined }): ReactElement | null {
  const t = useText();
  const { action } = useColors();
  const isFresh = useByServerClock((now) => now - (line?.createdAt ?? 0) < ALERT_MS);
  if (!line || !isFresh) return null;
  return (
    <Plate
      role="alert"
      style={{ flexDirection: 'row', alignItems: 'center', gap: space.sm, backgroundColor: action }}
    >
      <Icon name="gift" color="onAction" />
      <View style={{ flexShrink: 1 }}>
        <AppText variant="label" color="onAction">
          {formatHandle(line.handle)}
        </AppText>
        <AppText variant="small" color="onAction">
          {wordsOfGift(t, line)}
        </AppText>
      </View>
    </Plate>
  );
}
