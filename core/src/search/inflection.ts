import { stemmer as arabic } from '@orama/stemmers/arabic';
import { stemmer as english } from '@orama/stemmers/english';
import { stemmer as french } from '@orama/stemmers/french';
import { stemmer as spanish } from '@orama/stemmers/spanish';
import type { Language, Translated } from '../language';
import { byWord } from './by-word';
import type { SearchIndex } from './search-index';
import { isArabic } from './words';

// Each ending is one that the stemmer leaves on some forms of a word and takes off others:
// "fry" and "fried", "grillé" and "grillée" once folded, "سلطة" and "سلطات".
export const STEMMERS: Translated<(word: string) => string> = {
  en: byWord((word) => english(word).replace(/y$/, 'i')),
  es: byWord(spanish),
  fr: byWord((word) => french(word).replace(/e$/, '')),
  ar: byWord((word) => arabic(word).replace(/ا$/, '')),
};
const SHORTEST_STEM = 3;
const LONGEST_ENDING = 5;

/** The languages in which someone who reads `language` may have typed the word. */
export function languagesOf(word: string, language: Language): Language[] {
  if (isArabic(word)) return ['ar'];
  return language === 'es' || language === 'fr' ? ['en', language] : ['en'];
}

/** The word's other forms in the index: "baked" and "baking" for "bake". */
export function inflectionsOf(index: SearchIndex, word: string, language: Language): string[] {
  // Arabic writes "and" and "with" as a letter joined to the next word.
  const forms = isArabic(word) ? [`و${word}`, `ب${word}`, word.replace(/^و(?=...)/, '')] : [];
  for (const each of languagesOf(word, language)) {
    const stemOf = STEMMERS[each];
    const stem = stemOf(word);
    if (stem.length < SHORTEST_STEM) continue;
    // A stem's last letter may differ among its forms: "fry" and "fried", "bake" and "baking".
    const shared = each === 'en' && !/[eil]$/.test(stem) ? stem.length : stem.length - 1;
    for (const term of index.termsStarting(word.slice(0, shared))) {
      if (term === word) continue;
      if (term.length <= stem.length + LONGEST_ENDING && stemOf(term) === stem) forms.push(term);
    }
  }
  return forms.filter((form, at) => form !== word && forms.indexOf(form) === at);
}
