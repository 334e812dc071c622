import { z } from 'zod';
import { REACTIONS, reactionSchema, type Reaction } from './reaction';

export const reactionCountsSchema = z.record(z.string(), z.int());
export type ReactionCounts = z.infer<typeof reactionCountsSchema>;

/**
 * The viewer's own like and reaction, apart from everyone else's. Adding the two gives the right
 * count whether or not the server has counted the viewer yet.
 */
export const tallySchema = z.object({
  liked: z.boolean(),
  otherLikes: z.int(),
  reaction: reactionSchema.nullable(),
  otherReactions: reactionCountsSchema,
});
export type Tally = z.infer<typeof tallySchema>;

export const EMPTY_TALLY: Tally = {
  liked: false,
  otherLikes: 0,
  reaction: null,
  otherReactions: {},
};

export type Counters = { likeCount: number; reactionCounts: ReactionCounts };
export type OwnChoices = Pick<Tally, 'liked' | 'reaction'>;

/** `counted` is what the counters include of the viewer, which lags behind their choices. */
export function tallyOf(counters: Counters, own: OwnChoices, counted: OwnChoices = own): Tally {
  const others = (count = 0, includesViewer: boolean): number =>
    Math.max(0, count - Number(includesViewer));
  const otherReactions = REACTIONS.map(
    (id) => [id, others(counters.reactionCounts[id], counted.reaction === id)] as const,
  );
  return {
    liked: own.liked,
    otherLikes: others(counters.likeCount, counted.liked),
    reaction: own.reaction,
    otherReactions: Object.fromEntries(otherReactions.filter(([, count]) => count > 0)),
  };
}

export function likeCountOf({ liked, otherLikes }: Tally): number {
  return otherLikes + Number(liked);
}

/** How many chose one reaction or, without one, any. */
export function reactionCountOf(tally: Tally, reaction?: Reaction): number {
  if (!reaction) return REACTIONS.reduce((sum, id) => sum + reactionCountOf(tally, id), 0);
  return (tally.otherReactions[reaction] ?? 0) + Number(tally.reaction === reaction);
}

/** Those that anyone chose, the most chosen first. */
export function chosenReactions(tally: Tally): Reaction[] {
  return REACTIONS.filter((reaction) => reactionCountOf(tally, reaction) > 0).sort(
    (first, second) => reactionCountOf(tally, second) - reactionCountOf(tally, first),
  );
}
