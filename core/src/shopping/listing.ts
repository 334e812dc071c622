import type { Language } from '../language';
import type { Recipe } from '../recipe';
import { applyChanges, mapValues, patched, type Patch, type ShoppingChange } from './change';
import { ALL_LINES, blankEntry, oneLine, picksAll, type ShoppingEntry, type Tick } from './entry';
import { isListed, keepingMarks, keyedTicks, stateOf, ticksOf } from './ticks';

export type ListedRecipe = Pick<
  Recipe,
  'id' | 'title' | 'language' | 'servings' | 'ingredients' | 'updatedAt'
>;

export type RecipeToShopFor = ListedRecipe & {
  /** The chosen servings over the recipe's own. Without it, a listed recipe keeps its servings. */
  times?: number;
  /** Only these lines are added. */
  onlyLineIds?: readonly string[];
};

type Copy = Pick<
  ShoppingEntry,
  'title' | 'language' | 'servings' | 'text' | 'lineIds' | 'recipeVersion'
>;

function copyOf({ title, language, servings, ingredients, updatedAt }: ListedRecipe): Copy {
  const lines = ingredients.filter(({ heading }) => !heading);
  return {
    title,
    language,
    servings,
    text: lines.map(({ text }) => oneLine(text)).join('\n'),
    lineIds: lines.map(({ id }) => id),
    recipeVersion: updatedAt,
  };
}

function picking(lineIds: readonly string[], round: number): Record<string, number> {
  return Object.fromEntries(lineIds.map((id) => [id, round]));
}

/** Release 0.1 listed what a pantry lacked as bare names, under the recipe's id. */
function holdsOnlyNames({ recipeVersion, servings, text }: ShoppingEntry): boolean {
  return recipeVersion === 0 && servings === null && !/\p{N}/u.test(text);
}

/** Takes the recipe's lines, and keeps the ticks and the chosen number of servings. */
function copying(entry: ShoppingEntry, copy: Copy): Patch {
  const { servings, times, lineIds, picked, round } = entry;
  const lostAPick = lineIds.some((id) => picked[id] === round && !copy.lineIds.includes(id));
  const newIds = copy.lineIds.filter((id) => !lineIds.includes(id));
  const hasNewBase = servings !== null && copy.servings !== null && servings !== copy.servings;
  return {
    ...copy,
    ...keepingMarks(entry),
    ...(hasNewBase && times !== 1 && { times: (times * servings) / (copy.servings ?? 1) }),
    // A line that was typed anew has a new id.
    picked: picking(lostAPick ? newIds : [], round),
  };
}

/** Brings a listed recipe up to a later version of it. Empty if that changes nothing. */
export function following(entry: ShoppingEntry, recipe: ListedRecipe): ShoppingChange[] {
  if (recipe.updatedAt <= entry.recipeVersion || !isListed(entry) || holdsOnlyNames(entry)) {
    return [];
  }
  const copy = copyOf(recipe);
  const shown = ['title', 'language', 'servings', 'text'] as const;
  if (shown.every((field) => copy[field] === entry[field])) return [];
  return [{ id: entry.id, patch: copying(entry, copy) }];
}

function nextRound(entry: ShoppingEntry): Patch {
  const rounds = Object.values(entry.ticks).map((tick) => tick?.round ?? 0);
  return {
    round: Math.max(entry.round, ...rounds) + 1,
    times: 1,
    finished: null,
    picked: mapValues(entry.picked, () => null),
    ticks: mapValues(entry.ticks, () => null),
    marks: mapValues(entry.marks, () => 'needed'),
  };
}

/** What was taken off the list comes back: in the basket if it had been bought. */
function shownAgain(ticks: readonly Tick[]): Tick[] {
  return ticks.flatMap((tick): Tick[] => {
    if (tick.mark === 'cleared') return [{ ...tick, mark: 'bought' }];
    return tick.mark === 'removed' ? [{ ...tick, mark: 'needed' }] : [];
  });
}

/** Adds a recipe, or some of its lines, to what the list has of it. Ticks stay. */
export function adding(known: ShoppingEntry | undefined, recipe: RecipeToShopFor): ShoppingChange {
  const { id, times, onlyLineIds } = recipe;
  const copy = copyOf(recipe);
  const listed = known !== undefined && isListed(known);
  let start: Patch = copy;
  if (known && !listed) start = { ...nextRound(known), ...copy };
  else if (known) start = copy.recipeVersion < known.recipeVersion ? {} : copying(known, copy);

  const entry = patched(known ?? blankEntry(id), start);
  const keepsAll = listed && picksAll(known) && !holdsOnlyNames(known);
  const lines = copy.text
    .split('\n')
    .filter((_, at) => onlyLineIds?.includes(copy.lineIds[at] ?? ''));
  const ticks = ticksOf(entry).filter(
    ({ text }) => !onlyLineIds || text.split('\n').some((line) => lines.includes(line)),
  );
  const kept = keepingMarks(entry);
  const picks = onlyLineIds && !keepsAll ? onlyLineIds : [ALL_LINES];
  const patch: Patch = {
    ...start,
    ...(times !== undefined && { times }),
    picked: { ...start.picked, ...picking(picks, entry.round) },
    ticks: { ...start.ticks, ...kept.ticks, ...keyedTicks(shownAgain(ticks)) },
    marks: { ...start.marks, ...kept.marks },
  };
  return { id, patch };
}

export function addingTyped(id: string, text: string, language: Language | null): ShoppingChange {
  return { id, patch: { title: null, language, text: oneLine(text) } };
}

export function rescaling(entry: ShoppingEntry, times: number): ShoppingChange {
  return { id: entry.id, patch: { ...keepingMarks(entry), times } };
}

/** Whether the list would look the same after `changes`. */
export function changesNothing(
  entries: readonly ShoppingEntry[],
  changes: readonly ShoppingChange[],
): boolean {
  const looks = (list: readonly ShoppingEntry[]): string => list.map(stateOf).join();
  return looks(entries) === looks(applyChanges(entries, changes));
}
