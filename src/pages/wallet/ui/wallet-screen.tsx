import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useWallet, useWalletHistory } from '@/entities/wallet';
import {
  PagedList,
  QueryView,
  RowsSkeleton,
  Screen,
  ScreenHeader,
  Skeleton,
} from '@/shared/components';
import { corners, space } from '@/shared/design';
import { useText } from '@/shared/i18n';
import { Balances } from '../components/balances';
import { EntryRow } from '../components/entry-row';

export function WalletScreen(): ReactElement {
  const t = useText();
  const query = useWallet();
  const history = useWalletHistory();
  return (
    <Screen>
      <ScreenHeader title={t('wallet.title')} />
      <QueryView query={query} skeleton={<BalancesSkeleton />}>
        {(wallet) => (
          <PagedList
            query={history}
            ListHeaderComponent={<Balances wallet={wallet} />}
            renderItem={({ item }) => <EntryRow entry={item} />}
            skeleton={<RowsSkeleton />}
            empty={{
              icon: 'receipt-outline',
              title: t('wallet.noHistory'),
              hint: t('wallet.noHistoryHint'),
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function BalancesSkeleton(): ReactElement {
  return (
    <View style={{ gap: space.md, padding: space.lg }}>
      <Skeleton height={104} borderRadius={corners.card} />
      <Skeleton height={104} borderRadius={corners.card} />
    </View>
  );
}
