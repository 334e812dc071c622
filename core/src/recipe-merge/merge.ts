import { FIELD_GROUPS, LIST_NAMES, recipeContentSchema } from '../recipe';
import type { Conflict, FieldGroup, RecipeChanges, RecipeContent } from '../recipe';
import { conflictAt, versionAt, type Merged } from './conflicts';
import { mergeLines } from './lines';
import { isSame } from './same';

const FIELDS = Object.keys(recipeContentSchema.shape) as (keyof RecipeContent)[];

function fieldsOf(content: RecipeChanges, keys: (keyof RecipeContent)[]): RecipeChanges {
  const present = keys.filter((key) => content[key] !== undefined);
  return Object.fromEntries(present.map((key) => [key, content[key]]));
}

/** Without a stored recipe's id, author and times. */
export function contentOnly(recipe: RecipeContent): RecipeContent {
  return fieldsOf(recipe, FIELDS) as RecipeContent;
}

/** The fields that differ from the base. One that `edited` lacks is not a change. */
export function changesFrom(base: RecipeContent, edited: RecipeChanges): RecipeChanges {
  return fieldsOf(
    edited,
    FIELDS.filter((key) => !isSame(base[key], edited[key])),
  );
}

/** The stored members, with those that an edit added and without those that it removed. */
export function mergeMembers<Member>(
  base: readonly Member[],
  edited: readonly Member[],
  stored: readonly Member[],
): Member[] {
  const kept = stored.filter((member) => edited.includes(member) || !base.includes(member));
  return [...new Set([...kept, ...edited.filter((member) => !base.includes(member))])];
}

type Versions = {
  /** What the edit began from. Null if that is unknown: then any difference is a conflict. */
  base: RecipeContent | null;
  edited: RecipeContent;
  stored: RecipeContent;
};

/**
 * The three-way merge of a recipe, by field and by line. Where both sides changed one place, the
 * edit's version stands and the stored one becomes a conflict, named after `editId`.
 */
export function mergeRecipes(editId: string, { base, edited, stored }: Versions): Merged {
  const changes = changesFrom(base ?? stored, edited);
  const content = { ...contentOnly(stored), ...changes };
  const conflicts: Conflict[] = [];

  for (const part of Object.keys(FIELD_GROUPS) as FieldGroup[]) {
    if (!FIELD_GROUPS[part].some((key) => key in changes)) continue;
    const place = { part, lineId: null };
    const mine = versionAt({ ...(base ?? stored), ...changes }, place);
    const theirs = versionAt(stored, place);
    Object.assign(content, changesFrom(content, mine));
    const bothChanged = base === null || !isSame(versionAt(base, place), theirs);
    if (bothChanged && !isSame(mine, theirs)) conflicts.push(conflictAt(editId, place, theirs));
  }

  for (const part of LIST_NAMES.filter((name) => name in changes)) {
    const merged = mergeLines(base && base[part], edited[part], stored[part]);
    Object.assign(content, { [part]: merged.lines });
    for (const { lineId, other } of merged.conflicts) {
      conflicts.push(conflictAt(editId, { part, lineId }, { [part]: other ? [other] : [] }));
    }
  }

  if (changes.diets)
    content.diets = mergeMembers((base ?? stored).diets, edited.diets, stored.diets);
  if (changes.morePhotoPaths) {
    // An edit can remove an import's photos, but add none.
    const seen = (base ?? stored).morePhotoPaths ?? [];
    const removed = seen.filter((path) => !changes.morePhotoPaths?.includes(path));
    content.morePhotoPaths = (stored.morePhotoPaths ?? []).filter(
      (path) => !removed.includes(path),
    );
  }
  return { content, conflicts };
}
