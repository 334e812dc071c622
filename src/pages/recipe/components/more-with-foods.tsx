import { mainFoods } from '@cooking/core/cooking';
import { foodName } from '@cooking/core/food';
import type { Recipe } from '@cooking/core/recipe';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { Chip, ChipWrap } from '@/shared/components';
import { useLanguage, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { RecipeSection } from './recipe-section';

export function MoreWithFoods({ recipe }: { recipe: Recipe }): ReactElement | null {
  const t = useText();
  const language = useLanguage();
  const foods = useMemo(() => mainFoods(recipe), [recipe]);
  if (foods.length === 0) return null;
  return (
    <RecipeSection title={t('recipe.moreWith')}>
      <ChipWrap>
        {foods.map((food) => (
          <Chip
            key={food}
            role="link"
            icon="search"
            label={foodName(food, language)}
            onPress={() => router.push(routes.search({ with: foodName(food, language) }))}
          />
        ))}
      </ChipWrap>
    </RecipeSection>
  );
}
