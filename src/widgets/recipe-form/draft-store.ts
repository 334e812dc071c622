import { draftOfValues } from '@cooking/core/recipe-edit';
import type { RecipeDraft, RecipeValues, RecipeVersion } from '@cooking/core/recipe-edit';
import { deviceDraft } from '@/modules/device-store';

export type DraftStore = {
  read: (stored: RecipeVersion) => Promise<RecipeDraft | null>;
  /** Null removes the draft. */
  write: (draft: RecipeDraft | null) => Promise<void>;
};

/** Reads a draft of either version, and replaces it with one of version 2. */
export function draftStore(uid: string, draftKey: string): DraftStore {
  const current = deviceDraft<RecipeDraft>(uid, `recipe-${draftKey}.v2`);
  const first = deviceDraft<RecipeValues>(uid, `recipe-${draftKey}.v1`);
  return {
    read: async (stored) => {
      const [draft, values] = await Promise.all([current.read(), first.read()]);
      return draft ?? (values && draftOfValues(values, stored));
    },
    write: async (draft) => {
      await current.write(draft);
      await first.write(null);
    },
  };
}
