import { foodNamed, type FoodId } from '../food';
import { lazy } from '../food/lazy';
import type { Language } from '../language';
import { mayBeReal } from './dictionary';
import { knownWords } from './lexicon';
import { Spellings } from '../text/spellings';
import { indexedWords, isMinorWord, isUnspaced } from './words';

export const SHORTEST_TYPO = 4;

const knownSpellings = lazy(() => new Spellings(knownWords().keys()));

export function knownWordsNear(word: string, slips: number): string[] {
  return knownSpellings().near(word, slips);
}

export type IsDoubtful = (word: string, language: Language) => boolean;

/** False for a word of the kitchen, and for one too short to guess at. */
export function mayBeSlip(word: string): boolean {
  if (word.length < SHORTEST_TYPO || knownWords().has(word)) return false;
  return !/\d/.test(word) && !isUnspaced(word) && !isMinorWord(word);
}

export function mayBeTypo(word: string, language: Language): boolean {
  return mayBeSlip(word) && !mayBeReal(word, language);
}

/** The foods whose name is one slip away from a name that has one doubtful word. */
export function foodsNear(
  name: string,
  language: Language,
  isDoubtful: IsDoubtful = mayBeSlip,
): FoodId[] {
  const words = indexedWords(name);
  const [typo, ...others] = words.filter((word) => isDoubtful(word, language));
  if (!typo || others.length > 0) return [];
  // The known words are mostly singular.
  const spellings = [typo, typo.replace(/s$/, '')].flatMap((form) => knownWordsNear(form, 1));
  const names = spellings.map((spelling) =>
    words.map((word) => (word === typo ? spelling : word)).join(' '),
  );
  return [...new Set(names.flatMap((near) => foodNamed(near, language) ?? []))];
}
