import { z } from 'zod';
import { contradictedDiets } from '../diet-check';
import { isHeading } from '../ingredient';
import type { Language } from '../language';
import { RECIPE_LIMITS, recipeContentSchema, stepLineSchema, type RecipeContent } from '../recipe';
import {
  guessLanguage,
  headingText,
  readYield,
  timeAsTyped,
  typedMinutesSchema,
  typedTimerSchema,
} from '../recipe-text';
import { limitedText } from '../text';

export type { ListName } from '../recipe';

/** A row of either list. An ingredient's timer stays blank. */
export type LineValues = Pick<z.infer<typeof stepLineSchema>, 'heading' | 'text' | 'videoSec'> & {
  lineId: string;
  timer: string;
};

type ReadLine = Omit<LineValues, 'timer'> & { timer: number | null };

export function isWritten({ text }: { text: string }): boolean {
  return text.trim() !== '';
}

function listSchema(most: number, textLimit: number): z.ZodType<ReadLine[], LineValues[]> {
  const { id, heading, videoSec } = stepLineSchema.shape;
  const text = limitedText(textLimit);
  return z
    .array(z.object({ lineId: id, heading, text, timer: typedTimerSchema, videoSec }))
    .refine((lines) => lines.filter(isWritten).length <= most, `too-many:${most}`);
}

function isYield(text: string): boolean {
  const { servings, yieldText } = readYield(text);
  return text === '' || (!text.startsWith('-') && (servings ?? yieldText) !== null);
}

const fieldsSchema = recipeContentSchema
  .pick({
    title: true,
    description: true,
    cuisine: true,
    moreCuisines: true,
    diets: true,
    photoPath: true,
    morePhotoPaths: true,
    source: true,
  })
  .extend({
    yield: limitedText(RECIPE_LIMITS.yieldText).refine(isYield, 'not-a-yield'),
    time: typedMinutesSchema,
    ingredients: listSchema(RECIPE_LIMITS.ingredients, RECIPE_LIMITS.ingredientText),
    steps: listSchema(RECIPE_LIMITS.steps, RECIPE_LIMITS.stepText),
  });

/** The form as it is typed, and as a draft stores it. */
export type RecipeValues = z.input<typeof fieldsSchema>;

export function blankRecipe(language: Language): RecipeContent {
  return {
    title: '',
    description: '',
    language,
    cuisine: null,
    diets: [],
    servings: null,
    yieldText: null,
    totalMinutes: null,
    ingredients: [{ id: 'i1', heading: false, text: '' }],
    steps: [{ id: 's1', heading: false, text: '', timerSec: null, videoSec: null }],
    photoPath: null,
    source: null,
  };
}

function yieldAsTyped({ servings, yieldText }: RecipeContent): string {
  return yieldText ?? String(servings ?? '');
}

export function lineValues(lineId: string, { text = '', heading = false } = {}): LineValues {
  return { lineId, heading, text, timer: '', videoSec: null };
}

export function valuesOf(content: RecipeContent): RecipeValues {
  const { title, description, cuisine, diets, photoPath, source, totalMinutes } = content;
  return {
    title,
    description,
    cuisine,
    ...(content.moreCuisines && { moreCuisines: content.moreCuisines }),
    diets,
    photoPath,
    ...(content.morePhotoPaths && { morePhotoPaths: content.morePhotoPaths }),
    source,
    yield: yieldAsTyped(content),
    time: timeAsTyped(totalMinutes && totalMinutes * 60),
    ingredients: content.ingredients.map((line) => lineValues(line.id, line)),
    steps: content.steps.map((step) => ({
      ...lineValues(step.id, step),
      timer: timeAsTyped(step.timerSec),
      videoSec: step.videoSec,
    })),
  };
}

/** Blank rows go, and "For the sauce:" becomes a heading by itself. */
export function typedIngredients(
  rows: readonly Omit<LineValues, 'timer'>[],
): RecipeContent['ingredients'] {
  return rows.filter(isWritten).map(({ lineId, text, heading }) => {
    const looksLikeHeading = !heading && isHeading(text);
    return {
      id: lineId,
      heading: heading || looksLikeHeading,
      text: looksLikeHeading ? headingText(text) : text,
    };
  });
}

export function languageOfLines(
  lines: readonly { text: string }[],
  before: RecipeContent,
): Language | null {
  return guessLanguage(lines.map(({ text }) => text.trim()).join('\n')) ?? before.language;
}

function contentOf(fields: z.output<typeof fieldsSchema>, before: RecipeContent): RecipeContent {
  const { yield: typedYield, time, ...rest } = fields;
  const ingredients = typedIngredients(fields.ingredients);
  const steps = fields.steps.filter(isWritten).map(({ lineId, timer, ...step }) => ({
    ...step,
    id: lineId,
    timerSec: step.heading ? null : timer,
    videoSec: step.heading ? null : step.videoSec,
  }));
  // An import can state both "1 loaf" and 8 servings, which the one field does not show.
  const { servings, yieldText } =
    typedYield === yieldAsTyped(before) ? before : readYield(typedYield);
  const language = languageOfLines([...fields.ingredients, ...fields.steps], before);
  return { ...rest, language, servings, yieldText, totalMinutes: time, ingredients, steps };
}

/** What a form holds while it may still have faults. A field that cannot be read is as it was. */
export function contentSoFar(values: RecipeValues, before: RecipeContent): RecipeContent {
  const read = (row: LineValues): ReadLine => {
    const timer = typedTimerSchema.safeParse(row.timer);
    const was = before.steps.find(({ id }) => id === row.lineId)?.timerSec ?? null;
    return { ...row, text: row.text.trim(), timer: timer.success ? timer.data : was };
  };
  const time = typedMinutesSchema.safeParse(values.time);
  const fields = {
    ...values,
    title: values.title.trim(),
    description: values.description.trim(),
    yield: isYield(values.yield.trim()) ? values.yield.trim() : yieldAsTyped(before),
    time: time.success ? time.data : before.totalMinutes,
    ingredients: values.ingredients.map(read),
    steps: values.steps.map(read),
  };
  return contentOf(fields, before);
}

/** Puts back the typing that `contentSoFar` could not read. */
export function withUnreadFields(values: RecipeValues, typed: RecipeValues): RecipeValues {
  const steps = values.steps.map((step) => {
    const { timer = '' } = typed.steps.find(({ lineId }) => lineId === step.lineId) ?? {};
    return typedTimerSchema.safeParse(timer).success ? step : { ...step, timer };
  });
  return {
    ...values,
    steps,
    ...(!isYield(typed.yield.trim()) && { yield: typed.yield }),
    ...(!typedMinutesSchema.safeParse(typed.time).success && { time: typed.time }),
  };
}

/** Turns the form into a recipe's content. `before` is what the form was opened with. */
export function recipeFormSchema(before: RecipeContent): z.ZodType<RecipeContent, RecipeValues> {
  return fieldsSchema.transform((fields, context) => {
    const content = contentOf(fields, before);
    const { ingredients, steps, diets, language } = content;
    if ([...ingredients, ...steps].every(({ heading }) => heading)) {
      context.addIssue({ code: 'custom', path: ['ingredients'], message: 'empty-recipe' });
    }
    if (contradictedDiets(ingredients, diets, language).length > 0) {
      context.addIssue({ code: 'custom', path: ['diets'], message: 'diet-contradicted' });
    }
    return content;
  });
}
