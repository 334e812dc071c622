import { LANGUAGES, type Language } from '@cooking/core/language';
import { createInstance } from 'i18next';
import { usePreferences } from '../store/preferences-store';
import * as areas from './areas';
import type { Phrases } from './phrases';

type Areas = typeof areas;
export type TextKey = {
  [Area in keyof Areas]: `${Area}.${keyof Areas[Area] & string}`;
}[keyof Areas];
export type TextValues = Record<string, string | number>;
export type Translate = (key: TextKey, values?: TextValues) => string;

export const allPhrases = Object.entries<Phrases>(areas).flatMap(([area, phrases]) =>
  Object.entries(phrases).map(([name, phrase]) => ({
    key: `${area}.${name}` as TextKey,
    name,
    phrase,
  })),
);

/** French sets some marks off with a space, at which a line must not break. */
function unbroken(words: string): string {
  return words.replace(/« | [»:;?!]/g, (pair) => pair.replace(' ', '\u00a0'));
}

function resourcesOf(language: Language): Record<string, string> {
  const typeset = language === 'fr' ? unbroken : String;
  return Object.fromEntries(
    allPhrases.flatMap(({ key, phrase }): [string, string][] => {
      const text = phrase[language];
      if (typeof text === 'string') return [[key, typeset(text)]];
      const forms = { zero: text.other, many: text.other, ...text };
      // i18next prefers `zero` in every language, but French says "0 recette".
      if (language === 'fr') forms.zero = text.one;
      return Object.entries(forms).map(([form, words]) => [`${key}_${form}`, typeset(words)]);
    }),
  );
}

export const translator = createInstance();

void translator.init({
  lng: usePreferences.getState().language,
  fallbackLng: false,
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  interpolation: { escapeValue: false },
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, { translation: resourcesOf(language) }]),
  ),
});

usePreferences.subscribe(({ language }) => {
  if (language !== translator.language) void translator.changeLanguage(language);
});

/** For text made outside a render, such as a toast. Components use `useText`. */
export const translate = translator.t as Translate;
