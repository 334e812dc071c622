import type { Translated } from '@cooking/core/language';

type TwoForms = { one: string; other: string };

/** A phrase that depends on `count`. Arabic's form for zero is `other`. */
export type CountedPhrase = Record<'en' | 'es' | 'fr', TwoForms> & {
  ar: TwoForms & { two: string; few: string; many: string };
};

/** One area's phrases. The key `error-CODE` describes the refusal or field error CODE. */
export type Phrases = Record<string, Translated | CountedPhrase>;
