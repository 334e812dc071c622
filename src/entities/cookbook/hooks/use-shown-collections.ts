import { idSchema, Refusal } from '@cooking/core/contract';
import { getCollection, listCollection, listShownCollections } from '@cooking/core/cookbook';
import type { CollectionView, Face, ShownCollection } from '@cooking/core/cookbook';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { call } from '@/modules/firebase';
import { usePagedQuery, type PagedQuery } from '@/shared/query';

const collectionKeys = {
  shownBy: (ownerId: string): string[] => ['collection', 'shown', ownerId],
  one: (id: string): string[] => ['collection', 'one', id],
  faces: (id: string): string[] => ['collection', 'faces', id],
};

export function useShownCollections(ownerId: string): PagedQuery<ShownCollection> {
  return usePagedQuery({
    queryKey: collectionKeys.shownBy(ownerId),
    fetchPage: (cursor) => call(listShownCollections, { ownerId, cursor }),
    staleTime: 0,
  });
}

export function useCollectionView(id: string): UseQueryResult<CollectionView> {
  return useQuery({
    queryKey: collectionKeys.one(id),
    queryFn: async () => {
      if (!idSchema.safeParse(id).success) throw new Refusal('unavailable');
      return call(getCollection, { id });
    },
    staleTime: 0,
  });
}

export function useCollectionFaces(id: string): PagedQuery<Face> {
  return usePagedQuery({
    queryKey: collectionKeys.faces(id),
    fetchPage: (cursor) => call(listCollection, { id, cursor }),
    staleTime: 0,
  });
}
