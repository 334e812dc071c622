import { CUISINE_IDS, cuisineName } from '@cooking/core/cuisine';
import { DIET_IDS, dietName } from '@cooking/core/diet';
import {
  COMMON_CUISINES,
  removeFilter,
  SEARCH_LIMITS,
  withoutFilters,
  type SearchQuery,
} from '@cooking/core/search';
import xor from 'lodash/xor';
import { Fragment, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, ChoiceChips, Divider, Sheet } from '@/shared/components';
import { space } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';
import { filterLabel } from './filter-label';
import { FoodPicker } from './food-picker';
import { ToggleChips } from './toggle-chips';
import { ClearCount } from './use-picker-text';

const MINUTES = [null, 15, 30, 45, 60, 120];
const RATINGS = [null, 3, 4, 5];

export type FilterKind = 'with' | 'without' | 'time' | 'diet' | 'cuisine' | 'rating';

export type FilterProps = {
  query: SearchQuery;
  onChange: (query: SearchQuery) => void;
  /** The kinds of filter that the sheet offers, in order. */
  kinds: readonly FilterKind[];
  /** The caller's own sections, which come after those. */
  moreFilters?: ReactNode;
};

/** Every choice takes effect at once, so closing the sheet loses nothing. */
export function FilterSheet({
  query,
  onChange,
  kinds,
  moreFilters,
  onClose,
}: FilterProps & { onClose: () => void }): ReactElement {
  const t = useText();
  const language = useLanguage();
  // Both food pickers may add what was left in them as the sheet closes, with no render between.
  const latest = useRef(query);
  useEffect(() => {
    latest.current = query;
  }, [query]);
  function change(changes: Partial<SearchQuery>): void {
    latest.current = { ...latest.current, ...changes };
    onChange(latest.current);
  }

  const [clears, setClears] = useState(0);
  function clear(): void {
    setClears(clears + 1);
    change(withoutFilters(query));
  }

  const limitName = (kind: 'time' | 'rating', value: number | null): string =>
    value === null ? t('search.noLimit') : filterLabel(t, language, { kind, value });

  const sections: Record<FilterKind, ReactElement> = {
    with: (
      <>
        <FoodFilter kind="with" query={query} onChange={change} />
        {query.ingredients.length > 1 && (
          <ChoiceChips
            label={t('search.mustHave')}
            choices={['all', 'any'] as const}
            nameOf={(match) => t(`search.match-${match}`)}
            value={query.ingredientMatch}
            onChange={(ingredientMatch) => change({ ingredientMatch })}
          />
        )}
      </>
    ),
    without: <FoodFilter kind="without" query={query} onChange={change} />,
    time: (
      <ChoiceChips
        label={t('search.totalTime')}
        choices={MINUTES}
        nameOf={(minutes) => limitName('time', minutes)}
        value={query.maxMinutes}
        onChange={(maxMinutes) => change({ maxMinutes })}
      />
    ),
    diet: (
      <ToggleChips
        label={t('search.diets')}
        choices={DIET_IDS}
        nameOf={(diet) => dietName(diet, language)}
        chosen={query.diets}
        onToggle={(diet) => change({ diets: xor(query.diets, [diet]) })}
      />
    ),
    cuisine: (
      <ToggleChips
        label={t('search.cuisines')}
        choices={CUISINE_IDS}
        common={COMMON_CUISINES}
        nameOf={(cuisine) => cuisineName(cuisine, language)}
        chosen={query.cuisines}
        onToggle={(cuisine) => change({ cuisines: xor(query.cuisines, [cuisine]) })}
      />
    ),
    rating: (
      <ChoiceChips
        label={t('search.myRating')}
        choices={RATINGS}
        nameOf={(stars) => limitName('rating', stars)}
        value={query.minRating}
        onChange={(minRating) => change({ minRating })}
      />
    ),
  };

  return (
    <Sheet title={t('search.filters')} heightShare={0.88} onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        automaticallyAdjustKeyboardInsets
        contentContainerStyle={{ gap: space.lg, padding: space.xl, paddingTop: space.sm }}
      >
        <ClearCount value={clears}>
          {kinds.map((kind) => (
            <Fragment key={kind}>{sections[kind]}</Fragment>
          ))}
          {moreFilters}
        </ClearCount>
      </ScrollView>
      <Divider />
      <View style={{ flexDirection: 'row', gap: space.sm, padding: space.md }}>
        <Button compact look="plain" label={t('search.clearFilters')} onPress={clear} />
        <Button compact label={t('search.showResults')} style={{ flex: 1 }} onPress={onClose} />
      </View>
    </Sheet>
  );
}

type FoodFilterProps = {
  kind: 'with' | 'without';
  query: SearchQuery;
  onChange: (changes: Partial<SearchQuery>) => void;
};

function FoodFilter({ kind, query, onChange }: FoodFilterProps): ReactElement {
  const t = useText();
  const field = kind === 'with' ? 'ingredients' : 'without';
  return (
    <FoodPicker
      label={t(`search.${kind}`)}
      chosen={query[field]}
      limit={SEARCH_LIMITS.ingredients}
      used={query.ingredients.length + query.without.length}
      onAdd={(added) => onChange({ [field]: [...query[field], ...added] })}
      onRemove={(value) => onChange(removeFilter(query, { kind, value }))}
    />
  );
}
