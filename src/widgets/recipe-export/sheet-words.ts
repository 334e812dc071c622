import type { RecipeContent } from '@cooking/core/recipe';
import type { SheetWords } from '@cooking/core/recipe-sheet';
import { scaleYieldText } from '@cooking/core/recipe-text';
import { formatDuration, type Translate } from '@/shared/i18n';

export function sheetWords(t: Translate, recipe: RecipeContent, times: number): SheetWords {
  const { servings, yieldText, totalMinutes, language } = recipe;
  const isBareNumber = /^\d+$/.test(yieldText ?? '');
  const base = isBareNumber ? Number(yieldText) : servings;
  const counted = base ? t('recipe.servingCount', { count: Math.round(base * times) }) : '';
  return {
    facts: [
      yieldText && !isBareNumber ? scaleYieldText(yieldText, times, language) : counted,
      totalMinutes ? `${t('exchange.totalTime')}: ${formatDuration(t, totalMinutes * 60)}` : '',
    ],
    ingredients: t('recipe.ingredients'),
    steps: t('recipe.steps'),
    source: t('exchange.source'),
    notScaled: t('recipe.notScaled'),
    partlyScaled: t('recipe.partlyScaled'),
  };
}
