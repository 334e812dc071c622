import type { Page } from '@cooking/core/contract';
import { EMPTY_WALLET, ledgerEntrySchema, stateRegion, walletSchema } from '@cooking/core/wallet';
import type { Currency, LedgerEntry, Wallet } from '@cooking/core/wallet';
import { collection, query, where } from 'firebase/firestore';
import { reportFault } from '@/modules/crash-reports';
import { call, firestore, readDocument, readPage, watchDocument } from '@/modules/firebase';
import { deviceCountry } from '@/shared/platform/country';
import { keptOnDevice, queryClient } from '@/shared/query';

const HISTORY_PAGE_SIZE = 20;

export const walletKeys = {
  balances: ['wallet', 'balances'],
  history: ['wallet', 'history'],
  shop: ['wallet', 'shop'],
};

export const currencyQuery = {
  queryKey: ['wallet', 'currency'],
  queryFn: async (): Promise<Currency> =>
    (await call(stateRegion, { country: deviceCountry() })).currency,
  staleTime: Infinity,
  ...keptOnDevice,
};

export async function fetchWallet(myId: string): Promise<Wallet> {
  return (await readDocument(`wallets/${myId}`, walletSchema)) ?? EMPTY_WALLET;
}

/** Takes up each change of a balance, until the returned function is called. */
export function watchWallet(myId: string): () => void {
  let isChange = false;
  async function keep(wallet: Wallet | null): Promise<void> {
    if (isChange) void queryClient.invalidateQueries({ queryKey: walletKeys.history });
    isChange = true;
    // A read that is still on its way may be older than this.
    await queryClient.cancelQueries({ queryKey: walletKeys.balances });
    queryClient.setQueryData(walletKeys.balances, wallet ?? EMPTY_WALLET);
  }
  return watchDocument(`wallets/${myId}`, walletSchema, keep, reportFault);
}

export function fetchHistoryPage(myId: string, cursor: string | null): Promise<Page<LedgerEntry>> {
  return readPage({
    from: query(collection(firestore, 'transactions'), where('userId', '==', myId)),
    newestBy: 'createdAt',
    size: HISTORY_PAGE_SIZE,
    cursor,
    schema: ledgerEntrySchema,
  });
}
