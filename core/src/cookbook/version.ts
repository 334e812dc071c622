import { z } from 'zod';
import type { RecipeContent } from '../recipe';

const lineSchema = z.object({
  id: z.string(),
  heading: z.boolean(),
  text: z.string(),
  timerSec: z.number().nullable().default(null),
});
export type VersionLine = z.infer<typeof lineSchema>;

/** What of a recipe bears on cooking it. A new photo or description is no reason for a badge. */
export const versionSchema = z.object({
  title: z.string(),
  servings: z.number().nullable(),
  yieldText: z.string().nullable(),
  totalMinutes: z.number().nullable(),
  ingredients: z.array(lineSchema),
  steps: z.array(lineSchema),
});
export type Version = z.infer<typeof versionSchema>;

export function versionOf(recipe: RecipeContent): Version {
  return versionSchema.parse(recipe);
}

export function lineKey({ text, timerSec }: VersionLine): string {
  return `${timerSec} ${text}`;
}

function versionKey({ ingredients, steps, ...facts }: Version): string {
  const { title, servings, yieldText, totalMinutes } = facts;
  const lines = [ingredients, steps].map((list) => list.map(lineKey));
  return JSON.stringify([title, servings, yieldText, totalMinutes, lines]);
}

export function isSameVersion(first: Version, second: Version): boolean {
  return versionKey(first) === versionKey(second);
}
