import { useQuery, type QueryKey } from '@tanstack/react-query';
import type { Fetched } from '@/shared/query';

/** What a badge counts. It starts empty, and the inbox's signal says when to ask. */
export function useUnread<Item>(
  queryKey: QueryKey,
  fetchItems: () => Promise<Item[]>,
): Fetched<Item>[] {
  return useQuery({
    queryKey,
    queryFn: async (): Promise<Fetched<Item>[]> => {
      const fetchedAt = Date.now();
      return (await fetchItems()).map((item) => ({ ...item, fetchedAt }));
    },
    initialData: [],
    refetchOnMount: false,
    retry: 4,
  }).data;
}
