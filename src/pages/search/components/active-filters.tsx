import { dietName } from '@cooking/core/diet';
import { allergenName } from '@cooking/core/food';
import { asksForAnything, ingredientLabel } from '@cooking/core/search';
import { router } from 'expo-router';
import union from 'lodash/union';
import { useEffect, useRef, type ReactElement } from 'react';
import { Chip } from '@/shared/components';
import { useLanguage, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { FilterChips, RemovableChip, type FilterKind } from '@/widgets/search-filters';
import type { SearchProps } from '../model/current-search';
import { CreatorPicker } from './creator-picker';
import { NamedCreatorChip } from './named-creator-chip';

const KINDS: FilterKind[] = ['with', 'without', 'time', 'diet', 'cuisine'];

export function ActiveFilters({ search }: SearchProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const { link, query, change } = search;
  const [first, ...others] = [
    ...query.avoid.allergens.map((allergen) => allergenName(allergen, language)),
    ...query.avoid.foods.map((food) => ingredientLabel(food, language)),
    ...query.avoid.diets.map((diet) => dietName(diet, language)),
  ];
  const names = others.length > 0 ? `${first} +${others.length}` : first;

  const latest = useRef(search);
  useEffect(() => {
    latest.current = search;
  });
  function addCreator(id: string): void {
    const now = latest.current;
    now.change({ query: { ...now.query, creators: union(now.query.creators, [id]) } });
  }

  return (
    <FilterChips
      kinds={KINDS}
      query={query}
      onChange={(next) => change({ query: next })}
      moreFilters={<CreatorPicker search={search} onFound={addCreator} />}
    >
      {/* It opens the list rather than removing it: one slip of the thumb must not drop an allergy. */}
      {(names !== undefined || !asksForAnything(link)) && (
        <Chip
          icon="ban-outline"
          selected={names !== undefined}
          label={names ? t('search.avoiding', { names }) : t('search.avoidList')}
          onPress={() => router.push(routes.avoidList)}
        />
      )}
      <NamedCreatorChip search={search} />
      {link.fromPantry && (
        <RemovableChip label={t('search.pantry')} onRemove={() => change({ fromPantry: false })} />
      )}
    </FilterChips>
  );
}
