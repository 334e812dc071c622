import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { z } from 'zod';
import { idSchema } from '../contract';
import { postSchema, type Post } from '../post';
import { personSchema } from '../profile';
import { RECIPE_LIMITS, recipeSchema, recipeViewSchema, type RecipeView } from '../recipe';
import type { CookbookEntry } from './entry';
import { versionSchema } from './version';

/** What an entry points at: a recipe with its post, if any, or a video with no recipe. */
export const contentSchema = z.object({
  recipe: recipeSchema.nullable(),
  post: postSchema.nullable(),
  author: personSchema,
  /** The version that I last saw, if the author has changed it since. */
  before: versionSchema.nullable(),
  conflicts: recipeViewSchema.shape.conflicts,
});
export type Content = z.infer<typeof contentSchema>;

/** As much of a recipe or a video as a card shows, and all that saving it needs. */
export const faceSchema = z.object({
  id: idSchema,
  kind: z.enum(['recipe', 'video']),
  title: z.string(),
  picturePath: z.string().nullable(),
  minutes: z.int().nullable(),
  author: personSchema.pick({ id: true, handle: true, displayName: true }),
  /** Whom an import or a copy credits. */
  credit: z.string().optional(),
});
export type Face = z.infer<typeof faceSchema>;

/** An entry as a device keeps it. The content is stored apart, and read when it is opened. */
export type Item = CookbookEntry & {
  /** Null for a placeholder: something that I may no longer see. */
  face: Face | null;
  /** The `updatedAt` of the recipe, or the `createdAt` of the video; 0 until the content arrives. */
  version: number;
  /** What its post says of the dish. A post has no version, so this tells when it was edited. */
  postWords?: string;
  differs: boolean;
  fetchedAt: number;
};

export function clipped(text: string, characters: number): string {
  let count = 0;
  for (const { index } of graphemeSegments(text)) {
    if (count++ === characters) return text.slice(0, index).trim();
  }
  return text;
}

type SavablePost = Pick<Post, 'id' | 'recipe' | 'caption' | 'thumbPath'>;

/** Saving a post saves its recipe, or the video itself if it has none. */
export function faceOfPost(post: SavablePost, { id, handle, displayName }: Face['author']): Face {
  const [firstLine = ''] = post.caption.trim().split('\n');
  return {
    id: post.recipe?.id ?? post.id,
    kind: post.recipe ? 'recipe' : 'video',
    title: post.recipe?.title ?? clipped(firstLine, RECIPE_LIMITS.title),
    picturePath: post.thumbPath,
    minutes: post.recipe?.totalMinutes ?? null,
    author: { id, handle, displayName },
  };
}

export function faceOfRecipe({ recipe, post, author }: RecipeView): Face {
  const { id, handle, displayName } = author;
  return {
    id: recipe.id,
    kind: 'recipe',
    title: recipe.title,
    picturePath: recipe.photoPath ?? post?.thumbPath ?? null,
    minutes: recipe.totalMinutes,
    author: { id, handle, displayName },
    ...(recipe.source?.name && { credit: recipe.source.name }),
  };
}

export function faceOf({ recipe, post, author }: Omit<Content, 'before'>): Face | null {
  if (recipe) return faceOfRecipe({ recipe, post, author });
  // A video stays a video in the cookbook, even if its author attaches a recipe later.
  return post && faceOfPost({ ...post, recipe: null }, author);
}

function wordsOf({ caption, hashtags, cuisine, diets }: Post): string {
  return [caption, hashtags, cuisine, diets].join('\n');
}

export function itemOf(entry: CookbookEntry, content: Content | null, fetchedAt: number): Item {
  return {
    ...entry,
    face: content && faceOf(content),
    version: content?.recipe?.updatedAt ?? content?.post?.createdAt ?? 0,
    ...(content?.post && { postWords: wordsOf(content.post) }),
    differs: Boolean(content?.before),
    fetchedAt,
  };
}

export function titleOf({ face, title }: Item): string {
  return face?.title ?? title;
}

/** Whether the author has changed it in a way that I have not yet looked at. */
export function hasUnseenChanges({ face, differs, version, seenVersion }: Item): boolean {
  return face !== null && differs && seenVersion !== version;
}
