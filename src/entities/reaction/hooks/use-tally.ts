import { EMPTY_TALLY, getPostTally, tallyOf, targetKey } from '@cooking/core/reaction';
import type { Counters, Reaction, Tally, Target } from '@cooking/core/reaction';
import { useQuery } from '@tanstack/react-query';
import { useMyId } from '@/entities/session';
import { call } from '@/modules/firebase';
import { useWish } from '@/modules/outbox';
import { fetched } from '@/shared/query';
import { useCatchUp } from '@/shared/query/use-catch-up';
import {
  LIKE_WISH,
  REACTION_WISH,
  reactionKeys,
  wishLike,
  wishReaction,
} from '../api/reaction-api';
import type { LikeWish, ReactionWish } from '../api/reaction-api';

export type Reacting = {
  target: Target;
  tally: Tally;
  setLiked: (liked: boolean) => void;
  setReaction: (reaction: Reaction | null) => void;
};

/** A tally that was asked for at `fetchedAt`, with whatever I have chosen since. */
export function useReacting(target: Target, known: Tally, fetchedAt: number): Reacting {
  const myId = useMyId();
  const like = useWish<LikeWish>(LIKE_WISH + targetKey(target), fetchedAt);
  const reacted = useWish<ReactionWish>(REACTION_WISH + targetKey(target), fetchedAt);
  const tally = { ...known, ...like?.value, ...reacted?.value };
  const { otherLikes, otherReactions } = tally;
  return {
    target,
    tally,
    setLiked: (liked) => wishLike(myId, target, { liked, otherLikes }),
    setReaction: (reaction) => wishReaction(myId, target, { reaction, otherReactions }),
  };
}

export type CountedPost = Counters & {
  id: string;
  /** When a listener last heard the counters. */
  countsAt?: number;
  /** A feed may give it with the post, as it was at `fetchedAt`. */
  tally?: Tally | null;
  fetchedAt?: number;
};

export function usePostReacting({ countsAt = 0, ...post }: CountedPost): Reacting {
  const target = { postId: post.id, commentId: null };
  const like = useWish<LikeWish>(LIKE_WISH + post.id, 0);
  const reacted = useWish<ReactionWish>(REACTION_WISH + post.id, 0);
  // Once I have tapped here, a post's counters do not say whether they include me: only the
  // server's tally does. Until then they can be shown as they come, at no cost.
  const hasTapped = Boolean(like ?? reacted);
  const given = post.tally ? { ...post.tally, fetchedAt: post.fetchedAt ?? 0 } : undefined;
  const query = useQuery({
    queryKey: reactionKeys.tally(target),
    queryFn: () => fetched(call(getPostTally, { postId: post.id })),
    staleTime: 0,
    initialData: given,
    refetchOnMount: ({ state }) => hasTapped || state.data?.fetchedAt !== given?.fetchedAt,
  });
  const { data } = query;
  const isBehind = data !== undefined && countsAt > data.fetchedAt;
  useCatchUp(query, hasTapped && isBehind);
  // Without a tally, as offline, an old tap still says what I chose, but its count is out of date.
  const own = data ?? { ...EMPTY_TALLY, ...like?.value, ...reacted?.value };
  const known = data && (hasTapped || !isBehind) ? data : tallyOf(post, own);
  return useReacting(target, known, data?.fetchedAt ?? countsAt);
}
