import { photoPathsOf, type Recipe, type RecipeContent } from '../recipe';
import type { Arrival } from './contracts';
import { COOKBOOK_LIMITS, wholeNote, type CookbookEntry } from './entry';

/** What an import may add to a recipe that the cookbook already has. */
export const MERGED_PARTS = ['note', 'rating', 'servings', 'log', 'collections', 'photos'] as const;
export type MergedPart = (typeof MERGED_PARTS)[number];

/** As much as the rules let an entry hold. */
const NOTES = { versions: 20, characters: 2 * COOKBOOK_LIMITS.note };
/** A day is logged as its noon, and another app may give any hour of it. */
const HALF_A_DAY_MS = 12 * 3_600_000;

export type Merge = {
  /** Only what changes. */
  fields: Partial<CookbookEntry>;
  merged: MergedPart[];
  /** What the file says otherwise, or that does not fit. Mine stays. */
  kept: MergedPart[];
};

function spaced(text: string): string {
  return ` ${text.normalize('NFC').toLowerCase().replace(/\s+/g, ' ').trim()} `;
}

function missingFrom(entry: CookbookEntry, note: string): string {
  const mine = spaced(wholeNote(entry));
  const isMissing = (line: string): boolean => line.trim() === '' || !mine.includes(spaced(line));
  return note.split('\n').filter(isMissing).join('\n').trim();
}

/** Adds what the entry lacks and replaces nothing, so that merging twice adds nothing more. */
export function mergeInto(entry: CookbookEntry, arriving: Omit<Arrival['mine'], 'savedAt'>): Merge {
  const merge: Merge = { fields: {}, merged: [], kept: [] };
  function add(part: MergedPart, fields: Partial<CookbookEntry>, fits = true): void {
    (fits ? merge.merged : merge.kept).push(part);
    if (fits) Object.assign(merge.fields, fields);
  }

  // A version of its own, since a device that is editing the note replaces only those it has seen.
  const notes = [...entry.notes, missingFrom(entry, arriving.note)];
  const notesFit = notes.length <= NOTES.versions && notes.join('').length <= NOTES.characters;
  if (notes.at(-1)) add('note', { notes }, notesFit);

  const { rating, usualServings } = arriving;
  if (rating !== null && rating !== entry.rating) add('rating', { rating }, entry.rating === null);
  if (usualServings !== null && usualServings !== entry.usualServings)
    add('servings', { usualServings }, entry.usualServings === null);

  const isLogged = (time: number): boolean =>
    entry.cookedAt.some(
      (logged) => time >= logged - HALF_A_DAY_MS && time < logged + HALF_A_DAY_MS,
    );
  const cookedAt = [
    ...entry.cookedAt,
    ...new Set(arriving.cookedAt.filter((time) => !isLogged(time))),
  ];
  if (cookedAt.length > entry.cookedAt.length)
    add('log', { cookedAt }, cookedAt.length <= COOKBOOK_LIMITS.cookedTimes);

  const collectionIds = [...new Set([...entry.collectionIds, ...arriving.collectionIds])];
  if (collectionIds.length > entry.collectionIds.length)
    add('collections', { collectionIds }, collectionIds.length <= COOKBOOK_LIMITS.collections);
  return merge;
}

/**
 * Whether a recipe of mine would take a file's photos, of which there are `offered`. Once I have
 * edited it, the photos that it has are my choice.
 */
export function lacksPhotos(recipe: Recipe, offered: number): boolean {
  const present = photoPathsOf(recipe).length;
  const isAsImported = recipe.updatedAt === recipe.createdAt;
  return recipe.postId === null && present < offered && (present === 0 || isAsImported);
}

/** The same for two readings of one recipe that differ only in marks, emoji or line breaks. */
export function wordingOf({
  ingredients,
  steps,
}: Pick<RecipeContent, 'ingredients' | 'steps'>): string {
  const text = [...ingredients, ...steps].map((line) => line.text).join(' ');
  const words = spaced(text.replace(/\[photo:[^\]]*\]/g, '')).match(
    /\p{N}+(?:[-/.,]\p{N}+)*|\p{L}+/gu,
  );
  return words?.join(' ') ?? '';
}
