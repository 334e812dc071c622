import { DIET_IDS, dietName } from '@cooking/core/diet';
import { ALLERGEN_IDS, allergenName } from '@cooking/core/food';
import type { ListName } from '@cooking/core/search-lists';
import type { ReactElement } from 'react';
import { useChangeList, useSearchLists } from '@/entities/search-lists';
import {
  AppText,
  QueryView,
  RowsSkeleton,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '@/shared/components';
import { useLanguage, useText } from '@/shared/i18n';
import { ToggleChips } from '@/widgets/search-filters';
import { AvoidedFoods } from '../components/avoided-foods';

export function AvoidListScreen(): ReactElement {
  const t = useText();
  const language = useLanguage();
  const changeList = useChangeList();
  const toggling = (list: ListName) => (item: string, chosen: boolean) =>
    changeList(list, chosen ? 'include' : 'exclude', [item]);

  return (
    <Screen>
      <ScreenHeader title={t('search.avoidList')} />
      <QueryView query={useSearchLists()} skeleton={<RowsSkeleton />}>
        {({ avoidedFoods, avoidedAllergens, keptDiets }) => (
          <ScreenBody>
            <AppText color="secondary">{t('search.avoidHint')}</AppText>
            <AvoidedFoods entries={avoidedFoods} />
            <ToggleChips
              label={t('search.allergens')}
              hint={t('search.allergensHint')}
              choices={ALLERGEN_IDS}
              nameOf={(allergen) => allergenName(allergen, language)}
              chosen={avoidedAllergens}
              onToggle={toggling('avoidedAllergens')}
            />
            <ToggleChips
              label={t('search.dietsIKeep')}
              choices={DIET_IDS}
              nameOf={(diet) => dietName(diet, language)}
              chosen={keptDiets}
              onToggle={toggling('keptDiets')}
            />
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
