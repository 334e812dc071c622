import { findFoods, ingredientFoods, isKindOf, type FoodId } from '../food';
import { parseIngredient, tokenize, type Token } from '../ingredient';
import type { Language } from '../language';
import type { IngredientLine, RecipeContent } from '../recipe';
import { numbered, type Numbered } from './steps';

type Candidate = { line: Numbered<IngredientLine>; foods: FoodId[]; noun: string | undefined };

const SHORTEST_NOUN = 3;
const SHAPES = /^(?:cub|piec|slic|strip|stick|chunk|leaf|leav|mix|siz)$/;
const HEADING_WORDS = /^(?:the|for|and|mak|pour|para|les|los|las)$/;

function stemOf({ key }: Token): string {
  return key.replace(/^[وب]?ال/, '').replace(/(...)(?:es|s|x|e)$/, '$1');
}

function stemsOf(text: string): string[] {
  return tokenize(text)
    .filter(({ kind, key }) => kind === 'word' && key.length >= SHORTEST_NOUN)
    .map(stemOf);
}

function candidateOf(line: Numbered<IngredientLine>, language: Language | null): Candidate {
  const { name } = parseIngredient(line.text, language);
  // In "oil, for frying the onions" the note names a food that the line does not bring.
  const named = ingredientFoods(name, language);
  const stems = stemsOf(name).filter((stem) => !SHAPES.test(stem));
  return {
    line,
    foods: named.length > 0 ? named : ingredientFoods(line.text, language),
    noun: language === null || language === 'en' ? stems[stems.length - 1] : stems[0],
  };
}

/** The food itself if it is listed, or else its kinds: "the cheese" is the Gruyère. */
function linesOf(food: FoodId, candidates: readonly Candidate[]): Candidate[] {
  const same = candidates.filter(({ foods }) => foods.includes(food));
  if (same.length > 0) return same;
  return candidates.filter(({ foods }) => foods.some((listed) => isKindOf(listed, food)));
}

/** Of the butter for the dough and that for the filling, a step under "Filling" means the second. */
function inSection(found: Candidate[], section: string | null): Candidate[] {
  const words = stemsOf(section ?? '').filter((stem) => !HEADING_WORDS.test(stem));
  const own = found.filter(({ line }) =>
    stemsOf(line.section ?? '').some((stem) => words.includes(stem)),
  );
  return own.length > 0 ? own : found;
}

/** The ingredient lines that a step speaks of, in the recipe's order. */
export function stepIngredients(
  { ingredients, language }: Pick<RecipeContent, 'ingredients' | 'language'>,
  { text, section }: { text: string; section: string | null },
): Numbered<IngredientLine>[] {
  const candidates = numbered(ingredients).map((line) => candidateOf(line, language));
  const mentions = findFoods(text, language)
    .map((mention) => ({ ...mention, found: linesOf(mention.id, candidates) }))
    .filter(({ found }) => found.length > 0);
  // Foods outside the vocabulary, and "the peppers" for red peppers, are found by their noun.
  const otherWords = tokenize(text)
    .filter((word) => !mentions.some(({ start, end }) => word.start < end && word.end > start))
    .map(stemOf);
  const groups = [
    ...mentions.map(({ found }) => found),
    ...[...new Set(otherWords)].map((stem) => candidates.filter(({ noun }) => noun === stem)),
  ];
  const meant = new Set(
    groups.flatMap((found) => (found.length > 1 ? inSection(found, section) : found)),
  );
  return candidates.filter((candidate) => meant.has(candidate)).map(({ line }) => line);
}
