import { z } from 'zod';
import { idSchema, timeSchema } from '../contract';
import { listedPersonSchema } from '../relation';
import { requiredText } from '../text';
import { visibilitySchema } from '../visibility';

const LIVE_TITLE_LIMIT = 80;
const LIVE_TAG_LIMIT = 30;
export const MAX_LIVE_TAGS = 5;

/** How often each side tells the server that it is there, and the silence that means it is gone. */
export const HOST_BEAT_MS = 5000;
export const HOST_TIMEOUT_MS = 60_000;
export const VIEWER_BEAT_MS = 15_000;
export const VIEWER_TIMEOUT_MS = 45_000;

export type LiveRefusalCode = 'live-ended' | 'live-elsewhere' | 'no-relay' | 'slow-mode';

/** Tags as people type them: parted by spaces, commas or #, in any case. */
export function tagsOf(typed: string): string[] {
  return [...new Set(typed.toLowerCase().match(/[^\s,;،؛#]+/g))];
}

export const liveDetailsSchema = z.object({
  title: requiredText(LIVE_TITLE_LIMIT),
  tags: z.array(requiredText(LIVE_TAG_LIMIT)).max(MAX_LIVE_TAGS, `too-many:${MAX_LIVE_TAGS}`),
  visibility: visibilitySchema,
});
export type LiveDetails = z.infer<typeof liveDetailsSchema>;

/** The form has one field for all the tags, so a fault in any of them is that field's. */
export const liveFormSchema = liveDetailsSchema.extend({
  tags: z
    .string()
    .transform(tagsOf)
    .superRefine((tags, context) => {
      const fault = liveDetailsSchema.shape.tags.safeParse(tags).error?.issues[0];
      if (fault) context.addIssue(fault.message);
    }),
});

/** `lives/{id}`. It is `starting` until the host's camera is on. */
export const liveSchema = z.object({
  id: idSchema,
  hostId: idSchema,
  title: z.string(),
  tags: z.array(z.string()),
  visibility: visibilitySchema,
  state: z.enum(['starting', 'live', 'ended']),
  viewerCount: z.int(),
  startedAt: timeSchema,
  endedAt: timeSchema.nullable(),
  /** The latest battle or invitation. */
  battleId: idSchema.nullable(),
  /** Kept here so that a gift can add to the score without reading, and so locking, the battle. */
  scoring: z.object({ field: z.enum(['scoreA', 'scoreB']), until: timeSchema }).nullable(),
});
export type Live = z.infer<typeof liveSchema>;

export const liveCardSchema = liveSchema.extend({ host: listedPersonSchema });
export type LiveCard = z.infer<typeof liveCardSchema>;

/** People whom the viewer follows come first, then the most watched. */
export function byAppeal(first: LiveCard, second: LiveCard): number {
  return (
    Number(second.host.followed) - Number(first.host.followed) ||
    second.viewerCount - first.viewerCount
  );
}
