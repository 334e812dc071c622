import { isRefund, type LedgerEntry } from '@cooking/core/wallet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components';
import { space } from '@/shared/design';
import { formatDate, useLanguage, useText } from '@/shared/i18n';
import { useAmounts } from '@/shared/i18n/use-amounts';

export function EntryRow({ entry }: { entry: LedgerEntry }): ReactElement {
  const t = useText();
  const language = useLanguage();
  const { whole, money, signed } = useAmounts();
  const { kind, amount, currency, status } = entry;
  const sum = entry.money ? money(entry.money) : '';
  const details = [
    formatDate(language, entry.createdAt),
    currency !== 'money' && sum,
    status !== 'succeeded' && t(`wallet.status-${status}`),
  ];
  const color = amount > 0 ? 'good' : 'text';

  return (
    <View style={styles.row}>
      <View style={{ flex: 1 }}>
        <AppText>{t(`wallet.entry-${isRefund(entry) ? 'refund' : kind}`)}</AppText>
        <AppText variant="small" color="secondary">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      <View style={{ alignItems: 'flex-end' }}>
        <AppText
          variant="strong"
          color={status === 'succeeded' ? color : 'secondary'}
          style={status === 'failed' && { textDecorationLine: 'line-through' }}
        >
          {signed(amount, currency === 'money' ? sum : whole(Math.abs(amount)))}
        </AppText>
        {currency !== 'money' && (
          <AppText variant="small" color="secondary">
            {t(`wallet.${currency}s`)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
