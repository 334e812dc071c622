import { z } from 'zod';
import { callable, cursorSchema, idSchema, pageOf, sentTimeSchema, neverInPart } from '../contract';
import { personSchema } from '../profile';
import { RECIPE_LIMITS, recipeContentSchema } from '../recipe';
import { limitedText } from '../text';
import { collectionSchema } from './collection';
import { COOKBOOK_LIMITS, entrySchema, noteSchema } from './entry';
import { contentSchema, faceSchema } from './item';

/** As far as a Date reaches: an odd day in an imported file must not cost its recipe. */
const FARTHEST_DATE = 8.64e15;
const LAST_TIME = Date.UTC(2200, 0);

/** How far a device has read. */
export const syncCursorSchema = z.object({
  /** It has every change up to this time. */
  through: sentTimeSchema,
  collectionsThrough: sentTimeSchema,
  /** Between the pages of one reading: the last entry that it got. */
  after: z
    .object({
      seconds: z
        .int()
        .min(0)
        .max(LAST_TIME / 1000),
      nanoseconds: z.int().min(0).lt(1e9),
      id: idSchema,
    })
    .nullable(),
});
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export const syncPageSchema = z.object({
  /** The content is null where the caller may not see it, or no longer saves it. */
  entries: z.array(z.object({ entry: entrySchema, content: contentSchema.nullable() })),
  collections: z.array(collectionSchema),
  cursor: syncCursorSchema,
  /** Whether some of it is so recent that the next reading will bring it again. */
  recent: z.boolean(),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

/** What changed in my cookbook since the cursor. There is more while the cursor has `after`. */
export const syncCookbook = callable(
  'syncCookbook',
  z.object({ cursor: syncCursorSchema.nullable() }),
  syncPageSchema,
);

export const SAVES_A_CALL = 100;

/** Follows a save, an unsave or a look at changes: counts it, and subscribes it to the author's. */
export const settleSaves = callable(
  'settleSaves',
  z.object({
    ids: z.array(idSchema).max(SAVES_A_CALL),
    /** The recipe as the screen showed it, which the author may have changed since. */
    seen: recipeContentSchema.nullable().default(null),
  }),
  z.null(),
);

const collectionIdsSchema = z.array(idSchema).max(COOKBOOK_LIMITS.collections);

/** Saves, unsaves or files a selection in one request, where a device would need one for each. */
export const editEntries = callable(
  'editEntries',
  z.object({
    ids: z.array(idSchema).max(SAVES_A_CALL),
    saved: z.boolean().nullable(),
    into: collectionIdsSchema,
    outOf: collectionIdsSchema,
  }),
  z.null(),
);

export const arrivalSchema = z.object({
  fingerprint: idSchema.max(64),
  /** The id that it had in this app, if it comes from this app's export. */
  recipeId: idSchema.nullable(),
  title: recipeContentSchema.shape.title,
  /** Null for a placeholder. */
  content: recipeContentSchema.nullable(),
  /** Whose it is, if it was saved from someone else. */
  authorName: limitedText(RECIPE_LIMITS.sourceName).nullable(),
  /** Whether it was under Removed when it was exported. */
  removed: z.boolean().optional(),
  mine: z.object({
    note: noteSchema,
    rating: entrySchema.shape.rating,
    usualServings: entrySchema.shape.usualServings,
    cookedAt: z
      .array(z.number().min(-FARTHEST_DATE).max(FARTHEST_DATE))
      .max(COOKBOOK_LIMITS.cookedTimes),
    savedAt: sentTimeSchema.nullable().catch(null),
    collectionIds: z.array(idSchema).max(COOKBOOK_LIMITS.collections),
  }),
});
export type Arrival = z.infer<typeof arrivalSchema>;

export const importOutcomeSchema = z.union([
  z.object({
    outcome: z.enum(['added', 'already-there']),
    id: idSchema,
    /** Of `MERGED_PARTS`: what was added to a recipe that was there, and where mine stayed. */
    merged: z.array(z.string()).optional(),
    kept: z.array(z.string()).optional(),
  }),
  z.object({ outcome: z.literal('refused'), code: z.string() }),
]);
export type ImportOutcome = z.infer<typeof importOutcomeSchema>;

/** Stores or merges private recipes, and answers for each in order. A second run adds nothing. */
export const importRecipes = callable(
  'importRecipes',
  z.object({ arrivals: z.array(arrivalSchema).max(COOKBOOK_LIMITS.importBatch) }),
  neverInPart(z.array(importOutcomeSchema)),
);

export function importedId(userId: string, fingerprint: string): string {
  return `${fingerprint}-${userId}`;
}

export function fingerprintIn(userId: string, recipeId: string): string | null {
  return recipeId.endsWith(`-${userId}`) ? recipeId.slice(0, -userId.length - 1) : null;
}

export const shownCollectionSchema = collectionSchema
  .pick({ id: true, name: true })
  .extend({ coverPath: z.string().nullable() });
export type ShownCollection = z.infer<typeof shownCollectionSchema>;

/** Someone's collections that the caller may see, in the owner's order. */
export const listShownCollections = callable(
  'listShownCollections',
  z.object({ ownerId: idSchema, cursor: cursorSchema }),
  pageOf(shownCollectionSchema),
);

export const getCollection = callable(
  'getCollection',
  z.object({ id: idSchema }),
  z.object({ id: idSchema, name: z.string(), owner: personSchema }),
);
export type CollectionView = z.infer<typeof getCollection.output>;

/** What the caller may see of a collection, with nothing that is the owner's own. */
export const listCollection = callable(
  'listCollection',
  z.object({ id: idSchema, cursor: cursorSchema }),
  pageOf(faceSchema),
);
