import { z } from 'zod';
import { idSchema, timeSchema, neverInPart } from '../contract';
import { cuisineIdSchema, type CuisineId } from '../cuisine';
import { DIET_IDS, dietIdSchema } from '../diet';
import { languageSchema } from '../language';
import { mediaPathSchema } from '../media';
import { limitedText, requiredText } from '../text';

export const RECIPE_LIMITS = {
  title: 200,
  description: 5000,
  yieldText: 100,
  cuisines: 8,
  servings: 12,
  ingredients: 200,
  ingredientText: 1000,
  steps: 200,
  stepText: 5000,
  minutes: 366 * 24 * 60,
  morePhotos: 20,
  sourceName: 200,
  sourceUrl: 2000,
} as const;

// A line keeps its id through edits, so that ticks, timers and comments can point at it.
const lineSchema = z.object({ id: idSchema, heading: z.boolean() });

/** Only the line as typed is stored. Its amount, unit and foods are read from it when needed. */
export const ingredientLineSchema = lineSchema.extend({
  text: requiredText(RECIPE_LIMITS.ingredientText),
});
export type IngredientLine = z.infer<typeof ingredientLineSchema>;

export const stepLineSchema = lineSchema.extend({
  text: requiredText(RECIPE_LIMITS.stepText),
  timerSec: z
    .int()
    .positive()
    .max(RECIPE_LIMITS.minutes * 60)
    .nullable(),
  /** Where this step starts in the source video. */
  videoSec: z.number().min(0).max(86_400).nullable(),
});
export type StepLine = z.infer<typeof stepLineSchema>;

/** What an author writes or an import brings. */
export const recipeContentSchema = z.object({
  title: requiredText(RECIPE_LIMITS.title),
  description: limitedText(RECIPE_LIMITS.description),
  /** Null when it is unknown, or none of the app's four. */
  language: languageSchema.nullable(),
  /** The main one, which its post shows. */
  cuisine: cuisineIdSchema.nullable(),
  moreCuisines: z
    .array(cuisineIdSchema)
    .max(RECIPE_LIMITS.cuisines - 1)
    .optional(),
  diets: z.array(dietIdSchema).max(DIET_IDS.length),
  /** Null when the yield is not 1 to 12 servings: such a recipe scales by a multiplier. */
  servings: z.int().min(1).max(RECIPE_LIMITS.servings).nullable(),
  /** A yield that says more than a number of servings, as typed: "24 biscuits", "4–6". */
  yieldText: requiredText(RECIPE_LIMITS.yieldText).nullable(),
  totalMinutes: z.int().positive().max(RECIPE_LIMITS.minutes).nullable(),
  ingredients: neverInPart(
    z
      .array(ingredientLineSchema)
      .max(RECIPE_LIMITS.ingredients, `too-many:${RECIPE_LIMITS.ingredients}`),
  ),
  steps: neverInPart(
    z.array(stepLineSchema).max(RECIPE_LIMITS.steps, `too-many:${RECIPE_LIMITS.steps}`),
  ),
  photoPath: mediaPathSchema.nullable(),
  /** An import's further photos. An edit can remove them, but add none. */
  morePhotoPaths: z.array(mediaPathSchema).max(RECIPE_LIMITS.morePhotos).optional(),
  /** Which of an import's photos show a step. One whose step or photo is gone is ignored. */
  stepPhotos: z
    .array(z.object({ stepId: idSchema, path: mediaPathSchema }))
    .max(1 + RECIPE_LIMITS.morePhotos)
    .optional(),
  /** Whom an import or a copy credits. */
  source: z
    .object({
      name: limitedText(RECIPE_LIMITS.sourceName),
      url: z
        .url({ protocol: /^https?$/ })
        .max(RECIPE_LIMITS.sourceUrl)
        .nullable(),
    })
    .nullable(),
});
export type RecipeContent = z.infer<typeof recipeContentSchema>;

type Cuisines = Pick<RecipeContent, 'cuisine' | 'moreCuisines'>;

/** Each once, the main one first. */
export function cuisinesOf({ cuisine, moreCuisines = [] }: Cuisines): CuisineId[] {
  return [...new Set(cuisine === null ? moreCuisines : [cuisine, ...moreCuisines])];
}

/** How a recipe stores these cuisines. Any beyond the limit are left out. */
export function cuisineFields(cuisines: readonly CuisineId[]): Cuisines {
  const [cuisine = null, ...moreCuisines] = [...new Set(cuisines)].slice(0, RECIPE_LIMITS.cuisines);
  return { cuisine, ...(moreCuisines.length > 0 && { moreCuisines }) };
}

export function photoPathsOf({ photoPath, morePhotoPaths = [] }: RecipeContent): string[] {
  return photoPath === null ? morePhotoPaths : [photoPath, ...morePhotoPaths];
}

/** The id of the step that each of `photoPathsOf` shows, or null. */
export function photoStepsOf(content: RecipeContent): (string | null)[] {
  return photoPathsOf(content).map((path) => {
    const stepId = content.stepPhotos?.find((photo) => photo.path === path)?.stepId;
    return content.steps.find(({ id, heading }) => id === stepId && !heading)?.id ?? null;
  });
}

/** The photos that show a step or, for null, those that show none. */
export function photosOfStep(content: RecipeContent, stepId: string | null): string[] {
  const steps = photoStepsOf(content);
  return photoPathsOf(content).filter((_, at) => steps[at] === stepId);
}

/** The same recipe with these photos, the main one first, and the step that each shows. */
export function withPhotos(
  { morePhotoPaths, stepPhotos, ...content }: RecipeContent,
  paths: readonly string[],
  stepIds: readonly (string | null | undefined)[] = [],
): RecipeContent {
  const [photoPath, ...more] = paths;
  const placed = paths.flatMap((path, at) => (stepIds[at] ? { stepId: stepIds[at], path } : []));
  return {
    ...content,
    photoPath: photoPath ?? null,
    ...(more.length > 0 && { morePhotoPaths: more }),
    ...(placed.length > 0 && { stepPhotos: placed }),
  };
}

/** `recipes/{id}`: private until attached to a post, then as visible as that post. */
export const recipeSchema = recipeContentSchema.extend({
  id: idSchema,
  authorId: idSchema,
  postId: idSchema.nullable(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});
export type Recipe = z.infer<typeof recipeSchema>;
