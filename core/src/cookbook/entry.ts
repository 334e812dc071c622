import { z } from 'zod';
import { idSchema } from '../contract';
import { RECIPE_LIMITS } from '../recipe';
import { limitedText } from '../text';

export const COOKBOOK_LIMITS = {
  note: 20_000,
  rating: 5,
  cookedTimes: 5000,
  collections: 1000,
  collectionName: 100,
  importBatch: 50,
} as const;

export const noteSchema = limitedText(COOKBOOK_LIMITS.note);

/**
 * `cookbooks/{uid}/entries/{id}`, under the id of its recipe or video. Devices write single fields
 * and single members of lists, so any field may be missing.
 */
export const entrySchema = z.object({
  id: idSchema,
  kind: z.enum(['recipe', 'video']).catch('recipe'),
  /** As it was when saved: what a placeholder shows. */
  title: z.string().catch(''),
  /** Whether I wrote or imported the recipe. Only the server sets it. */
  own: z.boolean().catch(false),
  /** An entry outlives its save, so that other devices hear of it and saving again loses nothing. */
  saved: z.boolean().catch(false),
  savedAt: z.number().catch(0),
  /** May name deleted collections. */
  collectionIds: z.array(z.string()).catch([]),
  /** One note, or a version from each of the devices that edited it at once. */
  notes: z.array(z.string()).catch([]),
  rating: z.int().min(1).max(COOKBOOK_LIMITS.rating).nullable().catch(null),
  usualServings: z.int().min(1).max(RECIPE_LIMITS.servings).nullable().catch(null),
  cookedAt: z.array(z.number()).catch([]),
  /** The `updatedAt` of the last version whose changes I looked at. */
  seenVersion: z.number().nullable().catch(null),
});
export type CookbookEntry = z.infer<typeof entrySchema>;

export function blankEntry(id: string): CookbookEntry {
  return entrySchema.parse({ id });
}

export function entriesPath(userId: string): string {
  return `cookbooks/${userId}/entries`;
}

/** All versions of a note as one text. */
export function wholeNote({ notes }: Pick<CookbookEntry, 'notes'>): string {
  return notes.join('\n\n');
}

export function lastCookedAt({ cookedAt }: Pick<CookbookEntry, 'cookedAt'>): number | null {
  return cookedAt.length > 0 ? Math.max(...cookedAt) : null;
}
