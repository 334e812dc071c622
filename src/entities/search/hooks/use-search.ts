import { getTrends, suggestSearches } from '@cooking/core/search';
import type {
  Found,
  SearchAnswer,
  SearchGroup,
  SearchQuery,
  Suggestion,
  Trends,
} from '@cooking/core/search';
import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type { InfiniteData, UseQueryResult } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { call } from '@/modules/firebase';
import { fetched, useRefreshOnReturn, type Fetched, type PagedQuery } from '@/shared/query';
import { fetchResults, searchKeys } from '../api/search-api';

// An answer is dropped when it leaves the screen, so repeating a search shows nothing since hidden.
const NOT_KEPT = { gcTime: 0 };

function joinPages({ pages }: InfiniteData<Fetched<SearchAnswer>>): Fetched<Found>[] {
  return uniqBy(
    pages.flatMap(({ items, fetchedAt }) => items.map((item) => ({ ...item, fetchedAt }))),
    ({ id }) => id,
  );
}

/** `answer` is the first page, which says how the search was read. */
export type Search = { results: PagedQuery<Found>; answer: SearchAnswer | undefined };

export function useSearch(query: SearchQuery, group: SearchGroup | null): Search {
  const options = infiniteQueryOptions({
    queryKey: searchKeys.results(query, group),
    queryFn: ({ pageParam }) => fetchResults({ query, ...pageParam }),
    initialPageParam: { group, cursor: null as string | null },
    getNextPageParam: (page) =>
      page.next === null ? null : { group: page.group, cursor: page.next },
    placeholderData: (before) =>
      group === null || before?.pages[0]?.group === group ? before : undefined,
    ...NOT_KEPT,
  });
  useRefreshOnReturn(options.queryKey);
  return {
    results: useInfiniteQuery({ ...options, select: joinPages }),
    answer: useInfiniteQuery(options).data?.pages[0],
  };
}

export function useSuggestions(query: SearchQuery): Suggestion[] {
  const { data = [] } = useQuery({
    queryKey: searchKeys.suggestions(query),
    queryFn: () => call(suggestSearches, query),
    placeholderData: keepPreviousData,
    ...NOT_KEPT,
  });
  return data;
}

export function useTrends(query: SearchQuery): UseQueryResult<Fetched<Trends>> {
  const queryKey = searchKeys.trends(query);
  useRefreshOnReturn(queryKey);
  return useQuery({ queryKey, queryFn: () => fetched(call(getTrends, query)), ...NOT_KEPT });
}
