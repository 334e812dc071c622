import { isRefusal } from '@cooking/core/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useSavedItem } from '@/entities/cookbook';
import { QueryView, Screen, ScreenHeader, shownData } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { useOpenRecipe } from '@/widgets/recipe';
import { LostRecipe } from '../components/lost-recipe';
import { RecipeBody } from '../components/recipe-body';
import { RecipeMenu } from '../components/recipe-menu';
import { RecipeSkeleton } from '../components/recipe-skeleton';

export function RecipeScreen(): ReactElement {
  const t = useText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOpenRecipe(id);
  const shown = shownData(query);
  const saved = useSavedItem(id);
  return (
    <Screen>
      <ScreenHeader
        rounded={false}
        title={t('recipe.recipe')}
        actions={shown && <RecipeMenu view={shown} />}
      />
      {saved && (!saved.face || isRefusal(query.error, 'unavailable')) ? (
        <LostRecipe item={saved} />
      ) : (
        <QueryView query={query} skeleton={<RecipeSkeleton />}>
          {(view) => <RecipeBody view={view} />}
        </QueryView>
      )}
    </Screen>
  );
}
