import { CUISINE_IDS, cuisineName } from '@cooking/core/cuisine';
import { DIET_IDS, dietName } from '@cooking/core/diet';
import { COMMON_CUISINES, NO_SEARCH, type SearchQuery } from '@cooking/core/search';
import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { Chip, ChipWrap } from '@/shared/components';
import { space, useTabBarClearance } from '@/shared/design';
import { useLanguage, useText } from '@/shared/i18n';
import type { SearchProps } from '../model/current-search';
import { Nearby } from './nearby';
import { PantryCard } from './pantry-card';
import { PastSearches } from './past-searches';
import { Section } from './section';
import { Trending } from './trending';

/** What the Search tab shows before anything is typed. */
export function StartView({ search }: SearchProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const clearance = useTabBarClearance();
  const [allCuisines, setAllCuisines] = useState(false);
  const browse = (filters: Partial<SearchQuery>): void =>
    search.change({ query: { ...NO_SEARCH.query, ...filters }, group: null });

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={{
        gap: space.md,
        paddingHorizontal: space.lg,
        paddingTop: space.xs,
        paddingBottom: clearance,
      }}
    >
      <PantryCard search={search} />
      <PastSearches search={search} />
      <Trending search={search} />
      <Nearby />
      <Section title={t('search.cuisines')}>
        <ChipWrap>
          {(allCuisines ? CUISINE_IDS : COMMON_CUISINES).map((cuisine) => (
            <Chip
              key={cuisine}
              label={cuisineName(cuisine, language)}
              onPress={() => browse({ cuisines: [cuisine] })}
            />
          ))}
          {!allCuisines && (
            <Chip
              label={t('search.showAll')}
              endIcon="chevron-down"
              onPress={() => setAllCuisines(true)}
            />
          )}
        </ChipWrap>
      </Section>
      <Section title={t('search.diets')}>
        <ChipWrap>
          {DIET_IDS.map((diet) => (
            <Chip
              key={diet}
              label={dietName(diet, language)}
              onPress={() => browse({ diets: [diet] })}
            />
          ))}
        </ChipWrap>
      </Section>
    </ScrollView>
  );
}
