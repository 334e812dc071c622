import { z } from 'zod';
import { idSchema } from '../contract';
import { languageSchema } from '../language';
import type { IngredientLine, Recipe } from '../recipe';
import { requiredText } from '../text';

export const SHOPPING_LIMITS = { entries: 500, typedText: 200 } as const;

export const typedItemSchema = requiredText(SHOPPING_LIMITS.typedText);

const markSchema = z.enum(['needed', 'bought', 'removed']);
export type Mark = z.infer<typeof markSchema>;

/**
 * `accounts/{userId}/shopping/{id}`: one recipe's ingredients, or one item typed by hand. A tick that
 * arrives after another device has deleted the entry leaves only `marks`, hence the defaults.
 */
export const shoppingEntrySchema = z.object({
  /** The recipe's id, so that adding it again replaces it. */
  id: idSchema,
  /** Null for an item typed by hand. */
  title: z.string().nullable().default(null),
  language: languageSchema.nullable().default(null),
  /** One ingredient a line, as the recipe has them. */
  text: z.string().default(''),
  /** The recipe's own, which `times` multiplies. */
  servings: z.int().nullable().default(null),
  times: z.number().positive().default(1),
  /** By line number. A line with none is needed. */
  marks: z.record(z.string(), markSchema),
});
export type ShoppingEntry = z.infer<typeof shoppingEntrySchema>;

export type LinePlace = { id: string; line: number };

export type ShoppingChange =
  { id: string; entry: ShoppingEntry | null } | (LinePlace & { mark: Mark });

export type RecipeToShopFor = Pick<Recipe, 'id' | 'title'> &
  Partial<Pick<Recipe, 'language' | 'servings'>> & {
    ingredients: readonly (Pick<IngredientLine, 'text'> & { heading?: boolean })[];
    /** The chosen servings over the recipe's own. */
    times?: number;
  };

function textOf(lines: string[]): string {
  return lines.map((line) => line.replace(/\s+/g, ' ').trim()).join('\n');
}

export function recipeEntry({
  id,
  title,
  language = null,
  servings = null,
  ingredients,
  times = 1,
}: RecipeToShopFor): ShoppingEntry {
  const text = textOf(ingredients.flatMap((line) => (line.heading ? [] : line.text)));
  return { id, title, language, text, servings, times, marks: {} };
}

export function typedEntry(id: string, text: string, language: Recipe['language']): ShoppingEntry {
  return { id, title: null, language, text: textOf([text]), servings: null, times: 1, marks: {} };
}

/** With more servings, what was already bought is no longer enough. */
export function rescaled(entry: ShoppingEntry, times: number): ShoppingEntry {
  const marks = Object.entries(entry.marks).filter(
    ([, mark]) => mark !== 'bought' || times <= entry.times,
  );
  return { ...entry, times, marks: Object.fromEntries(marks) };
}

export function applyChanges(
  entries: readonly ShoppingEntry[],
  changes: readonly ShoppingChange[],
): ShoppingEntry[] {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  for (const change of changes) {
    const known = byId.get(change.id);
    if ('mark' in change) {
      if (known)
        byId.set(change.id, { ...known, marks: { ...known.marks, [change.line]: change.mark } });
    } else if (change.entry) byId.set(change.id, change.entry);
    else byId.delete(change.id);
  }
  return [...byId.values()];
}

/** What puts `entries` back as they were before `changes`. */
export function undoing(
  entries: readonly ShoppingEntry[],
  changes: readonly ShoppingChange[],
): ShoppingChange[] {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  return changes.map((change) => {
    const entry = byId.get(change.id) ?? null;
    return 'mark' in change
      ? { ...change, mark: entry?.marks[change.line] ?? 'needed' }
      : { id: change.id, entry };
  });
}
