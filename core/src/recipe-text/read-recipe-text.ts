import type { Language } from '../language';
import { RECIPE_LIMITS, type RecipeContent } from '../recipe';
import { fitsLength, inOneGo, mapInSteps, type Steps } from '../text';
import { withWholeFacts } from './broken-lines';
import { readFacts, type Fact } from './facts';
import { guessLanguage } from './guess-language';
import { eachLine, isWrapped, joinLines, splitLines, type TextLine } from './lines';
import { headingText, ingredientsFrom, listInLine, stepsFrom } from './lists';
import {
  findIngredientRun,
  readSectionTitle,
  startsList,
  type Section,
  type SectionTitle,
} from './sections';
import { linesOfEachRecipe, withSection } from './several-recipes';

type Sorted = Record<Section, TextLine[]> & { facts: Fact[] };

const HASHTAGS = /^(?:#[\p{L}\p{N}_]+(?:\s+|$)){2,}$/u;

/** One line may be the whole list, when there is no other. */
function listOfOneLine(lines: TextLine[]): TextLine[] {
  const [line] = lines;
  return line && lines.length === 1
    ? listInLine(line.text).map((text) => ({ ...line, text }))
    : lines;
}

/** "Ingredients: 2 eggs, 100 g flour, salt" holds its list on the title's line. */
function linesAfterTitle(line: TextLine, section: Section, rest: string): TextLine[] {
  const texts = section === 'ingredients' ? rest.split(/[,;،] (?![^()]{0,80}\))/) : [rest];
  return texts
    .filter((text) => text.trim())
    .map((text) => ({ ...line, text: text.trim(), marker: null }));
}

function sortLines(lines: readonly TextLine[]): Sorted {
  const sorted: Sorted = { about: [], ingredients: [], steps: [], notes: [], facts: [] };
  const seen = new Set<Fact['kind']>();
  let section: Section = 'about';
  const takeFacts = (line: TextLine): boolean => {
    const facts = line.marker === 'number' ? [] : readFacts(line.text);
    const hasPartTime = facts.some(({ kind }) => kind === 'part-time');
    if (facts.length === 0 || (hasPartTime && section === 'steps')) return false;
    // A recipe has one field for each fact, so whatever says more is also kept in words.
    if (hasPartTime || facts.some(({ kind }) => seen.has(kind))) sorted.notes.push(line);
    for (const fact of facts) seen.add(fact.kind);
    sorted.facts.push(...facts);
    return true;
  };
  for (const line of lines) {
    if (takeFacts(line)) continue;
    const isUnderWay: boolean = section === 'ingredients' || sorted.about.length > 2;
    const title: SectionTitle | null =
      line.marker === 'number' ? null : readSectionTitle(line.text, isUnderWay);
    if (!title) sorted[HASHTAGS.test(line.text) ? 'notes' : section].push(line);
    else if (title.section === 'notes') {
      sorted.notes.push({ ...line, marker: title.rest ? 'bullet' : 'title' });
      // A one-line "Tip: …" in the middle of a list does not end the list.
      if (!title.rest) section = 'notes';
    } else {
      section = title.section;
      if (takeFacts({ ...line, text: title.rest })) continue;
      for (const inline of linesAfterTitle(line, section, title.rest)) sorted[section].push(inline);
    }
  }
  return sorted;
}

function takeTitle(about: TextLine[], hasIngredients: boolean): string {
  const [line, next] = about;
  if (!line || !fitsLength(line.text, RECIPE_LIMITS.title)) return '';
  if (!hasIngredients && startsList(line, next)) return '';
  about.shift();
  return headingText(
    line.text.replace(/^(?:title|recipe|t[ií]tulo|receta|titre|recette) ?: ?(?=\S)/i, ''),
  );
}

/** Finds the lists that have no title of their own. */
function findUntitledLists(sorted: Sorted): void {
  if (sorted.ingredients.length === 0) {
    const { first, next } = findIngredientRun(sorted.about, false);
    if (sorted.steps.length === 0) sorted.steps = sorted.about.splice(next);
    if (next > first) sorted.ingredients = sorted.about.splice(first);
  } else if (sorted.steps.length === 0) {
    sorted.steps = sorted.ingredients.splice(findIngredientRun(sorted.ingredients, true).next);
  }
}

function totalMinutes(facts: readonly Fact[]): number | null {
  let sum = 0;
  for (const fact of facts) {
    if (fact.kind === 'total-time') return fact.minutes;
    if (fact.kind === 'part-time') sum += fact.minutes;
  }
  const goesBeyondPreparation = facts.some(
    (fact) => fact.kind === 'part-time' && !fact.isPreparation,
  );
  return goesBeyondPreparation && sum <= RECIPE_LIMITS.minutes ? sum : null;
}

function paragraphs(lines: readonly TextLine[]): string {
  return joinLines(lines, isWrapped)
    .map(({ text, afterBlank }) => (afterBlank ? `\n${text}` : text))
    .join('\n')
    .trim();
}

/**
 * Reads a whole pasted recipe. Text that fits no field goes to the description. Nothing is cut to
 * the recipe's limits and the title may be empty: `recipeContentSchema` tells what to correct.
 */
export function readRecipeText(text: string, language: Language | null = null): RecipeContent {
  return recipeOfLines(splitLines(text), language);
}

/** A recipe that is found in a text, and read only when asked. */
export type RecipeInText = { firstLine: string; characters: number; read: () => RecipeContent };

/** Each recipe of a text that may hold several. There is always at least one. */
export function findRecipeTexts(text: string): RecipeInText[] {
  return inOneGo(findRecipeTextsInSteps(text));
}

/** The same for a text of any length. */
export function* findRecipeTextsInSteps(text: string): Steps<RecipeInText[]> {
  const all = yield* mapInSteps(eachLine(text), withSection);
  return yield* mapInSteps(yield* linesOfEachRecipe(all), (lines) => ({
    firstLine: lines[0]?.text ?? '',
    characters: lines.reduce((sum, line) => sum + line.text.length + 1, 0),
    read: () => recipeOfLines(lines, null),
  }));
}

function recipeOfLines(lines: readonly TextLine[], language: Language | null): RecipeContent {
  const sorted = sortLines(withWholeFacts(lines));
  const title = takeTitle(sorted.about, sorted.ingredients.length > 0);
  findUntitledLists(sorted);
  const { facts } = sorted;
  return {
    title,
    description: [sorted.about, sorted.notes].map(paragraphs).filter(Boolean).join('\n\n'),
    language: guessLanguage(lines.map(({ text }) => text).join('\n')) ?? language,
    cuisine: null,
    diets: [],
    ...(facts.find((fact) => fact.kind === 'yield')?.value ?? { servings: null, yieldText: null }),
    totalMinutes: totalMinutes(facts),
    ingredients: ingredientsFrom(listOfOneLine(sorted.ingredients)),
    steps: stepsFrom(sorted.steps),
    photoPath: null,
    source: facts.find((fact) => fact.kind === 'source')?.value ?? null,
  };
}
