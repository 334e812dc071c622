import { findFoods, foodNames, type FoodId } from '../food';
import { remembered } from '../food/lazy';
import type { Language } from '../language';
import { byWord } from './by-word';
import { findDishNames } from './dish-names';
import { dishSynonyms } from './dish-words';
import type { SearchChip } from './filter';
import { kindTerms, namesakeTerms } from './food-terms';
import { inflectionsOf } from './inflection';
import { namesStarting } from './lexicon';
import type { Pattern } from './pattern';
import type { SearchQuery } from './query';
import type { SearchIndex } from './search-index';
import { LAST_PLACE, PLACE, SIGN } from './terms';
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

/** One way to satisfy a word. `quality` scales the weight of the place where it is found. */
export type Option = { pattern: Pattern; quality: number; lastPlace: number };

/** A document scores by its best option, and needs one if the clause is required. */
export type Clause = { word: Word; required: boolean; options: Option[] };

const QUALITY = {
  same: 1,
  inflection: 0.9,
  kind: 0.9,
  synonym: 0.8,
  prefix: 0.6,
  looseWords: 0.6,
  namesake: 0.5,
  foodPrefix: 0.5,
  /** "Butter" in the title "Butter bean stew" ranks below any recipe that has butter in it. */
  lettersOfFood: 0.15,
  spelledAsTyped: 0.2,
};
const SHORTEST_PREFIX = 3;
const LONGEST_AMBIGUOUS_NAME = 4;

type Context = { index: SearchIndex; language: Language };

function anyOf(terms: readonly string[], quality: number, lastPlace = LAST_PLACE): Option {
  return { pattern: [terms], quality, lastPlace };
}

function formsOf({ index, language }: Context, word: string): string[] {
  return [word, ...inflectionsOf(index, word, language)];
}

const foodOptions = remembered((id: FoodId): Option[] => [
  anyOf([SIGN.food + id], QUALITY.same),
  anyOf(
    kindTerms(id).filter((term) => term !== SIGN.food + id),
    QUALITY.kind,
  ),
  anyOf(namesakeTerms(id), QUALITY.namesake),
]);

const foodTermsStarting = remembered((language: Language) =>
  byWord((word) => {
    const names = word.length < SHORTEST_PREFIX ? [] : namesStarting(word, language);
    const foods = names.filter(({ kind, key }) => kind === 'food' && !key.includes('_'));
    return foods.length > 0 ? [...new Set(foods.flatMap(({ id }) => kindTerms(id)))] : [];
  }),
);

function prefixOptions({ index, language }: Context, word: string): Option[] {
  const longer = index.termsStarting(word).filter((term) => term !== word);
  // "Pie" may be the start of "Pierogi", but it does not ask for chicken "in pieces".
  if (dishSynonyms(word).length > 0) return [anyOf(longer, QUALITY.prefix, PLACE.title)];
  return [
    anyOf(longer, QUALITY.prefix),
    anyOf(foodTermsStarting(language)(word), QUALITY.foodPrefix),
  ];
}

/** "Meatloaf" also finds "meat loaf". */
function splitOptions({ index }: Context, word: string): Option[] {
  const options: Option[] = [];
  for (let at = SHORTEST_PREFIX; at <= word.length - SHORTEST_PREFIX; at += 1) {
    if (!index.has(word.slice(0, at))) continue;
    const pattern = [[word.slice(0, at)], [word.slice(at)]];
    options.push({ pattern, quality: QUALITY.looseWords, lastPlace: PLACE.title });
  }
  return options;
}

function wordOptions(context: Context, word: string, beingTyped: boolean): Option[] {
  if (isUnspaced(word)) return [anyOf([word], QUALITY.same)];
  return [
    anyOf([word], QUALITY.same),
    anyOf(inflectionsOf(context.index, word, context.language), QUALITY.inflection),
    anyOf(dishSynonyms(word), QUALITY.synonym),
    ...splitOptions(context, word),
    ...(beingTyped || word.length >= SHORTEST_PREFIX ? prefixOptions(context, word) : []),
  ];
}

const nameKeysOf = remembered((language: Language) =>
  remembered((id: FoodId) => [...foodNames(id, language), ...foodNames(id, 'en')].map(phraseKey)),
);

