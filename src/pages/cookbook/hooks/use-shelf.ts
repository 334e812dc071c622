import { countByShelf, isOnShelf, SHELVES, sortItems } from '@cooking/core/cookbook';
import type { Collection, CookbookSort, Item } from '@cooking/core/cookbook';
import { chosenFilters, searchQuerySchema } from '@cooking/core/search';
import type { Correction, SearchQuery } from '@cooking/core/search';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useCollections, useItems, type ItemsQuery } from '@/entities/cookbook';
import { useCookbookSearch, type FoundInCookbook } from '@/entities/cookbook-search';
import { useAvoidList } from '@/entities/search-lists';
import { useLanguage } from '@/shared/i18n';
import { useSettled } from '@/shared/query/use-settled';
import { useDoubtfulSection, type DoubtfulSection } from '@/widgets/food-findings';

const TYPING_PAUSE_MS = 400;
/** More than any screen shows at once. */
const FOUND_WHILE_TYPING = 24;

export const NO_QUERY = searchQuerySchema.parse({});

export type Shelf = {
  cookbook: ItemsQuery;
  id: string;
  /** Absent on the shelves that every cookbook has. */
  collection?: Collection;
  open: (id: string) => void;
  counts: ReadonlyMap<string, number>;
  query: SearchQuery;
  setQuery: (query: SearchQuery) => void;
  setText: (text: string) => void;
  searching: boolean;
  /** False while a search may still miss something. */
  searched: boolean;
  correction: Correction | null;
  /** Null unless `searching`. */
  found: FoundInCookbook | null;
  section: DoubtfulSection | null;
  /** A search keeps to my avoid list unless I lift it, since I may be cooking for others. */
  avoiding: boolean;
  setAvoiding: (avoiding: boolean) => void;
  sort: CookbookSort | 'match';
  setSort: (sort: CookbookSort | 'match') => void;
  typing: boolean;
  /** What is on the shelf and matches, in order. While `typing`, it may be only the first few. */
  items: Item[];
};

/** The part of my cookbook that the screen shows: one shelf, searched and sorted. */
export function useShelf(firstId: string, selecting: boolean): Shelf {
  const cookbook = useItems();
  const language = useLanguage();
  const [chosenId, open] = useState(firstId);
  const [typed, setQuery] = useState(NO_QUERY);
  const [chosenSort, setSort] = useState<Shelf['sort']>('match');
  const myAvoidList = useAvoidList();
  const [avoiding, setAvoiding] = useState(true);
  const avoid = avoiding ? myAvoidList : NO_QUERY.avoid;
  const setText = useCallback((text: string) => {
    open((shown) => (shown === SHELVES.removed ? SHELVES.all : shown));
    setQuery((before) => ({ ...before, text, correctTypos: true }));
  }, []);

  const order = chosenSort === 'match' ? 'saved' : chosenSort;
  const sorted = useMemo(
    () => sortItems(cookbook.data?.values() ?? [], order),
    [cookbook.data, order],
  );
  const counts = useMemo(() => countByShelf(sorted), [sorted]);
  const collection = useCollections().find((one) => one.id === chosenId);
  const isFixed = Object.values<string>(SHELVES).includes(chosenId);
  const id = collection || (isFixed && counts.has(chosenId)) ? chosenId : SHELVES.all;

  const query = useMemo(() => ({ ...typed, language, avoid }), [typed, language, avoid]);
  const hasText = query.text.trim() !== '';
  const searching = id !== SHELVES.removed && (hasText || chosenFilters(query).length > 0);
  const sort = hasText ? chosenSort : order;
  // Deferred, so that the next key need not wait for the whole list to be drawn.
  const pausedAt = useDeferredValue(useSettled(query.text, TYPING_PAUSE_MS));
  // "Select all" must never meet a list that is cut short.
  const typing = pausedAt !== query.text && !selecting;
  const limit = typing && sort === 'match' ? FOUND_WHILE_TYPING : Infinity;
  const { found, ready } = useCookbookSearch(searching ? query : null, id, limit);
  const section = useDoubtfulSection(
    typed,
    found
      ? { count: found.doubtful.length, more: !ready, avoidedInDoubt: found.avoidedInDoubt }
      : undefined,
  );

  const items = useMemo(() => {
    if (!found) return sorted.filter((item) => isOnShelf(item, id));
    if (sort === 'match') return found.items;
    const matches = new Set(found.items);
    return sorted.filter((item) => matches.has(item));
  }, [sorted, found, sort, id]);

  return {
    cookbook,
    id,
    collection,
    open,
    counts,
    query,
    setQuery,
    setText,
    searching,
    searched: ready || !searching,
    correction: found?.correction ?? null,
    found,
    section,
    avoiding,
    setAvoiding,
    sort,
    setSort,
    typing,
    items,
  };
}
