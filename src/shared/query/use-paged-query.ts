import type { Page } from '@cooking/core/contract';
import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { fetched, type Fetched } from './fetched';

export type PagedQuery<Item> = UseInfiniteQueryResult<Fetched<Item>[]>;

type PagedOptions<Item> = {
  queryKey: QueryKey;
  fetchPage: (cursor: string | null) => Promise<Page<Item>>;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  retry?: boolean;
  meta?: Record<string, unknown>;
};

function joinPages<Item extends { id: string }>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return uniqBy(
    pages.flatMap((page) => page.items),
    (item) => item.id,
  );
}

/** A list that comes in cursor pages. `data` is every item so far. */
export function usePagedQuery<Item extends { id: string }>({
  fetchPage,
  ...options
}: PagedOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    ...options,
    queryFn: async ({ pageParam }): Promise<Page<Fetched<Item>>> => {
      const { items, next, fetchedAt } = await fetched(fetchPage(pageParam));
      return { items: items.map((item) => ({ ...item, fetchedAt })), next };
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: joinPages<Fetched<Item>>,
  });
}
