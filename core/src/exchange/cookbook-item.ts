import { z } from 'zod';
import { idSchema } from '../contract';
import { RECIPE_LIMITS, recipeContentSchema } from '../recipe';
import { visibilitySchema } from '../visibility';
import type { DraftPhoto } from './draft';
import type { ImportedPhoto } from './photo';

/** What is mine on a recipe. Times are milliseconds since 1970, and collections go by name. */
const personalSchema = z.object({
  note: z.string(),
  rating: z.int().min(1).max(5).nullable(),
  usualServings: z.int().min(1).max(RECIPE_LIMITS.servings).nullable(),
  cookedAt: z.array(z.number()),
  savedAt: z.number().nullable(),
  collections: z.array(z.string()),
});

export const cookbookItemSchema = z.object({
  /** Null for a recipe from another app. */
  recipeId: idSchema.nullable(),
  /** The one that it was imported with, if it was. */
  fingerprint: idSchema.nullable(),
  title: recipeContentSchema.shape.title,
  /** Null for a placeholder: a saved recipe that I may no longer see. */
  content: recipeContentSchema.nullable(),
  /** Whose it is, when it is someone else's recipe that I saved. A placeholder names nobody. */
  savedFrom: z.object({ authorId: idSchema, authorName: z.string() }).nullable(),
  personal: personalSchema,
  /** True for a recipe of mine that is under Removed. */
  removed: z.boolean().optional(),
});
export type CookbookItem = z.infer<typeof cookbookItemSchema>;

/** What a cookbook holds besides recipes. */
export const shelvesSchema = z.object({
  /** In the owner's order. */
  collections: z.array(
    z.object({
      name: z.string(),
      visibility: z.union([visibilitySchema, z.literal('private')]),
      coverRecipeId: idSchema.nullable(),
      /** Whose followers and friends `visibility` speaks of. */
      ownerId: idSchema.optional(),
    }),
  ),
  savedVideos: z.array(
    z.object({
      postId: idSchema,
      savedAt: z.number(),
      collections: z.array(z.string()).optional(),
    }),
  ),
});
export type Shelves = z.infer<typeof shelvesSchema>;

/** As another app's file gives them, for publishing a recipe rather than keeping it. */
export type StatedFacts = {
  identifier: string;
  authorName: string;
  /** Without the times, tags and nutrition that an import adds to it. */
  description: string;
  keywords: string[];
  /** A web address, a path from the file, or empty. */
  image: string;
  video: string;
};

type Arrived<PhotoType> = CookbookItem & {
  fingerprint: string;
  photos: PhotoType[];
  stated?: StatedFacts;
};

/** The first photo is the main one. `content.photoPath` is null until the app has stored it. */
export type ImportedRecipe = Arrived<ImportedPhoto>;

/** A recipe whose photos have not yet been looked for. */
export type ReadRecipe = Arrived<DraftPhoto>;
