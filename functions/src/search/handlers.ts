import {
  answerDoubtful,
  answerSearch,
  answerSetAside,
  answerSuggestions,
  answerTrends,
  type Sight,
} from '@cooking/core/catalogue';
import type { Page } from '@cooking/core/contract';
import type {
  Doubtful,
  DoubtfulRequest,
  FollowUp,
  SearchAnswer,
  SearchQuery,
  SearchRequest,
  SetAside,
  Suggestion,
  Trends,
} from '@cooking/core/search';
import { avoidingBoth, avoidListOf, NO_LISTS, searchListsSchema } from '@cooking/core/search-lists';
import { loadOne } from '../shared/documents';
import type { Caller } from '../shared/serve';
import { openSight } from './open-sight';

/** The stored avoid list always applies, even from a device that has not heard of it yet. */
async function prepare(query: SearchQuery, caller: Caller): Promise<[Sight, SearchQuery]> {
  const [sight, lists] = await Promise.all([
    openSight(caller),
    loadOne('searchLists', searchListsSchema, caller.userId),
  ]);
  return [sight, { ...query, avoid: avoidingBoth(query.avoid, avoidListOf(lists ?? NO_LISTS)) }];
}

export async function handleSearch(request: SearchRequest, caller: Caller): Promise<SearchAnswer> {
  const [sight, query] = await prepare(request.query, caller);
  return answerSearch(sight, { ...request, query });
}

export async function handleSetAside(request: FollowUp, caller: Caller): Promise<SetAside> {
  const [sight, query] = await prepare(request.query, caller);
  return answerSetAside(sight, { ...request, query });
}

export async function handleDoubtful(
  request: DoubtfulRequest,
  caller: Caller,
): Promise<Page<Doubtful>> {
  const [sight, query] = await prepare(request.query, caller);
  return answerDoubtful(sight, { ...request, query });
}

export async function handleSuggest(query: SearchQuery, caller: Caller): Promise<Suggestion[]> {
  return answerSuggestions(...(await prepare(query, caller)));
}

export async function handleTrends(query: SearchQuery, caller: Caller): Promise<Trends> {
  return answerTrends(...(await prepare(query, caller)), caller.now);
}
