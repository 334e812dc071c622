import { isOnShelf, SHELVES, type Face, type Item } from '@cooking/core/cookbook';
import type { ItemDocument } from '@cooking/core/cookbook-search';
import { searchAll, searchQuerySchema } from '@cooking/core/search';
import type { FullResult, SearchQuery } from '@cooking/core/search';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo } from 'react';
import { useFromCookbook } from '@/entities/cookbook';
import { useMyId } from '@/entities/session';
import { updateFinder, useFinder } from '../store/finder-store';

/** With nothing asked yet, the index waits until the screen has drawn. */
const WARM_UP_MS = 600;

/** Each list of items is in step with its documents. */
export type FoundInCookbook = FullResult<ItemDocument> & {
  items: Item[];
  doubtfulItems: Item[];
  heldBackItem: Item | undefined;
};

export type CookbookSearch = {
  /** Null with no query, or one that is past a limit. */
  found: FoundInCookbook | null;
  /** False while results may still be missing. */
  ready: boolean;
};

/** Searches my cookbook on this device. A null query only gets the index ready. */
export function useCookbookSearch(
  query: SearchQuery | null,
  shelfId: string = SHELVES.all,
  limit = Infinity,
): CookbookSearch {
  const uid = useMyId();
  const focused = useIsFocused();
  const items = useFromCookbook((cookbook) => cookbook.items);
  const collections = useFromCookbook((cookbook) => cookbook.collections);
  const finder = useFinder();
  const asked = query !== null;

  useEffect(() => {
    if (!focused) return;
    const timer = setTimeout(() => updateFinder(uid), asked ? 0 : WARM_UP_MS);
    return () => clearTimeout(timer);
  }, [uid, focused, asked, items, collections]);

  const found = useMemo(() => {
    if (!query || !searchQuerySchema.safeParse(query).success) return null;
    const onShelf = ({ id }: ItemDocument): boolean => {
      const item = items.get(id);
      return item !== undefined && isOnShelf(item, shelfId);
    };
    const result = searchAll(finder.index, query, onShelf, limit);
    const itemsOf = (documents: ItemDocument[]): Item[] =>
      documents.flatMap(({ id }) => items.get(id) ?? []);
    return {
      ...result,
      items: itemsOf(result.documents),
      doubtfulItems: itemsOf(result.doubtful),
      heldBackItem: result.heldBack && items.get(result.heldBack.id),
    };
  }, [finder, query, items, shelfId, limit]);

  return { found, ready: finder.ready };
}

/** A card's time. Only the index has read the steps, which may contradict the stated total. */
export function useBelievedMinutes(face: Face | null): number | null {
  return useFinder(({ index }) => face && (index.get(face.kind, face.id) ?? face).minutes);
}
