import { searchCatalogue } from '@cooking/core/search';
import type { SearchAnswer, SearchGroup, SearchQuery, SearchRequest } from '@cooking/core/search';
import { searchListKeys } from '@/entities/search-lists';
import { call } from '@/modules/firebase';
import { fetched, type Fetched } from '@/shared/query';

// Each answer is kept under its own query, so a slow one never replaces a newer one.
export const searchKeys = {
  results: (query: SearchQuery, group: SearchGroup | null): unknown[] => [
    ...searchListKeys.filtered,
    'results',
    group,
    query,
  ],
  suggestions: (query: SearchQuery): unknown[] => [
    ...searchListKeys.filtered,
    'suggestions',
    query,
  ],
  trends: (query: SearchQuery): unknown[] => [...searchListKeys.filtered, 'trends', query],
};

export function fetchResults(request: SearchRequest): Promise<Fetched<SearchAnswer>> {
  return fetched(call(searchCatalogue, request));
}
