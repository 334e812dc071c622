import { findFoods, foodNames, type FoodId, type FoodMatch } from '../food';
import { remembered } from '../food/lazy';
import type { Language } from '../language';
import { findDishNames } from './dish-names';
import type { SearchChip } from './filter';
import { kindTerms } from './food-terms';
import { mayBeSlip } from './near-words';
import type { SearchQuery } from './query';
import type { SearchIndex } from './search-index';
import { PLACE, SIGN } from './terms';
import { anyOf, optionsIn, QUALITY, type Option, type WordOptions } from './word-options';
import {
  isArabic,
  isMinorWord,
  isUnspaced,
  isWish,
  overlaps,
  phraseKey,
  wordsIn,
  type Word,
} from './words';

/** A document scores by its best option, and needs one if the clause is required. */
export type Clause = {
  word: Word;
  required: boolean;
  options: readonly Option[];
  /** The food in whose name the word stands. */
  food: FoodMatch | undefined;
};

const LONGEST_AMBIGUOUS_NAME = 4;

const nameKeysOf = remembered((language: Language) =>
  remembered((id: FoodId) => [...foodNames(id, language), ...foodNames(id, 'en')].map(phraseKey)),
);

/** To an English speaker "sal" is the start of salad or salmon sooner than Spanish for salt. */
function mayBeUnfinished(word: string, id: FoodId, language: Language): boolean {
  if (word.length > LONGEST_AMBIGUOUS_NAME || isArabic(word)) return false;
  return !nameKeysOf(language)(id).some((key) => word.startsWith(key) || key === `${word}s`);
}

/** "Pork chops" also finds "porkchops". */
function joinedOption(optionsOf: WordOptions, first: Word, second?: Word): Option | null {
  if (!second || isMinorWord(first.text) || isMinorWord(second.text)) return null;
  if (!optionsOf.nextLetters(first.text).has(second.text.charAt(0))) return null;
  const forms = optionsOf.forms(first.text + second.text);
  return anyOf(
    forms.filter((form) => form.length > first.text.length + 2),
    QUALITY.inflection,
  );
}

export function optional(word: Word, options: readonly Option[]): Clause {
  return { word, required: false, options, food: undefined };
}

export function textClauses(index: SearchIndex, query: SearchQuery, chips: SearchChip[]): Clause[] {
  const { text, language } = query;
  const typed = wordsIn(text);
  if (typed.length === 0) return [];
  const optionsOf = optionsIn(index)(language);
  const words = typed.filter((word) => !chips.some((chip) => overlaps(chip, word)));
  const unread = chips.reduce(
    (rest, { start, end }) => rest.slice(0, start) + ';'.repeat(end - start) + rest.slice(end),
    text,
  );
  const foods = findFoods(unread, language);
  const dishes = findDishNames(words);
  const joined = words.map((word, at) => joinedOption(optionsOf, word, words[at + 1]));
  const onlyMinor = chips.length === 0 && words.every((word) => isMinorWord(word.text));
  const onlyWishes =
    chips.length === 0 && words.every((word) => isMinorWord(word.text) || isWish(word.text));
  const asTyped = (word: Word): Clause => optional(word, optionsOf.asTyped(word.text));

  /** "Poivre" is spelled as typed in "Pepper sauce" too. */
  function asNamed(word: Word, food: FoodId): Clause {
    if (language === 'en') return asTyped(word);
    const inEnglish = anyOf(nameKeysOf('en')(food), QUALITY.spelledAsTyped, PLACE.title);
    return optional(word, [...optionsOf.asTyped(word.text), inEnglish]);
  }

  /** "Egg-free" raises an "Egg-free cake", but not an "Egg roll". A typo is looked up by itself. */
  function inChip(word: Word): Clause {
    const chip = chips.find((one) => overlaps(one, word));
    const refuses = chip?.filter.kind === 'without' || chip?.filter.kind === 'diet';
    if (!refuses || mayBeSlip(word.text)) return asTyped(word);
    const pattern = typed.filter((one) => overlaps(chip, one)).map((one) => [one.text]);
    return optional(word, [{ pattern, quality: QUALITY.spelledAsTyped, lastPlace: PLACE.tags }]);
  }

  function clausesOf(word: Word): Clause[] {
    const at = words.indexOf(word);
    const beingTyped = word === typed[typed.length - 1];
    if (at < 0) return [inChip(word)];

    const food = isUnspaced(word.text) ? undefined : foods.find((span) => overlaps(span, word));
    const isWholeName = food !== undefined && food.start >= word.start && food.end <= word.end;
    const isFood = food && !(isWholeName && mayBeUnfinished(word.text, food.id, language));
    if (isMinorWord(word.text) && !onlyMinor && !(isFood && isWholeName)) {
      if (!beingTyped) return [asTyped(word)];
      return [optional(word, [anyOf(index.termsStarting(word.text), QUALITY.prefix)])];
    }

    const ofLetters = isWholeName ? optionsOf.foodName : optionsOf.partOfFoodName;
    const options = isFood
      ? ofLetters(word.text).concat(optionsOf.food(food.id))
      : (beingTyped ? optionsOf.lastWord : optionsOf.word)(word.text).slice();
    if (food && !isFood) options.push(anyOf(kindTerms(food.id), QUALITY.foodPrefix));
    for (const option of joined.slice(Math.max(0, at - 1), at + 1)) {
      if (option) options.push(option);
    }
    for (const pattern of dishes.find((dish) => overlaps(dish, word))?.otherNames ?? []) {
      options.push({ pattern, quality: QUALITY.synonym, lastPlace: PLACE.tags });
    }
    if (isFood) return [{ word, required: true, options, food }, asNamed(word, food.id)];
    return [{ word, required: onlyWishes || !isWish(word.text), options, food }];
  }

  const clauses: Clause[] = [];
  for (const word of typed) clauses.push(...clausesOf(word));
  return clauses;
}

/** A creator is found by the start of each word, whatever else it means. Empty if one fits nobody. */
export function profileClauses(index: SearchIndex, text: string): Clause[] {
  const clauses: Clause[] = [];
  for (const word of wordsIn(text)) {
    const term = SIGN.profileWord + word.text;
    const starting = index.termsStarting(term);
    if (starting.length === 0) return [];
    const options = [anyOf([term], QUALITY.same), anyOf(starting, QUALITY.prefix)];
    clauses.push({ word, required: true, options, food: undefined });
  }
  return clauses;
}
