import type { Conflict, RecipeView } from '@cooking/core/recipe';
import { isList, versionAt, withOtherVersion } from '@cooking/core/recipe-merge';
import { useEffect, useRef, type ReactElement } from 'react';
import { useSaveRecipe, type RecipeSave } from '@/entities/recipe';
import { showToast } from '@/shared/components';
import { describeError, useText } from '@/shared/i18n';
import { ConflictChoices } from './conflict-choices';

/** On the page of my own recipe. A choice is an edit like any other, so it works offline. */
export function StoredConflicts({ view }: { view: RecipeView }): ReactElement | null {
  const t = useText();
  const saveRecipe = useSaveRecipe();
  const { recipe, conflicts = [] } = view;

  // Undo is pressed on a later drawing of the recipe than the choice was.
  const shown = useRef(view);
  useEffect(() => {
    shown.current = view;
  });

  function save(edit: Omit<RecipeSave, 'id' | 'before'>): void {
    saveRecipe({ id: recipe.id, before: shown.current, ...edit }).catch((error: unknown) =>
      showToast(describeError(t, error)),
    );
  }

  function choose(conflict: Conflict, other: boolean): void {
    const content = other ? withOtherVersion(recipe, conflict) : recipe;
    save({ content, decidedIds: [conflict.id] });
    // The server deletes the photo that was not chosen.
    if (conflict.part === 'photo' || conflict.part === 'diets') return;
    const before = { ...recipe, ...(!isList(conflict.part) && versionAt(recipe, conflict)) };
    showToast(t('sync.kept'), {
      label: t('common.undo'),
      onPress: () => save({ base: content, content: before, undecided: [conflict] }),
    });
  }

  return <ConflictChoices content={recipe} conflicts={conflicts} onChoose={choose} />;
}
