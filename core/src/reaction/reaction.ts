import { z } from 'zod';
import { idSchema, pairId } from '../contract';

export const REACTIONS = ['yum', 'love', 'fire', 'bravo', 'wow', 'haha'] as const;
export const reactionSchema = z.enum(REACTIONS);
export type Reaction = z.infer<typeof reactionSchema>;

export const REACTION_EMOJI: Record<Reaction, string> = {
  yum: '😋',
  love: '❤️',
  fire: '🔥',
  bravo: '👏',
  wow: '😮',
  haha: '😂',
};

/** Keyboards write some emoji both with and without the mark that asks for colour. */
export function spellingsOf(reaction: Reaction): string[] {
  const emoji = REACTION_EMOJI[reaction];
  return [...new Set([emoji, emoji.replace('\ufe0f', '')])];
}

export function reactionOf(emoji: string | undefined): Reaction | null {
  return REACTIONS.find((reaction) => spellingsOf(reaction).includes(emoji ?? '')) ?? null;
}

/** What is liked or reacted to: a post, or one of its comments. */
export const targetSchema = z.object({ postId: idSchema, commentId: idSchema.nullable() });
export type Target = z.infer<typeof targetSchema>;

export function targetKey({ postId, commentId }: Target): string {
  return commentId === null ? postId : pairId(postId, commentId);
}

/** A person's like and reaction both have this id, so there is at most one of each. */
export function reactorId(userId: string, target: Target): string {
  return pairId(userId, targetKey(target));
}
