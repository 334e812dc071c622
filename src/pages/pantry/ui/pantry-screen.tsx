import { COMMON_PANTRY, ingredientLabel, NO_SEARCH, storedSearch } from '@cooking/core/search';
import { LIST_LIMITS } from '@cooking/core/search-lists';
import { router } from 'expo-router';
import difference from 'lodash/difference';
import type { ReactElement } from 'react';
import { useChangeList, useSearchLists } from '@/entities/search-lists';
import {
  AppText,
  Button,
  QueryView,
  RowsSkeleton,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  showToast,
} from '@/shared/components';
import { describeCode, useLanguage, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { FoodPicker, ToggleChips } from '@/widgets/search-filters';

function showWhatICanCook(): void {
  router.dismissTo(`${routes.search()}?${storedSearch({ ...NO_SEARCH, fromPantry: true })}`);
}

export function PantryScreen(): ReactElement {
  const t = useText();
  const language = useLanguage();
  const lists = useSearchLists();
  const changeList = useChangeList();

  function toggle(food: string, have: boolean): void {
    const isFull = (lists.data?.pantry.length ?? 0) >= LIST_LIMITS.pantry;
    if (have && isFull) showToast(describeCode(t, `too-many:${LIST_LIMITS.pantry}`));
    else changeList('pantry', have ? 'include' : 'exclude', [food]);
  }

  return (
    <Screen>
      <ScreenHeader title={t('search.pantry')} />
      <QueryView query={lists} skeleton={<RowsSkeleton />}>
        {({ pantry }) => (
          <>
            <ScreenBody>
              <AppText color="secondary">{t('search.pantryHint')}</AppText>
              <FoodPicker
                label={t('search.whatIHave')}
                chosen={pantry}
                listed={difference(pantry, COMMON_PANTRY)}
                limit={LIST_LIMITS.pantry}
                onAdd={(foods) => changeList('pantry', 'include', foods)}
                onRemove={(food) => toggle(food, false)}
              />
              <ToggleChips
                label={t('search.everydayFoods')}
                choices={COMMON_PANTRY}
                nameOf={(food) => ingredientLabel(food, language)}
                chosen={pantry.filter((food) => COMMON_PANTRY.includes(food))}
                onToggle={toggle}
              />
            </ScreenBody>
            <ScreenFooter>
              <Button
                icon="restaurant-outline"
                label={t('search.whatCanICook')}
                onPress={showWhatICanCook}
              />
            </ScreenFooter>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
