import { Refusal } from '../contract';
import type { DietId } from '../diet';
import { contradictedDiets } from '../diet-check';
import { mediaOwnerId, mediaTypeOf } from '../media';
import { photoPathsOf, type RecipeContent, type RecipeRefusalCode } from '../recipe';

/** Refuses content that fits its schema but that this author may not store. */
export function checkRecipe(content: RecipeContent, authorId: string): void {
  const { ingredients, diets, language } = content;
  for (const photoPath of photoPathsOf(content)) {
    if (mediaOwnerId(photoPath) !== authorId) throw new Refusal('not-allowed');
    if (!mediaTypeOf(photoPath).contentType.startsWith('image/')) {
      throw new Refusal('invalid-input', { field: 'photoPath' });
    }
  }
  for (const field of ['ingredients', 'steps'] as const) {
    const ids = content[field].map(({ id }) => id);
    if (new Set(ids).size < ids.length) throw new Refusal('invalid-input', { field });
  }
  const [contradiction] = contradictedDiets(ingredients, diets, language);
  if (contradiction) {
    const line = ingredients.find((_, index) => contradiction.lines.includes(index))?.text ?? '';
    throw new Refusal<RecipeRefusalCode>('diet-contradicted', { diet: contradiction.diet, line });
  }
}

export function uncontradictedDiets(recipe: RecipeContent, diets: readonly DietId[]): DietId[] {
  const contradictions = contradictedDiets(recipe.ingredients, diets, recipe.language);
  return diets.filter((claimed) => !contradictions.some(({ diet }) => diet === claimed));
}
