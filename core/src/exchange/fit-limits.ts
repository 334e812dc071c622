import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { RECIPE_LIMITS, type RecipeContent, recipeContentSchema } from '../recipe';
import { fitsLength } from '../text';
import type { Draft } from './draft';
import { joinPresent } from './plain-text';
import { IMPORT_LIMITS, refusal } from './problem';

/** Splits off as much as fits: whole sentences if it can, or else whole words. */
export function splitAt(text: string, limit: number): [fitting: string, rest: string] {
  if (fitsLength(text, limit)) return [text, ''];
  let room = '';
  for (const character of splitGraphemes(text)) {
    if (room && room.length + character.length > limit) break;
    room += character;
  }
  const breaks = [
    Math.max(room.lastIndexOf('. ') + 1, room.lastIndexOf('\n')),
    room.lastIndexOf(' '),
  ];
  const end = breaks.find((place) => place > limit / 2) ?? room.length;
  return [text.slice(0, end).trim(), text.slice(end).trim()];
}

function fittingLines<Line extends { id: string; text: string }>(
  lines: Line[],
  limit: number,
  idPrefix: string,
): Line[] {
  const fitting: Line[] = [];
  for (const line of lines) {
    for (let [text, rest] = splitAt(line.text, limit); text; [text, rest] = splitAt(rest, limit)) {
      fitting.push({ ...line, text, id: `${idPrefix}${fitting.length + 1}` });
    }
  }
  return fitting;
}

/** Refuses what is far past the limits, before any work is spent on fitting it to them. */
export function requireWorkableSize({ title, description, ingredients, steps, tags }: Draft): void {
  const tooMany = Math.max(ingredients.length, steps.length, tags.length) > 5 * RECIPE_LIMITS.steps;
  const isTooLong = (text: string): boolean => text.length > IMPORT_LIMITS.plainTextCharacters;
  if (
    tooMany ||
    [title, description].some(isTooLong) ||
    [...ingredients, ...steps].some(({ text }) => isTooLong(text))
  )
    throw refusal('recipe-too-long', title.slice(0, RECIPE_LIMITS.title));
}

/** Loses no word: an overlong line becomes several, and an overlong description ends in the note. */
export function fitLimits(
  recipe: RecipeContent,
  ownNote: string,
): { content: RecipeContent; note: string } {
  const [title, restOfTitle] = splitAt(recipe.title, RECIPE_LIMITS.title);
  const [description, restOfDescription] = splitAt(
    joinPresent([restOfTitle && recipe.title, recipe.description], '\n\n'),
    RECIPE_LIMITS.description,
  );
  const note = joinPresent([ownNote, restOfDescription], '\n\n');
  const { data: content } = recipeContentSchema.safeParse({
    ...recipe,
    title,
    description,
    ingredients: fittingLines(recipe.ingredients, RECIPE_LIMITS.ingredientText, 'i'),
    steps: fittingLines(recipe.steps, RECIPE_LIMITS.stepText, 's'),
  });
  if (!content || !fitsLength(note, IMPORT_LIMITS.noteCharacters))
    throw refusal('recipe-too-long', title);
  return { content, note };
}
