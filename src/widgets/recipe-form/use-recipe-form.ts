import type { Conflict } from '@cooking/core/recipe';
import { caughtUp, recipeFormSchema, valuesOf, valuesWithOther } from '@cooking/core/recipe-edit';
import type { RecipeDraft, RecipeVersion } from '@cooking/core/recipe-edit';
import { isSame } from '@cooking/core/recipe-merge';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { dropPickedPhoto } from './photo-field';
import type { Form, Origin } from './types';

type RecipeFormState = {
  form: Form;
  origin: Origin;
  choose: (conflict: Conflict, other: boolean) => void;
};

/** A form that takes up what other devices change in `stored`, and keeps what has been typed. */
export function useRecipeForm(
  stored: RecipeVersion,
  restored: RecipeDraft | null,
): RecipeFormState {
  const [opened] = useState(() =>
    restored
      ? caughtUp(restored, stored)
      : { base: stored, values: valuesOf(stored), conflicts: [] },
  );
  const [origin, setOrigin] = useState<Origin>({ base: opened.base, conflicts: opened.conflicts });
  const form = useForm({
    resolver: zodResolver(recipeFormSchema(origin.base)),
    defaultValues: opened.values,
  });
  const typed = (): RecipeDraft => ({ ...origin, values: form.getValues() });

  function show({ base, conflicts, values }: RecipeDraft): void {
    if (!isSame(values, form.getValues())) form.reset(values, { keepIsSubmitted: true });
    setOrigin({ base, conflicts });
  }

  const catchUp = useEffectEvent(() => {
    const draft = typed();
    const next = caughtUp(draft, stored);
    // The cook's own save comes back as a newer recipe while the form is closing.
    if (next !== draft && !form.formState.isSubmitting) show(next);
  });
  // eslint-disable-next-line react-hooks/set-state-in-effect -- The form's values live outside React.
  useEffect(() => catchUp(), [stored]);

  function choose(conflict: Conflict, other: boolean): void {
    const draft = typed();
    const values = other ? valuesWithOther(draft, conflict) : draft.values;
    if (values.photoPath !== draft.values.photoPath) {
      dropPickedPhoto(draft.values.photoPath, origin.base.photoPath);
    }
    show({ ...draft, values, conflicts: draft.conflicts.filter(({ id }) => id !== conflict.id) });
  }

  return { form, origin, choose };
}
