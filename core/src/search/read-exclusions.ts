import { dietNamed } from '../diet';
import { foodNamed } from '../food';
import type { Language } from '../language';
import { fold } from '../text';
import type { SearchFilter } from './filter';
import { allergenNamed } from './lexicon';
import { longestPhrase, type Reading } from './read-phrase';
import { isMinorWord, phraseKey, type Word } from './words';

// Matched against phrase keys.
const WITHOUT =
  /^(?:with_?out|w_o|excluding|free_(?:of|from)|sin|libre_de|sans|بدون|(?:من_)?دون|بلا|من_غير|خال(?:يه?)?_من)$/;
const QUANTIFIER = /^(?:any|the|added|de)$/;
const CONJUNCTION = /^(?:and|or|nor|y|e|o|u|ni|et|ou|و|او|ولا)$/;
const JOINED_AND = /^و../;
const ENDS_IN_FREE = /[\s-]free$/i;
/** Every wording of an exclusion has one of these, once folded. Most texts have none. */
const SIGN_OF_EXCLUSION =
  /(?:^|\s)-|\b(?:without|out|w|excluding|free|no|sin|libre|sans)\b|دون|بلا|غير|خال/;

function knownExclusion(name: string, language: Language): SearchFilter | null {
  // Gluten and dairy are no single food, so only the diet check can leave them out.
  const diet = ['without', 'sin', 'sans', 'بدون']
    .map((without) => dietNamed(`${without} ${name}`))
    .find((id) => id === 'gluten-free' || id === 'dairy-free');
  if (diet) return { kind: 'diet', value: diet };
  const food = foodNamed(name, language);
  const value = food ?? allergenNamed(name);
  if (!food && value === 'milk') return { kind: 'diet', value: 'dairy-free' };
  if (value) return { kind: 'without', value };
  return JOINED_AND.test(name) ? knownExclusion(name.slice(1), language) : null;
}

/** "peanut-free". Diets that are named this way are read with the other diets. */
function freeOf(phrase: string, language: Language): SearchFilter | null {
  if (!ENDS_IN_FREE.test(phrase) || dietNamed(phrase)) return null;
  return knownExclusion(phrase.replace(ENDS_IN_FREE, ''), language);
}

/** "peanuts, cashews or sesame" */
function readList(text: string, words: Word[], first: number, language: Language): Reading[] {
  const item = longestPhrase(text, words, first, (name) => knownExclusion(name, language));
  if (!item) return [];
  return [item, ...readRestOfList(text, words, item.next, language)];
}

function readRestOfList(text: string, words: Word[], next: number, language: Language): Reading[] {
  const word = words[next];
  if (!word) return [];
  if (CONJUNCTION.test(phraseKey(word.text))) return readList(text, words, next + 1, language);
  const gap = text.slice(words[next - 1]?.end, word.start);
  return /[,،&/]/.test(gap) || JOINED_AND.test(word.text)
    ? readList(text, words, next, language)
    : [];
}

/** "-mint" */
function readMinus(text: string, words: Word[], at: number, language: Language): Reading | null {
  if (!/(?:^|\s)-$/.test(text.slice(0, words[at]?.start))) return null;
  const item = longestPhrase(text, words, at, (name) => knownExclusion(name, language));
  return item && { ...item, start: item.start - 1 };
}

function readNegated(text: string, words: Word[], at: number, language: Language): Reading[] {
  const [key = '', ...following] = words.slice(at, at + 3).map((word) => phraseKey(word.text));
  const length = WITHOUT.test(`${key}_${following[0]}`) ? 2 : 1;
  if (length === 1 && key !== 'no' && !WITHOUT.test(key)) return [];
  const first = at + length + (QUANTIFIER.test(following[length - 1] ?? '') ? 1 : 0);
  const known = readList(text, words, first, language);
  const word = words[first];
  // "No" before anything but a food is part of a name: no-knead, no bake.
  if (known.length > 0 || key === 'no' || !word || isMinorWord(phraseKey(word.text))) return known;
  return [
    { filter: { kind: 'without', value: word.text }, start: word.start, end: word.end },
    ...readRestOfList(text, words, first + 1, language),
  ];
}

export function readExclusions(text: string, words: Word[], language: Language): Reading[] {
  if (!SIGN_OF_EXCLUSION.test(fold(text))) return [];
  return words.flatMap((word, at): Reading | Reading[] => {
    const items = readNegated(text, words, at, language);
    if (items.length === 0) {
      return (
        readMinus(text, words, at, language) ??
        longestPhrase(text, words, at, (phrase) => freeOf(phrase, language)) ??
        []
      );
    }
    // Removing one item of a list must leave the "without" for the others.
    return items.map(({ filter, start, end }, position) => {
      const previous = items[position - 1];
      if (previous) return { filter, start, end, cut: { start: previous.end, end } };
      const cut = items[1] && { start, end: items[1].start };
      return { filter, start: word.start, end, cut };
    });
  });
}
