import {
  getSetAside,
  getTrends,
  searchCatalogue,
  searchDoubtful,
  suggestSearches,
} from '@cooking/core/search';
import type {
  Doubtful,
  FollowUp,
  Found,
  SearchAnswer,
  SearchGroup,
  SearchQuery,
  SetAside,
  Suggestion,
  Trends,
} from '@cooking/core/search';
import {
  infiniteQueryOptions,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import type { InfiniteData, UseQueryResult } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import {
  fetched,
  usePagedQuery,
  useRefreshOnReturn,
  type Fetched,
  type PagedQuery,
} from '@/shared/query';
import { ask, searchKeys } from '../api/search-api';

// An answer is dropped when it leaves the screen, so repeating a search shows nothing since hidden.
// A second try would double the wait for one that hangs.
const NOT_KEPT = { gcTime: 0, retry: false };

function joinPages({ pages }: InfiniteData<Fetched<SearchAnswer>>): Fetched<Found>[] {
  return uniqBy(
    pages.flatMap(({ items, fetchedAt }) => items.map((item) => ({ ...item, fetchedAt }))),
    ({ id }) => id,
  );
}

function resultsOptions(query: SearchQuery, group: SearchGroup | null) {
  return infiniteQueryOptions({
    queryKey: searchKeys.results(query, group),
    queryFn: ({ pageParam }) => fetched(ask(searchCatalogue, { query, ...pageParam })),
    initialPageParam: { group, cursor: null as string | null },
    getNextPageParam: (page) =>
      page.next === null ? null : { group: page.group, cursor: page.next },
    placeholderData: (before) =>
      group === null || before?.pages[0]?.group === group ? before : undefined,
    ...NOT_KEPT,
  });
}

/** The answer that `useSearch` has for this search. It asks for none itself. */
export function useShownAnswer(
  query: SearchQuery,
  group: SearchGroup | null,
): SearchAnswer | undefined {
  return useInfiniteQuery({ ...resultsOptions(query, group), enabled: false }).data?.pages[0];
}

/** `answer` is the first page, which says how the search was read. */
export type Search = { results: PagedQuery<Found>; answer: SearchAnswer | undefined };

export function useSearch(query: SearchQuery, group: SearchGroup | null): Search {
  const options = resultsOptions(query, group);
  useRefreshOnReturn(options.queryKey);
  return {
    results: useInfiniteQuery({ ...options, select: joinPages }),
    answer: useInfiniteQuery(options).data?.pages[0],
  };
}

/** Null asks for nothing. */
export function useSetAside(request: FollowUp | null): UseQueryResult<SetAside> {
  const queryKey = searchKeys.setAside(request);
  useRefreshOnReturn(queryKey);
  return useQuery({
    queryKey,
    queryFn: request ? () => ask(getSetAside, request) : skipToken,
    ...NOT_KEPT,
  });
}

/** The results that need a label check. Their pages are read only once they are `wanted`. */
export function useDoubtful(request: FollowUp, wanted: boolean): PagedQuery<Doubtful> {
  const queryKey = searchKeys.doubtful(request);
  useRefreshOnReturn(queryKey);
  return usePagedQuery({
    queryKey,
    fetchPage: (cursor) => ask(searchDoubtful, { ...request, cursor }),
    enabled: wanted,
    ...NOT_KEPT,
  });
}

export function useSuggestions(query: SearchQuery): Suggestion[] {
  const { data = [] } = useQuery({
    queryKey: searchKeys.suggestions(query),
    queryFn: () => ask(suggestSearches, query),
    placeholderData: keepPreviousData,
    ...NOT_KEPT,
  });
  return data;
}

export function useTrends(query: SearchQuery): UseQueryResult<Fetched<Trends>> {
  const queryKey = searchKeys.trends(query);
  useRefreshOnReturn(queryKey);
  return useQuery({ queryKey, queryFn: () => fetched(ask(getTrends, query)), ...NOT_KEPT });
}
