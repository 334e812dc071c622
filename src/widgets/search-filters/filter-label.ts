import { cuisineName } from '@cooking/core/cuisine';
import { dietName } from '@cooking/core/diet';
import { allergenName, foodById, isAllergenId } from '@cooking/core/food';
import type { Language } from '@cooking/core/language';
import { ingredientLabel, type SearchFilter } from '@cooking/core/search';
import { useHandles } from '@/entities/profile';
import { formatDuration, formatHandle, useLanguage, useText, type Translate } from '@/shared/i18n';

export function filterLabel(t: Translate, language: Language, filter: SearchFilter): string {
  const { kind, value } = filter;
  switch (kind) {
    case 'with':
      return t('search.withFood', { food: ingredientLabel(value, language) });
    case 'without': {
      const isAllergen = isAllergenId(value) && !foodById(value);
      const food = isAllergen ? allergenName(value, language) : ingredientLabel(value, language);
      return t('search.withoutFood', { food });
    }
    case 'cuisine':
      return cuisineName(value, language);
    case 'diet':
      return dietName(value, language);
    case 'time':
      return t('search.upTo', { time: formatDuration(t, value * 60) });
    case 'rating':
      return t('search.ratedAtLeast', { stars: value });
    case 'handle':
      return formatHandle(value);
    case 'hashtag':
      return `#${value}`;
    case 'creator':
      return t('search.kind-creator');
  }
}

/** As `filterLabel`, with each creator named by their handle. */
export function useFilterLabels(filters: readonly SearchFilter[]): string[] {
  const t = useText();
  const language = useLanguage();
  const handles = useHandles(
    filters.flatMap(({ kind, value }) => (kind === 'creator' ? value : [])),
  );
  return filters.map((filter) => {
    const handle = filter.kind === 'creator' && handles[filter.value];
    return handle ? formatHandle(handle) : filterLabel(t, language, filter);
  });
}
