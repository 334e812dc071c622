import { listFollows, type FollowSide, type ListedPerson } from '@cooking/core/relation';
import { useMyId } from '@/entities/session';
import { call } from '@/modules/firebase';
import { useWish } from '@/modules/outbox';
import { usePagedQuery, type Fetched, type PagedQuery } from '@/shared/query';
import { FOLLOW_WISH, relationKeys, wishFollow } from '../api/relation-api';

export type Follow = {
  followed: boolean;
  /** Whether the server has the follow too, and so shows me what followers may see. */
  confirmed: boolean;
  setFollowed: (followed: boolean) => void;
};

export function useFollow(person: Fetched<ListedPerson>): Follow {
  const myId = useMyId();
  const wished = useWish<boolean>(FOLLOW_WISH + person.id, person.fetchedAt);
  const followed = wished?.value ?? person.followed;
  return {
    followed,
    confirmed: followed && wished?.outcome.state !== 'waiting',
    setFollowed: (next) => wishFollow(myId, person, next),
  };
}

export function useFollowList(userId: string, side: FollowSide): PagedQuery<ListedPerson> {
  return usePagedQuery({
    queryKey: relationKeys.follows(userId, side),
    fetchPage: (cursor) => call(listFollows, { userId, side, cursor }),
    staleTime: 0,
  });
}
