import type { Conflict, RecipeView } from '@cooking/core/recipe';
import { withOtherVersion } from '@cooking/core/recipe-merge';
import type { ReactElement } from 'react';
import { useSaveRecipe } from '@/entities/recipe';
import { showToast } from '@/shared/components';
import { describeError, useText } from '@/shared/i18n';
import { ConflictChoices } from './conflict-choices';

/** On the page of my own recipe. A choice is an edit like any other, so it works offline. */
export function StoredConflicts({ view }: { view: RecipeView }): ReactElement | null {
  const t = useText();
  const saveRecipe = useSaveRecipe();
  const { recipe, conflicts = [] } = view;

  function choose(conflict: Conflict, other: boolean): void {
    const content = other ? withOtherVersion(recipe, conflict) : recipe;
    saveRecipe({ id: recipe.id, content, before: view, decidedIds: [conflict.id] }).catch(
      (error: unknown) => showToast(describeError(t, error)),
    );
  }

  return <ConflictChoices content={recipe} conflicts={conflicts} onChoose={choose} />;
}
