import { findFoods, type FoodId } from '../food';
import { remembered } from '../food/lazy';
import type { Language } from '../language';
import { byTerms } from './by-terms';
import { byWord } from './by-word';
import { dishSynonyms } from './dish-words';
import { kindTerms, namesakeTerms } from './food-terms';
import { inflectionsOf } from './inflection';
import { namesStarting } from './lexicon';
import type { Pattern } from './pattern';
import type { SearchIndex } from './search-index';
import { LAST_PLACE, PLACE, SIGN } from './terms';
import { isUnspaced } from './words';

/** One way to satisfy a word. `quality` scales the weight of the place where it is found. */
export type Option = { pattern: Pattern; quality: number; lastPlace: number };

export const QUALITY = {
  same: 1,
  inflection: 0.9,
  kind: 0.9,
  synonym: 0.8,
  prefix: 0.6,
  looseWords: 0.6,
  namesake: 0.5,
  foodPrefix: 0.5,
  relatedFood: 0.5,
  /** "Butter" in the title "Butter bean stew" ranks below any recipe that has butter in it. */
  lettersOfFood: 0.15,
  spelledAsTyped: 0.2,
};
const SHORTEST_PREFIX = 3;
const MOST_WORDS = 3000;

type Context = { index: SearchIndex; language: Language };

export function anyOf(terms: readonly string[], quality: number, lastPlace = LAST_PLACE): Option {
  return { pattern: [terms], quality, lastPlace };
}

function formsOf({ index, language }: Context, word: string): string[] {
  return [word, ...inflectionsOf(index, word, language)];
}

function foodOptions(id: FoodId): Option[] {
  const kinds = kindTerms(id).filter((term) => term !== SIGN.food + id);
  return [
    anyOf([SIGN.food + id], QUALITY.same),
    anyOf(kinds, QUALITY.kind),
    anyOf(namesakeTerms(id), QUALITY.namesake),
  ];
}

function foodTermsStarting(word: string, language: Language): string[] {
  const names = word.length < SHORTEST_PREFIX ? [] : namesStarting(word, language);
  const foods = names.filter(({ kind, key }) => kind === 'food' && !key.includes('_'));
  return foods.length > 0 ? [...new Set(foods.flatMap(({ id }) => kindTerms(id)))] : [];
}

function prefixOptions({ index, language }: Context, word: string): Option[] {
  const longer = index.termsStarting(word).filter((term) => term !== word);
  // "Pie" may be the start of "Pierogi", but it does not ask for chicken "in pieces".
  if (dishSynonyms(word).length > 0) return [anyOf(longer, QUALITY.prefix, PLACE.title)];
  return [
    anyOf(longer, QUALITY.prefix),
    anyOf(foodTermsStarting(word, language), QUALITY.foodPrefix),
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

/** Without the terms that the index lacks, and the options that this leaves empty. */
function possible(index: SearchIndex, options: Option[]): Option[] {
  const kept: Option[] = [];
  for (const { pattern, quality, lastPlace } of options) {
    const held = pattern.map((terms) => index.held(terms));
    if (held.every((terms) => terms.length > 0)) kept.push({ pattern: held, quality, lastPlace });
  }
  return kept;
}

/**
 * The terms that a word stands for in an index. Each keystroke repeats the words before it, so
 * they are looked up once. Which documents have them is never remembered.
 */
export const optionsIn = byTerms((index) =>
  remembered((language: Language) => {
    const context = { index, language };
    const each = (optionsOf: (word: string) => Option[]): ((word: string) => readonly Option[]) =>
      byWord((word) => possible(index, optionsOf(word)), MOST_WORDS);
    return {
      word: each((word) => wordOptions(context, word, false)),
      lastWord: each((word) => wordOptions(context, word, true)),
      asTyped: each((word) => [anyOf([word], QUALITY.spelledAsTyped)]),
      food: each(foodOptions),
      foodName: each((word) => letterOptions(context, word, true)),
      partOfFoodName: each((word) => letterOptions(context, word, false)),
      /** The letters with which a term goes on from the word. */
      nextLetters: byWord(
        (word) => new Set(index.termsStarting(word).map((term) => term.charAt(word.length))),
        MOST_WORDS,
      ),
      forms: (word: string) => formsOf(context, word),
    };
  }),
);

export type WordOptions = ReturnType<ReturnType<typeof optionsIn>>;
