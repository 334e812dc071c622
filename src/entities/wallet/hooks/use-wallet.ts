import type { Currency, LedgerEntry, Wallet } from '@cooking/core/wallet';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMyId } from '@/entities/session';
import type { Loadable } from '@/shared/components';
import { keptOnDevice, usePagedQuery, useRefreshOnReturn, type PagedQuery } from '@/shared/query';
import {
  currencyQuery,
  fetchHistoryPage,
  fetchWallet,
  walletKeys,
  watchWallet,
} from '../api/wallet-api';

export type Priced<Data> = Data & { currency: Currency };

/** Joins an answer with my account's currency. */
export function useWithCurrency<Data extends object>(
  query: Loadable<Data>,
): Loadable<Priced<Data>> {
  const { data: currency, error, refetch } = useQuery(currencyQuery);
  return {
    data: query.data && currency && { ...query.data, currency },
    error: query.error ?? error,
    refetch: () => Promise.all([query.refetch(), refetch()]),
  };
}

/** My balances, kept fresh by a listener. */
export function useWallet(): Loadable<Priced<Wallet>> {
  const myId = useMyId();
  useEffect(() => watchWallet(myId), [myId]);
  return useWithCurrency(
    useQuery({ queryKey: walletKeys.balances, queryFn: () => fetchWallet(myId), ...keptOnDevice }),
  );
}

export function useWalletHistory(): PagedQuery<LedgerEntry> {
  const myId = useMyId();
  useRefreshOnReturn(walletKeys.history);
  return usePagedQuery({
    queryKey: walletKeys.history,
    fetchPage: (cursor) => fetchHistoryPage(myId, cursor),
    staleTime: 0,
  });
}
