import { findFoods } from '../../food';
import { parseIngredient } from '../../ingredient';
import type { RecipeContent } from '../../recipe';
import { readRecipeText } from '../../recipe-text';
import { type Draft, type DraftLine, draftWith } from '../draft';
import { IMPORT_LIMITS, refusal } from '../problem';

function isEvidentIngredient({ text }: DraftLine): boolean {
  return parseIngredient(text).unit !== null || findFoods(text).length > 0;
}

export function statedFacts(
  facts: Pick<RecipeContent, 'yieldText' | 'servings' | 'totalMinutes'>,
): Pick<Draft, 'yield' | 'times'> {
  return {
    yield: facts.yieldText ?? String(facts.servings ?? ''),
    times: { totalTime: String(facts.totalMinutes ?? '') },
  };
}

/** Null for text that is no recipe: any prose can be split into a title and steps. */
export function pastedDraft(text: string, address: string): Draft | null {
  if (text.length > IMPORT_LIMITS.plainTextCharacters) throw refusal('recipe-too-long');
  const { title, description, ingredients, steps, source, ...facts } = readRecipeText(text);
  const hasTitledList =
    ingredients.length > 0 && /^\P{L}{0,9}(?:ingr[eé]dient|(?:ال)?(?:مكونات|مقادير))/imu.test(text);
  if (!hasTitledList && !ingredients.some(isEvidentIngredient)) return null;
  return draftWith({
    title,
    description,
    ingredients,
    steps,
    ...statedFacts(facts),
    siteName: source?.name ?? '',
    url: source?.url ?? address,
  });
}
