import { forgettingFinished, shoppingEntrySchema } from '@cooking/core/shopping';
import type { ShoppingEntry } from '@cooking/core/shopping';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useMyId } from '@/entities/session';
import { reportFault } from '@/modules/crash-reports';
import { deviceTable, type DeviceTable } from '@/modules/device-store';
import { queryClient } from '@/shared/query';
import { watchShoppingList, wishShoppingChanges } from '../api/shopping-api';
import { currentEntries, listenAgain, useShoppingStore } from '../store/shopping-store';
import type { StoredList } from '../store/shopping-store';

const ROW = 'list';
const RETRY_MS = 30_000;
/** Where release 0.1 kept the list, among the stored answers to queries. */
const EARLIER_QUERY_KEY = ['shopping'];

const tableOf = (uid: string): DeviceTable<StoredList> => deviceTable(uid, 'shopping.v1');

async function readStored(uid: string): Promise<StoredList> {
  const { entries = [], fetchedAt = 0 } =
    (await tableOf(uid).read(ROW).catch(reportFault)) ??
    queryClient.getQueryData<StoredList>(EARLIER_QUERY_KEY) ??
    {};
  return {
    entries: entries.flatMap((entry) => shoppingEntrySchema.safeParse(entry).data ?? []),
    fetchedAt,
  };
}

function keep(uid: string, heard: ShoppingEntry[]): void {
  // An entry that stays the same object is not added up again.
  const known = new Map(useShoppingStore.getState().entries.map((entry) => [entry.id, entry]));
  const entries = heard.map((entry) => replaceEqualDeep(known.get(entry.id), entry));
  // The listener knows of a write by the time that the outbox does, even in the same millisecond.
  const list = { entries, fetchedAt: Date.now() + 1 };
  useShoppingStore.setState({ ...list, error: null });
  tableOf(uid)
    .write([[ROW, list]])
    .catch(reportFault);
}

/** Keeps my list on this device and up to date, whether or not it is ever opened here. */
export function useKeptShoppingList(): void {
  const uid = useMyId();
  const loaded = useShoppingStore((state) => state.loaded);
  const attempt = useShoppingStore((state) => state.attempt);

  useEffect(() => {
    let wanted = true;
    void readStored(uid).then(
      (list) => wanted && useShoppingStore.setState({ ...list, loaded: true }),
    );
    return () => {
      wanted = false;
      useShoppingStore.setState(useShoppingStore.getInitialState());
    };
  }, [uid]);

  useEffect(() => {
    if (!loaded) return undefined;
    let retry: ReturnType<typeof setTimeout> | undefined;
    let isFirst = true;
    const stop = watchShoppingList(uid, {
      onEntries: (entries) => {
        keep(uid, entries);
        if (isFirst) wishShoppingChanges(uid, forgettingFinished(currentEntries(), Date.now()));
        isFirst = false;
      },
      onUnreachable: () => {
        const isMissing = useShoppingStore.getState().fetchedAt === 0;
        if (isMissing) useShoppingStore.setState({ error: new Error('The list did not arrive.') });
      },
      onError: (error) => {
        useShoppingStore.setState({ error });
        retry = setTimeout(listenAgain, RETRY_MS);
      },
    });
    return () => {
      stop();
      clearTimeout(retry);
    };
  }, [uid, loaded, attempt]);
}
