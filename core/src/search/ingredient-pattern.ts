import { findFoods, foodNamed, type FoodId } from '../food';
import type { Language } from '../language';
import { kindTerms } from './food-terms';
import { inflectionsOf } from './inflection';
import type { Pattern } from './pattern';
import type { SearchIndex } from './search-index';
import { isMinorWord, overlaps, wordsIn } from './words';

export function foodMeant(name: string, language: Language): FoodId | null {
  return kindTerms(name).length > 0 ? name : foodNamed(name, language);
}

/** A food by the terms that `reach` gives it; anything else by its words, all on one line. */
export function ingredientPattern(
  index: SearchIndex,
  name: string,
  language: Language,
  reach: (id: FoodId) => string[],
): Pattern {
  const food = foodMeant(name, language);
  if (food) return [reach(food)];
  const foods = findFoods(name, language);
  const words = wordsIn(name).filter(
    (word) => !isMinorWord(word.text) && !foods.some((span) => overlaps(span, word)),
  );
  return [
    ...foods.map(({ id }) => reach(id)),
    ...words.map(({ text }) => [text, ...inflectionsOf(index, text, language)]),
  ];
}
