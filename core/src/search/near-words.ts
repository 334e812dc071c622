import { foodNamed, type FoodId } from '../food';
import { lazy } from '../food/lazy';
import type { Language } from '../language';
import { Spellings } from '../text/spellings';
import { mayBeReal } from './dictionary';
import { languagesOf, STEMMERS } from './inflection';
import { knownWords } from './lexicon';
import { knownWordsSounding, languagesHeard } from './sounds';
import { indexedWords, isArabic, isMinorWord, isUnspaced } from './words';

export const SHORTEST_TYPO = 4;
/** From this length on, a word one slip from a food is hardly ever another word. */
const LONG_WORD = 9;

const knownSpellings = lazy(() => new Spellings(knownWords().keys()));

export function knownWordsNear(word: string, slips: number): string[] {
  return knownSpellings().near(word, slips);
}

/** The known words are mostly singular, so failing the word itself, this tries its singular. */
export function orInSingular(word: string, wordsLike: (form: string) => string[]): string[] {
  for (const form of new Set([word, word.replace(/s$/, ''), word.replace(/es$/, '')])) {
    const found = form.length < SHORTEST_TYPO ? [] : wordsLike(form);
    if (found.length > 0) return found;
  }
  return [];
}

export function soundAlikes(word: string, language: Language): string[] {
  for (const heard of languagesHeard(word, language)) {
    const alike = orInSingular(word, (form) => knownWordsSounding(form, heard));
    if (alike.length > 0) return alike;
  }
  return [];
}

export type IsDoubtful = (word: string, language: Language) => boolean;

/** False for a word of the kitchen, and for one too short to guess at. */
export function mayBeSlip(word: string): boolean {
  if (word.length < SHORTEST_TYPO || knownWords().has(word)) return false;
  return !/\d/.test(word) && !isUnspaced(word) && !isMinorWord(word);
}

/**
 * The dictionary takes some typos for words, most of all in the languages that it keeps as stems.
 * So it does not vouch for one that sounds like a food, or is long and nearly one.
 */
export function mayBeTypo(word: string, language: Language): boolean {
  if (!mayBeSlip(word)) return false;
  if (!mayBeReal(word, language)) return true;
  // Another form of the same word is no typo.
  const isOther = (known: string): boolean =>
    foodNamed(known, language) !== null &&
    languagesOf(word, language).every((each) => STEMMERS[each](word) !== STEMMERS[each](known));
  const isEnglish = !isArabic(word) && mayBeReal(word, 'en');
  if (!isEnglish && soundAlikes(word, language).some(isOther)) return true;
  if (word.length < LONG_WORD) return false;
  const near = orInSingular(word, (form) => knownWordsNear(form, 1));
  return near.length > 0 && near.every((known) => known[0] === word[0] && isOther(known));
}

/** The foods whose name sounds like, or is one slip away from, a name that has one doubtful word. */
export function foodsNear(
  name: string,
  language: Language,
  isDoubtful: IsDoubtful = mayBeSlip,
): FoodId[] {
  const words = indexedWords(name);
  const [typo, ...others] = words.filter((word) => isDoubtful(word, language));
  if (!typo || others.length > 0) return [];
  const foodsWith = (spellings: string[]): FoodId[] =>
    spellings.flatMap((spelling) => {
      const respelt = words.map((word) => (word === typo ? spelling : word)).join(' ');
      return foodNamed(respelt, language) ?? [];
    });
  const bySound = foodsWith(soundAlikes(typo, language));
  if (bySound.length > 0 && language !== 'en') return [...new Set(bySound)];
  const bySlip = orInSingular(typo, (form) => foodsWith(knownWordsNear(form, 1)));
  return [...new Set(bySlip.length > 0 ? bySlip : bySound)];
}
