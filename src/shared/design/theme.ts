import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePreferences } from '../store/preferences-store';
import { palettes, sizes, space, type Colors, type Scheme } from './tokens';

/** Wrap a part in `<SchemeContext value="dark">` to keep it dark, as over video. */
export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return palettes[use(SchemeContext)];
}

/** The scheme that the person chose, whatever part of the screen asks. */
export function useChosenScheme(): Scheme {
  const theme = usePreferences((preferences) => preferences.theme);
  const system = useColorScheme();
  if (theme !== 'system') return theme;
  return system === 'dark' ? 'dark' : 'light';
}

/** The room that a tab's content leaves at its end for the floating tab bar. */
export function useTabBarClearance(): number {
  return useSafeAreaInsets().bottom + space.sm + sizes.tabBar + space.sm;
}
