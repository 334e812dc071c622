import { dietName } from '@cooking/core/diet';
import { contradictedDiets } from '@cooking/core/diet-check';
import type { PostDetails } from '@cooking/core/publishing';
import { useWatch, type Control } from 'react-hook-form';
import { useKeptRecipe } from '@/entities/cookbook';
import { useLanguage, useText } from '@/shared/i18n';

/** Why the attached recipe does not fit a chosen diet. The server would refuse such a post. */
export function useDietObjection(control: Control<PostDetails>): string | undefined {
  const t = useText();
  const language = useLanguage();
  const [recipeId, diets] = useWatch({ control, name: ['recipeId', 'diets'] });
  const recipe = useKeptRecipe(recipeId ?? '')?.recipe;
  if (!recipe || diets.length === 0) return undefined;
  const [first] = contradictedDiets(recipe.ingredients, diets, recipe.language);
  if (!first) return undefined;
  const line = recipe.ingredients.find((_, index) => first.lines.includes(index))?.text ?? '';
  return t('recipe.dietObjection', { diet: dietName(first.diet, language), line });
}
