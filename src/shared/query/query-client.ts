import { isRefusal } from '@cooking/core/contract';
import { QueryClient, type InfiniteData } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { staleTime: 30_000, retry: (failures, error) => !isRefusal(error) && failures < 1 },
    // What may wait goes through the outbox; anything else fails at once when offline.
    mutations: { networkMode: 'always' },
  },
});

/** Spread into a query's options to keep its last answer on the device. */
export const keptOnDevice = { meta: { keptOnDevice: true }, gcTime: Infinity } as const;

const PAGES_KEPT = 2;

/** The start of a paged answer. Any other answer is kept whole. */
export function keptPartOf(data: unknown): unknown {
  const { pages = [], pageParams = [] } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (pageParams.length <= PAGES_KEPT) return data;
  return { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
}

// Refreshing a list asks for every page that it holds, so a list that is left keeps only its start.
queryClient.getQueryCache().subscribe(({ type, query }) => {
  if (type !== 'observerRemoved' || query.getObserversCount() > 0) return;
  const data = keptPartOf(query.state.data);
  if (data !== query.state.data) query.setState({ data });
});
