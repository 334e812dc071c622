import { Refusal } from '../contract';
import { RECIPE_LIMITS } from '../recipe';
import {
  findRecipeTexts,
  isFoldedCaption,
  readIngredientList,
  readStepList,
  unfoldCaption,
} from '../recipe-text';
import { isWritten, valuesOf } from './form';
import type { LineValues, ListName, RecipeValues } from './form';

export const PASTE_LIMIT = 100_000;

function checkLength(text: string): void {
  if (text.length > PASTE_LIMIT) throw new Refusal<string>('too-long', { limit: PASTE_LIMIT });
}

/** Refuses a list of more lines than a recipe may have. */
export function checkLineCount(list: ListName, count: number): void {
  const limit = RECIPE_LIMITS[list];
  if (count > limit) throw new Refusal<string>('too-many-lines', { limit });
}

/** Adds a pasted recipe to the form. It fills blank fields and overwrites nothing. */
export function withPastedRecipe(
  values: RecipeValues,
  text: string,
  newId: () => string,
): RecipeValues {
  checkLength(text);
  const [found, another] = findRecipeTexts(isFoldedCaption(text) ? unfoldCaption(text).text : text);
  if (!found || another) throw new Refusal<string>('several-recipes');
  const pasted = valuesOf(found.read());
  const joined = (list: ListName): LineValues[] => {
    const added = pasted[list].map((line) => ({ ...line, lineId: newId() }));
    const lines = added.length > 0 ? [...values[list].filter(isWritten), ...added] : values[list];
    checkLineCount(list, lines.length);
    return lines;
  };
  return {
    ...values,
    title: values.title.trim() || pasted.title,
    description: [values.description.trim(), pasted.description].filter(Boolean).join('\n\n'),
    yield: values.yield.trim() || pasted.yield,
    time: values.time.trim() || pasted.time,
    source: values.source ?? pasted.source,
    ingredients: joined('ingredients'),
    steps: joined('steps'),
  };
}

export type TypedLine = { text: string; heading: boolean };

function lineBreaksIn(text: string): number {
  return text.split('\n').length - 1;
}

/**
 * The rows that one row becomes when Return is pressed in it, or several lines are pasted into it.
 * Null when it stays one row. Line breaks that it already had stay inside it.
 */
export function splitRow(list: ListName, before: string, typed: string): TypedLine[] | null {
  checkLength(typed);
  if (lineBreaksIn(typed) <= lineBreaksIn(before)) return null;
  let at = 0;
  while (at < before.length && typed[at] === before[at]) at += 1;
  // A keyboard may correct the last word with the same press of Return.
  if (typed.indexOf('\n') === typed.length - 1) at = typed.length - 1;
  else if (typed.slice(at) !== `\n${before.slice(at)}`) {
    return (list === 'steps' ? readStepList : readIngredientList)(typed);
  }
  return [typed.slice(0, at), typed.slice(at)].map((text) => ({
    text: text.trim(),
    heading: false,
  }));
}