/** To an English speaker "sal" is the start of salad or salmon sooner than Spanish for salt. */
function mayBeUnfinished(word: string, id: FoodId, language: Language): boolean {
  if (word.length > LONGEST_AMBIGUOUS_NAME || isArabic(word)) return false;
  return !nameKeysOf(language)(id).some((key) => word.startsWith(key) || key === `${word}s`);
}

/** In ingredients the vocabulary has decided what a word means. Elsewhere its letters count too. */
function letterOptions(context: Context, word: string, isWholeName: boolean): Option[] {
  const quality = isWholeName ? QUALITY.lettersOfFood : QUALITY.looseWords;
  // "Mermelada de naranja" is marmalade, and word by word it is also the title "Orange jam".
  const ownFoods = isWholeName ? [] : findFoods(word, context.language);
  return [
    anyOf(formsOf(context, word), quality, PLACE.description),
    anyOf(dishSynonyms(word), QUALITY.looseWords, PLACE.description),
    ...ownFoods.map(({ id }) => anyOf([SIGN.food + id], QUALITY.looseWords, PLACE.title)),
    ...splitOptions(context, word),
  ];
}

/** "Pork chops" also finds "porkchops". */
function joinedForms(context: Context, first: Word, second?: Word): string[] {
  if (!second || isMinorWord(first.text) || isMinorWord(second.text)) return [];
  if (context.index.termsStarting(first.text + second.text.charAt(0)).length === 0) return [];
  const forms = formsOf(context, first.text + second.text);
  return forms.filter((form) => form.length > first.text.length + 2);
}

export function textClauses(index: SearchIndex, query: SearchQuery, chips: SearchChip[]): Clause[] {
  const { text, language } = query;
  const context = { index, language };
  const typed = wordsIn(text);
  if (typed.length === 0) return [];
  const words = typed.filter((word) => !chips.some((chip) => overlaps(chip, word)));
  const unread = chips.reduce(
    (rest, { start, end }) => rest.slice(0, start) + ';'.repeat(end - start) + rest.slice(end),
    text,
  );
  const foods = findFoods(unread, language);
  const dishes = findDishNames(words);
  const joined = words.map((word, at) => joinedForms(context, word, words[at + 1]));
  const onlyMinor = chips.length === 0 && words.every((word) => isMinorWord(word.text));
  const onlyWishes =
    chips.length === 0 && words.every((word) => isMinorWord(word.text) || isWish(word.text));

  function clausesOf(word: Word): Clause[] {
    const at = words.indexOf(word);
    const beingTyped = word === typed[typed.length - 1];
    const optional = (option: Option): Clause => ({ word, required: false, options: [option] });
    const asTyped = optional(anyOf([word.text], QUALITY.spelledAsTyped));
    if (at < 0) return [asTyped];

    const food = isUnspaced(word.text) ? undefined : foods.find((span) => overlaps(span, word));
    const isWholeName = food !== undefined && food.start >= word.start && food.end <= word.end;
    const isFood = food && !(isWholeName && mayBeUnfinished(word.text, food.id, language));
    if (isMinorWord(word.text) && !onlyMinor && !(isFood && isWholeName)) {
      return [
        beingTyped ? optional(anyOf(index.termsStarting(word.text), QUALITY.prefix)) : asTyped,
      ];
    }

    const options = isFood
      ? [...letterOptions(context, word.text, isWholeName), ...foodOptions(food.id)]
      : wordOptions(context, word.text, beingTyped);
    if (food && !isFood) options.push(anyOf(kindTerms(food.id), QUALITY.foodPrefix));
    for (const forms of joined.slice(Math.max(0, at - 1), at + 1)) {
      if (forms.length > 0) options.push(anyOf(forms, QUALITY.inflection));
    }
    for (const pattern of dishes.find((dish) => overlaps(dish, word))?.otherNames ?? []) {
      options.push({ pattern, quality: QUALITY.synonym, lastPlace: PLACE.tags });
    }
    if (isFood) return [{ word, required: true, options }, asTyped];
    return [{ word, required: onlyWishes || !isWish(word.text), options }];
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
    clauses.push({ word, required: true, options });
  }
  return clauses;
}
