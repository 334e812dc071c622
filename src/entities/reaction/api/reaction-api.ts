import { DOCUMENT_VERSION } from '@cooking/core/contract';
import { REACTION_EMOJI, reactorId, targetKey } from '@cooking/core/reaction';
import type { Tally, Target } from '@cooking/core/reaction';
import { wish, type Step } from '@/modules/outbox';
import { translate } from '@/shared/i18n';

export const reactionKeys = {
  of: (target: Target): string[] => ['reaction', targetKey(target)],
  tally: (target: Target): string[] => [...reactionKeys.of(target), 'tally'],
  reactors: (target: Target, group: string): string[] => [...reactionKeys.of(target), group],
  liked: ['liked'],
};

export const LIKE_WISH = 'like/';
export const REACTION_WISH = 'reaction/';

// A wish keeps the others' count that it was made against, so that every screen shows one number
// until the server has been asked again.
export type LikeWish = Pick<Tally, 'liked' | 'otherLikes'>;
export type ReactionWish = Pick<Tally, 'reaction' | 'otherReactions'>;

function choiceStep(name: string, userId: string, target: Target, fields: object | null): Step {
  const path = `${name}/${reactorId(userId, target)}`;
  if (!fields) return { type: 'delete', path };
  const data = { v: DOCUMENT_VERSION, userId, ...target, ...fields };
  return { type: 'set', path, data, stamp: ['createdAt'] };
}

export function wishLike(myId: string, target: Target, value: LikeWish): void {
  void wish({
    key: LIKE_WISH + targetKey(target),
    value,
    what: translate('reaction.like'),
    steps: [choiceStep('likes', myId, target, value.liked ? {} : null)],
    refresh: [reactionKeys.of(target), reactionKeys.liked],
  });
}

export function wishReaction(myId: string, target: Target, value: ReactionWish): void {
  const fields = value.reaction && { emoji: REACTION_EMOJI[value.reaction] };
  void wish({
    key: REACTION_WISH + targetKey(target),
    value,
    what: translate('reaction.reaction'),
    steps: [choiceStep('reactions', myId, target, fields)],
    refresh: [reactionKeys.of(target)],
  });
}
