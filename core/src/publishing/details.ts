import { z } from 'zod';
import type { AccountSettings } from '../account';
import { idSchema } from '../contract';
import { cuisineIdSchema } from '../cuisine';
import { DIET_IDS, dietIdSchema } from '../diet';
import { CAPTION_LIMIT, CONTENT_KINDS, type Post } from '../post';
import { mergeMembers } from '../recipe-merge';
import { fitsLength, fold, limitedText } from '../text';
import { visibilitySchema } from '../visibility';

const HASHTAG_LIMITS = { count: 30, length: 50, typed: 2000 } as const;

const HASHTAG_IN_CAPTION = /(?:^|\s)#([\p{L}\p{N}\p{M}_]+)/gu;
const HASHTAG_WORD = /[\p{L}\p{N}\p{M}_]+/gu;

/** The tags typed in their own field, with or without #, then those in the caption. Each once. */
export function hashtagsIn({
  hashtags,
  caption,
}: Record<'hashtags' | 'caption', string>): string[] {
  const tags = new Map<string, string>();
  const inCaption = [...caption.matchAll(HASHTAG_IN_CAPTION)].map(([, tag = '']) => tag);
  for (const tag of [...(hashtags.match(HASHTAG_WORD) ?? []), ...inCaption]) {
    if (!tags.has(fold(tag))) tags.set(fold(tag), tag);
  }
  return [...tags.values()];
}

/** What an author says about a post, and may change later. The form and the server both use it. */
export const postDetailsSchema = z
  .object({
    caption: limitedText(CAPTION_LIMIT),
    hashtags: limitedText(HASHTAG_LIMITS.typed),
    kind: z.enum(CONTENT_KINDS),
    cuisine: cuisineIdSchema.nullable(),
    diets: z.array(dietIdSchema).max(DIET_IDS.length),
    recipeId: idSchema.nullable(),
    visibility: visibilitySchema,
    commentsOn: z.boolean(),
    allowRemix: z.boolean(),
  })
  .superRefine((details, context) => {
    if (context.issues.length > 0) return;
    const { count, length } = HASHTAG_LIMITS;
    const tags = hashtagsIn(details);
    const refuse = (message: string): void =>
      context.addIssue({ code: 'custom', path: ['hashtags'], message });
    if (tags.length > count) refuse(`too-many:${count}`);
    if (tags.some((tag) => !fitsLength(tag, length))) refuse(`too-long:${length}`);
  });
export type PostDetails = z.infer<typeof postDetailsSchema>;

export function startingDetails({ defaultVisibility }: AccountSettings): PostDetails {
  return {
    caption: '',
    hashtags: '',
    kind: 'recipe',
    cuisine: null,
    diets: [],
    recipeId: null,
    visibility: defaultVisibility,
    commentsOn: true,
    allowRemix: true,
  };
}

export function detailsOf(post: Post): PostDetails {
  const { caption, kind, cuisine, diets, visibility, commentsOn, allowRemix } = post;
  const inCaption = new Set(hashtagsIn({ caption, hashtags: '' }).map((tag) => fold(tag)));
  const typed = post.hashtags.filter((tag) => !inCaption.has(fold(tag)));
  const hashtags = typed.map((tag) => `#${tag}`).join(' ');
  const recipeId = post.recipe?.id ?? null;
  return { caption, hashtags, kind, cuisine, diets, recipeId, visibility, commentsOn, allowRemix };
}

/** The stored details with an edit's changes, which leave what another device or a newer app set. */
export function withDetailChanges(
  stored: PostDetails,
  before: PostDetails,
  edited: PostDetails,
): PostDetails {
  const changed = Object.entries(edited).filter(
    ([name, value]) => value !== before[name as keyof PostDetails],
  );
  const diets = mergeMembers(before.diets, edited.diets, stored.diets);
  return { ...stored, ...Object.fromEntries(changed), diets };
}
