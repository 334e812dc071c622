import type { RecipeValues } from '@cooking/core/recipe-edit';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useMyId } from '@/entities/session';
import { deviceDraft } from '@/modules/device-store';
import { RowsSkeleton } from '@/shared/components';
import { RecipeFields } from './recipe-fields';
import type { RecipeFormProps } from './types';

export function RecipeForm({ draftKey, ...props }: RecipeFormProps): ReactElement {
  const myId = useMyId();
  const draft = useMemo(
    () => deviceDraft<RecipeValues>(myId, `recipe-${draftKey}.v1`),
    [myId, draftKey],
  );
  const [restored, setRestored] = useState<RecipeValues | null>();
  useEffect(() => void draft.read().then(setRestored, () => setRestored(null)), [draft]);

  if (restored === undefined) return <RowsSkeleton />;
  return (
    <RecipeFields
      key={restored ? 'draft' : 'stored'}
      {...props}
      draft={draft}
      restored={restored}
      onDraftDiscarded={() => setRestored(null)}
    />
  );
}
