import { foodById, foodName, foodNamed, type FoodId } from '../food';
import type { Language, Translated } from '../language';
import { AND, anyWordOf, OR } from '../words';
import { kindTerms } from './food-terms';
import { namesStarting, namesWithWord, type KnownName } from './lexicon';
import { foodsNear } from './near-words';
import { meaningfulWords, phraseKey } from './words';

/** Offered at a tap to someone who is filling a pantry. */
export const COMMON_PANTRY: readonly FoodId[] =
  'egg milk butter cheese yogurt bread rice pasta onion garlic tomato potato carrot spinach mushroom lemon apple banana chicken beef tuna lentil chickpea'.split(
    ' ',
  );

/** Wide foods before their kinds, so that "chee" offers cheese before cheese curds. */
function widestFirst(names: KnownName[]): FoodId[] {
  return names
    .filter(({ kind }) => kind === 'food')
    .sort((a, b) => kindTerms(b.id).length - kindTerms(a.id).length || a.key.length - b.key.length)
    .map(({ id }) => id);
}

/** The foods whose name is being typed, once each. */
export function suggestFoods(text: string, language: Language): FoodId[] {
  const key = phraseKey(text);
  if (key === '') return [];
  const named = foodNamed(text, language);
  return [
    ...new Set([
      ...(named ? [named] : []),
      ...widestFirst(namesStarting(key, language)),
      ...widestFirst(namesWithWord(key, language)),
      ...(named ? [] : foodsNear(text, language)),
    ]),
  ];
}

const MOST_OFFERED = 4;

/** For words that name no food as a whole: the foods that they, or any one of them, come near. */
export function foodsPerhapsMeant(text: string, language: Language): FoodId[] {
  const byWord = meaningfulWords(text).map((word) => suggestFoods(word, language)[0] ?? []);
  return [...new Set([...suggestFoods(text, language), ...byWord.flat()])].slice(0, MOST_OFFERED);
}

const CONJUNCTION = new RegExp(`\\s(?:(?:${anyWordOf(AND, OR)}|\\+|أو)\\s|و(?=ال))`, 'i');

/** Taken as one item, "peanuts and sesame" would match only a line that has both. */
export function splitIngredients(text: string): string[] {
  const names = text
    .split(/[,;،\n]/)
    .flatMap((name) => (foodNamed(name) ? name : name.split(CONJUNCTION)))
    .map((name) => name.trim());
  return names.filter((name) => phraseKey(name) !== '');
}

/** "eggs, ras el hanout" as a list keeps it: each food by its id, and anything else as typed. */
export function ingredientsTyped(text: string, language: Language): string[] {
  return [...new Set(splitIngredients(text).map((name) => foodNamed(name, language) ?? name))];
}

/** Nobody leaves out "nut". */
const NUTS: Translated = { en: 'nuts', es: 'frutos secos', fr: 'fruits à coque', ar: 'مكسرات' };

export function ingredientLabel(ingredient: string, language: Language): string {
  if (ingredient === 'nut') return NUTS[language];
  return foodById(ingredient) ? foodName(ingredient, language) : ingredient;
}
