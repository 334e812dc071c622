import { blankRecipe } from '@cooking/core/recipe-edit';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useSaveRecipe } from '@/entities/recipe';
import { Screen, ScreenHeader } from '@/shared/components';
import { useLanguage, useText } from '@/shared/i18n';
import { routes } from '@/shared/navigation';
import { RecipeForm } from '@/widgets/recipe-form';

export function NewRecipeScreen(): ReactElement {
  const t = useText();
  const language = useLanguage();
  const saveRecipe = useSaveRecipe();
  const [id] = useState(randomUUID);
  const [blank] = useState(() => blankRecipe(language));
  return (
    <Screen>
      <ScreenHeader title={t('recipe.new')} />
      <RecipeForm
        draftKey="new"
        content={blank}
        onSave={(content) => saveRecipe({ id, content })}
        onSaved={() => router.replace(routes.recipe(id))}
      />
    </Screen>
  );
}
