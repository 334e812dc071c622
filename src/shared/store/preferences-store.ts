import type { ThemeChoice } from '@cooking/core/account';
import { languageSchema, type Language } from '@cooking/core/language';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type Preferences = { language: Language; theme: ThemeChoice };

function deviceLanguage(): Language {
  const spoken = getLocales().map(
    ({ languageCode }) => languageSchema.safeParse(languageCode).data,
  );
  return spoken.find(Boolean) ?? 'en';
}

/** How the app looks on this device, before and after sign-in. An account's settings set it. */
export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: deviceLanguage(), theme: 'system' }), {
    name: 'preferences',
    version: 1,
    storage: createJSONStorage(() => ({
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // On a full device the choice still applies, and the account's settings bring it back.
      setItem: (key, text) => AsyncStorage.setItem(key, text).catch(() => undefined),
    })),
    skipHydration: true,
  }),
);
