import { z } from 'zod';
import { idSchema } from '../contract';
import { languageSchema } from '../language';
import { requiredText } from '../text';

export const SHOPPING_LIMITS = { entries: 500, typedText: 200 } as const;

export const typedItemSchema = requiredText(SHOPPING_LIMITS.typedText);

/** `cleared` was bought and then taken off the list; `removed` was taken off unbought. */
const markSchema = z.enum(['needed', 'bought', 'cleared', 'removed']);
export type Mark = z.infer<typeof markSchema>;

/**
 * Says how much was ticked, as the lines for one product and their multiplier stood then. It so
 * stays true when the recipe or its servings change.
 */
const tickSchema = z.object({
  round: z.int(),
  text: z.string(),
  times: z.number().positive(),
  mark: markSchema,
});
export type Tick = z.infer<typeof tickSchema>;

/** Stands for every line in `picked`. No line's id has an underscore. */
export const ALL_LINES = '_all';

/**
 * `accounts/{userId}/shopping/{id}`: one recipe's ingredients, or one item typed by hand. A write
 * names only the fields that it changes, and may come after a deletion, hence the defaults.
 */
export const shoppingEntrySchema = z.object({
  /** The recipe's id, so that a recipe is listed once. */
  id: idSchema,
  /** Null for an item typed by hand. */
  title: z.string().nullable().default(null),
  language: languageSchema.nullable().default(null),
  /** One ingredient a line, as the recipe has them. */
  text: z.string().default(''),
  lineIds: z.array(z.string()).default([]),
  /** The `updatedAt` of the recipe that the lines came from, or 0 if that is not known. */
  recipeVersion: z.number().default(0),
  /** The recipe's own, which `times` multiplies. */
  servings: z.int().nullable().default(null),
  times: z.number().positive().default(1),
  /** Goes up when a finished recipe is added again. Picks and ticks hold for their own round. */
  round: z.int().default(0),
  /** The round in which each line was put on the list, by its id. With none, all are on it. */
  picked: z.record(z.string(), z.int().nullable()).default({}),
  ticks: z.record(z.string(), tickSchema.nullable().catch(null)).default({}),
  /** Ticks by line number, as release 0.1 writes them. They refer to `text` and `times`. */
  marks: z.record(z.string(), z.enum(['needed', 'bought', 'removed'])).default({}),
  /** When its last item was taken off the list, and a digest of how the entry stood then. */
  finished: z.object({ at: z.number(), state: z.string() }).nullable().default(null),
});
export type ShoppingEntry = z.infer<typeof shoppingEntrySchema>;

export function blankEntry(id: string): ShoppingEntry {
  return shoppingEntrySchema.parse({ id });
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function picksAll({ picked, round }: ShoppingEntry): boolean {
  return picked[ALL_LINES] === round || Object.values(picked).every((value) => value === null);
}

/** The lines that are on the list, ticked or not. */
export function listedLines(entry: ShoppingEntry): string[] {
  const { text, lineIds, picked, round } = entry;
  const all = picksAll(entry);
  return text
    .split('\n')
    .filter((line, at) => line && (all || picked[lineIds[at] ?? ''] === round));
}
