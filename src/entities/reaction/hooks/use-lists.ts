import type { PostCard } from '@cooking/core/post';
import { listLikedPosts, listReactors } from '@cooking/core/reaction';
import type { ReactorGroup, Target } from '@cooking/core/reaction';
import type { ListedPerson } from '@cooking/core/relation';
import { call } from '@/modules/firebase';
import { outdates, useEntries } from '@/modules/outbox';
import { keptOnDevice, usePagedQuery, type Fetched, type PagedQuery } from '@/shared/query';
import { LIKE_WISH, reactionKeys, type LikeWish } from '../api/reaction-api';

export function useReactors(target: Target, group: ReactorGroup): PagedQuery<ListedPerson> {
  return usePagedQuery({
    queryKey: reactionKeys.reactors(target, group),
    fetchPage: (cursor) => call(listReactors, { ...target, group, cursor }),
    staleTime: 0,
  });
}

export function useLikedPosts(): PagedQuery<PostCard> {
  return usePagedQuery({
    queryKey: reactionKeys.liked,
    fetchPage: (cursor) => call(listLikedPosts, { cursor }),
    staleTime: 0,
    ...keptOnDevice,
  });
}

/** Lets the list drop a post the moment I unlike it, offline too. */
export function useStillLiked(): (post: Fetched<{ id: string }>) => boolean {
  const wishes = useEntries<LikeWish>(({ key }) => key.startsWith(LIKE_WISH));
  return ({ id, fetchedAt }) =>
    wishes.find((entry) => entry.key === LIKE_WISH + id && outdates(entry, fetchedAt))?.value
      .liked ?? true;
}
