import { isRefusal } from '@cooking/core/contract';
import { dehydrate, hydrate } from '@tanstack/react-query';
import type { DehydratedState, Query } from '@tanstack/react-query';
import { reportFault } from '@/modules/crash-reports';
import { deviceTable } from '@/modules/device-store';
import { keptOnDevice, keptPartOf, queryClient } from '@/shared/query';

const MOST_KEPT = 200;

type StoredQuery = DehydratedState['queries'][number];

function storedForm(query: Query): StoredQuery | null {
  const { queries } = dehydrate(queryClient, { shouldDehydrateQuery: (other) => other === query });
  const [whole] = queries;
  if (!whole) return null;
  return { ...whole, state: { ...whole.state, data: keptPartOf(whole.state.data) } };
}

/**
 * Loads the account's stored answers, then stores each new answer of a `keptOnDevice` query,
 * until the returned function is called.
 */
export async function keepQueriesOnDevice(uid: string): Promise<() => void> {
  const table = deviceTable<StoredQuery>(uid, 'queries.v1');
  const newestFirst = (await table.readAll()).sort(
    (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt,
  );
  hydrate(
    queryClient,
    { queries: newestFirst.slice(0, MOST_KEPT), mutations: [] },
    { defaultOptions: { queries: { gcTime: keptOnDevice.gcTime } } },
  );
  // However recent, a stored answer is asked for again when a screen shows it.
  void queryClient.invalidateQueries({ refetchType: 'none' });
  table
    .write(newestFirst.slice(MOST_KEPT).map(({ queryHash }) => [queryHash, null]))
    .catch(reportFault);

  return queryClient.getQueryCache().subscribe((event) => {
    const { query } = event;
    if (!query.meta?.keptOnDevice) return;
    const action = event.type === 'updated' ? event.action : null;
    const withdrawn =
      event.type === 'removed' || (action?.type === 'error' && isRefusal(action.error));
    if (!withdrawn && action?.type !== 'success') return;
    table.write([[query.queryHash, withdrawn ? null : storedForm(query)]]).catch(reportFault);
  });
}
