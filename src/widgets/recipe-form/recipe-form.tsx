import type { RecipeDraft } from '@cooking/core/recipe-edit';
import { useEffect, useEffectEvent, useMemo, useState, type ReactElement } from 'react';
import { useMyId } from '@/entities/session';
import { RowsSkeleton } from '@/shared/components';
import { draftStore } from './draft-store';
import { RecipeFields } from './recipe-fields';
import type { RecipeFormProps } from './types';

export function RecipeForm({ draftKey, ...props }: RecipeFormProps): ReactElement {
  const myId = useMyId();
  const store = useMemo(() => draftStore(myId, draftKey), [myId, draftKey]);
  const [restored, setRestored] = useState<RecipeDraft | null>();
  const read = useEffectEvent(() => store.read(props.content));
  useEffect(() => void read().then(setRestored, () => setRestored(null)), [store]);

  if (restored === undefined) return <RowsSkeleton />;
  return (
    <RecipeFields
      key={restored ? 'draft' : 'stored'}
      {...props}
      store={store}
      restored={restored}
      onDraftDiscarded={() => setRestored(null)}
    />
  );
}
