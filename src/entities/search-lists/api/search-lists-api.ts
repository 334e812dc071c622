import { DOCUMENT_VERSION } from '@cooking/core/contract';
import { recipeSchema, type Recipe } from '@cooking/core/recipe';
import { NO_LISTS, searchListsSchema } from '@cooking/core/search-lists';
import type { ListChange, ListName, SearchLists } from '@cooking/core/search-lists';
import { randomUUID } from 'expo-crypto';
import { readDocument } from '@/modules/firebase';
import { wish } from '@/modules/outbox';
import { translate, type TextKey } from '@/shared/i18n';

export const searchListKeys = {
  mine: ['search-lists', 'mine'],
  recipeToCheck: (id: string): string[] => ['search-lists', 'recipe', id],
  /** The start of the key of every answer that the stored avoid list filters. */
  filtered: ['search'],
};

export const LIST_LANE = 'search-lists';

const LIST_TITLES: Record<ListName, TextKey> = {
  pantry: 'search.pantry',
  avoidedFoods: 'search.avoidList',
  avoidedAllergens: 'search.avoidList',
  keptDiets: 'search.avoidList',
  saved: 'search.saved',
  recent: 'search.recent',
};

export async function fetchLists(uid: string): Promise<SearchLists> {
  return (await readDocument(`searchLists/${uid}`, searchListsSchema)) ?? NO_LISTS;
}

export function fetchRecipeToCheck(id: string): Promise<Recipe | null> {
  return readDocument(`recipes/${id}`, recipeSchema);
}

/** Items are added and dropped one by one, so that two devices never undo each other's. */
export function wishListChange(uid: string, change: ListChange): void {
  const items = { [change.list]: change.items };
  const data = { v: DOCUMENT_VERSION };
  const writes = {
    include: { data, add: items },
    exclude: { data, drop: items },
    replace: { data: { ...data, ...items } },
  };
  const title = LIST_TITLES[change.list];
  void wish({
    key: `${LIST_LANE}/${change.type === 'replace' ? change.list : randomUUID()}`,
    lane: LIST_LANE,
    value: change,
    what: translate(title),
    steps: [{ type: 'merge', path: `searchLists/${uid}`, ...writes[change.type] }],
    refresh: [
      searchListKeys.mine,
      ...(title === 'search.avoidList' ? [searchListKeys.filtered] : []),
    ],
  });
}
