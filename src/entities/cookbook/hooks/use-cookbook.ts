import { orderedCollections, type Collection, type Item } from '@cooking/core/cookbook';
import { useEffect, useMemo } from 'react';
import { useMyId } from '@/entities/session';
import type { Loadable } from '@/shared/components';
import { useCookbookStore, type CookbookState } from '../store/cookbook-store';
import { openCookbook, syncCookbookOf } from '../store/open-cookbook';

export function useFromCookbook<Value>(select: (state: CookbookState) => Value): Value {
  const uid = useMyId();
  useEffect(() => void openCookbook(uid), [uid]);
  return useCookbookStore(select);
}

export type ItemsQuery = Loadable<ReadonlyMap<string, Item>> &
  Pick<CookbookState, 'loaded' | 'complete'>;

/** Every item by id, unsaved ones included. */
export function useItems(): ItemsQuery {
  const uid = useMyId();
  const items = useFromCookbook((state) => state.items);
  const loaded = useCookbookStore((state) => state.loaded);
  const complete = useCookbookStore((state) => state.complete);
  const error = useCookbookStore((state) => state.error);
  return {
    data: complete || items.size > 0 ? items : undefined,
    loaded,
    complete,
    error,
    // A failure comes back as `error`.
    refetch: () => syncCookbookOf(uid).catch(() => undefined),
  };
}

/** Undefined unless it is in my cookbook. */
export function useSavedItem(id: string): Item | undefined {
  return useFromCookbook(({ items }) => (items.get(id)?.saved ? items.get(id) : undefined));
}

export function useUsualServings(id: string): number | null {
  return useSavedItem(id)?.usualServings ?? null;
}

/** In my order. */
export function useCollections(): Collection[] {
  const collections = useFromCookbook((state) => state.collections);
  return useMemo(() => orderedCollections(collections.values()), [collections]);
}
