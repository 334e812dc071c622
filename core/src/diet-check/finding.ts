import { readLineFoods, type LineFood, type LineFoods } from '../food';
import type { Language } from '../language';
import { fold } from '../text';
import { foodsOfHeading, foodsOfStep } from './asides';
import type { Verdict } from './judge';

/** `lines` are the indexes, in the list as given, of the lines that led to the verdict. */
export type DietFinding = { verdict: Verdict; lines: number[] };

export type CheckedLine = { text: string; heading?: boolean; step?: boolean };

type ReadLine = Pick<LineFoods, 'foods' | 'understood'> & { line: number };

/**
 * A recipe's ingredients, read once for any number of questions. `asides` are the headings and
 * steps that name further foods, which raise a doubt and never a certainty.
 */
export type RecipeFoods = ReadLine[] & { asides?: Omit<ReadLine, 'understood'>[] };

/** The ingredients and then the steps, for a check of the whole recipe. */
export function linesToCheck({
  ingredients,
  steps,
}: Record<'ingredients' | 'steps', readonly CheckedLine[]>): CheckedLine[] {
  return [
    ...ingredients,
    ...steps.flatMap(({ text, heading }) => (heading ? [] : { text, step: true })),
  ];
}

export function readRecipeFoods(
  lines: readonly CheckedLine[],
  language?: Language | null,
): RecipeFoods {
  const recipe: RecipeFoods = [];
  let listed: string | undefined;
  lines.forEach(({ text, heading, step }, line) => {
    if (step || heading) {
      const below = lines[line + 1];
      const foods = step
        ? foodsOfStep(text, (listed ??= listedWords(lines)), language)
        : foodsOfHeading(text, below !== undefined && !below.heading && !below.step, language);
      if (foods.length > 0) (recipe.asides ??= []).push({ foods, line });
    } else if (text.trim()) {
      const { foods, understood } = readLineFoods(text, language);
      recipe.push({ foods, understood, line });
    }
  });
  return recipe;
}

function listedWords(lines: readonly CheckedLine[]): string {
  return fold(lines.map(({ text, step }) => (step ? '' : text)).join(' '));
}

type FoodTest = (food: LineFood) => boolean;

export function findingFor(
  recipe: RecipeFoods,
  contains: FoodTest,
  mayContain: FoodTest,
): DietFinding {
  const certain: number[] = [];
  const doubtful: number[] = [];
  for (const { foods, understood, line } of recipe) {
    if (foods.some(contains)) certain.push(line);
    else if (!understood || foods.some(mayContain)) doubtful.push(line);
  }
  if (certain.length > 0) return { verdict: 'contains', lines: certain };
  for (const { foods, line } of recipe.asides ?? []) if (foods.some(contains)) doubtful.push(line);
  const cleared = doubtful.length === 0 && recipe.length > 0;
  return { verdict: cleared ? 'none-found' : 'check-label', lines: doubtful };
}
