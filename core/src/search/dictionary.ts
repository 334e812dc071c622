import { fromByteArray, toByteArray } from 'base64-js';
import { BloomFilter } from 'bloomfilter';
import { LANGUAGES, type Language, type Translated } from '../language';
import { languagesOf, STEMMERS } from './inflection';
import { indexedWords } from './words';

// A Bloom filter never misses a word that it was given. With these it takes 1 in 120 others for one.
const BITS_AN_ENTRY = 10;
const HASHES = 7;

/** English has few enough forms to list. The other languages have a million, and are kept as stems. */
function entryFor(word: string, language: Language): string {
  return language + (language === 'en' ? word.replace(/([^s])s$/, '$1') : STEMMERS[language](word));
}

/** What `scripts/dictionary.ts` stores in `real-words.json`. */
export function packDictionary(words: Translated<string[]>): string {
  const entries = new Set(
    LANGUAGES.flatMap((language) =>
      indexedWords(words[language].join(' ')).map((word) => entryFor(word, language)),
    ),
  );
  const filter = new BloomFilter(entries.size * BITS_AN_ENTRY, HASHES);
  for (const entry of entries) filter.add(entry);
  return fromByteArray(new Uint8Array(filter.buckets.buffer));
}

let dictionary: BloomFilter | undefined;

/** It is as large as the rest of search, so the app fetches it only for a search on the device. */
export async function loadDictionary(): Promise<void> {
  const { bits } = (await import('./real-words.json')).default;
  dictionary ??= new BloomFilter([...new Uint32Array(toByteArray(bits).buffer)], HASHES);
}

/** Until the dictionary is loaded, any word may be real, so none is corrected. */
export function mayBeReal(word: string, language: Language): boolean {
  return languagesOf(word, language).some((each) => dictionary?.test(entryFor(word, each)) ?? true);
}
