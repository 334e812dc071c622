import { z } from 'zod';
import { whenUnknown } from '../contract';
import { fold, requiredText } from '../text';
import { maySee, VISIBILITIES, type Standing } from '../visibility';
import { COMMENT_LIMITS } from './comment';

export const COMMENT_AUDIENCES = [...VISIBILITIES, 'nobody'] as const;

/** `commentSettings/{uid}`: they hold for all of a creator's posts. */
export const commentSettingsSchema = z.object({
  audience: whenUnknown(z.enum(COMMENT_AUDIENCES), 'friends'),
  filteredWords: z
    .array(requiredText(COMMENT_LIMITS.filteredWord))
    .max(COMMENT_LIMITS.filteredWords, `too-many:${COMMENT_LIMITS.filteredWords}`),
});
export type CommentSettings = z.infer<typeof commentSettingsSchema>;

export const STARTING_COMMENT_SETTINGS: CommentSettings = {
  audience: 'everyone',
  filteredWords: [],
};

/** Adds words that were typed with commas between them, leaving out those already there. */
export function withFilteredWords(words: readonly string[], typed: string): string[] {
  const all = [...words, ...typed.split(/[,،，\n]/).map((word) => word.trim())];
  const byFolded = new Map(all.map((word) => [fold(word), word]));
  byFolded.delete('');
  return [...byFolded.values()];
}

export const closureSchema = whenUnknown(z.enum(['off', 'followers', 'friends']), 'off');
export type Closure = z.infer<typeof closureSchema>;

/** Why someone who may see a post may not comment on it, or null if they may. */
export function closureFor(
  standing: Standing,
  commentsOn: boolean,
  audience: CommentSettings['audience'],
): Closure | null {
  if (!commentsOn) return 'off';
  if (standing.self || audience === 'everyone') return null;
  if (audience === 'nobody') return 'off';
  return maySee(standing, { visibility: audience }, 0) ? null : audience;
}

const MINUTE_MS = 60_000;

/** The times of a person's comments in the last minute with this one, or null if it must wait. */
export function paceWith(times: readonly number[], now: number): number[] | null {
  const recent = times.filter((time) => time > now - MINUTE_MS);
  return recent.length < COMMENT_LIMITS.aMinute ? [...recent, now] : null;
}
