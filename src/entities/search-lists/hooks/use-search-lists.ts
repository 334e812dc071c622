import type { Recipe } from '@cooking/core/recipe';
import { avoidListOf, NO_LISTS, withChange } from '@cooking/core/search-lists';
import type { AvoidList, ListChange, SearchLists } from '@cooking/core/search-lists';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useMyId } from '@/entities/session';
import { outdates, useEntries } from '@/modules/outbox';
import type { Loadable } from '@/shared/components';
import { fetched, keptOnDevice, useRefreshOnReturn } from '@/shared/query';
import {
  fetchLists,
  fetchRecipeToCheck,
  LIST_LANE,
  searchListKeys,
  wishListChange,
} from '../api/search-lists-api';

/** My pantry, avoid list and past searches, with the changes that are still on their way. */
export function useSearchLists(): Loadable<SearchLists> {
  const myId = useMyId();
  const {
    data: stored,
    error,
    refetch,
  } = useQuery({
    queryKey: searchListKeys.mine,
    queryFn: () => fetched(fetchLists(myId)),
    ...keptOnDevice,
  });
  useRefreshOnReturn(searchListKeys.mine);
  const wishes = useEntries<ListChange>(
    (entry) => entry.lane === LIST_LANE && outdates(entry, stored?.fetchedAt ?? 0),
  );
  const data = useMemo(
    () => stored && wishes.map(({ value }) => value).reduce<SearchLists>(withChange, stored),
    [stored, wishes],
  );
  return { data, error, refetch };
}

export function useAvoidList(): AvoidList {
  const lists = useSearchLists().data ?? NO_LISTS;
  return useMemo(() => avoidListOf(lists), [lists]);
}

type ChangeList = (list: ListChange['list'], type: ListChange['type'], items: string[]) => void;

export function useChangeList(): ChangeList {
  const myId = useMyId();
  return (list, type, items) => wishListChange(myId, { list, type, items });
}

/** Not kept on the device, where a long scroll would crowd out what the person did open. */
export function useRecipeToCheck(id: string): UseQueryResult<Recipe | null> {
  return useQuery({
    queryKey: searchListKeys.recipeToCheck(id),
    queryFn: () => fetchRecipeToCheck(id),
  });
}
