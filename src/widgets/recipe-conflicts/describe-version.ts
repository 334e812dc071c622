import { cuisineName } from '@cooking/core/cuisine';
import type { Language } from '@cooking/core/language';
import { cuisinesOf, type Conflict, type RecipeContent } from '@cooking/core/recipe';
import { isList } from '@cooking/core/recipe-merge';
import { formatClock, formatDuration, type Translate } from '@/shared/i18n';

/** As the form names it: "Title", "Ingredient 3". */
export function placeName(t: Translate, content: RecipeContent, conflict: Conflict): string {
  const { part, lineId } = conflict;
  if (!isList(part)) return t(part === 'source' ? 'sync.source' : `recipe.${part}`);
  const lines = content[part];
  const at = lines.findIndex(({ id }) => id === lineId);
  const heading = lines[at]?.heading;
  if (heading === undefined) return t(`recipe.${part}`);
  const number = lines.slice(0, at + 1).filter((line) => line.heading === heading).length;
  if (heading) return t('recipe.heading', { number });
  return t(part === 'steps' ? 'recipe.step' : 'recipe.ingredient', { number });
}

/** What a recipe has in a conflict's place, a paragraph each. Empty if it has nothing there. */
export function versionWords(
  t: Translate,
  language: Language,
  content: RecipeContent,
  { part, lineId }: Conflict,
): string[] {
  const words = (...texts: (string | number | false | null | undefined)[]): string[] =>
    texts.filter((text) => typeof text === 'string' && text !== '').map(String);
  switch (part) {
    case 'title':
    case 'description':
      return words(content[part]);
    case 'cuisine':
      return cuisinesOf(content).map((cuisine) => cuisineName(cuisine, language));
    case 'yield':
      return words(
        content.yieldText,
        content.servings && t('recipe.servingCount', { count: content.servings }),
      );
    case 'time':
      return words(content.totalMinutes && formatDuration(t, content.totalMinutes * 60));
    case 'source':
      return words(content.source?.name, content.source?.url);
    case 'ingredients':
      return words(content.ingredients.find(({ id }) => id === lineId)?.text);
    case 'steps': {
      const {
        text,
        timerSec,
        videoSec = null,
      } = content.steps.find(({ id }) => id === lineId) ?? {};
      return words(
        text,
        timerSec && t('sync.timer', { time: formatDuration(t, timerSec) }),
        videoSec !== null && t('recipe.startsAt', { time: formatClock(videoSec) }),
      );
    }
    case 'photo':
    case 'diets':
      return [];
  }
}
