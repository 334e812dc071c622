import type { Conflict } from '@cooking/core/recipe';
import { contentSoFar } from '@cooking/core/recipe-edit';
import { openConflicts } from '@cooking/core/recipe-merge';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ConflictChoices } from '@/widgets/recipe-conflicts';
import { usePickedPhoto } from './photo-field';
import type { Form, Origin } from './types';

type DraftConflictsProps = {
  form: Form;
  origin: Origin;
  onChoose: (conflict: Conflict, other: boolean) => void;
};

/** Shows the draft's side of each conflict as it is being typed. */
export function DraftConflicts({ form, origin, onChoose }: DraftConflictsProps): ReactElement {
  const values = useWatch({ control: form.control, compute: (all) => all });
  const content = contentSoFar(values, origin.base);
  return (
    <ConflictChoices
      content={content}
      conflicts={openConflicts(content, origin.conflicts)}
      photoUri={usePickedPhoto(content.photoPath, origin.base.photoPath).uri}
      onChoose={onChoose}
    />
  );
}
