import type { Language } from '@cooking/core/language';
import ar from 'i18n-iso-countries/langs/ar.json';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import fr from 'i18n-iso-countries/langs/fr.json';

type Table = { countries: Record<string, string | string[]> };

// Hermes has no Intl.DisplayNames.
const TABLES: Record<Language, Table> = { ar, en, es, fr };

/** The short form of the official name where one is listed: "Iran", "United States". */
export function countryName(code: string, language: Language): string {
  const [official = code, ...others] = [TABLES[language].countries[code] ?? []].flat();
  return others.find((name) => official.includes(name)) ?? official;
}
