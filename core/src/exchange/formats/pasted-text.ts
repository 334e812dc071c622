import { findFoods } from '../../food';
import { parseIngredient } from '../../ingredient';
import { RECIPE_LIMITS, type RecipeContent } from '../../recipe';
import {
  findRecipeTexts,
  isFoldedCaption,
  findRecipeTextsInSteps,
  unfoldCaption,
} from '../../recipe-text';
import type { Caption, RecipeInText } from '../../recipe-text';
import { inSlices } from '../../text';
import { type Draft, type DraftLine, draftWith } from '../draft';
import { joinPresent } from '../plain-text';
import { IMPORT_LIMITS, refusal } from '../problem';
import { isPlan } from './plans';

function isEvidentIngredient({ text }: DraftLine): boolean {
  return parseIngredient(text).unit !== null || findFoods(text).length > 0;
}

export function statedFacts(
  facts: Pick<RecipeContent, 'yieldText' | 'servings' | 'totalMinutes'>,
): Pick<Draft, 'yield' | 'times'> {
  return {
    yield: facts.yieldText ?? String(facts.servings ?? ''),
    times: { totalTime: String(facts.totalMinutes ?? '') },
  };
}

const LIST_TITLE = /^\P{L}{0,9}(?:ingr[eé]dient|(?:ال)?(?:مكونات|مقادير))/imu;

function draftOf(content: RecipeContent, address: string): Draft {
  const { title, description, ingredients, steps, source, ...facts } = content;
  return draftWith({
    title,
    description,
    ingredients,
    steps,
    ...statedFacts(facts),
    siteName: source?.name ?? '',
    url: source?.url ?? address,
  });
}

/** "1 cup = 240 ml" is a row of a conversion table. */
const EQUATION = /^\P{L}{0,9}\p{N}.{0,60}= ?\p{N}/u;

/** Any prose can be split into a title and steps, so it takes a list to make a recipe. */
function isRecipe({ ingredients, steps }: RecipeContent, text: string): boolean {
  const equations = ingredients.filter((line) => EQUATION.test(line.text));
  if (steps.length === 0 && equations.length > ingredients.length / 2) return false;
  return ingredients.length > 0 && (LIST_TITLE.test(text) || ingredients.some(isEvidentIngredient));
}

/** The recipes in a caption, if any. `title` is its video's, which names a recipe that stands alone. */
export function captionDrafts(caption: string, title: string): Draft[] {
  const { text, hashtags, asides } = unfoldCaption(caption);
  const recipes = findRecipeTexts(text).map(({ read }) => read());
  return recipes
    .filter((recipe) => isRecipe(recipe, text))
    .map((recipe) => {
      const isRenamed = recipes.length === 1 && title !== '' && title !== recipe.title;
      const description = joinPresent(
        [isRenamed ? recipe.title : '', recipe.description, asides],
        '\n\n',
      );
      // A caption's links lead to its author's shop and other videos, so none is its source.
      const draft = draftOf({ ...recipe, description, source: null }, '');
      return { ...draft, title: isRenamed ? title : recipe.title, tags: hashtags };
    });
}

export type PastedRecipe = { title: string; draft: () => Draft };

function unfolded(text: string): Pick<Caption, 'text' | 'hashtags'> {
  return isFoldedCaption(text) ? unfoldCaption(text) : { text, hashtags: [] };
}

function recipesOf(
  found: RecipeInText[],
  { text, hashtags }: ReturnType<typeof unfolded>,
  address: string,
): PastedRecipe[] {
  function contentOf({ characters, read }: RecipeInText): RecipeContent {
    if (characters > IMPORT_LIMITS.plainTextCharacters) throw refusal('recipe-too-long');
    return read();
  }
  if (found.length > 1) {
    return found.map((one) => ({
      title: one.firstLine.slice(0, RECIPE_LIMITS.title),
      draft: () => draftOf(contentOf(one), address),
    }));
  }
  const [only] = found.map(contentOf);
  if (!only || !isRecipe(only, text) || isPlan(only, text, LIST_TITLE.test(text))) return [];
  return [{ title: only.title, draft: () => ({ ...draftOf(only, address), tags: hashtags }) }];
}

/** The recipes of a text, of which each is read only when asked. Text that is no recipe has none. */
export function pastedRecipes(text: string, address: string): PastedRecipe[] {
  const typed = unfolded(text);
  return recipesOf(findRecipeTexts(typed.text), typed, address);
}

/** The same for a whole file, which may hold thousands. */
export async function pastedRecipesInSlices(
  text: string,
  address: string,
  pause: () => Promise<void>,
): Promise<PastedRecipe[]> {
  const typed = unfolded(text);
  return recipesOf(await inSlices(findRecipeTextsInSteps(typed.text), pause), typed, address);
}
