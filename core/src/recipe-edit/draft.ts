import type { Conflict, RecipeContent } from '../recipe';
import { changesFrom, mergeRecipes, openConflicts, withOtherVersion } from '../recipe-merge';
import { contentSoFar, valuesOf, withUnreadFields, type RecipeValues } from './form';

/** A stored recipe, or a blank one, which has no time. */
export type RecipeVersion = RecipeContent & { updatedAt?: number };

/** A form that is not yet saved. */
export type RecipeDraft = {
  /** The recipe that the typing started from. */
  base: RecipeVersion;
  values: RecipeValues;
  /** Where another device changed what the draft also changes. */
  conflicts: Conflict[];
};

function mergedInto(
  stored: RecipeVersion,
  { base, values, conflicts }: Omit<RecipeDraft, 'base'> & { base: RecipeVersion | null },
): RecipeDraft {
  const edited = contentSoFar(values, base ?? stored);
  const merged = mergeRecipes(`draft-${stored.updatedAt}`, { base, edited, stored });
  // An earlier version of the same place has been replaced on the other device too.
  const earlier = conflicts.filter(
    ({ part, lineId }) =>
      !merged.conflicts.some((one) => one.part === part && one.lineId === lineId),
  );
  return {
    base: stored,
    values: withUnreadFields(valuesOf(merged.content), values),
    conflicts: openConflicts(merged.content, [...earlier, ...merged.conflicts]),
  };
}

/** The draft with what other devices have changed since. An older copy changes nothing. */
export function caughtUp(draft: RecipeDraft, stored: RecipeVersion): RecipeDraft {
  if ((stored.updatedAt ?? 0) <= (draft.base.updatedAt ?? 0)) return draft;
  const differs = Object.keys(changesFrom(draft.base, stored)).length > 0;
  return differs ? mergedInto(stored, draft) : { ...draft, base: stored };
}

/**
 * A draft of version 1 is only its values. If its recipe was ever edited, that may have been after
 * the draft began, so the cook is shown each difference.
 */
export function draftOfValues(
  values: RecipeValues,
  stored: RecipeVersion & { createdAt?: number },
): RecipeDraft {
  if (stored.updatedAt === stored.createdAt) return { base: stored, values, conflicts: [] };
  return mergedInto(stored, { base: null, values, conflicts: [] });
}

/** The form once the cook has chosen the other device's version. */
export function valuesWithOther({ base, values }: RecipeDraft, conflict: Conflict): RecipeValues {
  const chosen = valuesOf(withOtherVersion(contentSoFar(values, base), conflict));
  return withUnreadFields(chosen, values);
}
