import { z } from 'zod';
import { idSchema } from '../contract';
import type { RecipeContent } from '../recipe';

const EXCERPT_LENGTH = 140;

/** The step or ingredient that a comment points at. */
export const lineSchema = z.object({
  id: idSchema,
  /** Null for an ingredient. */
  stepNumber: z.int().nullable(),
  text: z.string(),
  /** It has left the recipe, and this is how it read when the comment was written. */
  removed: z.boolean(),
});
export type Line = z.infer<typeof lineSchema>;

type Lines = Pick<RecipeContent, 'ingredients' | 'steps'>;

/** All that a comment can point at: the ingredients, then the steps. */
export function linesOf({ ingredients, steps }: Lines): Line[] {
  const named = (lines: Lines['ingredients'], numbered: boolean): Line[] =>
    lines
      .filter(({ heading }) => !heading)
      .map(({ id, text }, index) => ({
        id,
        stepNumber: numbered ? index + 1 : null,
        text: [...text].slice(0, EXCERPT_LENGTH).join(''),
        removed: false,
      }));
  return [...named(ingredients, false), ...named(steps, true)];
}

/** Follows a line by its id through rewording and reordering. */
export function currentLine(written: Line, lines: readonly Line[]): Line {
  return lines.find(({ id }) => id === written.id) ?? { ...written, removed: true };
}
