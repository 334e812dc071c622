import { fold } from '../text';
import { IN, IN_ANY, type LanguageSet } from './language-set';

/** A dictionary form that a typed word may stand for, in the languages whose grammar allows it. */
export type WordForm = { key: string; languages: LanguageSet };

const PLURALS: [ending: RegExp, singular: string, languages: LanguageSet][] = [
  [/(..)s$/, '$1', IN_ANY],
  [/([iosxz]|[cs]h)es$/, '$1', IN.en],
  [/ies$/, 'y', IN.en],
  [/([al])ves$/, '$1f', IN.en],
  [/(.[dijlmnrsuy])es$/, '$1', IN.es],
  [/ces$/, 'z', IN.es],
  [/([aeo]u)x$/, '$1', IN.fr],
];

// "And", "with" and "for" are written as part of the next word, before its article.
const ARABIC_PREFIXES = [/^/, /^ال/, /^و/, /^[وف]?(?:[بك]?ال|لل)/, /^و?[بل]/];
// The unit noun, the dual, the sound plural, the accusative, and loanwords that end either way.
const ARABIC_ENDINGS: [ending: RegExp, base: string][] = [
  [/$/, ''],
  [/(?:تين|تان|ات|ا)$/, 'ه'],
  [/(...)(?:تين|تان|ات|ه|ا)$/, '$1'],
  [/ه$/, 'ا'],
];
const PLAIN_NAME = /^[a-z]+(?: [a-z]+)*$/;
export const ARABIC = /^[\u0621-\u064a]/;
const SPELLINGS = new Map([
  ['d', 'de'],
  ['&', 'and'],
  ['chile', 'chili'],
  ['chiles', 'chilis'],
  ['chilli', 'chili'],
  ['chillis', 'chilis'],
  ['chillies', 'chilis'],
]);

/** The form under which a word is looked up. */
export function wordKey(word: string): string {
  const key = fold(word).replace("'", '');
  return SPELLINGS.get(key) ?? key;
}

/** The keys of a name in the vocabulary. Arabic names are kept without their articles. */
export function phraseKeys(phrase: string): string[] {
  const keys = PLAIN_NAME.test(phrase)
    ? phrase.split(' ')
    : fold(phrase)
        .replace(/'s\b/g, 's')
        .trim()
        .split(/[\s'-]+/);
  return keys.map(
    (key) => SPELLINGS.get(key) ?? (key.length > 3 && key.startsWith('ال') ? key.slice(2) : key),
  );
}

// The least stripping that gives a known word wins, so لبن (yogurt) is never ل + بن (for coffee).
function arabicBase(key: string, isKnown: (key: string) => boolean): string {
  for (const [ending, base] of ARABIC_ENDINGS) {
    for (const prefix of ARABIC_PREFIXES) {
      const stripped = key.replace(prefix, '').replace(ending, base);
      if (stripped.length > 1 && isKnown(stripped)) return stripped;
    }
  }
  return key;
}

/** A feminine may also stand for its masculine: "جبنة كريمية" is "جبن كريمي". */
function arabicForms(key: string, isKnown: (key: string) => boolean): WordForm[] {
  const base = arabicBase(key, isKnown);
  const masculine = base.replace(/(...)ه$/, '$1');
  const keys = masculine !== base && isKnown(masculine) ? [base, masculine] : [base];
  // بالحليب is known whole from the name أرز بالحليب, and must still be milk anywhere else.
  const stem = base.replace(/^[بو]ال(?=...)/, '');
  if (stem !== base && isKnown(stem)) keys.push(stem);
  return keys.map((form) => ({ key: form, languages: IN.ar }));
}

/** The word as typed (for Arabic, its base) first, then the known singulars it may stand for. */
export function wordForms(key: string, isKnown: (key: string) => boolean): WordForm[] {
  if (ARABIC.test(key)) return arabicForms(key, isKnown);
  if (!/[sx]$/.test(key)) return [{ key, languages: IN_ANY }];
  const singulars = PLURALS.filter(([ending]) => ending.test(key))
    .map(([ending, singular, languages]) => ({ key: key.replace(ending, singular), languages }))
    .filter((form) => isKnown(form.key));
  return [{ key, languages: IN_ANY }, ...singulars];
}
