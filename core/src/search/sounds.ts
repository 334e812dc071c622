// People misspell by ear: "ceboya" is two slips from "cebolla", and sounds the same.
import { allFoods } from '../food';
import { remembered } from '../food/lazy';
import type { Language } from '../language';
import { DISH_NAMES } from './dish-names';
import { isArabic, meaningfulWords } from './words';

/** Applied in order to a folded word, they give the same key for spellings that sound alike. */
type Accent = [letters: RegExp, sound: string][];

const SOUNDS_OF_C: Accent = [
  [/[cs]h/g, 'C'],
  [/c(?=[eiy])|z/g, 's'],
  [/qu|[cq]/g, 'k'],
  [/g(?=[eiy])/g, 'j'],
  [/gu(?=[ei])/g, 'g'],
];
const DOUBLED: Accent[number] = [/(.)\1+/g, '$1'];

const SPANISH: Accent = [
  ...SOUNDS_OF_C,
  [/^(?:hu|gu|w)(?=[ae])/, 'u'],
  [/h/g, ''],
  [/ll|y/g, 'i'],
  [/v/g, 'b'],
  [/n(?=[bp])/g, 'm'],
  [/ni(?=[aeou])|gn/g, 'n'],
  DOUBLED,
];

const FRENCH: Accent = [
  [/ph/g, 'f'],
  ...SOUNDS_OF_C,
  [/h/g, ''],
  [/ill|y/g, 'i'],
  [/e?au/g, 'o'],
  [/ni(?=[aeou])|gn/g, 'n'],
  DOUBLED,
  [/[ae]?i[nm](?![aeiou])/g, 'I'],
  [/[ae][nm](?![aeiou])/g, 'A'],
  [/om(?=[bp])/g, 'on'],
  [/[ae]i/g, 'e'],
  [/o?eu/g, 'E'],
  // Endings that are silent, or all sound as "é".
  [/(...)(?:e[rt]|[dtx]|e)?s?$/, '$1'],
];

/** Regions differ in which plain letter they say for ث, ذ, ظ and ق. */
const ARABIC_STOPS: Accent = [
  [/[ثط]/g, 'ت'],
  [/[ذضظ]/g, 'د'],
  [/ص/g, 'س'],
  [/ق/g, 'ك'],
  [/غ/g, 'ج'],
  [/[هت]$/, 'ا'],
];
const ARABIC_SIBILANTS: Accent = [
  [/[ثص]/g, 'س'],
  [/[ذضظ]/g, 'ز'],
  [/ط/g, 'ت'],
  [/[قء]/g, 'ا'],
  [/[هت]$/, 'ا'],
];

function soundOf(word: string, accent: Accent): string {
  return accent.reduce((key, [letters, sound]) => key.replace(letters, sound), word);
}

// No accent moves a word's first letter out of its group, so only one group need be sounded out.
const FIRST_LETTERS = ['ckqsz', 'bv', 'fp', 'aeiouyhwlgj', 'تثطسص', 'دذضظز', 'اقكء', 'جغ'];

function groupOf(word: string): string {
  const first = word.charAt(0);
  return FIRST_LETTERS.find((letters) => letters.includes(first)) ?? first;
}

const ACCENTS = { es: [SPANISH], fr: [FRENCH], ar: [ARABIC_STOPS, ARABIC_SIBILANTS] };
type Sounded = keyof typeof ACCENTS;

const wordsOf = remembered((language: Sounded) => {
  const names = allFoods().flatMap(({ names }) => names[language]);
  return meaningfulWords([...names, DISH_NAMES].join(' '));
});

const wordsBySound = remembered((language: Sounded) =>
  remembered((group: string) => {
    const words = wordsOf(language).filter((word) => groupOf(word) === group);
    return ACCENTS[language].map((accent) => {
      const sounds = new Map<string, string[]>();
      for (const word of words) {
        const sound = soundOf(word, accent);
        sounds.set(sound, [...(sounds.get(sound) ?? []), word]);
      }
      return (typed: string) => sounds.get(soundOf(typed, accent)) ?? [];
    });
  }),
);

export function languagesHeard(word: string, language: Language): Sounded[] {
  if (isArabic(word)) return ['ar'];
  // Many cook in one language and keep their phone in another.
  return language === 'es' || language === 'fr' ? [language] : ['es', 'fr'];
}

/** The words in the names of foods and dishes that sound like this one. */
export function knownWordsSounding(word: string, language: Sounded): string[] {
  const alike = wordsBySound(language)(groupOf(word)).flatMap((sounding) => sounding(word));
  return [...new Set(alike)].filter((other) => other !== word);
}
