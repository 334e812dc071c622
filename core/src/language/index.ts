import { z } from 'zod';

export const LANGUAGES = ['en', 'es', 'fr', 'ar'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export type Translated<T = string> = Record<Language, T>;

export const LANGUAGE_NAMES: Translated = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  ar: 'العربية',
};

export function isRightToLeft(language: Language): boolean {
  return language === 'ar';
}
