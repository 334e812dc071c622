import { Refusal } from '../contract';
import { photoPathsOf, recipeContentSchema, withPhotos } from '../recipe';
import type { Conflict, RecipeContent, RecipeEdit } from '../recipe';
import { openConflicts, versionAt, type Merged } from './conflicts';
import { changesFrom, contentOnly, mergeRecipes } from './merge';
import { isSame } from './same';

/** The edit that makes `edited` of `base`. With no base, it names every field. */
export function editOf(id: string, base: RecipeContent | null, edited: RecipeContent): RecipeEdit {
  const changes = base ? changesFrom(base, edited) : contentOnly(edited);
  return { id, base: base && contentOnly(base), changes, undecided: [], decidedIds: [] };
}

/** The whole recipe as the cook saved it. */
export function editedContent({
  base,
  changes,
}: Pick<RecipeEdit, 'base' | 'changes'>): RecipeContent {
  return checkedContent({ ...base, ...changes });
}

/** Refuses what is not a whole recipe within the limits, which two lists merged may pass. */
export function checkedContent(content: unknown): RecipeContent {
  const { data, error } = recipeContentSchema.safeParse(content);
  if (data) return data;
  throw new Refusal('invalid-input', { field: error.issues[0]?.path.join('.') ?? '' });
}

/** A recipe that is new, or that was deleted meanwhile, and with it the photos that it had. */
function written(edit: RecipeEdit, edited: RecipeContent): Merged {
  const { photoPath } = edited;
  const isNewPhoto = photoPath !== null && photoPath !== edit.base?.photoPath;
  return { content: withPhotos(edited, isNewPhoto ? [photoPath] : []), conflicts: [] };
}

/** What a recipe becomes with one more edit. `stored` is null if there is no such recipe. */
export function applyEdit(stored: Merged | null, edit: RecipeEdit): Merged {
  const edited = editedContent(edit);
  if (!stored) return written(edit, edited);
  const base = edit.base ?? stored.content;
  const { content, conflicts } = mergeRecipes(edit.id, { base, edited, stored: stored.content });
  // A version that the cook has since rewritten on its own device is no longer one to offer.
  const isRewritten = (conflict: Conflict): boolean =>
    conflict.part !== 'diets' &&
    isSame(versionAt(base, conflict), conflict.other) &&
    !isSame(versionAt(edited, conflict), conflict.other);
  const earlier = stored.conflicts.filter(
    (conflict) => !edit.decidedIds.includes(conflict.id) && !isRewritten(conflict),
  );
  return {
    content,
    conflicts: openConflicts(content, [...earlier, ...edit.undecided, ...conflicts]),
  };
}

/** The photos that a recipe shows, or that its author may still choose. */
export function photosInUse({ content, conflicts }: Merged): string[] {
  return [...photoPathsOf(content), ...conflicts.flatMap(({ other }) => other.photoPath ?? [])];
}
