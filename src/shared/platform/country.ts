import { getLocales } from 'expo-localization';

/** The country in the device's settings. Null for none, or for an area such as Latin America. */
export function deviceCountry(): string | null {
  return getLocales()[0]?.regionCode?.match(/^[A-Z]{2}$/)?.[0] ?? null;
}
