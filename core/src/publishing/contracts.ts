import { z } from 'zod';
import { callable, idSchema } from '../contract';
import { mediaPathSchema } from '../media';
import { decorSchema, POST_LIMITS, postSchema, remixModeSchema, type Post } from '../post';
import { postDetailsSchema } from './details';

export type PublishingRefusalCode =
  'remix-disabled' | 'recipe-posted' | 'recipe-gone' | 'not-uploaded';

const WIDEST_RATIO = 10_000;

const isVideo = (path: string): boolean => path.endsWith('.mp4');

/** One video with its length, or some pictures. */
export const postMediaSchema = z
  .object({
    mediaPaths: z.array(mediaPathSchema).min(1).max(POST_LIMITS.photos),
    thumbPath: mediaPathSchema.refine((path) => !isVideo(path)),
    durationSec: z.number().positive().max(POST_LIMITS.seconds).nullable(),
    aspectRatio: z.number().positive().max(WIDEST_RATIO).nullable(),
  })
  .refine(({ mediaPaths, durationSec }) =>
    durationSec === null
      ? !mediaPaths.some(isVideo)
      : mediaPaths.length === 1 && mediaPaths.every(isVideo),
  );
export type PostMedia = z.infer<typeof postMediaSchema>;

export function pathsOf(media: Pick<Post, 'mediaPaths' | 'thumbPath'> | null): string[] {
  const paths = [...(media?.mediaPaths ?? []), media?.thumbPath];
  return [...new Set(paths.flatMap((path) => path ?? []))];
}

/** What this media can be posted as. The first is the usual choice. */
export function typesFor(media: PostMedia | null): [Post['type'], ...Post['type'][]] {
  if (media === null) return ['recipe'];
  return [media.durationSec === null ? 'photo' : 'video', 'story', 'recipe'];
}

const newPostSchema = z
  .object({
    id: idSchema,
    type: postSchema.shape.type,
    media: postMediaSchema.nullable(),
    decor: decorSchema,
    details: postDetailsSchema,
    remix: z.object({ postId: idSchema, mode: remixModeSchema }).nullable(),
  })
  .refine(({ type, media }) => typesFor(media).includes(type), { path: ['type'] })
  .refine(({ type, details }) => type !== 'recipe' || details.recipeId, { path: ['details'] })
  .refine(({ remix, media }) => remix === null || media?.durationSec, { path: ['remix'] });

/** Sent again with the same id, it replaces what was sent before. */
export const publishPost = callable('publishPost', newPostSchema, z.null());

/** Changes only what differs from `before`, the details as the author saw them, if that is given. */
export const editPost = callable(
  'editPost',
  z.object({ id: idSchema, details: postDetailsSchema, before: postDetailsSchema.optional() }),
  z.null(),
);

/** Its media goes with it. Its recipe stays, and becomes private. */
export const deletePost = callable('deletePost', z.object({ id: idSchema }), z.null());

export const becomeCreator = callable('becomeCreator', z.null(), z.null());
