import type { RecipeValues } from '@cooking/core/recipe-edit';
import isEqual from 'lodash/isEqual';
import throttle from 'lodash/throttle';
import { useEffect, useRef, useState } from 'react';
import { useStorageFault, type Draft } from '@/modules/device-store';
import type { Form } from './types';

const EVERY_MS = 300;

type Autosave = {
  /** The last change could not be stored. */
  failed: boolean;
  /** Removes the draft, and writes no other. */
  end: () => Promise<void>;
};

/** Keeps a draft for as long as the form differs from `saved`. */
export function useAutosave(form: Form, draft: Draft<RecipeValues>, saved: RecipeValues): Autosave {
  const { subscribe, getValues } = form;
  const ended = useRef(false);
  const [failed, setFailed] = useState(false);
  const { fault } = useStorageFault();

  useEffect(() => {
    const write = throttle(() => {
      if (ended.current) return;
      const values = getValues();
      draft.write(isEqual(values, saved) ? null : values).then(
        () => setFailed(false),
        () => setFailed(true),
      );
    }, EVERY_MS);
    const unsubscribe = subscribe({ formState: { values: true }, callback: write });
    return () => {
      unsubscribe();
      write.flush();
    };
  }, [subscribe, getValues, draft, saved]);

  return {
    failed: failed && fault !== null,
    end: () => {
      ended.current = true;
      setFailed(false);
      return draft.write(null);
    },
  };
}
