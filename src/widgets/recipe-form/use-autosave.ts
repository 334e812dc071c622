import { valuesOf } from '@cooking/core/recipe-edit';
import { isSame } from '@cooking/core/recipe-merge';
import throttle from 'lodash/throttle';
import { useEffect, useRef, useState } from 'react';
import { useStorageFault } from '@/modules/device-store';
import type { DraftStore } from './draft-store';
import type { Form, Origin } from './types';

const EVERY_MS = 300;

type Autosave = {
  /** The last change could not be stored. */
  failed: boolean;
  /** Removes the draft, and writes no other. */
  end: () => Promise<void>;
};

/** Keeps a draft for as long as the form differs from the recipe that it started from. */
export function useAutosave(form: Form, store: DraftStore, origin: Origin): Autosave {
  const { subscribe, getValues } = form;
  const ended = useRef(false);
  const [failed, setFailed] = useState(false);
  const { fault } = useStorageFault();

  useEffect(() => {
    const saved = valuesOf(origin.base);
    const write = throttle(() => {
      if (ended.current) return;
      const values = getValues();
      store.write(isSame(values, saved) ? null : { ...origin, values }).then(
        () => setFailed(false),
        () => setFailed(true),
      );
    }, EVERY_MS);
    // A choice between two versions may change no value.
    write();
    const unsubscribe = subscribe({ formState: { values: true }, callback: write });
    return () => {
      unsubscribe();
      write.flush();
    };
  }, [subscribe, getValues, store, origin]);

  return {
    failed: failed && fault !== null,
    end: () => {
      ended.current = true;
      setFailed(false);
      return store.write(null);
    },
  };
}
