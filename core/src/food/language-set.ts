import type { Translated } from '../language';

/** Languages as bits. */
export type LanguageSet = number;

export const IN: Translated<LanguageSet> = { en: 1, es: 2, fr: 4, ar: 8 };
export const IN_ANY: LanguageSet = IN.en | IN.es | IN.fr | IN.ar;
