import { z } from 'zod';
import { requiredText } from '../text';

export const DECOR_LIMITS = { texts: 60, text: 120 } as const;

export const OVERLAYS = ['frame', 'sparkles', 'flames'] as const;
export type Overlay = (typeof OVERLAYS)[number];

export const TEXT_PLACES = ['top', 'middle', 'bottom'] as const;

const secondSchema = z.number().min(0).max(86_400);

export const postTextSchema = z.object({
  text: requiredText(DECOR_LIMITS.text),
  place: z.enum(TEXT_PLACES),
  /** When a caption shows. Text without one shows throughout. */
  span: z.object({ fromSec: secondSchema, toSec: secondSchema }).nullable(),
});
export type PostText = z.infer<typeof postTextSchema>;

/** What the player draws over the media. It stays data, so it is sharp and can be read aloud. */
export const decorSchema = z.object({
  overlay: z.enum(OVERLAYS).nullable(),
  texts: z.array(postTextSchema).max(DECOR_LIMITS.texts),
});
export type Decor = z.infer<typeof decorSchema>;

export const UNDECORATED = { decor: null } as const;

export function textsAt(texts: readonly PostText[], sec: number): PostText[] {
  return texts.filter(({ span }) => span === null || (span.fromSec <= sec && sec < span.toSec));
}
