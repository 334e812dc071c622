import { cuisineNamed } from '../cuisine';
import { dietNamed } from '../diet';
import { findFoods } from '../food';
import type { Language } from '../language';
import { findDurations } from '../recipe-text';
import { findDishNames } from './dish-names';
import type { SearchChip, SearchFilter } from './filter';
import type { SearchQuery } from './query';
import { readExclusions } from './read-exclusions';
import { longestPhrase, type Reading } from './read-phrase';
import { hashtagKey, isMinorWord, overlaps, phraseKey, wordsIn, writtenWords } from './words';
import type { Word } from './words';

const HANDLE_OR_HASHTAG = /(^|[^\p{L}\p{N}])(@\w+|#[\p{L}\p{N}\p{M}_]+)/gu;

// Matched against phrase keys.
const BEFORE_TIME =
  /^(?:(?:ready_)?in|(?:ready_)?(?:in_)?(?:under|less_than)|within|max|up_to|at_most|no_more_than|en|(?:en_)?(?:menos|moins)_de|hasta|maximo|maximum|في|(?:في_)?ب?اقل_من|خلال)$/;
const AFTER_TIME = /^(?:or_less|max|maximum|o_menos|ou_moins|او_اقل)$/;

function readMarks(text: string): Reading[] {
  if (!/[@#]/.test(text)) return [];
  return [...text.matchAll(HANDLE_OR_HASHTAG)].map(({ 1: before = '', 2: mark = '', index }) => ({
    filter: { kind: mark.startsWith('@') ? 'handle' : 'hashtag', value: hashtagKey(mark) },
    start: index + before.length,
    end: index + before.length + mark.length,
  }));
}

function readTimes(text: string, words: Word[]): Reading[] {
  const says = (wording: RegExp, from: number, to: number): boolean =>
    wording.test(phraseKey(text.slice(from, to)));
  return findDurations(text).map(({ start, end, seconds, secondsMax }) => ({
    filter: { kind: 'time', value: Math.ceil((secondsMax ?? seconds) / 60) },
    start: words.find((word) => says(BEFORE_TIME, word.start, start))?.start ?? start,
    end: words.find((word) => says(AFTER_TIME, end, word.end))?.end ?? end,
  }));
}

function dietOrCuisine(phrase: string): SearchFilter | null {
  const diet = dietNamed(phrase);
  if (diet) return { kind: 'diet', value: diet };
  const cuisine = cuisineNamed(phrase);
  return cuisine && { kind: 'cuisine', value: cuisine };
}

/** Leaves alone a name that is part of a food's or a dish's: turkey, kosher salt, French toast. */
function readNames(text: string, words: Word[], language: Language): Reading[] {
  const names = words
    .map((word, at) =>
      isMinorWord(phraseKey(word.text)) ? null : longestPhrase(text, words, at, dietOrCuisine),
    )
    .filter((name) => name !== null);
  if (names.length === 0) return names;
  const taken = [...findFoods(text, language), ...findDishNames(wordsIn(text))];
  return names.filter(
    ({ start }) => !taken.some((span) => span.start <= start && start < span.end),
  );
}

/** The filters that the text asks for, in the order in which they were typed. */
export function readChips(
  query: Pick<SearchQuery, 'text' | 'language' | 'literals'>,
): SearchChip[] {
  const { text, language } = query;
  if (text === '') return [];
  const words = writtenWords(text);
  const readings: Reading[] = [];
  for (const reading of [
    ...readMarks(text),
    ...readTimes(text, words),
    ...readExclusions(text, words, language),
    ...readNames(text, words, language),
  ]) {
    if (!readings.some((earlier) => overlaps(earlier, reading))) readings.push(reading);
  }
  if (readings.length === 0) return [];
  const literals = new Set(query.literals.map(phraseKey));
  return readings
    .sort((first, second) => first.start - second.start)
    .map(({ filter, start, end, cut = { start, end } }) => ({
      filter,
      text: text.slice(start, end),
      start,
      end,
      textWithout: `${text.slice(0, cut.start).trim()} ${text.slice(cut.end).trim()}`.trim(),
    }))
    .filter((chip) => !literals.has(phraseKey(chip.text)));
}
