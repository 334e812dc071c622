import type { RecipeContent } from '@cooking/core/recipe';
import type { SheetWords } from '@cooking/core/recipe-sheet';
import { scaleYieldText } from '@cooking/core/recipe-text';
import type { Translate } from '@/shared/i18n';
import { totalTimeText } from '@/widgets/total-time';

export function sheetWords(t: Translate, recipe: RecipeContent, times: number): SheetWords {
  const { servings, yieldText, language } = recipe;
  const time = totalTimeText(t, recipe);
  const isBareNumber = /^\d+$/.test(yieldText ?? '');
  const base = isBareNumber ? Number(yieldText) : servings;
  const counted = base ? t('recipe.servingCount', { count: Math.round(base * times) }) : '';
  return {
    facts: [
      yieldText && !isBareNumber ? scaleYieldText(yieldText, times, language) : counted,
      time ? `${t('exchange.totalTime')}: ${time}` : '',
    ],
    ingredients: t('recipe.ingredients'),
    steps: t('recipe.steps'),
    source: t('exchange.source'),
    notScaled: t('recipe.notScaled'),
    partlyScaled: t('recipe.partlyScaled'),
  };
}
