import { showStep } from '../cooking';
import { parseIngredient, showIngredient, type ShowOptions, type TextPart } from '../ingredient';
import type { RecipeContent } from '../recipe';
import { withoutOwnNumber } from '../recipe-text';
import { sectionsOf } from './sections';

/** Already in the reader's language. */
export type SheetWords = {
  /** Servings and time. */
  facts: string[];
  ingredients: string;
  steps: string;
  source: string;
  /** Marks a line whose amount could not follow the chosen servings. */
  notScaled: string;
  /** The same, for a line with another amount that did. */
  partlyScaled: string;
};

/** `firstNumber` is null in a list that is not numbered. */
type Group = { heading: string | null; lines: string[]; firstNumber: number | null };

/** One recipe, laid out to leave the app as text or on paper. */
export type RecipeSheet = {
  title: string;
  facts: string;
  description: string;
  lists: { title: string; groups: Group[] }[];
  source: string;
};

type Shown = { text: string; parts: TextPart[]; notScaled: boolean };
type Show = (text: string) => Shown;

function withWarning({ text, parts, notScaled }: Shown, words: SheetWords): string {
  if (!notScaled) return text;
  return `${text} (${parts.some(({ amount }) => amount) ? words.partlyScaled : words.notScaled})`;
}

export function recipeSheet(
  recipe: RecipeContent,
  words: SheetWords,
  options: ShowOptions = {},
): RecipeSheet {
  const { title, description, language, source } = recipe;

  function groupsOf(all: RecipeContent['ingredients'], show: Show, numbered: boolean): Group[] {
    let count = 0;
    return sectionsOf(all).map(({ heading, lines }) => {
      const firstNumber = numbered ? count + 1 : null;
      count += lines.length;
      const shown = lines.map(({ text }, at) =>
        show(firstNumber ? withoutOwnNumber(text, firstNumber + at) : text),
      );
      return {
        heading,
        firstNumber,
        lines: shown.map((line) => withWarning(line, words)),
      };
    });
  }

  const ingredients = groupsOf(
    recipe.ingredients,
    (text) => showIngredient(parseIngredient(text, language), options),
    false,
  );
  const steps = groupsOf(recipe.steps, (text) => showStep(text, { ...options, language }), true);
  const isNamedByAddress = source?.url?.includes(source.name);
  const credit = [!isNamedByAddress && source?.name, source?.url].filter(Boolean).join(' ');
  return {
    title,
    description,
    facts: words.facts.filter(Boolean).join(' · '),
    lists: [
      { title: words.ingredients, groups: ingredients },
      { title: words.steps, groups: steps },
    ].filter(({ groups }) => groups.length > 0),
    source: credit && `${words.source}: ${credit}`,
  };
}
