import { cuisineName } from '@cooking/core/cuisine';
import { CLAIMED_DIET_IDS, dietName, type DietId } from '@cooking/core/diet';
import type { Post } from '@cooking/core/post';
import { cuisinesOf, type Recipe } from '@cooking/core/recipe';
import { unbrokenDiets } from '@cooking/core/search';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { Chip, ChipWrap } from '@/shared/components';
import { useLanguage, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';

export function RecipeTags({
  post,
  recipe,
}: {
  post: Post | null;
  recipe: Recipe;
}): ReactElement | null {
  const t = useText();
  const language = useLanguage();
  const cuisines = cuisinesOf(recipe);
  const diets = useMemo(() => unbrokenDiets(post, recipe), [post, recipe]);
  if (cuisines.length === 0 && diets.length === 0) return null;

  function labelOf(diet: DietId): string {
    const name = dietName(diet, language);
    return CLAIMED_DIET_IDS.some((id) => id === diet) ? t('recipe.claimed', { diet: name }) : name;
  }

  return (
    <ChipWrap>
      {cuisines.map((cuisine) => (
        <Chip
          key={cuisine}
          role="link"
          icon="earth-outline"
          label={cuisineName(cuisine, language)}
          onPress={() => router.push(routes.search({ cuisine }))}
        />
      ))}
      {diets.map((diet) => (
        <Chip
          key={diet}
          role="link"
          label={labelOf(diet)}
          onPress={() => router.push(routes.search({ diet }))}
        />
      ))}
    </ChipWrap>
  );
}
