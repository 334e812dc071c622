import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useSaveRecipe } from '@/entities/recipe';
import { useMyId } from '@/entities/session';
import { Notice, QueryView, RowsSkeleton, Screen, ScreenHeader } from '@/shared/components';
import { useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { useOpenRecipe } from '@/widgets/recipe';
import { RecipeForm } from '@/widgets/recipe-form';

export function EditRecipeScreen(): ReactElement {
  const t = useText();
  const myId = useMyId();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useOpenRecipe(id);
  const saveRecipe = useSaveRecipe();
  const openRecipe = (): void => router.dismissTo(routes.recipe(id));
  return (
    <Screen>
      <ScreenHeader title={t('recipe.edit')} />
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {(view) =>
          view.recipe.authorId === myId ? (
            <RecipeForm
              draftKey={id}
              content={view.recipe}
              post={view.post}
              onSave={(content, { base, conflicts }) =>
                saveRecipe({ id, content, before: view, base, undecided: conflicts })
              }
              onSaved={openRecipe}
            />
          ) : (
            <Notice
              icon="lock-closed-outline"
              title={view.recipe.title}
              hint={t('recipe.onlyAuthor')}
              action={{ label: t('recipe.openRecipe'), onPress: openRecipe }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
