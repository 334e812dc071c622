import type { RecipeContent } from '@cooking/core/recipe';
import { minutesBeyondTotal } from '@cooking/core/recipe-time';
import { formatDuration, type Translate } from '@/shared/i18n';

/** The stated total, or the least that the steps take if that is plainly more. */
export function totalTimeText(t: Translate, recipe: RecipeContent): string | null {
  const least = minutesBeyondTotal(recipe);
  if (least !== null) return t('recipe.atLeast', { time: formatDuration(t, least * 60) });
  return recipe.totalMinutes === null ? null : formatDuration(t, recipe.totalMinutes * 60);
}
