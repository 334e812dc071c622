import { z } from 'zod';
import { idSchema, timeSchema, whenUnknown } from '../contract';
import { cuisineIdSchema } from '../cuisine';
import { dietIdSchema } from '../diet';
import { listedPersonSchema } from '../relation';
import { visibilitySchema } from '../visibility';
import { decorSchema } from './decor';

export const CAPTION_LIMIT = 2200;
export const POST_LIMITS = { seconds: 180, clips: 10, photos: 10 } as const;

export const REMIX_MODES = ['duet', 'greenscreen'] as const;
export const remixModeSchema = z.enum(REMIX_MODES);
export type RemixMode = z.infer<typeof remixModeSchema>;

export const CONTENT_KINDS = ['recipe', 'tutorial', 'review', 'eating-show', 'asmr'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

/** `posts/{id}`. A post with a duration holds one video; any other holds pictures. */
export const postSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  type: z.enum(['video', 'photo', 'story', 'recipe']),
  kind: whenUnknown(z.enum(CONTENT_KINDS), 'recipe'),
  /** Empty on a recipe that was posted without a picture. */
  mediaPaths: z.array(z.string()),
  thumbPath: z.string().nullable(),
  durationSec: z.number().nullable(),
  /** Width ÷ height of the media, so that a page is laid out before it loads. */
  aspectRatio: z.number().nullable(),
  decor: decorSchema.nullable().default(null),
  caption: z.string(),
  hashtags: z.array(z.string()),
  cuisine: cuisineIdSchema.nullable(),
  diets: z.array(dietIdSchema),
  /** What the recipe chip shows; the server keeps it in step with the recipe. */
  recipe: z
    .object({ id: idSchema, title: z.string(), totalMinutes: z.int().nullable() })
    .nullable(),
  hasRecipe: z.boolean(),
  visibility: whenUnknown(visibilitySchema, 'friends'),
  commentsOn: z.boolean(),
  allowRemix: z.boolean(),
  remixOfId: idSchema.nullable(),
  remixMode: remixModeSchema.nullable(),
  status: z.enum(['uploading', 'processing', 'published', 'failed', 'removed']),
  expiresAt: timeSchema.nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
  shareCount: z.int(),
  saveCount: z.int(),
  /** How many chose each reaction, by the reaction's id. */
  reactionCounts: z.record(z.string(), z.int()),
  viewCount: z.int(),
  createdAt: timeSchema,
});
export type Post = z.infer<typeof postSchema>;

/** A post with its author, as lists that mix authors give it. */
export const postCardSchema = postSchema.extend({ author: listedPersonSchema });
export type PostCard = z.infer<typeof postCardSchema>;

export function videoPathOf(post: Pick<Post, 'durationSec' | 'mediaPaths'>): string | null {
  return post.durationSec === null ? null : (post.mediaPaths[0] ?? null);
}

/** A post with what only ranking reads: how many people watched it to the end. */
export const storedPostSchema = postSchema.extend({ completionCount: z.int() });
export type StoredPost = z.infer<typeof storedPostSchema>;

/** Whether feeds, search, grids and the author's count include it. Stories have their own rings. */
export function isListed(post: Pick<Post, 'status' | 'expiresAt'>): boolean {
  return post.status === 'published' && post.expiresAt === null;
}
