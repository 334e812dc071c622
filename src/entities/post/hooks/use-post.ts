import { Refusal } from '@cooking/core/contract';
import type { PostCard } from '@cooking/core/post';
import { useQuery } from '@tanstack/react-query';
import { useMyId } from '@/entities/session';
import type { Loadable } from '@/shared/components';
import { fetched, type Fetched } from '@/shared/query';
import { fetchPostCard, postKeys } from '../api/post-api';
import { useStillShown } from './use-still-shown';

const GONE = new Refusal('unavailable');

export function usePost(id: string): Loadable<Fetched<PostCard>> {
  const myId = useMyId();
  const stillShown = useStillShown();
  const { data, error, refetch } = useQuery({
    queryKey: postKeys.one(id),
    queryFn: () => fetched(fetchPostCard(myId, id)),
    // An older answer would give a glimpse of a post that has since been hidden.
    gcTime: 0,
  });
  return { data, error: data && !stillShown(data) ? GONE : error, refetch };
}
