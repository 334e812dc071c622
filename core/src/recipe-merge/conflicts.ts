import { FIELD_GROUPS } from '../recipe';
import type { Conflict, ListName, RecipeChanges, RecipeContent } from '../recipe';
import { isSame } from './same';

export type Place = Pick<Conflict, 'part' | 'lineId'>;

/** A recipe with the versions that wait for its author's choice. */
export type Merged = { content: RecipeContent; conflicts: Conflict[] };

export function isList(part: Conflict['part']): part is ListName {
  return part === 'ingredients' || part === 'steps';
}

/** What a recipe has in one place, in the form of a conflict's `other`. */
export function versionAt(content: RecipeContent, { part, lineId }: Place): RecipeChanges {
  if (isList(part)) return { [part]: content[part].filter(({ id }) => id === lineId) };
  const keys: readonly (keyof RecipeContent)[] = part === 'diets' ? [part] : FIELD_GROUPS[part];
  // An absent field would mean "unchanged". Only lists are ever absent.
  return Object.fromEntries(
    keys.map((key) => [key, content[key] === undefined ? [] : content[key]]),
  );
}

/** The recipe once the cook has chosen the other version. */
export function withOtherVersion(content: RecipeContent, conflict: Conflict): RecipeContent {
  const { part, lineId, other } = conflict;
  if (!isList(part)) return { ...content, ...other };
  const at = content[part].findIndex(({ id }) => id === lineId);
  const lines = [...content[part]];
  lines.splice(at < 0 ? lines.length : at, 1, ...(other[part] ?? []));
  return { ...content, [part]: lines };
}

function isSettled(content: RecipeContent, conflict: Conflict): boolean {
  if (conflict.part !== 'diets') return isSame(versionAt(content, conflict), conflict.other);
  return (conflict.other.diets ?? []).every((diet) => content.diets.includes(diet));
}

/** Those that still leave something to choose, each version once. */
export function openConflicts(content: RecipeContent, conflicts: readonly Conflict[]): Conflict[] {
  const isTwin = (first: Conflict, second: Conflict): boolean =>
    isSame({ ...first, id: second.id }, second);
  return conflicts.filter(
    (conflict, at) =>
      !isSettled(content, conflict) &&
      !conflicts.slice(at + 1).some((later) => isTwin(conflict, later)),
  );
}

export function conflictAt(editId: string, place: Place, other: RecipeChanges): Conflict {
  return { id: [editId, place.part, place.lineId].join('/'), ...place, other };
}
