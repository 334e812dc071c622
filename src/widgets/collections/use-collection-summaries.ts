import { countByShelf, coverPaths, type Collection } from '@cooking/core/cookbook';
import { useMemo } from 'react';
import { useCollections, useFromCookbook } from '@/entities/cookbook';

type ShelfSummary = { count: number; coverPath: string | null };
export type CollectionSummary = Collection & ShelfSummary;

export function useShelfSummaries(): (shelfId: string) => ShelfSummary {
  const items = useFromCookbook((cookbook) => cookbook.items);
  const collections = useFromCookbook((cookbook) => cookbook.collections);
  return useMemo(() => {
    const counts = countByShelf(items.values());
    const covers = coverPaths({ items, collections });
    return (id) => ({ count: counts.get(id) ?? 0, coverPath: covers.get(id) ?? null });
  }, [items, collections]);
}

export function useCollectionSummaries(): CollectionSummary[] {
  const collections = useCollections();
  const summaryOf = useShelfSummaries();
  return useMemo(
    () => collections.map((collection) => ({ ...collection, ...summaryOf(collection.id) })),
    [collections, summaryOf],
  );
}
